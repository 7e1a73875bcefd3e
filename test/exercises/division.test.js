import { dividePolynomials } from '../../src/exercises/steps/division';
import { getFigureProblems } from '../support/getFigureProblems';

const divideCorrectly = (dividend, divisor) => dividePolynomials(dividend, divisor, () => false);

describe('dividePolynomials', () => {
  test('returns the quotient and remainder of a dividend with a missing power', () => {
    expect(divideCorrectly([4, 0, -7, 5], [2, -1])).toMatchObject({ quotient: [2, 1, -3], remainder: [2] });
  });

  test('keeps a zero coefficient of the quotient', () => {
    expect(divideCorrectly([1, 2, 3, 6], [1, 2])).toMatchObject({ quotient: [1, 0, 3], remainder: [0] });
  });

  test('lays out a division by a quadratic as a valid figure', () => {
    expect(getFigureProblems(divideCorrectly([2, 1, 0, 5], [1, 0, -4]).figure)).toEqual([]);
  });

  test('returns null when the quotient has a fractional coefficient', () => {
    expect(divideCorrectly([3, 1, 1], [2, 1])).toBeNull();
  });
});
