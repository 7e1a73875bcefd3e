import { createPrompt, formatMath } from '../../toolkit';
import { drawConstants, drawMonomialFractions } from './draws';
import {
  divideFractions,
  formatDivision,
  formatMultiplication,
  invertFraction,
  multiplyFractions,
} from './multiplyFractions';
import { createMonomial, expandBinomials } from './products';

function createProductProblem([first, second]) {
  function solve(makesMistake) {
    const factors = [first, makesMistake('crossMultiply') ? invertFraction(second) : second];
    return multiplyFractions(factors, makesMistake);
  }
  return { prompt: createPrompt('multiply', formatMultiplication(first, second)), solve };
}

/** The problem is a division whose result is the product of first and second. */
function createDivisionProblem([first, second]) {
  const fractions = [first, invertFraction(second)];
  return {
    prompt: createPrompt('divide', formatDivision(...fractions)),
    solve: (makesMistake) => divideFractions(fractions, makesMistake),
  };
}

function drawDifferenceOfSquares(random) {
  const constant = random.drawSigned(2, 9);
  const [firstDegree, secondDegree] = random.drawDistinct(2, 1, 3);
  return createProductProblem([
    [expandBinomials(constant, -constant), createMonomial(random.drawInteger(2, 7), firstDegree)],
    [createMonomial(1, secondDegree), [1, constant]],
  ]);
}

function drawTrinomialDivision(random) {
  const [common, kept, other] = drawConstants(random, 3, 7);
  const coefficient = random.drawInteger(2, 5);
  return createDivisionProblem([
    [expandBinomials(common, kept), [1, other]],
    [
      [coefficient, coefficient * other],
      [1, common],
    ],
  ]);
}

function drawOppositesDivision(random) {
  const [root, kept, common] = random.drawDistinct(3, 1, 6);
  const coefficient = random.drawInteger(2, 5);
  return createDivisionProblem([
    [expandBinomials(-root, kept), [coefficient, coefficient * common]],
    [expandBinomials(common, -common), [-1, root]],
  ]);
}

export default {
  variables: ['x'],

  problems: [
    (random) => createProductProblem(drawMonomialFractions(random)),
    (random) => createDivisionProblem(drawMonomialFractions(random, random.drawSign())),
    drawDifferenceOfSquares,
    drawTrinomialDivision,
    drawOppositesDivision,
  ],

  statements: {
    straightAcross(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? formatMath`${b}x/(${a}(x + 1))` : formatMath`x(x + 1)/${a * b}`;
      return { math: formatMath`x/${a} * ${b}/(x + 1) = ${result}`, values: { a, b } };
    },
    invertDivisor(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const fractions = [
        [[1, 0], [a]],
        [[b], [1, 1]],
      ];
      const [first, second] = isTrue ? fractions : fractions.map(invertFraction);
      return { math: `${formatDivision(...fractions)} = ${formatMultiplication(first, invertFraction(second))}` };
    },
    wholeFactor(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const denominator = formatMath`x + ${constant}`;
      const scaled = isTrue ? denominator : formatMath`${factor}x + ${factor * constant}`;
      return { math: formatMath`${factor} * x/${denominator} = ${factor}x/${scaled}`, values: { factor } };
    },
    divideByPolynomial(random, isTrue) {
      const [numerator, constant] = random.drawDistinct(2, 2, 9);
      const divisor = formatMath`x + ${constant}`;
      const result = isTrue ? formatMath`${numerator}/(x${divisor})` : formatMath`${numerator}${divisor}/x`;
      return { math: formatMath`(${numerator}/x) ÷ ${divisor} = ${result}`, values: { divisor } };
    },
    cancelBeforeInverting(random, isTrue) {
      const [a, b] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? formatMath`x^2/${a * b}` : formatMath`${b}/${a}`;
      return { math: formatMath`(x/${a}) ÷ (${b}/x) = ${result}`, values: { a, b, product: a * b } };
    },
  },

  concepts: ['commonDenominator', 'whenToCancel', 'reciprocal', 'zeroDivisor', 'whyKeepFactored'],
};
