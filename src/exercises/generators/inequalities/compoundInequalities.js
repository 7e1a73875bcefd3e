import { formatLinear, solveLinearCases } from '../../steps/linear';
import { formatSides, getLinearCoefficients, isWorkableSolution } from '../../steps/multistepLinear';
import { createGroup, createLinearTerms, distributeFactors } from '../../steps/terms';
import { formatThreePart, solveThreePart } from '../../steps/threePart';
import {
  createEquivalenceStatement,
  createEquivalentStep,
  createPrompt,
  createRay,
  INEQUALITY_SYMBOLS,
  intersectIntervals,
  isLessThan,
  limitToFirstUse,
  mergeIntervals,
  sortAscending,
} from '../../toolkit';
import { createMembershipStep, formatBound, readRay, writeIntervals } from './writeIntervals';

const CONNECTIVES = ['and', 'or'];

const drawLessThan = (random) => random.drawMember(['<', '<=']);
const drawGreaterThan = (random) => random.drawMember(['>', '>=']);

/** Returns which sentence explains the result of joining two bounds. */
function getJoinContext([first, second], connective, intervals) {
  if (intervals.length === 0) return 'disjoint';
  if (isLessThan(first.symbol) === isLessThan(second.symbol)) return `${connective}Nested`;
  return connective === 'or' && intervals.length === 1 ? 'covering' : connective;
}

function joinBounds(bounds, connective, makesMistake) {
  const rays = [createRay(bounds[0].symbol, bounds[0].value), readRay(bounds[1], makesMistake)];
  const intersects = (connective === 'and') !== makesMistake('swapConnective', { context: connective });
  const intervals = intersects ? intersectIntervals([rays[0]], [rays[1]]) : mergeIntervals(rays);
  const values = { context: getJoinContext(bounds, connective, intervals) };
  const { step, answer } = writeIntervals(intervals, makesMistake, { name: 'join', values });
  return { steps: [createMembershipStep(rays, connective), step], answer };
}

function createBoundsProblem(random, symbols, connective) {
  const values = sortAscending(random.drawDistinct(2, -9, 9));
  const bounds = values.map((value, index) => ({ value, symbol: symbols[index] }));

  function solve(makesMistake) {
    const ignoresSecond =
      connective === 'and' && makesMistake('ignoreSecondCondition', { bound: formatBound(bounds[1]) });
    if (!ignoresSecond) return joinBounds(bounds, connective, makesMistake);
    const { step, answer } = writeIntervals([createRay(symbols[0], values[0])], makesMistake);
    return { steps: [step], answer };
  }

  return { prompt: createPrompt('solve', bounds.map(formatBound).join(` ${connective} `)), solve };
}

/** A segment joined by "and", or two separate rays joined by "or". */
function drawTypicalBounds(random) {
  const symbols = [drawGreaterThan(random), drawLessThan(random)];
  return random.drawBoolean(0.6)
    ? createBoundsProblem(random, symbols, 'and')
    : createBoundsProblem(random, symbols.reverse(), 'or');
}

/** Any two bounds: one ray may contain the other, and the solution may be empty or all real numbers. */
function drawAnyBounds(random) {
  const symbols = [random.drawMember(INEQUALITY_SYMBOLS), random.drawMember(INEQUALITY_SYMBOLS)];
  return createBoundsProblem(random, symbols, random.drawMember(CONNECTIVES));
}

/** left < ax + b < right, where a has coefficientSign. */
function drawThreePart(random, coefficientSign) {
  const a = coefficientSign * random.drawInteger(2, 5);
  const b = coefficientSign < 0 ? random.drawInteger(1, 9) : random.drawSigned(1, 9);
  const [left, right] = sortAscending(random.drawDistinct(2, -6, 6).map((endpoint) => a * endpoint + b));
  const symbols = { leftSymbol: drawLessThan(random), rightSymbol: drawLessThan(random) };
  const definition = { left, middle: [a, b], right, ...symbols, isConstantFirst: a < 0 };

  function solve(makesMistake) {
    const { steps, intervals } = solveThreePart(definition, makesMistake);
    const { step, answer } = writeIntervals(intervals, makesMistake);
    return { steps: [steps, step], answer };
  }

  return { prompt: createPrompt('solve', formatThreePart(definition)), solve };
}

/** b - x (symbol) d, joined to factor(x + shift) (symbol) x + constant */
function drawTwoInequalities(random) {
  const [firstValue, secondValue] = random.drawDistinct(2, -6, 6);
  const [b, factor, shift] = [random.drawInteger(1, 9), random.drawInteger(2, 4), random.drawSigned(1, 4)];
  const connective = random.drawMember(CONNECTIVES);
  const drawSymbol = () => random.drawMember(INEQUALITY_SYMBOLS);
  const first = { left: [-1, b], right: [0, b - firstValue], symbol: drawSymbol(), isConstantFirst: true };
  const second = {
    left: [createGroup(factor, createLinearTerms(1, shift))],
    right: createLinearTerms(1, factor * (secondValue + shift) - secondValue),
    symbol: drawSymbol(),
  };
  const formatStatement = (secondMath) => `${formatLinear(first)} ${connective} ${secondMath}`;

  function solve(makesMistake) {
    const distribution = distributeFactors([second.left, second.right], makesMistake);
    const [left, right] = distribution.expressions.map(getLinearCoefficients);
    const expanded = { left, right, symbol: second.symbol };
    const cases = solveLinearCases([first, expanded], limitToFirstUse(makesMistake), connective);
    if (!cases.outcomes.every(({ value }) => isWorkableSolution(value))) return null;
    const { steps, answer } = joinBounds(cases.outcomes, connective, makesMistake);
    const expansion = formatStatement(formatLinear(expanded));
    return {
      steps: [createEquivalentStep(distribution.name, expansion, distribution.values), cases.steps, steps],
      answer,
    };
  }

  return { prompt: createPrompt('solve', formatStatement(formatSides(second))), solve };
}

const drawEndpoints = (random) => sortAscending(random.drawDistinct(2, -9, 9));

export default {
  variables: ['x'],

  problems: [
    drawTypicalBounds,
    drawAnyBounds,
    (random) => drawThreePart(random, 1),
    (random) => drawThreePart(random, -1),
    drawTwoInequalities,
  ],

  statements: {
    hiddenConnective(random, isTrue) {
      const [lower, upper] = drawEndpoints(random);
      const result = `x > ${lower} ${isTrue ? 'and' : 'or'} x < ${upper}`;
      return createEquivalenceStatement(`${lower} < x < ${upper}`, result);
    },
    allThreeParts(random, isTrue) {
      const [lower, upper] = drawEndpoints(random);
      const constant = random.drawInteger(2, 9);
      const result = `${isTrue ? lower - constant : lower} < x < ${upper - constant}`;
      return createEquivalenceStatement(`${lower} < x + ${constant} < ${upper}`, result, { constant });
    },
    negativeMiddle(random, isTrue) {
      const [lower, upper] = sortAscending(random.drawDistinct(2, 1, 9));
      const result = isTrue ? `-${upper} <= x < -${lower}` : `-${upper} < x <= -${lower}`;
      return createEquivalenceStatement(`${lower} < -x <= ${upper}`, result, { lower, upper });
    },
    emptySolution(random, isTrue) {
      const [lower, upper] = drawEndpoints(random);
      const inequality = `x < ${lower} ${isTrue ? 'and' : 'or'} x > ${upper}`;
      return { values: { inequality, lower, upper, example: upper + 1 }, claim: `${inequality} <=> x = x + 1` };
    },
    nestedRays(random, isTrue) {
      const [lower, upper] = drawEndpoints(random);
      const result = `x > ${isTrue ? upper : lower}`;
      return createEquivalenceStatement(`x > ${lower} and x > ${upper}`, result, { lower, upper });
    },
  },

  concepts: ['meaningOfAnd', 'meaningOfOr', 'betweenValues', 'impossibleChain', 'setOperation'],
};
