import fc from 'fast-check';
import { createFunction, createInverse, evaluateMath, getCurveFunction, solveEquation, solveSystem } from '.';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const smallIntegers = fc.integer({ min: -12, max: 12 });
const sortDistinct = (numbers) => [...new Set(numbers)].sort((a, b) => a - b);

test.each([
  ['f(a) + 1', { definitions: ['f(x) = 2x'], bindings: { a: 3 } }, 7],
  ['(1 + 3i)^2/(1 - i)', {}, { re: -7, im: -1 }],
  ['2[[1, 2]] [[3], [4]]', {}, [[22]]],
  ['(x, 2x)', { x: 4 }, [4, 8]],
  ['sqrt(-1)', {}, NaN],
])('evaluateMath evaluates %s', (math, scope, expected) => {
  expect(evaluateMath(math, scope)).toEqual(expected);
});

test('createFunction returns NaN at a pole', () => {
  expect(createFunction('1/(t^2 - 2)', 't')(Math.SQRT2)).toBeNaN();
});

test('solveEquation converges on a cubic with a double root', () => {
  expect(solveEquation('x^3 + 9x^2 + 24x + 20 = 0')).toEqual([-5, -2]);
});

test('createInverse inverts a shifted cube', () => {
  expect(createInverse('(x - 2)^3 + 6')(23)).toBeCloseTo(2 + Math.cbrt(17));
});

test('createInverse keeps its accuracy far from the origin', () => {
  expect(createInverse('(x + 9)^3 + 4')(5.4371)).toBeCloseTo(Math.cbrt(1.4371) - 9, 13);
});

test('createInverse rejects a function that is not one-to-one', () => {
  expect(() => createInverse('x^2')(4)).toThrow('more than once');
});

test('getCurveFunction keeps the peak of a smooth polyline on its point', () => {
  const calculate = getCurveFunction({
    shape: 'polyline',
    points: [
      [0, 0],
      [1, 5],
      [6, 4],
    ],
    isSmooth: true,
  });
  expect(Math.max(...[0.9, 1, 1.1, 2].map(calculate))).toBe(5);
});

test('solveEquation finds every root of a polynomial, repeated or not', () => {
  const property = fc.property(fc.array(smallIntegers, { minLength: 1, maxLength: 6 }), (numerators) => {
    const product = numerators.map((numerator) => `(2x - (${numerator}))`).join('');
    expect(solveEquation(`${product} = 0`)).toEqual(sortDistinct(numerators.map((numerator) => numerator / 2)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('solveEquation omits the extraneous root of a radical equation', () => {
  const property = fc.property(smallIntegers, smallIntegers, (a, b) => {
    const roots = solveEquation(`sqrt((${a + b})x/3 - (${a * b})/9) = x`);
    expect(roots).toEqual(sortDistinct([a / 3, b / 3]).filter((root) => root >= 0));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('solveSystem finds the intersections of a circle and a hyperbola', () => {
  const property = fc.property(smallIntegers, smallIntegers, (x, y) => {
    const equations = [`x^2 + y^2 = ${x * x + y * y}`, `xy = ${x * y}`];
    expect(solveSystem(equations, ['x', 'y'])).toContainEqual({ x, y });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('solveSystem converges where rounding makes the root iteration cycle', () => {
  const equations = ['y = (x + 3)^2 - 1', '0(x + 4) = (-2 - (-4))(y - 0)'];
  expect(solveSystem(equations, ['x', 'y'])).toEqual([
    { x: -4, y: 0 },
    { x: -2, y: 0 },
  ]);
});
