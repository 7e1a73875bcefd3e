import { describeAnswers } from './support/describeAnswers';

describeAnswers(
  'rational expressions',
  {},
  {
    '3 - x/2': {
      '-x/2 + 3': 'correct',
      '(6 - x)/2': 'correct',
      '(x - 6)/(-2)': 'correct',
      '3 - ((x)/(2))': 'correct',
      '3 - 0.5x': 'correct',
      '-(1)/(2)x + 3': 'correct',
      '3 + -x/2': 'correct',
      '3 - x/2 + y - y': 'correct',
      '3 - 2/x': 'wrong',
      '3 - x/2 + 1/10^40': 'wrong',
    },
    '(4x + 1)/(x - 6)': {
      '4 + 25/(x - 6)': 'correct',
      '(4x + 1)(x - 6)^(-1)': 'correct',
      '(4x + 1) ÷ (x - 6)': 'correct',
      '(4x + 1)/(x + 6)': 'wrong',
      '(4x + 1)/(x - x)': 'wrong',
    },
    x: {
      'x^2/x': 'correct',
      'x + 0^2': 'correct',
      'x + z - z': 'wrong unknownVariable z',
      'x + 0^0 - 1': 'wrong',
      'x + 0/0': 'wrong',
    },
  },
);

describeAnswers(
  'labels',
  {},
  {
    '2x + 1': {
      'y = 2x + 1': 'correct',
      'f^(-1)(x) = 2x + 1': 'correct',
      'f^-1(x) = 2x + 1': 'correct',
      'F(X) = 2X + 1': 'correct',
      'f(g(x)) = 2x + 1': 'correct',
      'h(x) = 2x + 1': 'correct',
      '(f ∘ g)(x) = 2x + 1': 'correct',
      'f(x - 3) = 2x + 1': 'correct',
      '2x + 1 = y': 'correct',
      'xy = 2x + 1': 'wrong',
      '2x + 1 = 0': 'wrong expectedExpression',
      '2x, 1': 'wrong expectedExpression',
      '2x ± 1': 'wrong expectedExpression',
    },
  },
);

describeAnswers(
  'letters that also name a function or a constant',
  { variables: ['f', 'r', 'u', 'A'] },
  {
    'fr + fu': {
      'f(r + u)': 'correct',
      'F(R + U)': 'correct',
    },
    'A/r': {
      'a/R': 'correct',
    },
  },
);

describeAnswers(
  'roots and absolute values',
  {},
  {
    'sqrt(x + 4) - 1': {
      '-1 + (x + 4)^(1/2)': 'correct',
      '(x + 4)^0.5 - 1': 'correct',
      '(x + 3)/(sqrt(x + 4) + 1)': 'correct',
      'sqrt(x) + 1': 'wrong',
      'sqrt(x + 3)': 'wrong',
    },
    '((x - 1)/2)^3 + 7': {
      '(x - 1)^3/8 + 7': 'correct',
      'cbrt((x - 1)^9)/8 + 7': 'correct',
      'sqrt((x - 1)^6)/8 + 7': 'wrong',
    },
    '5 - sqrt(x + 7)': {
      '(10 - sqrt(4x + 28))/2': 'correct',
      '5 + sqrt(x + 7)': 'wrong',
      '5 ± sqrt(x + 7)': 'wrong',
    },
    'x + 9': {
      '9 + x(x + |x|)/(x + |x|)': 'wrong',
      '|x + 9|': 'wrong',
      'sqrt((x + 9)^2)': 'wrong',
      'sqrt(x + 9)^2': 'wrong',
      'x + 9 + |x - 5000| + x - 5000': 'wrong',
    },
    '|x - 3|/2 - 2': {
      'abs(3 - x)/2 - 2': 'correct',
      '|x/2 - 3/2| - 2': 'correct',
      '(|x - 3| - 4)/2': 'correct',
      '|x - 7|/2': 'wrong',
    },
    '|3 - 2|x||': {
      '|2|x| - 3|': 'correct',
      'abs(2abs(x) - 3)': 'correct',
      '|3 - 2x|': 'wrong',
    },
    '(x - 20)(x - 20.1)': {
      '|(x - 20)(x - 20.1)|': 'wrong',
    },
    '300 - |x|': {
      '|300 - |x||': 'wrong',
    },
    '1000 - 2^x': {
      '|1000 - 2^x|': 'wrong',
    },
    'x + y + 100': {
      '|x + y + 100|': 'wrong',
    },
    '|xy|': {
      '|x||y|': 'correct',
      xy: 'wrong',
      'x|y|': 'wrong',
    },
    'sqrt(x - 12) + sqrt(y - 40)': {
      '(y - 40)^(1/2) + (x - 12)^(1/2)': 'correct',
      'sqrt(x + y - 52)': 'wrong',
    },
    'sqrt(x/(x - 50))': {
      'sqrt(x)/sqrt(x - 50)': 'wrong',
      'sqrt(1 + 50/(x - 50))': 'correct',
    },
    'sqrt(x^2 + 1) - x': {
      '1/(sqrt(x^2 + 1) + x)': 'correct',
    },
    'x^(2/3)': {
      'cbrt(x)^2': 'correct',
      'x^(4/6)': 'correct',
      'sqrt(x)^(4/3)': 'wrong',
    },
    'sqrt(7x)': {
      'sqrt(7)sqrt(x)': 'correct',
      '2.6457513110645907sqrt(x)': 'wrong',
      '2.646sqrt(x)': 'wrong roundedDecimal',
    },
    '10^12 sqrt(x) + 4': {
      '10^12 sqrt(x) + 5': 'wrong',
    },
    'sqrt(x)/10^12': {
      0: 'wrong',
      'sqrt(x)/10^13': 'wrong',
    },
  },
);

describeAnswers(
  'exponentials and logarithms',
  {},
  {
    '12(1/3)^x': {
      '12 * 3^(-x)': 'correct',
      '12/3^x': 'correct',
      '4 * 3^(1 - x)': 'correct',
      '12(((1)/(3)))^(x)': 'correct',
      '4^x': 'wrong',
      '12(0.33)^x': 'wrong roundedDecimal',
    },
    '7^x': {
      '49^(x/2)': 'correct',
      'e^(x ln(7))': 'correct',
      '7x': 'wrong',
      'x^7': 'wrong',
      '7^x + 10^(-15)': 'wrong',
    },
    '2^(x + 1) + 1': {
      '(2^x + 1)^2 - 4^x': 'correct',
    },
    'ln(2)': {
      'ln(2x) - ln(x)': 'correct',
    },
    'log_2(x - 6)': {
      'log(x - 6)/log(2)': 'correct',
      'log_2(6 - x)': 'wrong',
      'log_1(x - 6)': 'wrong',
      'log_(-2)(x - 6)': 'wrong',
    },
  },
);

describeAnswers(
  'sequences',
  { variables: ['n'], domainHints: 'positiveInteger' },
  {
    '250(2/5)^(n - 1)': {
      'a_n = 625(0.4)^n': 'correct',
      'a_(n) = 250 * 2^(n - 1)/5^(n - 1)': 'correct',
      '625(5/2)^(-n)': 'correct',
      '100^(n - 1)': 'wrong',
    },
    '5(-3)^(n - 1)': {
      '-(5/3)(-3)^n': 'correct',
      '5(-1)^(n - 1)3^(n - 1)': 'correct',
      '5(-3^(n - 1))': 'wrong',
      '5 * 3^(n - 1)': 'wrong',
    },
    '8(-1/2)^(n - 1)': {
      '(-2)^(4 - n)(-1)': 'correct',
      '-16(-0.5)^n': 'correct',
      '2^(4 - n)': 'wrong',
    },
    'n!': {
      'n(n - 1)!': 'correct',
      'n(n - 1)(n - 2)!': 'wrong',
    },
    '30 - n': {
      '|30 - n|': 'wrong',
    },
  },
);

describeAnswers(
  'constants',
  { answerKind: 'number', variables: [] },
  {
    'log_7(30)': {
      'ln(30)/ln(7)': 'correct',
      'log(30)/log(7)': 'correct',
      '1/log_30(7)': 'correct',
      'log_7(5) + log_7(6)': 'correct',
      'log_49(900)': 'correct',
      'ln(30/7)': 'wrong',
      1.748: 'wrong roundedDecimal',
    },
    'sqrt(7)': {
      2.6457513110645907: 'wrong',
      'sqrt(7) + 1/10^30': 'wrong',
      'nthRoot(49, 4)': 'correct',
      '7^0.5': 'correct',
      2.64: 'wrong roundedDecimal',
    },
    'sqrt(2) + sqrt(3)': {
      'sqrt(5 + 2sqrt(6))': 'correct',
      '1/(sqrt(3) - sqrt(2))': 'correct',
      'sqrt(5)': 'wrong',
    },
    '-12': {
      'sqrt(-6)sqrt(-24)': 'correct',
      '-12 = x': 'correct',
      '3(-64)^(1/3)': 'correct',
      'sqrt((-6)(-24))': 'wrong',
    },
    5: {
      '|3 + 4i|': 'correct',
      'e^(ln(5))': 'correct',
      '5!/4!': 'correct',
      '500%': 'correct',
      '(-5)!': 'wrong',
      '5, 5': 'wrong expectedNumber',
      '∞': 'wrong',
    },
    '1/3': {
      '0.333...': 'correct',
      0.3: 'wrong roundedDecimal',
      '0.3333333333333333333333': 'wrong',
    },
    pi: {
      '22/7': 'wrong',
      3.14: 'wrong roundedDecimal',
      3.141592653589793: 'wrong',
    },
    0: {
      '2^(-99999)': 'wrong',
      '1/10^400': 'wrong',
      'ln(1)': 'correct',
      'sqrt(2)^2 - 2': 'correct',
    },
  },
);
