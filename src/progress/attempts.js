const SCORED_ATTEMPT_LIMIT = 20;
const WRONG_FORM_ATTEMPT_LIMIT = 2;
const ANSWER_LENGTH_LIMIT = 60;

export function isScoredResult(result) {
  return result === 'correct' || result === 'wrong';
}

export function createAttempt({ item, answer, result, durationMs }, now) {
  return {
    id: `${now}-${item.seed}`,
    itemSeed: item.seed,
    subtopicId: item.subtopicId,
    mode: item.mode,
    difficulty: item.difficulty,
    answer: String(answer).slice(0, ANSWER_LENGTH_LIMIT),
    result,
    // The device clock can be set back while an item is open.
    durationMs: Math.max(0, Math.round(durationMs)),
    createdAt: new Date(now).toISOString(),
  };
}

/**
 * Appends attempt to its subtopic's list and prunes that list.
 * wrongForm attempts have a separate limit, so that they never evict an attempt that weakness reads.
 */
export function appendAttempt(attempts, attempt) {
  const history = [...(attempts[attempt.subtopicId] ?? []), attempt];
  const retained = new Set([
    ...history.filter(({ result }) => isScoredResult(result)).slice(-SCORED_ATTEMPT_LIMIT),
    ...history.filter(({ result }) => !isScoredResult(result)).slice(-WRONG_FORM_ATTEMPT_LIMIT),
  ]);
  return { ...attempts, [attempt.subtopicId]: history.filter((entry) => retained.has(entry)) };
}

/** Returns the latest correct or wrong attempts of subtopicId, oldest first. */
export function getScoredAttempts(progress, subtopicId) {
  const history = progress.attempts[subtopicId] ?? [];
  return history.filter(({ result }) => isScoredResult(result)).slice(-SCORED_ATTEMPT_LIMIT);
}
