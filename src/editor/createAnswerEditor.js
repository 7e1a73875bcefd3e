import { applyKey } from './applyKey';
import { setCaret } from './caret';
import { serializeAnswer } from './serializeAnswer';
import { createEditorState, isAnswerEmpty } from './state';

/** Returns a store of the answer to item. getLanguage returns the language whose punctuation getText uses. */
export function createAnswerEditor(item, getLanguage) {
  const listeners = new Set();
  let state = createEditorState(item);

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    getText: () => serializeAnswer(state, getLanguage()),
    isEmpty: () => isAnswerEmpty(state),
    pressKey: (keyId) => setState(applyKey(state, keyId)),
    moveCaret: ({ path, offset }) => setState(setCaret(state, path, offset)),
    clear: () => setState(createEditorState(item)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
