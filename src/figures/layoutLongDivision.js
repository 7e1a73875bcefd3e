import { createLabel, createSymbolLabel, getMaximum, positionLabel } from './labels';
import { createSegment } from './shapes';

const SIZE = 17;
const SIGN_GAP = 3;
const SIGN_WIDTH = 0.78 * SIZE + 2 * SIGN_GAP;
const BRACKET_WIDTH = 12;
const ROW_GAP = 9;

/** Returns a row's cells as { column, label, sign }. The first term keeps its own sign; later signs are operators. */
function createCells({ column, terms }, style) {
  return terms.map((term, index) => ({
    column: column + index,
    label: createLabel(term.replace(index === 0 ? /^\+\s*/ : /^[+-]\s*/, ''), style),
    sign: index > 0 && createSymbolLabel(term.startsWith('-') ? '-' : '+', style),
  }));
}

/** Returns the { left, right } of each of columnCount columns that start at firstLeft. */
function layoutColumns(cells, columnCount, firstLeft) {
  const columns = [];
  for (let index = 0; index < columnCount; index += 1) {
    const left = index === 0 ? firstLeft : columns[index - 1].right;
    const cellWidths = cells
      .filter(({ column }) => column === index)
      .map(({ label, sign }) => label.width + (sign ? SIGN_WIDTH : 0));
    columns.push({ left, right: left + Math.max(...cellWidths) });
  }
  return columns;
}

function positionCells(cells, columns, baseline) {
  return cells.flatMap(({ column, label, sign }) => [
    ...(sign ? [positionLabel(sign, { left: columns[column].left + SIGN_GAP, baseline })] : []),
    positionLabel(label, { right: columns[column].right, baseline }),
  ]);
}

/** Returns the minus sign, parentheses and rule around the positioned labels of a subtracted row. */
function layoutSubtraction(labels, baseline, ruleY) {
  const style = { size: SIZE, color: 'textMuted' };
  const open = positionLabel(createSymbolLabel('(', style), { right: labels[0].left, baseline });
  const close = positionLabel(createSymbolLabel(')', style), { left: labels[labels.length - 1].right, baseline });
  const minus = positionLabel(createSymbolLabel('-', style), { right: open.left, baseline });
  return [minus, open, close, createSegment([open.left, ruleY], [close.right, ruleY], { stroke: 'text' })];
}

/** Like terms share a column. The quotient stands above the bracket, and the last row is the remainder. */
export function layoutLongDivision({ divisor, dividend, quotient, rows }, { language }) {
  const tableRows = [
    { column: dividend.length - quotient.length, terms: quotient, color: 'primary' },
    { column: 0, terms: dividend },
    ...rows.map((row, index) => ({
      ...row,
      color: index === rows.length - 1 && !row.isSubtracted ? 'primary' : 'text',
    })),
  ];
  const cellRows = tableRows.map((row) => createCells(row, { language, size: SIZE, color: row.color }));
  const divisorLabel = createLabel(divisor, { language, size: SIZE });
  const columns = layoutColumns(cellRows.flat(), dividend.length, divisorLabel.width + BRACKET_WIDTH + 2);

  const allLabels = [divisorLabel, ...cellRows.flat().map(({ label }) => label)];
  const rowHeight = Math.max(SIZE * 1.1, getMaximum(allLabels, 'height')) + ROW_GAP;
  const getBaseline = (rowIndex) => rowIndex * rowHeight + ROW_GAP / 2 + getMaximum(allLabels, 'ascent') - 1;
  const width = columns[columns.length - 1].right + SIZE / 2;
  const bracketX = divisorLabel.width + 4;
  const bracketPath = `M${width - 1} ${rowHeight}H${bracketX}q9 ${rowHeight / 2} 0 ${rowHeight - 2}`;

  return {
    width,
    height: tableRows.length * rowHeight + 1,
    layers: [
      { type: 'shape', d: bracketPath, stroke: 'text', strokeWidth: 1 },
      positionLabel(divisorLabel, { left: 1, baseline: getBaseline(1) }),
      ...tableRows.flatMap(({ isSubtracted }, index) => {
        const labels = positionCells(cellRows[index], columns, getBaseline(index));
        const subtraction = isSubtracted ? layoutSubtraction(labels, getBaseline(index), (index + 1) * rowHeight) : [];
        return [...labels, ...subtraction];
      }),
    ],
  };
}
