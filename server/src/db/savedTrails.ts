import type { TrailSummary } from '@evenway/core';
import { found, Refusal } from '../lib/refusal.ts';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import {
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

/** The list is not paginated, and the app stores an offline map for each entry. */
const MAX_SAVED_TRAILS = 500;

const FROM_SAVED = `FROM saved_trail s JOIN trail t ON t.id = s.trail_id
  WHERE s.user_id = $1 AND ${canSeeTrail('t', '$1')}`;

const LIST_SAVED = `SELECT ${trailSummaryColumns('t', '$1')} ${FROM_SAVED} ORDER BY s.saved_at DESC`;

const SAVE_TRAIL = `
  WITH target AS (
    SELECT id, (SELECT count(*) ${FROM_SAVED} AND t.id <> $2) < ${MAX_SAVED_TRAILS} AS allowed
    FROM trail WHERE id = $2 AND ${canSeeTrail('trail', '$1')}
  ), saved AS (
    INSERT INTO saved_trail (user_id, trail_id) SELECT $1, id FROM target WHERE allowed
    ON CONFLICT DO NOTHING)
  SELECT allowed FROM target`;

export async function listSavedTrails(
  db: Queryable,
  userId: string,
): Promise<TrailSummary[]> {
  return (await db.rows<TrailSummaryRow>(LIST_SAVED, [userId])).map(
    toTrailSummary,
  );
}

export async function addSavedTrail(
  db: Queryable,
  userId: string,
  trailId: string,
): Promise<void> {
  const { allowed } = found(
    await db.row<{ allowed: boolean }>(SAVE_TRAIL, [userId, trailId]),
  );
  if (!allowed) {
    throw new Refusal('tooManySaved', { limit: MAX_SAVED_TRAILS });
  }
}

export async function removeSavedTrail(
  db: Queryable,
  userId: string,
  trailId: string,
): Promise<void> {
  await db.run('DELETE FROM saved_trail WHERE user_id = $1 AND trail_id = $2', [
    userId,
    trailId,
  ]);
}
