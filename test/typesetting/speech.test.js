import { createI18n, LANGUAGES } from '../../src/locales';
import { speakMath, speakText } from '../../src/typesetting';
import { STANDALONE_SYMBOLS } from '../../src/typesetting/formula/parseFormula';
import { SAMPLE_FORMULAS } from './sampleFormulas';

const english = createI18n('en').t;
const spanish = createI18n('es').t;

test.each([
  ['x^2 + 5x', 'x squared plus 5 x'],
  ['-3/4', 'negative 3 over 4'],
  ['(x + 1)/2', 'the fraction with numerator x plus 1 and denominator 2, end fraction'],
  ['sqrt(2)i', 'the square root of 2, end root times i'],
  ['log_2(x)', 'log base 2 of x'],
  ['(f ∘ g)(x)', 'open parenthesis f composed with g close parenthesis of open parenthesis x close parenthesis'],
  ['[2, 5)', 'the interval from 2 included to 5 excluded'],
  ['(-inf, 2]', 'the interval from negative infinity to 2 included'],
  ['{2, -3}', 'the set containing 2 comma negative 3'],
  ['[[1, 2], [3, 4]]', 'the 2 by 2 matrix, row 1: 1 comma 2; row 2: 3 comma 4, end matrix'],
])('reads %s in English', (mathString, expected) => {
  expect(speakMath(mathString, english)).toBe(expected);
});

test.each([
  ['x^2 + 5x', 'x al cuadrado más 5 x'],
  ['x < 1 and y > 2', 'x es menor que 1 y ye es mayor que 2'],
  ['{0.5, 2}', 'el conjunto formado por 0,5 punto y coma 2'],
  ['{}', 'el conjunto vacío'],
])('reads %s in Spanish', (mathString, expected) => {
  expect(speakMath(mathString, spanish)).toBe(expected);
});

test.each([
  ['1/x + 2', '1/(x + 2)'],
  ['(1/2)x', '1/(2x)'],
  ['sqrt(x) + 1', 'sqrt(x + 1)'],
  ['2^n - 1', '2^(n - 1)'],
  ['-x^2', '(-x)^2'],
  ['|x| - 1', '|x - 1|'],
  ['a_n - 1', 'a_(n - 1)'],
  ['ln(x) + 1', 'ln(x + 1)'],
])('tells %s from %s', (first, second) => {
  expect(speakMath(first, english)).not.toBe(speakMath(second, english));
  expect(speakMath(first, spanish)).not.toBe(speakMath(second, spanish));
});

test.each(LANGUAGES)('has a phrase in "%s" for every part of the notation', (language) => {
  const i18n = createI18n(language);
  const missingKeys = [];
  function translate(key, options) {
    if (!i18n.exists(key, { fallbackLng: false })) missingKeys.push(key);
    return i18n.t(key, options);
  }
  [...SAMPLE_FORMULAS, ...STANDALONE_SYMBOLS].forEach((formula) => speakMath(formula, translate));
  expect(missingKeys).toEqual([]);
});

test('replaces each formula of a sentence by its speech', () => {
  expect(speakText('Replace `i^2` with `-1`.', english)).toBe('Replace i squared with negative 1.');
});
