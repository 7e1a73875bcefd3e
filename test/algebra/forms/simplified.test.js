import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'simplified rational expressions',
  { requiredForm: 'simplified', variables: ['x', 'y', 'h'] },
  {
    '-(x + 3)/2': {
      '(x + 3)/(-2)': 'correct',
      '(-x - 3)/2': 'correct',
      '-x/2 - 3/2': 'correct',
      '-((x + 3)/(2))': 'correct',
      '-0.5(x + 3)': 'correct',
      '-(1/2)(x + 3)': 'correct',
      '-(2x + 6)/4': 'wrongForm notLowestTerms (2x + 6)/4 and 2',
    },
    '2(x + 7)/(3x)': {
      '(2x + 14)/(3x)': 'correct',
      '2/3 + 14/(3x)': 'correct',
      '(2/3)((x + 7)/x)': 'correct',
      '(6x + 42)/(9x)': 'wrongForm',
      '(2x^2 + 14x)/(3x^2)': 'wrongForm uncanceledFactor',
    },
    '(x - 7)/(x + 2)': {
      '1 - 9/(x + 2)': 'correct',
      '-(7 - x)/(x + 2)': 'correct',
      '(7 - x)/(-x - 2)': 'correct',
      'x/(x + 2) - 7/(x + 2)': 'wrongForm separateFractions',
      '((x - 7)(x + 7))/((x + 2)(x + 7))': 'wrongForm',
      '(1 - 7/x)/(1 + 2/x)': 'wrongForm complexFraction',
      '(x - 7)(x + 2)^(-1)': 'wrongForm negativeExponent (x + 2)^(-1)',
    },
    '(2x + 1)/(x + 1)': {
      '1 + x/(x + 1)': 'wrongForm separateFractions',
    },
    '-1': {
      '(x - 4)/(4 - x)': 'wrongForm',
    },
    '-5/(2x + 5)': {
      '(15 - 5x)/(2x^2 - x - 15)': 'wrongForm',
      '5/(-2x - 5)': 'correct',
      '(-5)/(2x + 5)': 'correct',
    },
    '(x - y)/(x + 2y)': {
      '(x^2 - y^2)/(x^2 + 3xy + 2y^2)': 'wrongForm',
    },
    '(x + 1)/(x - 1)^2': {
      '(x + 1)/((x - 1)(x - 1))': 'correct',
      '(x + 1)/(x^2 - 2x + 1)': 'correct',
      '((x + 1)/(x - 1))(1/(x - 1))': 'wrongForm',
    },
    '(3x + 32)/((x - 1)(x + 6))': {
      '5/(x - 1) - 2/(x + 6)': 'wrongForm',
      '(5(x + 6) - 2(x - 1))/((x - 1)(x + 6))': 'wrongForm',
    },
    '-3/((x + 2)(x + h + 2))': {
      '-3/(x^2 + xh + 4x + 2h + 4)': 'correct',
      '-3h/(h(x + 2)(x + h + 2))': 'wrongForm',
    },
    '8x + 4h - 1': {
      '4h - 1 + 8x': 'correct',
      '4(2x + h) - 1': 'wrongForm',
      '8x + 4h - 1 + 0': 'wrongForm',
    },
    '20/(3x^2)': {
      '(4x/9)(15/x^3)': 'wrongForm',
      '(20/3)/x^2': 'wrongForm complexFraction',
      '20x^(-2)/3': 'wrongForm',
    },
    'x^4y^6/9': {
      '(1/9)x^4y^6': 'correct',
      '((x^(4)y^(6))/(9))': 'correct',
      '(x^2y^3)^2/9': 'wrongForm unappliedExponent',
      'x^4y^6/3^2': 'wrongForm',
    },
    '7/y^4': {
      '7x^0/y^4': 'wrongForm',
      '7y/y^5': 'wrongForm',
    },
    x: {
      '1x': 'wrongForm',
      'x^1': 'wrongForm',
      'x/1': 'wrongForm',
      '-(-x)': 'wrongForm repeatedMinus',
    },
  },
);

describeAnswers(
  'simplified radicals',
  { requiredForm: 'simplified', domainHints: 'positive' },
  {
    '3sqrt(x)': {
      '3x^(1/2)': 'correct',
      '3x^0.5': 'correct',
      'sqrt(9x)': 'wrongForm perfectPowerInRadical sqrt(9x)',
      '(9x)^(1/2)': 'wrongForm',
      '3x/sqrt(x)': 'wrongForm radicalInDenominator 3x/sqrt(x)',
      '3nthRoot(x^2, 4)': 'wrongForm reducibleIndex',
    },
    '2x^3 sqrt(11x)': {
      '2sqrt(11x)x^3': 'correct',
      '2sqrt(11)x^(7/2)': 'correct',
      '2sqrt(11x^7)': 'wrongForm',
      'x^3 sqrt(44x)': 'wrongForm',
      '2x^3 sqrt(11)sqrt(x)': 'wrongForm separateRadicals',
    },
    '-2xy^3 cbrt(7x^2)': {
      '-2y^3x cbrt(7x^2)': 'correct',
      '-2x cbrt(7x^2y^9)': 'wrongForm',
      '-2xy^3 cbrt(7x^2)cbrt(1)': 'wrongForm',
    },
    '27x^(11/2)': {
      '27x^5 sqrt(x)': 'correct',
      '27x^6/x^(1/2)': 'wrongForm',
      '27sqrt(x^11)': 'wrongForm',
      '81^(3/4)x^(11/2)': 'wrongForm',
    },
    '1/x^(1/3)': {
      '1/x^(1/3)': 'correct',
      'cbrt(x^2)/x': 'correct',
      'x^(-1/3)': 'wrongForm',
    },
    'x + 1': {
      'sqrt(x^2 + 2x + 1)': 'wrongForm',
      '0.5(2x^2 - 2)/(x - 1)': 'wrongForm',
      '(0.5x + 0.5)/0.5': 'wrongForm',
    },
    'x - 1': {
      '(x^(1/2) + 1)(x^(1/2) - 1)': 'wrongForm',
    },
    'sqrt(x) - 1': {
      'x^(1/2) - 1': 'correct',
      '(x - 1)/(x^(1/2) + 1)': 'wrongForm',
    },
    'x^(5/6)': {
      'nthRoot(x^5, 6)': 'correct',
      'sqrt(x)cbrt(x)': 'wrongForm',
      'x^(1/3)sqrt(x)': 'wrongForm',
    },
    'x^(1/4)': {
      'sqrt(sqrt(x))': 'wrongForm',
    },
    '0.5/x': {
      '0.5/x': 'correct',
      '1/(2x)': 'correct',
    },
    '2sqrt(x + 1)': {
      'sqrt(4x + 4)': 'wrongForm',
    },
    '(3 + sqrt(7))/2': {
      '3/2 + sqrt(7)/2': 'correct',
      '(1/2)(3 + sqrt(7))': 'correct',
      '(6 + 2sqrt(7))/4': 'wrongForm',
      '1/(3 - sqrt(7))': 'wrongForm',
      '3/2 + sqrt(7/4)': 'wrongForm fractionInRadical',
    },
    '2cbrt(5)': {
      '2 * 5^(1/3)': 'correct',
      '10/cbrt(25)': 'wrongForm',
      '10/5^(2/3)': 'wrongForm',
      '40^(1/3)': 'wrongForm',
    },
    'sqrt(2) + sqrt(6)': {
      'sqrt(2)(1 + sqrt(3))': 'wrongForm',
      'sqrt(8 + 4sqrt(3))': 'wrongForm',
    },
    '7 + 4sqrt(3)': {
      '(2 + sqrt(3))^2': 'wrongForm',
      '4 + 4sqrt(3) + 3': 'wrongForm',
    },
  },
);

describeAnswers(
  'simplified numbers',
  { answerKind: 'number', requiredForm: 'simplified', variables: [] },
  {
    '5/3': {
      '((5)/(3))': 'correct',
      '+5/3': 'correct',
      '1 + 2/3': 'wrongForm',
      'log_8(32)': 'wrongForm',
      'ln(32)/ln(8)': 'wrongForm',
      '(-5)/(-3)': 'wrongForm',
      '2.5/1.5': 'wrongForm decimalInFraction',
      '(5/6)2': 'wrongForm',
      '(5/2)/(3/2)': 'wrongForm',
    },
    '211/990': {
      '0.2131313...': 'wrongForm repeatingDecimal',
    },
    120: {
      '5!': 'wrongForm',
      '120.0': 'correct',
      '120/1': 'wrongForm',
      '1.2 * 10^2': 'wrongForm',
      'sqrt(14400)': 'wrongForm',
      '240 * 0.5': 'wrongForm',
    },
    1: {
      'ln(e)': 'wrongForm',
      '2^0': 'wrongForm',
      '1/1': 'wrongForm',
      'log(2) + log(5)': 'wrongForm',
      'pi/pi': 'wrongForm',
      'i^4': 'wrongForm',
    },
    0: {
      0: 'correct',
      '-0': 'correct',
      '0/5': 'wrongForm',
      '3 - 3': 'wrongForm',
      '0 * 4': 'wrongForm',
      'ln(6) - ln(2) - ln(3)': 'wrongForm',
    },
    '3/10': {
      0.3: 'correct',
      '.30': 'correct',
      '0.6/2': 'wrongForm',
      '1.5/5': 'wrongForm',
    },
  },
);
