import {
  estimateMinutes,
  TRAIL_TAGS,
  verdictFor,
  type CityGrade,
  type MobilityProfile,
  type Slope,
  type TrailEvidence,
  type TrailOrigin,
  type TrailSummary,
} from '@evenway/core';

interface Completions {
  people: number;
  lastAt: string;
}

/** Read it only through the functions below. */
export interface TrailSummaryRow {
  t_profile: MobilityProfile | null;
  t_id: string;
  t_name: string;
  t_origin: TrailOrigin;
  t_tags: string;
  t_length: number;
  t_gaps: number;
  t_outline: string;
  t_pins: number;
  t_blocking: number;
  t_steps: number;
  t_warnings: number;
  t_rating_sum: number;
  t_ratings: number;
  t_completions: Partial<Record<MobilityProfile, Completions>> | null;
  t_grade: CityGrade | null;
  t_slope: Slope | null;
}

/** The viewer's mobility profile, in SQL. */
export function profileOf(viewer: string): string {
  return `(SELECT mobility_profile FROM account viewer WHERE viewer.id = ${viewer})`;
}

/** The columns of a `TrailSummaryRow`. Their prefix keeps them apart from a query's own. */
export function trailSummaryColumns(t: string, viewer: string): string {
  return `${profileOf(viewer)} AS t_profile,
    ${t}.id AS t_id, ${t}.name AS t_name, ${t}.origin AS t_origin, ${t}.shown_tags::text AS t_tags,
    ${t}.length_m AS t_length, ${t}.gap_count AS t_gaps, ${t}.outline AS t_outline,
    ${t}.open_pin_count AS t_pins, ${t}.blocking_pin_count AS t_blocking,
    ${t}.steps_count AS t_steps, ${t}.warning_count AS t_warnings,
    ${t}.rating_sum AS t_rating_sum, ${t}.rating_count AS t_ratings,
    nullif(${t}.completions, '{}') AS t_completions,
    ${t}.city_grade AS t_grade, ${t}.slope AS t_slope`;
}

/** The account may be deleted while its request runs; the strictest profile is then the safe one. */
export function viewerProfile(row: TrailSummaryRow): MobilityProfile {
  return row.t_profile ?? 'wheelchair';
}

/** Returns the completions by users with the viewer's mobility profile. */
export function getViewerCompletions(
  row: TrailSummaryRow,
): Completions | undefined {
  return row.t_completions?.[viewerProfile(row)];
}

export function toTrailEvidence(row: TrailSummaryRow): TrailEvidence {
  return {
    origin: row.t_origin,
    cityGrade: row.t_grade,
    slope: row.t_slope,
    taggedStepFree: row.t_tags.includes('stepFree'),
    gapCount: row.t_gaps,
    openPinCount: row.t_pins,
    blockingPinCount: row.t_blocking,
    stepsCount: row.t_steps,
    cityWarningCount: row.t_warnings,
    completionCount: getViewerCompletions(row)?.people ?? 0,
  };
}

export function toTrailSummary(row: TrailSummaryRow): TrailSummary {
  const profile = viewerProfile(row);
  return {
    id: row.t_id,
    name: row.t_name,
    source: row.t_origin === 'city' ? 'public' : 'user',
    tags: TRAIL_TAGS.filter(tag => row.t_tags.includes(tag)),
    lengthM: row.t_length,
    estMinutes: estimateMinutes(row.t_length, profile),
    openPinCount: row.t_pins,
    ratingAvg:
      Math.round((row.t_rating_sum / (row.t_ratings || 1)) * 100) / 100,
    ratingCount: row.t_ratings,
    verdict: verdictFor(profile, toTrailEvidence(row)),
    outline: row.t_outline.split(' '),
  };
}
