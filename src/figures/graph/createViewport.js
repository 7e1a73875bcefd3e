const MAX_UNIT_LENGTH = 36;

/** Below this length the grid is hard to count, so it takes precedence over maxHeight. */
const MIN_UNIT_LENGTH = 14;

/** The frame extends past the ranges, so that a point on the last grid line is clear of the arrowheads. */
const FRAME_PADDING = 12;
const MARGIN = 4;

/** Extra margin for tick labels when their axis is near the left or bottom edge. */
const TICK_LABEL_MARGIN = 12;

/**
 * Centers a graph in width and fits it to maxHeight, with one unitLength for both axes. Returns the canvas size, the
 * visible frame in graph units, and toCanvas, which converts a point from graph units to points.
 */
export function createViewport({ xRange: [xMin, xMax], yRange: [yMin, yMax] }, { width, maxHeight = Infinity }) {
  const inset = MARGIN + FRAME_PADDING;
  const left = inset + (xMin >= -1 ? TICK_LABEL_MARGIN : 0);
  const bottom = inset + (yMin >= 0 ? TICK_LABEL_MARGIN / 2 : 0);
  const unitLength = Math.min(
    MAX_UNIT_LENGTH,
    (width - left - inset) / (xMax - xMin),
    Math.max(MIN_UNIT_LENGTH, (maxHeight - inset - bottom) / (yMax - yMin)),
  );
  const spareWidth = width - left - inset - (xMax - xMin) * unitLength;
  const padding = FRAME_PADDING / unitLength;

  return {
    width,
    height: inset + (yMax - yMin) * unitLength + bottom,
    unitLength,
    frame: { xMin: xMin - padding, xMax: xMax + padding, yMin: yMin - padding, yMax: yMax + padding },
    toCanvas: ([x, y]) => [left + spareWidth / 2 + (x - xMin) * unitLength, inset + (yMax - y) * unitLength],
  };
}
