export const MIN_DIFFICULTY = 1;
export const MAX_DIFFICULTY = 5;

const INITIAL_SUBTOPIC_PROGRESS = {
  attempts: 0,
  correct: 0,
  currentDifficulty: MIN_DIFFICULTY,
  bestPracticeScore: 0,
  stars: 0,
  lastPracticedAt: null,
};

export function getSubtopicProgress(progress, subtopicId) {
  return progress.subtopicProgress[subtopicId] ?? INITIAL_SUBTOPIC_PROGRESS;
}

/** Returns a copy of the subtopicProgress record with getChanges(entry) applied to the entry of subtopicId. */
export function updateSubtopicEntry(subtopicProgress, subtopicId, getChanges) {
  const entry = getSubtopicProgress({ subtopicProgress }, subtopicId);
  return { ...subtopicProgress, [subtopicId]: { subtopicId, ...entry, ...getChanges(entry) } };
}
