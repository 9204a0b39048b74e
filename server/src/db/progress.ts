import {
  DAYS_PER_WEEK,
  type BadgeCode,
  type BadgeMetric,
  type CalendarWeek,
} from '@evenway/core';
import { selectViewerAndFriendIds } from './access.ts';
import { USER_COLUMNS, type UserRow } from './accounts.ts';
import {
  BADGES_OF_USER,
  ENDED_AT_MS,
  FINISHED_WALKS,
  WALK_END_TIMES_MS,
  buildLockedMetricSql,
} from './badges.ts';
import type { Queryable } from './database.ts';
import type { PersonRow } from './people.ts';

interface ProgressRow extends UserRow {
  walks: number;
  distanceM: number;
  durationS: number;
  recentWalks: [endedAtMs: number, distanceM: number, durationS: number][];
  badges: [
    BadgeCode,
    BadgeMetric,
    threshold: number,
    earnedAt: string | null,
  ][];
  publishedTrails: number | null;
  pins: number | null;
  confirmedPins: number | null;
}

// Covers the 7-day chart and a 7-day streak that ended yesterday, in any time zone.
const RECENT_DAYS = DAYS_PER_WEEK + 2;

const PROGRESS = `
  SELECT ${USER_COLUMNS}, walk_totals.*, badge_state.*
  FROM account, (
    SELECT count(*) AS walks,
      coalesce(sum(distance_m), 0) AS "distanceM", coalesce(sum(duration_s), 0) AS "durationS",
      coalesce(json_agg(ARRAY[${ENDED_AT_MS}, distance_m, duration_s]) FILTER (
        WHERE ended_at > (SELECT $2::timestamptz - interval '${RECENT_DAYS} days')), '[]') AS "recentWalks"
    FROM ${FINISHED_WALKS}
  ) walk_totals, (
    SELECT json_agg(json_build_array(code, rule->>'metric', rule->'threshold', iso_time(earned_at))) AS badges,
      ${buildLockedMetricSql('publishedTrails')} AS "publishedTrails",
      ${buildLockedMetricSql('pins')} AS pins,
      ${buildLockedMetricSql('confirmedPins')} AS "confirmedPins"
    FROM ${BADGES_OF_USER}
  ) badge_state
  WHERE id = $1`;

export function readProgress(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<ProgressRow | undefined> {
  return db.row(PROGRESS, [userId, now]);
}

export async function listWalkEndTimesMs(
  db: Queryable,
  userId: string,
): Promise<number[]> {
  const [{ timesMs }] = await db.rows<{ timesMs: number[] | null }>(
    `SELECT ${WALK_END_TIMES_MS} AS "timesMs"`,
    [userId],
  );
  return timesMs ?? [];
}

// `distance_m > 0`: an empty walk must not change `reachedAtMs`, the tie-breaker.
const WEEKLY_TOTALS = `
  SELECT id AS "userId", coalesce(nickname, '') AS nickname, avatar,
    coalesce(distance_m, 0) AS "distanceM", coalesce(${ENDED_AT_MS}, 0) AS "reachedAtMs"
  FROM account, LATERAL (
    SELECT sum(distance_m) AS distance_m, max(ended_at) AS ended_at FROM walk
    WHERE user_id = account.id AND status = 'finished'
      AND ended_at >= $2 AND ended_at < $3 AND distance_m > 0
  ) week
  WHERE id = ANY (${selectViewerAndFriendIds('$1')})`;

/** One row each for the viewer and their friends, unsorted. */
export function listWeeklyTotals(
  db: Queryable,
  viewerId: string,
  { startMs, endMs }: CalendarWeek,
): Promise<(PersonRow & { distanceM: number; reachedAtMs: number })[]> {
  return db.rows(WEEKLY_TOTALS, [viewerId, new Date(startMs), new Date(endMs)]);
}
