import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import { speakRow, splitMatrixRows } from '../../editor';
import EditableMath from './EditableMath';

const CELL_BOX = { minHeight: 42, paddingX: 8, paddingY: 3 };
/** Three rows of these are as high as two regular rows. The arrow keys also reach every cell. */
const DENSE_CELL_BOX = { minHeight: 28, paddingX: 4, paddingY: 2 };
const DENSE_MATH_SIZE = 17;
const MAX_CELL_WIDTH = 88;
const BRACKET_THICKNESS = 1.5;

const Matrix = styled.View`
  flex-direction: row;
  align-self: center;
  width: 100%;
  max-width: ${({ theme, $columnCount }) => $columnCount * MAX_CELL_WIDTH + theme.spacing.xxl}px;
  padding: ${({ theme: { spacing } }) => `${spacing.xs}px ${spacing.sm}px`};
`;

const Bracket = styled.View`
  width: ${({ theme }) => theme.spacing.sm}px;
  border-color: ${({ theme }) => theme.colors.text};
  border-top-width: ${BRACKET_THICKNESS}px;
  border-bottom-width: ${BRACKET_THICKNESS}px;
`;

const Rows = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.spacing.xs}px;
  padding: ${({ theme }) => theme.spacing.xxs}px 0;
`;

const CellRow = styled.View`
  flex-direction: row;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;

const Cell = styled.View`
  flex: 1;
  justify-content: center;
  overflow: hidden;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radii.key}px;
  border-color: ${({ theme, $isActive }) => ($isActive ? theme.colors.primary : theme.colors.border)};
  background-color: ${({ theme, $isActive }) => ($isActive ? theme.tones.primary.tint : theme.colors.background)};
`;

/** A field per matrix entry, between brackets. Without onMoveCaret the grid is read-only. */
export default function MatrixGrid({ state: { cells, columnCount, caret }, isDense, onMoveCaret }) {
  const { t, i18n } = useTranslation();
  const { mathSizes } = useTheme();
  const rows = splitMatrixRows(cells, columnCount);
  const hasDenseCells = isDense && rows.length > 2;

  function renderCell(cell, rowIndex, columnIndex) {
    const cellIndex = rowIndex * columnCount + columnIndex;
    const isActive = Boolean(onMoveCaret) && caret.path[0] === cellIndex;
    const value = speakRow(cell, t, i18n.language);
    return (
      <Cell
        key={columnIndex}
        accessible
        role="button"
        aria-label={t('keypad:cellLabel', { row: rowIndex + 1, column: columnIndex + 1, value })}
        aria-selected={isActive}
        aria-disabled={!onMoveCaret}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => onMoveCaret?.({ path: [cellIndex], offset: cell.length })}
        $isActive={isActive}
      >
        <EditableMath
          cell={cell}
          cellIndex={cellIndex}
          caret={isActive ? caret : null}
          onMoveCaret={onMoveCaret}
          box={hasDenseCells ? DENSE_CELL_BOX : CELL_BOX}
          size={hasDenseCells ? DENSE_MATH_SIZE : mathSizes.step}
        />
      </Cell>
    );
  }

  return (
    <Matrix $columnCount={columnCount}>
      <Bracket style={{ borderLeftWidth: BRACKET_THICKNESS }} />
      <Rows>
        {rows.map((rowCells, rowIndex) => (
          <CellRow key={rowIndex}>
            {rowCells.map((cell, columnIndex) => renderCell(cell, rowIndex, columnIndex))}
          </CellRow>
        ))}
      </Rows>
      <Bracket style={{ borderRightWidth: BRACKET_THICKNESS }} />
    </Matrix>
  );
}
