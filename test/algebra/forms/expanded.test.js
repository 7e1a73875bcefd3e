import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'expanded',
  { requiredForm: 'expanded' },
  {
    'x^2 - 9': {
      '(x^(2) - 9)': 'correct',
      '(x)^(2) - (9)': 'correct',
      'x^2 + (-9)': 'correct',
      'x^2 + 0x - 9': 'correct',
      '1x^2 - 9': 'correct',
      'x^2 + 3x - 3x - 9': 'wrongForm likeTerms 3x and -3x',
      'x * x - 9': 'wrongForm repeatedBase',
      'x^2 - 3^2': 'wrongForm unfinishedArithmetic 3^2',
      '(x + 3)(x - 3)': 'wrongForm notExpanded (x + 3)(x - 3)',
      'x^2 - 4 - 5': 'wrongForm',
      '-(9 - x^2)': 'wrongForm',
    },
    'x/2 + 3/2': {
      '((1)/(2))x + ((3)/(2))': 'correct',
      '(x)/(2) + 1.5': 'correct',
      '(x + 3)/2': 'wrongForm undividedSum (x + 3)/2',
      '(1/2)(x + 3)': 'wrongForm',
    },
    '6x^2y + y': {
      'y + 6yx^2': 'correct',
      '2x * 3xy + y': 'wrongForm',
      '4x^2y + y + 2yx^2': 'wrongForm',
    },
    '25x^2': {
      '(5x)^2': 'wrongForm',
      '25x^3/x': 'wrongForm',
      '50x^2/2': 'wrongForm',
    },
    '2x^2 - 3x + 1': {
      '(14x^3 - 21x^2 + 7x)/(7x)': 'wrongForm',
      '(2x^2 - 3x) + 1': 'wrongForm',
    },
    '3x - 2 + 5/(x + 4)': {
      '5/(x + 4) + 3x - 2': 'correct',
      '(3x^2 + 10x - 3)/(x + 4)': 'wrongForm',
    },
    'x + (2x - 1)/(x^2 + 1)': {
      'x + (2x - 1)/(x^2 + 1)': 'correct',
    },
    19: {
      'f(4) = 19': 'correct',
      '7(4) - 9': 'wrongForm',
      '38/2': 'wrongForm',
    },
  },
);
