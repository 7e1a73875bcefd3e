/** In order from easy to hard. The first checkpoint with a wrong answer decides the recommendation. */
const CHECKPOINTS = [
  { subtopicId: 'equations-both-sides', recommendedSubtopicId: 'evaluate-expressions' },
  { subtopicId: 'line-equations', recommendedSubtopicId: 'points-and-intercepts' },
  { subtopicId: 'equations-by-factoring', recommendedSubtopicId: 'exponent-rules' },
  { subtopicId: 'function-composition', recommendedSubtopicId: 'function-notation' },
  { subtopicId: 'logarithmic-equations', recommendedSubtopicId: 'exponential-functions' },
  { subtopicId: 'rational-zeros', recommendedSubtopicId: 'piecewise-functions' },
];
const PERFECT_SCORE_SUBTOPIC_ID = 'vertical-asymptotes-and-holes';
const CHECKPOINT_DIFFICULTIES = [2, 3];

/** The generator arguments of each placement item. */
export const PLACEMENT_REQUESTS = CHECKPOINTS.flatMap(({ subtopicId }) =>
  CHECKPOINT_DIFFICULTIES.map((difficulty) => ({ subtopicId, mode: 'placement', difficulty })),
);

/** Scores outcomes, which holds 'correct' or 'wrong' for each entry of PLACEMENT_REQUESTS. */
export function scorePlacement(outcomes) {
  const checkpoints = CHECKPOINTS.map((checkpoint) => ({
    ...checkpoint,
    outcomes: outcomes.filter((_, index) => PLACEMENT_REQUESTS[index].subtopicId === checkpoint.subtopicId),
  }));
  const failedCheckpoint = checkpoints.find((checkpoint) => checkpoint.outcomes.includes('wrong'));
  return {
    score: outcomes.filter((outcome) => outcome === 'correct').length,
    recommendedSubtopicId: failedCheckpoint?.recommendedSubtopicId ?? PERFECT_SCORE_SUBTOPIC_ID,
    checkpoints,
  };
}
