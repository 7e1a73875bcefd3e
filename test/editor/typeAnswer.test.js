import { typeAnswer } from '../support/typeAnswer';

const createItem = (answerKind, requiredForm, expected) => ({
  answerKind,
  requiredForm,
  expected,
  variables: ['x', 'y'],
});

test.each([
  ['expression', 'factored', '-2(x + 3)^2(x - 4y)'],
  ['expression', 'simplified', '(x + 1)/(2x^3 - 5)'],
  ['expression', 'simplified', '3cbrt(7x^2)/5'],
  ['expression', 'any', '5(2/3)^(1 - x)'],
  ['expression', 'any', '3 * 2^(x - 1)'],
  ['expression', 'rectangular', '2/5 - (3/5)i'],
  ['expression', 'singleLogarithm', 'log_3(x^2/(x + 4))'],
  ['equation', 'standard', '(x - 2)^2/9 - y^2/4 = 1'],
  ['interval', 'interval', '(-inf, -1/2] U {1} U (3 + sqrt(7), inf)'],
  ['interval', 'interval', '{}'],
  ['solutionSet', 'any', 'R'],
  ['number', 'simplified', '-2.75'],
  ['matrix', 'simplified', '[[1/2, -2], [0, 4]]'],
])('the first page types the %s/%s answer %s', (answerKind, requiredForm, expected) => {
  const item = createItem(answerKind, requiredForm, expected);
  expect(typeAnswer(expected, item)).toEqual({ text: expected, usesSecondPage: false });
});

test('a solution set is typed without braces', () => {
  expect(typeAnswer('{(1, 2), (-3, 1/2)}', createItem('solutionSet', 'any')).text).toBe('(1, 2), (-3, 1/2)');
});

test('a key of the second page is reported', () => {
  expect(typeAnswer('x!', createItem('expression', 'any')).usesSecondPage).toBe(true);
});

test('a key that is on neither page throws', () => {
  expect(() => typeAnswer('2k', createItem('expression', 'any'))).toThrow('key "k" is on neither keypad page');
});
