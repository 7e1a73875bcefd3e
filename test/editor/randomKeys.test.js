import fc from 'fast-check';

import { checkAnswer } from '../../src/algebra';
import {
  applyKey,
  createEditorState,
  findCaretPosition,
  getKeypadPages,
  layoutCell,
  serializeAnswer,
} from '../../src/editor';
import { LANGUAGES } from '../../src/locales';

const ITEMS = [
  ['expression', 'factored', '(x + 2)(x + 3)'],
  ['expression', 'simplified', '2sqrt(x)/3'],
  ['expression', 'singleLogarithm', 'ln(2x)'],
  ['equation', 'slopeIntercept', 'y = 2x + 1'],
  ['solutionSet', 'any', '{2, -3}'],
  ['interval', 'interval', '(-inf, 2]'],
  ['number', 'simplified', '1/2'],
  ['matrix', 'simplified', '[[1], [2]]'],
].map(([answerKind, requiredForm, expected]) => ({ answerKind, requiredForm, expected, variables: ['x', 'y'] }));

const ALL_KEY_IDS = getKeypadPages(ITEMS[0])
  .flat(2)
  .filter((keyId) => !['more', 'back'].includes(keyId));

/** Operands are drawn often, so that many sequences parse and reach the checker's evaluation. */
const keyIdArbitrary = fc.oneof(fc.constantFrom(...ALL_KEY_IDS), fc.constantFrom(...'0129x', 'right'));

test('10,000 random key sequences never throw in the editor, the typesetter or the checker', () => {
  const property = fc.property(
    fc.constantFrom(...ITEMS),
    fc.constantFrom(...LANGUAGES),
    fc.array(keyIdArbitrary, { maxLength: 16, size: 'max' }),
    (item, language, keyIds) => {
      const state = keyIds.reduce(applyKey, createEditorState(item));
      const [cellIndex] = state.caret.path;
      const position = findCaretPosition(layoutCell(state.cells[cellIndex], cellIndex, language), state.caret);
      const { result } = checkAnswer(serializeAnswer(state, language), item, { language, random: () => 0.37 });

      expect(Number.isFinite(position.x + position.y)).toBe(true);
      expect(['correct', 'wrong', 'wrongForm', 'parseError']).toContain(result);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 10_000 });
});
