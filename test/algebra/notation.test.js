import { parseMath, printMath } from '../../src/algebra/notation';

test.each([
  '3x^2 - x/2',
  'log_(1/2)(x) + nthRoot(x, 4)',
  '{(1, 2), (3, 4)}',
  '(-inf, 2] U (3, inf)',
  '[[1, 2], [3, 4]]',
  'f^(-1)(x) = a_(n - 1)',
  'piecewise(x + 8, x < 2, 3x, x >= 2)',
  '|x - 2|y|x|',
  '0.2131313...',
])('the canonical %s prints as it was written', (mathString) => {
  expect(printMath(parseMath(mathString))).toBe(mathString);
});

test.each([
  ['3x²−4×π', '3x^(2) - 4 * pi'],
  ['√x+∛8', 'sqrt(x) + cbrt(8)'],
  ['ln 2x', 'ln(2x)'],
  ['||x|-3|', 'abs(|x| - 3)'],
  ['|3-2|x||', 'abs(3 - 2|x|)'],
  ['x≥2;∅', 'x >= 2, {}'],
])('%s prints as %s', (text, mathString) => {
  expect(printMath(parseMath(text))).toBe(mathString);
});

test('a division takes one factor after it', () => {
  expect(parseMath('x/2y').factors.map(({ node }) => printMath(node))).toEqual(['x/2', 'y']);
});

test('hasDecimalComma reads a comma between digits as a decimal separator', () => {
  expect(printMath(parseMath('1,5, 2', { hasDecimalComma: true }))).toBe('1.5, 2');
});
