import type { Trail } from '@evenway/core';
import type { Queryable } from './database.ts';

interface ImportRecord {
  rowIds: string[];
  digest: string;
}

export interface CityTrailRow
  extends
    ImportRecord,
    Pick<
      Trail,
      'name' | 'description' | 'tags' | 'slope' | 'surface' | 'surveyedAt'
    > {
  externalId: string;
  grade: Trail['cityGrade'];
  searchKey: string;
  detailsPending: boolean;
}

const UPSERT = `
  WITH input AS (
    SELECT * FROM json_to_recordset($1) AS input (
      "externalId" text, name text, "searchKey" text, description text, tags text[], grade text,
      slope text, surface text, "surveyedAt" timestamptz, "detailsPending" boolean,
      "rowIds" text[], digest text)
  ), upserted AS (
    INSERT INTO trail (
      origin, visibility, external_id, name, search_key, description, tags, city_grade,
      slope, surface, surveyed_at, details_pending, created_at, updated_at)
    SELECT 'city', 'public', "externalId", name, "searchKey", description, tags, grade,
      slope, surface, "surveyedAt", "detailsPending", $2, $2
    FROM input
    ON CONFLICT (external_id) DO UPDATE SET
      name = excluded.name, search_key = excluded.search_key, description = excluded.description,
      tags = excluded.tags, city_grade = excluded.city_grade, slope = excluded.slope,
      surface = excluded.surface, width = NULL, surveyed_at = excluded.surveyed_at,
      details_pending = excluded.details_pending, updated_at = $2, deleted_at = NULL
    RETURNING id, external_id AS "externalId"
  ), imported AS (
    INSERT INTO city_trail (trail_id, row_ids, digest)
    SELECT id, "rowIds", digest FROM upserted JOIN input USING ("externalId")
    ON CONFLICT (trail_id) DO UPDATE SET row_ids = excluded.row_ids, digest = excluded.digest
  )
  SELECT id, "externalId" FROM upserted`;

/** Returns the digests of the city trails that are not deleted, by external id. */
export async function readCityDigests(
  db: Queryable,
): Promise<Map<string, string>> {
  const rows = await db.rows<{ externalId: string; digest: string }>(
    `SELECT external_id AS "externalId", digest
     FROM city_trail JOIN trail ON id = trail_id WHERE deleted_at IS NULL`,
  );
  return new Map(rows.map(row => [row.externalId, row.digest]));
}

/** Inserts, updates or restores `trails`. Returns their ids, by external id. */
export async function upsertCityTrails(
  tx: Queryable,
  trails: readonly CityTrailRow[],
  updatedAt: string,
): Promise<Map<string, string>> {
  const rows = await tx.rows<{ externalId: string; id: string }>(UPSERT, [
    JSON.stringify(trails),
    updatedAt,
  ]);
  return new Map(rows.map(row => [row.externalId, row.id]));
}

/** Returns the ids of the deleted trails. */
export async function softDeleteCityTrails(
  tx: Queryable,
  externalIds: string[],
  deletedAt: string,
): Promise<string[]> {
  const rows = await tx.rows<{ id: string }>(
    `UPDATE trail SET deleted_at = $2
     WHERE external_id IN (SELECT unnest($1::text[])) RETURNING id`,
    [externalIds, deletedAt],
  );
  return rows.map(row => row.id);
}

export function readPendingDetails(
  db: Queryable,
  trailId: string,
): Promise<ImportRecord | undefined> {
  return db.row(
    `SELECT row_ids AS "rowIds", digest
     FROM city_trail JOIN trail ON id = trail_id WHERE id = $1 AND details_pending`,
    [trailId],
  );
}

/** Does nothing if a refresh has changed the trail since `digest` was read. */
export async function writeCityDetails(
  db: Queryable,
  trailId: string,
  digest: string,
  { width, surface }: Pick<Trail, 'width' | 'surface'>,
): Promise<void> {
  await db.run(
    `UPDATE trail SET width = $3, surface = $4, details_pending = false
     FROM city_trail WHERE id = $1 AND trail_id = $1 AND digest = $2`,
    [trailId, digest, width, surface],
  );
}
