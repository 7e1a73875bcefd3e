import { areEquivalent } from '../../src/algebra';

test.each([
  ['expression', '(x + 1)^2', 'x^2 + 2x + 1', true],
  ['expression', 'sqrt(x)^2', 'x', true],
  ['expression', '|x|', 'x', false],
  ['expression', '1/0', '1/0', false],
  ['expression', 'x +', 'x +', false],
  ['number', 'ln(-1)', 'ln(-1)', false],
  ['equation', '2y = 4x', 'y = 2x', true],
  ['solutionSet', '{1 ± 2}', '{-1, 3}', true],
  ['solutionSet', '{1/0}', '{1/0}', false],
  ['interval', 'x > 2', '(2, inf)', true],
  ['interval', '[2, inf)', '(2, inf)', false],
  ['interval', '(5, 2)', '{}', false],
  ['matrix', '[[2/4, 1]]', '[[1/2, 1]]', true],
  ['choice', 'y > x', 'y < x', false],
])('as %s, %s and %s are equivalent in either order: %s', (answerKind, first, second, isEquivalent) => {
  const item = { answerKind, variables: ['x', 'y'] };

  expect([areEquivalent(first, second, item), areEquivalent(second, first, item)]).toEqual([
    isEquivalent,
    isEquivalent,
  ]);
});
