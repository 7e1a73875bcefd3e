import { areSameAnswer, solveWithMistakes } from '../solutions';
import { createCard, drawMultistepProblem, getCardSteps, MIN_CARD_COUNT, needsSentences } from './cards';

const BORROWED_MISTAKE_PROBABILITY = 0.6;

/** Returns the steps that mistake leads to and the index of the first wrong one, or null if it cannot be shown. */
function createFlawedSolution(problem, solution, mistake, answerFormat) {
  const flawed = solveWithMistakes(problem, [mistake.name]);
  if (!flawed || areSameAnswer(flawed.answer, solution.answer, answerFormat)) return null;
  const steps = getCardSteps(flawed.steps);
  const correctSteps = getCardSteps(solution.steps);
  const errorStepIndex = steps.findIndex((step, index) => step.math !== correctSteps[index]?.math);
  const correctStep = correctSteps[errorStepIndex];
  if (steps.length < MIN_CARD_COUNT || !correctStep) return null;
  return { steps, errorStepIndex, correctStep, explanation: mistake.explanation };
}

/** Returns the fields of a Find error item, or null. */
export function createErrorFields(request) {
  const { answerFormat, random } = request;
  return drawMultistepProblem(request, (problem, solution) => {
    const createCandidates = (mistakes) =>
      mistakes.map((mistake) => createFlawedSolution(problem, solution, mistake, answerFormat)).filter(Boolean);
    const ownCandidates = createCandidates(solution.mistakes.filter((mistake) => !mistake.isBorrowed));
    const usesBorrowed = ownCandidates.length === 0 || random.drawBoolean(BORROWED_MISTAKE_PROBABILITY);
    const borrowedMistakes = usesBorrowed ? solution.mistakes.filter((mistake) => mistake.isBorrowed) : [];
    const candidates = [...ownCandidates, ...createCandidates(borrowedMistakes)];
    if (candidates.length === 0) return null;

    // The index is drawn before the mistake, so that a step with many possible mistakes is not the usual answer.
    const errorStepIndex = random.drawMember([...new Set(candidates.map((candidate) => candidate.errorStepIndex))]);
    const { steps, correctStep, explanation } = random.drawMember(
      candidates.filter((candidate) => candidate.errorStepIndex === errorStepIndex),
    );
    return {
      answerKind: 'stepIndex',
      cards: steps.map((step) => createCard(step, needsSentences(steps))),
      expected: errorStepIndex,
      errorStepIndex,
      correction: createCard(correctStep, needsSentences([...steps, correctStep])),
      explanation,
    };
  });
}
