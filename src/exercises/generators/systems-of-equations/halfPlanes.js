import {
  createGridGraph,
  createLineCurve,
  createMessage,
  createRange,
  formatMath,
  formatPoint,
  formatSlopeIntercept,
  getLinePoints,
  holdsRelation,
  isLessThan,
  isStrict,
  markGridPoints,
} from '../../toolkit';

// A half-plane is { slope, intercept, symbol }, for y symbol slope * x + intercept, with a Fraction and an integer.

const GRID_COORDINATES = createRange(-5, 5);

export const GRID_POINTS = GRID_COORDINATES.flatMap((x) => GRID_COORDINATES.map((y) => [x, y]));

export const getEdgeHeight = ({ slope, intercept }, x) => slope.mul(x).add(intercept);
export const containsPoint = (halfPlane, [x, y]) => holdsRelation(y, halfPlane.symbol, getEdgeHeight(halfPlane, x));
export const isOnEdge = (halfPlane, [x, y]) => getEdgeHeight(halfPlane, x).equals(y);

export const formatHalfPlane = ({ slope, intercept, symbol }) => formatSlopeIntercept(slope, intercept, symbol);

/** Formats halfPlane with a point in place of its variables. */
export function formatPointTest({ slope, intercept, symbol }, [x, y]) {
  return formatMath`${y} ${symbol} ${slope}(${x}) + ${intercept}`;
}

export function formatEvaluatedTest(halfPlane, [x, y]) {
  return formatMath`${y} ${halfPlane.symbol} ${getEdgeHeight(halfPlane, x)}`;
}

/** Formats one statement as it is and several as a system. */
export function formatStatements(statements) {
  return statements.length === 1 ? statements[0] : `system(${statements.join(', ')})`;
}

function describeHalfPlane(halfPlane) {
  const [first, second] = getLinePoints(halfPlane).map((point) => formatPoint(...point));
  const side = isLessThan(halfPlane.symbol) ? 'below' : 'above';
  return createMessage(`figures.${side}${isStrict(halfPlane.symbol) ? 'Dashed' : 'Solid'}`, { first, second });
}

function getShading({ slope, intercept, symbol }) {
  const sign = isLessThan(symbol) ? -1 : 1;
  return { a: -sign * Number(slope), b: sign, c: sign * intercept };
}

/** Returns the graph of the intersection of one or two half-planes, with markedPoints. */
export function createRegionGraph(halfPlanes, markedPoints) {
  const [first, second] = halfPlanes.map(describeHalfPlane);
  const graph = createGridGraph({
    description: createMessage(second ? 'figures.region' : 'figures.halfPlane', { first, second }),
    curves: halfPlanes.map((halfPlane) =>
      createLineCurve(getLinePoints(halfPlane), { isDashed: isStrict(halfPlane.symbol) }),
    ),
    points: markedPoints,
  });
  return { ...graph, regions: [{ halfPlanes: halfPlanes.map(getShading) }] };
}

/** Marks the points that fix each edge. They are open on a dashed edge, which is not part of the region. */
export function markEdgePoints(halfPlanes) {
  return halfPlanes.flatMap((halfPlane) =>
    markGridPoints(getLinePoints(halfPlane), { isOpen: isStrict(halfPlane.symbol) }),
  );
}
