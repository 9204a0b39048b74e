import {
  BADGE_CODES,
  badgeWithProgress,
  currentStreak,
  dateInZone,
  DAYS_PER_WEEK,
  recentWalking,
  walkTotals,
  type BadgeMeasures,
  type CallReply,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import { toUser } from '../db/accounts.ts';
import { listWalkEndTimesMs, readProgress } from '../db/progress.ts';
import { found } from '../lib/refusal.ts';

async function getFullStreakDays(
  { db, now, settings }: AppContext,
  userId: string,
): Promise<number> {
  const toDate = (timeMs: number): string =>
    dateInZone(timeMs, settings.cityTimeZone);
  const endTimesMs = await listWalkEndTimesMs(db, userId);
  return currentStreak(endTimesMs.map(toDate), toDate(now()));
}

export async function getProgress(
  context: AppContext,
  userId: string,
): Promise<CallReply<'me'>> {
  const { db, media, now, settings } = context;
  const nowMs = now();
  const {
    walks,
    distanceM,
    durationS,
    recentWalks,
    badges,
    publishedTrails,
    pins,
    confirmedPins,
    ...user
  } = found(await readProgress(db, userId, new Date(nowMs)));

  const recent = recentWalking(
    recentWalks.map(([endedAtMs, distanceM, durationS]) => ({
      endedAtMs,
      distanceM,
      durationS,
    })),
    nowMs,
    settings.cityTimeZone,
  );
  // `recentWalks` is a bounded window, which truncates a streak of a week or more.
  const streakDays =
    recent.streakDays < DAYS_PER_WEEK
      ? recent.streakDays
      : await getFullStreakDays(context, userId);
  const measures: Required<BadgeMeasures> = {
    walks,
    distanceM,
    streakDays,
    publishedTrails,
    pins,
    confirmedPins,
  };
  return {
    user: toUser(user, media),
    lifetime: walkTotals(walks, distanceM, durationS),
    week: recent.week,
    days: recent.days,
    streakDays,
    badges: badges
      .sort(
        ([firstCode], [secondCode]) =>
          BADGE_CODES.indexOf(firstCode) - BADGE_CODES.indexOf(secondCode),
      )
      .map(([code, metric, threshold, earnedAt]) =>
        badgeWithProgress({ code, metric, threshold }, measures, earnedAt),
      ),
  };
}
