import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createInterval,
  createNumberLine,
  createPrompt,
  formatIntervalInequality,
  formatIntervals,
  mergeIntervals,
  sortAscending,
  toggleEndpoints,
} from '../../toolkit';
import {
  createPiecesGraph,
  drawArc,
  drawRay,
  drawSegment,
  drawTwoPieces,
  projectPiece,
  X_AXIS,
  Y_AXIS,
} from './graphPieces';

const AXIS_NAMES = [
  { variable: 'x', context: 'domain' },
  { variable: 'y', context: 'range' },
];

const getBoundaries = (intervals) =>
  [...new Set(sortAscending(intervals.flatMap(({ from, to }) => [from, to])))].filter(Number.isFinite);
const getProjection = (pieces, axis) => pieces.map((piece) => projectPiece(piece, axis));
const removeTurningPoint = (piece) => ({ ...piece, points: [piece.points[0], piece.points[piece.points.length - 1]] });
const replaceEnds = (piece, kind, replacement) => ({
  ...piece,
  start: piece.start === kind ? replacement : piece.start,
  end: piece.end === kind ? replacement : piece.end,
});

function reverseRay(interval) {
  const { from, to, isFromClosed, isToClosed } = interval;
  if (to === Infinity) return createInterval(-Infinity, from, false, isFromClosed);
  return from === -Infinity ? createInterval(to, Infinity, isToClosed) : interval;
}

/** Returns one interval per piece, as the learner reads it along axis. */
function readIntervals(pieces, axis, makesMistake) {
  const { context } = AXIS_NAMES[axis];
  const hasEnd = (kind) => pieces.some(({ start, end }) => start === kind || end === kind);
  const arc = pieces.find(({ points }) => points.length === 3);
  const readAxis = makesMistake('swapAxes', { context }) ? 1 - axis : axis;
  let readPieces = pieces;
  if (arc && makesMistake('missTurningPoint', { height: arc.points[1][1] }))
    readPieces = readPieces.map(removeTurningPoint);
  if (hasEnd('open') && makesMistake('includeOpenEnd'))
    readPieces = readPieces.map((piece) => replaceEnds(piece, 'open', 'closed'));
  if (hasEnd('closed') && makesMistake('excludeClosedEnd'))
    readPieces = readPieces.map((piece) => replaceEnds(piece, 'closed', 'open'));
  const intervals = getProjection(readPieces, readAxis);
  return hasEnd('arrow') && makesMistake('reverseRay', { context }) ? intervals.map(reverseRay) : intervals;
}

function joinIntervals(intervals, makesMistake) {
  const merged = mergeIntervals(intervals);
  const [first, last] = [merged[0], merged[merged.length - 1]];
  if (merged.length > 1 && makesMistake('bridgeGap', { from: first.to, to: last.from })) {
    return [{ ...first, to: last.to, isToClosed: last.isToClosed }];
  }
  return makesMistake('swapBrackets') ? merged.map(toggleEndpoints) : merged;
}

/** Asks for the domain or the range, as axis selects, of the graph made of pieces. */
function createProblem(pieces, axis) {
  const { variable, context } = AXIS_NAMES[axis];
  const readingStepName = pieces.length > 1 ? 'readPieceBoundaries' : 'readBoundaries';

  function solve(makesMistake) {
    const intervals = readIntervals(pieces, axis, makesMistake);
    const boundaries = getBoundaries(intervals).map((value, index) => `${variable}_${index + 1} = ${value}`);
    const inequalities = intervals.map((interval) => formatIntervalInequality(interval, variable));
    const union = joinIntervals(intervals, makesMistake);
    const answer = formatIntervals(union);
    const isRay = boundaries.length === 1;
    const pieceContext = pieces.length > 1 ? 'pieces' : undefined;
    const steps = [
      createFactStep(isRay ? 'readEndpoint' : readingStepName, boundaries.join(', '), { context }),
      createEquivalentStep(isRay ? 'followArrow' : 'checkDots', inequalities.join(' or '), { context: pieceContext }),
      createConclusionStep('writeIntervals', answer, { context: pieceContext }, { figure: createNumberLine(union) }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt(context), figure: createPiecesGraph(pieces), solve };
}

/** Returns the statement that pieces cover, along axis, what they truly do or else falseIntervals. */
function createCoverageStatement(pieces, axis, falseIntervals, isTrue) {
  const [actual, wrong] = [getProjection(pieces, axis), falseIntervals].map(formatIntervals);
  if (actual === wrong) return null;
  const claimed = isTrue ? actual : wrong;
  return { figure: createPiecesGraph(pieces), values: { claimed, actual }, claim: `x ∈ ${claimed} <=> x ∈ ${actual}` };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createProblem([drawSegment(random)], X_AXIS),
    (random) => createProblem([drawRay(random)], random.drawMember([X_AXIS, Y_AXIS])),
    (random) => createProblem([drawArc(random)], Y_AXIS),
    (random) => createProblem(drawTwoPieces(random, { hasRay: false }), X_AXIS),
    (random) => createProblem(drawTwoPieces(random, { hasRay: true }), Y_AXIS),
  ],

  statements: {
    domainAxis(random, isTrue) {
      const pieces = [drawSegment(random, ['closed', 'closed'])];
      return createCoverageStatement(pieces, X_AXIS, getProjection(pieces, Y_AXIS), isTrue);
    },
    openDot(random, isTrue) {
      const piece = drawSegment(random);
      return createCoverageStatement([piece], X_AXIS, [toggleEndpoints(projectPiece(piece, X_AXIS))], isTrue);
    },
    turningPoint(random, isTrue) {
      const arc = drawArc(random);
      return createCoverageStatement([arc], Y_AXIS, [projectPiece(removeTurningPoint(arc), Y_AXIS)], isTrue);
    },
    rayRange(random, isTrue) {
      const ray = drawRay(random);
      return createCoverageStatement([ray], Y_AXIS, [reverseRay(projectPiece(ray, Y_AXIS))], isTrue);
    },
    arrow(random, isTrue) {
      const ray = drawRay(random);
      const { from, to, isFromClosed, isToClosed } = projectPiece(ray, X_AXIS);
      const visiblePart =
        to === Infinity ? createInterval(from, 6, isFromClosed, true) : createInterval(-6, to, true, isToClosed);
      return createCoverageStatement([ray], X_AXIS, [visiblePart], isTrue);
    },
    gap(random, isTrue) {
      const pieces = drawTwoPieces(random, { hasRay: false });
      const [first, last] = getProjection(pieces, X_AXIS);
      return createCoverageStatement(pieces, X_AXIS, [{ ...first, to: last.to, isToClosed: last.isToClosed }], isTrue);
    },
    heightReachedElsewhere(random, isTrue) {
      const arc = drawArc(random);
      const [, height] = arc.points[arc.start === 'open' ? 0 : 2];
      const range = projectPiece(arc, Y_AXIS);
      if ((range.from < height && height < range.to) !== isTrue) return null;
      const actual = formatIntervals([range]);
      return { figure: createPiecesGraph([arc]), values: { height, actual }, claim: `x = ${height} => x ∈ ${actual}` };
    },
    horizontalSegment(random, isTrue) {
      const height = random.drawSigned(1, 5);
      const segment = drawSegment(random, ['closed', 'closed']);
      const pieces = [{ ...segment, points: segment.points.map(([x]) => [x, height]) }];
      return createCoverageStatement(
        pieces,
        Y_AXIS,
        [createInterval(Math.min(0, height), Math.max(0, height), true, true)],
        isTrue,
      );
    },
  },

  concepts: ['domainMeaning', 'rangeTest', 'openDot', 'parabolaRange', 'infinityBracket', 'verticalShift'],
};
