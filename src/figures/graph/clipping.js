import { interpolatePoint, listCorners } from '../shapes';

/** A frame is the visible rectangle { xMin, xMax, yMin, yMax }. A half-plane { a, b, c } is ax + by >= c. */

function listFrameHalfPlanes({ xMin, xMax, yMin, yMax }) {
  return [
    { a: 1, b: 0, c: xMin },
    { a: -1, b: 0, c: -xMax },
    { a: 0, b: 1, c: yMin },
    { a: 0, b: -1, c: -yMax },
  ];
}

function getMargin({ a, b, c }, [x, y]) {
  return a * x + b * y - c;
}

/** Returns the fractions [entry, exit] of the segment that lie in every half-plane, or null if none of it does. */
function clipSegment(start, end, halfPlanes) {
  let [entry, exit] = [0, 1];
  for (const halfPlane of halfPlanes) {
    const [startMargin, endMargin] = [getMargin(halfPlane, start), getMargin(halfPlane, end)];
    const crossing = startMargin / (startMargin - endMargin);
    if (startMargin < 0 && endMargin < 0) {
      return null;
    } else if (startMargin < 0) {
      entry = Math.max(entry, crossing);
    } else if (endMargin < 0) {
      exit = Math.min(exit, crossing);
    }
  }
  return entry < exit ? [entry, exit] : null;
}

/** Returns the visible runs of a polyline as { points, isStartClipped, isEndClipped }. */
export function clipPolyline(points, frame) {
  const halfPlanes = listFrameHalfPlanes(frame);
  const runs = [];
  let run = null;
  points.slice(1).forEach((end, index) => {
    const start = points[index];
    const fractions = clipSegment(start, end, halfPlanes);
    if (!fractions) {
      run = null;
      return;
    }
    const [entry, exit] = fractions;
    if (!run || entry > 0) {
      run = { points: [interpolatePoint(start, end, entry)], isStartClipped: entry > 0 || index > 0 };
      runs.push(run);
    }
    run.points.push(interpolatePoint(start, end, exit));
    run.isEndClipped = exit < 1 || index < points.length - 2;
  });
  return runs;
}

function clipPolygon(corners, halfPlane) {
  return corners.flatMap((start, index) => {
    const end = corners[(index + 1) % corners.length];
    const [startMargin, endMargin] = [getMargin(halfPlane, start), getMargin(halfPlane, end)];
    return [
      ...(startMargin >= 0 ? [start] : []),
      ...(startMargin * endMargin < 0 ? [interpolatePoint(start, end, startMargin / (startMargin - endMargin))] : []),
    ];
  });
}

/** Returns the corners of the part of frame that lies in every one of halfPlanes. */
export function getRegionCorners(halfPlanes, { xMin, xMax, yMin, yMax }) {
  return halfPlanes.reduce(clipPolygon, listCorners({ left: xMin, right: xMax, top: yMax, bottom: yMin }));
}
