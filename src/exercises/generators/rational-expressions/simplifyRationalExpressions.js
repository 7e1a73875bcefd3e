import { createPrompt, formatMath, multiplyPolynomials } from '../../toolkit';
import { drawConstants, drawReduciblePair } from './draws';
import { simplifyFraction } from './factorSteps';
import { expandBinomials, formatFraction } from './products';

function createProblem(numerator, denominator) {
  return {
    prompt: createPrompt('rational-expressions:shared.prompts.simplify', formatFraction([numerator, denominator])),
    solve: (makesMistake) => simplifyFraction([numerator, denominator], makesMistake),
  };
}

function drawCommonNumber(random) {
  const [a, b] = drawReduciblePair(random);
  return createProblem([a, a * random.drawInteger(1, 9)], [b, 0]);
}

function drawCommonBinomial(random) {
  const [a, b] = drawReduciblePair(random);
  const constant = random.drawSigned(1, 7);
  return createProblem([a, a * constant], [b, b * constant, 0]);
}

function drawDifferenceOfSquares(random) {
  const [common, other] = drawConstants(random, 2);
  const polynomials = [expandBinomials(common, -common), expandBinomials(common, other)];
  return createProblem(...random.shuffle(polynomials));
}

function drawTrinomials(random) {
  const [common, first, second] = drawConstants(random, 3);
  const numerator = random.drawBoolean(0.3) ? [1, common] : expandBinomials(common, first);
  return createProblem(numerator, expandBinomials(common, second));
}

function drawOpposites(random) {
  const root = random.drawInteger(1, 6);
  const coefficient = random.drawInteger(2, 7);
  const otherFactor = [random.drawInteger(2, 3), random.drawSign() * random.drawMember([1, 5, 7])];
  return createProblem([-coefficient, coefficient * root], multiplyPolynomials([1, -root], otherFactor));
}

export default {
  variables: ['x'],

  problems: [drawCommonNumber, drawCommonBinomial, drawDifferenceOfSquares, drawTrinomials, drawOpposites],

  statements: {
    cancelTerms(random, isTrue) {
      const [a, b] = random.drawMember([
        [2, 3],
        [2, 5],
        [3, 4],
        [3, 5],
        [4, 7],
        [5, 6],
        [5, 8],
        [7, 9],
      ]);
      const fraction = isTrue ? formatMath`${a}x/(${b}x)` : formatMath`(x + ${a})/(x + ${b})`;
      return { math: `${fraction} = ${a}/${b}` };
    },
    opposites(random, isTrue) {
      const constant = random.drawInteger(2, 12);
      return { math: formatMath`(${constant} - x)/(x - ${constant}) = ${isTrue ? -1 : 1}`, values: { constant } };
    },
    wholeNumerator(random, isTrue) {
      const [common, other] = random.drawDistinct(2, 1, 9);
      const result = isTrue ? formatMath`1/(x + ${other})` : formatMath`x + ${other}`;
      return {
        math: formatMath`(x + ${common})/((x + ${common})(x + ${other})) = ${result}`,
        values: { common, other },
      };
    },
    everyTerm(random, isTrue) {
      const [divisor, constant] = random.drawDistinct(2, 2, 9);
      const product = divisor * constant;
      return {
        math: formatMath`(${divisor}x + ${product})/${divisor} = x + ${isTrue ? constant : product}`,
        values: { divisor, constant, product },
      };
    },
    excludedValue(random, isTrue) {
      const [zero, pole] = drawConstants(random, 2);
      const value = isTrue ? pole : zero;
      return {
        math: formatMath`(x - ${zero})/(x - ${pole})`,
        values: { value, zero, pole },
        claim: formatMath`x = ${value} => x - ${pole} = 0`,
      };
    },
  },

  concepts: ['whatCancels', 'whyFactor', 'lowestTerms', 'cancelledValue', 'whyCancelingWorks'],
};
