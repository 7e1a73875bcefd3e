import { parseMath } from '../algebra/notation';

/**
 * Returns the empty editor state for item: { cells, columnCount, caret }.
 * cells holds one row per matrix entry, or a single row when columnCount is null.
 * caret.path is [cellIndex, nodeIndex, slotIndex, nodeIndex, slotIndex, ...] and caret.offset is an index in that row.
 */
export function createEditorState({ answerKind, expected }) {
  const matrixRows = answerKind === 'matrix' ? parseMath(expected).rows : null;
  return {
    cells: matrixRows ? matrixRows.flat().map(() => []) : [[]],
    columnCount: matrixRows && matrixRows[0].length,
    caret: { path: [0], offset: 0 },
  };
}

export function isAnswerEmpty(state) {
  return state.cells.every((cell) => cell.length === 0);
}

function findRow(rows, [rowIndex, nodeIndex, ...rest]) {
  return nodeIndex === undefined ? rows[rowIndex] : findRow(rows[rowIndex][nodeIndex].slots, rest);
}

export function getRow(state, path) {
  return findRow(state.cells, path);
}

function replaceEntry(entries, index, entry) {
  return entries.map((current, currentIndex) => (currentIndex === index ? entry : current));
}

function replaceRow(rows, [rowIndex, nodeIndex, ...rest], newRow) {
  if (nodeIndex === undefined) return replaceEntry(rows, rowIndex, newRow);
  const node = rows[rowIndex][nodeIndex];
  const newNode = { ...node, slots: replaceRow(node.slots, rest, newRow) };
  return replaceEntry(rows, rowIndex, replaceEntry(rows[rowIndex], nodeIndex, newNode));
}

/** Replaces the nodes from startIndex up to endIndex in the row at path, and puts the caret after the new nodes. */
export function replaceNodes(state, path, startIndex, endIndex, nodes) {
  const row = getRow(state, path);
  const cells = replaceRow(state.cells, path, [...row.slice(0, startIndex), ...nodes, ...row.slice(endIndex)]);
  return { ...state, cells, caret: { path, offset: startIndex + nodes.length } };
}

/** Returns the template that holds the caret, with its row's path and its indices, or null in a cell's own row. */
export function getEnclosingTemplate(state) {
  if (state.caret.path.length === 1) return null;
  const path = state.caret.path.slice(0, -2);
  const [nodeIndex, slotIndex] = state.caret.path.slice(-2);
  return { node: getRow(state, path)[nodeIndex], path, nodeIndex, slotIndex };
}

/** Groups entries, given in reading order, into matrix rows of columnCount entries. */
export function splitMatrixRows(entries, columnCount) {
  const rowCount = entries.length / columnCount;
  return Array.from({ length: rowCount }, (_, index) => entries.slice(index * columnCount, (index + 1) * columnCount));
}
