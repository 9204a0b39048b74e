import {
  encodeLine,
  MAX_PIN_ACCURACY_M,
  PIN_CATEGORIES,
  splitAtGaps,
  toLineString,
  trailReachM,
  type TrailShape,
} from '@evenway/core';
import type { Queryable } from './database.ts';
import { toGeometry } from './geometry.ts';

export type TrailLine = TrailShape & { trailId: string };

const OUTLINE_TOLERANCE_M = 5;
const SEGMENTS_PER_SECTION = 32;
const LONGEST_PIN_REACH_M = Math.max(
  ...PIN_CATEGORIES.map(category =>
    trailReachM({ category, accuracyM: MAX_PIN_ACCURACY_M }),
  ),
);

const WRITE_LINES = `
  WITH given AS (
    SELECT id, line::geometry, path, gaps::int[], length_m, lat, lng
    FROM unnest($1::uuid[], $2::bytea[], $3::json[], $4::text[], $5::int[], $6::float8[], $7::float8[])
      AS given (id, line, path, gaps, length_m, lat, lng)
  ), outlines AS (
    SELECT id, string_agg(coalesce(lone_point, ST_AsEncodedPolyline(ST_Transform(ST_Simplify(
      part::geometry, map_units(${OUTLINE_TOLERANCE_M}, part::geometry), true), 4326))),
      ' ' ORDER BY position) AS outline
    FROM unnest($8::uuid[], $9::bytea[], $10::text[]) WITH ORDINALITY AS parts (id, part, lone_point, position)
    GROUP BY id
  ), summaries AS (
    UPDATE trail SET
      length_m = given.length_m, gap_count = cardinality(gaps), outline = outlines.outline,
      box = ST_Envelope(line), start_lat = lat, start_lng = lng
    FROM given JOIN outlines USING (id) WHERE trail.id = given.id
    RETURNING trail.id, 'stepFree' = ANY (tags) AS step_free, has_hazard(trail), line
  ), paths AS (
    INSERT INTO trail_path (trail_id, gaps, path) SELECT id, gaps, path FROM given
    ON CONFLICT (trail_id) DO UPDATE SET gaps = excluded.gaps, path = excluded.path
  )
  INSERT INTO trail_line (trail_id, step_free, has_hazard, line) SELECT * FROM summaries
  ON CONFLICT (trail_id) DO UPDATE SET line = excluded.line`;

const WRITE_SECTIONS = `
  WITH deleted AS (DELETE FROM trail_section WHERE trail_id = ANY ($1))
  INSERT INTO trail_section SELECT trail_id, section FROM trail_line, LATERAL (
    SELECT ST_MakeLine(geom ORDER BY path[1]) AS section
    FROM ST_DumpSegments(line) GROUP BY path[1] / ${SEGMENTS_PER_SECTION}) sections
  WHERE trail_id = ANY ($1)`;

export async function writeLines(
  tx: Queryable,
  lines: readonly TrailLine[],
): Promise<void> {
  const parts = lines.flatMap(({ trailId, points, gaps }) =>
    splitAtGaps(points, gaps).map(part => ({ trailId, part })),
  );
  await tx.run(WRITE_LINES, [
    lines.map(line => line.trailId),
    lines.map(line => toGeometry(line.points)),
    lines.map(line => JSON.stringify(toLineString(line.points))),
    lines.map(line => `{${line.gaps.join()}}`),
    lines.map(line => Math.round(line.lengthM)),
    lines.map(line => line.points[0].lat),
    lines.map(line => line.points[0].lng),
    parts.map(({ trailId }) => trailId),
    parts.map(({ part }) => toGeometry(part)),
    parts.map(({ part }) => (part.length === 1 ? encodeLine(part) : null)),
  ]);
  await tx.run(WRITE_SECTIONS, [lines.map(line => line.trailId)]);
}

/** Holds back every pin write until the transaction ends. Take it before changing any trail's row. */
export async function lockTrailLinks(tx: Queryable): Promise<void> {
  await tx.run('SELECT pg_advisory_xact_lock(trail_links_lock())');
}

/** Blocks writes to trail lines until the transaction ends. */
export async function lockTrailLinksShared(tx: Queryable): Promise<void> {
  await tx.run('SELECT pg_advisory_xact_lock_shared(trail_links_lock())');
}

export async function linkPins(
  tx: Queryable,
  trailIds: string[],
): Promise<void> {
  await tx.run('SELECT link_trails_to_pins($1, $2)', [
    trailIds,
    LONGEST_PIN_REACH_M,
  ]);
}

export async function eraseLines(
  tx: Queryable,
  trailIds: string[],
): Promise<void> {
  await tx.run(
    `WITH lines AS (DELETE FROM trail_line WHERE trail_id = ANY ($1)),
       paths AS (DELETE FROM trail_path WHERE trail_id = ANY ($1)),
       originals AS (DELETE FROM trail_original WHERE trail_id = ANY ($1))
     UPDATE trail SET
       length_m = 0, gap_count = 0, outline = '', box = NULL, start_lat = NULL, start_lng = NULL
     WHERE id = ANY ($1)`,
    [trailIds],
  );
}
