import {
  blockingReachM,
  encodeLine,
  estimateMinutes,
  explainFit,
  measureLine,
  nearestOnLine,
  splitAtGaps,
  toLineString,
  trailReachM,
  type LatLng,
  type TrailDetail,
} from '@evenway/core';
import {
  areFriends,
  FAKE_URL,
  requireRow,
  type RequestContext,
  type TrailRow,
} from './records.ts';

export function listVisibleTrails({ db, user }: RequestContext): TrailRow[] {
  return db.trails.filter(
    ({ userId, visibility }) =>
      userId === user.id ||
      visibility === 'public' ||
      (visibility === 'friends' && areFriends(db, userId, user.id)),
  );
}

export function findVisibleTrail(
  context: RequestContext,
  trailId?: string | null,
) {
  return listVisibleTrails(context).find(({ id }) => id === trailId);
}

export function getVisibleTrail(
  context: RequestContext,
  trailId: string,
): TrailRow {
  return requireRow(findVisibleTrail(context, trailId));
}

export function getDistanceToTrailM(
  { shape }: TrailRow,
  point: LatLng,
): number {
  return nearestOnLine(measureLine(shape.points), point).awayM;
}

export function toTrailDetail(
  { db, user }: RequestContext,
  row: TrailRow,
): TrailDetail {
  const { points, gaps, lengthM } = row.shape;
  const origin = row.walkId ? 'recorded' : 'imported';
  const reviews = db.reviews.filter(({ trailId }) => trailId === row.id);
  const pins = db.pins
    .filter(
      pin =>
        pin.status === 'open' &&
        (pin.trailId === row.id ||
          getDistanceToTrailM(row, pin) <= trailReachM(pin)),
    )
    .map(pin => ({
      pin,
      blocking: getDistanceToTrailM(row, pin) <= (blockingReachM(pin) ?? -1),
    }));
  const fit = explainFit(
    user.mobilityProfile,
    {
      origin,
      cityGrade: null,
      slope: null,
      taggedStepFree: row.tags.includes('stepFree'),
      gapCount: gaps.length,
      openPinCount: pins.length,
      blockingPinCount: pins.filter(({ blocking }) => blocking).length,
      stepsCount: 0,
      cityWarningCount: 0,
      completionCount: 0,
    },
    {
      pins,
      madeAt: row.createdAt,
      surveyedAt: null,
      warningsSurveyedAt: null,
      mappedAt: null,
      lastCompletedAt: null,
    },
  );
  const ratingSum = reviews.reduce((sum, { rating }) => sum + rating, 0);
  return {
    trail: {
      ...row,
      source: 'user',
      origin,
      lengthM,
      estMinutes: estimateMinutes(lengthM, user.mobilityProfile),
      openPinCount: pins.length,
      ratingAvg: ratingSum / (reviews.length || 1),
      ratingCount: reviews.length,
      verdict: fit.verdict,
      fit,
      outline: splitAtGaps(points, gaps).map(encodeLine),
      path: toLineString(points),
      gaps,
      ownerId: row.userId,
      ownerNickname:
        db.users.find(({ id }) => id === row.userId)?.nickname ?? null,
      externalId: null,
      cityGrade: null,
      slope: null,
      surface: null,
      width: null,
      surveyedAt: null,
      shareUrl: `${FAKE_URL}/share/${row.id}`,
      updatedAt: row.createdAt,
    },
    pins: pins.map(({ pin }) => pin),
    landmarks: [],
    reviews,
  };
}
