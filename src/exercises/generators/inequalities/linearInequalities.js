import { formatSides, isWorkableSolution, solveMultistep } from '../../steps/multistepLinear';
import { createGroup, createLinearTerms, createQuotient, createTerm } from '../../steps/terms';
import {
  ALL_REALS,
  createEquivalenceStatement,
  createFraction,
  createPrompt,
  formatMath,
  getDenominator,
  INEQUALITY_SYMBOLS,
  makeNoMistake,
  reverseSymbol,
} from '../../toolkit';
import { readRay, writeIntervals } from './writeIntervals';

const CANCELLATION_PROBABILITY = 0.15;
const MAX_ENDPOINT_DENOMINATOR = 5;

/** Makes the shared mistake keepDirection one of this subtopic's own, which are the first to become distractors. */
function adoptKeepDirection(makesMistake) {
  return (name, values) => makesMistake(name === 'linear:mistakes.keepDirection' ? 'keepDirection' : name, values);
}

/** reversalMistake names the mistake, if any, that leaves the symbol of the first step pointing the wrong way. */
function createProblem(random, { reversalMistake, ...sides }) {
  const inequality = { ...sides, symbol: random.drawMember(INEQUALITY_SYMBOLS) };

  function solve(makesMistake) {
    const reverses = reversalMistake && makesMistake(reversalMistake);
    const definition = reverses ? { ...inequality, symbol: reverseSymbol(inequality.symbol) } : inequality;
    const { steps, symbol, value, isAlwaysTrue } = solveMultistep(definition, adoptKeepDirection(makesMistake));
    if (value !== null && !isWorkableSolution(value)) return null;
    // A mistake with the symbol explains the opposite ray better than a misread final line does.
    const allowsSymbolMistake = reversalMistake || symbol !== inequality.symbol;
    const constantSolution = isAlwaysTrue ? [ALL_REALS] : [];
    const intervals =
      value === null
        ? constantSolution
        : [readRay({ symbol, value }, allowsSymbolMistake ? makeNoMistake : makesMistake)];
    const { step, answer } = writeIntervals(intervals, makesMistake);
    return { steps: [steps, step], answer };
  }

  return { prompt: createPrompt('solve', formatSides(inequality)), solve };
}

/** x + b (symbol) d */
function drawAddition(random) {
  return createProblem(random, {
    left: createLinearTerms(1, random.drawSigned(2, 12)),
    right: [createTerm(random.drawSigned(1, 12))],
    isDetailed: true,
    reversalMistake: 'reverseAfterAdding',
  });
}

/** ax (symbol) d, or d (symbol) ax */
function drawMultiplication(random) {
  const a = random.drawSigned(2, 8);
  const d = a * random.drawSigned(2, 9);
  const [variableSide, constantSide] = [createLinearTerms(a), [createTerm(d)]];
  if (a > 0 && random.drawBoolean()) {
    return createProblem(random, { left: constantSide, right: variableSide, reversalMistake: 'swapSidesOnly' });
  }
  const reversalMistake = a > 0 && d < 0 ? 'reverseForNegativeSide' : undefined;
  return createProblem(random, { left: variableSide, right: constantSide, isDetailed: true, reversalMistake });
}

/** b - ax (symbol) d */
function drawNegativeCoefficient(random) {
  const [a, b] = [random.drawInteger(2, 7), random.drawInteger(1, 12)];
  return createProblem(random, {
    left: [createTerm(b), createTerm(-a, 'x')],
    right: [createTerm(b - a * random.drawSigned(1, 7))],
  });
}

/** factor(x + shift) (symbol) cx + d, in which x sometimes cancels. */
function drawBothSides(random) {
  const [factor, shift] = [random.drawSigned(2, 5), random.drawSigned(1, 6)];
  const doesCancel = random.drawBoolean(CANCELLATION_PROBABILITY);
  const c = doesCancel ? factor : random.drawExcluding(-4, 7, [0, factor]);
  const d = factor * shift + (doesCancel ? random.drawSigned(1, 9) : (factor - c) * random.drawSigned(1, 5));
  if (Math.abs(d) > 30) return null;
  return createProblem(random, {
    left: [createGroup(factor, createLinearTerms(1, shift))],
    right: createLinearTerms(c, d),
  });
}

/** (x + b)/first (symbol) (cx + d)/second */
function drawQuotients(random) {
  const [first, second] = random.drawDistinct(2, 2, 5);
  const [b, c, d] = [random.drawSigned(1, 6), random.drawInteger(2, 3), random.drawMember([-7, -5, -1, 1, 5, 7])];
  if (second === first * c) return null;
  const endpoint = createFraction(first * d - second * b, second - first * c);
  if (getDenominator(endpoint) > MAX_ENDPOINT_DENOMINATOR) return null;
  return createProblem(random, {
    left: [createQuotient(createLinearTerms(1, b), first)],
    right: [createQuotient(createLinearTerms(c, d), second)],
  });
}

export default {
  variables: ['x'],

  problems: [drawAddition, drawMultiplication, drawNegativeCoefficient, drawBothSides, drawQuotients],

  statements: {
    negativeDivisor(random, isTrue) {
      const [factor, quotient] = random.drawDistinct(2, 2, 9);
      const result = `x ${isTrue ? '>' : '<'} -${quotient}`;
      return createEquivalenceStatement(`-${factor}x < ${factor * quotient}`, result, { factor });
    },
    negativeDividend(random, isTrue) {
      const [factor, quotient] = random.drawDistinct(2, 2, 9);
      const result = `x ${isTrue ? '>' : '<'} -${quotient}`;
      return createEquivalenceStatement(`${factor}x > -${factor * quotient}`, result, { factor });
    },
    subtraction(random, isTrue) {
      const [total, constant] = [random.drawInteger(1, 6), random.drawInteger(7, 15)];
      const result = `x ${isTrue ? '<=' : '>='} ${total - constant}`;
      return createEquivalenceStatement(`x + ${constant} <= ${total}`, result, { constant });
    },
    swappedSides(random, isTrue) {
      const value = random.drawSigned(1, 12);
      return createEquivalenceStatement(`${value} < x`, `x ${isTrue ? '>' : '<'} ${value}`, { value });
    },
    boundary(random, isTrue) {
      const [factor, constant, value] = random.drawDistinct(3, 2, 7);
      const total = factor * value - constant;
      const symbol = random.drawMember(isTrue ? ['<=', '>='] : ['<', '>']);
      const inequality = formatMath`${factor}x - ${constant} ${symbol} ${total}`;
      return {
        values: { value, inequality, comparison: `${total} ${symbol} ${total}` },
        claim: [`x = ${value}`, inequality],
      };
    },
  },

  concepts: ['whenToReverse', 'whyReverse', 'solutionCount', 'trueRemainder', 'testValue'],
};
