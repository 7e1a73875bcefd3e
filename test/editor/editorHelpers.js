import { applyKey, createEditorState, serializeAnswer } from '../../src/editor';

export const EXPRESSION_ITEM = { answerKind: 'expression', requiredForm: 'any', variables: ['x', 'y'] };
export const MATRIX_ITEM = { answerKind: 'matrix', requiredForm: 'simplified', expected: '[[1, 2], [3, 4]]' };

const KEY_ALIASES = {
  '+': 'plus',
  '-': 'minus',
  '*': 'times',
  '÷': 'divide',
  '/': 'fraction',
  '^': 'power',
  '=': 'equals',
  '!': 'factorial',
  '.': 'decimal',
  ',': 'separator',
  '(': 'leftParenthesis',
  ')': 'rightParenthesis',
  '[': 'leftBracket',
  ']': 'rightBracket',
};

/** Returns the state after keys, which are key ids or their one-character aliases, separated by spaces. */
export function typeKeys(keys, item = EXPRESSION_ITEM) {
  const keyIds = keys.split(' ').map((key) => KEY_ALIASES[key] ?? key);
  return keyIds.reduce(applyKey, createEditorState(item));
}

export function getTypedText(keys, { item, language = 'en' } = {}) {
  return serializeAnswer(typeKeys(keys, item), language);
}
