import { createRealFunction } from '../../algebra';
import { getDistance, interpolatePoint, listIntegers } from '../shapes';
import { clipPolyline } from './clipping';
import { sampleFunction } from './sampleFunction';
import { getMonotoneSlopes, sampleSpline } from './smoothPolyline';

/** A distance in graph units that ends outside every frame. */
const RAY_LENGTH = 1000;
const CONIC_SAMPLE_COUNT = 120;

const swapCoordinates = ([x, y]) => [y, x];

/** Returns a far point on the ray that starts at origin and passes through point. */
function extendRay(origin, point) {
  return interpolatePoint(origin, point, RAY_LENGTH / getDistance(origin, point));
}

function sampleParameter(from, to, getPoint) {
  return listIntegers(0, CONIC_SAMPLE_COUNT).map((index) =>
    getPoint(from + ((to - from) * index) / CONIC_SAMPLE_COUNT),
  );
}

function traceFunction({ expression, variable = 'x', from = -Infinity, to = Infinity }, { xMin, xMax, yMin, yMax }) {
  const ranges = [
    [xMin, xMax],
    [yMin, yMax],
  ];
  const [[inputMin, inputMax], outputRange] = variable === 'y' ? ranges.reverse() : ranges;
  // Sampling past the frame makes an unbounded curve end clipped, which gives it an arrowhead.
  const domain = [Math.max(from, inputMin - 0.5), Math.min(to, inputMax + 0.5)];
  const branches = sampleFunction(createRealFunction(expression, variable), domain, outputRange);
  return variable === 'y' ? branches.map((branch) => branch.map(swapCoordinates)) : branches;
}

function tracePolyline({ points, isSmooth, extendsLeft, extendsRight }) {
  const path = isSmooth ? sampleSpline(points, getMonotoneSlopes(points)) : points;
  const leftRay = extendsLeft ? [extendRay(path[1], path[0])] : [];
  const rightRay = extendsRight ? [extendRay(path[path.length - 2], path[path.length - 1])] : [];
  return [[...leftRay, ...path, ...rightRay]];
}

function traceLine({ points }) {
  return tracePolyline({ points, extendsLeft: true, extendsRight: true });
}

function traceEllipse({ center: [h, k], radiusX, radiusY }) {
  return [sampleParameter(0, 2 * Math.PI, (angle) => [h + radiusX * Math.cos(angle), k + radiusY * Math.sin(angle)])];
}

function traceHyperbola({ center: [h, k], radiusX, radiusY, axis }, { xMin, xMax, yMin, yMax }) {
  const limit = Math.asinh((xMax - xMin + yMax - yMin) / Math.min(radiusX, radiusY));
  return [-1, 1].map((side) =>
    sampleParameter(-limit, limit, (t) => {
      const offset = [side * Math.cosh(t), Math.sinh(t)];
      const [x, y] = axis === 'y' ? swapCoordinates(offset) : offset;
      return [h + radiusX * x, k + radiusY * y];
    }),
  );
}

const TRACE_FUNCTIONS = {
  function: traceFunction,
  polyline: tracePolyline,
  line: traceLine,
  ellipse: traceEllipse,
  hyperbola: traceHyperbola,
};

/** Returns the runs of curve that are visible in frame, as { points, isStartClipped, isEndClipped } in graph units. */
export function traceCurve(curve, frame) {
  return TRACE_FUNCTIONS[curve.shape](curve, frame).flatMap((branch) => clipPolyline(branch, frame));
}
