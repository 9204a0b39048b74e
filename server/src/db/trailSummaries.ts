import {
  estimateMinutes,
  summarizeFit,
  TRAIL_TAGS,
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
  t_name: string;
  t_completions: Partial<Record<MobilityProfile, Completions>> | null;
  /** The other values, joined: pg decodes each column separately, which dominates a list of 100 trails. */
  t_fields: string;
}

type TrailFields = [
  profile: MobilityProfile,
  id: string,
  origin: TrailOrigin,
  tags: string,
  outline: string,
  cityGrade: CityGrade | '',
  slope: Slope | '',
  ...numbers: string[],
];

interface ParsedTrailRow {
  summary: TrailSummary;
  /** The viewer's. */
  profile: MobilityProfile;
  evidence: TrailEvidence;
  /** By users with the viewer's profile. */
  completions: Completions | undefined;
}

/** Occurs in no id, number, enum value or encoded polyline. */
const FIELD_SEPARATOR = ';';

/** The viewer's mobility profile, in SQL. */
export function profileOf(viewer: string): string {
  return `(SELECT mobility_profile FROM account viewer WHERE viewer.id = ${viewer})`;
}

/** The columns of a `TrailSummaryRow`. Their prefix keeps them apart from a query's own. */
export function trailSummaryColumns(t: string, viewer: string): string {
  // The account may be deleted while its request runs; the strictest profile is then the safe one.
  return `${t}.name AS t_name, nullif(${t}.completions, '{}') AS t_completions,
    concat_ws('${FIELD_SEPARATOR}',
      coalesce(${profileOf(viewer)}, 'wheelchair'), ${t}.id, ${t}.origin, ${t}.shown_tags, ${t}.outline,
      coalesce(${t}.city_grade, ''), coalesce(${t}.slope, ''),
      ${t}.length_m, ${t}.rating_sum, ${t}.rating_count, ${t}.gap_count,
      ${t}.open_pin_count, ${t}.blocking_pin_count, ${t}.steps_count, ${t}.warning_count) AS t_fields`;
}

export function parseTrailRow(row: TrailSummaryRow): ParsedTrailRow {
  const [profile, id, origin, tags, outline, cityGrade, slope, ...numbers] =
    row.t_fields.split(FIELD_SEPARATOR) as TrailFields;
  const [
    lengthM,
    ratingSum,
    ratingCount,
    gapCount,
    openPinCount,
    blockingPinCount,
    stepsCount,
    cityWarningCount,
  ] = numbers.map(Number);
  const completions = row.t_completions?.[profile];
  const evidence: TrailEvidence = {
    origin,
    cityGrade: cityGrade || null,
    slope: slope || null,
    taggedStepFree: tags.includes('stepFree'),
    gapCount,
    openPinCount,
    blockingPinCount,
    stepsCount,
    cityWarningCount,
    completionCount: completions?.people ?? 0,
  };
  const { verdict, reason } = summarizeFit(profile, evidence);
  const summary: TrailSummary = {
    id,
    name: row.t_name,
    source: origin === 'city' ? 'public' : 'user',
    tags: TRAIL_TAGS.filter(tag => tags.includes(tag)),
    lengthM,
    estMinutes: estimateMinutes(lengthM, profile),
    openPinCount,
    ratingAvg: Math.round((ratingSum / (ratingCount || 1)) * 100) / 100,
    ratingCount,
    verdict,
    reason,
    outline: outline.split(' '),
  };
  return { summary, profile, evidence, completions };
}

export function toTrailSummary(row: TrailSummaryRow): TrailSummary {
  return parseTrailRow(row).summary;
}
