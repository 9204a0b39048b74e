import type { AppContext } from '../context.ts';
import {
  forgetPhotos,
  hasPhotoOwner,
  listReleasedPhotos,
  registerPhoto,
} from '../db/photos.ts';
import { cleanPhoto } from '../lib/cleanPhoto.ts';
import { newPhotoName } from '../lib/media.ts';
import { Refusal } from '../lib/refusal.ts';

/** Gives the photo's address, once its file is safely on disk. */
export async function storePhoto(
  { db, media, now }: AppContext,
  upload: { ownerId: string; uploadId: string },
  bytes: Buffer,
): Promise<string> {
  const jpeg = await cleanPhoto(bytes);
  const name = await registerPhoto(db, {
    ...upload,
    name: newPhotoName(),
    uploadedAt: new Date(now()),
  });
  await media.write(name, jpeg);
  if (!(await hasPhotoOwner(db, name))) {
    // The account was deleted before the file existed, so the deletion could not remove it.
    await media.remove(name);
    throw new Refusal('deleted');
  }
  return media.urlOf(name);
}

/**
 * Call it after a commit that let photos go, as deleting a pin or an account
 * does. It never fails: what it cannot remove now is left to the cleanup job.
 */
export async function removeReleasedPhotos({
  db,
  log,
  media,
}: AppContext): Promise<void> {
  try {
    const names = await listReleasedPhotos(db);
    if (names.length > 0) {
      await Promise.all(names.map(media.remove));
      await forgetPhotos(db, names);
    }
  } catch (err) {
    log.warn({ err }, 'Released photos could not be removed yet');
  }
}
