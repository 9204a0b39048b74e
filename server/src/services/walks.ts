import {
  coversLine,
  DAY_MS,
  fromLineString,
  MAX_TRAIL_LENGTH_M,
  measureWalk,
  MIN_RECORDING_POINTS,
  toLineString,
  type CallReply,
  type CheckedInput,
  type Walk,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import { lockTrailLinksShared } from '../db/trailLines.ts';
import {
  findFollowedPath,
  findWalk,
  upsertWalk,
  type MeasuredWalk,
} from '../db/walks.ts';
import { FieldRefusal, Refusal } from '../lib/refusal.ts';
import { awardBadges } from './badges.ts';

type Upload = CheckedInput<'uploadWalk'>;

/** Tolerated difference between the client's clock and the server's. */
const MAX_CLOCK_SKEW_MS = 60_000;

/**
 * A wrong client clock must not lose a walk, so timestamps up to 24 h in the
 * future are shifted until `endedAt` equals `nowMs`. Later ones are rejected.
 */
function correctClockSkew(
  { startedAt, endedAt }: Upload,
  durationS: number,
  nowMs: number,
): Pick<Walk, 'startedAt' | 'endedAt'> {
  const startMs = Date.parse(startedAt);
  const endMs = Date.parse(endedAt ?? startedAt);
  const timestampsByField = {
    startedAt: startMs,
    endedAt: endMs,
    segments: startMs + durationS * 1000,
  };
  for (const [field, timeMs] of Object.entries(timestampsByField)) {
    if (timeMs > nowMs + DAY_MS) {
      throw new FieldRefusal(field, 'future');
    }
  }
  const skewMs = endMs > nowMs + MAX_CLOCK_SKEW_MS ? endMs - nowMs : 0;
  return {
    startedAt: new Date(startMs - skewMs).toISOString(),
    endedAt: endedAt ? new Date(endMs - skewMs).toISOString() : null,
  };
}

async function storeWalk(
  { db, now }: AppContext,
  userId: string,
  upload: Upload,
): Promise<void> {
  const { id, kind, status, trailId, startedAt, segments } = upload;
  const { lines, ...totals } = measureWalk(segments, Date.parse(startedAt));
  const hasTrack = segments.some(fixes => fixes.length >= MIN_RECORDING_POINTS);
  if (hasTrack && totals.durationS === 0) {
    // Its fixes were dropped as stale. Stored as 0 m, a finished walk could not be corrected.
    throw new FieldRefusal('segments', 'staleFixes');
  }
  if (totals.distanceM > MAX_TRAIL_LENGTH_M) {
    throw new Refusal('walkTooLong');
  }
  const walk: MeasuredWalk = {
    id,
    kind,
    status,
    ...totals,
    ...correctClockSkew(upload, totals.durationS, now()),
    lines: status === 'discarded' ? [] : lines.map(toLineString),
    trailId: null,
    completed: false,
  };
  if (!trailId) {
    return upsertWalk(db, userId, walk);
  }

  await db.transaction(async tx => {
    await lockTrailLinksShared(tx);
    const path = await findFollowedPath(tx, userId, trailId);
    if (!path) {
      // The trail may have been deleted or made private while the upload was queued.
      return upsertWalk(tx, userId, walk);
    }
    const completed =
      status === 'finished' && coversLine(lines, fromLineString(path));
    return upsertWalk(tx, userId, { ...walk, trailId, completed });
  });
}

export async function saveWalk(
  context: AppContext,
  userId: string,
  upload: Upload,
): Promise<CallReply<'uploadWalk'>> {
  await storeWalk(context, userId, upload);
  const walk = await findWalk(context.db, userId, upload.id);
  if (!walk) {
    throw new Refusal('idTaken');
  }
  const newBadges =
    walk.status === 'finished'
      ? await awardBadges(
          context,
          userId,
          ['walks', 'distanceM', 'streakDays'],
          walk.id,
        )
      : [];
  return { walk, newBadges };
}
