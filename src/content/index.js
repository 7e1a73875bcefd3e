import subtopics from './subtopics.json';
import topics from './topics.json';

export const LEVELS = ['basic', 'intermediate', 'university'];

/** Both lists are in curriculum order. */
export { subtopics, topics };

const topicsById = new Map(topics.map((topic) => [topic.id, topic]));
const subtopicsById = new Map(subtopics.map((subtopic) => [subtopic.id, subtopic]));

export function getTopic(topicId) {
  return topicsById.get(topicId);
}

export function getSubtopic(subtopicId) {
  return subtopicsById.get(subtopicId);
}

export function getLevelTopics(level) {
  return topics.filter((topic) => topic.level === level);
}

export function getTopicSubtopics(topicId) {
  return subtopics.filter((subtopic) => subtopic.topicId === topicId);
}
