import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'singleLogarithm',
  { requiredForm: 'singleLogarithm', domainHints: 'positive' },
  {
    'log_3(9sqrt(x)/(x + 5)^2)': {
      'log_(3)(((9sqrt(x))/((x + 5)^(2))))': 'correct',
      '(log_3(9x^(1/2)(x + 5)^(-2)))': 'correct',
      '2 + log_3(sqrt(x)/(x + 5)^2)': 'wrongForm termOutsideLogarithm 2',
      '-log_3((x + 5)^2/(9sqrt(x)))': 'wrongForm logarithmCoefficient',
      'ln(9sqrt(x)/(x + 5)^2)/ln(3)': 'wrongForm severalLogarithms',
    },
    'ln(11x)': {
      'ln 11x': 'correct',
      'log_e(11x)': 'correct',
      'log(11x)': 'wrong',
    },
  },
);

describeAnswers(
  'expandedLogarithm',
  { requiredForm: 'expandedLogarithm', domainHints: 'positive' },
  {
    '2 + (1/2)log_3(x) - 2log_3(y) - log_3(x + 4)': {
      '2 + 0.5log_3(x) - (2log_3(y) + log_3(x + 4))': 'correct',
      'log_3(9) + log_3(x)/2 - 2log_3(y) - log_3(x + 4)': 'wrongForm unevaluatedLogarithm log_3(9)',
      '2 + log_3(x)/2 - log_3(y^2) - log_3(x + 4)': 'wrongForm powerInLogarithm log_3(y^2)',
      '2 + log_3(x)/2 - log_3(y) - log_3(xy + 4y)': 'wrongForm factorableLogarithm',
    },
    'ln(6) + ln(x)': {
      'ln(2) + ln(3) + ln(x)': 'correct',
      'ln(6x)': 'wrongForm productInLogarithm',
      'ln(x) - ln(1/6)': 'wrongForm quotientInLogarithm',
    },
    '1 + ln(x^2 + 1)': {
      'ln(e) + ln(x^2 + 1)': 'wrongForm',
      'ln(1 + x^2) + 1': 'correct',
    },
    'ln(2x + 4) - ln(y)': {
      'ln(4 + 2x) - ln(y)': 'correct',
      'ln(2) + ln(x + 2) - ln(y)': 'correct',
    },
  },
);
