export { applyKey } from './applyKey';
export { getKeypadPages } from './getKeypadPages';
export { serializeAnswer } from './serializeAnswer';
export { createEditorState, isAnswerEmpty } from './state';
