import { createLabel, getMaximum, getTickStep } from '../labels';
import { createAxis, createLines, listIntegers } from '../shapes';
import { positionBeside } from './placeLabels';

const LABEL_STYLE = { size: 13, color: 'textMuted', hasHalo: true };
const TICK_LABEL_GAP = 6;
const TICK_HALF_LENGTH = 2.5;
const NAME_DISTANCE = 7;

/** Per axis: the point at a value along it and a position across it, and the label directions by preference. */
const AXES = {
  x: {
    createPoint: (along, across) => [along, across],
    tickDirections: ['below', 'above', 'belowRight', 'belowLeft'],
    nameDirections: ['above', 'below', 'aboveLeft', 'belowLeft'],
  },
  y: {
    createPoint: (along, across) => [across, along],
    tickDirections: ['left', 'right', 'aboveLeft', 'belowLeft'],
    nameDirections: ['right', 'left', 'belowRight', 'belowLeft'],
  },
};

function layoutAxis(name, { range, extent }, crossAxis, { unitLength, toCanvas, step }) {
  const { createPoint, tickDirections, nameDirections } = AXES[name];
  const getPoint = (along, across) => toCanvas(createPoint(along, across));
  const getGridLine = (value) => crossAxis.extent.map((across) => getPoint(value, across));

  // When the axis is outside the ranges, its ticks run along the nearest edge.
  const position = Math.min(Math.max(0, crossAxis.range[0]), crossAxis.range[1]);
  const line = extent.map((along) => getPoint(along, position));
  const values = listIntegers(...range);
  const tickValues = values.filter((value) => value % step === 0 && (value !== 0 || position !== 0));
  const getTick = (value) => [-1, 1].map((side) => getPoint(value, position + (side * TICK_HALF_LENGTH) / unitLength));
  const listCandidates = (label, point, directions, distance) =>
    directions.map((direction) => positionBeside(label, point, direction, distance));

  return {
    line,
    grid: [
      createLines(values.map(getGridLine), { stroke: 'border', opacity: 0.7 }),
      createLines(tickValues.map(getGridLine), { stroke: 'textMuted', opacity: step > 2 ? 0.2 : 0.06 }),
    ],
    shapes: [
      ...(position === 0 ? createAxis(...line) : []),
      createLines(tickValues.map(getTick), { stroke: 'textMuted' }),
    ],
    candidateLists: [
      ...tickValues.map((value) =>
        listCandidates(
          createLabel(String(value), LABEL_STYLE),
          getPoint(value, position),
          tickDirections,
          TICK_LABEL_GAP,
        ),
      ),
      listCandidates(
        createLabel(name, { ...LABEL_STYLE, size: 15 }),
        getPoint(extent[1] - 2 / unitLength, position),
        nameDirections,
        NAME_DISTANCE,
      ),
    ],
  };
}

/** Returns, for each axis, its line, grid and shapes, and the candidate positions of each tick label and of its name. */
export function layoutAxes({ xRange, yRange }, viewport) {
  const { xMin, xMax, yMin, yMax } = viewport.frame;
  const xAxis = { range: xRange, extent: [xMin, xMax] };
  const yAxis = { range: yRange, extent: [yMin, yMax] };
  const widestLabels = xRange.map((value) => createLabel(String(value), LABEL_STYLE));
  const step = getTickStep(viewport.unitLength, getMaximum(widestLabels, 'width') + TICK_LABEL_GAP);
  return [layoutAxis('x', xAxis, yAxis, { ...viewport, step }), layoutAxis('y', yAxis, xAxis, { ...viewport, step })];
}
