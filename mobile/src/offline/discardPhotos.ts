import type { LocalFile, Photos } from '../ports/files.ts';

/** Never rejects: a file that cannot be deleted must not fail the caller. */
export async function discardPhotos(
  photos: Photos,
  files: Iterable<LocalFile>,
): Promise<void> {
  await Promise.allSettled(Array.from(files, file => photos.discard(file)));
}
