import { createLabel, getMaximum, positionLabel } from './labels';
import { createLines, listCorners } from './shapes';

const SIZE = 18;
const MIN_COLUMN_GAP = 12;
const MAX_COLUMN_GAP = 24;
const PADDING = 7;
const ROW_GAP = 14;

/** The root stands left of a bracket that holds the coefficients and products. The remainder is set off by a box. */
export function layoutSyntheticDivision({ root, coefficients, products, sums }, { width: availableWidth, language }) {
  const createCell = (math, color) => createLabel(math, { language, size: SIZE, color, isDisplay: true });
  const rootLabel = createCell(root);
  const columns = coefficients.map((coefficient, index) =>
    [
      { rowIndex: 0, label: createCell(coefficient) },
      index > 0 && { rowIndex: 1, label: createCell(products[index - 1], 'textMuted') },
      { rowIndex: 2, label: createCell(sums[index], 'primary') },
    ].filter(Boolean),
  );

  const columnLabels = columns.map((cells) => cells.map(({ label }) => label));
  const columnWidths = columnLabels.map((labels) => getMaximum(labels, 'width'));
  const bracketX = rootLabel.width + PADDING + 1;
  const sumWidths = (count) => columnWidths.slice(0, count).reduce((total, columnWidth) => total + columnWidth, 0);
  const freeWidth = availableWidth - bracketX - sumWidths(columns.length) - PADDING - 1;
  const gap = Math.min(MAX_COLUMN_GAP, Math.max(MIN_COLUMN_GAP, freeWidth / columns.length));
  const getColumnRight = (index) => bracketX + sumWidths(index + 1) + gap * (index + 1);

  const allLabels = [rootLabel, ...columnLabels.flat()];
  const rowHeight = getMaximum(allLabels, 'height') + ROW_GAP;
  const getBaseline = (rowIndex) => rowIndex * rowHeight + ROW_GAP / 2 + getMaximum(allLabels, 'ascent');

  const lastIndex = columns.length - 1;
  const right = getColumnRight(lastIndex) + PADDING;
  const ruleY = 2 * rowHeight;
  const remainderLeft = getColumnRight(lastIndex) - columnWidths[lastIndex] - PADDING;
  const [topLeft, , bottomRight, bottomLeft] = listCorners({ left: bracketX, top: 2, right, bottom: ruleY });
  const remainderBox = listCorners({ left: remainderLeft, top: ruleY, right, bottom: 3 * rowHeight });

  return {
    width: right + 1,
    height: 3 * rowHeight + 1,
    layers: [
      createLines(
        [
          [topLeft, bottomLeft, bottomRight],
          [...remainderBox, remainderBox[0]],
        ],
        { stroke: 'text' },
      ),
      positionLabel(rootLabel, { left: 1, baseline: getBaseline(0) }),
      ...columns.flatMap((cells, index) =>
        cells.map(({ rowIndex, label }) =>
          positionLabel(label, { right: getColumnRight(index), baseline: getBaseline(rowIndex) }),
        ),
      ),
    ],
  };
}
