import { describeAnswers } from '../support/describeAnswers';

describeAnswers(
  'factored',
  { requiredForm: 'factored', variables: ['x', 'y', 'z'] },
  {
    '2(x + 2)(x + 3)': {
      '(2x + 4)(x + 3)': 'wrongForm commonFactor 2x + 4',
      '((2x + 4))((x + 3))': 'wrongForm commonFactor 2x + 4',
      '2(x^(2) + 5x + 6)': 'wrongForm reducibleFactor x^2 + 5x + 6',
      '2x^2 + 10x + 12': 'wrongForm notFactored 2x^2 + 10x + 12',
      '(x + 2)(x + 3)2': 'correct',
      '(2((x + 2)(x + 3)))': 'correct',
      '2(-x - 2)(-x - 3)': 'correct',
      '2(x + 1 + 1)(x + 3)': 'wrongForm unfinishedArithmetic 1 + 1',
      '4(x/2 + 1)(x + 3)': 'wrongForm nonIntegerFactor x/2 + 1',
      '2(x + 2)(x + 3)x/x': 'wrongForm',
      '2(x + 2)(x + 3) + 0': 'wrongForm',
      '2(x + 2)(x + 3)(x + 1)^0': 'wrongForm',
    },
    '-(1/2)(x - 1)^3(x + 2)': {
      '-(x - 1)^3(x + 2)/2': 'correct',
      '-0.5(x + 2)(x - 1)^3': 'correct',
      '((-1)/(2))(x - 1)^(3)(x + 2)': 'correct',
      '(1 - x)^3(x + 2)/2': 'correct',
      'f(x) = -1/2(x - 1)(x - 1)^2(x + 2)': 'correct',
      '((x - 1)^3(x + 2))/(-2)': 'correct',
      '-(1/2)(x^2 - 2x + 1)(x - 1)(x + 2)': 'wrongForm',
    },
    '(x + 1)^2(x - 1)^2': {
      '((x + 1)(x - 1))^2': 'correct',
      '(x^2 - 1)^2': 'wrongForm reducibleFactor x^2 - 1',
    },
    '(x^2 + 2x + 2)(x^2 - 2x + 2)': {
      'x^4 + 4': 'wrongForm',
      '1(x^4 + 4)': 'wrongForm',
      '(x^2 - 2x + 2)(x^2 + 2x + 2)': 'correct',
      '(x^2 + 2i)(x^2 - 2i)': 'wrongForm',
    },
    '3(x^2 + 2)(x^2 + 3)': {
      '3(x^4 + 5x^2 + 6)': 'wrongForm reducibleFactor',
    },
    '3(x^2 + x + 1)': {
      '3(1 + x + x^2)': 'correct',
      '3(x(x + 1) + 1)': 'wrongForm',
    },
    'x^2 + x + 1': {
      'x^2 + x + 1': 'correct',
    },
    '2(x^4 + 1)': {
      '2(x^4 + 1)': 'correct',
    },
    '2(x^4 - 10x^2 + 1)': {
      '2(x^4 - 10x^2 + 1)': 'correct',
    },
    '2(x^6 + x^3 + 1)': {
      '2(x^6 + x^3 + 1)': 'correct',
    },
    '2(x^3 + 2)(x^3 + 3)': {
      '2(x^6 + 5x^3 + 6)': 'wrongForm',
    },
    '2(x^2 + x + 1)(x^3 - x^2 + 1)': {
      '2(x^5 + x + 1)': 'wrongForm',
    },
    '2(x^2 + 1)^2': {
      '2(x^4 + 2x^2 + 1)': 'wrongForm',
    },
    '5(x^2 - 2)': {
      '5(x - sqrt(2))(x + sqrt(2))': 'wrongForm',
    },
    '2(4x + 3y)(16x^2 - 12xy + 9y^2)': {
      '2(64x^3 + 27y^3)': 'wrongForm',
      '2(9y^2 - 12xy + 16x^2)(3y + 4x)': 'correct',
    },
    '2(x^2 + 2xy + 2y^2)(x^2 - 2xy + 2y^2)': {
      '2(x^4 + 4y^4)': 'wrongForm',
    },
    '2(x^2 + y^2)(x^4 - x^2y^2 + y^4)': {
      '2(x^6 + y^6)': 'wrongForm',
      '2(x^4 - x^2y^2 + y^4)(x^2 + y^2)': 'correct',
    },
    '2(9x^2 + 25y^2)(81x^4 - 225x^2y^2 + 625y^4)': {
      '2(729x^6 + 15625y^6)': 'wrongForm',
    },
    '2(x + 3)(y - 5)': {
      '2(xy - 5x + 3y - 15)': 'wrongForm',
    },
    '2(x + y + z)(x^2 + y^2 + z^2 - xy - yz - xz)': {
      '2(x^3 + y^3 + z^3 - 3xyz)': 'wrongForm',
      '2(x^2 + y^2 + z^2 - xy - yz - xz)(x + y + z)': 'correct',
    },
    '2(x^2 - y^3)': {
      '2(x^2 - y^3)': 'correct',
    },
    '2(xy - z)(xy + z)': {
      '2(x^2y^2 - z^2)': 'wrongForm',
    },
    '6x^2y(3x - 5y + 1)': {
      '6xy(3x^2 - 5xy + x)': 'wrongForm commonFactor',
      '-6yx^2(5y - 3x - 1)': 'correct',
    },
    '2(x - 3)(x - 2)(x + 2)(x^2 + 4)': {
      '2(x - 3)(x^4 - 16)': 'wrongForm',
      '2(x - 3)(x + 2)(x^3 - 2x^2 + 4x - 8)': 'wrongForm',
    },
  },
);
