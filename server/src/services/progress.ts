import {
  BADGE_CODES,
  badgeWithProgress,
  recentWalking,
  walkTotals,
  type BadgeMeasures,
  type CallReply,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import { toUser } from '../db/accounts.ts';
import { readProgress } from '../db/progress.ts';
import { found } from '../lib/refusal.ts';

export async function getProgress(
  { db, media, now, settings }: AppContext,
  userId: string,
): Promise<CallReply<'me'>> {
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

  const { week, days, streakDays } = recentWalking(
    recentWalks.map(([endedAtMs, distanceM, durationS]) => ({
      endedAtMs,
      distanceM,
      durationS,
    })),
    nowMs,
    settings.cityTimeZone,
  );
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
    week,
    days,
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
