import {
  centreOf,
  NEARBY_RADIUS_M,
  NEARBY_TRAIL_COUNT,
  VIEW_TRAIL_COUNT,
  type Bounds,
  type LatLng,
  type TrailFilter,
  type TrailSummary,
} from '@evenway/core';
import { canSeeTrail } from './access.ts';
import type { Queryable } from './database.ts';
import { toEnvelope, toGeometry } from './geometry.ts';
import { createFilteredSearch } from './trailFilter.ts';
import {
  profileOf,
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

const RADIUS = `map_units(${NEARBY_RADIUS_M}, $2::geometry)`;
const STEP_FREE_FIRST = `${profileOf('$1')} = 'wheelchair'`;

/**
 * Step-free lines use their own index scan, because the ten nearest trails may
 * include none. The second scan runs only if the first returns fewer than `limit` rows.
 */
const searchNearby = createFilteredSearch<
  TrailSummaryRow & { distance_m: number }
>({
  resultCount: NEARBY_TRAIL_COUNT,
  parameterCount: 2,
  hazardFreeCondition: 'NOT l.has_hazard',
  buildStatement(conditions, limit) {
    const selectNearest = (group: string): string => `(
      SELECT ${trailSummaryColumns('t', '$1')}, l.line <-> $2::geometry AS map_distance
      FROM trail_line l JOIN trail t ON t.id = l.trail_id
      WHERE ${group} AND l.line && (SELECT ST_Expand($2::geometry, ${RADIUS}))
        AND ${canSeeTrail('t', '$1')} ${conditions}
      ORDER BY map_distance LIMIT ${limit})`;
    return `
      SELECT *, (map_distance / (SELECT map_units(1, $2::geometry)))::int AS distance_m
      FROM (
        ${selectNearest(`l.step_free AND ${STEP_FREE_FIRST}`)} UNION ALL
        ${selectNearest(`NOT (l.step_free AND ${STEP_FREE_FIRST})`)}) nearest
      WHERE map_distance <= (SELECT ${RADIUS}) LIMIT ${limit}`;
  },
});

export async function findNearbyTrails(
  db: Queryable,
  viewerId: string,
  { lat, lng, ...filter }: LatLng & TrailFilter,
): Promise<TrailSummary[]> {
  const rows = await searchNearby(
    db,
    [viewerId, toGeometry([{ lat, lng }])],
    filter,
  );
  return rows.map(row => {
    const trail = toTrailSummary(row);
    trail.distanceM = row.distance_m;
    return trail;
  });
}

const VIEW_BOX = '(SELECT $2::geometry::box)';

/**
 * A line touches all four sides of its box. So it crosses the view if its box overlaps the
 * view and lies within the view's range on one axis, and only the others need their line read.
 */
const BOX_PROVES_CROSSING = `t.box::box && ${VIEW_BOX} AND (
  t.box::box &< ${VIEW_BOX} AND t.box::box &> ${VIEW_BOX}
  OR t.box::box &<| ${VIEW_BOX} AND t.box::box |&> ${VIEW_BOX})`;

const searchView = createFilteredSearch({
  resultCount: VIEW_TRAIL_COUNT + 1,
  parameterCount: 3,
  hazardFreeCondition: 'NOT has_hazard(t)',
  buildStatement: (conditions, limit) => `
    SELECT ${trailSummaryColumns('t', '$1')} FROM trail t
    WHERE t.box && $2::geometry AND ${canSeeTrail('t', '$1')} ${conditions}
      AND (${BOX_PROVES_CROSSING}
        OR (SELECT ST_Intersects(line, $2::geometry) FROM trail_line WHERE trail_id = t.id))
    ORDER BY t.box <#> $3::geometry LIMIT ${limit}`,
});

export async function findTrailsInView(
  db: Queryable,
  viewerId: string,
  { bbox, ...filter }: { bbox: Bounds } & TrailFilter,
): Promise<{ trails: TrailSummary[]; truncated: boolean }> {
  const values = [viewerId, toEnvelope(bbox), toGeometry([centreOf(bbox)])];
  const rows = await searchView(db, values, filter);
  return {
    trails: rows.slice(0, VIEW_TRAIL_COUNT).map(toTrailSummary),
    truncated: rows.length > VIEW_TRAIL_COUNT,
  };
}
