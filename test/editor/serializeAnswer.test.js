import { NotationError, parseMath } from '../../src/algebra/notation';
import { getTypedText, MATRIX_ITEM } from './editorHelpers';

describe('structure that linear text could misread', () => {
  test.each([
    ['a fraction before a digit', '1 / 2 right 3', '(1/2)3'],
    ['a fraction before a letter', '2 / 3 right x', '(2/3)x'],
    ['a fraction with an exponent', '2 / 3 right ^ n', '(2/3)^n'],
    ['a fraction after a digit', '/ 1 right 2 right left left left left left 3', '3(1/2)'],
    ['a fraction as a divisor', '6 ÷ 3 / 4', '6 ÷ (3/4)'],
    ['a negative fraction as a divisor', '6 ÷ - 3 / 4', '6 ÷ -(3/4)'],
    ['a product in a denominator', 'x / 2 y', 'x/(2y)'],
    ['a fraction in a numerator', '1 / 2 right / 3', '(1/2)/3'],
    ['a digit after an exponent', 'x square 3', 'x^(2)3'],
    ['nested bars', 'abs abs x right - 1', 'abs(abs(x) - 1)'],
    ['letters that spell a word', 'p i + l n + o r', 'p i + l n + o r'],
    ['a function letter before a parenthesis', 'P ( 1 + r )', 'P (1 + r)'],
  ])('%s keeps its meaning', (_, keys, expectedText) => {
    expect(getTypedText(keys)).toBe(expectedText);
  });

  test('typed parentheses around a slot are not doubled', () => {
    expect(getTypedText('( x + 1 ) / ( x - 1 )')).toBe('(x + 1)/(x - 1)');
  });
});

describe('an unfinished answer', () => {
  test.each([
    ['an empty denominator', '1 /'],
    ['an empty exponent', 'x ^'],
    ['an empty radicand', 'sqrt'],
    ['an empty root index', 'nthRoot right x'],
    ['an empty logarithm base', 'logBase right x )'],
    ['an exponent with no base', 'square'],
    ['a parenthesis opened inside a root and closed outside it', 'sqrt ( x right )'],
    ['a factorial after an exponent', 'x square !'],
  ])('%s does not parse', (_, keys) => {
    expect(() => parseMath(getTypedText(keys))).toThrow(NotationError);
  });

  test('an empty matrix cell does not parse', () => {
    expect(() => parseMath(getTypedText('1 , 2 , 3', { item: MATRIX_ITEM }))).toThrow(NotationError);
  });

  test('an empty matrix is the empty text', () => {
    expect(getTypedText('right', { item: MATRIX_ITEM })).toBe('');
  });
});

describe('in Spanish', () => {
  test.each([
    ['the separator is a semicolon and the decimal key a comma', '1 . 5 , 2', '1,5; 2'],
    ['a leading decimal key cannot be read as a separator', '. 5', '.5'],
    ['a decimal in a template cannot be read as a separator', 'nthRoot 4 right 1 . 5', 'nthRoot(1.5, 4)'],
    ['a comma after a fraction cannot extend its denominator', '1 / 2 right . 3', '(1/2),3'],
  ])('%s', (_, keys, expectedText) => {
    expect(getTypedText(keys, { language: 'es' })).toBe(expectedText);
  });
});
