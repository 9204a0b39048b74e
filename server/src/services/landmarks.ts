import {
  encodeLine,
  fromLineString,
  fromPosition,
  landmarkTest,
  splitAtGaps,
} from '@evenway/core';
import type { Queryable } from '../db/database.ts';
import {
  readSurroundings,
  replaceLinks,
  storeLandmarks,
  type LandmarkLink,
  type LandmarkRow,
  type LandmarkSource,
  type TrailSurroundings,
} from '../db/landmarks.ts';

// Both functions belong in a transaction that began with `lockTrailLinks`.

export const TRAILS_LINKED_AT_ONCE = 50;

function linksOf({
  trailId,
  origin,
  path,
  gaps,
  landmarks,
}: TrailSurroundings): LandmarkLink[] {
  const partByTrail = landmarkTest(
    splitAtGaps(fromLineString(path), gaps),
    origin,
  );
  return landmarks.flatMap(({ id, kind, positions }) => {
    const part = partByTrail(kind, positions.map(fromPosition));
    return part
      ? { trailId, landmarkId: id, kind, outline: encodeLine(part) }
      : [];
  });
}

/** Finds the landmarks along these trails again, and recounts them. */
export async function linkLandmarks(
  tx: Queryable,
  trailIds: string[],
): Promise<void> {
  for (let start = 0; start < trailIds.length; start += TRAILS_LINKED_AT_ONCE) {
    const batch = trailIds.slice(start, start + TRAILS_LINKED_AT_ONCE);
    const surroundings = await readSurroundings(tx, batch);
    await replaceLinks(tx, batch, surroundings.flatMap(linksOf));
  }
}

export async function replaceLandmarks(
  tx: Queryable,
  source: LandmarkSource,
  rows: readonly LandmarkRow[],
): Promise<void> {
  await linkLandmarks(tx, await storeLandmarks(tx, source, rows));
}
