import type { LineString, Trail } from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';

const SELECT_TRAIL = `
  SELECT name, description, origin, path, gaps
  FROM trail t JOIN trail_path ON trail_id = t.id
  WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}`;

export function readTrailToExport(
  db: Queryable,
  viewerId: string,
  trailId: string,
): Promise<
  Pick<Trail, 'name' | 'description' | 'origin' | 'path' | 'gaps'> | undefined
> {
  return db.row(SELECT_TRAIL, [viewerId, trailId]);
}

export function readWalkToExport(
  db: Queryable,
  userId: string,
  walkId: string,
): Promise<{ startedAt: string; lines: LineString[] } | undefined> {
  return db.row(
    `SELECT started_at AS "startedAt", lines
     FROM walk JOIN walk_track ON walk_id = id WHERE id = $2 AND user_id = $1`,
    [userId, walkId],
  );
}
