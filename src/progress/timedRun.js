import { getLevelTopics, getTopicSubtopics, LEVELS } from '../content';

export const TIMED_DURATION_MS = 90_000;
const TIMED_DIFFICULTIES = [1, 2];

/** Starts a run at the time now. runningSince is null while the run is paused. */
export function createTimedRun(scopeId, now) {
  return { scopeId, correct: 0, answered: 0, elapsedMs: 0, runningSince: now };
}

export function isRunPaused(run) {
  return run.runningSince === null;
}

export function getRemainingMs(run, now) {
  const runningMs = isRunPaused(run) ? 0 : Math.max(0, now - run.runningSince);
  return Math.max(0, TIMED_DURATION_MS - run.elapsedMs - runningMs);
}

export function pauseRun(run, now) {
  return { ...run, elapsedMs: TIMED_DURATION_MS - getRemainingMs(run, now), runningSince: null };
}

export function resumeRun(run, now) {
  return isRunPaused(run) ? { ...run, runningSince: now } : run;
}

/** Counts one answer. Returns run itself if it is paused or has no time remaining at now. */
export function countRunAnswer(run, isCorrect, now) {
  if (isRunPaused(run) || getRemainingMs(run, now) === 0) {
    return run;
  }
  return { ...run, answered: run.answered + 1, correct: run.correct + Number(isCorrect) };
}

/** Draws the generator arguments of the next item. scopeId is a level or a topic id. */
export function drawTimedItemRequest(scopeId, previousSubtopicId, random) {
  const drawMember = (members) => members[Math.floor(random() * members.length)];
  const topicIds = LEVELS.includes(scopeId) ? getLevelTopics(scopeId).map(({ id }) => id) : [scopeId];
  const candidates = topicIds.flatMap(getTopicSubtopics).filter(({ id }) => id !== previousSubtopicId);
  return { subtopicId: drawMember(candidates).id, mode: 'timed', difficulty: drawMember(TIMED_DIFFICULTIES) };
}
