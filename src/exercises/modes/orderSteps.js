import { createRange } from '../toolkit';
import { createCard, drawMultistepProblem, getCardSteps, needsSentences } from './cards';

const MAX_CARD_COUNT = 6;

/** Keeps the first step, the last step and evenly spaced steps between them. */
function selectSteps(steps) {
  const cardCount = Math.min(steps.length, MAX_CARD_COUNT);
  return createRange(0, cardCount - 1).map(
    (index) => steps[Math.round((index * (steps.length - 1)) / (cardCount - 1))],
  );
}

function shuffleOutOfOrder(steps, random) {
  const shuffledSteps = random.shuffle(steps);
  const isSorted = shuffledSteps.every((step, index) => step === steps[index]);
  return isSorted ? shuffleOutOfOrder(steps, random) : shuffledSteps;
}

/** Returns the fields of an Order steps item, or null. */
export function createOrderFields(request) {
  return drawMultistepProblem(request, (problem, solution) => {
    const steps = selectSteps(getCardSteps(solution.steps));
    if (new Set(steps.map((step) => step.math)).size < steps.length) return null;
    const shuffledSteps = shuffleOutOfOrder(steps, request.random);
    return {
      answerKind: 'order',
      cards: shuffledSteps.map((step) => createCard(step, needsSentences(steps))),
      expected: steps.map((step) => shuffledSteps.indexOf(step)),
    };
  });
}
