import { getSessionScore } from './session';
import { getPointsToNextStar, getStarsForScore, getSubtopicStars } from './stars';
import { getStreakChange } from './streak';
import { getReviewSuggestion } from './suggestions';

const MIN_ACCURACY = 0.5;

/** Returns the id of the subtopic with the most wrong answers. Ties go to one on which the learner was stuck. */
function findMostMissedSubtopicId({ subtopicIds, outcomes, stuckItemIndices }) {
  const countWrongAnswers = (subtopicId) =>
    outcomes.filter((outcome, index) => outcome === 'wrong' && subtopicIds[index] === subtopicId).length;
  const candidateIds = [
    ...stuckItemIndices.map((index) => subtopicIds[index]),
    ...subtopicIds.filter((_, index) => outcomes[index] !== 'correct'),
  ];
  return candidateIds.reduce((mostMissedId, id) =>
    countWrongAnswers(id) > countWrongAnswers(mostMissedId) ? id : mostMissedId,
  );
}

/** Summarizes a finished session against the progress from before its completion. */
export function summarizeSession(session, progress, today) {
  const score = getSessionScore(session);
  const itemCount = session.subtopicIds.length;
  const needsReview = score / itemCount < MIN_ACCURACY || session.stuckItemIndices.length > 0;
  const [subtopicId] = session.subtopicIds;
  const isPractice = session.kind === 'practice';
  return {
    score,
    itemCount,
    stars: isPractice
      ? {
          earned: getStarsForScore(score),
          previous: getSubtopicStars(progress, subtopicId),
          pointsToNext: getPointsToNextStar(score),
        }
      : null,
    difficulty: isPractice
      ? { before: session.initialDifficulties[subtopicId], after: session.adaptiveState.difficulty }
      : null,
    streak: getStreakChange(progress.streak, today),
    suggestion: needsReview ? getReviewSuggestion(progress, findMostMissedSubtopicId(session)) : null,
  };
}
