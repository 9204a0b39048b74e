import type { AppContext } from '../context.ts';
import { eraseAccountRows } from '../db/accountDeletion.ts';
import { lockTrailLinks } from '../db/trailLines.ts';
import { removeReleasedPhotos } from './photos.ts';
import { eraseTrailLines } from './trailLines.ts';

/** Resolves after the account's tokens are revoked and its photo files deleted. */
export async function deleteAccount(
  context: AppContext,
  userId: string,
): Promise<void> {
  await context.db.transaction(async tx => {
    await lockTrailLinks(tx);
    await eraseTrailLines(tx, await eraseAccountRows(tx, userId));
  });
  await Promise.all([
    context.gatekeeper.catchUp(),
    removeReleasedPhotos(context),
  ]);
}
