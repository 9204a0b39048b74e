import { DAY_MS } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { releaseUnattachedPhotos } from '../db/photos.ts';
import { deleteExpiredSessions } from '../db/sessions.ts';
import { deleteExpiredCodes } from '../db/signInCodes.ts';
import { removeReleasedPhotos } from './photos.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

/** Every step is idempotent, so processes run it without coordination. */
export async function deleteExpiredData(context: AppContext): Promise<void> {
  const { db, limits, media, now } = context;
  await deleteExpiredCodes(db, new Date(now()));
  await deleteExpiredSessions(db, new Date(now()));
  await limits.deleteExpired();
  await releaseUnattachedPhotos(
    db,
    new Date(now() - UNATTACHED_PHOTO_LIFETIME_MS),
  );
  await removeReleasedPhotos(context);
  await media.removeStaleDrafts();
}

export function startCleanupJob(context: AppContext): {
  close(): Promise<void>;
} {
  const runCleanup = (): Promise<void> =>
    deleteExpiredData(context).catch(err =>
      context.log.warn(
        { err },
        'Cleanup failed and will be retried at the next interval',
      ),
    );
  let currentRun = runCleanup();
  const timer = setInterval(
    () => (currentRun = currentRun.then(runCleanup)),
    CLEANUP_INTERVAL_MS,
  );
  return {
    close() {
      clearInterval(timer);
      return currentRun;
    },
  };
}
