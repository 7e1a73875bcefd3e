import { areEquivalent } from '../algebra';
import { createSectionMessage } from './toolkit';

/** Flattens steps and leaves out those that are absent or that repeat the line before them. */
function tidySteps(steps, prompt) {
  const presentSteps = steps.flat(Infinity).filter(Boolean);
  const promptLine = prompt.math[prompt.math.length - 1];
  return presentSteps.filter(
    (step, index) => step.figure || step.math !== (index === 0 ? promptLine : presentSteps[index - 1].math),
  );
}

/** Solves problem while making the mistakes named in mistakeNames. Returns null if they lead to no answer. */
export function solveWithMistakes(problem, mistakeNames) {
  const solution = problem.solve((name) => mistakeNames.includes(name));
  return solution && { ...solution, steps: tidySteps(solution.steps, problem.prompt) };
}

/**
 * Solves problem correctly, and lists as mistakes each one that its solve function asked about on the way.
 * A mistake is borrowed when it belongs to shared steps instead of topicId. Returns null if solve rejects the problem.
 */
export function solveCorrectly(problem, topicId) {
  const isFromSharedSteps = (name) => name.includes(':') && !name.startsWith(`${topicId}:`);
  const mistakes = [];
  const solution = problem.solve((name, values) => {
    if (!mistakes.some((mistake) => mistake.name === name)) {
      mistakes.push({
        name,
        isBorrowed: isFromSharedSteps(name),
        explanation: createSectionMessage('mistakes', name, values),
      });
    }
    return false;
  });
  return solution && { answer: solution.answer, steps: tidySteps(solution.steps, problem.prompt), mistakes };
}

/** Whether two answers mean the same under answerFormat ({ answerKind, variables, domainHints }). */
export function areSameAnswer(first, second, answerFormat) {
  return first === second || (answerFormat.answerKind !== 'choice' && areEquivalent(first, second, answerFormat));
}
