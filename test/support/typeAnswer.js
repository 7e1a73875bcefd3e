import { applyKey, createEditorState, getKeypadPages, serializeAnswer } from '../../src/editor';
import { getKeySequence } from './getKeySequence';

/** Types mathString into the pure editor with item's keys, and returns the text that the checker would receive. */
export function typeAnswer(mathString, item, language = 'en') {
  const keyIds = getKeySequence(mathString, item);
  const firstPageKeyIds = getKeypadPages(item)[0].flat();
  return {
    text: serializeAnswer(keyIds.reduce(applyKey, createEditorState(item)), language),
    usesSecondPage: keyIds.some((keyId) => !firstPageKeyIds.includes(keyId)),
  };
}
