import {
  BADGE_CODES,
  badgesReached,
  dateInZone,
  longestStreak,
  type BadgeCode,
  type BadgeMetric,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import { grantBadges, readBadgeState } from '../db/badges.ts';

/**
 * Evaluates the badges of `metrics` and returns those earned by the record `causeId`,
 * so a retried request gets the same result. Call it after that record has committed.
 */
export async function awardBadges(
  { db, now, settings }: AppContext,
  userId: string,
  metrics: BadgeMetric[],
  causeId: string,
): Promise<BadgeCode[]> {
  const { badges, walkEndsMs, ...counts } = await readBadgeState(
    db,
    userId,
    metrics,
  );
  const streakDays = longestStreak(
    (walkEndsMs ?? []).map(endMs => dateInZone(endMs, settings.cityTimeZone)),
  );
  const reachedCodes = badgesReached(
    badges.filter(badge => badge.causeId === null),
    { ...counts, streakDays },
  );

  const earnedCodes = badges
    .filter(badge => badge.causeId === causeId)
    .map(badge => badge.code);
  if (reachedCodes.length > 0) {
    const earnedAt = new Date(now());
    earnedCodes.push(
      ...(await grantBadges(db, { userId, causeId, earnedAt }, reachedCodes)),
    );
  }
  return BADGE_CODES.filter(code => earnedCodes.includes(code));
}
