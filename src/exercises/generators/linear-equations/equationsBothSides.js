import { createGroup, createLinearTerms, createTerm } from '../../steps/terms';
import { createEquivalenceStatement, formatMath } from '../../toolkit';
import { createEquationProblem } from './createEquationProblem';

const CANCELLATION_PROBABILITY = 0.3;
const MAX_CONSTANT = 40;

/** ax = cx + d */
function drawOneConstant(random) {
  const c = random.drawInteger(2, 7);
  const a = c + random.drawInteger(2, 5);
  const d = (a - c) * random.drawInteger(2, 9);
  return createEquationProblem({ left: createLinearTerms(a), right: createLinearTerms(c, d), isDetailed: true });
}

/** ax + b = cx + d */
function drawTwoConstants(random) {
  const c = random.drawSigned(1, 4);
  const a = random.drawInteger(Math.max(c, 0) + 2, 7);
  const b = random.drawSigned(1, 12);
  const d = (a - c) * random.drawSigned(1, 5) + b;
  if (d === 0) return null;
  return createEquationProblem({ left: createLinearTerms(a, b), right: createLinearTerms(c, d), isDetailed: true });
}

/** factor(x + shift) = cx + d */
function drawOneGroup(random) {
  const [factor, c] = random.drawDistinct(2, 2, 7);
  const shift = random.drawSigned(1, 6);
  const solution = random.drawSigned(1, 8);
  const d = factor * (solution + shift) - c * solution;
  if (d === 0 || Math.abs(d) > MAX_CONSTANT) return null;
  return createEquationProblem({
    left: [createGroup(factor, createLinearTerms(1, shift))],
    right: createLinearTerms(c, d),
  });
}

/** A negative factor on the left, a positive one on the right, and a solution that may be a fraction. */
function drawTwoGroups(random) {
  const [leftShift, rightShift] = random.drawDistinct(2, -7, 7, [0]);
  return createEquationProblem({
    left: [createGroup(-random.drawInteger(1, 3), createLinearTerms(random.drawInteger(1, 2), leftShift))],
    right: [createGroup(random.drawInteger(2, 4), createLinearTerms(1, rightShift))],
  });
}

/** constant - leftFactor(x + leftShift) = rightFactor(rightShift - x) + cx, in which x sometimes cancels. */
function drawLikeTerms(random) {
  const [leftFactor, rightFactor] = random.drawDistinct(2, 2, 5);
  const [leftShift, rightShift] = [random.drawSigned(1, 6), random.drawInteger(1, 5)];
  const doesCancel = random.drawBoolean(CANCELLATION_PROBABILITY);
  const coefficientDifference = doesCancel ? 0 : random.drawSigned(1, 4);
  const c = rightFactor - leftFactor - coefficientDifference;
  const contradictionOffset = doesCancel && random.drawBoolean(0.6) ? random.drawSigned(1, 9) : 0;
  const identityConstant = leftFactor * leftShift + rightFactor * rightShift;
  const constant = identityConstant - coefficientDifference * random.drawInteger(-6, 6) + contradictionOffset;
  if (c === 0 || constant <= 0 || constant > MAX_CONSTANT) return null;
  return createEquationProblem({
    left: [createTerm(constant), createGroup(-leftFactor, createLinearTerms(1, leftShift))],
    right: [createGroup(rightFactor, [createTerm(rightShift), createTerm(-1, 'x')]), createTerm(c, 'x')],
  });
}

export default {
  variables: ['x'],

  problems: [drawOneConstant, drawTwoConstants, drawOneGroup, drawTwoGroups, drawLikeTerms],

  statements: {
    collectTerms(random, isTrue) {
      const [c, difference, d] = [random.drawInteger(2, 5), random.drawInteger(2, 5), random.drawInteger(6, 30)];
      const a = c + difference;
      const result = formatMath`${isTrue ? difference : a + c}x = ${d}`;
      return createEquivalenceStatement(formatMath`${a}x = ${c}x + ${d}`, result, { a, c, difference });
    },
    distributeMinus(random, isTrue) {
      const [factor, shift, c] = random.drawDistinct(3, 2, 7);
      const product = factor * shift;
      const result = formatMath`-${factor}x + ${isTrue ? product : -product} = ${c}x`;
      return createEquivalenceStatement(formatMath`-${factor}(x - ${shift}) = ${c}x`, result, {
        factor,
        shift,
        product,
      });
    },
    noSolution(random, isTrue) {
      const [a, c, b, d] = random.drawDistinct(4, 2, 9);
      const equation = formatMath`${a}x + ${b} = ${isTrue ? a : c}x + ${d}`;
      const remainder = formatMath`${isTrue ? 0 : a - c}x + ${b} = ${d}`;
      return { values: { equation, remainder }, claim: `${equation} <=> x = x + 1` };
    },
    identity(random, isTrue) {
      const [factor, shift] = random.drawDistinct(2, 2, 8);
      const equation = formatMath`${factor}(x + ${shift}) = ${factor}x + ${isTrue ? factor * shift : shift}`;
      return { values: { equation, expansion: formatMath`${factor}x + ${factor * shift}` }, claim: equation };
    },
    zeroSolution(random, isTrue) {
      const [a, c, b] = random.drawDistinct(3, 2, 9);
      const equation = formatMath`${a}x + ${b} = ${c}x + ${b}`;
      return {
        values: { equation, remainder: formatMath`${a - c}x = 0` },
        claim: `${equation} <=> ${isTrue ? 'x = 0' : 'x = x + 1'}`,
      };
    },
  },

  concepts: ['falseRemainder', 'trueRemainder', 'choiceOfSide', 'movingTerm', 'checkingSolution'],
};
