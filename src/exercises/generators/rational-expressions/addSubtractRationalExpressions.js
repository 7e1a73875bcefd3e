import {
  addPolynomials,
  createEqualStep,
  createPrompt,
  formatMath,
  formatPolynomial,
  formatPolynomialTerms,
  formatSum,
  makeNoMistake,
  multiplyPolynomials,
  scalePolynomial,
} from '../../toolkit';
import { drawConstants } from './draws';
import { createFactorStep, factorWithMistakes, needsFactoring } from './factorSteps';
import { createProduct, factorPolynomial, formatFactored, getCommonFactors, removeFactors } from './products';
import { reduceQuotient } from './reduceQuotient';

// An addend is { numerator, factors }: a polynomial over a product of binomials. sign is 1 to add and -1 to subtract.

const formatFactors = (factors) => formatFactored(createProduct(1, factors));
const formatOperation = ([first, second], sign) => formatMath`${first} ${sign > 0 ? '+' : '-'} ${second}`;
const createAddend = (numerator, ...constants) => ({ numerator, factors: constants.map((constant) => [1, constant]) });

function formatAddends(addends, sign, formatDenominator) {
  const fractions = addends.map(
    ({ numerator, factors }) => formatMath`${formatPolynomial(numerator)}/${formatDenominator(factors)}`,
  );
  return formatOperation(fractions, sign);
}

/** Returns the binomials that each numerator is multiplied by, to stand over commonFactors. */
function chooseMultipliers(addends, commonFactors, makesMistake) {
  const multipliers = addends.map(({ factors }) => removeFactors(commonFactors, factors));
  if (multipliers.flat().length === 0) return multipliers;
  if (makesMistake('keepNumerators')) return [[], []];
  const usesOwnDenominator = multipliers.flat().length === 2 && makesMistake('useOwnDenominator');
  return usesOwnDenominator ? [...multipliers].reverse() : multipliers;
}

function chooseDenominator({ addends, commonFactors, sign }, makesMistake) {
  const areLike = addends.every(({ factors }) => factors.length === commonFactors.length);
  const values = { denominator: formatFactors(commonFactors) };
  if (areLike && sign > 0 && makesMistake('addDenominators', values)) return createProduct(2, commonFactors);
  const squares = areLike && makesMistake('multiplyDenominators', values);
  return createProduct(1, squares ? [...commonFactors, ...commonFactors] : commonFactors);
}

/** Returns the two polynomials that are added once the parentheses of the combined numerator are removed. */
function removeParentheses({ addends, multipliers, sign }, makesMistake) {
  const [first, second] = addends.map(({ numerator }, index) => multiplyPolynomials(numerator, ...multipliers[index]));
  const [binomial] = multipliers[0];
  const [coefficient] = addends[0].numerator;
  const skipsConstant =
    binomial &&
    addends[0].numerator.length === 1 &&
    coefficient > 1 &&
    makesMistake('distributeToFirstTerm', { coefficient, binomial: formatPolynomial(binomial) });
  const keepsSign =
    sign < 0 && second.length === 2 && makesMistake('subtractFirstTerm', { subtrahend: formatPolynomial(second) });
  return [
    skipsConstant ? [coefficient, binomial[1]] : first,
    keepsSign ? [-second[0], second[1]] : scalePolynomial(second, sign),
  ];
}

/** Returns the steps and answer that reduce sum over denominator. A sum that shares no factor stays expanded. */
function reduceSum(sum, denominator, makesMistake) {
  const formatLine = (numerator) => formatMath`${numerator}/${formatFactored(denominator)}`;
  if (getCommonFactors(factorPolynomial(sum), denominator).length === 0) {
    return { steps: [], answer: formatLine(formatPolynomial(sum)) };
  }
  const numerator = factorWithMistakes(sum, makesMistake);
  const { steps, answer } = reduceQuotient({ numerator, denominator }, sum.length > 2 ? makesMistake : makeNoMistake);
  const factorStep = needsFactoring(sum) && createFactorStep('numerator', sum, formatLine(formatFactored(numerator)));
  return { steps: [factorStep, steps], answer };
}

function createProblem(addends, sign) {
  const [first, second] = addends;
  const commonFactors = [...first.factors, ...removeFactors(second.factors, first.factors)];
  const commonDenominator = formatFactors(commonFactors);
  const context = sign > 0 ? 'add' : 'subtract';

  function solve(makesMistake) {
    const multipliers = chooseMultipliers(addends, commonFactors, makesMistake);
    const numerators = addends.map(({ numerator }, index) => {
      if (multipliers[index].length === 0) return formatPolynomial(numerator);
      return formatFactored({ ...factorPolynomial(numerator), factors: multipliers[index] });
    });
    const denominator = chooseDenominator({ addends, commonFactors, sign }, makesMistake);
    const parts = removeParentheses({ addends, multipliers, sign }, makesMistake);
    const sum = addPolynomials(...parts);
    if (sum[0] === 0) return null;

    const formatLine = (numerator) => formatMath`${numerator}/${formatFactored(denominator)}`;
    const scaledFractions = numerators.map((numerator) => formatMath`${numerator}/${commonDenominator}`);
    const expandedTerms = parts.flatMap((part) => formatPolynomialTerms(part));
    const reduction = reduceSum(sum, denominator, makesMistake);
    const steps = [
      createEqualStep('factorDenominator', formatAddends(addends, sign, formatFactors)),
      createEqualStep('scale', formatOperation(scaledFractions, sign), { commonDenominator }),
      createEqualStep('combine', formatLine(formatOperation(numerators, sign)), { context }),
      createEqualStep('removeParentheses', formatLine(formatSum(expandedTerms)), {
        context: sign < 0 && parts[1].length > 1 ? 'subtract' : undefined,
      }),
      createEqualStep('combineLikeTerms', formatLine(formatPolynomial(sum))),
      reduction.steps,
    ];
    return { steps: commonFactors.length === 1 ? steps.slice(2) : steps, answer: reduction.answer };
  }

  const math = formatAddends(addends, sign, (factors) => formatPolynomial(multiplyPolynomials(...factors)));
  return { prompt: createPrompt('combine', math, { context }), solve };
}

function drawLikeSum(random) {
  const [coefficient, constant] = [random.drawInteger(2, 9), random.drawInteger(1, 9)];
  return createProblem([createAddend([coefficient, 0], constant), createAddend([coefficient * constant], constant)], 1);
}

function drawLikeDifference(random) {
  const [result, constant] = [random.drawInteger(2, 5), random.drawSigned(1, 6)];
  const subtrahend = [random.drawInteger(1, 4), random.drawSigned(1, 9)];
  const minuend = addPolynomials(subtrahend, [result, result * constant]);
  return createProblem([createAddend(minuend, constant), createAddend(subtrahend, constant)], -1);
}

function drawUnlikeDenominators(random) {
  const [first, second] = drawConstants(random, 2, 7);
  const [a, b] = random.drawDistinct(2, 2, 7);
  return createProblem([createAddend([a], first), createAddend([b], second)], random.drawSign());
}

function drawSharedFactor(random) {
  const [common, other] = drawConstants(random, 2, 6);
  const numerator = [random.drawInteger(1, 3), random.drawSigned(1, 9)];
  if ([common, other].some((constant) => numerator[0] * constant === numerator[1])) return null;
  const addends = [createAddend([random.drawInteger(4, 7)], common), createAddend(numerator, common, other)];
  return createProblem(addends, random.drawSign());
}

/** The constant numerator is chosen so that the combined numerator has the factor x + common. */
function drawReducibleResult(random) {
  const [common, constant] = drawConstants(random, 2, 7);
  const other = random.drawBoolean(0.3) ? -common : constant;
  const numerator = common * (other - common);
  const addends = [createAddend([1, 0], common), createAddend([Math.abs(numerator)], common, other)];
  return createProblem(addends, Math.sign(numerator));
}

export default {
  variables: ['x'],

  problems: [drawLikeSum, drawLikeDifference, drawUnlikeDenominators, drawSharedFactor, drawReducibleResult],

  statements: {
    keepDenominator(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      return { math: formatMath`${a}/x + ${b}/x = ${a + b}/${isTrue ? 'x' : '2x'}`, values: { sum: a + b } };
    },
    subtractEveryTerm(random, isTrue) {
      const [a, b] = [random.drawInteger(3, 9), random.drawInteger(2, 9)];
      return {
        math: formatMath`${a}x/(x + 1) - (x - ${b})/(x + 1) = (${a - 1}x + ${isTrue ? b : -b})/(x + 1)`,
        values: { b },
      };
    },
    scaleNumerator(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const numerator = isTrue ? formatMath`${a}(x + ${b})` : formatMath`${a} + ${b}`;
      const denominator = isTrue ? formatMath`x(x + ${b})` : formatMath`x + ${b}`;
      return { math: formatMath`${a}/x = ${numerator}/${denominator}` };
    },
    unlikeDenominators(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      const result = isTrue ? formatMath`(x + ${constant})/(${constant}x)` : formatMath`2/(x + ${constant})`;
      return { math: formatMath`1/x + 1/${constant} = ${result}`, values: { constant } };
    },
    oppositeDenominators(random, isTrue) {
      const [a, b, c] = [random.drawInteger(6, 9), random.drawInteger(2, 4), random.drawInteger(1, 9)];
      return {
        math: formatMath`${a}/(x - ${c}) + ${b}/(${c} - x) = ${isTrue ? a - b : a + b}/(x - ${c})`,
        values: { a, b, c },
      };
    },
  },

  concepts: ['whyCommonDenominator', 'leastDenominator', 'whyScalingWorks', 'largerDenominator', 'minusSign'],
};
