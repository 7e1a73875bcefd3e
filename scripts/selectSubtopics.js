import { getTopic, subtopics } from '../src/content';

/** Returns the subtopics named by ids of levels, topics or subtopics, or all of them when ids is empty. */
export function selectSubtopics(ids) {
  if (ids.length === 0) return subtopics;
  return ids.flatMap((id) => {
    const matches = subtopics.filter((subtopic) =>
      [subtopic.id, subtopic.topicId, getTopic(subtopic.topicId).level].includes(id),
    );
    if (matches.length === 0) throw new Error(`"${id}" is not the id of a level, a topic or a subtopic`);
    return matches;
  });
}
