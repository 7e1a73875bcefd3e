import { getTopicStars, getTotalStars, getWeekActivity } from '../../src/progress';
import { countDailyAnswer } from '../../src/progress/dailyActivity';
import { buildProgress } from './buildProgress';

describe('star totals', () => {
  const progress = buildProgress({ stars: { 'function-notation': 3, 'function-composition': 1, 'line-equations': 2 } });

  it('sums a topic over its own subtopics', () => {
    expect(getTopicStars(progress, 'functions')).toEqual({ earned: 4, maximum: 24 });
  });

  it('sums the whole curriculum', () => {
    expect(getTotalStars(progress)).toEqual({ earned: 6, maximum: 360 });
  });
});

describe('daily activity', () => {
  it('counts correct and wrong answers, and no wrongForm answer', () => {
    expect(buildProgress({ answers: { 'line-equations': '+~-' } }).dailyActivity).toEqual({ '2026-03-16': 2 });
  });

  it('keeps the latest 7 dates', () => {
    const dates = Array.from({ length: 9 }, (_, index) => `2026-03-1${index}`);
    expect(Object.keys(dates.reduce(countDailyAnswer, {}))).toEqual(dates.slice(2));
  });

  it('reports the 7 dates that end today, with 0 for an idle date', () => {
    const progress = buildProgress({ dailyActivity: { '2026-02-23': 9, '2026-02-24': 4, '2026-03-02': 6 } });
    expect(getWeekActivity(progress, '2026-03-02').map(({ count }) => count)).toEqual([4, 0, 0, 0, 0, 0, 6]);
  });
});
