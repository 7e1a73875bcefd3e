import { getSubtopic, getTopic, getTopicSubtopics } from '../../src/content';
import { createRandom } from '../../src/exercises/random';
import {
  applyUpdates,
  countRunAnswer,
  createTimedRun,
  createTimedRunUpdates,
  drawTimedItemRequest,
  getOverallTimedBest,
  getRemainingMs,
  INITIAL_PROGRESS,
  pauseRun,
  resumeRun,
} from '../../src/progress';
import { FAKE_START_TIME } from '../fakes';

describe('a timed run', () => {
  const run = createTimedRun('basic', 0);

  it('derives the remaining time from the clock', () => {
    expect(getRemainingMs(run, 38_000)).toBe(52_000);
  });

  it('excludes a paused period', () => {
    expect(getRemainingMs(resumeRun(pauseRun(run, 30_000), 500_000), 510_000)).toBe(50_000);
  });

  it('is unaffected by a second pause', () => {
    expect(pauseRun(pauseRun(run, 30_000), 80_000)).toEqual(pauseRun(run, 30_000));
  });

  it('never has more than 90 seconds after the clock is set back', () => {
    expect(getRemainingMs(run, -60_000)).toBe(90_000);
  });

  it('counts an answer in the last millisecond', () => {
    expect(countRunAnswer(run, true, 89_999)).toMatchObject({ answered: 1, correct: 1 });
  });

  it('rejects an answer at the moment of expiry', () => {
    expect(countRunAnswer(run, true, 90_000).answered).toBe(0);
  });

  it('rejects an answer while paused', () => {
    expect(countRunAnswer(pauseRun(run, 1000), true, 2000).answered).toBe(0);
  });
});

describe('drawTimedItemRequest', () => {
  function drawRequests(scopeId, previousSubtopicId) {
    const { drawFloat } = createRandom(1);
    return Array.from({ length: 200 }, () => drawTimedItemRequest(scopeId, previousSubtopicId, drawFloat));
  }

  it('stays within a level', () => {
    const levels = drawRequests('university').map(({ subtopicId }) => getTopic(getSubtopic(subtopicId).topicId).level);
    expect(new Set(levels)).toEqual(new Set(['university']));
  });

  it('draws every subtopic of a topic except the previous one', () => {
    const [previousId, ...otherIds] = getTopicSubtopics('functions').map(({ id }) => id);
    const drawnIds = drawRequests('functions', previousId).map(({ subtopicId }) => subtopicId);
    expect(new Set(drawnIds)).toEqual(new Set(otherIds));
  });

  it('uses difficulties 1 and 2', () => {
    expect(new Set(drawRequests('basic').map(({ difficulty }) => difficulty))).toEqual(new Set([1, 2]));
  });
});

describe('timed bests', () => {
  /** Each run is [correct, answered, scopeId]. */
  function completeRuns(...runs) {
    return runs.reduce(
      (progress, [correct, answered, scopeId = 'basic']) =>
        applyUpdates(progress, createTimedRunUpdates({ scopeId, correct, answered }, FAKE_START_TIME)),
      INITIAL_PROGRESS,
    );
  }

  it.each([
    ['more correct answers replace the best', [6, 20], { correct: 6, answered: 20 }],
    ['as many correct in fewer answers replace the best', [5, 7], { correct: 5, answered: 7 }],
    ['as many correct in more answers keep the best', [5, 9], { correct: 5, answered: 8 }],
    ['fewer correct answers keep the best', [4, 4], { correct: 5, answered: 8 }],
  ])('%s', (_, secondRun, expected) => {
    expect(completeRuns([5, 8], secondRun).timedBests.basic).toMatchObject(expected);
  });

  it('saves nothing for a run without answers', () => {
    expect(completeRuns([0, 0])).toEqual(INITIAL_PROGRESS);
  });

  it('extends the streak for a run with one answer', () => {
    expect(completeRuns([0, 1]).streak.current).toBe(1);
  });

  it('finds the best over all scopes', () => {
    expect(getOverallTimedBest(completeRuns([5, 8], [7, 9, 'functions'], [6, 6, 'lines'])).scopeId).toBe('functions');
  });
});
