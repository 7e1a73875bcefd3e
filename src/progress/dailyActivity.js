import { shiftLocalDate } from './localDate';

const DAY_COUNT = 7;

/** Returns dailyActivity with one more answer on the local date today, pruned to the latest DAY_COUNT dates. */
export function countDailyAnswer(dailyActivity, today) {
  const counts = { ...dailyActivity, [today]: (dailyActivity[today] ?? 0) + 1 };
  const latestDates = Object.keys(counts).sort().slice(-DAY_COUNT);
  return Object.fromEntries(latestDates.map((date) => [date, counts[date]]));
}

/** Returns { date, count } for the DAY_COUNT local dates that end with today, oldest first. */
export function getWeekActivity(progress, today) {
  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = shiftLocalDate(today, index + 1 - DAY_COUNT);
    return { date, count: progress.dailyActivity[date] ?? 0 };
  });
}
