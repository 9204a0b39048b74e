import { unwatchFile, watchFile, type Stats } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import type { Database } from '../db/database.ts';
import { readPlaces } from '../db/places.ts';
import { codeOf } from '../lib/errorCode.ts';
import type { Log } from '../lib/log.ts';
import type { Settings } from '../lib/settings.ts';
import { openArchive, type Archive } from './archive.ts';
import { importArchive, relinkTrails } from './import/importArchive.ts';
import { buildPlaceIndex, type PlaceIndex } from './placeIndex.ts';
import { thumbnailReader, type ThumbnailReader } from './thumbnails.ts';

/** The first three are replaced when the archive's file is, so read them afresh each time. */
export interface StreetMap {
  archive: Archive | null;
  places: PlaceIndex;
  thumbnail: ThumbnailReader;
  /** Ends when the import under way has, also if it failed. */
  imported(): Promise<void>;
  close(): Promise<void>;
}

interface StreetMapParts {
  settings: Settings;
  db: Database;
  log: Log;
}

const CHECK_FILE_EVERY_MS = 1000;
const RETRY_AFTER_OUTAGE_MS = 2000;

async function openOrExplain({
  settings,
  log,
}: StreetMapParts): Promise<Archive | null> {
  if (!settings.tilesPath) {
    log.warn('TILES_PATH is not set, so there is no street map');
    return null;
  }
  try {
    return await openArchive(settings.tilesPath);
  } catch (error) {
    const reason = (error as Error).message;
    log.warn(
      { reason },
      'TILES_PATH is not a usable PMTiles archive, so there is no street map',
    );
    return null;
  }
}

/** Serves tiles at once. Places and landmarks follow in the background. */
export async function openStreetMap(parts: StreetMapParts): Promise<StreetMap> {
  const { db, log } = parts;
  const { cityHall, tilesPath } = parts.settings;
  const closing = new AbortController();
  const { signal } = closing;
  const importParts = { db, log, cityHall, signal };

  async function loadPlaces(): Promise<void> {
    map.places = await buildPlaceIndex(readPlaces(db));
  }

  async function catchUp(): Promise<void> {
    while (map.archive && !signal.aborted) {
      try {
        // After a failure, the last archive's places are better than none.
        await importArchive(map.archive, importParts).finally(loadPlaces);
        return await relinkTrails(importParts);
      } catch (err) {
        if (signal.aborted) {
          return;
        }
        log.error({ err }, 'The archive at TILES_PATH could not be imported');
        if (codeOf(err) !== 'unavailable') {
          return;
        }
        await pause(RETRY_AFTER_OUTAGE_MS);
      }
    }
  }

  async function reopen(): Promise<void> {
    const old = map.archive;
    map.archive = await openOrExplain(parts);
    map.thumbnail = thumbnailReader(db, map.archive);
    await old?.close();
    await catchUp();
  }

  function onFileChange(now: Stats, before: Stats): void {
    if (now.ctimeMs !== before.ctimeMs) {
      work = work.then(reopen);
    }
  }

  const archive = await openOrExplain(parts);
  const map: StreetMap = {
    archive,
    places: await buildPlaceIndex([]),
    thumbnail: thumbnailReader(db, archive),
    imported: () => work,
    async close() {
      closing.abort();
      if (tilesPath) {
        unwatchFile(tilesPath, onFileChange);
      }
      await work;
      await map.archive?.close();
    },
  };
  let work = catchUp();
  if (tilesPath) {
    watchFile(tilesPath, { interval: CHECK_FILE_EVERY_MS }, onFileChange);
  }
  return map;
}
