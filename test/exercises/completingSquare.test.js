import {
  completeSquareInExpression,
  completeSquaresInEquation,
  solveByCompletingSquare,
} from '../../src/exercises/steps/completingSquare';
import { formatSolutionSet, makeNoMistake } from '../../src/exercises/toolkit';

const getLines = ({ steps }) => steps.map((step) => step.math);

test('an expression keeps its leading coefficient outside the square', () => {
  expect(getLines(completeSquareInExpression([-3, 18, -20], makeNoMistake))).toEqual([
    '-3(x^2 - 6x) - 20',
    '-3(x^2 - 6x + 9 - 9) - 20',
    '-3(x^2 - 6x + 9) + 27 - 20',
    '-3(x - 3)^2 + 27 - 20',
    '-3(x - 3)^2 + 7',
  ]);
});

test('an equation in two variables adds each square times its coefficient', () => {
  const groups = [
    { variable: 'x', a: 9, b: 36 },
    { variable: 'y', a: -4, b: 24 },
  ];
  expect(getLines(completeSquaresInEquation({ groups, constant: -36 }, makeNoMistake))).toEqual([
    '9x^2 + 36x - 4y^2 + 24y = 36',
    '9(x^2 + 4x) - 4(y^2 - 6y) = 36',
    '9(x^2 + 4x + 4) - 4(y^2 - 6y + 9) = 36 + 36 - 36',
    '9(x + 2)^2 - 4(y - 3)^2 = 36',
  ]);
});

test('dropAmountSign adds the square of a negative group to the right side', () => {
  const groups = [{ variable: 'y', a: -4, b: 24 }];
  const makesMistake = (name) => name === 'completingSquare:mistakes.dropAmountSign';
  expect(completeSquaresInEquation({ groups, constant: -1 }, makesMistake).math).toBe('-4(y - 3)^2 = 37');
});

test('a variable without a squared term moves to the right side', () => {
  const groups = [
    { variable: 'y', a: 1, b: 6 },
    { variable: 'x', a: 0, b: -8 },
  ];
  expect(completeSquaresInEquation({ groups, constant: 25 }, makeNoMistake).math).toBe('(y + 3)^2 = 8x - 16');
});

test.each([
  [[1, 14, -15], '{-15, 1}'],
  [[1, -5, 3], '{(5 - sqrt(13))/2, (5 + sqrt(13))/2}'],
  [[3, 10, -4], '{(-5 - sqrt(37))/3, (-5 + sqrt(37))/3}'],
  [[1, -6, 9], '{3}'],
  [[1, 2, 5], '{}'],
])('the coefficients %j have the roots %s', (coefficients, expected) => {
  expect(formatSolutionSet(solveByCompletingSquare(coefficients, makeNoMistake).roots)).toBe(expected);
});
