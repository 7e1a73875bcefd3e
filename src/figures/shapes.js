/**
 * A shape is { type: 'shape', d, stroke, strokeWidth, dashes, fill, opacity }: an SVG path whose colors are theme keys.
 * A point is [x, y].
 */

export function getDistance([x1, y1], [x2, y2]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function interpolatePoint([x1, y1], [x2, y2], fraction) {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

/** Returns the integers from first to last, inclusive. */
export function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function formatPath(points) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns one shape that strokes each list of points in polylines. */
export function createLines(polylines, style) {
  return { type: 'shape', d: polylines.map(formatPath).join(''), strokeWidth: 1, ...style };
}

export function createSegment(start, end, style) {
  return createLines([[start, end]], style);
}

export function createPolygon(points, style) {
  return { type: 'shape', d: `${formatPath(points)}Z`, ...style };
}

export function listCorners({ left, top, right, bottom }) {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Returns an endpoint marker: a ring if isOpen, else a disc. */
export function createDot([x, y], { color, isOpen, radius = 4 }) {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const d = `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
  return { type: 'shape', d, stroke: color, strokeWidth: 2, fill: isOpen ? 'surface' : color };
}

/** Returns an arrowhead that covers the end of the line from tail to end. */
export function createArrowhead(tail, end, { color, length = 9 }) {
  const scale = length / getDistance(tail, end);
  const [dx, dy] = [(end[0] - tail[0]) * scale, (end[1] - tail[1]) * scale];
  const getCorner = (forward, sideways) => [
    end[0] + dx * forward - dy * sideways,
    end[1] + dy * forward + dx * sideways,
  ];
  const corners = [getCorner(0.4, 0), getCorner(-0.6, 0.45), getCorner(-0.4, 0), getCorner(-0.6, -0.45)];
  return createPolygon(corners, { fill: color });
}

/** Returns the shapes of an axis from start to end, with an arrowhead at both. */
export function createAxis(start, end) {
  const arrowheadStyle = { color: 'textMuted', length: 7 };
  return [
    createSegment(start, end, { stroke: 'textMuted', strokeWidth: 1.1 }),
    createArrowhead(start, end, arrowheadStyle),
    createArrowhead(end, start, arrowheadStyle),
  ];
}

/** Returns the shapes of an interval on a horizontal axis at y. An unbounded end gets an arrowhead. */
export function createIntervalBar({ left, right, y, isLeftUnbounded, isRightUnbounded }) {
  const [start, end] = [
    [left, y],
    [right, y],
  ];
  const arrowheadStyle = { color: 'primary', length: 13 };
  return [
    createSegment(start, end, { stroke: 'primary', strokeWidth: 3.5 }),
    ...(isLeftUnbounded ? [createArrowhead(end, start, arrowheadStyle)] : []),
    ...(isRightUnbounded ? [createArrowhead(start, end, arrowheadStyle)] : []),
  ];
}
