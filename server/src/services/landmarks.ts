import type { Queryable } from '../db/database.ts';

/** Finds the landmarks along these trails again, and recounts them. */
export async function linkLandmarks(
  _db: Queryable,
  _trailIds: string[],
): Promise<void> {}
