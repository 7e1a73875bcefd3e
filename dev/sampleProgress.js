import { subDays } from 'date-fns/subDays';

import { subtopics } from '../src/content';
import {
  advanceSession,
  applyUpdates,
  createAnswerUpdates,
  createPlacementUpdates,
  createSession,
  createSessionUpdates,
  createTimedRunUpdates,
  endItem,
  getItemRequest,
  INITIAL_PROGRESS,
  PLACEMENT_REQUESTS,
} from '../src/progress';

/** The item indices of a practice session, in the order in which a rising score gets them right. */
const CORRECT_ITEM_INDICES = [5, 1, 7, 3, 9, 0, 4, 8, 2, 6];

/** Practice scores by days before today. The gap at 4 leaves a current streak of 4 and a best streak of 6. */
const SAMPLE_SCORES = [
  [10, { 'evaluate-expressions': 10, 'combine-like-terms': 9 }],
  [9, { 'two-step-equations': 10, 'equations-both-sides': 8 }],
  [8, { 'points-and-intercepts': 9, 'line-equations': 7 }],
  [7, { 'exponent-rules': 8 }],
  [6, { 'factor-monic-trinomials': 7 }],
  [5, { 'equations-by-factoring': 6, 'function-notation': 10 }],
  [3, { 'two-step-equations': 9, 'function-composition': 3 }],
  [2, { 'exponential-functions': 8, 'function-composition': 4, 'line-equations': 9, 'exponent-rules': 9 }],
  [1, { 'logarithmic-equations': 5, 'factor-monic-trinomials': 8, 'function-notation': 9 }],
  [0, { 'exponential-functions': 9, 'equations-by-factoring': 7 }],
];

function simulatePractice(initialProgress, subtopicId, score, time) {
  let progress = initialProgress;
  let session = createSession({ kind: 'practice', subtopicId }, progress);
  session.subtopicIds.forEach((_, index) => {
    const result = CORRECT_ITEM_INDICES.slice(0, score).includes(index) ? 'correct' : 'wrong';
    const item = { ...getItemRequest(session), seed: index };
    session = advanceSession(endItem(session, result));
    progress = applyUpdates(
      progress,
      createAnswerUpdates({ item, answer: '1', result, durationMs: 20_000, session }, time),
    );
  });
  return applyUpdates(progress, createSessionUpdates(session, time));
}

/** Returns the progress after a placement test whose first 8 answers were correct. */
export function createPlacedProgress(now) {
  const outcomes = PLACEMENT_REQUESTS.map((_, index) => (index < 8 ? 'correct' : 'wrong'));
  return applyUpdates(INITIAL_PROGRESS, createPlacementUpdates(outcomes, now));
}

/** Returns the progress of a learner after ten days of practice. */
export function createSampleProgress(now) {
  let progress = createPlacedProgress(subDays(now, 10).getTime());
  SAMPLE_SCORES.forEach(([dayCount, scores]) => {
    Object.entries(scores).forEach(([subtopicId, score]) => {
      progress = simulatePractice(progress, subtopicId, score, subDays(now, dayCount).getTime());
    });
  });
  const runs = [
    { scopeId: 'basic', correct: 11, answered: 13 },
    { scopeId: 'linear-equations', correct: 9, answered: 9 },
    { scopeId: 'functions', correct: 7, answered: 10 },
  ];
  return runs.reduce((current, run) => applyUpdates(current, createTimedRunUpdates(run, now)), progress);
}

/** Returns the sample progress with every star earned. */
export function createCompleteProgress(now) {
  return subtopics.reduce((progress, { id }) => {
    const afterFirstSession = simulatePractice(progress, id, 10, now);
    return simulatePractice(afterFirstSession, id, 9, now);
  }, createSampleProgress(now));
}
