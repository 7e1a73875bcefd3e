import {
  createEquivalenceStatement,
  createEquivalentStep,
  createFraction,
  createInterval,
  createMessage,
  createNumberLine,
  createPrompt,
  createRay,
  formatIntervals,
  INEQUALITY_SYMBOLS,
  intersectIntervals,
  isLessThan,
  isStrict,
  reverseSymbol,
  sortAscending,
  toggleStrictness,
} from '../../toolkit';
import { createMembershipStep, formatBound, readRay, writeIntervals } from './writeIntervals';

const FIGURE_RANGE = [-6, 6];
// Dots on adjacent ticks nearly touch on a small phone.
const MIN_DOT_DISTANCE = 2;

const toRay = ({ symbol, value }) => createRay(symbol, value);
const toSegment = ([lower, upper]) => intersectIntervals([toRay(lower)], [toRay(upper)]);
const formatDoubleInequality = ([lower, upper]) =>
  `${lower.value} ${reverseSymbol(lower.symbol)} ${formatBound(upper)}`;
const describeDot = ({ symbol, value }) =>
  createMessage(`figures.${isStrict(symbol) ? 'open' : 'closed'}Dot`, { value });

/** Draws two bounds in ascending order of value that point toward each other, or away when isOutward. */
function drawBounds(random, limit, isOutward = false) {
  const values = sortAscending(random.drawDistinct(2, -limit, limit));
  const symbols = [random.drawMember(['>', '>=']), random.drawMember(['<', '<='])];
  if (isOutward) symbols.reverse();
  return values.map((value, index) => ({ symbol: symbols[index], value }));
}

/** Returns the bounds that a learner reads from the dots of a figure. */
function readDots(bounds, makesMistake) {
  const swapsDots = makesMistake('swapDots');
  return bounds.map((bound) => (swapsDots ? { ...bound, symbol: toggleStrictness(bound.symbol) } : bound));
}

/** Returns the ray of bound, or the one that starts at the nearest integer that satisfies a strict bound. */
function readRayOfReals(bound, makesMistake) {
  const { symbol, value } = bound;
  const direction = isLessThan(symbol) ? -1 : 1;
  const values = { example: value + direction / 2, inequality: formatBound(bound) };
  if (!isStrict(symbol) || !makesMistake('integersOnly', values)) return readRay(bound, makesMistake);
  return createRay(toggleStrictness(symbol), value + direction);
}

/** x (symbol) value, with its sides swapped when isReversed. */
function drawWrittenRay(random, isReversed) {
  const bound = { symbol: random.drawMember(INEQUALITY_SYMBOLS), value: random.drawInteger(-12, 12) };
  const { symbol, value } = bound;
  const inequality = formatBound(bound);
  const math = isReversed ? `${value} ${reverseSymbol(symbol)} x` : inequality;

  function solve(makesMistake) {
    const { step, answer } = writeIntervals([readRayOfReals(bound, makesMistake)], makesMistake, { hasFigure: false });
    const values = { dot: describeDot(bound), context: isLessThan(symbol) ? 'less' : 'greater' };
    const figure = createNumberLine([toRay(bound)]);
    const drawingStep = createEquivalentStep(isReversed ? 'swapAndDraw' : 'drawRay', inequality, values, { figure });
    return { steps: [drawingStep, step], answer };
  }

  return { prompt: createPrompt('write', math), solve };
}

function drawWrittenSegment(random) {
  const bounds = drawBounds(random, 9);
  const math = formatDoubleInequality(bounds);

  function solve(makesMistake) {
    const { step, answer } = writeIntervals(toSegment(bounds), makesMistake, { hasFigure: false });
    const values = { leftDot: describeDot(bounds[0]), rightDot: describeDot(bounds[1]) };
    const figure = createNumberLine(toSegment(bounds));
    return { steps: [createEquivalentStep('drawSegment', math, values, { figure }), step], answer };
  }

  return { prompt: createPrompt('write', math), solve };
}

/** Returns the problem of reading intervals, which have bounds, from a number line described by figures.<shape>. */
function createFigureProblem(shape, bounds, intervals, solve) {
  if (bounds[1].value - bounds[0].value < MIN_DOT_DISTANCE) return null;
  const description = createMessage(`figures.${shape}`, {
    leftDot: describeDot(bounds[0]),
    rightDot: describeDot(bounds[1]),
  });
  return {
    prompt: createPrompt('read'),
    figure: { ...createNumberLine(intervals), description, range: FIGURE_RANGE },
    solve,
  };
}

function drawSegmentFigure(random) {
  const bounds = drawBounds(random, 5);
  return createFigureProblem('segment', bounds, toSegment(bounds), (makesMistake) => {
    const readBounds = readDots(bounds, makesMistake);
    const { step, answer } = writeIntervals(toSegment(readBounds), makesMistake);
    return {
      steps: [
        createEquivalentStep('readSegment', readBounds.map(formatBound).join(' and ')),
        createEquivalentStep('joinBounds', formatDoubleInequality(readBounds)),
        step,
      ],
      answer,
    };
  });
}

function writeUnion([left, right], makesMistake) {
  const rays = [readRay(left, makesMistake), toRay(right)];
  const { step, answer } = writeIntervals(rays, makesMistake);
  return { steps: [createMembershipStep(rays, 'or'), step], answer };
}

function drawWrittenUnion(random) {
  const bounds = drawBounds(random, 9, true).map((bound) => ({ ...bound, value: createFraction(bound.value, 2) }));
  return {
    prompt: createPrompt('write', bounds.map(formatBound).join(' or ')),
    solve: (makesMistake) => writeUnion(bounds, makesMistake),
  };
}

function drawUnionFigure(random) {
  const bounds = drawBounds(random, 4, true);
  return createFigureProblem('union', bounds, bounds.map(toRay), (makesMistake) => {
    const readBounds = readDots(bounds, makesMistake);
    const { steps, answer } = writeUnion(readBounds, makesMistake);
    return { steps: [createEquivalentStep('readUnion', readBounds.map(formatBound).join(' or ')), steps], answer };
  });
}

export default {
  variables: ['x'],

  problems: [
    (random) => drawWrittenRay(random, false),
    (random) => (random.drawBoolean() ? drawWrittenRay(random, true) : drawWrittenSegment(random)),
    drawSegmentFigure,
    drawWrittenUnion,
    drawUnionFigure,
  ],

  statements: {
    endpointMembership(random, isTrue) {
      const [from, to] = sortAscending(random.drawDistinct(2, -9, 9));
      const isFromClosed = random.drawBoolean();
      const interval = formatIntervals([createInterval(from, to, isFromClosed, !isFromClosed)]);
      const endpoint = isFromClosed === isTrue ? from : to;
      return { values: { endpoint, interval }, claim: [`x = ${endpoint}`, `x ∈ ${interval}`] };
    },
    closedInfinity(random, isTrue) {
      const value = random.drawSigned(1, 9);
      return { values: { value, interval: `[${value}, inf${isTrue ? ')' : ']'}` }, claim: [] };
    },
    endpointOrder(random, isTrue) {
      const value = random.drawSigned(1, 9);
      return { values: { value, interval: isTrue ? `(-inf, ${value})` : `(${value}, -inf)` }, claim: [] };
    },
    variableOnRight(random, isTrue) {
      const value = random.drawSigned(1, 9);
      const interval = formatIntervals([createRay(isTrue ? '<' : '>', value)]);
      return createEquivalenceStatement(`${value} > x`, `x ∈ ${interval}`, { value, interval });
    },
    nonIntegers(random, isTrue) {
      const from = random.drawInteger(1, 9);
      const interval = `(${from}, ${from + 1})`;
      const claim = `x ∈ ${interval} <=> ${isTrue ? `${from} < x < ${from + 1}` : 'x = x + 1'}`;
      return { values: { interval, example: from + 0.5 }, claim };
    },
  },

  concepts: ['openDot', 'infinityBracket', 'unionSymbol', 'atLeast', 'smallestMember'],
};
