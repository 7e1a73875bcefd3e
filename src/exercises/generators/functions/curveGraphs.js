import {
  createGridGraph,
  createMessage,
  createSmoothCurve,
  drawGridInputs,
  formatGridPoints,
  markGridPoints,
} from '../../toolkit';

/** Draws five grid points with distinct heights, through which a curve turns twice. */
export function drawCurvePoints(random) {
  const [lowest, low, middle, high, highest] = random.drawDistinct(5, -5, 5).sort((first, second) => first - second);
  const sign = random.drawSign();
  const heights = [low, highest, middle, lowest, high];
  return drawGridInputs(random, heights.length, { minGap: 2, maxGap: 3 }).map((x, index) => [x, sign * heights[index]]);
}

/** Returns the graph of a smooth function f through the marked points. */
export function createCurveGraph(points) {
  return createGridGraph({
    description: createMessage('functions:shared.figures.curve', { points: formatGridPoints(points) }),
    curves: [createSmoothCurve(points, { label: 'f' })],
    points: markGridPoints(points),
  });
}
