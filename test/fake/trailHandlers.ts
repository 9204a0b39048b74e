import {
  boundsContain,
  canSaveRecording,
  fromLineString,
  measureWalk,
  NEARBY_RADIUS_M,
  NEARBY_TRAIL_COUNT,
  shapeTrail,
  toLineString,
  trailFormSchema,
  VIEW_TRAIL_COUNT,
  type TrailFilter,
} from '@evenway/core';
import { hasKnownSteps } from '../support/hasKnownSteps.ts';
import {
  awardBadges,
  requireRow,
  filterByOwner,
  HttpError,
  insertOnce,
  type RequestContext,
  type Handlers,
  type TrailRow,
} from './records.ts';
import {
  getDistanceToTrailM,
  toTrailDetail,
  findVisibleTrail,
  getVisibleTrail,
  listVisibleTrails,
} from './trailViews.ts';

function getRecordedLines({ db, user }: RequestContext, walkId?: string) {
  const walk = requireRow(
    filterByOwner(db.walks, user).find(({ id }) => id === walkId),
  );
  const measure = measureWalk(walk.segments, Date.parse(walk.startedAt));
  if (!canSaveRecording(measure)) {
    throw new HttpError(400, 'recordingTooShort');
  }
  return measure.lines;
}

function filterTrails(context: RequestContext, filter: TrailFilter) {
  const { tags = [], maxLengthM = Infinity } = filter;
  return listVisibleTrails(context)
    .map(row => ({ ...toTrailDetail(context, row).trail, row }))
    .filter(
      trail =>
        tags.every(tag => trail.tags.includes(tag)) &&
        !(tags.includes('stepFree') && hasKnownSteps(trail)) &&
        trail.lengthM <= maxLengthM &&
        trail.verdict === (filter.verdict ?? trail.verdict),
    );
}

const getOriginalLines = (
  context: RequestContext,
  { path, walkId }: Pick<TrailRow, 'path' | 'walkId'>,
) => (path ? [fromLineString(path)] : getRecordedLines(context, walkId));

function getOwnTrail(context: RequestContext, trailId: string) {
  const row = getVisibleTrail(context, trailId);
  if (row.userId !== context.user.id) {
    throw new HttpError(403, 'notYours');
  }
  return row;
}

export const trailHandlers: Handlers = {
  uploadWalk({ id, trailId, endedAt = null, ...fields }, context) {
    const trail = findVisibleTrail(context, trailId);
    const walk = insertOnce(context.db.walks, id, context.user, () => ({
      ...fields,
      ...measureWalk(fields.segments, Date.parse(fields.startedAt)),
      trailId: trail?.id ?? null,
      trailName: trail?.name ?? null,
      endedAt,
    }));
    return { walk, newBadges: awardBadges(context, id) };
  },

  myWalks: (_, { db, user }) => ({
    walks: filterByOwner(db.walks, user).reverse(),
    nextCursor: null,
  }),

  createTrail(input, context) {
    const { id, trim } = input;
    const row = insertOnce(context.db.trails, id, context.user, () => ({
      ...input,
      shape: shapeTrail(getOriginalLines(context, input), trim),
      createdAt: context.now,
    }));
    return {
      ...toTrailDetail(context, row),
      newBadges: awardBadges(context, id),
    };
  },

  trailOriginal({ trailId }, context) {
    const row = getOwnTrail(context, trailId);
    return {
      form: trailFormSchema.parse(row),
      origin: toTrailDetail(context, row).trail.origin,
      lines: getOriginalLines(context, row).map(toLineString),
    };
  },

  updateTrail({ trailId, ...changes }, context) {
    const row = Object.assign(getOwnTrail(context, trailId), changes);
    row.shape = shapeTrail(getOriginalLines(context, row), row.trim);
    return { ...toTrailDetail(context, row), newBadges: [] };
  },

  deleteTrail({ trailId }, context) {
    getOwnTrail(context, trailId);
    context.db.trails = context.db.trails.filter(({ id }) => id !== trailId);
    return {};
  },

  trail: ({ trailId }, context) =>
    toTrailDetail(context, getVisibleTrail(context, trailId)),

  nearbyTrails(input, context) {
    const getPriority = ({ tags }: { tags: string[] }) =>
      Number(
        context.user.mobilityProfile === 'wheelchair' &&
          tags.includes('stepFree'),
      );
    const trails = filterTrails(context, input)
      .map(trail => ({
        ...trail,
        distanceM: Math.round(getDistanceToTrailM(trail.row, input)),
      }))
      .filter(({ distanceM }) => distanceM <= NEARBY_RADIUS_M)
      .sort(
        (a, b) => getPriority(b) - getPriority(a) || a.distanceM - b.distanceM,
      )
      .slice(0, NEARBY_TRAIL_COUNT);
    return { trails, cityTrails: 'unavailable' };
  },

  trailsInView(input, context) {
    const trails = filterTrails(context, input).filter(({ row }) =>
      row.shape.points.some(point => boundsContain(input.bbox, point)),
    );
    return {
      trails: trails.slice(0, VIEW_TRAIL_COUNT),
      truncated: trails.length > VIEW_TRAIL_COUNT,
      cityTrails: 'unavailable',
    };
  },

  savedTrails(_, context) {
    const savedRows = filterByOwner(context.db.savedTrails, context.user);
    return {
      trails: listVisibleTrails(context)
        .filter(({ id }) => savedRows.some(({ trailId }) => trailId === id))
        .map(row => toTrailDetail(context, row).trail),
    };
  },

  saveTrail({ trailId }, context) {
    getVisibleTrail(context, trailId);
    context.db.savedTrails.push({ userId: context.user.id, trailId });
    return {};
  },

  unsaveTrail({ trailId }, { db, user }) {
    db.savedTrails = db.savedTrails.filter(
      row => row.userId !== user.id || row.trailId !== trailId,
    );
    return {};
  },
};
