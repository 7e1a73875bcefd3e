import { getStreakChange } from './streak';

/** Sorts the better result first: most correct, then fewest answered. */
function compareResults(first, second) {
  return second.correct - first.correct || first.answered - second.answered;
}

/** Returns whether run replaces best, which is undefined for a scope without one. */
export function isNewTimedBest(run, best) {
  return run.answered > 0 && (best === undefined || compareResults(run, best) < 0);
}

/** Returns the best entry over all scopes, or null. */
export function getOverallTimedBest(progress) {
  return Object.values(progress.timedBests).sort(compareResults)[0] ?? null;
}

/** Summarizes a finished run against the progress from before its completion. */
export function summarizeTimedRun(run, progress, today) {
  const previousBest = progress.timedBests[run.scopeId];
  const isNewBest = isNewTimedBest(run, previousBest);
  return {
    correct: run.correct,
    answered: run.answered,
    isNewBest,
    best: isNewBest ? { correct: run.correct, answered: run.answered } : previousBest,
    streak: run.answered > 0 ? getStreakChange(progress.streak, today) : null,
  };
}
