import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'slopeIntercept',
  { answerKind: 'equation', requiredForm: 'slopeIntercept' },
  {
    'y = -(1/2)x + 3': {
      'y = -x/2 + 3': 'correct',
      'y = 3 - x/2': 'correct',
      'y = ((-1)/(2))x + 3': 'correct',
      'y = (1/(-2))x + 3': 'correct',
      'y = -1x/2 + 3': 'correct',
      'f(x) = -0.5x + 3': 'correct',
      '3 - x/2 = y': 'correct',
      'y = (6 - x)/2': 'wrongForm',
      'y = -(1/2)(x - 6)': 'wrongForm',
      'x = 6 - 2y': 'wrongForm notSlopeIntercept',
      '-y = x/2 - 3': 'wrongForm',
      '-x/2 + 3': 'wrongForm missingLeftSide',
      'y < -x/2 + 3': 'wrong expectedEquation',
      'y = y = 3': 'wrong',
      'y^2 = (3 - x/2)^2': 'wrong',
      '0 = 0': 'wrong',
    },
    'y = 3': {
      'y = 3': 'correct',
      'y = 0x + 3': 'correct',
      'y - 3 = 0': 'wrongForm',
      'y = 6/2': 'wrongForm',
      'x = 3': 'wrong',
    },
    'y = x': {
      'y = x': 'correct',
      'y = 1x + 0': 'correct',
      'x = y': 'correct',
      'y = 2x - y': 'wrongForm',
      'y = |x|': 'wrong',
    },
    'y = 0': {
      'y = 0': 'correct',
      'xy = 0': 'wrong',
    },
    'y = x/3': {
      'y = 0.33x': 'wrong roundedDecimal',
    },
  },
);

describeAnswers(
  'standard lines',
  { answerKind: 'equation', requiredForm: 'standard' },
  {
    '2x - y = -5': {
      '-y + 2x = -5': 'correct',
      '2x - 1y = -5': 'correct',
      'y - 2x = 5': 'wrongForm negativeLeadingCoefficient',
      'x - y/2 = -5/2': 'wrongForm nonIntegerCoefficient',
      '4x - 2y = -10': 'wrongForm commonDivisor 2',
      'y = 2x + 5': 'wrongForm notStandardLine',
      'x + x - y = -5': 'wrongForm',
    },
    'x + y = 0': {
      'x + y = 0': 'correct',
      'x = -y': 'wrongForm',
    },
  },
);

describeAnswers(
  'standard conics',
  { answerKind: 'equation', requiredForm: 'standard' },
  {
    'x^2/4 + y^2 = 1': {
      'x^2/4 + y^2/1 = 1': 'correct',
      '((x^(2))/(4)) + y^(2) = 1': 'correct',
      '(x - 0)^2/2^2 + (y - 0)^2/1^2 = 1': 'correct',
      '(1/4)x^2 + y^2 = 1': 'correct',
      '1 = y^2 + x^2/4': 'correct',
      'x^2 + 4y^2 = 4': 'wrongForm rightSideNotOne 4',
      'x^2/4 + y^2 - 1 = 0': 'wrongForm notCenterForm',
      '2x^2/8 + y^2 = 1': 'wrongForm',
    },
    '(x + 3)^2 + (y - 2)^2 = 16': {
      '(y - 2)^2 + (x + 3)^2 = 4^2': 'correct',
      '(x + 3)^2/16 + (y - 2)^2/16 = 1': 'wrongForm scaledCircle',
      '(x + 3)^2 + (y - 2)^2 = 9 + 7': 'wrongForm',
      '(x + 3)^2 = 16 - (y - 2)^2': 'wrongForm',
    },
    'x^2 + y^2 = 5': {
      'x^2 + y^2 = sqrt(5)^2': 'correct',
    },
    'y^2/36 - x^2/4 = 1': {
      '-x^2/4 + y^2/36 = 1': 'correct',
    },
    '4x^2/9 - y^2 = 1': {
      'x^2/(9/4) - y^2 = 1': 'correct',
      'x^2/2.25 - y^2 = 1': 'correct',
      '4x^2/9 - y^2 = 1': 'correct',
    },
    '(y + 3)^2 = -8(x - 2)': {
      '-8(x - 2) = (y + 3)^2': 'correct',
      '(y + 3)^2 = 4(-2)(x - 2)': 'correct',
      '(y + 3)^2 = -8x + 16': 'wrongForm notParabolaForm',
    },
    'x^2 = y - 1': {
      'x^2 = y - 1': 'correct',
      'x^2 + 1 = y': 'wrongForm',
    },
  },
);

describeAnswers(
  'equations with functions',
  { answerKind: 'equation' },
  {
    'y = 2^x + 1': {
      '2y - 2 = 2^(x + 1)': 'correct',
      'y = 2^(x + 1)': 'wrong',
      'xy = x(2^x + 1)': 'wrong',
    },
    'y = sqrt(2)x': {
      'sqrt(2)y = 2x': 'correct',
    },
  },
);
