import type { Database } from '../db/database.ts';
import type { Log } from '../lib/log.ts';
import type { Settings } from '../lib/settings.ts';

export interface StreetMap {
  close(): Promise<void>;
}

export async function openStreetMap(_parts: {
  settings: Settings;
  db: Database;
  log: Log;
}): Promise<StreetMap> {
  return { close: async () => {} };
}
