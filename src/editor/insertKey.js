import { isAtRowEnd, leaveTemplate, moveLeft, moveToNextCell, setCaret } from './caret';
import { createNode, findTermStart, hasRole, holdsOnlyDigits, matchBrackets } from './nodes';
import { getEnclosingTemplate, getRow, replaceNodes } from './state';

const getCaretRow = (state) => getRow(state, state.caret.path);

/** Whether the caret ends the last slot of a template, and that slot is filled and has no open bracket. */
function isAtTemplateEnd(state) {
  const template = getEnclosingTemplate(state);
  if (!template || template.slotIndex < template.node.slots.length - 1) return false;
  const row = getCaretRow(state);
  return row.length > 0 && isAtRowEnd(state) && !matchBrackets(row).hasUnclosed;
}

function isAtEndOf(state, keyId) {
  return isAtTemplateEnd(state) && getEnclosingTemplate(state).node.keyId === keyId;
}

function leaveCompleteTemplates(state) {
  return isAtTemplateEnd(state) ? leaveCompleteTemplates(leaveTemplate(state)) : state;
}

/** Moves the caret out of the templates that node cannot, or by convention does not, continue. */
function leaveTemplatesFor(state, node) {
  if (hasRole(node, 'relation', 'separator', 'closing')) return leaveCompleteTemplates(state);
  const endsNumericExponent = isAtEndOf(state, 'power') && holdsOnlyDigits(getCaretRow(state));
  return hasRole(node, 'sign') && endsNumericExponent ? leaveTemplate(state) : state;
}

function insertNode(state, node) {
  const { path, offset } = state.caret;
  return replaceNodes(state, path, offset, offset, [node]);
}

function insertTemplate(state, node) {
  const { path, offset } = state.caret;
  return setCaret(insertNode(state, node), [...path, offset, 0], 0);
}

function insertFraction(state) {
  const { path, offset } = state.caret;
  const row = getCaretRow(state);
  const startIndex = findTermStart(row, offset);
  const numerator = row.slice(startIndex, offset);
  const inserted = replaceNodes(state, path, startIndex, offset, [{ keyId: 'fraction', slots: [numerator, []] }]);
  return setCaret(inserted, [...path, startIndex, numerator.length > 0 ? 1 : 0], 0);
}

const followsPower = (state) => getCaretRow(state)[state.caret.offset - 1]?.keyId === 'power';

/** A base takes one exponent, so after a power the power key reopens that exponent. */
function insertPower(state) {
  return followsPower(state) ? moveLeft(state) : insertTemplate(state, createNode('power'));
}

function insertSquare(state) {
  if (followsPower(state)) return insertSquare(moveLeft(state));
  return insertNode(state, { keyId: 'power', slots: [[createNode('2')]] });
}

/** Inserts the symbol or template of keyId at the caret. */
export function insertKey(state, keyId) {
  if (keyId === 'fraction') return insertFraction(state);
  if (keyId === 'power') return insertPower(state);
  if (keyId === 'square') return insertSquare(state);
  if (keyId === 'separator' && state.columnCount) return moveToNextCell(state);
  // The template already ends in a parenthesis, so typing it steps over it.
  if (keyId === 'leftParenthesis' && isAtEndOf(state, 'logBase')) return leaveTemplate(state);

  const node = createNode(keyId);
  return node.slots ? insertTemplate(state, node) : insertNode(leaveTemplatesFor(state, node), node);
}
