import { hash } from 'node:crypto';
import { lineLengthM } from '@evenway/core';
import {
  readCityDigests,
  softDeleteCityTrails,
  upsertCityTrails,
} from '../db/cityTrails.ts';
import type { Queryable } from '../db/database.ts';
import { toGeometry } from '../db/geometry.ts';
import { lockTrailLinks } from '../db/trailLines.ts';
import { resetCompletions } from '../db/walks.ts';
import { searchKey } from '../lib/text.ts';
import { replaceLandmarks } from '../services/landmarks.ts';
import { eraseTrailLines, storeTrailLines } from '../services/trailLines.ts';
import type { CityData, CityTrail } from './buildTrails.ts';

function computeDigest({ points, ...attributes }: CityTrail): string {
  return hash(
    'sha256',
    JSON.stringify(attributes) + hash('sha256', toGeometry(points)),
  );
}

/**
 * Synchronises the stored city trails and warnings with a complete download.
 * Missing trails are soft-deleted, so they keep their reviews if they return.
 */
export async function storeCityData(
  tx: Queryable,
  { trails, warnings }: CityData,
  { fetchedAt, hasDetails }: { fetchedAt: string; hasDetails: boolean },
): Promise<{ changedCount: number; deletedCount: number }> {
  const storedDigests = await readCityDigests(tx);
  const downloadedIds = new Set(trails.map(trail => trail.externalId));
  const missingIds = [...storedDigests.keys()].filter(
    externalId => !downloadedIds.has(externalId),
  );
  const changedTrails = trails
    .map(trail => ({ ...trail, digest: computeDigest(trail) }))
    .filter(trail => storedDigests.get(trail.externalId) !== trail.digest);
  const rows = changedTrails.map(({ points, ...trail }) => ({
    ...trail,
    searchKey: searchKey(trail.name),
    detailsPending: hasDetails && trail.rowIds.length > 0,
  }));

  await lockTrailLinks(tx);
  const deletedIds = await softDeleteCityTrails(tx, missingIds, fetchedAt);
  await eraseTrailLines(tx, deletedIds);
  await replaceLandmarks(tx, 'city', warnings);
  const trailIds = await upsertCityTrails(tx, rows, fetchedAt);
  const lines = changedTrails.map(({ externalId, points }) => ({
    trailId: trailIds.get(externalId)!,
    points,
    gaps: [],
    lengthM: lineLengthM(points),
  }));
  await resetCompletions(tx, lines);
  await storeTrailLines(tx, lines);
  return {
    changedCount: changedTrails.length,
    deletedCount: deletedIds.length,
  };
}
