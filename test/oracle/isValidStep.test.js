import { isValidStep } from '.';

const NUMBER_ITEM = { answerKind: 'number' };
const EXPRESSION_ITEM = { answerKind: 'expression' };

const checkStep = (relation, math, item, reference) => isValidStep([{ relation, math }], 0, item, reference);

test('names the unbound variable of a fact', () => {
  expect(() => checkStep('fact', 'D = 25', NUMBER_ITEM, { answer: 5 })).toThrow('Unbound D');
});

test('prefers the result of verifyStep', () => {
  expect(checkStep('fact', '1 = 1', NUMBER_ITEM, { answer: 5, verifyStep: () => false })).toBe(false);
});

test('applies the default check when verifyStep returns undefined', () => {
  expect(checkStep('fact', '1 = 1', NUMBER_ITEM, { answer: 5, verifyStep: () => undefined })).toBe(true);
});

test('rejects an equal value on a narrower domain', () => {
  expect(checkStep('equalValue', 'sqrt(x)^2', EXPRESSION_ITEM, { answer: 'x' })).toBe(false);
});

test('compares only positive values under the positive domain hint', () => {
  const item = { ...EXPRESSION_ITEM, domainHints: 'positive' };
  expect(checkStep('equalValue', '2x^3 y sqrt(11x)', item, { answer: 'sqrt(44x^7y^2)' })).toBe(true);
});

test('rejects a false fact about a problem without solutions', () => {
  expect(checkStep('fact', '2(x + 1) = 2x + 1', { answerKind: 'solutionSet' }, { answer: 'x = x + 1' })).toBe(false);
});

test('compares negative solutions of a variable that is not an index under the positiveInteger domain hint', () => {
  const item = { ...EXPRESSION_ITEM, domainHints: 'positiveInteger' };
  const steps = [
    { relation: 'premise', math: 'r^3 = -27' },
    { relation: 'sameSolutions', math: 'r = -9' },
  ];
  expect(isValidStep(steps, 1, item, { answer: '(-3)^n', bindings: { r: -3 } })).toBe(false);
});
