import { createFraction, formatMath, formatPolynomial, formatRadical, formatValue } from '../../src/exercises/toolkit';

describe('formatMath', () => {
  test.each([
    ['merges an added negative into a minus', formatMath`x + ${-3}`, 'x - 3'],
    ['merges a subtracted negative into a plus', formatMath`x - ${-3}`, 'x + 3'],
    ['drops a unit coefficient', formatMath`${1}x^2 + ${-1}x`, 'x^2 - x'],
    ['drops a zero term', formatMath`${2}x^2 + ${0}x + ${0}`, '2x^2'],
    ['writes 0 when every term is dropped', formatMath`${0}x = ${0}`, '0 = 0'],
    ['drops an exponent of 1', formatMath`x^${1}`, 'x'],
    ['drops a variable with an exponent of 0', formatMath`${3}xy^${0}`, '3x'],
    ['drops a denominator of 1', formatMath`(x + ${2})/${1}`, 'x + 2'],
    ['drops brackets that hold only a letter after tidying', formatMath`(x + ${0})^2`, 'x^2'],
    ['brackets a fractional coefficient', formatMath`${createFraction(-1, 2)}x`, '-(1/2)x'],
    ['brackets a negative base', formatMath`${-3}^${2}`, '(-3)^2'],
    ['brackets a negative operand of a written product', formatMath`5 - ${-2} * ${-3}`, '5 - (-2) * (-3)'],
    ['brackets a subtracted sum', formatMath`x - ${'y + 1'}`, 'x - (y + 1)'],
    ['splices an added sum', formatMath`x + ${'-y + 1'}`, 'x - y + 1'],
    ['keeps brackets written around a value', formatMath`${3}(${-2})`, '3(-2)'],
    ['keeps two numbers apart', formatMath`${3}${2}^x`, '3 * 2^x'],
    ['keeps a 0 that is passed as a MathString', formatMath`4 + ${formatValue(0)}`, '4 + 0'],
    ['takes a relation symbol as a value', formatMath`x ${'<='} ${4}`, 'x <= 4'],
    ['lists the members of an array', formatMath`{${[1, createFraction(1, 2)]}}`, '{1, 1/2}'],
    ['removes floating-point noise', formatMath`${0.1 + 0.2}x`, '0.3x'],
  ])('%s', (_, actual, expected) => {
    expect(actual).toBe(expected);
  });

  test('throws for a value that is not finite', () => {
    expect(() => formatMath`x + ${1 / 0}`).toThrow('formatMath received the value Infinity');
  });
});

test('formatPolynomial skips a missing power', () => {
  expect(formatPolynomial([2, 0, -1, 5])).toBe('2x^3 - x + 5');
});

test('formatRadical takes the perfect square out of the radicand', () => {
  expect(formatRadical(createFraction(-3, 4), 8)).toBe('-3sqrt(2)/2');
});
