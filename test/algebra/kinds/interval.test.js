import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'interval notation',
  { answerKind: 'interval', requiredForm: 'interval', variables: ['x'] },
  {
    '(-inf, 1) U (4, inf)': {
      '(-∞; 1) u (4; +∞)': 'correct',
      'x ∈ (-∞, 1) ∪ (4, ∞)': 'correct',
      'x < 1 ∪ x > 4': 'wrongForm notIntervalNotation',
      'x < 1, x > 4': 'wrongForm',
      '(-∞, 1), (4, ∞)': 'wrongForm notUnionOfIntervals',
      'ℝ - [1, 4]': 'wrongForm',
      '[-∞, 1) ∪ (4, ∞)': 'wrongForm closedAtInfinity [-inf, 1)',
      '(-∞, 1] ∪ (4, ∞)': 'wrong endpointNotIncluded 1',
      '4 < x < 1': 'wrong',
      '(-∞, 1) ∩ (4, ∞)': 'wrong',
      'x^2 - 5x + 4 > 0': 'wrong',
    },
    '[-2, 5/2)': {
      '[(-2), ((5)/(2)))': 'correct',
      '[-2, 2.5)': 'correct',
      '(-2, 5/2)': 'wrong endpointIncluded -2',
      '(5/2, -2]': 'wrong reversedEndpoints',
      '{-2} ∪ (-2, 5/2)': 'wrongForm unmergedIntervals {-2} and (-2, 5/2)',
      '[-2, 1] ∪ [0, 5/2)': 'wrongForm',
      'x ≥ -2, x < 5/2': 'wrongForm',
      '[-2, ∞) ∩ (-∞, 5/2)': 'wrongForm',
      '[-2, 5/2, 3)': 'wrong',
      '[-2, x)': 'wrong',
      '[-2, 1/0)': 'wrong',
      '[-2, i)': 'wrong',
      '-2': 'wrong expectedInterval',
    },
    '(-inf, inf)': {
      ℝ: 'correct',
      R: 'correct',
      '[-∞, ∞]': 'wrongForm',
      '(-∞, 0] ∪ (0, ∞)': 'wrongForm',
      '-∞ < x < ∞': 'wrongForm',
      '∅': 'wrong',
      '(-∞, 0) ∪ (0, ∞)': 'wrong missingPoint 0',
      '(∞, -∞)': 'wrong',
    },
    '{}': {
      '∅': 'correct',
      '{}': 'correct',
      ℝ: 'wrong',
      '(3, 1)': 'wrong',
      '{0}': 'wrong',
    },
    '{3}': {
      '{3}': 'correct',
      '[3, 3]': 'correct',
      'x = 3': 'wrongForm',
      '(3, 3)': 'wrong',
    },
    '(3 - sqrt(7), 3 + sqrt(7))': {
      '((6 - sqrt(28))/2, sqrt(7) + 3)': 'correct',
      '(0.35, 5.65)': 'wrong roundedDecimal',
    },
  },
);

describeAnswers(
  'inequalities',
  { answerKind: 'interval', variables: ['x'] },
  {
    '(-inf, 3) U (3, inf)': {
      'x ≠ 3': 'correct',
      'x != 3': 'correct',
      '3 ≠ x': 'correct',
      'ℝ - {3}': 'correct',
      ℝ: 'wrong extraPoint 3',
    },
    '[-6, 0) U (0, 3) U (3, inf)': {
      'x ≥ -6, x ≠ 0, x ≠ 3': 'correct',
      'x ≥ -6; x ≠ 0; 3': 'correct',
      'x ≥ -6 and x ≠ 0 and x ≠ 3': 'correct',
      'x ≥ -6 or x ≠ 0': 'wrong',
    },
    '(-inf, -2) U (-2, 2) U (2, inf)': {
      'x ≠ ±2': 'correct',
    },
    '{1} U [4, inf)': {
      'x = 1 or x ≥ 4': 'correct',
      'x = 1, x ≥ 4': 'correct',
    },
    '(1, 4)': {
      'x > 1 ∩ x < 4': 'correct',
      '4 > x > 1': 'correct',
      '1 < x > 4': 'wrong',
    },
  },
);

describeAnswers(
  'Spanish',
  { answerKind: 'interval', requiredForm: 'interval', variables: ['x'], language: 'es' },
  {
    '(2, 5)': {
      '(2,5)': 'correct',
    },
    '[1.5, 3]': {
      '[1,5,3]': 'correct',
      '[1,5; 3]': 'correct',
    },
    '(-inf, 2) U (3, 7]': {
      '(-∞,2)∪(3,7]': 'correct',
    },
  },
);
