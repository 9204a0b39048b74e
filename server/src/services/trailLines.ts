import type { Queryable } from '../db/database.ts';
import {
  eraseLines,
  linkPins,
  writeLines,
  type TrailLine,
} from '../db/trailLines.ts';
import { linkLandmarks } from './landmarks.ts';

// Both functions belong in a transaction that began with `lockTrailLinks`.

const LINES_PER_STATEMENT = 200;

/** Gives trails whose rows exist their lines, and finds the pins and landmarks along them. */
export async function storeTrailLines(
  tx: Queryable,
  lines: readonly TrailLine[],
): Promise<void> {
  for (let start = 0; start < lines.length; start += LINES_PER_STATEMENT) {
    const batch = lines.slice(start, start + LINES_PER_STATEMENT);
    const trailIds = batch.map(line => line.trailId);
    await writeLines(tx, batch);
    await linkPins(tx, trailIds);
    await linkLandmarks(tx, trailIds);
  }
}

/** Leaves no trace of where these deleted trails ran. Their pins stay. */
export async function eraseTrailLines(
  tx: Queryable,
  trailIds: string[],
): Promise<void> {
  await eraseLines(tx, trailIds);
  await linkPins(tx, trailIds);
  await linkLandmarks(tx, trailIds);
}
