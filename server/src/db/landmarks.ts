import {
  centreOf,
  encodeLine,
  LANDMARK_REACH_M,
  type Bounds,
  type Landmark,
  type LandmarkKind,
  type LatLng,
  type LineString,
  type TrailOrigin,
} from '@evenway/core';
import type { Queryable } from './database.ts';
import { toEnvelope, toGeometry } from './geometry.ts';

export type LandmarkSource = 'map' | 'city';
export type LandmarkRow = Omit<Landmark, 'outline'> & {
  points: readonly LatLng[];
};

export interface TrailSurroundings {
  trailId: string;
  origin: TrailOrigin;
  path: LineString;
  gaps: number[];
  landmarks: { id: string; kind: LandmarkKind; positions: number[][] }[];
}

export interface LandmarkLink {
  trailId: string;
  landmarkId: string;
  kind: LandmarkKind;
  outline: string;
}

const LONGEST_REACH_M = Math.max(...Object.values(LANDMARK_REACH_M));

const STORE = `
  WITH gone AS (
    DELETE FROM landmark WHERE id IN (
      SELECT id FROM landmark WHERE source = $1 EXCEPT SELECT unnest($2::text[]))
    RETURNING id
  ), written AS (
    INSERT INTO landmark AS l (source, id, kind, name, access, wheelchair, outline, surveyed_at, shape)
    SELECT $1, * FROM unnest(
      $2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::text[], $8::timestamptz[], $9::bytea[])
    ON CONFLICT (id) DO UPDATE SET
      kind = excluded.kind, name = excluded.name, access = excluded.access,
      wheelchair = excluded.wheelchair, outline = excluded.outline,
      surveyed_at = excluded.surveyed_at, shape = excluded.shape
    WHERE l IS DISTINCT FROM excluded
    RETURNING id, shape
  )
  SELECT trail_id AS id FROM trail_landmark
  WHERE landmark_id = ANY (ARRAY(SELECT id FROM gone UNION ALL SELECT id FROM written))
  UNION
  SELECT trail_id FROM written, LATERAL (
    SELECT trail_id FROM trail_section
    WHERE section && ST_Expand(shape, map_units(${LONGEST_REACH_M}, shape)) OFFSET 0) near`;

/** Makes these the only landmarks from their source. Gives the trails that may be affected. */
export async function storeLandmarks(
  tx: Queryable,
  source: LandmarkSource,
  rows: readonly LandmarkRow[],
): Promise<string[]> {
  const trails = await tx.rows<{ id: string }>(STORE, [
    source,
    rows.map(row => row.id),
    rows.map(row => row.kind),
    rows.map(row => row.name),
    rows.map(row => row.access),
    rows.map(row => row.wheelchair),
    rows.map(row => encodeLine(row.points)),
    rows.map(row => row.surveyedAt),
    rows.map(row => toGeometry(row.points)),
  ]);
  return trails.map(({ id }) => id);
}

const SURROUNDINGS = `
  SELECT t.id AS "trailId", t.origin, p.path, p.gaps, near.landmarks
  FROM trail t
  CROSS JOIN LATERAL (
    SELECT json_agg(json_build_object(
      'id', id, 'kind', kind,
      'positions', ST_AsGeoJSON(ST_Points(ST_Transform(shape, 4326)))::json -> 'coordinates')) AS landmarks
    FROM (
      SELECT DISTINCT ON (id) candidate.* FROM trail_section s, LATERAL (
        SELECT id, kind, shape FROM landmark
        WHERE shape && ST_Expand(section, map_units(${LONGEST_REACH_M}, section))
          AND ST_DWithin(section, shape, map_units(($2::jsonb ->> kind)::float8, shape))
        OFFSET 0) candidate
      WHERE s.trail_id = t.id
    ) within_reach
  ) near
  JOIN trail_path p ON p.trail_id = t.id
  WHERE t.id = ANY ($1) AND near.landmarks IS NOT NULL`;

/** Those of the trails that have any landmark within reach. */
export function readSurroundings(
  tx: Queryable,
  trailIds: string[],
): Promise<TrailSurroundings[]> {
  return tx.rows(SURROUNDINGS, [trailIds, LANDMARK_REACH_M]);
}

const WRITE_LINKS = `
  WITH link AS (
    SELECT * FROM json_to_recordset($2) AS link ("trailId" uuid, "landmarkId" text, kind text, outline text)
  ), written AS (
    INSERT INTO trail_landmark SELECT "trailId", "landmarkId", outline FROM link
  ), counts AS (
    SELECT id,
      count(*) FILTER (WHERE kind = 'steps') AS steps,
      count(*) FILTER (WHERE kind = 'toilet') AS toilets,
      count(*) FILTER (WHERE kind = 'bench') AS benches,
      count(*) FILTER (WHERE kind NOT IN ('steps', 'toilet', 'bench')) AS warnings
    FROM (SELECT DISTINCT unnest($1::uuid[]) AS id) given LEFT JOIN link ON "trailId" = id
    GROUP BY id
  )
  UPDATE trail
  SET (steps_count, toilet_count, bench_count, warning_count) = (steps, toilets, benches, warnings)
  FROM counts
  WHERE trail.id = counts.id
    AND (steps_count, toilet_count, bench_count, warning_count) <> (steps, toilets, benches, warnings)`;

export async function replaceLinks(
  tx: Queryable,
  trailIds: string[],
  links: LandmarkLink[],
): Promise<void> {
  await tx.run('DELETE FROM trail_landmark WHERE trail_id = ANY ($1)', [
    trailIds,
  ]);
  await tx.run(WRITE_LINKS, [trailIds, JSON.stringify(links)]);
}

const IN_VIEW = `
  SELECT coalesce(json_agg(landmark), '[]') AS landmarks FROM (
    SELECT landmark_json(l, l.outline) AS landmark FROM landmark l
    WHERE shape && $1::geometry AND (shape @ $1::geometry OR ST_Intersects($1::geometry, shape))
    ORDER BY shape <-> $2::geometry LIMIT $3) nearest`;

export async function readLandmarksInView(
  db: Queryable,
  view: Bounds,
  limit: number,
): Promise<Landmark[]> {
  const [{ landmarks }] = await db.rows<{ landmarks: Landmark[] }>(IN_VIEW, [
    toEnvelope(view),
    toGeometry([centreOf(view)]),
    limit,
  ]);
  return landmarks;
}
