import {
  ALL_REALS,
  createInterval,
  createRay,
  excludeValues,
  formatIntervals,
  intersectIntervals,
} from '../../src/exercises/toolkit';

test('intervals that share a closed endpoint merge', () => {
  expect(formatIntervals([createInterval(2, 5, true, true), createInterval(-1, 2)])).toBe('(-1, 5]');
});

test('intervals that share an open endpoint stay apart', () => {
  expect(formatIntervals(excludeValues([ALL_REALS], [3]))).toBe('(-inf, 3) U (3, inf)');
});

test('rays that touch at a closed endpoint intersect in one value', () => {
  expect(formatIntervals(intersectIntervals([createRay('<=', 1)], [createRay('>=', 1)]))).toBe('{1}');
});

test('disjoint rays intersect in the empty set', () => {
  expect(formatIntervals(intersectIntervals([createRay('<', 1)], [createRay('>=', 1)]))).toBe('{}');
});
