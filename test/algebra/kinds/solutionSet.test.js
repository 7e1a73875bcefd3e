import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'numbers',
  { answerKind: 'solutionSet', variables: ['x'] },
  {
    '{2, 3}': {
      'x = 2, x = 3': 'correct',
      'x = 2; x = 3': 'correct',
      'x = 2, 3': 'correct',
      'x = {3, 2}': 'correct',
      'x ∈ {2, 3}': 'correct',
      '{2} ∪ {3}': 'correct',
      'x = 2 ∪ x = 3': 'correct',
      'x_1 = 2, x_2 = 3': 'correct',
      'x = 2 and x = 3': 'correct',
      '(5 ± 1)/2': 'correct',
      '(2), (3)': 'correct',
      2: 'wrong missingSolution',
      '2, 3, 4': 'wrong extraSolution 4',
      '(2, 3)': 'wrong',
      '[2, 3]': 'wrong',
      'x = 2, y = 3': 'wrong',
      'x - 2 = 0, x - 3 = 0': 'wrong',
      'x < 2, x = 3': 'wrong',
      '2, 3, 1/0': 'wrong',
      '{}': 'wrong',
    },
    '{-5, -1, 1, 5}': {
      '1, 5': 'wrong missingSolutions',
      '±3 ± 2': 'correct',
      '±(3 ± 2)': 'correct',
    },
    '{ln(7)/2}': {
      'x = ln(sqrt(7))': 'correct',
      '0.5ln(7)': 'correct',
      0.97: 'wrong roundedDecimal',
    },
    '{1 + (sqrt(6)/3)i, 1 - (sqrt(6)/3)i}': {
      '(6 ± sqrt(-24))/6': 'correct',
      '1 ± i sqrt(2/3)': 'correct',
      '((3 ± i sqrt(6))/(3))': 'correct',
    },
    '{1/8, 64}': {
      '0.125; 4^3': 'correct',
    },
    '{}': {
      '{ }': 'correct',
      'x = ∅': 'correct',
      '1/0': 'wrong',
      0: 'wrong',
      '{∅}': 'wrong',
    },
    R: {
      '(-∞, ∞)': 'correct',
      'x ∈ ℝ': 'correct',
      'x = x': 'wrong',
      0: 'wrong',
    },
    '{3}': {
      'f(2) = 3': 'correct',
    },
  },
);

describeAnswers(
  'points',
  { answerKind: 'solutionSet' },
  {
    '{(3, -4)}': {
      '(x, y) = (3, -4)': 'correct',
      'x = 3 and y = -4': 'correct',
      '{x = 3, y = -4}': 'correct',
      '((3); (-4))': 'correct',
      '((3, -4))': 'correct',
      '(-4, 3)': 'wrong swappedCoordinates (-4, 3)',
      '3, -4': 'wrong expectedPoint',
      'x = 3': 'wrong',
      '(3, -4, 0)': 'wrong',
      'x = 3 or y = -4': 'wrong',
      'x = 3, z = -4': 'wrong',
    },
    '{(5, 1), (5, -1), (-5, 1), (-5, -1)}': {
      '(±5, ±1)': 'correct',
      '(5, ±1), (-5, ±1)': 'correct',
      'x = ±5, y = ±1': 'correct',
      '(±5, 1)': 'wrong missingSolutions',
    },
    '{(2, -5), (-2, 5)}': {
      '(±2, ∓5)': 'correct',
      'x = 2, y = -5; x = -2, y = 5': 'correct',
      'x = 2 and y = -5 or x = -2 and y = 5': 'correct',
      '(±2, ±5)': 'wrong',
    },
  },
);

describeAnswers(
  'named coefficients',
  { answerKind: 'solutionSet', variables: ['A', 'B', 'C'] },
  {
    '{(1, 2)}': {
      'A = 1, B = 2': 'correct',
      'b = 2; a = 1': 'correct',
      'A = 2, B = 1': 'wrong',
    },
    '{(2, 3, -1)}': {
      'C = -1, A = 2, B = 3': 'correct',
      '(A, B, C) = (2, 3, -1)': 'correct',
      'A = 2, B = 3': 'wrong',
    },
  },
);

describeAnswers(
  'Spanish',
  { answerKind: 'solutionSet', variables: ['x'], language: 'es' },
  {
    '{1.5, 2}': {
      '1,5,2': 'correct',
      '2,1,5': 'correct',
      '1.5,2': 'correct',
      '1,5; 2': 'correct',
      'x = 2 y x = 1,5': 'correct',
      'X = 2 O X = 1,5': 'correct',
    },
    '{-0.5}': {
      '-,5': 'correct',
      '-0, 5': 'wrong',
    },
    '{2}': {
      '2,2': 'wrong',
    },
    '{(1, 2), (3, 4)}': {
      '(1,2),(3,4)': 'correct',
      '(1,2); (3,4)': 'correct',
    },
    '{(1.5, 2)}': {
      '(1,5,2)': 'correct',
    },
    '{2, 3}': {
      'nthRoot(16,4); 3': 'correct',
    },
  },
);
