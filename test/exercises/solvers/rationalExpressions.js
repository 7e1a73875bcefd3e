import { readPrompt } from './readPrompt';

/** In a shared-work problem, the fractions of the job that are done per hour add up. */
function solveRationalEquation(prompt) {
  if (prompt.promptName === 'solve') return readPrompt(prompt);
  const { aloneTime, sharedTime } = prompt.values;
  return { answer: `${sharedTime}/${aloneTime} + ${sharedTime}/x = 1` };
}

export default {
  'simplify-rational-expressions': readPrompt,
  'multiply-divide-rational-expressions': readPrompt,
  'add-subtract-rational-expressions': readPrompt,
  'complex-fractions': readPrompt,
  'rational-equations': solveRationalEquation,
};
