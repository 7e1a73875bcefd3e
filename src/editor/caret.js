import { getEnclosingTemplate, getRow } from './state';

export function setCaret(state, path, offset) {
  return { ...state, caret: { path, offset } };
}

function moveToRowEnd(state, path) {
  return setCaret(state, path, getRow(state, path).length);
}

export function isAtRowEnd(state) {
  return state.caret.offset === getRow(state, state.caret.path).length;
}

/** Puts the caret after the template that holds it. */
export function leaveTemplate(state) {
  const { path, nodeIndex } = getEnclosingTemplate(state);
  return setCaret(state, path, nodeIndex + 1);
}

export function moveToNextCell(state) {
  const cellIndex = state.caret.path[0] + 1;
  return cellIndex < state.cells.length ? setCaret(state, [cellIndex], 0) : state;
}

export function moveRight(state) {
  const { path, offset } = state.caret;
  const nextNode = getRow(state, path)[offset];
  if (nextNode) return nextNode.slots ? setCaret(state, [...path, offset, 0], 0) : setCaret(state, path, offset + 1);

  const template = getEnclosingTemplate(state);
  if (!template) return moveToNextCell(state);
  if (template.slotIndex === template.node.slots.length - 1) return leaveTemplate(state);
  return setCaret(state, [...template.path, template.nodeIndex, template.slotIndex + 1], 0);
}

export function moveLeft(state) {
  const { path, offset } = state.caret;
  const previousNode = getRow(state, path)[offset - 1];
  if (previousNode?.slots) return moveToRowEnd(state, [...path, offset - 1, previousNode.slots.length - 1]);
  if (previousNode) return setCaret(state, path, offset - 1);

  const template = getEnclosingTemplate(state);
  if (!template) return path[0] > 0 ? moveToRowEnd(state, [path[0] - 1]) : state;
  if (template.slotIndex === 0) return setCaret(state, template.path, template.nodeIndex);
  return moveToRowEnd(state, [...template.path, template.nodeIndex, template.slotIndex - 1]);
}
