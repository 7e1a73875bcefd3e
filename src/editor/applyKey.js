import { moveLeft, moveRight } from './caret';
import { deleteBackward } from './deleteBackward';
import { insertKey } from './insertKey';
import { serializeAnswer } from './serializeAnswer';

/** The longest MathString that the checker reads. */
const MAX_TEXT_LENGTH = 200;
const MAX_TEMPLATE_DEPTH = 5;

const COMMANDS = { left: moveLeft, right: moveRight, backspace: deleteBackward };

function measureDepth(rows) {
  return Math.max(0, ...rows.flat().map((node) => (node.slots ? 1 + measureDepth(node.slots) : 0)));
}

function isWithinLimits(state) {
  return measureDepth(state.cells) <= MAX_TEMPLATE_DEPTH && serializeAnswer(state, 'en').length <= MAX_TEXT_LENGTH;
}

/** Returns the state after a press of keyId, or state itself when the press would exceed a size limit. */
export function applyKey(state, keyId) {
  if (keyId in COMMANDS) return COMMANDS[keyId](state);
  const nextState = insertKey(state, keyId);
  return isWithinLimits(nextState) ? nextState : state;
}
