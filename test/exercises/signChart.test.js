import { createFactor, solveBySignChart } from '../../src/exercises/steps/signChart';

const solveInequality = (factors, symbol) => solveBySignChart({ factors, symbol }, () => false);

test('excludes a zero of the denominator from a non-strict inequality', () => {
  const factors = [createFactor([1, 2]), createFactor([1, -4], { isDenominator: true })];
  expect(solveInequality(factors, '>=').answer).toBe('(-inf, -2] U (4, inf)');
});

test('includes a double root that is an isolated solution', () => {
  const factors = [createFactor([1, 3], { power: 2 }), createFactor([1, -1])];
  expect(solveInequality(factors, '>=').answer).toBe('{-3} U [1, inf)');
});

test('charts the last interval as negative when the leading coefficient is negative', () => {
  const { steps } = solveInequality([createFactor([1, 0]), createFactor([-1, 5])], '>');
  expect(steps.find((step) => step.figure?.type === 'signChart').figure.signs).toEqual(['-', '+', '-']);
});

test('omits only the isolated solution when that mistake is made', () => {
  const factors = [createFactor([1, 3], { power: 2 }), createFactor([1, -1])];
  const makesMistake = (name) => name === 'signChart:mistakes.omitIsolatedValue';
  expect(solveBySignChart({ factors, symbol: '>=' }, makesMistake).answer).toBe('[1, inf)');
});
