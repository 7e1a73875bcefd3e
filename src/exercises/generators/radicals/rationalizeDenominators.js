import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatRadical,
  formatScaled,
  getGcd,
} from '../../toolkit';
import { collectTerms, formatTerms, multiplyTerms, pairTerms, simplifyTerm } from './radicalTerms';

const RADICANDS = [2, 3, 5, 6, 7, 10, 11, 13, 14, 15];

const multiplyPairs = (pairs) => pairs.map(multiplyTerms).map(simplifyTerm);

/** Returns the integer that a learner writes for the root of base^index. */
function chooseDenominator({ base, index, radical }, makesMistake) {
  return makesMistake('keepPower', { radical, base }) ? base ** index : base;
}

/** The problem is numerator over scale times the root of base^exponent, where exponent is less than index. */
function createRootProblem({ numerator, base, scale = 1, index = 2, exponent = 1 }) {
  const formatRoot = (radicand) => formatRadical(1, radicand, index);
  const [original, multiplier] = [exponent, index - exponent].map((power) => formatRoot(base ** power));
  const radical = index === 2 ? `sqrt(${base ** 2})` : `cbrt(${base ** 3})`;
  const sign = numerator < 0 ? '-' : '';
  const magnitude = Math.abs(numerator);
  const formatLine = (top, bottom) => `${sign}${formatMath`${top}/${bottom}`}`;

  function solve(makesMistake) {
    // This multiplier is unhelpful but valid, so the mistake has an answer and no steps for Find error.
    if (index === 3 && makesMistake('treatAsSquareRoot', { original, multiplier, radical })) {
      return { steps: [], answer: formatRadical(createFraction(numerator, base ** exponent), base ** exponent, index) };
    }
    const skipsNumerator = makesMistake('multiplyDenominatorOnly', { multiplier });
    const formatTop = (coefficient) => (skipsNumerator ? String(coefficient) : formatMath`${coefficient}${multiplier}`);
    const dropsScale = scale > 1 && makesMistake('dropCoefficient', { scale });
    const denominator = chooseDenominator({ base, index, radical }, makesMistake) * (dropsScale ? 1 : scale);
    const divisor = getGcd(magnitude, denominator);
    const coefficient = createFraction(numerator, denominator);
    const cancelsRadicand = index === 2 && !skipsNumerator && makesMistake('cancelRadicand', { base });
    const reduced = skipsNumerator ? formatMath`${coefficient}` : formatScaled(coefficient, multiplier);
    const answer = cancelsRadicand ? formatMath`${coefficient.mul(base)}` : reduced;

    const bottom = formatMath`${scale}${original} * ${multiplier}`;
    const steps = [
      createEqualStep(
        'multiplyByRoot',
        formatLine(skipsNumerator ? magnitude : `${magnitude} * ${multiplier}`, bottom),
        {
          multiplier,
          original,
          base,
          context: index === 2 ? 'square' : 'cube',
        },
      ),
      createEqualStep('multiplyRadicands', formatLine(formatTop(magnitude), formatMath`${scale}${radical}`), {
        original,
        multiplier,
        radical,
      }),
      createEqualStep('takeRoot', divisor === 1 ? answer : formatLine(formatTop(magnitude), denominator), {
        radical,
        base,
        scale,
        context: scale > 1 ? 'scaled' : undefined,
      }),
      createEqualStep('reduce', answer, { divisor }),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('rationalize', formatLine(magnitude, formatMath`${scale}${original}`)), solve };
}

/** Returns the terms and the positive denominator of terms/denominator in lowest terms, and the divisor used. */
function reduceFraction(terms, denominator) {
  const divisor = getGcd(denominator, ...terms.map(([coefficient]) => coefficient)) * Math.sign(denominator);
  const reducedTerms = terms.map(([coefficient, radicand]) => [coefficient / divisor, radicand]);
  return { divisor, terms: reducedTerms, denominator: denominator / divisor };
}

function formatFraction({ terms, denominator }) {
  const nonzeroTerms = terms.filter(([coefficient]) => coefficient !== 0);
  if (nonzeroTerms.length > 1) {
    const [first, second] = nonzeroTerms;
    const positiveFirst = first[0] < 0 && second[0] > 0 ? [second, first] : nonzeroTerms;
    return formatMath`${formatTerms(positiveFirst)}/${denominator}`;
  }
  const [coefficient, radicand] = nonzeroTerms[0];
  return formatRadical(createFraction(coefficient, denominator), radicand);
}

/** The problem is the terms of numerator over sqrt(radicand) + constant. */
function createBinomialProblem(numerator, radicand, constant) {
  const [binomial, conjugate] = [constant, -constant].map((last) => [
    [1, radicand],
    [last, 1],
  ]);
  const [top, bottom, multiplier] = [numerator, binomial, conjugate].map(formatTerms);
  const magnitude = Math.abs(constant);
  const values = { multiplier, radicand, magnitude, bottom };

  function chooseDifference(makesMistake) {
    if (makesMistake('addSquares', values)) return [radicand, constant ** 2];
    if (magnitude > 1 && makesMistake('skipSquare', values)) return [radicand, -magnitude];
    return [radicand, -(constant ** 2)];
  }

  function solve(makesMistake) {
    // This multiplier is unhelpful but valid, so the mistake has an answer and no steps for Find error.
    if (makesMistake('useSameBinomial', values)) {
      const terms = collectTerms(multiplyPairs(pairTerms(numerator, binomial)));
      const fraction = reduceFraction(terms, radicand + constant ** 2);
      return { steps: [], answer: formatFraction(fraction) };
    }
    const skipsNumerator = makesMistake('multiplyDenominatorOnly', { multiplier });
    const product = skipsNumerator ? top : formatMath`${top}${multiplier}`;
    const [first, second] = chooseDifference(makesMistake);
    const denominator = first + second;
    if (denominator === 0) return null;
    const skipsProducts = !skipsNumerator && makesMistake('skipProducts', { product });
    const outerPairs = [
      [numerator[0], conjugate[0]],
      [numerator[1] ?? [1, 1], conjugate[1]],
    ];
    const pairs = skipsProducts ? outerPairs : pairTerms(numerator, conjugate);
    const products = skipsNumerator ? numerator : multiplyPairs(pairs);
    const terms = collectTerms(products);
    if (terms.every(([coefficient]) => coefficient === 0)) return null;
    const reduced = reduceFraction(terms, denominator);
    const answer = formatFraction(reduced);
    const formatLine = (topTerms) => formatMath`${formatTerms(topTerms)}/${denominator}`;
    const steps = [
      createEqualStep('multiplyByConjugate', formatMath`${product}/(${bottom}${multiplier})`, values),
      createEqualStep('subtractSquares', formatMath`${product}/(${first} + ${second})`, values),
      createEqualStep('expandNumerator', formatLine(products)),
      createEqualStep('combineLikeTerms', reduced.divisor === 1 ? answer : formatLine(terms)),
      createEqualStep('reduceTerms', answer, { divisor: reduced.divisor }),
    ];
    return { steps, answer };
  }
  return { prompt: createPrompt('rationalize', formatMath`${top}/${bottom}`), solve };
}

function drawSquareRoot(random) {
  const base = random.drawMember(RADICANDS);
  return createRootProblem({ numerator: random.drawExcluding(2, 12, [base]), base });
}

function drawScaledRoot(random) {
  const [numerator, scale] = [random.drawSigned(2, 15), random.drawInteger(2, 5)];
  const base = random.drawMember(RADICANDS.slice(0, 6));
  return getGcd(numerator, scale) === 1 ? createRootProblem({ numerator, base, scale }) : null;
}

function drawCubeRoot(random) {
  const [base, exponent] = [random.drawMember([2, 3, 5, 6]), random.drawInteger(1, 2)];
  return createRootProblem({ numerator: random.drawInteger(2, 15), base, index: 3, exponent });
}

function drawBinomialOverBinomial(random) {
  const radicand = random.drawMember(RADICANDS.slice(0, 8));
  const [first, second] = random.drawDistinct(2, 1, 3).map((magnitude) => random.drawSign() * magnitude);
  return createBinomialProblem(
    [
      [1, radicand],
      [first, 1],
    ],
    radicand,
    second,
  );
}

export default {
  variables: [],
  keys: ['cbrt'],

  problems: [
    drawSquareRoot,
    drawScaledRoot,
    drawCubeRoot,
    (random) =>
      createBinomialProblem([[random.drawInteger(2, 9), 1]], random.drawMember(RADICANDS), random.drawSigned(1, 4)),
    drawBinomialOverBinomial,
  ],

  statements: {
    multiplyBoth(random, isTrue) {
      const [a, radicand] = [random.drawMember([2, 3, 4, 6]), random.drawMember([5, 7, 11, 13])];
      return {
        math: `${a}/sqrt(${radicand}) = ${a}${isTrue ? `sqrt(${radicand})` : ''}/${radicand}`,
        values: { radicand },
      };
    },
    conjugateProduct(random, isTrue) {
      const [a, radicand] = [random.drawInteger(1, 3), random.drawMember([10, 11, 13, 14, 15])];
      const square = a ** 2;
      return {
        math: `(sqrt(${radicand}) + ${a})(sqrt(${radicand}) - ${a}) = ${isTrue ? radicand - square : radicand + square}`,
        values: { radicand, square },
      };
    },
    completeCube(random, isTrue) {
      const base = random.drawMember([2, 3, 5, 6, 7]);
      return {
        math: `cbrt(${base}) * cbrt(${isTrue ? base ** 2 : base}) = ${base}`,
        values: { base, square: base ** 2, cube: base ** 3 },
      };
    },
    chooseConjugate(random, isTrue) {
      const [a, radicand] = [random.drawSigned(1, 4), random.drawMember(RADICANDS)];
      const [binomial, conjugate] = [a, -a].map((constant) => formatMath`sqrt(${radicand}) + ${constant}`);
      const multiplier = isTrue ? conjugate : binomial;
      const product = radicand - a ** 2;
      return {
        values: { binomial, conjugate, multiplier, product },
        claim: formatMath`${binomial}${multiplier} = ${product}`,
      };
    },
    cancelRadicand(random, isTrue) {
      const [a, radicand] = [random.drawInteger(2, 5), random.drawMember([3, 5, 7, 11])];
      const product = a * radicand;
      const math = isTrue
        ? `${product}sqrt(${radicand})/${a} = ${radicand}sqrt(${radicand})`
        : `sqrt(${product})/${a} = sqrt(${radicand})`;
      return { math };
    },
  },

  concepts: ['goal', 'valueIsKept', 'whyConjugate', 'cubeRootMultiplier', 'alreadyRationalized'],
};
