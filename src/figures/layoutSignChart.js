import { createLabel, createSymbolLabel, getMaximum, positionLabel } from './labels';
import { createAxis, createDot, createIntervalBar, createLines, createPolygon, listCorners } from './shapes';

const MAX_WIDTH = 420;
const MIN_ROW_HEIGHT = 30;
const MIN_COLUMN_WIDTH = 34;
const CAPTION_WIDTH = 58;
const GAP = 8;
const AXIS_INSET = 6;
const AXIS_OFFSET = 14;

/** Returns the table's width, and the edges of its interval columns and of its rows. The last row is the result. */
function createGrid(rowLabels, boundaryLabels, availableWidth) {
  const columnCount = boundaryLabels.length + 1;
  const left = Math.max(CAPTION_WIDTH, getMaximum(rowLabels, 'width')) + GAP;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    getMaximum(boundaryLabels, 'width') + GAP,
    (Math.min(availableWidth, MAX_WIDTH) - left) / columnCount,
  );
  const top = getMaximum(boundaryLabels, 'height') + GAP;
  const rowHeight = Math.max(MIN_ROW_HEIGHT, getMaximum(rowLabels, 'height') + GAP);
  return {
    width: left + columnCount * columnWidth,
    getX: (columnIndex) => left + columnIndex * columnWidth,
    getY: (rowIndex) => top + rowIndex * rowHeight,
  };
}

function layoutSigns(signs, rowIndex, { getX, getY }, getColor) {
  return signs.map((sign, index) =>
    positionLabel(createSymbolLabel(sign, { size: 18, color: getColor(index) }), {
      centerX: getX(index + 0.5),
      baseline: getY(rowIndex + 0.5) + 4.5,
    }),
  );
}

/** In the result row, a boundary shows 0 where the expression is zero, and a double bar where it is undefined. */
function layoutBoundary({ isUndefined }, x, resultIndex, { getY }) {
  const createBar = (barX, firstRow, lastRow) => [firstRow, lastRow].map((rowIndex) => [barX, getY(rowIndex)]);
  const factorBar = createLines([createBar(x, 0, resultIndex)], { stroke: 'textMuted', opacity: 0.45 });
  if (isUndefined) {
    const bars = [x - 2, x + 2].map((barX) => createBar(barX, resultIndex + 0.12, resultIndex + 0.88));
    return [factorBar, createLines(bars, { stroke: 'text' })];
  }
  return [factorBar, positionLabel(createLabel('0', { size: 14 }), { centerX: x, centerY: getY(resultIndex + 0.5) })];
}

function layoutSolutionLine({ boundaries, selected }, y, { width, getX }) {
  const lastIndex = selected.length - 1;
  const axisRight = width - AXIS_INSET;
  const axisLeft = getX(0) + AXIS_INSET;
  const createBar = (index) =>
    createIntervalBar({
      left: Math.max(axisLeft, getX(index)),
      right: Math.min(axisRight, getX(index + 1)),
      y,
      isLeftUnbounded: index === 0,
      isRightUnbounded: index === lastIndex,
    });
  return [
    ...createAxis([axisLeft, y], [axisRight, y]),
    ...selected.flatMap((isSelected, index) => (isSelected ? createBar(index) : [])),
    ...boundaries.map(({ isIncluded }, index) =>
      createDot([getX(index + 1), y], { color: 'primary', isOpen: !isIncluded, radius: 5 }),
    ),
  ];
}

export function layoutSignChart(figure, { width: availableWidth, language }) {
  const { boundaries, rows, signs, selected } = figure;
  const rowLabels = rows.map(({ label }) => createLabel(label, { language, size: 15 }));
  const boundaryLabels = boundaries.map(({ label }) => createLabel(label, { language, size: 15, isDisplay: true }));
  const grid = createGrid(rowLabels, boundaryLabels, availableWidth);
  const { width, getX, getY } = grid;
  const resultIndex = rows.length;
  const [resultTop, resultBottom] = [getY(resultIndex), getY(resultIndex + 1)];

  const createRule = (y) => [0, width].map((x) => [x, y]);
  const createHighlight = (index) =>
    createPolygon(listCorners({ left: getX(index), right: getX(index + 1), top: resultTop, bottom: resultBottom }), {
      fill: 'primary',
      opacity: 0.12,
    });
  const baseline = getMaximum(boundaryLabels, 'ascent') + 1;

  return {
    width,
    height: resultBottom + AXIS_OFFSET + GAP,
    captions: [{ key: 'figures:resultRow', left: 0, centerY: getY(resultIndex + 0.5) }],
    layers: [
      ...selected.flatMap((isSelected, index) => (isSelected ? [createHighlight(index)] : [])),
      createLines([...rows.map((_, index) => getY(index)), resultBottom].map(createRule), { stroke: 'border' }),
      createLines([createRule(resultTop)], { stroke: 'textMuted' }),
      ...boundaryLabels.map((label, index) => positionLabel(label, { centerX: getX(index + 1), baseline })),
      ...boundaries.flatMap((boundary, index) => layoutBoundary(boundary, getX(index + 1), resultIndex, grid)),
      ...rowLabels.map((label, index) => positionLabel(label, { left: 0, centerY: getY(index + 0.5) })),
      ...rows.flatMap((row, index) => layoutSigns(row.signs, index, grid, () => 'text')),
      ...layoutSigns(signs, resultIndex, grid, (index) => (selected[index] ? 'primary' : 'text')),
      ...layoutSolutionLine(figure, resultBottom + AXIS_OFFSET, grid),
    ],
  };
}
