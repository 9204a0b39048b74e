import type { Database } from './db/database.ts';
import type { Log } from './lib/log.ts';
import type { Mailer } from './lib/mail.ts';
import type { Media } from './lib/media.ts';
import type { Settings } from './lib/settings.ts';
import type { TokenKeys } from './lib/tokens.ts';
import type { StreetMap } from './map/streetMap.ts';
import type { CityTrails } from './openData/cityTrails.ts';
import type { Gatekeeper } from './services/gatekeeper.ts';
import type { RateLimits } from './services/rateLimits.ts';

/** The long-lived parts of one server process. */
export interface AppContext {
  settings: Settings;
  db: Database;
  log: Log;
  /** Milliseconds since 1970. */
  now: () => number;
  mailer: Mailer;
  media: Media;
  keys: TokenKeys;
  gatekeeper: Gatekeeper;
  limits: RateLimits;
  streetMap: StreetMap;
  cityTrails: CityTrails;
}
