import { solveMultistep } from '../../src/exercises/steps/multistepLinear';
import { createGroup, createLinearTerms, createQuotient, createTerm } from '../../src/exercises/steps/terms';

function getStepLines(definition, mistakeName) {
  return solveMultistep(definition, (name) => name === mistakeName).steps.map((step) => step.math);
}

describe('solveMultistep', () => {
  it('keeps a subtracted numerator in parentheses when it clears denominators', () => {
    const left = [createQuotient(createLinearTerms(1, 5), 4), createQuotient(createLinearTerms(1, -1), -6)];
    expect(getStepLines({ left, right: [createTerm(2)] })).toContain('3(x + 5) - 2(x - 1) = 24');
  });

  it('scales every term by the power of ten that the longest decimal needs', () => {
    const definition = { left: createLinearTerms(0.25, 1), right: createLinearTerms(0.5) };
    expect(getStepLines(definition)[0]).toBe('25x + 100 = 50x');
  });

  it('applies a distribution mistake to one group only', () => {
    const definition = {
      left: [createGroup(5, createLinearTerms(1, 2))],
      right: [createGroup(3, createLinearTerms(1, 4))],
    };
    expect(getStepLines(definition, 'terms:mistakes.multiplyFirstTermOnly')[0]).toBe('5x + 2 = 3x + 12');
  });

  it('shows a mistaken sum of like terms in the sentence of its step too', () => {
    const definition = { left: [createTerm(5, 'x'), createTerm(-2, 'x')], right: [createTerm(21)] };
    const { steps } = solveMultistep(definition, (name) => name === 'terms:mistakes.dropTermSign');
    expect(steps[0].text.values.firstSum).toBe('5x - 2x = 7x');
  });
});
