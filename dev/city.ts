import type { LatLng } from '@evenway/core';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Environment } from './environment.ts';
import { writeSampleArchive } from './sampleTown/archive.ts';
import { sampleWalkways } from './sampleTown/walkways.ts';
import { startSeoulService, type SeoulService } from './seoulService.ts';
import { SetupProblem } from './setupProblem.ts';

// Map and trails each come from the developer's own source, else from
// FIELD_DATA_DIR, else from the sample town.

function seoulFile(fieldDataDir: string, name: string): string {
  const path = resolve(fieldDataDir, 'seoul', name);
  if (!existsSync(path)) {
    throw new SetupProblem(
      `FIELD_DATA_DIR holds no seoul/${name}. Correct it, or unset it to open the sample town.`,
    );
  }
  return path;
}

export async function mapArchivePath(
  { FIELD_DATA_DIR, TILES_PATH }: Environment,
  cityHall: LatLng,
  dataDir: string,
): Promise<string> {
  if (TILES_PATH) {
    return TILES_PATH;
  }
  if (FIELD_DATA_DIR) {
    return seoulFile(FIELD_DATA_DIR, 'map.pmtiles');
  }
  const path = join(dataDir, 'sample-town.pmtiles');
  await writeSampleArchive(path, cityHall);
  return path;
}

/** Null if the developer has a provider of their own. */
export async function startProviderStandIn(
  env: Environment,
  cityHall: LatLng,
): Promise<SeoulService | null> {
  if (env.OPEN_DATA_KEY || env.OPEN_DATA_PROVIDER === 'geojson') {
    return null;
  }
  if (env.FIELD_DATA_DIR) {
    const reply = await readFile(
      seoulFile(env.FIELD_DATA_DIR, 'walkways.json'),
      'utf8',
    );
    return startSeoulService(JSON.parse(reply).body);
  }
  return startSeoulService(sampleWalkways(cityHall));
}
