import { formatPoint } from './formatters';
import { createRange, getSum } from './numbers';

// A grid point is [x, y] with integer coordinates.

const MIN_HALF_SPAN = 6;
const MAX_WIDTH = 12;

/** Draws count ascending integers within [-6, 6] whose gaps are at most maxGap. count is at most 13. */
export function drawGridInputs(random, count, { minGap = 1, maxGap = 2 } = {}) {
  const gaps = createRange(2, count).map(() => minGap);
  for (const index of random.shuffle(createRange(0, count - 2))) {
    gaps[index] += random.drawInteger(0, Math.min(maxGap - minGap, MAX_WIDTH - getSum(gaps)));
  }
  const first = random.drawInteger(-MAX_WIDTH / 2, MAX_WIDTH / 2 - getSum(gaps));
  return createRange(0, count - 1).map((index) => first + getSum(gaps.slice(0, index)));
}

/**
 * Draws one grid point per entry of sides, from left to right: above (1), on (0) or below (-1) the height that
 * getLevel(x) gives, by at most maxDistance. With a constant level and a 0 between opposite sides, the smooth curve
 * through the points meets the level at the 0 entries only: [1, 0, -1, 0, 1] crosses twice, and [1, 0, 1] touches.
 */
export function drawWavePoints(random, sides, { getLevel = () => 0, maxDistance = 4, ...gapLimits } = {}) {
  return drawGridInputs(random, sides.length, gapLimits).map((x, index) => [
    x,
    getLevel(x) + sides[index] * random.drawInteger(1, maxDistance),
  ]);
}

/** Returns the curve through points. It is monotonic between them, so its extremes are among them. */
export function createSmoothCurve(points, options = {}) {
  return { shape: 'polyline', points, isSmooth: true, ...options };
}

/** Returns the figure points that mark grid points. */
export function markGridPoints(points, options = {}) {
  return points.map(([x, y]) => ({ x, y, ...options }));
}

/** Formats grid points as a list, for the description of a figure. */
export function formatGridPoints(points) {
  return points.map((point) => formatPoint(...point)).join(', ');
}

function getAxisRange(values) {
  return [
    Math.min(-MIN_HALF_SPAN, ...values.map((value) => Math.floor(value) - 1)),
    Math.max(MIN_HALF_SPAN, ...values.map((value) => Math.ceil(value) + 1)),
  ];
}

/** Returns a graph whose frame covers [-6, 6] on both axes and leaves a margin around every point. */
export function createGridGraph({ description, curves, points = [] }) {
  const coordinates = [...points.map(({ x, y }) => [x, y]), ...curves.flatMap((curve) => curve.points ?? [])];
  return {
    type: 'graph',
    description,
    xRange: getAxisRange(coordinates.map(([x]) => x)),
    yRange: getAxisRange(coordinates.map(([, y]) => y)),
    curves,
    points,
  };
}
