import type { CityTrailsStatus } from '@evenway/core';
import type { Database } from '../db/database.ts';
import type { Log } from '../lib/log.ts';
import type { Settings } from '../lib/settings.ts';

export interface CityTrails {
  ensureFresh(): Promise<CityTrailsStatus>;
  /** Never rejects. */
  completeDetails(trailId: string): Promise<void>;
  close(): Promise<void>;
}

export function createCityTrails(_parts: {
  settings: Settings;
  db: Database;
  log: Log;
  now: () => number;
}): CityTrails {
  return {
    ensureFresh: async () => 'unavailable',
    completeDetails: async () => {},
    close: async () => {},
  };
}
