import { listIntegers } from '../shapes';

const SAMPLES_PER_SEGMENT = 20;

/** Returns a slope per point that keeps every segment monotone: 0 at an extreme, else a harmonic mean of secants. */
export function getMonotoneSlopes(points) {
  const secants = points.slice(1).map(([x, y], index) => (y - points[index][1]) / (x - points[index][0]));
  if (secants.length === 1) {
    return [secants[0], secants[0]];
  }
  const innerSlopes = secants.slice(1).map((after, index) => {
    const before = secants[index];
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  });
  // This slope gives an end zero curvature, so that a ray continues it smoothly.
  const getEndSlope = (secant, neighborSlope) => (3 * secant - neighborSlope) / 2;
  return [
    getEndSlope(secants[0], innerSlopes[0]),
    ...innerSlopes,
    getEndSlope(secants[secants.length - 1], innerSlopes[innerSlopes.length - 1]),
  ];
}

/** Samples the cubic Hermite spline through points, whose x increases, with the given slope at each point. */
export function sampleSpline(points, slopes) {
  const segments = points.slice(1).map(([endX, endY], index) => {
    const [startX, startY] = points[index];
    const run = endX - startX;
    return listIntegers(1, SAMPLES_PER_SEGMENT).map((sampleIndex) => {
      const t = sampleIndex / SAMPLES_PER_SEGMENT;
      const tangentTerm = run * t * (1 - t) * ((1 - t) * slopes[index] - t * slopes[index + 1]);
      return [startX + run * t, startY + (endY - startY) * t * t * (3 - 2 * t) + tangentTerm];
    });
  });
  return [points[0], ...segments.flat()];
}
