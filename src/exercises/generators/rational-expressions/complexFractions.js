import { createEqualStep, createPrompt, formatMath, formatSum, getGcd, multiplyPolynomials } from '../../toolkit';
import { drawConstants, drawMonomialFractions } from './draws';
import { simplifyFraction } from './factorSteps';
import { divideFractions, formatDivision, invertFraction } from './multiplyFractions';
import { createProduct, expandBinomials, formatFraction, formatQuotient } from './products';

const createSimplifyPrompt = (numerator, denominator) =>
  createPrompt('rational-expressions:shared.prompts.simplify', formatMath`${numerator}/${denominator}`);

function createQuotientProblem(fractions) {
  function solve(makesMistake) {
    const { steps, answer } = divideFractions(fractions, makesMistake);
    return { steps: [createEqualStep('writeAsDivision', formatDivision(...fractions)), steps], answer };
  }
  return { prompt: createSimplifyPrompt(...fractions.map(formatFraction)), solve };
}

/** Formats [a, b, c] as a + b/x + c/x^2, which is the polynomial ax^2 + bx + c divided by x^2. */
function formatReciprocalSum([a, ...numerators]) {
  const fractions = numerators.map((numerator, index) => {
    return numerator === 0 ? '0' : formatFraction([[numerator], index === 0 ? [1, 0] : [1, 0, 0]]);
  });
  return formatSum([a, ...fractions]);
}

/** Returns the fraction that a learner gets from multiplying each term of sums by x^2. */
function clearDenominators(sums, makesMistake) {
  if (!makesMistake('skipWholeTerms')) return sums;
  return sums.map(([a, b, c]) => (b === 0 ? [a + c] : [b, a + c]));
}

/** The numerator is 1 + constant/x and the denominator is that times 1 + other/x. isInverted swaps them. */
function createSumsProblem(constant, other, { isInverted = false } = {}) {
  const orient = (parts) => (isInverted ? invertFraction(parts) : parts);
  const sums = orient([[1, constant, 0], expandBinomials(constant, other)]);
  const [top, bottom] = sums.map(formatReciprocalSum);

  function solve(makesMistake) {
    if (other === -constant && !isInverted && makesMistake('invertEachTerm', { denominator: bottom })) {
      const numerator = createProduct(-1, [
        [1, constant],
        [1, constant],
        [1, other],
      ]);
      return { steps: [], answer: formatQuotient({ numerator, denominator: createProduct(constant ** 2, [], 1) }) };
    }
    const usesTwoMultipliers = makesMistake('useTwoMultipliers', { multiplier: 'x^2' });
    const [topMultiplier, bottomMultiplier] = orient([usesTwoMultipliers ? 'x' : 'x^2', 'x^2']);
    const fraction = usesTwoMultipliers
      ? orient([[1, constant], expandBinomials(constant, other)])
      : clearDenominators(sums, makesMistake);
    if (fraction.some(([leadingCoefficient]) => leadingCoefficient === 0)) return null;
    const { steps, answer } = simplifyFraction(fraction, makesMistake);
    const multiplied = formatMath`${topMultiplier}(${top})/(${bottomMultiplier}(${bottom}))`;
    return {
      steps: [
        createEqualStep('multiplyByDenominator', multiplied, { multiplier: 'x^2' }),
        createEqualStep('distribute', formatFraction(fraction), { multiplier: 'x^2' }),
        steps,
      ],
      answer,
    };
  }
  return { prompt: createSimplifyPrompt(top, bottom), solve };
}

/** The problem is (a/(x + b) - a/b) over cx/(x + b). */
function createDifferenceProblem(a, b, c) {
  const binomial = formatMath`x + ${b}`;
  const top = formatMath`${a}/${binomial} - ${a}/${b}`;
  const bottom = formatMath`${c}x/${binomial}`;
  const multiplier = formatMath`${b}${binomial}`;

  function solve(makesMistake) {
    const usesTwoMultipliers = makesMistake('useTwoMultipliers', { multiplier });
    const denominator = [usesTwoMultipliers ? c : b * c, 0];
    const keepsSign = makesMistake('subtractFirstTerm', { binomial });
    const constant = keepsSign ? a * b : -a * b;
    const dropsSign = makesMistake('dropMinus', { term: formatMath`${-a}x` });
    const fraction = [[dropsSign ? a : -a, a * b + constant], denominator];
    const { steps, answer } = simplifyFraction(fraction, makesMistake);
    const formatLine = (numerator) => formatMath`${numerator}/${formatMath`${denominator[0]}x`}`;
    const bottomMultiplier = usesTwoMultipliers ? binomial : multiplier;
    const multiplied = formatMath`${multiplier}(${top})/(${bottomMultiplier} * ${bottom})`;
    return {
      steps: [
        createEqualStep('multiplyByDenominator', multiplied, { multiplier }),
        createEqualStep('distribute', formatLine(formatMath`${a * b} - ${a}(${binomial})`), { multiplier }),
        createEqualStep('removeParentheses', formatLine(formatMath`${a * b} - ${a}x + ${constant}`)),
        createEqualStep('combineLikeTerms', formatFraction(fraction)),
        steps,
      ],
      answer,
    };
  }
  return { prompt: createSimplifyPrompt(top, bottom), solve };
}

function drawMonomialQuotient(random) {
  const [first, second] = drawMonomialFractions(random);
  return createQuotientProblem([second, invertFraction(first)]);
}

function drawBinomialQuotient(random) {
  const constant = random.drawSigned(1, 9);
  const [a, b] = random.drawDistinct(2, 2, 9);
  return createQuotientProblem([
    [[a], [1, constant]],
    [[b], multiplyPolynomials([1, constant], [1, -constant])],
  ]);
}

function drawDifferenceOfSquares(random) {
  const constant = random.drawSigned(2, 12);
  return createSumsProblem(constant, -constant, { isInverted: random.drawBoolean(0.4) });
}

function drawDifference(random) {
  const [a, b] = [random.drawInteger(1, 5), random.drawInteger(2, 9)];
  return getGcd(a, b) === 1 ? createDifferenceProblem(a, b, random.drawInteger(1, 4)) : null;
}

export default {
  variables: ['x'],

  problems: [
    drawMonomialQuotient,
    drawBinomialQuotient,
    drawDifferenceOfSquares,
    (random) => createSumsProblem(...drawConstants(random, 2, 7), { isInverted: random.drawBoolean() }),
    drawDifference,
  ],

  statements: {
    reciprocalOfSum(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      const result = isTrue ? formatMath`${constant}x/(x + ${constant})` : formatMath`x + ${constant}`;
      return { math: formatMath`1/(1/x + 1/${constant}) = ${result}`, values: { constant } };
    },
    multiplyEveryTerm(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      return { math: formatMath`x(${a} + ${b}/x) = ${isTrue ? `${a}x` : a} + ${b}`, values: { a, b } };
    },
    fractionInNumerator(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? formatMath`x/${a * b}` : formatMath`${b}x/${a}`;
      return { math: formatMath`(x/${a})/${b} = ${result}`, values: { b } };
    },
    fractionInDenominator(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? formatMath`${a}x/${b}` : formatMath`${a}/(${b}x)`;
      return { math: formatMath`${a}/(${b}/x) = ${result}`, values: { b } };
    },
    cancelAcrossBar(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? formatMath`(${a}x + 1)/(${b}x + 1)` : formatMath`(${a} + 1)/(${b} + 1)`;
      return { math: formatMath`(${a} + 1/x)/(${b} + 1/x) = ${result}` };
    },
  },

  concepts: ['mainBar', 'whichMultiplier', 'whyValueIsKept', 'whenToInvert', 'excludedValues'],
};
