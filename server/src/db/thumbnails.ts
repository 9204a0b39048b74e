import type { LineString } from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';

const LINE_VERSION = `
  SELECT md5(length_m || outline) AS version FROM trail t
  WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}`;

/** Changes whenever the line does. There is none for a trail that the viewer may not see. */
export async function visibleLineVersion(
  db: Queryable,
  viewerId: string | null,
  trailId: string,
): Promise<string | undefined> {
  const row = await db.row<{ version: string }>(LINE_VERSION, [
    viewerId,
    trailId,
  ]);
  return row?.version;
}

/** Nothing, if the line has changed since that version was read. */
export function readLineVersion(
  db: Queryable,
  trailId: string,
  version: string,
): Promise<{ path: LineString; gaps: number[] } | undefined> {
  return db.row(
    `SELECT path, gaps FROM trail JOIN trail_path ON trail_id = id
     WHERE id = $1 AND md5(length_m || outline) = $2`,
    [trailId, version],
  );
}
