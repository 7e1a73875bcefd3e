import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'rectangular',
  { requiredForm: 'rectangular', variables: [] },
  {
    '7 - 4i': {
      '-4i + 7': 'correct',
      '7 + (-4)i': 'correct',
      '7 - 4I': 'correct',
      '(7) - (4i)': 'correct',
      '(8 + 14i)/(2i)': 'wrongForm imaginaryDenominator (8 + 14i)/(2i)',
      '(14 - 8i)/2': 'wrongForm unseparatedParts',
      '7 - i - 3i': 'wrongForm likeTerms',
      '7 + 4i^3': 'wrongForm powerOfImaginaryUnit i^3',
      '7 - sqrt(-16)': 'wrongForm negativeRadicand',
      'i(-4 - 7i)': 'wrongForm',
      '7 - 8i/2': 'wrongForm',
      '-(4i - 7)': 'wrongForm',
    },
    '-i': {
      '0 - 1i': 'correct',
      '-1i': 'correct',
      'i^47': 'wrongForm',
      '1/i': 'wrongForm',
    },
    '-12': {
      '-12 + 0i': 'correct',
      '12i^2': 'wrongForm',
      '12ii': 'wrongForm',
      'sqrt(-6)sqrt(-24)': 'wrongForm',
    },
    '9 + sqrt(3)i': {
      '9 + i sqrt(3)': 'correct',
      '9 + 5sqrt(3)i - 4sqrt(3)i': 'wrongForm',
      '9 + 3i/sqrt(3)': 'wrongForm',
    },
    '2 + 4i': {
      '2(1 + 2i)': 'wrongForm',
      '(1 + i)^2 + 2 + 2i': 'wrongForm',
    },
    '1 + (1 + sqrt(2))i': {
      '1 + (1 + sqrt(2))i': 'correct',
      '1 + i + sqrt(2)i': 'correct',
    },
  },
);
