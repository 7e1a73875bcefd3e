import { createGridGraph, formatMath, getOtherAxis, markGridPoints } from '../../toolkit';
import { getSymmetricPoints, movePoint, orderByAxis, translatePoint } from './coordinates';

const MIN_HALF_SPAN = 4;

/**
 * Returns a graph whose frame holds the origin, points and extentPoints with a margin. The frame of a figure that is
 * only an illustration fits its content, since nothing is read from its grid.
 */
export function createIllustration({ curves, points, extentPoints = [] }) {
  const coordinates = [[0, 0], ...points.map(({ x, y }) => [x, y]), ...extentPoints];
  const [xRange, yRange] = [0, 1].map((index) => {
    const values = coordinates.map((point) => point[index]);
    const [min, max] = [Math.floor(Math.min(...values)) - 1, Math.ceil(Math.max(...values)) + 1];
    const padding = Math.max(0, Math.ceil(MIN_HALF_SPAN - (max - min) / 2));
    return [min - padding, max + padding];
  });
  return { type: 'graph', xRange, yRange, curves, points };
}

/** Returns a copy of steps whose last one is illustrated by figure. */
export function illustrateLastStep(steps, figure) {
  return steps.map((step, index) => (index === steps.length - 1 ? { ...step, figure } : step));
}

export const markPoint = ([x, y], label, style) => ({ x, y, label, style });

export function createSegment(points, options = {}) {
  return { shape: 'polyline', points, ...options };
}

export function createCircleCurve(center, radius) {
  return { shape: 'ellipse', center, radiusX: radius, radiusY: radius };
}

/** Returns the opposite corners of the rectangle with the given center and half-sides. */
export function getBoundingCorners(center, [radiusX, radiusY]) {
  return [translatePoint(center, [-radiusX, -radiusY]), translatePoint(center, [radiusX, radiusY])];
}

/** Returns the curve of an ellipse, or the curve and the asymptotes of a hyperbola. */
function createCentralCurves({ shape, center, axis, a, b }) {
  const [radiusX, radiusY] = orderByAxis(axis, [a, b]);
  if (shape === 'ellipse') return [{ shape, center, radiusX, radiusY }];
  const asymptotes = [1, -1].map((sign) => ({
    shape: 'line',
    points: [center, translatePoint(center, [radiusX, sign * radiusY])],
    style: 'asymptote',
  }));
  return [{ shape, center, radiusX, radiusY, axis }, ...asymptotes];
}

/** Returns the graph of a prompt, which marks the vertices and, for an ellipse, the ends of the minor axis. */
export function createCentralConicGraph(conic, description) {
  const { shape, center, axis, a, b } = conic;
  const coVertices = shape === 'ellipse' ? getSymmetricPoints(center, getOtherAxis(axis), b) : [];
  const points = markGridPoints([...getSymmetricPoints(center, axis, a), ...coVertices]);
  const graph = createGridGraph({ description, curves: createCentralCurves(conic), points });
  // A hyperbola needs room beyond its vertices for the branches.
  return shape === 'ellipse' ? graph : { ...graph, xRange: [-8, 8], yRange: [-8, 8] };
}

/** Illustrates an ellipse or a hyperbola with its center C, its vertices V and its foci F. */
export function illustrateCentralConic(conic) {
  const { shape, center, axis, a, b, c } = conic;
  const halfSides = shape === 'ellipse' ? [a, b] : [c + 1, Math.max(b + 1, c - 1)];
  return createIllustration({
    curves: createCentralCurves(conic),
    points: [
      markPoint(center, 'C', 'reference'),
      ...getSymmetricPoints(center, axis, a).map((vertex) => markPoint(vertex, 'V')),
      ...getSymmetricPoints(center, axis, c).map((focus) => markPoint(focus, 'F', 'secondary')),
    ],
    extentPoints: getBoundingCorners(center, orderByAxis(axis, halfSides)),
  });
}

/** Returns the curve that opens along axis: axis = scale(other variable - vertex coordinate)^2 + vertex coordinate. */
export function createParabolaCurve({ vertex, axis, scale }) {
  const [along, across] = orderByAxis(axis, vertex);
  const variable = getOtherAxis(axis);
  return { shape: 'function', variable, expression: formatMath`${scale}(${variable} - ${across})^2 + ${along}` };
}

export function createDirectrix({ vertex, axis, p }) {
  const foot = movePoint(vertex, axis, -p);
  return { shape: 'line', points: [foot, movePoint(foot, getOtherAxis(axis), 1)], style: 'secondary', isDashed: true };
}

/** Illustrates a parabola with its vertex V, its focus F and its directrix. */
export function illustrateParabola(parabola) {
  const { vertex, axis, p } = parabola;
  const focus = movePoint(vertex, axis, p);
  return createIllustration({
    curves: [createParabolaCurve(parabola), createDirectrix(parabola)],
    points: [markPoint(vertex, 'V'), markPoint(focus, 'F', 'secondary')],
    extentPoints: getBoundingCorners(vertex, [Math.abs(p) + 3, Math.abs(p) + 3]),
  });
}
