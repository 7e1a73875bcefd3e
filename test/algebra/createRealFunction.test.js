import { createRealFunction } from '../../src/algebra';

test.each([
  ['x^2 - 1', 3, 8],
  ['cbrt(x)', -8, -2],
  ['x^(2/3)', -8, 4],
  ['sqrt(x + 4)', -4, 0],
  ['log_2(x)', 8, 3],
  ['3(1/2)^x', -2, 12],
  ['5', 1, 5],
])('%s at %d is %d', (mathString, input, output) => {
  expect(createRealFunction(mathString)(input)).toBeCloseTo(output, 12);
});

test.each([
  ['sqrt(x)', -1],
  ['1/(x - 2)', 2],
  ['ln(x)', 0],
  ['x + i', 1],
])('%s is NaN at %d', (mathString, input) => {
  expect(createRealFunction(mathString)(input)).toBeNaN();
});

test('the variable can be another letter', () => {
  expect(createRealFunction('2y', 'y')(4)).toBe(8);
});
