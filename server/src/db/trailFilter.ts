import type { TrailFilter } from '@evenway/core';
import type { Queryable } from './database.ts';
import { toTrailSummary, type TrailSummaryRow } from './trailSummaries.ts';

/**
 * The trail `t` has mapped steps, or an open step or no-ramp pin. This contradicts
 * a `stepFree` tag, but the tag stays because the card order depends on it.
 */
export const HAS_KNOWN_STEPS = `(t.steps_count > 0 OR t.open_pin_count > 0 AND EXISTS (
  SELECT FROM trail_pin link JOIN pin ON pin.id = link.pin_id
  WHERE link.trail_id = t.id AND pin.blocking_reach_m IS NOT NULL OFFSET 0))`;

/** Multiples of `resultCount` to fetch on successive attempts, until enough rows match the verdict. */
const OVERFETCH_FACTORS = [4, 40, 400, 1e6];

interface SearchOptions {
  resultCount: number;
  /** The statement's own parameters; the filter's are numbered after them. */
  parameterCount: number;
  /** Excludes the trails that cannot have the verdict `suits`. `verdictFor` decides the rest. */
  hazardFreeCondition: string;
  /** `conditions` is empty, or starts with AND and refers to the trail alias `t`. */
  buildStatement(conditions: string, limit: number): string;
}

type Search<Row> = (
  db: Queryable,
  values: unknown[],
  filter: TrailFilter,
) => Promise<Row[]>;

/** Creates a search for the first `resultCount` trails that match a filter, in the statement's order. */
export function createFilteredSearch<Row extends TrailSummaryRow>({
  resultCount,
  parameterCount,
  hazardFreeCondition,
  buildStatement,
}: SearchOptions): Search<Row> {
  const tagsParameter = `$${parameterCount + 1}`;
  const conditions = `AND t.shown_tags @> ${tagsParameter}
    AND NOT ('stepFree' = ANY (${tagsParameter}) AND ${HAS_KNOWN_STEPS})
    AND t.length_m <= coalesce($${parameterCount + 2}, t.length_m)`;
  // Hides the conditions' selectivity from the planner, so that it keeps the ordered index scan.
  const toOpaquePredicate = (sql: string): string =>
    `AND (true ${sql}) IS DISTINCT FROM false`;
  const unfilteredSql = buildStatement('', resultCount);
  const filteredSql = buildStatement(
    toOpaquePredicate(conditions),
    resultCount,
  );
  const verdictAttempts = OVERFETCH_FACTORS.map(factor => ({
    limit: resultCount * factor,
    sql: buildStatement(
      `AND ${hazardFreeCondition} ${toOpaquePredicate(conditions)}`,
      resultCount * factor,
    ),
  }));

  return async (db, values, { verdict, tags = [], maxLengthM }) => {
    const valuesWithFilter = [...values, tags, maxLengthM];
    if (!verdict) {
      return tags.length > 0 || maxLengthM
        ? db.rows(filteredSql, valuesWithFilter)
        : db.rows(unfilteredSql, values);
    }
    let matches: Row[] = [];
    for (const { limit, sql } of verdictAttempts) {
      const rows = await db.rows<Row>(sql, valuesWithFilter);
      matches = rows.filter(row => toTrailSummary(row).verdict === verdict);
      if (matches.length >= resultCount || rows.length < limit) {
        break;
      }
    }
    return matches.slice(0, resultCount);
  };
}
