import { solveByElimination } from '../../src/exercises/steps/systems';
import { solveBySubstitution } from '../../src/exercises/steps/systemsBySubstitution';
import { makeNoMistake } from '../../src/exercises/toolkit';

const variables = ['A', 'B'];

const getCardLines = ({ steps }) =>
  steps
    .flat(Infinity)
    .filter((step) => step && !step.isAside)
    .map((step) => step.math);

test('elimination writes its steps in the given variables', () => {
  const equations = [
    [2, 3, 4],
    [5, -1, -7],
  ];
  expect(getCardLines(solveByElimination({ equations, variables }, makeNoMistake))).toEqual([
    'system(2A + 3B = 4, 15A - 3B = -21)',
    '17A = -17',
    'A = -1',
    '5(-1) - B = -7',
    '-B = -2',
    'B = 2',
  ]);
});

test('elimination starts from an equation that has one unknown', () => {
  const equations = [
    [1, 1, 5],
    [3, 0, 6],
  ];
  expect(getCardLines(solveByElimination({ equations, variables }, makeNoMistake))[0]).toBe('3A = 6');
});

describe.each([
  ['elimination', solveByElimination],
  ['substitution', solveBySubstitution],
])('%s', (_, solveSystem) => {
  test('returns the values in the order of the variables', () => {
    const equations = [
      [1, 4, 14],
      [2, 3, 3],
    ];
    expect(solveSystem({ equations, variables }, makeNoMistake).values.map(Number)).toEqual([-6, 5]);
  });

  test('returns no values for parallel lines', () => {
    const equations = [
      [1, 2, 3],
      [2, 4, 7],
    ];
    expect(solveSystem({ equations, variables }, makeNoMistake).values).toBeNull();
  });

  test('rejects a dependent system', () => {
    const equations = [
      [1, 2, 3],
      [2, 4, 6],
    ];
    expect(solveSystem({ equations, variables }, makeNoMistake)).toBeNull();
  });
});
