import { getKeypadPages } from '../../src/editor';
import { EXPRESSION_ITEM, MATRIX_ITEM } from './editorHelpers';

const REQUIRED_KEY_IDS = [
  ...'0123456789xyie',
  ...['plus', 'minus', 'times', 'divide', 'power', 'sqrt', 'nthRoot', 'fraction', 'log', 'logBase', 'ln', 'abs'],
  ...['leftParenthesis', 'rightParenthesis', 'leftBracket', 'rightBracket', 'leftBrace', 'rightBrace'],
  ...['equals', 'less', 'greater', 'lessEqual', 'greaterEqual', 'decimal', 'separator', 'factorial'],
  ...['infinity', 'union', 'plusMinus', 'emptySet', 'reals', 'left', 'right', 'backspace'],
];

const ITEMS = [
  EXPRESSION_ITEM,
  MATRIX_ITEM,
  { answerKind: 'expression', requiredForm: 'any', variables: ['a', 'm', 'x'], keys: ['ln'] },
  { answerKind: 'expression', requiredForm: 'rectangular', variables: [] },
  { answerKind: 'equation', requiredForm: 'standard', variables: ['x', 'y'] },
  { answerKind: 'solutionSet', requiredForm: 'any', variables: ['x'], keys: ['ln', 'log', 'logBase', 'e', 'i'] },
  { answerKind: 'interval', requiredForm: 'interval', variables: ['x'] },
  { answerKind: 'number', requiredForm: 'simplified', variables: [] },
];

describe.each([false, true])('with isCompact %s', (isCompact) => {
  test.each(ITEMS)('each $answerKind page is a full 6 by 5 grid of distinct keys', (item) => {
    for (const page of getKeypadPages(item, { isCompact })) {
      expect(page.map((row) => row.length)).toEqual([6, 6, 6, 6, 6]);
      expect(new Set(page.flat().filter(Boolean)).size).toBe(30);
    }
  });

  test.each(ITEMS)('the $answerKind pages hold every required key and variable', (item) => {
    const keyIds = getKeypadPages(item, { isCompact }).flat(2);
    expect(keyIds).toEqual(expect.arrayContaining([...REQUIRED_KEY_IDS, ...(item.variables ?? [])]));
  });
});

test('the first two variables take the left column', () => {
  const [firstPage] = getKeypadPages({ ...EXPRESSION_ITEM, variables: ['a', 'b'] });
  expect([firstPage[1][0], firstPage[2][0]]).toEqual(['a', 'b']);
});

test("the top row starts with the item's keys and then its further variables", () => {
  const [[topRow]] = getKeypadPages({ ...EXPRESSION_ITEM, variables: ['x', 'y', 'z'], keys: ['ln', 'e'] });
  expect(topRow.slice(0, 3)).toEqual(['ln', 'e', 'z']);
});

test('both compact pages hold Check', () => {
  const pages = getKeypadPages(EXPRESSION_ITEM, { isCompact: true });
  expect(pages.map((page) => page[4][5])).toEqual(['check', 'check']);
});

test('the pages do not depend on the expected answer', () => {
  const item = { answerKind: 'solutionSet', requiredForm: 'any', variables: ['x'] };
  expect(getKeypadPages({ ...item, expected: '{}' })).toEqual(getKeypadPages({ ...item, expected: '{2i, -2i}' }));
});
