import { appendAttempt, createAttempt, isScoredResult } from './attempts';
import { countDailyAnswer } from './dailyActivity';
import { getLocalDate } from './localDate';
import { scorePlacement } from './placement';
import { getSessionScore } from './session';
import { getStarsForScore } from './stars';
import { extendStreak } from './streak';
import { updateSubtopicEntry } from './subtopicProgress';
import { isNewTimedBest } from './timedBests';

// Each event becomes { recordName: (value) => nextValue }. An update reads only its own record, so that storage can
// replay it on a stored value that was unreadable when the event happened.

export const INITIAL_PROGRESS = {
  subtopicProgress: {},
  attempts: {},
  streak: { current: 0, best: 0, lastActiveDate: null },
  dailyActivity: {},
  placementResult: null,
  timedBests: {},
};

export function applyUpdates(progress, updates) {
  const changes = Object.entries(updates).map(([name, update]) => [name, update(progress[name])]);
  return { ...progress, ...Object.fromEntries(changes) };
}

/** checkedAnswer is { item, answer, result, durationMs, session }; session, if given, has the item already ended. */
export function createAnswerUpdates(checkedAnswer, now) {
  const attempt = createAttempt(checkedAnswer, now);
  const attemptUpdates = { attempts: (attempts) => appendAttempt(attempts, attempt) };
  if (!isScoredResult(attempt.result)) {
    return attemptUpdates;
  }
  const adaptedDifficulty = checkedAnswer.session?.adaptiveState?.difficulty;
  const today = getLocalDate(now);
  return {
    ...attemptUpdates,
    dailyActivity: (dailyActivity) => countDailyAnswer(dailyActivity, today),
    subtopicProgress: (subtopicProgress) =>
      updateSubtopicEntry(subtopicProgress, attempt.subtopicId, (entry) => ({
        attempts: entry.attempts + 1,
        correct: entry.correct + Number(attempt.result === 'correct'),
        currentDifficulty: adaptedDifficulty ?? entry.currentDifficulty,
        lastPracticedAt: attempt.createdAt,
      })),
  };
}

function createStreakUpdates(now) {
  const today = getLocalDate(now);
  return { streak: (streak) => extendStreak(streak, today) };
}

export function createSessionUpdates(session, now) {
  if (session.kind !== 'practice') {
    return createStreakUpdates(now);
  }
  const score = getSessionScore(session);
  return {
    ...createStreakUpdates(now),
    subtopicProgress: (subtopicProgress) =>
      updateSubtopicEntry(subtopicProgress, session.subtopicIds[0], (entry) => ({
        bestPracticeScore: Math.max(entry.bestPracticeScore, score),
        stars: Math.max(entry.stars, getStarsForScore(score)),
      })),
  };
}

export function createTimedRunUpdates({ scopeId, correct, answered }, now) {
  if (answered === 0) {
    return {};
  }
  const entry = { scopeId, correct, answered, achievedAt: new Date(now).toISOString() };
  return {
    ...createStreakUpdates(now),
    timedBests: (bests) => (isNewTimedBest(entry, bests[scopeId]) ? { ...bests, [scopeId]: entry } : bests),
  };
}

export function createPlacementUpdates(outcomes, now) {
  const { recommendedSubtopicId, score } = scorePlacement(outcomes);
  return { placementResult: () => ({ takenAt: new Date(now).toISOString(), recommendedSubtopicId, score }) };
}
