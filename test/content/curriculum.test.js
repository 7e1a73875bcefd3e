import { getLevelTopics, getTopicSubtopics, LEVELS, subtopics, topics } from '../../src/content';
import { getGenerator } from '../../src/exercises/generators';

/** Returns the ids in entries whose prerequisites are not all earlier entries. */
function findLatePrerequisites(entries, getPrerequisiteIds) {
  const ids = entries.map((entry) => entry.id);
  return ids.filter((_, index) => !getPrerequisiteIds(entries[index]).every((id) => ids.slice(0, index).includes(id)));
}

test('there are 23 topics', () => {
  expect(new Set(topics.map((topic) => topic.id)).size).toBe(23);
});

test('the levels have 52, 44 and 24 subtopics', () => {
  const counts = LEVELS.map((level) => getLevelTopics(level).flatMap((topic) => getTopicSubtopics(topic.id)).length);
  expect(counts).toEqual([52, 44, 24]);
});

test('there are 120 distinct subtopics', () => {
  expect(new Set(subtopics.map((subtopic) => subtopic.id)).size).toBe(120);
});

test('every subtopic has a generator', () => {
  expect(subtopics.filter((subtopic) => !getGenerator(subtopic))).toEqual([]);
});

test('every subtopic allows all five modes', () => {
  expect(new Set(subtopics.map((subtopic) => subtopic.allowedModes.join()))).toEqual(
    new Set(['practice,order,error,truefalse,concept']),
  );
});

test('every prerequisite of a topic is an earlier topic', () => {
  expect(findLatePrerequisites(topics, (topic) => topic.prerequisiteTopicIds)).toEqual([]);
});

test('every prerequisite of a subtopic is an earlier subtopic', () => {
  expect(findLatePrerequisites(subtopics, (subtopic) => subtopic.prerequisiteSubtopicIds)).toEqual([]);
});
