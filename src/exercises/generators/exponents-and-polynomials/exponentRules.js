import { createPrompt, formatMath, formatMonomial, multiplyMonomials } from '../../toolkit';
import {
  formatMonomialProduct,
  formatMonomialQuotient,
  formatWithPositiveExponents,
  raiseMonomial,
  solveProduct,
  solveQuotient,
} from './exponentSteps';

/** simplify(makesMistake) returns { steps, monomial }, or null. */
function createProblem(promptName, math, simplify) {
  function solve(makesMistake) {
    const result = simplify(makesMistake);
    return result && { steps: result.steps, answer: formatWithPositiveExponents(result.monomial) };
  }
  return { prompt: createPrompt(promptName, math), solve };
}

function createProductProblem(first, second) {
  return createProblem('simplify', formatMonomialProduct(first, second), (makesMistake) => {
    if (first[0] !== 1 || !makesMistake('addBases')) return solveProduct(first, second, makesMistake);
    return { steps: [], monomial: multiplyMonomials([2], first, second) };
  });
}

function createQuotientProblem(quotient, divisor) {
  const dividend = multiplyMonomials(quotient, divisor);
  return createProblem('simplifyQuotient', formatMonomialQuotient(dividend, divisor), (makesMistake) =>
    solveQuotient(dividend, divisor, makesMistake),
  );
}

function createPowerProblem(base, power) {
  return createProblem('simplify', formatMath`${formatMonomial(base)}^${power}`, (makesMistake) =>
    raiseMonomial(base, power, makesMistake),
  );
}

/** base^power is multiplied by other, or divided by it when isQuotient. */
function createCombinedProblem({ base, power, other, isQuotient }) {
  const otherMath = formatMonomial(other);
  const formatLine = (line) => (isQuotient ? formatMath`${line}/${otherMath}` : `${line}(${otherMath})`);
  const math = formatLine(formatMath`${formatMonomial(base)}^${power}`);
  return createProblem(isQuotient ? 'simplifyQuotient' : 'simplify', math, (makesMistake) => {
    const raised = raiseMonomial(base, power, makesMistake, formatLine);
    const result = (isQuotient ? solveQuotient : solveProduct)(raised.monomial, other, makesMistake);
    return result && { steps: [raised.steps, result.steps], monomial: result.monomial };
  });
}

function drawPower(random) {
  const power = random.drawInteger(2, 3);
  const coefficient = power === 2 ? random.drawSigned(3, 6) : random.drawSigned(2, 4);
  return { base: [coefficient, random.drawInteger(3, 6), random.drawInteger(1, 4)], power };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      if (random.drawBoolean(0.6)) {
        const [first, second] = random.drawDistinct(2, 2, 11);
        return createProductProblem([1, first], [1, second]);
      }
      const exponent = random.drawInteger(2, 6);
      return createQuotientProblem([1, exponent * random.drawInteger(2, 4)], [1, exponent]);
    },
    (random) => {
      const [first, second] = random.drawDistinct(2, 2, 7).map((exponent) => [random.drawSigned(2, 7), exponent]);
      return random.drawBoolean() ? createProductProblem(first, second) : createQuotientProblem(first, second);
    },
    (random) => {
      const { base, power } = drawPower(random);
      return createPowerProblem(base, power);
    },
    (random) =>
      createCombinedProblem({
        ...drawPower(random),
        other: [random.drawInteger(2, 3), ...random.drawDistinct(2, 1, 4)],
      }),
    (random) => {
      const { base, power } = drawPower(random);
      const coefficient = Math.abs(base[0]) ** random.drawInteger(1, power - 1);
      const [xExponent, yExponent] = base.slice(1).map((exponent) => random.drawInteger(1, exponent * power - 1));
      return createCombinedProblem({ base, power, other: [coefficient, xExponent, yExponent], isQuotient: true });
    },
  ],

  statements: {
    productRule(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 7);
      return {
        math: `x^${first} * x^${second} = x^${isTrue ? first + second : first * second}`,
        values: { first, second, sum: first + second },
      };
    },
    powerRule(random, isTrue) {
      const [inner, outer] = random.drawDistinct(2, 2, 7);
      return {
        math: `(x^${inner})^${outer} = x^${isTrue ? inner * outer : inner + outer}`,
        values: { inner, outer, product: inner * outer },
      };
    },
    quotientRule(random, isTrue) {
      const [lower, ratio] = [random.drawInteger(2, 5), random.drawInteger(3, 5)];
      const upper = lower * ratio;
      return {
        math: `x^${upper}/x^${lower} = x^${isTrue ? upper - lower : ratio}`,
        values: { upper, lower, difference: upper - lower },
      };
    },
    raiseCoefficient(random, isTrue) {
      const [coefficient, power] = [random.drawInteger(3, 5), random.drawInteger(2, 3)];
      const shown = isTrue ? coefficient ** power : coefficient * power;
      return {
        math: `(${coefficient}x)^${power} = ${shown}x^${power}`,
        values: { coefficient, power, value: coefficient ** power },
      };
    },
    numericBase(random, isTrue) {
      const base = random.drawInteger(2, 7);
      const [first, second] = random.drawDistinct(2, 2, 5);
      return {
        math: `${base}^${first} * ${base}^${second} = ${isTrue ? base : base * base}^${first + second}`,
        values: { base, sum: first + second },
      };
    },
  },

  concepts: ['whyAdd', 'sameBase', 'negativeBase', 'reachOfExponent', 'hiddenExponent'],
};
