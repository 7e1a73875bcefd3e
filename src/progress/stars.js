import { getTopicSubtopics, subtopics } from '../content';
import { getSubtopicProgress } from './subtopicProgress';

/** The lowest practice score for one, two and three stars. */
const STAR_THRESHOLDS = [5, 7, 9];

export const MAX_STARS = STAR_THRESHOLDS.length;

export function getStarsForScore(score) {
  return STAR_THRESHOLDS.filter((threshold) => score >= threshold).length;
}

/** Returns how many more correct answers than score earn the next star, or null at MAX_STARS. */
export function getPointsToNextStar(score) {
  const nextThreshold = STAR_THRESHOLDS.find((threshold) => score < threshold);
  return nextThreshold === undefined ? null : nextThreshold - score;
}

export function getSubtopicStars(progress, subtopicId) {
  return getSubtopicProgress(progress, subtopicId).stars;
}

function sumStars(progress, countedSubtopics) {
  return {
    earned: countedSubtopics.reduce((sum, subtopic) => sum + getSubtopicStars(progress, subtopic.id), 0),
    maximum: countedSubtopics.length * MAX_STARS,
  };
}

export function getTopicStars(progress, topicId) {
  return sumStars(progress, getTopicSubtopics(topicId));
}

export function getTotalStars(progress) {
  return sumStars(progress, subtopics);
}
