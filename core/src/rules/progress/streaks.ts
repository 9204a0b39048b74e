import { addDays, type CalendarDate } from './calendar.ts';

function streakEndingOn(
  last: CalendarDate,
  walked: ReadonlySet<CalendarDate>,
): number {
  let days = 0;
  while (walked.has(addDays(last, -days))) {
    days++;
  }
  return days;
}

/** What earns the badge: a walk uploaded late can still join two runs into one. */
export function longestStreak(dates: readonly CalendarDate[]): number {
  const walked = new Set(dates);
  return [...walked]
    .filter(date => !walked.has(addDays(date, 1)))
    .reduce((best, last) => Math.max(best, streakEndingOn(last, walked)), 0);
}

/** The run that can still grow. It holds until today has passed without a walk. */
export function currentStreak(
  dates: readonly CalendarDate[],
  today: CalendarDate,
): number {
  const walked = new Set(dates);
  return streakEndingOn(walked.has(today) ? today : addDays(today, -1), walked);
}
