import { solveByCompletingSquare } from '../../steps/completingSquare';
import { getDiscriminant } from '../../steps/quadratic';
import {
  createEquivalenceStatement,
  createEquivalentStep,
  createFraction,
  createPrompt,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  getGcd,
} from '../../toolkit';

const formatArranged = ([a, b, c]) => formatMath`${a}x^2 + ${b}x = ${-c}`;

/** The equation is ax^2 + bx + c = 0, shown with its constant on the right if isArranged. */
function createProblem(coefficients, { isArranged = false } = {}) {
  if (coefficients[2] === 0) return null;

  function solve(makesMistake) {
    const { steps, roots } = solveByCompletingSquare(coefficients, makesMistake, { isArranged });
    return { steps, answer: formatSolutionSet(roots) };
  }

  const equation = isArranged ? formatArranged(coefficients) : `${formatPolynomial(coefficients)} = 0`;
  return { prompt: createPrompt('solve', equation), solve };
}

/** The equation is ax^2 + bx + c = 0, shown with rightSlope * x added to both sides and its constant on the right. */
function createTwoSidedProblem([a, b, c], rightSlope) {
  const leftSlope = b + rightSlope;
  if (leftSlope === 0 || getDiscriminant([a, b, c]) <= 0 || getGcd(a, b, c) !== 1) return null;

  function solve(makesMistake) {
    const keepsSign = makesMistake('keepTermSign', { term: formatMath`${rightSlope}x` });
    const coefficients = [a, keepsSign ? leftSlope + rightSlope : b, c];
    if (coefficients[1] === 0) return null;
    const { steps, roots } = solveByCompletingSquare(coefficients, makesMistake, { isArranged: true });
    return {
      steps: [createEquivalentStep('collectTerms', formatArranged(coefficients)), steps],
      answer: formatSolutionSet(roots),
    };
  }

  return { prompt: createPrompt('solve', formatMath`${a}x^2 + ${leftSlope}x = ${rightSlope}x - ${c}`), solve };
}

/** Returns the coefficients of a((x + half)^2 - radicand). */
const expandSquare = (half, radicand, a = 1) => [a, 2 * a * half, a * (half ** 2 - radicand)];

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const half = random.drawInteger(1, 8);
      return createProblem(expandSquare(half, (half + random.drawInteger(1, 5)) ** 2), { isArranged: true });
    },
    (random) => createProblem(expandSquare(random.drawSigned(1, 6), random.drawMember([2, 3, 4, 5, 7, 8, 9, 12, 16]))),
    (random) => {
      const coefficients = [1, random.drawSign() * random.drawMember([3, 5, 7]), random.drawSigned(1, 6)];
      return getDiscriminant(coefficients) > 0 ? createProblem(coefficients) : null;
    },
    (random) => {
      const radicand = random.drawBoolean(0.2) ? -random.drawInteger(1, 4) : random.drawInteger(2, 12);
      return createProblem(expandSquare(random.drawSigned(1, 4), radicand, random.drawMember([-2, -1, 2, 3, 4])));
    },
    (random) =>
      createTwoSidedProblem(
        [random.drawInteger(2, 3), 2 * random.drawSigned(1, 5), random.drawSigned(1, 7)],
        random.drawSigned(1, 4),
      ),
  ],

  statements: {
    completingNumber(random, isTrue) {
      const half = random.drawSigned(3, 8);
      const square = half ** 2;
      const constant = isTrue ? square : 4 * square;
      const binomial = formatPolynomial([1, 2 * half, 0]);
      return {
        values: { binomial, constant, half, square },
        claim: formatMath`${binomial} + ${constant} = (x + ${half})^2`,
      };
    },
    bothSides(random, isTrue) {
      const [half, total] = [random.drawSigned(2, 6), random.drawInteger(2, 15)];
      const square = half ** 2;
      const result = formatMath`(x + ${half})^2 = ${isTrue ? total + square : total}`;
      return createEquivalenceStatement(formatArranged([1, 2 * half, -total]), result, { square, total });
    },
    binomialSign(random, isTrue) {
      const half = -random.drawInteger(2, 9);
      const trinomial = formatPolynomial(expandSquare(half, 0));
      return { math: formatMath`${trinomial} = (x + ${isTrue ? half : -half})^2`, values: { half } };
    },
    divideEveryTerm(random, isTrue) {
      const [leading, b, c] = [random.drawInteger(2, 5), random.drawSigned(2, 6), -random.drawInteger(2, 7)];
      const divided = formatArranged([1, b, c]);
      const result = isTrue ? divided : formatArranged([1, b, leading * c]);
      return createEquivalenceStatement(formatArranged([leading, leading * b, leading * c]), result, {
        leading,
        divided,
      });
    },
    oddCoefficient(random, isTrue) {
      const b = random.drawSign() * random.drawMember([3, 5, 7, 9]);
      const [half, square] = [createFraction(b, 2), createFraction(b ** 2, 4)];
      const trinomial = formatPolynomial([1, b, isTrue ? square : square.mul(2)]);
      return { values: { trinomial, half, square }, claim: formatMath`${trinomial} = (x + ${half})^2` };
    },
  },

  concepts: ['purpose', 'whyHalve', 'scope', 'negativeRightSide', 'signOfAddedNumber'],
};
