import { solveForY } from '../../steps/slopeIntercept';
import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createLineCurve,
  createMessage,
  createPrompt,
  formatLine,
  formatMath,
  formatPoint,
  formatSolutionSet,
  formatStandardForm,
  getDenominator,
  getLinePoints,
  isInteger,
  markGridPoints,
  moveAlongLine,
} from '../../toolkit';
import { drawSolution } from './solvedSystem';
import statements from './systemsByGraphingStatements';

// A line is { slope, intercept }, a nonzero Fraction and a number.

const MAX_GRID_COORDINATE = 5;
const MAX_MISREAD_COORDINATE = 8;
const DISTANT_STEP_COUNT = 7;
const PARALLEL_PROBABILITY = 0.25;
const INTEGER_SLOPES = [-3, -2, -1, 1, 2, 3].map((slope) => createFraction(slope));
const FRACTIONAL_SLOPES = [
  [1, 2],
  [3, 2],
  [1, 3],
  [2, 3],
].flatMap(([rise, run]) => [createFraction(rise, run), createFraction(-rise, run)]);

const isWithin = (limit, point) => point.every((value) => isInteger(value) && Math.abs(Number(value)) <= limit);
const createLineThrough = ([x, y], slope) => ({ slope, intercept: Number(slope.mul(-x).add(y)) });
const isDrawable = (line) => getLinePoints(line).every((point) => isWithin(MAX_GRID_COORDINATE, point));

/** Returns the crossing point, or null for equal slopes. */
function findCrossing(first, second) {
  if (first.slope.equals(second.slope)) return null;
  const x = createFraction(second.intercept - first.intercept, first.slope.sub(second.slope));
  return [x, first.slope.mul(x).add(first.intercept)].map(Number);
}

function createTwoLineGraph([first, second], markedPoints, description) {
  const curves = [
    createLineCurve(getLinePoints(first)),
    createLineCurve(getLinePoints(second), { style: 'secondary' }),
  ];
  return createGridGraph({ description, curves, points: markGridPoints(markedPoints) });
}

/** Returns the point that is reported as the solution, or null for none. */
function choosePoint([first, second], makesMistake, { mayBeParallel = false } = {}) {
  const xIntercept = createFraction(-second.intercept, second.slope);
  if (makesMistake('reportYIntercept')) return [0, second.intercept];
  if (isWithin(MAX_GRID_COORDINATE, [xIntercept]) && makesMistake('reportXIntercept')) return [Number(xIntercept), 0];
  const crossing = findCrossing(first, second);
  if (crossing) {
    if (mayBeParallel && first.slope.mul(second.slope).gt(0) && makesMistake('assumeParallel')) return null;
    const [x, y] = crossing;
    if (makesMistake('miscountSquares')) return [x + Math.sign(x), y + Math.sign(y)];
    return makesMistake('swapCoordinates') ? [y, x] : crossing;
  }
  if (makesMistake('reportOtherYIntercept')) return [0, first.intercept];
  const stepCount = Math.ceil(DISTANT_STEP_COUNT / getDenominator(second.slope));
  return makesMistake('expectDistantCrossing') ? moveAlongLine([0, second.intercept], second.slope, stepCount) : null;
}

function concludeWithPoint(steps, point, options) {
  if (!point) return { steps: [steps, createConclusionStep('noCrossing', '{}')], answer: '{}' };
  const pair = formatPoint(...point);
  const conclusion = createConclusionStep('writeCrossing', `(x, y) = ${pair}`, {}, options);
  return { steps: [steps, conclusion], answer: formatSolutionSet([pair]) };
}

function createReadingProblem(lines) {
  const [x, y] = findCrossing(...lines);
  const steps = [
    createFactStep('readX', `x = ${x}`, {}, { isAside: true }),
    createFactStep('readY', `y = ${y}`, {}, { isAside: true }),
  ];
  const description = createMessage('figures.twoLines', { first: formatLine(lines[0]), second: formatLine(lines[1]) });
  return {
    prompt: createPrompt('readCrossing'),
    figure: createTwoLineGraph(lines, [[x, y]], description),
    solve: (makesMistake) => concludeWithPoint(steps, choosePoint(lines, makesMistake)),
  };
}

/** Returns the steps that plot line beside drawnLine, and the line that was plotted. */
function plotLine({ slope, intercept }, drawnLine, makesMistake) {
  const readSlope = makesMistake('flipSlopeSign', { slope }) ? slope.neg() : slope;
  const readIntercept = makesMistake('flipInterceptSign', { intercept }) ? -intercept : intercept;
  const [slopeRun, slopeRise] = moveAlongLine([0, 0], readSlope);
  const swapsRiseAndRun = makesMistake('swapRiseAndRun', { slope, rise: slopeRise, run: slopeRun });
  const line = { slope: swapsRiseAndRun ? readSlope.inverse() : readSlope, intercept: readIntercept };

  const [start, [x, y]] = getLinePoints(line);
  const rise = y - readIntercept;
  const values = { start: formatPoint(...start), run: x, rise: Math.abs(rise), context: rise > 0 ? 'up' : 'down' };
  const figure = createTwoLineGraph([drawnLine, line], [start, [x, y]]);
  const steps = [
    createFactStep('readSlopeAndIntercept', formatMath`m = ${readSlope}, b = ${readIntercept}`),
    createFactStep('plotLine', `x = ${x} => y = ${y}`, values, { figure }),
  ];
  return { steps, line };
}

/** With standardForm, the equation of givenLine is shown as that [a, b, c]. */
function createPlottingProblem(drawnLine, givenLine, standardForm) {
  const points = getLinePoints(drawnLine);
  const isAnswerMarked = String(findCrossing(drawnLine, givenLine)) === String(points[1]);
  if (!isDrawable(drawnLine) || givenLine.intercept === 0 || isAnswerMarked) return null;

  function solve(makesMistake) {
    const solved = standardForm ? solveForY(standardForm, makesMistake) : { ...givenLine, steps: [] };
    const { steps, line } = plotLine(
      { slope: solved.slope, intercept: Number(solved.intercept) },
      drawnLine,
      makesMistake,
    );
    const crossing = findCrossing(drawnLine, line);
    const isReadable = crossing ? isWithin(MAX_MISREAD_COORDINATE, crossing) : line.intercept !== drawnLine.intercept;
    if (!isReadable || Math.abs(line.intercept) > MAX_MISREAD_COORDINATE) return null;
    const figure = crossing ? createTwoLineGraph([drawnLine, line], [crossing]) : undefined;
    const point = choosePoint([drawnLine, line], makesMistake, { mayBeParallel: Boolean(standardForm) });
    // Only the prompt of a standard form offers the empty set as an answer.
    return {
      ...concludeWithPoint([solved.steps, steps], point, { figure }),
      isDistractor: Boolean(point ?? standardForm),
    };
  }

  const [first, second] = points.map((point) => formatPoint(...point));
  const description = createMessage('figures.oneLine', { first, second });
  return {
    prompt: standardForm
      ? createPrompt('addLineOrEmpty', formatStandardForm(standardForm))
      : createPrompt('addLine', formatLine(givenLine)),
    figure: createGridGraph({ description, curves: [createLineCurve(points)], points: markGridPoints(points) }),
    solve,
  };
}

/** Draws a line with one of slopes through crossing, or returns null if none fits the grid. */
function drawLineThrough(random, crossing, slopes) {
  const lines = slopes.map((slope) => createLineThrough(crossing, slope)).filter(isDrawable);
  return lines.length > 0 ? random.drawMember(lines) : null;
}

/** Draws two different lines that cross off the axes. The second has one of slopes. */
function drawCrossingLines(random, slopes, minCoordinate = -4) {
  const crossing = drawSolution(random, minCoordinate, 5);
  const second = drawLineThrough(random, crossing, slopes);
  const otherSlopes = [...INTEGER_SLOPES, ...FRACTIONAL_SLOPES].filter(
    (slope) => second && !slope.equals(second.slope),
  );
  const first = drawLineThrough(random, crossing, otherSlopes);
  return first ? [first, second] : drawCrossingLines(random, slopes, minCoordinate);
}

function drawStandardFormProblem(random) {
  const [crossingLine, givenLine] = drawCrossingLines(random, [...INTEGER_SLOPES, ...FRACTIONAL_SLOPES]);
  const { slope, intercept } = givenLine;
  const parallelLine = { slope, intercept: random.drawExcluding(-4, 4, [intercept]) };
  const b = -Math.sign(Number(slope)) * (isInteger(slope) ? random.drawInteger(2, 3) : getDenominator(slope));
  const drawnLine = random.drawBoolean(PARALLEL_PROBABILITY) ? parallelLine : crossingLine;
  return createPlottingProblem(drawnLine, givenLine, [Number(slope.mul(-b)), b, b * intercept]);
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createReadingProblem(drawCrossingLines(random, INTEGER_SLOPES, 1)),
    (random) => createReadingProblem(drawCrossingLines(random, FRACTIONAL_SLOPES)),
    (random) => createPlottingProblem(...drawCrossingLines(random, INTEGER_SLOPES)),
    (random) => createPlottingProblem(...drawCrossingLines(random, FRACTIONAL_SLOPES)),
    drawStandardFormProblem,
  ],

  statements,

  concepts: ['meaningOfCrossing', 'impossibleCount', 'differentSlopes', 'coincidentLines', 'limitOfGraphs'],
};
