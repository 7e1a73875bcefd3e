import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPrompt,
  drawFractionalSlope,
  formatLine,
  formatMath,
  formatPoint,
  formatStandardForm,
  getLinePoints,
  INEQUALITY_SYMBOLS,
  isLessThan,
  isStrict,
  markGridPoints,
  moveAlongLine,
  reverseSymbol,
  toggleStrictness,
} from '../../toolkit';
import {
  containsPoint,
  createRegionGraph,
  formatEvaluatedTest,
  formatHalfPlane,
  formatPointTest,
  formatStatements,
  getEdgeHeight,
  GRID_POINTS,
  isOnEdge,
  markEdgePoints,
} from './halfPlanes';
import { drawPointProblem } from './inequalityPointProblems';

const POINTS_FROM_ORIGIN = [...GRID_POINTS].sort((first, second) => Math.hypot(...first) - Math.hypot(...second));

/** Returns the grid point nearest to the origin that is at least one unit above or below each edge, in the region. */
function findTestPoint(halfPlanes) {
  const isClearlyInside = (halfPlane, [x, y]) =>
    containsPoint(halfPlane, [x, y]) && getEdgeHeight(halfPlane, x).sub(y).abs().gte(1);
  return POINTS_FROM_ORIGIN.find((point) => halfPlanes.every((halfPlane) => isClearlyInside(halfPlane, point)));
}

/** Returns the strict symbol that results from testing point against edge, the half-plane at index as it was read. */
function compareWithEdge({ edge, index, point: [x, y] }, makesMistake) {
  const symbol = getEdgeHeight(edge, x).gt(y) ? '<' : '>';
  const values = { edge: formatLine(edge) };
  const flipsSide =
    index === 0
      ? makesMistake('flipSide', { ...values, context: isLessThan(symbol) ? 'below' : 'above' })
      : makesMistake('flipSecondSide', values);
  return flipsSide ? reverseSymbol(symbol) : symbol;
}

/** Reads halfPlanes from their graph. Returns steps and the half-planes as they were read, or null. */
function readRegion(halfPlanes, point, makesMistake) {
  const isSystem = halfPlanes.length > 1;
  const flipsSlope = !isSystem && makesMistake('flipSlopeSign', { context: halfPlanes[0].slope.gt(0) ? 'up' : 'down' });
  const edges = halfPlanes.map((halfPlane) =>
    flipsSlope ? { ...halfPlane, slope: halfPlane.slope.neg() } : halfPlane,
  );
  if (edges.some((edge) => isOnEdge(edge, point))) return null;

  const tests = edges.map((edge, index) => ({
    ...edge,
    symbol: compareWithEdge({ edge, index, point }, makesMistake),
  }));
  const swapsStyle = makesMistake('swapEdgeStyle');
  const results = tests.map((test, index) => {
    const isDashed = isStrict(halfPlanes[index].symbol) !== swapsStyle;
    return { ...test, symbol: isDashed ? test.symbol : toggleStrictness(test.symbol) };
  });

  const testMath = formatStatements(tests.map((test) => formatPointTest(test, point)));
  const figure = createRegionGraph(halfPlanes, markGridPoints([point], { style: 'secondary' }));
  const steps = [
    createFactStep(isSystem ? 'readBoundaries' : 'readBoundary', formatStatements(edges.map(formatLine))),
    createFactStep(isSystem ? 'testPointTwice' : 'testPoint', testMath, { point: formatPoint(...point) }, { figure }),
    createEquivalentStep('writeInequality', formatStatements(results.map(formatHalfPlane))),
  ];
  return { steps, results };
}

/** Rewrites a half-plane with a fractional slope as ax + by symbol c, with a > 0. */
function convertToStandardForm({ slope, intercept, symbol }, makesMistake) {
  const [run, rise] = moveAlongLine([0, 0], slope);
  const line = [-rise, run, run * intercept];
  const steps = [
    createEquivalentStep('clearFraction', formatMath`${run}y ${symbol} ${rise}x + ${run * intercept}`, { run }),
    createEquivalentStep('moveXTerm', formatStandardForm(line, { symbol })),
  ];
  if (rise < 0) return steps;
  const negatedLine = line.map((coefficient) => -coefficient);
  const negatedSymbol = makesMistake('keepDirection') ? symbol : reverseSymbol(symbol);
  return [...steps, createEquivalentStep('negate', formatStandardForm(negatedLine, { symbol: negatedSymbol }))];
}

/** form is how the options are written: slopeIntercept, standard or system. */
function createGraphProblem(halfPlanes, form) {
  const point = findTestPoint(halfPlanes);
  // A mark where a solid edge meets a dashed one would have to be both filled and open.
  const isCorner = (edgePoint) => halfPlanes.filter((halfPlane) => isOnEdge(halfPlane, edgePoint)).length > 1;
  if (!point || halfPlanes.flatMap(getLinePoints).some(isCorner)) return null;

  function solve(makesMistake) {
    const reading = readRegion(halfPlanes, point, makesMistake);
    if (!reading) return null;
    const conversionSteps = form === 'standard' ? convertToStandardForm(reading.results[0], makesMistake) : [];
    const steps = [...reading.steps, ...conversionSteps];
    return { steps, answer: steps[steps.length - 1].math };
  }
  const figure = createRegionGraph(halfPlanes, markEdgePoints(halfPlanes));
  return { prompt: createPrompt('matchGraph', [], { context: form }), figure, solve };
}

function drawHalfPlane(random, slope, maxIntercept = 3) {
  const symbol = random.drawMember(INEQUALITY_SYMBOLS);
  return { slope: createFraction(slope), intercept: random.drawSigned(1, maxIntercept), symbol };
}

/** Draws a rising and a falling edge with different intercepts, one dashed and one solid. */
function drawSystem(random) {
  const intercepts = random.drawDistinct(2, -3, 3);
  const symbols = random.shuffle([random.drawMember(['<', '>']), random.drawMember(['<=', '>='])]);
  return random.shuffle([-1, 1]).map((sign, index) => ({
    slope: createFraction(sign * random.drawInteger(1, 2)),
    intercept: intercepts[index],
    symbol: symbols[index],
  }));
}

/** Returns the statement that point lies in all of halfPlanes. */
function createMembershipStatement(halfPlanes, [x, y], values) {
  return { values, claim: [`x = ${x}`, `y = ${y}`, halfPlanes.map(formatHalfPlane).join(' and ')] };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => drawPointProblem(random, [drawHalfPlane(random, random.drawInteger(1, 2), 6)]),
    (random) =>
      drawPointProblem(
        random,
        random.drawBoolean() ? [drawHalfPlane(random, -random.drawInteger(1, 3), 6)] : drawSystem(random),
      ),
    (random) => createGraphProblem([drawHalfPlane(random, random.drawSigned(1, 3))], 'slopeIntercept'),
    (random) => {
      const slope = drawFractionalSlope(random, { maxNumerator: 3, maxDenominator: 4 });
      return createGraphProblem([drawHalfPlane(random, slope)], 'standard');
    },
    (random) => createGraphProblem(drawSystem(random), 'system'),
  ],

  statements: {
    pointOnEdge(random, isTrue) {
      const symbol = random.drawMember(isTrue ? ['<=', '>='] : ['<', '>']);
      const halfPlane = { ...drawHalfPlane(random, random.drawInteger(1, 4)), symbol };
      const x = random.drawInteger(1, 5);
      const point = [x, Number(getEdgeHeight(halfPlane, x))];
      const values = { point: formatPoint(...point), inequality: formatHalfPlane(halfPlane) };
      return createMembershipStatement([halfPlane], point, values);
    },
    dashedEdge(random, isTrue) {
      const symbol = random.drawMember(isTrue ? ['<', '>'] : ['<=', '>=']);
      const halfPlane = { ...drawHalfPlane(random, random.drawSigned(1, 5), 9), symbol };
      const inequality = formatHalfPlane(halfPlane);
      return { values: { inequality }, claim: `${inequality} and ${formatLine(halfPlane)} <=> 0 = 1` };
    },
    shadedSide(random, isTrue) {
      const halfPlane = { ...drawHalfPlane(random, random.drawInteger(1, 5), 9), symbol: isTrue ? '>' : '<' };
      const { slope, intercept, symbol } = halfPlane;
      const inequality = formatStandardForm([slope, -1, -intercept], { symbol: reverseSymbol(symbol) });
      const values = { inequality, isolated: formatHalfPlane(halfPlane) };
      return { values, claim: ['x = 0', `y = ${intercept + 1}`, inequality] };
    },
    testOrigin(random, isTrue) {
      const halfPlane = drawHalfPlane(random, random.drawSigned(1, 5), 9);
      if (containsPoint(halfPlane, [0, 0]) !== isTrue) return null;
      const values = { inequality: formatHalfPlane(halfPlane), test: formatEvaluatedTest(halfPlane, [0, 0]) };
      return createMembershipStatement([halfPlane], [0, 0], values);
    },
    bothInequalities(random, isTrue) {
      const [first, second] = drawSystem(random);
      const point = random
        .shuffle(GRID_POINTS)
        .find((candidate) => containsPoint(first, candidate) && containsPoint(second, candidate) === isTrue);
      if (!point) return null;
      return createMembershipStatement([first, second], point, {
        point: formatPoint(...point),
        first: formatHalfPlane(first),
        second: formatHalfPlane(second),
        test: formatEvaluatedTest(second, point),
      });
    },
  },

  concepts: ['meaningOfShading', 'meaningOfDashes', 'badTestPoint', 'failedTest', 'systemRegion'],
};
