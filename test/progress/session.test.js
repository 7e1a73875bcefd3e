import { getSubtopic, getTopicSubtopics, topics } from '../../src/content';
import { createRandom } from '../../src/exercises/random';
import {
  advanceSession,
  applyUpdates,
  createAnswerUpdates,
  createSession,
  createSessionUpdates,
  endItem,
  getItemRequest,
  getStuckSuggestion,
  getSubtopicProgress,
  INITIAL_PROGRESS,
  summarizeSession,
} from '../../src/progress';
import { createSubtopicProgress, FAKE_START_TIME } from '../fakes';
import { buildProgress, createCheckedAnswer } from './buildProgress';

const SUBTOPIC_ID = 'function-composition';
const PRACTICE = { kind: 'practice', subtopicId: SUBTOPIC_ID };
const TODAY = '2026-03-16';
const OUTCOMES = { '+': 'correct', '-': 'wrong', '?': 'revealed' };
const PREREQUISITE_IDS = getSubtopic(SUBTOPIC_ID).prerequisiteSubtopicIds;

/** Ends one item per symbol of pattern: + is correct, - is wrong and ? is revealed. */
function runSession(params, pattern, progress = INITIAL_PROGRESS) {
  const session = createSession(params, progress, createRandom(1).drawFloat);
  return [...pattern].reduce((current, symbol) => endItem(advanceSession(current), OUTCOMES[symbol]), session);
}

function buildProgressWith(fields) {
  return buildProgress({ subtopicProgress: createSubtopicProgress({ [SUBTOPIC_ID]: fields }) });
}

describe('session plans', () => {
  it.each([
    ['practice', 10],
    ['order', 5],
    ['error', 5],
    ['truefalse', 5],
    ['concept', 5],
  ])('gives a %s session %i items of its subtopic', (kind, itemCount) => {
    expect(runSession({ kind, subtopicId: SUBTOPIC_ID }, '').subtopicIds).toEqual(Array(itemCount).fill(SUBTOPIC_ID));
  });

  it.each(topics.map(({ id }) => id))('covers every subtopic of %s in its topic review', (topicId) => {
    const { subtopicIds } = runSession({ kind: 'topicReview', topicId }, '');
    expect(new Set(subtopicIds)).toEqual(new Set(getTopicSubtopics(topicId).map(({ id }) => id)));
  });

  it('cycles through the qualifying subtopics in a mixed review', () => {
    const progress = buildProgress({
      answers: { 'line-equations': '---', 'exponent-rules': '+--', [SUBTOPIC_ID]: '-' },
    });
    expect(runSession({ kind: 'mixedReview' }, '', progress).subtopicIds.sort()).toEqual([
      ...Array(5).fill('exponent-rules'),
      ...Array(5).fill('line-equations'),
    ]);
  });
});

describe('adaptive difficulty', () => {
  it.each([
    [2, '', 2],
    [2, '+', 2],
    [2, '++', 3],
    [2, '+++', 3],
    [2, '++++', 4],
    [3, '-', 2],
    [3, '+-+', 2],
    [2, '+?+', 3],
    [5, '++', 5],
    [1, '-', 1],
  ])('moves from %i after "%s" to %i', (currentDifficulty, pattern, expected) => {
    const session = runSession(PRACTICE, pattern, buildProgressWith({ currentDifficulty }));
    expect(getItemRequest(session).difficulty).toBe(expected);
  });

  it('keeps the stored difficulty outside Practice', () => {
    const session = runSession({ ...PRACTICE, kind: 'order' }, '++', buildProgressWith({ currentDifficulty: 3 }));
    expect(getItemRequest(session).difficulty).toBe(3);
  });

  it('saves the difficulty with the answer', () => {
    const answer = createCheckedAnswer(SUBTOPIC_ID, 'correct', { session: runSession(PRACTICE, '++') });
    const progress = applyUpdates(INITIAL_PROGRESS, createAnswerUpdates(answer, FAKE_START_TIME));
    expect(getSubtopicProgress(progress, SUBTOPIC_ID).currentDifficulty).toBe(2);
  });
});

describe('repeated actions', () => {
  it('ends an item once', () => {
    expect(endItem(runSession(PRACTICE, '+'), 'wrong').outcomes).toEqual(['correct']);
  });

  it('never advances past an open item', () => {
    expect(advanceSession(advanceSession(runSession(PRACTICE, '+'))).itemIndex).toBe(1);
  });
});

describe('stuck suggestion', () => {
  const prerequisiteSuggestion = { type: 'prerequisite', subtopicId: PREREQUISITE_IDS[0] };

  it.each(['---', '--?-'])('names the first prerequisite after "%s"', (pattern) => {
    expect(getStuckSuggestion(runSession(PRACTICE, pattern), INITIAL_PROGRESS)).toEqual(prerequisiteSuggestion);
  });

  it.each(['--', '--+-', '---+'])('is absent after "%s"', (pattern) => {
    expect(getStuckSuggestion(runSession(PRACTICE, pattern), INITIAL_PROGRESS)).toBeNull();
  });

  it('counts the wrong answers that ended the previous session', () => {
    const progress = buildProgress({ answers: { [SUBTOPIC_ID]: '+-~-' } });
    expect(getStuckSuggestion(runSession(PRACTICE, '-', progress), progress)).toEqual(prerequisiteSuggestion);
  });

  it('names the rule when every prerequisite has 2 stars', () => {
    const progress = buildProgress({ stars: Object.fromEntries(PREREQUISITE_IDS.map((id) => [id, 2])) });
    expect(getStuckSuggestion(runSession(PRACTICE, '---'), progress)).toEqual({
      type: 'rule',
      subtopicId: SUBTOPIC_ID,
    });
  });

  it.each([
    ['an accuracy under 50%', '--+--+--++', prerequisiteSuggestion],
    ['three consecutive wrong answers', '---+++++++', prerequisiteSuggestion],
    ['an accuracy of exactly 50%', '-+-+-+-+-+', null],
  ])('is decided in the summary by %s', (_, pattern, expected) => {
    expect(summarizeSession(runSession(PRACTICE, pattern), INITIAL_PROGRESS, TODAY).suggestion).toEqual(expected);
  });

  it('refers to the subtopic with the most wrong answers in a mixed session', () => {
    const answers = { 'line-equations': '+++', 'exponent-rules': '+++' };
    const prerequisiteIds = Object.keys(answers).flatMap((id) => getSubtopic(id).prerequisiteSubtopicIds);
    const progress = buildProgress({ answers, stars: Object.fromEntries(prerequisiteIds.map((id) => [id, 3])) });
    const session = runSession({ kind: 'mixedReview' }, '--+-+-+-+-', progress);
    expect(summarizeSession(session, progress, TODAY).suggestion.subtopicId).toBe(session.subtopicIds[1]);
  });
});

describe('stars', () => {
  function getStarsAfter(session, progress = INITIAL_PROGRESS) {
    const nextProgress = applyUpdates(progress, createSessionUpdates(session, FAKE_START_TIME));
    return getSubtopicProgress(nextProgress, SUBTOPIC_ID).stars;
  }

  it.each([
    [4, 0],
    [5, 1],
    [6, 1],
    [7, 2],
    [8, 2],
    [9, 3],
    [10, 3],
  ])('gives a practice score of %i %i stars', (score, expected) => {
    expect(getStarsAfter(runSession(PRACTICE, '+'.repeat(score).padEnd(10, '-')))).toBe(expected);
  });

  it('never goes down', () => {
    expect(getStarsAfter(runSession(PRACTICE, '-'.repeat(10)), buildProgressWith({ stars: 2 }))).toBe(2);
  });

  it('is not earned outside Practice', () => {
    expect(getStarsAfter(runSession({ ...PRACTICE, kind: 'concept' }, '+++++'))).toBe(0);
  });
});

it('summarizes the changes that a practice session makes', () => {
  const progress = buildProgress({
    stars: { [SUBTOPIC_ID]: 1 },
    streak: { current: 3, best: 3, lastActiveDate: '2026-03-15' },
  });
  expect(summarizeSession(runSession(PRACTICE, '++++-?++++', progress), progress, TODAY)).toEqual({
    score: 8,
    itemCount: 10,
    stars: { earned: 2, previous: 1, pointsToNext: 1 },
    difficulty: { before: 1, after: 4 },
    streak: { before: 3, after: 4 },
    suggestion: null,
  });
});
