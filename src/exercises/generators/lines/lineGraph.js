import { createGridGraph, createLineCurve, createMessage, formatPoint, markGridPoints } from '../../toolkit';

const MAX_GRID_COORDINATE = 5;

export const isOnGrid = (point) => point.every((coordinate) => Math.abs(coordinate) <= MAX_GRID_COORDINATE);

/** Returns the graph of the line through two marked grid points. */
export function createLineGraph(points, description) {
  const [first, second] = points.map((point) => formatPoint(...point));
  return createGridGraph({
    description: description ?? createMessage('lines:shared.lineThroughPoints', { first, second }),
    curves: [createLineCurve(points)],
    points: markGridPoints(points),
  });
}

/** Like createLineGraph, with the rise and the run from the first point to the second drawn as dashed legs. */
export function createSlopeGraph([first, second]) {
  const graph = createLineGraph([first, second]);
  const legs = {
    shape: 'polyline',
    points: [first, [first[0], second[1]], second],
    style: 'secondary',
    isDashed: true,
  };
  return { ...graph, curves: [...graph.curves, legs] };
}
