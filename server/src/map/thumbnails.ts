import { fromLineString, splitAtGaps, type MapThumbnail } from '@evenway/core';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../db/database.ts';
import { readLineVersion, visibleLineVersion } from '../db/thumbnails.ts';
import type { Archive } from './archive.ts';
import { drawThumbnail } from './drawThumbnail.ts';

/** Nothing, for a trail that the viewer may not see. A null viewer is a stranger. */
export type ThumbnailReader = (
  viewerId: string | null,
  trailId: string,
) => Promise<MapThumbnail | undefined>;

const CACHE_BYTES = 16 * 1024 * 1024;

export function thumbnailReader(
  db: Queryable,
  archive: Archive | null,
): ThumbnailReader {
  const drawn = new LRUCache<string, MapThumbnail>({
    maxSize: CACHE_BYTES,
    sizeCalculation: thumbnail => JSON.stringify(thumbnail).length,
  });

  return async function read(viewerId, trailId) {
    const version = await visibleLineVersion(db, viewerId, trailId);
    if (!version) {
      return undefined;
    }
    const key = `${trailId} ${version}`;
    const known = drawn.get(key);
    if (known) {
      return known;
    }
    const line = await readLineVersion(db, trailId, version);
    if (!line) {
      return read(viewerId, trailId);
    }
    const thumbnail = await drawThumbnail(
      archive,
      splitAtGaps(fromLineString(line.path), line.gaps),
    );
    drawn.set(key, thumbnail);
    return thumbnail;
  };
}
