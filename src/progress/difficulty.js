import { MAX_DIFFICULTY, MIN_DIFFICULTY } from './subtopicProgress';

const CORRECT_ANSWERS_PER_PROMOTION = 2;

/** Returns the difficulty and the consecutive-correct counter that follow a correct or a wrong answer. */
export function adaptDifficulty({ difficulty, consecutiveCorrectCount }, isCorrect) {
  if (!isCorrect) {
    return { difficulty: Math.max(difficulty - 1, MIN_DIFFICULTY), consecutiveCorrectCount: 0 };
  }
  if (consecutiveCorrectCount + 1 < CORRECT_ANSWERS_PER_PROMOTION) {
    return { difficulty, consecutiveCorrectCount: consecutiveCorrectCount + 1 };
  }
  return { difficulty: Math.min(difficulty + 1, MAX_DIFFICULTY), consecutiveCorrectCount: 0 };
}
