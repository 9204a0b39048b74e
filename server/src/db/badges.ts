import type {
  BadgeCode,
  BadgeMeasures,
  BadgeMetric,
  BadgeRule,
} from '@evenway/core';
import type { Queryable } from './database.ts';

interface BadgeState extends BadgeMeasures {
  /** `causeId` is null while the badge is locked. */
  badges: (BadgeRule & { causeId: string | null })[];
  /** The end times from which the caller computes `streakDays`. */
  walkEndsMs?: number[] | null;
}

export const FINISHED_WALKS = `walk WHERE user_id = $1 AND status = 'finished'`;
export const ENDED_AT_MS = `(date_part('epoch', ended_at) * 1000)::bigint`;
export const WALK_END_TIMES_MS = `(SELECT json_agg(${ENDED_AT_MS}) FROM ${FINISHED_WALKS})`;

/** The subquery that computes each metric for user `$1`. */
const METRIC_QUERIES: Record<BadgeMetric, string> = {
  walks: `(SELECT count(*) FROM ${FINISHED_WALKS})`,
  distanceM: `(SELECT sum(distance_m) FROM ${FINISHED_WALKS})`,
  streakDays: WALK_END_TIMES_MS,
  publishedTrails: `(SELECT count(*) FROM trail
    WHERE owner_id = $1 AND visibility <> 'private' AND deleted_at IS NULL)`,
  pins: `(SELECT count(*) FROM pin WHERE author_id = $1)`,
  confirmedPins: `(SELECT count(DISTINCT pin_id) FROM pin_comment
    WHERE author_id = $1 AND action = 'confirm')`,
};

/** Every badge, joined to its `user_badge` row if user `$1` has earned it. */
export const BADGES_OF_USER = `badge LEFT JOIN user_badge ON badge_code = code AND user_id = $1`;

/** An aggregate over `BADGES_OF_USER`. Null, with no scan, once every badge of `metric` is earned. */
export function buildLockedMetricSql(metric: BadgeMetric): string {
  return `CASE WHEN bool_or(cause_id IS NULL AND rule->>'metric' = '${metric}')
    THEN ${METRIC_QUERIES[metric]} END`;
}

export async function readBadgeState(
  db: Queryable,
  userId: string,
  metrics: readonly BadgeMetric[],
): Promise<BadgeState> {
  const measures = metrics.map(
    metric =>
      `${buildLockedMetricSql(metric)} AS "${metric === 'streakDays' ? 'walkEndsMs' : metric}"`,
  );
  const [state] = await db.rows<BadgeState>(
    `SELECT ${measures.join()},
       coalesce(json_agg(rule || jsonb_build_object('code', code, 'causeId', cause_id)), '[]') AS badges
     FROM ${BADGES_OF_USER} WHERE rule->>'metric' = ANY ($2)`,
    [userId, metrics],
  );
  return state;
}

/** Returns the `codes` earned by `causeId`, including any that a concurrent retry inserted first. */
export async function grantBadges(
  db: Queryable,
  grant: { userId: string; causeId: string; earnedAt: Date },
  codes: BadgeCode[],
): Promise<BadgeCode[]> {
  const rows = await db.rows<{ code: BadgeCode; hasSameCause: boolean }>(
    `INSERT INTO user_badge (user_id, cause_id, earned_at, badge_code)
     SELECT $1, $2, $3, unnest($4::text[])
     ON CONFLICT (user_id, badge_code) DO UPDATE SET cause_id = user_badge.cause_id
     RETURNING badge_code AS code, cause_id = $2 AS "hasSameCause"`,
    [grant.userId, grant.causeId, grant.earnedAt, codes],
  );
  return rows.filter(row => row.hasSameCause).map(row => row.code);
}
