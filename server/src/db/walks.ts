import type { CallReply, LineString, Walk } from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import { isDeletedId } from './deletedIds.ts';
import { toGeometry } from './geometry.ts';
import { PAGE_LIMIT, readCursor, toPage } from './paging.ts';
import type { TrailLine } from './trailLines.ts';

export interface MeasuredWalk extends Omit<Walk, 'trailName'> {
  completed: boolean;
  pointCount: number;
  lines: LineString[];
}

const WALK_COLUMNS = `w.id, w.kind, w.status, t.id AS "trailId", t.name AS "trailName",
  w.started_at AS "startedAt", w.ended_at AS "endedAt",
  w.distance_m AS "distanceM", w.duration_s AS "durationS"`;

/** `trailId` and `trailName` are null if the trail is no longer visible to the user. */
const WALKS = `walk w LEFT JOIN trail t ON t.id = w.trail_id AND ${canSeeTrail('t', '$1')}`;

const FIND_WALK = `SELECT ${WALK_COLUMNS} FROM ${WALKS} WHERE w.user_id = $1 AND w.id = $2`;

export function findWalk(
  db: Queryable,
  userId: string,
  walkId: string,
): Promise<Walk | undefined> {
  return db.row(FIND_WALK, [userId, walkId]);
}

type Track = Pick<MeasuredWalk, 'lines' | 'pointCount'>;

const WALK_WITH_TRACK = `
  SELECT ${WALK_COLUMNS}, lines, point_count AS "pointCount"
  FROM ${WALKS} JOIN walk_track ON walk_id = w.id WHERE w.user_id = $1 AND w.id = $2`;

export async function findWalkTrack(
  db: Queryable,
  userId: string,
  walkId: string,
): Promise<(Track & { walk: Walk }) | undefined> {
  const row = await db.row<Walk & Track>(WALK_WITH_TRACK, [userId, walkId]);
  if (!row) {
    return undefined;
  }
  const { lines, pointCount, ...walk } = row;
  return { walk, lines, pointCount };
}

const FINISHED_WALKS = `
  SELECT ${WALK_COLUMNS} FROM ${WALKS}
  WHERE w.user_id = $1 AND w.status = 'finished' AND (w.ended_at, w.id) < ($2, $3)
  ORDER BY w.ended_at DESC, w.id DESC LIMIT ${PAGE_LIMIT}`;

export async function listFinishedWalks(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<CallReply<'myWalks'>> {
  const rows = await db.rows<Walk & { endedAt: string }>(FINISHED_WALKS, [
    userId,
    ...readCursor(cursor),
  ]);
  const { items, nextCursor } = toPage(rows, walk => [walk.endedAt, walk.id]);
  return { walks: items, nextCursor };
}

/** No-op if `walk.id` belongs to another user or the stored walk is not active. */
export async function upsertWalk(
  db: Queryable,
  userId: string,
  walk: MeasuredWalk,
): Promise<void> {
  await db.run(
    `WITH written AS (
       INSERT INTO walk (user_id, mobility_profile, id, trail_id, kind, status,
         started_at, ended_at, distance_m, duration_s, completed)
       SELECT id, mobility_profile, $2, $3, $4, $5, $6, $7, $8, $9, $10 FROM account WHERE id = $1
       ON CONFLICT (id) DO UPDATE SET
         trail_id = $3, kind = $4, status = $5, started_at = $6, ended_at = $7,
         distance_m = $8, duration_s = $9, completed = $10
       WHERE walk.user_id = $1 AND walk.status = 'active'
       RETURNING id)
     INSERT INTO walk_track (walk_id, point_count, lines) SELECT id, $11, $12 FROM written
     ON CONFLICT (walk_id) DO UPDATE SET point_count = $11, lines = $12`,
    [
      userId,
      walk.id,
      walk.trailId,
      walk.kind,
      walk.status,
      walk.startedAt,
      walk.endedAt,
      walk.distanceM,
      walk.durationS,
      walk.completed,
      walk.pointCount,
      JSON.stringify(walk.lines),
    ],
  );
}

/** Returns true if the walk is now deleted, including by an earlier request. */
export async function deleteWalk(
  db: Queryable,
  userId: string,
  walkId: string,
): Promise<boolean> {
  const deletedCount = await db.run(
    'DELETE FROM walk WHERE user_id = $1 AND id = $2',
    [userId, walkId],
  );
  return deletedCount > 0 || isDeletedId(db, walkId);
}

/** Links a recorded walk to the trail created from it. */
export async function linkWalkToTrail(
  tx: Queryable,
  walkId: string,
  trailId: string,
): Promise<void> {
  await tx.run(
    `UPDATE walk SET trail_id = $2, completed = false WHERE id = $1 AND kind = 'record'`,
    [walkId, trailId],
  );
}

const RESET_COMPLETIONS = `
  UPDATE walk SET completed = false
  FROM unnest($1::uuid[], $2::bytea[]) AS replacement (trail_id, line)
  WHERE walk.trail_id = replacement.trail_id AND completed AND NOT EXISTS (
    SELECT FROM trail_line stored
    WHERE stored.trail_id = replacement.trail_id AND stored.line = replacement.line::geometry)`;

/**
 * Call it before storing `lines`. A completion is evidence only for the line
 * that was walked, so it is cleared where the stored line is about to change.
 */
export async function resetCompletions(
  tx: Queryable,
  lines: readonly TrailLine[],
): Promise<void> {
  await tx.run(RESET_COMPLETIONS, [
    lines.map(line => line.trailId),
    lines.map(line => toGeometry(line.points)),
  ]);
}

const FOLLOWED_PATH = `
  SELECT path FROM trail t JOIN trail_path ON trail_id = t.id
  WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}`;

export async function findFollowedPath(
  db: Queryable,
  userId: string,
  trailId: string,
): Promise<LineString | undefined> {
  return (await db.row<{ path: LineString }>(FOLLOWED_PATH, [userId, trailId]))
    ?.path;
}
