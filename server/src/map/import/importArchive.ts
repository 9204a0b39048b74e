import { setTimeout as pause } from 'node:timers/promises';
import type { LatLng } from '@evenway/core';
import type { Database } from '../../db/database.ts';
import { storeLandmarks } from '../../db/landmarks.ts';
import {
  claimImport,
  importedVersion,
  recordImport,
  takeTrailsToRelink,
} from '../../db/mapImport.ts';
import { replacePlaces } from '../../db/places.ts';
import { lockTrailLinks } from '../../db/trailLines.ts';
import type { Log } from '../../lib/log.ts';
import {
  linkLandmarks,
  TRAILS_LINKED_AT_ONCE,
} from '../../services/landmarks.ts';
import type { Archive } from '../archive.ts';
import { readFeatures } from './readFeatures.ts';

export interface ImportParts {
  db: Database;
  log: Log;
  cityHall: LatLng;
  signal: AbortSignal;
}

const WAIT_FOR_OTHER_PROCESS_MS = 250;

/** False if another process is at it. */
function tryImport(
  archive: Archive,
  { db, log, cityHall, signal }: ImportParts,
): Promise<boolean> {
  const version = `${archive.version} round ${cityHall.lat},${cityHall.lng}`;
  return db.transaction(async tx => {
    if (!(await claimImport(tx))) {
      return false;
    }
    if ((await importedVersion(tx)) !== version) {
      const { places, landmarks } = await readFeatures(
        archive,
        cityHall,
        signal,
      );
      await replacePlaces(tx, places);
      await lockTrailLinks(tx);
      await recordImport(
        tx,
        version,
        await storeLandmarks(tx, 'map', landmarks),
      );
      log.info(
        { places: places.length, landmarks: landmarks.length },
        'The map was imported',
      );
    }
    return true;
  });
}

/** Ends once the database holds this archive's places and landmarks, whichever process put them there. */
export async function importArchive(
  archive: Archive,
  parts: ImportParts,
): Promise<void> {
  while (!(await tryImport(archive, parts))) {
    await pause(WAIT_FOR_OTHER_PROCESS_MS, undefined, { signal: parts.signal });
  }
}

/** A few trails to a transaction, because pins cannot be written during one. */
export async function relinkTrails({ db, signal }: ImportParts): Promise<void> {
  let isDone = false;
  while (!isDone && !signal.aborted) {
    isDone = await db.transaction(async tx => {
      await lockTrailLinks(tx);
      const trailIds = await takeTrailsToRelink(tx, TRAILS_LINKED_AT_ONCE);
      await linkLandmarks(tx, trailIds);
      return trailIds.length === 0;
    });
  }
}
