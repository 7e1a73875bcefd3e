import { applyUpdates, createAnswerUpdates, INITIAL_PROGRESS } from '../../src/progress';
import { createSubtopicProgress, FAKE_START_TIME } from '../fakes';

const RESULTS = { '+': 'correct', '-': 'wrong', '~': 'wrongForm' };

/** Converts a pattern such as '++-~' to results: + is correct, - is wrong and ~ is wrongForm. */
export function parseResults(pattern) {
  return [...pattern].map((symbol) => RESULTS[symbol]);
}

export function createCheckedAnswer(subtopicId, result, fields) {
  const item = { seed: 7, subtopicId, mode: 'practice', difficulty: 1 };
  return { item, answer: 'x + 1', result, durationMs: 4000, ...fields };
}

/** Builds progress from stars, { subtopicId: count }, and answers, { subtopicId: pattern }, recorded in that order. */
export function buildProgress({ stars = {}, answers = {}, ...records } = {}) {
  const starEntries = Object.entries(stars).map(([subtopicId, count]) => [subtopicId, { stars: count }]);
  const initialProgress = {
    ...INITIAL_PROGRESS,
    subtopicProgress: createSubtopicProgress(Object.fromEntries(starEntries)),
    ...records,
  };
  return Object.entries(answers)
    .flatMap(([subtopicId, pattern]) => parseResults(pattern).map((result) => createCheckedAnswer(subtopicId, result)))
    .reduce(
      (progress, answer, index) => applyUpdates(progress, createAnswerUpdates(answer, FAKE_START_TIME + index)),
      initialProgress,
    );
}
