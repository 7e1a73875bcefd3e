import { moveLeft, setCaret } from './caret';
import { getEnclosingTemplate, getRow, replaceNodes } from './state';

const holdsContent = (rows) => rows.some((row) => row.length > 0);

/** Replaces template with the content of its slots, keeping the caret next to the same nodes. */
function unwrapTemplate(state, { node, path, nodeIndex, slotIndex }) {
  const unwrapped = replaceNodes(state, path, nodeIndex, nodeIndex + 1, node.slots.flat());
  return setCaret(unwrapped, path, nodeIndex + node.slots.slice(0, slotIndex).flat().length);
}

/** Deletes a symbol or an empty template, enters a filled template, and unwraps a template from its start. */
export function deleteBackward(state) {
  const { path, offset } = state.caret;
  const previousNode = getRow(state, path)[offset - 1];
  if (previousNode) {
    return holdsContent(previousNode.slots ?? []) ? moveLeft(state) : replaceNodes(state, path, offset - 1, offset, []);
  }

  const template = getEnclosingTemplate(state);
  if (!template) return moveLeft(state);
  // Unwrapping between two filled slots would turn 1/2 into 12.
  const isBetweenFilledSlots = template.slotIndex > 0 && template.node.slots.every((slot) => slot.length > 0);
  return isBetweenFilledSlots ? moveLeft(state) : unwrapTemplate(state, template);
}
