import { checkCandidates, findCandidates } from '../../steps/candidates';
import {
  addPolynomials,
  createEquivalenceStatement,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createImpliedStep,
  createPrompt,
  formatMath,
  formatPolynomial,
  formatPolynomialTerms,
  formatSum,
  formatValue,
  getGcd,
  multiplyPolynomials,
  sortAscending,
} from '../../toolkit';
import { drawConstants } from './draws';
import { expandBinomials, formatFraction } from './products';
import { drawSharedWork } from './sharedWork';

// With its denominators cleared, a side is a list of products, each [monomial, polynomial]: [[3], [1, 2]] is 3(x + 2).

function formatClearedProduct([monomial, polynomial]) {
  if (polynomial.length === 1) return formatPolynomial(multiplyPolynomials(monomial, polynomial));
  const factor = monomial.length === 1 ? monomial[0] : formatPolynomial(monomial);
  return formatMath`${factor}(${formatPolynomial(polynomial)})`;
}

const formatSides = (sides, formatMember) => sides.map((side) => formatSum(side.flatMap(formatMember))).join(' = ');

function distributeProducts(sides, makesMistake) {
  const target = sides
    .flat()
    .find(([monomial, polynomial]) => monomial.length === 1 && monomial[0] !== 1 && polynomial.length === 2);
  const skipsConstant = target && makesMistake('distributeToFirstTerm', { product: formatClearedProduct(target) });
  const expandProduct = (product) =>
    skipsConstant && product === target ? [product[0][0], product[1][1]] : multiplyPolynomials(...product);
  return sides.map((side) => side.map(expandProduct));
}

function createCheckStep({ excludedValues }, candidate) {
  if (excludedValues.some((value) => candidate.equals(value))) {
    const math = formatMath`${candidate} - ${candidate} = 0`;
    return createFactStep('reject', math, { candidate, factor: formatMath`x - ${candidate}` }, { isAside: true });
  }
  const math = excludedValues.map((value) => formatMath`${formatValue(candidate)} - ${value} ≠ 0`).join(', ');
  return createFactStep('accept', math, { candidate }, { isAside: true });
}

/**
 * equation has math, its excludedValues and solutions, and clearDenominators(makesMistake), which returns the two
 * cleared sides. sentence has the name and values of the text for that step.
 */
function createProblem(equation) {
  const { math, excludedValues, solutions, sentence, clearDenominators } = equation;
  if (solutions.some((solution) => excludedValues.includes(solution))) return null;

  function solve(makesMistake) {
    const clearedSides = clearDenominators(makesMistake);
    const expandedSides = distributeProducts(clearedSides, makesMistake);
    const sides = expandedSides.map((side) => side.reduce(addPolynomials));
    const result = findCandidates(sides, makesMistake);
    if (!result) return null;
    const steps = [
      createImpliedStep(sentence.name, formatSides(clearedSides, formatClearedProduct), sentence.values),
      createEquivalentStep(
        'distribute',
        formatSides(expandedSides, (polynomial) => formatPolynomialTerms(polynomial)),
      ),
      createEquivalentStep('combineLikeTerms', sides.map((side) => formatPolynomial(side)).join(' = ')),
      result.steps,
    ];
    return checkCandidates(
      {
        steps,
        candidates: result.candidates,
        isExtraneous: (candidate) => excludedValues.some((value) => candidate.equals(value)),
        createCheckStep: (candidate) => createCheckStep(equation, candidate),
        hasSolution: solutions.length > 0,
      },
      makesMistake,
    );
  }
  return { prompt: createPrompt('solve', math), solve };
}

/** The proportion is a/first = b/second, where first is x + p and second is a number or x + q. */
function createProportion([a, first], [b, second], solution) {
  const denominators = [first, second];
  return createProblem({
    math: `${formatFraction([[a], first])} = ${formatFraction([[b], second])}`,
    excludedValues: denominators.filter(({ length }) => length === 2).map(([, constant]) => -constant),
    solutions: [solution],
    sentence: { name: 'crossMultiply' },
    clearDenominators(makesMistake) {
      const [forA, forB] = makesMistake('multiplyOwnDenominator') ? denominators : [second, first];
      return [[[[b], forB]], [[[a], forA]]];
    },
  });
}

function drawProportion(random) {
  const [b, c] = random.drawDistinct(2, 2, 7);
  const [scale, constant] = [random.drawInteger(2, 4), random.drawInteger(1, 6)];
  const solution = c * scale - constant;
  return getGcd(b, c) === 1 && solution > 0 ? createProportion([b * scale, [1, constant]], [b, [c]], solution) : null;
}

function drawTwoDenominators(random) {
  const [a, b] = sortAscending(random.drawDistinct(2, 2, 7));
  const [scale, solution] = [random.drawSigned(1, 2), random.drawSigned(1, 9)];
  const [p, q] = [a * scale - solution, b * scale - solution];
  if ([p, q].some((constant) => constant === 0 || Math.abs(constant) > 12)) return null;
  return createProportion([a, [1, p]], [b, [1, q]], solution);
}

/** The equation is x/(x - pole) + whole = numerator/(x - pole). It has no solution when its candidate is the pole. */
function drawThreeTerms(random) {
  const [pole, whole] = [random.drawSigned(2, 7), random.drawInteger(2, 5)];
  const hasSolution = random.drawBoolean(0.65);
  const candidate = hasSolution ? pole + random.drawSigned(1, 4) : pole;
  const numerator = candidate + whole * (candidate - pole);
  if (numerator === 0 || candidate === 0) return null;
  const denominator = [1, -pole];
  const multiplier = formatPolynomial(denominator);
  return createProblem({
    math: formatMath`x/${multiplier} + ${whole} = ${formatFraction([[numerator], denominator])}`,
    excludedValues: [pole],
    solutions: hasSolution ? [candidate] : [],
    sentence: { name: 'clearDenominators', values: { multiplier } },
    clearDenominators(makesMistake) {
      const skipsWhole = hasSolution && makesMistake('skipWholeTerm', { whole, multiplier });
      return [
        [
          [[1, 0], [1]],
          [[whole], skipsWhole ? [1] : denominator],
        ],
        [[[numerator], [1]]],
      ];
    },
  });
}

/** The equation is x/(x + p) + b/(x + q) = c/((x + p)(x + q)). Most draws have the extraneous candidate -p. */
function drawQuadraticDenominator(random) {
  const [p, q, solution] = drawConstants(random, 3, 7);
  const otherCandidate = random.drawBoolean(0.75) ? -p : random.drawSigned(1, 7);
  const b = -(solution + otherCandidate) - q;
  const c = b * p - solution * otherCandidate;
  if (b === 0 || c === 0 || Math.abs(b) > 9 || Math.abs(otherCandidate) === Math.abs(solution)) return null;
  const denominator = expandBinomials(p, q);
  const left = formatSum([
    formatFraction([
      [1, 0],
      [1, p],
    ]),
    formatFraction([[b], [1, q]]),
  ]);
  return createProblem({
    math: `${left} = ${formatFraction([[c], denominator])}`,
    excludedValues: [-p, -q],
    solutions: [solution],
    sentence: {
      name: 'clearFactoredDenominator',
      values: { denominator: formatPolynomial(denominator), multiplier: formatMath`(x + ${p})(x + ${q})` },
    },
    clearDenominators(makesMistake) {
      const dropsDenominators = b + solution !== c && makesMistake('dropDenominators');
      const [forX, forB] = dropsDenominators
        ? [[1], [1]]
        : [
            [1, q],
            [1, p],
          ];
      return [
        [
          [[1, 0], forX],
          [[b], forB],
        ],
        [[[c], [1]]],
      ];
    },
  });
}

export default {
  variables: ['x'],

  problems: [drawProportion, drawTwoDenominators, drawSharedWork, drawThreeTerms, drawQuadraticDenominator],

  statements: {
    crossProducts(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 9);
      const result = isTrue ? formatMath`${b}x = ${a * c}` : formatMath`${a}x = ${b * c}`;
      return createEquivalenceStatement(formatMath`${a}/x = ${b}/${c}`, result, { a, b, c });
    },
    threeTerms(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = formatMath`${a} + ${isTrue ? 'x' : 1} = ${b + 1}x`;
      return createEquivalenceStatement(formatMath`${a}/x + 1 = ${b + 1}`, result);
    },
    equalNumerators(random, isTrue) {
      const [value, other] = random.drawDistinct(2, 2, 9);
      const pole = isTrue ? other : value;
      const math = formatMath`x/(x - ${pole}) = ${value}/(x - ${pole})`;
      return { math, values: { value, pole }, claim: `${math} <=> x = ${value}` };
    },
    zeroFraction(random, isTrue) {
      const [zero, pole] = drawConstants(random, 2);
      const math = formatMath`(x - ${zero})/(x - ${pole}) = 0`;
      const value = isTrue ? zero : pole;
      return { math, values: { value, zero, pole }, claim: `${math} <=> x = ${value}` };
    },
    sharedTime(random, isTrue) {
      const [first, second] = random.drawMember([
        [3, 6],
        [4, 12],
        [6, 12],
        [10, 15],
        [5, 20],
        [9, 18],
        [8, 24],
      ]);
      const sharedTime = createFraction(first * second, first + second);
      const time = isTrue ? sharedTime : first + second;
      return { values: { first, second, time, sharedTime }, claim: formatMath`1/${first} + 1/${second} = 1/${time}` };
    },
  },

  concepts: ['extraneousSolution', 'whyExtraneous', 'whenToCrossMultiply', 'meaningOfRate', 'onlyCandidateFails'],
};
