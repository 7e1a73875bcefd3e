import { TZDate } from '@date-fns/tz';

import { getLocalDate } from '../../src/progress/localDate';
import { extendStreak, getCurrentStreak } from '../../src/progress/streak';

const NO_STREAK = { current: 0, best: 0, lastActiveDate: null };

/** Completes one session at each [timestamp, timeZone]. */
function completeSessions(...times) {
  return times.reduce(
    (streak, [timestamp, timeZone]) => extendStreak(streak, getLocalDate(new TZDate(timestamp, timeZone))),
    NO_STREAK,
  );
}

describe('extendStreak', () => {
  it('starts at 1 with the first session', () => {
    expect(extendStreak(NO_STREAK, '2026-03-16')).toEqual({ current: 1, best: 1, lastActiveDate: '2026-03-16' });
  });

  it('grows across local midnight, two minutes later', () => {
    const streak = completeSessions(
      ['2026-12-31T23:59-06:00', 'America/Mexico_City'],
      ['2027-01-01T00:01-06:00', 'America/Mexico_City'],
    );
    expect(streak.current).toBe(2);
  });

  it('does not grow across UTC midnight within one local date', () => {
    const streak = completeSessions(
      ['2026-03-16T23:00Z', 'America/Mexico_City'],
      ['2026-03-17T01:00Z', 'America/Mexico_City'],
    );
    expect(streak.current).toBe(1);
  });

  it('grows over more than 48 hours when a daylight-saving change lengthens the day', () => {
    const streak = completeSessions(
      ['2026-10-24T00:10+02:00', 'Europe/Madrid'],
      ['2026-10-25T23:50+01:00', 'Europe/Madrid'],
    );
    expect(streak.current).toBe(2);
  });

  it('restarts within 24 hours when the missed day is shortened by a daylight-saving change', () => {
    const streak = completeSessions(
      ['2026-03-28T23:50+01:00', 'Europe/Madrid'],
      ['2026-03-30T00:10+02:00', 'Europe/Madrid'],
    );
    expect(streak.current).toBe(1);
  });

  it('grows when eastward travel reaches the next local date', () => {
    const streak = completeSessions(['2026-03-16T10:00Z', 'Europe/Madrid'], ['2026-03-16T20:00Z', 'Asia/Tokyo']);
    expect(streak.current).toBe(2);
  });

  it('is unchanged when westward travel returns to an earlier local date', () => {
    const streak = completeSessions(['2026-03-16T16:00Z', 'Asia/Tokyo'], ['2026-03-17T02:00Z', 'America/Los_Angeles']);
    expect(streak).toEqual({ current: 1, best: 1, lastActiveDate: '2026-03-17' });
  });

  it('restarts at 1 after a missed day and keeps the best', () => {
    const streak = extendStreak({ current: 5, best: 5, lastActiveDate: '2026-03-14' }, '2026-03-16');
    expect(streak).toEqual({ current: 1, best: 5, lastActiveDate: '2026-03-16' });
  });
});

describe('getCurrentStreak', () => {
  it.each([
    ['the last active date', '2028-02-28', 3],
    ['the next date', '2028-02-29', 3],
    ['the date after a missed day', '2028-03-01', 0],
    ['an earlier date', '2028-02-20', 3],
  ])('on %s (%s) is %i', (_, today, expected) => {
    expect(getCurrentStreak({ current: 3, best: 3, lastActiveDate: '2028-02-28' }, today)).toBe(expected);
  });
});
