import { getKeyLabel, getKeypadPages, speakRow } from '../../src/editor';
import { createI18n, LANGUAGES } from '../../src/locales';
import { EXPRESSION_ITEM, typeKeys } from './editorHelpers';

test.each([
  ['en', 'x square + 1 5 x', 'x squared plus 15 x'],
  ['en', '1 /', 'fraction 1 over empty, end fraction'],
  ['en', 'ln x', 'natural logarithm of open parenthesis x'],
  ['es', 'sqrt 2 . 5', 'raíz cuadrada de 2,5, fin de la raíz'],
])('in %s the keys "%s" are spoken as "%s"', (language, keys, expectedSpeech) => {
  expect(speakRow(typeKeys(keys).cells[0], createI18n(language).t, language)).toBe(expectedSpeech);
});

test.each(LANGUAGES)('every key has its own translated label in %s', (language) => {
  const { t } = createI18n(language).cloneInstance({ fallbackLng: false });
  const keyIds = [...new Set(getKeypadPages(EXPRESSION_ITEM, { isCompact: true }).flat(2))];
  const labels = keyIds.map((keyId) => getKeyLabel(keyId, t));
  expect(labels.filter((label) => label.includes('keys.'))).toEqual([]);
  expect(new Set(labels).size).toBe(keyIds.length);
});
