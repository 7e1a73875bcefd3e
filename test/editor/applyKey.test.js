import { applyKey } from '../../src/editor';
import { getTypedText, MATRIX_ITEM, typeKeys } from './editorHelpers';

function testKeyTable(cases, options) {
  test.each(cases)('%s', (_, keys, expectedText) => {
    expect(getTypedText(keys, options)).toBe(expectedText);
  });
}

describe('the fraction key', () => {
  testKeyTable([
    ['moves the preceding term into the numerator', '1 + 3 x square / 4 + y', '1 + 3x^2/(4 + y)'],
    ['takes a parenthesized sum as part of the term', '2 ( x + 1 ) / 5', '2(x + 1)/5'],
    ['takes a whole logarithm as the term', 'ln 3 0 ) / ln 7 )', 'ln(30)/(ln(7))'],
    ['stops at an open parenthesis', '2 ( x / 3 right + 1 )', '2(x/3 + 1)'],
    ['leaves a leading minus outside', '- 7 / 2 right + 1', '-7/2 + 1'],
    ['starts in the numerator when no term precedes it', '/ x + 1 right 2', '(x + 1)/2'],
  ]);
});

describe('an exponent', () => {
  testKeyTable([
    ['of digits is left by plus', 'x ^ 2 + 5 x', 'x^2 + 5x'],
    ['of digits is left by minus', 'x ^ 1 2 - 1', 'x^12 - 1'],
    ['of digits is left by equals', 'x ^ 2 = 4', 'x^2 = 4'],
    ['with a letter keeps a minus', '2 ^ n - 1', '2^(n - 1)'],
    ['that is empty takes a minus', 'x ^ - 3', 'x^(-3)'],
    ['takes a minus before its digits', 'x ^ 3 left -', 'x^(-3)'],
    ['is completed at once by the square key', 'x square y', 'x^2y'],
    ['is reopened by a second power key', 'x square ^ 5', 'x^25'],
  ]);
});

describe('brackets', () => {
  testKeyTable([
    ['are never closed automatically', '( x + 2', '(x + 2'],
    ['of a logarithm are never closed automatically', 'log x', 'log(x'],
    ['may differ at the two ends of an interval', '( 1 , 4 ]', '(1, 4]'],
    ['close outside a finished template', '( 1 / 2 ) x', '(1/2)x'],
    ['close inside a template that opened them', '1 / ( x + 1 ) y', '1/((x + 1)y)'],
    ['step out of the base of a logarithm', 'logBase 2 ( x )', 'log_2(x)'],
  ]);
});

describe('the separator', () => {
  testKeyTable([['leaves every finished template', '1 / sqrt 2 , 3', '1/sqrt(2), 3']]);
});

describe('the arrows', () => {
  testKeyTable([
    ['leave a root', 'sqrt x right + 9', 'sqrt(x) + 9'],
    ['leave absolute value bars', 'abs x right - 6', 'abs(x) - 6'],
    ['go from the index to the radicand', 'nthRoot 4 right x', 'nthRoot(x, 4)'],
    ['enter a template from the right', 'sqrt x right left y', 'sqrt(x y)'],
    ['enter a template from the left', 'sqrt x left left right 2', 'sqrt(2x)'],
    ['go from the denominator back to the numerator', '1 / 2 left left 3', '13/2'],
    ['stop at both ends of the answer', 'x right left left 2', '2x'],
  ]);
});

describe('backspace', () => {
  testKeyTable([
    ['deletes the symbol before the caret', '1 2 3 left backspace', '13'],
    ['does nothing at the start of the answer', 'x left backspace', 'x'],
    ['removes an empty template from inside', 'x sqrt backspace', 'x'],
    ['removes an empty template from after it', 'x + / right right backspace 1', 'x + 1'],
    ['enters a filled template', 'sqrt 2 right backspace 5', 'sqrt(25)'],
    ['unwraps a template from its start', 'sqrt x + 1 left left left backspace 2', '2x + 1'],
    ['undoes a fraction whose denominator is empty', '3 x / backspace + 1', '3x + 1'],
    ['does not join a numerator and a denominator', '1 / 2 left backspace 5', '15/2'],
  ]);
});

describe('in a matrix', () => {
  testKeyTable(
    [
      ['the right arrow moves to the next cell', '1 right 2 right 3 right 4', '[[1, 2], [3, 4]]'],
      ['the separator moves to the next cell', '1 / 2 , 2 , 3 , 4', '[[1/2, 2], [3, 4]]'],
      ['backspace returns to the previous cell', '1 right backspace 0 , 2 , 3 , 4', '[[10, 2], [3, 4]]'],
    ],
    { item: MATRIX_ITEM },
  );
});

describe('size limits', () => {
  test('a key that would exceed 200 characters is ignored', () => {
    expect(getTypedText(Array(300).fill('7').join(' '))).toHaveLength(200);
  });

  test('a sixth nested template is ignored', () => {
    const state = typeKeys('sqrt sqrt sqrt sqrt sqrt');
    expect(applyKey(state, 'sqrt')).toBe(state);
  });
});
