import { createLabel, getTickStep } from '../labels';
import { createAxis, createLines, listIntegers } from '../shapes';
import { positionBeside } from './placeLabels';

const MIN_TICK_LABEL_SPACING = 24;
const TICK_HALF_LENGTH = 2.5;
const TICK_LABEL_DISTANCE = 6;

/** Per axis: how a value along it and a position across it make a point, and the label directions by preference. */
const AXES = {
  x: {
    createPoint: (along, across) => [along, across],
    tickDirections: [
      [0, 1],
      [0, -1],
      [1, 1],
      [-1, 1],
    ],
    nameDirections: [
      [-1, -1],
      [-1, 1],
    ],
  },
  y: {
    createPoint: (along, across) => [across, along],
    tickDirections: [
      [-1, 0],
      [1, 0],
      [-1, -1],
      [-1, 1],
    ],
    nameDirections: [
      [1, 1],
      [-1, 1],
    ],
  },
};

function layoutAxis(name, { range, crossRange, extent, crossExtent }, { unitLength, toCanvas }) {
  const { createPoint, tickDirections, nameDirections } = AXES[name];
  const getPoint = (along, across) => toCanvas(createPoint(along, across));
  const labelStyle = { size: 13, color: 'textMuted', hasHalo: true };

  // When the axis is outside the ranges, its ticks run along the nearest edge.
  const position = Math.min(Math.max(0, crossRange[0]), crossRange[1]);
  const line = extent.map((along) => getPoint(along, position));
  const step = getTickStep(unitLength, MIN_TICK_LABEL_SPACING);
  const tickValues = listIntegers(...range).filter((value) => value % step === 0 && (value !== 0 || position !== 0));
  const tickOffset = TICK_HALF_LENGTH / unitLength;
  const ticks = tickValues.map((value) => [
    getPoint(value, position - tickOffset),
    getPoint(value, position + tickOffset),
  ]);
  const nameLabel = createLabel(name, { ...labelStyle, size: 15 });

  return {
    line,
    gridLines: listIntegers(...range).map((value) => crossExtent.map((across) => getPoint(value, across))),
    shapes: [...(position === 0 ? createAxis(...line) : []), createLines(ticks, { stroke: 'textMuted' })],
    tickCandidates: tickValues.map((value) => {
      const label = createLabel(String(value), labelStyle);
      return tickDirections.map((direction) =>
        positionBeside(label, getPoint(value, position), direction, TICK_LABEL_DISTANCE),
      );
    }),
    nameCandidates: nameDirections.map(([dx, dy]) =>
      // The name stands beside the arrowhead, level with its tip.
      positionBeside(
        nameLabel,
        name === 'x' ? [line[1][0] + 8, line[1][1]] : [line[1][0], line[1][1] - 8],
        [dx, dy],
        9,
      ),
    ),
  };
}

/** Returns the grid, the axes' shapes and lines, and the candidate positions of each tick label and axis name. */
export function layoutAxes({ xRange, yRange }, viewport) {
  const { xMin, xMax, yMin, yMax } = viewport.frame;
  const [xExtent, yExtent] = [
    [xMin, xMax],
    [yMin, yMax],
  ];
  const axes = [
    layoutAxis('x', { range: xRange, crossRange: yRange, extent: xExtent, crossExtent: yExtent }, viewport),
    layoutAxis('y', { range: yRange, crossRange: xRange, extent: yExtent, crossExtent: xExtent }, viewport),
  ];
  return {
    grid: createLines(
      axes.flatMap(({ gridLines }) => gridLines),
      { stroke: 'border' },
    ),
    shapes: axes.flatMap(({ shapes }) => shapes),
    lines: axes.map(({ line }) => line),
    candidateLists: [
      ...axes.flatMap(({ tickCandidates }) => tickCandidates),
      ...axes.map(({ nameCandidates }) => nameCandidates),
    ],
  };
}
