import {
  canSaveRecording,
  fromLineString,
  lineLengthM,
  MAX_TRAIL_LENGTH_M,
  MAX_TRAIL_POINTS,
  MIN_TRAIL_LENGTH_M,
  NO_TRIM,
  boundsOf,
  shapeTrail,
  toLineString,
  type CheckedInput,
  type LineString,
  type TrailForm,
  type TrailShape,
  type Trim,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import {
  findOriginalLines,
  findTrailRecord,
  insertTrail,
  markTrailDeleted,
  updateTrailForm,
  type TrailRecord,
} from '../db/ownTrails.ts';
import { detachDistantPins } from '../db/pins.ts';
import { lockTrailLinks } from '../db/trailLines.ts';
import {
  resetCompletions,
  findWalkTrack,
  linkWalkToTrail,
} from '../db/walks.ts';
import { found, Refusal } from '../lib/refusal.ts';
import { eraseTrailLines, storeTrailLines } from './trailLines.ts';

/** The latitude limit of Web Mercator tiles. */
const MAX_MAP_LAT = 85;

function buildValidShape(lines: LineString[], trim: Trim | null): TrailShape {
  const shape = shapeTrail(lines.map(fromLineString), trim);
  const { points, lengthM } = shape;
  if (lengthM < MIN_TRAIL_LENGTH_M) {
    throw new Refusal('trailTooShort');
  }
  // `lineLengthM` includes the gaps, because the stored geometry spans them.
  if (
    points.length > MAX_TRAIL_POINTS ||
    lineLengthM(points) > MAX_TRAIL_LENGTH_M
  ) {
    throw new Refusal('trailTooLong');
  }
  const { west, south, east, north } = boundsOf(points);
  if (Math.max(north, -south) > MAX_MAP_LAT || east - west > 180) {
    throw new Refusal('trailOffMap');
  }
  return shape;
}

async function loadRecordedLines(
  db: Queryable,
  userId: string,
  walkId: string,
): Promise<LineString[]> {
  const { walk, lines, pointCount } = found(
    await findWalkTrack(db, userId, walkId),
  );
  if (walk.status !== 'finished') {
    throw new Refusal('walkNotFinished');
  }
  if (!canSaveRecording({ distanceM: walk.distanceM, pointCount })) {
    throw new Refusal('recordingTooShort');
  }
  return lines;
}

function requireOwnership(
  userId: string,
  trail: TrailRecord | undefined,
): TrailRecord {
  if (!trail?.visible) {
    throw new Refusal('notFound');
  }
  if (trail.ownerId !== userId) {
    throw new Refusal(
      trail.origin === 'city' ? 'cityTrailReadOnly' : 'notYours',
    );
  }
  return trail;
}

/** Throws if `trailId` belongs to another user or to a deleted trail. */
async function isRetry(
  db: Queryable,
  userId: string,
  trailId: string,
): Promise<boolean> {
  const stored = await findTrailRecord(db, userId, trailId);
  if (stored && stored.ownerId !== userId) {
    throw new Refusal('idTaken');
  }
  if (stored?.deleted) {
    throw new Refusal('deleted');
  }
  return stored !== undefined;
}

export async function createTrail(
  { db, now }: AppContext,
  ownerId: string,
  { id, walkId, path, ...form }: CheckedInput<'createTrail'>,
): Promise<void> {
  if (await isRetry(db, ownerId, id)) {
    return;
  }
  const origin = path ? 'imported' : 'recorded';
  const lines = path
    ? [toLineString(fromLineString(path))]
    : await loadRecordedLines(db, ownerId, walkId!);
  const shape = buildValidShape(lines, form.trim);

  await db.transaction(async tx => {
    await lockTrailLinks(tx);
    // A concurrent duplicate may have committed while this request waited for the lock.
    if (await isRetry(tx, ownerId, id)) {
      return;
    }
    await insertTrail(
      tx,
      { id, ownerId, origin, form, lines },
      new Date(now()),
    );
    await storeTrailLines(tx, [{ trailId: id, ...shape }]);
    if (walkId) {
      await linkWalkToTrail(tx, walkId, id);
    }
  });
}

async function applyTrimChange(
  tx: Queryable,
  trailId: string,
  before: Trim,
  after: Trim,
): Promise<void> {
  if (after.startM === before.startM && after.endM === before.endM) {
    return;
  }
  const lines = found(await findOriginalLines(tx, trailId));
  const line = { trailId, ...buildValidShape(lines, after) };
  if (after.startM < before.startM || after.endM < before.endM) {
    // Earlier walks were not checked against the restored part of the line.
    await resetCompletions(tx, [line]);
  }
  await storeTrailLines(tx, [line]);
  if (after.startM > before.startM || after.endM > before.endM) {
    // A pin that kept this `trailId` would reveal the position of the trimmed part.
    await detachDistantPins(tx, trailId);
  }
}

function isSharedWithoutTrim({ visibility, trim }: TrailForm): boolean {
  return visibility !== 'private' && !trim;
}

/** Returns the revision id of the saved form. */
export function updateTrail(
  { db, now }: AppContext,
  userId: string,
  { trailId, ...change }: CheckedInput<'updateTrail'>,
): Promise<string> {
  return db.transaction(async tx => {
    await lockTrailLinks(tx);
    const before = requireOwnership(
      userId,
      await findTrailRecord(tx, userId, trailId),
    ).form;
    const after = { ...before, ...change };
    if (isSharedWithoutTrim(after) && !isSharedWithoutTrim(before)) {
      throw new Refusal('trimNeeded');
    }

    await applyTrimChange(
      tx,
      trailId,
      before.trim ?? NO_TRIM,
      after.trim ?? NO_TRIM,
    );
    return updateTrailForm(tx, trailId, after, new Date(now()));
  });
}

export function removeTrail(
  { db, now }: AppContext,
  userId: string,
  trailId: string,
): Promise<void> {
  return db.transaction(async tx => {
    await lockTrailLinks(tx);
    const trail = await findTrailRecord(tx, userId, trailId);
    // The owner may also delete a hidden trail, or repeat the request.
    if (trail?.ownerId !== userId) {
      requireOwnership(userId, trail);
    } else if (!trail.deleted) {
      await markTrailDeleted(tx, trailId, new Date(now()));
      await eraseTrailLines(tx, [trailId]);
    }
  });
}
