import { getSubtopic, subtopics } from '../content';
import { getSubtopicStars } from './stars';
import { getWeakestSubtopics } from './weakness';

const SUGGESTION_COUNT = 3;
const WEAK_SUGGESTION_COUNT = 2;
const MIN_SUGGESTED_WEAKNESS = 0.4;
const SUFFICIENT_PREREQUISITE_STARS = 2;

/** Returns the placement's recommended subtopic id until that subtopic has a star, otherwise null. */
export function getPendingRecommendation(progress) {
  const subtopicId = progress.placementResult?.recommendedSubtopicId;
  return subtopicId && getSubtopicStars(progress, subtopicId) === 0 ? subtopicId : null;
}

/** Lists the unstarred ids after the furthest starred one, wrapping. With no star, starts at recommendedId if any. */
function getUpcomingSubtopicIds(progress, recommendedId) {
  const ids = subtopics.map(({ id }) => id);
  const isStarred = (id) => getSubtopicStars(progress, id) > 0;
  const startIndex = ids.indexOf(ids.filter(isStarred).pop() ?? recommendedId) + 1;
  return [...ids.slice(startIndex), ...ids.slice(0, startIndex)].filter((id) => !isStarred(id));
}

/** Returns the Map's "Suggested next" entries: { subtopicId, reason: 'placement' | 'weak' | 'next' }. */
export function getSuggestedSubtopics(progress) {
  const recommendedId = getPendingRecommendation(progress);
  const weakIds = getWeakestSubtopics(progress)
    .filter(({ subtopicId, weakness }) => weakness >= MIN_SUGGESTED_WEAKNESS && subtopicId !== recommendedId)
    .slice(0, WEAK_SUGGESTION_COUNT)
    .map(({ subtopicId }) => subtopicId);
  const nextIds = getUpcomingSubtopicIds(progress, recommendedId).filter(
    (id) => id !== recommendedId && !weakIds.includes(id),
  );
  return [
    ...(recommendedId ? [{ subtopicId: recommendedId, reason: 'placement' }] : []),
    ...weakIds.map((subtopicId) => ({ subtopicId, reason: 'weak' })),
    ...nextIds.map((subtopicId) => ({ subtopicId, reason: 'next' })),
  ].slice(0, SUGGESTION_COUNT);
}

/** Returns { type: 'prerequisite', subtopicId } for a learner stuck on subtopicId, or { type: 'rule', subtopicId }. */
export function getReviewSuggestion(progress, subtopicId) {
  const prerequisiteId = getSubtopic(subtopicId).prerequisiteSubtopicIds.find(
    (id) => getSubtopicStars(progress, id) < SUFFICIENT_PREREQUISITE_STARS,
  );
  return prerequisiteId ? { type: 'prerequisite', subtopicId: prerequisiteId } : { type: 'rule', subtopicId };
}
