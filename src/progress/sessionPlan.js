import { getTopicSubtopics } from '../content';
import { getWeakestSubtopics } from './weakness';

export const LONG_SESSION_LENGTH = 10;
const SHORT_SESSION_LENGTH = 5;

function repeatCyclically(subtopicIds, length) {
  return Array.from({ length }, (_, index) => subtopicIds[index % subtopicIds.length]);
}

function sortRandomly(subtopicIds, random) {
  return subtopicIds
    .map((subtopicId) => ({ subtopicId, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ subtopicId }) => subtopicId);
}

/** Returns the item mode, and the subtopic id of each item, for the Exercise route's params. */
export function planSession({ kind, subtopicId, topicId }, progress, random) {
  const planReview = (subtopicIds) => ({
    mode: 'practice',
    subtopicIds: repeatCyclically(sortRandomly(subtopicIds, random), LONG_SESSION_LENGTH),
  });
  switch (kind) {
    case 'topicReview':
      return planReview(getTopicSubtopics(topicId).map(({ id }) => id));
    case 'mixedReview':
      return planReview(getWeakestSubtopics(progress).map((entry) => entry.subtopicId));
    case 'practice':
      return { mode: kind, subtopicIds: repeatCyclically([subtopicId], LONG_SESSION_LENGTH) };
    default:
      return { mode: kind, subtopicIds: repeatCyclically([subtopicId], SHORT_SESSION_LENGTH) };
  }
}
