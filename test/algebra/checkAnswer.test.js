import { checkAnswer } from '../../src/algebra';
import { createI18n } from '../../src/locales';
import { expectReadableHint } from './support/describeAnswers';

const ITEM = { answerKind: 'expression', requiredForm: 'factored', expected: '2(x + 2)(x + 3)', variables: ['x'] };

const checkInput = (input, itemFields) => checkAnswer(input, { ...ITEM, ...itemFields }, { language: 'en' });

describe('hint titles', () => {
  test.each([
    ['(x + 2', 'factored', "Can't read this, check parentheses"],
    ['2x^2 + 10x + 12', 'factored', 'Equal, but not factored'],
    ['(2x + 4)(x + 3)', 'factored', 'Equal, but not fully factored'],
    ['2x^2 + 4x + 6x + 12', 'expanded', 'Combine like terms'],
  ])('%s as %s is titled "%s"', (input, requiredForm, title) => {
    const { hint } = checkInput(input, { requiredForm });

    expect(createI18n('en').t(`hints:${hint.code}.title`)).toBe(title);
  });
});

describe('refused input', () => {
  test.each([
    ['empty', ' '],
    ['unbalanced', '(x + 2))'],
    ['incomplete', '((x)/())'],
    ['unknownCharacter', 'import("fs")'],
    ['tooLong', '1'.repeat(100000)],
    ['tooDeep', `${'('.repeat(21)}x${')'.repeat(21)}`],
    ['tooManySigns', '±1'.repeat(40)],
  ])('is a parseError with the hint %s', (code, input) => {
    const { result, hint } = checkInput(input);

    expect([result, hint.code]).toEqual(['parseError', code]);
    expectReadableHint(hint);
  });
});

describe('costly input', () => {
  test.each([
    '9^9^9^9',
    '(x + 1)^9999',
    '999999!',
    `9${'!'.repeat(190)}`,
    '((x^5000)^5000)^5000',
    'nthRoot(2, 10^400)',
    `sqrt(${'7'.repeat(150)})`,
    'x^(1/10^400)',
  ])('%s is wrong', (input) => {
    expect(checkInput(input).result).toBe('wrong');
  });
});

describe('a copy of the prompt', () => {
  const itemFields = { requiredForm: 'simplified', expected: '(3x + 2)/x', prompt: { math: ['3 + 2/x'] } };

  test('is wrongForm even if it meets the form', () => {
    expect(checkInput('3 + ((2)/(x))', itemFields).hint.code).toBe('copiedPrompt');
  });

  test('is correct if the prompt already is the expected answer', () => {
    expect(checkInput('3 + 2/x', { ...itemFields, expected: '3 + 2/x' }).result).toBe('correct');
  });
});

test('an equation may omit the left side that the answer field shows', () => {
  const itemFields = { answerKind: 'equation', requiredForm: 'slopeIntercept', expected: 'y = 2x', answerPrefix: 'y' };

  expect(checkInput('2x', itemFields).result).toBe('correct');
});

test('the verdict does not read the random source', () => {
  const random = jest.fn();

  checkAnswer('|x + 9|', { ...ITEM, expected: 'x + 9' }, { language: 'en', random });

  expect(random).not.toHaveBeenCalled();
});

test('an expected answer of another kind throws an error that names it', () => {
  expect(() => checkInput('2', { expected: '{2}' })).toThrow('item.expected "{2}"');
});
