import { shiftLocalDate } from './localDate';

/** Returns the streak length on the local date today: 0 after a missed day. */
export function getCurrentStreak({ current, lastActiveDate }, today) {
  return lastActiveDate !== null && lastActiveDate >= shiftLocalDate(today, -1) ? current : 0;
}

/** Returns streak after a session is completed on the local date today. */
export function extendStreak(streak, today) {
  // today precedes lastActiveDate after westward travel or a clock correction.
  if (streak.lastActiveDate !== null && today <= streak.lastActiveDate) {
    return streak;
  }
  const current = getCurrentStreak(streak, today) + 1;
  return { current, best: Math.max(streak.best, current), lastActiveDate: today };
}

/** Returns the streak length before and after a session is completed on the local date today. */
export function getStreakChange(streak, today) {
  return { before: getCurrentStreak(streak, today), after: extendStreak(streak, today).current };
}
