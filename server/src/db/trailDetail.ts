import {
  CITY_WARNING_KINDS,
  dateInZone,
  explainFit,
  PAGE_SIZE,
  type Landmark,
  type LandmarkKind,
  type Trail,
  type TrailDetail,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import { SerializedJson, serializeWithField } from '../lib/serializedJson.ts';
import { canSeeTrail, notBlocked } from './access.ts';
import { selectPinColumns, toPin, type PinRow } from './pinRows.ts';
import { REVIEW_COLUMNS, toReview, type ReviewRow } from './reviews.ts';
import {
  parseTrailRow,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

type DetailFields = Pick<
  Trail,
  | 'visibility'
  | 'externalId'
  | 'ownerId'
  | 'ownerNickname'
  | 'description'
  | 'gaps'
  | 'surface'
  | 'width'
  | 'surveyedAt'
  | 'createdAt'
  | 'updatedAt'
>;

interface DetailRow extends TrailSummaryRow {
  fields: DetailFields;
  pathJson: string;
  detailsPending: boolean;
  pins: (PinRow & { blocking: boolean })[] | null;
  landmarks: Landmark[] | null;
  reviews: ReviewRow[] | null;
}

interface StoredTrailDetail extends Omit<TrailDetail, 'trail'> {
  /** Serialized, because the stored path is most of it and needs no parsing. */
  trail: SerializedJson<Trail>;
  detailsPending: boolean;
}

const TRAIL_DETAIL = `
  SELECT ${trailSummaryColumns('t', '$1')}, t.details_pending AS "detailsPending", path::text AS "pathJson",
    json_build_object(
      'visibility', t.visibility, 'externalId', t.external_id, 'ownerId', t.owner_id,
      'ownerNickname', (SELECT nickname FROM account WHERE id = t.owner_id),
      'description', t.description, 'gaps', gaps, 'surface', t.surface, 'width', t.width,
      'surveyedAt', iso_time(t.surveyed_at),
      'createdAt', iso_time(t.created_at), 'updatedAt', iso_time(t.updated_at)) AS fields,
    (SELECT json_agg(on_trail) FROM (
      SELECT ${selectPinColumns('$1')}, blocking
      FROM trail_pin link JOIN pin p ON p.id = link.pin_id WHERE link.trail_id = t.id
      ORDER BY p.last_confirmed_at DESC, p.id) on_trail) AS pins,
    (SELECT json_agg(landmark_json(l, link.outline))
      FROM trail_landmark link JOIN landmark l ON l.id = link.landmark_id
      WHERE link.trail_id = t.id) AS landmarks,
    (SELECT json_agg(visible_review) FROM (
      SELECT ${REVIEW_COLUMNS}
      FROM review r JOIN account a ON a.id = r.user_id
      WHERE r.trail_id = t.id AND NOT r.hidden AND ${notBlocked('r.user_id', '$1')}
      ORDER BY r.user_id = $1 DESC, r.created_at DESC, r.id DESC LIMIT ${PAGE_SIZE}) visible_review) AS reviews
  FROM trail t JOIN trail_path ON trail_id = t.id
  WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}`;

function findLatestSurveyTime(
  landmarks: Landmark[],
  kinds: readonly LandmarkKind[],
): string | null {
  const times = landmarks.flatMap(({ kind, surveyedAt }) =>
    kinds.includes(kind) && surveyedAt ? surveyedAt : [],
  );
  return times.sort().at(-1) ?? null;
}

export async function findTrailDetail(
  { db, media, settings }: AppContext,
  viewerId: string,
  trailId: string,
): Promise<StoredTrailDetail | undefined> {
  const row = await db.row<DetailRow>(TRAIL_DETAIL, [viewerId, trailId]);
  if (!row) {
    return undefined;
  }
  const pins = (row.pins ?? []).map(link => ({
    pin: toPin(link, media),
    blocking: link.blocking,
  }));
  const landmarks = row.landmarks ?? [];
  const { summary, profile, evidence, completions } = parseTrailRow(row);
  const trail: Omit<Trail, 'path'> = Object.assign(summary, row.fields, {
    origin: evidence.origin,
    cityGrade: evidence.cityGrade,
    slope: evidence.slope,
    shareUrl: `${settings.publicUrl}/share/${trailId}`,
    fit: explainFit(profile, evidence, {
      pins,
      surveyedAt: row.fields.surveyedAt,
      warningsSurveyedAt: findLatestSurveyTime(landmarks, CITY_WARNING_KINDS),
      mappedAt: findLatestSurveyTime(landmarks, ['steps']),
      madeAt: row.fields.createdAt,
      lastCompletedAt: completions
        ? dateInZone(Date.parse(completions.lastAt), settings.cityTimeZone)
        : null,
    }),
  });
  const path = new SerializedJson<Trail['path']>(row.pathJson);
  return {
    trail: serializeWithField(trail, 'path', path),
    pins: pins.map(({ pin }) => pin),
    landmarks,
    reviews: (row.reviews ?? []).map(review => toReview(review, media)),
    detailsPending: row.detailsPending,
  };
}
