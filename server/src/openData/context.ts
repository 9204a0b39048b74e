import type { Database } from '../db/database.ts';
import type { Log } from '../lib/log.ts';
import type { Provider } from './provider.ts';

/** Dependencies of the refresh and of the detail requests. */
export interface OpenDataContext {
  db: Database;
  log: Log;
  now: () => number;
  provider: Provider;
  /** Identifies the `OPEN_DATA_*` settings without revealing the key. */
  settingsHash: string;
  /** Aborted when the server shuts down. */
  signal: AbortSignal;
}
