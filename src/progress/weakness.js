import { subtopics } from '../content';
import { getScoredAttempts } from './attempts';

const MIN_ATTEMPT_COUNT = 3;
const WEAKEST_SUBTOPIC_COUNT = 10;

/** Returns the share of wrong answers among the latest attempts, or null below MIN_ATTEMPT_COUNT attempts. */
export function getWeakness(progress, subtopicId) {
  const attempts = getScoredAttempts(progress, subtopicId);
  if (attempts.length < MIN_ATTEMPT_COUNT) {
    return null;
  }
  return attempts.filter(({ result }) => result === 'wrong').length / attempts.length;
}

/** Returns { subtopicId, weakness } entries, weakest first. Ties go to the least recently practiced. */
export function getWeakestSubtopics(progress) {
  const getLastAttemptTime = ({ subtopicId }) => Date.parse(getScoredAttempts(progress, subtopicId).pop().createdAt);
  return subtopics
    .map(({ id }) => ({ subtopicId: id, weakness: getWeakness(progress, id) }))
    .filter(({ weakness }) => weakness !== null)
    .sort((first, second) => second.weakness - first.weakness || getLastAttemptTime(first) - getLastAttemptTime(second))
    .slice(0, WEAKEST_SUBTOPIC_COUNT);
}
