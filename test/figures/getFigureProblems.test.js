import { getFigureProblems } from '../support/getFigureProblems';
import { SAMPLE_FIGURES } from '../support/sampleFigures';

test.each(Object.keys(SAMPLE_FIGURES))('the sample %s has no problem', (name) => {
  expect(getFigureProblems(SAMPLE_FIGURES[name])).toEqual([]);
});

test.each([
  ['xRange.0', 'ellipse', { xRange: [-6.5, 6] }],
  ['points.0.isHollow', 'ellipse', { points: [{ x: 1, y: 1, isHollow: true }] }],
  ['point (7, 0) is outside the frame', 'ellipse', { points: [{ x: 7, y: 0 }] }],
  ['an ellipse that leaves the frame', 'ellipse', { yRange: [-2, 5] }],
  ['curves[0] is not visible', 'ellipse', { curves: [{ shape: 'function', expression: 'x^2 + 9' }] }],
  ['regions[0] is not visible', 'halfPlanes', { regions: [{ halfPlanes: [{ a: 1, b: 0, c: 9 }] }] }],
  ['value -2 is outside the range', 'ruledNumberLine', { range: [0, 6] }],
  ['must have 4 entries', 'signChart', { signs: ['+', '-'] }],
  ['signs[3] is not the product', 'signChart', { signs: ['+', '-', '+', '-'] }],
  ['sums[4] is not the sum', 'syntheticDivision', { sums: ['2', '-6', '11', '-21', '-23'] }],
  ['products[0] is not root times', 'syntheticDivision', { root: '3' }],
  ['rows[0] extends past the dividend', 'longDivision', { rows: [{ column: 3, terms: ['x', '1'] }] }],
  ['do not add up to divisor times quotient', 'longDivision', { quotient: ['2x^2', '-4x', '1'] }],
  ['too wide for a small phone', 'quadraticDivisor', { divisor: 'x^5 + x^4 + x^3 + x^2 + x + 1', rows: [] }],
])('reports "%s"', (problem, name, changes) => {
  expect(getFigureProblems({ ...SAMPLE_FIGURES[name], ...changes })).toContainEqual(expect.stringContaining(problem));
});

test('a synthetic division may hold complex numbers and a parameter', () => {
  const rows = { root: 'i', coefficients: ['1', '0', 'k'], products: ['i', '-1'], sums: ['1', 'i', 'k - 1'] };
  expect(getFigureProblems({ type: 'syntheticDivision', ...rows })).toEqual([]);
});
