import type { LatLng, Place } from '@evenway/core';
import { searchKey } from '../lib/text.ts';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';

export interface PlaceRow extends LatLng {
  name: string;
  englishName: string | null;
  kind: Place['kind'];
  prominence: number;
}

const PLACES_PER_STATEMENT = 2000;

export async function replacePlaces(
  tx: Queryable,
  places: PlaceRow[],
): Promise<void> {
  await tx.run('DELETE FROM place');
  for (let start = 0; start < places.length; start += PLACES_PER_STATEMENT) {
    const batch = places
      .slice(start, start + PLACES_PER_STATEMENT)
      .map((place, index) => ({ id: start + index, ...place }));
    await tx.run(
      `INSERT INTO place SELECT * FROM json_to_recordset($1)
       AS given (id int, name text, "englishName" text, kind text, prominence int, lat float8, lng float8)`,
      [JSON.stringify(batch)],
    );
  }
}

export async function* readPlaces(db: Queryable): AsyncGenerator<PlaceRow[]> {
  for (let start = 0; ; start += PLACES_PER_STATEMENT) {
    const batch = await db.rows<PlaceRow>(
      `SELECT name, english_name AS "englishName", kind, prominence, lat, lng
       FROM place WHERE id >= $1 AND id < $2 ORDER BY id`,
      [start, start + PLACES_PER_STATEMENT],
    );
    if (batch.length === 0) {
      return;
    }
    yield batch;
  }
}

/** Bounds the work for a query that thousands of trails match. */
const MATCHES_WEIGHED = 50;
const LAST_CHARACTER = '\u{10FFFF}';

const buildMatchQuery = (isStart: boolean): string => `
  SELECT t.* FROM trail_name_part n, LATERAL (
    SELECT id, name, search_key, start_lat, start_lng FROM trail t
    WHERE t.id = n.trail_id AND strpos(t.search_key, $2) > 0 AND ${canSeeTrail('t', '$1')}
    OFFSET 0) t
  WHERE n.is_start = ${isStart}
    AND n.part >= name_part($2, 1) AND n.part < name_part($2, 1) || '${LAST_CHARACTER}'
  ORDER BY n.part LIMIT ${MATCHES_WEIGHED}`;

/** Prefix matches rank first, so the substring scan runs only if they do not fill the limit. */
const TRAILS_NAMED = `
  WITH prefix_match AS (${buildMatchQuery(true)})
  SELECT name, 'trail' AS kind, start_lat AS lat, start_lng AS lng, id AS "trailId"
  FROM (
    TABLE prefix_match UNION
    SELECT * FROM (${buildMatchQuery(false)}) substring_match
    WHERE (SELECT count(*) FROM prefix_match) < $5
  ) found
  ORDER BY search_key <> $2, NOT starts_with(search_key, $2),
    (start_lat - $3) ^ 2 + ((start_lng - $4) * cosd($3)) ^ 2
  LIMIT $5`;

export function findTrailsNamed(
  db: Queryable,
  viewerId: string,
  query: string,
  near: LatLng,
  limit: number,
): Promise<Place[]> {
  return db.rows(TRAILS_NAMED, [
    viewerId,
    searchKey(query),
    near.lat,
    near.lng,
    limit,
  ]);
}
