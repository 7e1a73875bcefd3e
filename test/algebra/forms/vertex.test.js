import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'vertex',
  { requiredForm: 'vertex' },
  {
    '-3(x - 3)^2 + 7': {
      'y = 7 - 3(x - 3)^(2)': 'correct',
      '-3(-3 + x)^2 + 7': 'correct',
      '(-3)(x - 3)^2 + 7': 'correct',
      '-3x^2 + 18x - 20': 'wrongForm notVertexForm',
      '-3((x - 3)^2 - 9) - 20': 'wrongForm',
      '-3(x - 3)(x - 3) + 7': 'wrongForm',
      '-3(x - 1 - 2)^2 + 7': 'wrongForm',
    },
    '(1/2)(x + 1/2)^2': {
      '(x + 1/2)^2/2': 'correct',
      '((x + ((1)/(2)))^(2))/(2)': 'correct',
      '0.5(x + 0.5)^2 + 0': 'correct',
      '(2x + 1)^2/8': 'wrongForm coefficientInSquare (2x + 1)^2',
    },
    '2x^2 - 5': {
      '2x^2 - 5': 'correct',
      '2(x - 0)^2 - 5': 'correct',
    },
  },
);
