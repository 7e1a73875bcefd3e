import { evaluateMath } from '../../oracle';

const BISECTION_COUNT = 60;
const SEARCH_LIMIT = 100;
const PRECISION = 1e6;

export const roundValue = (value) => Math.round(value * PRECISION) / PRECISION || 0;
export const getDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/** Returns the point reached from start after the given fraction of the way to end. */
export const interpolate = (start, end, fraction) =>
  start.map((coordinate, index) => coordinate + fraction * (end[index] - coordinate));

/** Returns a copy of point with distance added to its coordinate at index. */
export const shiftPoint = (point, index, distance) => point.with(index, point[index] + distance);

/** Returns the zero of a continuous function that changes sign once in [min, max]. */
export function findZero(calculate, min = 0, max = SEARCH_LIMIT) {
  const isNegativeAtMax = calculate(max) < 0;
  let [low, high] = [min, max];
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (low + high) / 2;
    if (calculate(middle) < 0 === isNegativeAtMax) high = middle;
    else low = middle;
  }
  return low;
}

/** Returns the left side minus the right side of a quadratic equation without an xy term, as a function of a point. */
export function createResidual(equation) {
  const [left, right] = equation.split('=');
  const evaluate = (x, y) => evaluateMath(`(${left}) - (${right})`, { x, y });
  // Five samples determine the polynomial, and spare the searches from evaluating the equation's tree.
  const [origin, east, west, north, south] = [
    [0, 0],
    [1, 0],
    [-1, 0],
    [0, 1],
    [0, -1],
  ].map((point) => evaluate(...point));
  const getChange = (after, before, input) =>
    ((after + before) / 2 - origin) * input ** 2 + ((after - before) / 2) * input;
  return ([x, y]) => origin + getChange(east, west, x) + getChange(north, south, y);
}

/** Returns the coordinate at index about which residual is symmetric. */
function findMirror(residual, index) {
  const getAsymmetry = (value) =>
    residual(shiftPoint([0, 0], index, value + 1)) - residual(shiftPoint([0, 0], index, value - 1));
  return roundValue(findZero(getAsymmetry, -SEARCH_LIMIT));
}

/** Measures a circle, an ellipse or a hyperbola by searching its equation, and its foci by their defining property. */
export function measureCentralConic(equation) {
  const residual = createResidual(equation);
  const center = [0, 1].map((index) => findMirror(residual, index));
  const reaches = [0, 1].map((index) => {
    const calculate = (distance) => residual(shiftPoint(center, index, distance));
    return calculate(0) * calculate(SEARCH_LIMIT) < 0 ? findZero(calculate) : 0;
  });
  const axisIndex = reaches[0] >= reaches[1] ? 0 : 1;
  const a = reaches[axisIndex];
  const isEllipse = reaches.every((reach) => reach > 0);
  // At this distance along the axis, the curve is b away from the axis.
  const along = isEllipse ? 0 : Math.SQRT2 * a;
  const b = findZero((across) => residual(shiftPoint(shiftPoint(center, axisIndex, along), 1 - axisIndex, across)));
  const c = findZero(
    (distance) => combineFocalDistances([along, b], distance, isEllipse) - 2 * a,
    0,
    isEllipse ? a : a + b,
  );
  return { center, axisIndex, a, b, c };
}

/** Returns the sum (ellipse) or the difference (hyperbola) of the distances from point to (-c, 0) and (c, 0). */
export function combineFocalDistances(point, c, isEllipse) {
  return getDistance(point, [-c, 0]) + (isEllipse ? 1 : -1) * getDistance(point, [c, 0]);
}

/** Measures a parabola by searching its equation. The focus is level with the points where the slope is 1 or -1. */
export function measureParabola(equation) {
  const residual = createResidual(equation);
  const isLinearInX = roundValue(residual([1, 0]) + residual([-1, 0]) - 2 * residual([0, 0])) === 0;
  const axisIndex = isLinearInX ? 0 : 1;
  const mirror = findMirror(residual, 1 - axisIndex);
  const getCurvePoint = (offset) => {
    const base = shiftPoint([0, 0], 1 - axisIndex, mirror + offset);
    const limit = SEARCH_LIMIT ** 3;
    return shiftPoint(
      base,
      axisIndex,
      findZero((value) => residual(shiftPoint(base, axisIndex, value)), -limit, limit),
    );
  };
  const getSlope = (offset) => (getCurvePoint(offset + 1)[axisIndex] - getCurvePoint(offset - 1)[axisIndex]) / 2;
  const unitSlopePoint = getCurvePoint(findZero((offset) => Math.abs(getSlope(offset)) - 1));
  const vertex = getCurvePoint(0).map(roundValue);
  return { vertex, axisIndex, focus: vertex.with(axisIndex, roundValue(unitSlopePoint[axisIndex])) };
}
