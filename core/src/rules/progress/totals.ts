import type { WalkDay, WalkTotals } from '../../contract/me.ts';
import { addDays, dateInZone, DAYS_PER_WEEK, mondayOf } from './calendar.ts';
import { currentStreak } from './streaks.ts';

export interface FinishedWalk {
  endedAtMs: number;
  distanceM: number;
  durationS: number;
}

export interface RecentWalking {
  /** Since Monday. */
  week: WalkTotals;
  /** The last seven, oldest first. */
  days: WalkDay[];
  streakDays: number;
}

/** Takes seconds, so that minutes are rounded once and not for each walk. */
export function walkTotals(
  walks: number,
  distanceM: number,
  durationS: number,
): WalkTotals {
  return { walks, distanceM, minutes: Math.round(durationS / 60) };
}

export function addUpWalks(walks: readonly FinishedWalk[]): WalkTotals {
  return walkTotals(
    walks.length,
    walks.reduce((sum, walk) => sum + walk.distanceM, 0),
    walks.reduce((sum, walk) => sum + walk.durationS, 0),
  );
}

/** A walk belongs to the day on which it ended, whenever it was uploaded. */
export function recentWalking(
  walks: readonly FinishedWalk[],
  nowMs: number,
  timeZone: string,
): RecentWalking {
  const today = dateInZone(nowMs, timeZone);
  const monday = mondayOf(today);
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const dates = walks.map(walk => dateInZone(walk.endedAtMs, timeZone));
  const between = (first: string, last: string): WalkTotals =>
    addUpWalks(
      walks.filter((_, index) => dates[index] >= first && dates[index] <= last),
    );
  return {
    week: between(monday, sunday),
    days: Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
      const date = addDays(today, index + 1 - DAYS_PER_WEEK);
      return { date, distanceM: between(date, date).distanceM };
    }),
    streakDays: currentStreak(dates, today),
  };
}
