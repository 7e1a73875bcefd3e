import { createInverse, getDomainStatement, getReducedMatrix } from '..';

// Each step is [relation, correct math, incorrect math].
export default [
  {
    name: 'advanced-inverses',
    item: { answerKind: 'expression' },
    reference: {
      answer: createInverse('x^2 - 10x + 18', { domain: '(-inf, 5]' }),
      givens: ['x = y^2 - 10y + 18'],
      domain: 'y <= 5',
    },
    answer: '5 - sqrt(x + 7)',
    wrongAnswer: '5 + sqrt(x + 7)',
    steps: [
      ['premise', 'x = (y - 5)^2 - 7', 'x = (y - 5)^2 + 18'],
      ['sameSolutions', 'y - 5 = -sqrt(x + 7)', 'y - 5 = sqrt(x + 7)'],
    ],
  },
  {
    name: 'piecewise-functions',
    item: { answerKind: 'number' },
    reference: { answer: 'f(x) = 9', definitions: ['f(x) = piecewise(x^2, x < 0, 5 - x, x >= 0)'] },
    answer: '-3',
    wrongAnswer: '-4',
    steps: [['sameSolutions', 'x^2 = 9 and x < 0 or 5 - x = 9 and x >= 0', 'x^2 = 9 or 5 - x = 9']],
  },
  {
    name: 'composite-function-domains',
    item: { answerKind: 'interval' },
    reference: { answer: getDomainStatement('f(g(x))'), definitions: ['f(x) = sqrt(3 - x)', 'g(x) = sqrt(x + 13)'] },
    answer: '[-13, -4]',
    wrongAnswer: '[-13, 3]',
    steps: [
      ['sameSolutions', 'sqrt(x + 13) <= 3', 'x + 13 <= 9'],
      ['fact', '[-13, inf) ∩ (-inf, -4] = [-13, -4]', '[-13, inf) ∩ (-inf, -4] = (-13, -4]'],
    ],
  },
  {
    name: 'average-rate-of-change',
    item: { answerKind: 'expression' },
    reference: { answer: '(f(x + h) - f(x))/h', definitions: ['f(x) = 3/(x + 2)'] },
    answer: '-3/((x + 2)(x + h + 2))',
    wrongAnswer: '-3/(x + 2)^2',
    steps: [['equalValue', '(3/(x + h + 2) - 3/(x + 2))/h', '(3/(x + 2) + h - 3/(x + 2))/h']],
  },
  {
    name: 'quadratic-form-equations',
    item: { answerKind: 'solutionSet' },
    reference: { answer: '2x^(2/3) + 4 = 9x^(1/3)', definitions: ['u = x^(1/3)'] },
    answer: '{1/8, 64}',
    wrongAnswer: '{1/2, 4}',
    steps: [
      ['sameSolutions', '2u^2 - 9u + 4 = 0', '2u^2 + 9u + 4 = 0'],
      ['sameSolutions', 'x^(1/3) = 1/2 or x^(1/3) = 4', 'x^(1/3) = 4'],
    ],
  },
  {
    name: 'complex-zeros',
    item: { answerKind: 'solutionSet' },
    reference: { answer: 'x^4 - 4x^3 + 4x^2 + 4x - 5 = 0', isComplex: true },
    answer: '{-1, 1, 2 - i, 2 + i}',
    wrongAnswer: '{-1, 1, 2 + i}',
    steps: [
      ['fact', 'overline(2 + i) = 2 - i', 'overline(2 + i) = -2 + i'],
      ['fact', '(x - (2 + i))(x - (2 - i)) = x^2 - 4x + 5', '(x - (2 + i))(x - (2 - i)) = x^2 - 4x + 3'],
      ['sameSolutions', '(x^2 - 4x + 5)(x^2 - 1) = 0', 'x^2 - 1 = 0'],
    ],
  },
  {
    name: 'partial-fractions',
    item: { answerKind: 'solutionSet' },
    reference: { solutions: [{ A: 2, B: 3, C: -1 }] },
    answer: '{(2, 3, -1)}',
    wrongAnswer: '{(2, 3, 1)}',
    steps: [
      [
        'premise',
        '(5x^2 - x + 8)/(x^3 + 4x) = A/x + (Bx + C)/(x^2 + 4)',
        '(5x^2 - x + 8)/(x^3 + 4x) = A/x + B/(x^2 + 4)',
      ],
      ['implication', '5x^2 - x + 8 = A(x^2 + 4) + (Bx + C)x', '5x^2 - x + 8 = Ax + (Bx + C)(x^2 + 4)'],
      ['fact', 'x = 0 => 8 = 4A', 'x = 0 => 8 = A'],
      ['premise', 'system(A + B = 5, C = -1, 4A = 8)', 'system(A + B = 5, C = 1, 4A = 8)'],
      ['conclusion', '(A, B, C) = (2, 3, -1)', 'A = 2, B = 3, C = 1'],
    ],
  },
  {
    name: 'three-variable-systems',
    item: { answerKind: 'solutionSet' },
    reference: { answer: 'system(2x + y - z = -3, x - 3y + 2z = 13, 3x + 2y + z = 2)' },
    answer: '{(1, -2, 3)}',
    wrongAnswer: '{(1, 2, 3)}',
    steps: [
      [
        'sameSolutions',
        'augmented([[2, 1, -1, -3], [1, -3, 2, 13], [3, 2, 1, 2]])',
        'augmented([[2, 1, -1, 3], [1, -3, 2, 13], [3, 2, 1, 2]])',
      ],
      ['implication', 'system(5x - y = 7, 5x + 3y = -1)', 'system(5x - y = 10, 5x + 3y = -1)'],
      ['implication', '4y = -8', '2y = -8'],
    ],
  },
  {
    name: 'row-reduction',
    item: { answerKind: 'matrix' },
    reference: { answer: getReducedMatrix('[[1, 1, 2, 3], [2, 3, 3, 8], [1, 2, 1, 5]]') },
    answer: '[[1, 0, 3, 1], [0, 1, -1, 2], [0, 0, 0, 0]]',
    wrongAnswer: '[[1, 1, 2, 3], [0, 1, -1, 2], [0, 0, 0, 0]]',
    steps: [
      ['premise', '[[1, 1, 2, 3], [2, 3, 3, 8], [1, 2, 1, 5]]', '[[1, 1, 2, 3], [2, 3, 3, 8], [1, 2, 1, 6]]'],
      ['fact', 'R_2 - 2R_1 -> R_2', 'R_2 + 2R_1 -> R_2'],
      ['fact', 'R_3 -> R_3 - R_1', 'R_1 <-> R_3'],
      ['sameSolutions', '[[1, 1, 2, 3], [0, 1, -1, 2], [0, 1, -1, 2]]', '[[1, 1, 2, 3], [0, 1, -1, 8], [0, 1, -1, 2]]'],
      [
        'conclusion',
        'augmented([[1, 0, 3, 1], [0, 1, -1, 2], [0, 0, 0, 0]])',
        'augmented([[1, 1, 2, 3], [0, 1, -1, 2], [0, 0, 0, 0]])',
      ],
    ],
  },
  {
    name: 'inverse-matrices',
    item: { answerKind: 'matrix' },
    reference: { answer: 'A^(-1)', definitions: ['A = [[1, 2, 0], [0, 1, 3], [1, 2, 1]]'] },
    answer: '[[-5, -2, 6], [3, 1, -3], [-1, 0, 1]]',
    wrongAnswer: '[[-5, 3, -1], [-2, 1, 0], [6, -3, 1]]',
    steps: [
      ['fact', 'det(A) = 1', '|A| = -1'],
      ['premise', 'augmented(A, [[1, 0, 0], [0, 1, 0], [0, 0, 1]])', 'augmented(A, A)'],
      [
        'sameSolutions',
        'augmented([[1, 2, 0], [0, 1, 3], [0, 0, 1]], [[1, 0, 0], [0, 1, 0], [-1, 0, 1]])',
        'augmented([[1, 2, 0], [0, 1, 3], [0, 0, 1]], [[1, 0, 0], [0, 1, 0], [0, 0, 1]])',
      ],
      ['conclusion', 'A^(-1) = [[-5, -2, 6], [3, 1, -3], [-1, 0, 1]]', 'A^(-1) = [[1, 2, 0], [0, 1, 3], [1, 2, 1]]'],
    ],
  },
  {
    name: 'determinants',
    item: { answerKind: 'number' },
    reference: { answer: 'system(5x + 2y = 1, 3x - 4y = 7)', unknowns: ['y'], bindings: { D: -26, D_y: 32 } },
    answer: '-16/13',
    wrongAnswer: '9/13',
    steps: [
      ['fact', 'D = det([[5, 2], [3, -4]]) = -26', 'D = -14'],
      ['fact', 'y = D_y/D', 'y = D/D_y'],
      ['conclusion', 'y = -16/13', 'y = 16/13'],
    ],
  },
  {
    name: 'compound-probability',
    item: { answerKind: 'number' },
    reference: { answer: 24 / 45, definitions: ['P(A) = 8/15'] },
    answer: '8/15',
    wrongAnswer: '7/15',
    steps: [
      ['fact', 'C(7, 2) = 7!/(2!5!) = P(7, 2)/2 = 21', 'C(7, 2) = 42'],
      ['fact', 'P(A) = 1 - binom(7, 2)/binom(10, 2)', 'P(A) = binom(7, 2)/binom(10, 2)'],
      ['conclusion', 'P(A) = 8/15', 'P(A) = 7/15'],
    ],
  },
];
