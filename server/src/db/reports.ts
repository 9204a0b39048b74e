import type { CheckedInput, ReportTarget } from '@evenway/core';
import { canSeeTrail, notBlocked } from './access.ts';
import type { Queryable } from './database.ts';
import { VISIBLE_POSTS } from './posts.ts';
import { VISIBLE_REVIEWS } from './reviews.ts';

/** Selects the author and text of target `$2`, if it is visible to reporter `$1`. */
const TARGET_QUERIES: Record<ReportTarget, string> = {
  trail: `SELECT owner_id, concat_ws(': ', name, nullif(description, '')) FROM trail t
    WHERE id = $2 AND ${canSeeTrail('t', '$1')}`,
  pin: 'SELECT author_id, note FROM pin WHERE id = $2 AND NOT hidden',
  comment: `SELECT c.author_id, body FROM pin_comment c JOIN pin ON pin.id = pin_id
    WHERE c.id = $2 AND NOT c.hidden AND NOT pin.hidden AND body <> ''
      AND ${notBlocked('c.author_id', '$1')}`,
  post: `SELECT p.user_id, caption FROM ${VISIBLE_POSTS} AND p.id = $2`,
  review: `SELECT r.user_id, body FROM ${VISIBLE_REVIEWS} AND r.id = $2`,
  // A user whom the reporter has already blocked can still be reported.
  user: `SELECT id, nickname FROM account WHERE id = $2 AND nickname IS NOT NULL AND (
    ${notBlocked('id', '$1')} OR EXISTS (SELECT FROM block WHERE blocker_id = $1 AND blocked_id = $2))`,
};

/** Returns the reporter stored under `id`, or undefined if the target is not visible to `reporterId`. */
export async function saveReport(
  db: Queryable,
  reporterId: string,
  { id, target, targetId, reason, note }: CheckedInput<'report'>,
  now: Date,
): Promise<{ reporterId: string | null } | undefined> {
  await db.run(
    `INSERT INTO report (reporter_id, target_id, id, target, reason, note, created_at, author_id, reported_text)
     SELECT $1, $2, $3, $4, $5, $6, $7, reported.* FROM (${TARGET_QUERIES[target]}) reported
     ON CONFLICT DO NOTHING`,
    [reporterId, targetId, id, target, reason, note, now],
  );
  return db.row(
    'SELECT reporter_id AS "reporterId" FROM report WHERE id = $1',
    [id],
  );
}
