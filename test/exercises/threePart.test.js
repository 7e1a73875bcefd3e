import { solveThreePart } from '../../src/exercises/steps/threePart';

function getLines(middle) {
  const definition = { left: -7, leftSymbol: '<', middle, rightSymbol: '<=', right: 9 };
  return solveThreePart(definition, () => false).steps.map((step) => step.math);
}

test('applies each operation to all three parts', () => {
  expect(getLines([2, 3])).toEqual(['-10 < 2x <= 6', '-5 < x <= 3']);
});

test('keeps each symbol with its endpoint after dividing by a negative coefficient', () => {
  expect(getLines([-2, 3])).toEqual(['-10 < -2x <= 6', '5 > x >= -3', '-3 <= x < 5']);
});
