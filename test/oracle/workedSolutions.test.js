import { isValidStep, matchesReference } from '.';
import basicCases from './cases/basic';
import intermediateCases from './cases/intermediate';
import universityCases from './cases/university';

describe.each([...basicCases, ...intermediateCases, ...universityCases])('$name', (workedCase) => {
  const { item, reference, answer, wrongAnswer } = workedCase;
  const steps = workedCase.steps.map(([relation, math]) => ({ relation, math }));

  test('accepts the correct answer', () => {
    expect(matchesReference(answer, item, reference)).toBe(true);
  });

  test('rejects a wrong answer', () => {
    expect(matchesReference(wrongAnswer, item, reference)).toBe(false);
  });

  test('accepts each correct step', () => {
    expect(steps.filter((_, index) => !isValidStep(steps, index, item, reference))).toEqual([]);
  });

  test('rejects each incorrect step', () => {
    const acceptedSteps = workedCase.steps.filter(([relation, , math], index) =>
      isValidStep(steps.with(index, { relation, math }), index, item, reference),
    );
    expect(acceptedSteps).toEqual([]);
  });
});
