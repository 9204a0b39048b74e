import { fileURLToPath } from 'node:url';
import type { DestinationStream } from 'pino';
import { createApp } from './app.ts';
import type { AppContext } from './context.ts';
import { openDatabase } from './db/database.ts';
import { startListener } from './db/listener.ts';
import { migrate } from './db/migrate.ts';
import { listen } from './lib/httpServer.ts';
import { createLog } from './lib/log.ts';
import { createMailer } from './lib/mail.ts';
import { openMedia } from './lib/media.ts';
import { listeningUrl, type Settings } from './lib/settings.ts';
import { createTokenKeys } from './lib/tokens.ts';
import { startLiveServer, type LiveServer } from './live/liveServer.ts';
import { openStreetMap } from './map/streetMap.ts';
import { createCityTrails } from './openData/cityTrails.ts';
import { startCleanupJob } from './services/cleanup.ts';
import { startGatekeeper } from './services/gatekeeper.ts';
import { createRateLimits } from './services/rateLimits.ts';

/** The same from src/ and from the bundle in dist/. */
export const MIGRATIONS_DIR = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export interface ServerParts {
  now?: () => number;
  /** Standard output by default. */
  logDestination?: DestinationStream;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  context: AppContext;
  /** Lets requests under way finish, then lets go of everything. */
  close(): Promise<void>;
}

/** Migrates the database and serves. What the operator must put right is thrown as a `StartProblem`. */
export async function startServer(
  given: Settings,
  { now = Date.now, logDestination }: ServerParts = {},
): Promise<RunningServer> {
  const log = createLog(logDestination);
  const migrations = await migrate(given.databaseUrl, MIGRATIONS_DIR);
  const http = await listen(given);
  // Port 0 becomes a real port only now.
  const awaitsPort = given.publicUrl === listeningUrl(given.host, 0);
  const settings = awaitsPort ? { ...given, publicUrl: http.url } : given;

  const db = openDatabase(settings.databaseUrl, log);
  const opened: { close(): Promise<void> }[] = [];
  let liveServer: LiveServer | undefined;
  async function closeAll(): Promise<void> {
    liveServer?.close();
    await http.drain();
    await Promise.all(opened.map(part => part.close()));
    await db.pool.end();
  }

  try {
    const media = await openMedia(settings);
    const listener = await startListener(settings.databaseUrl, log);
    opened.push(listener);
    const streetMap = await openStreetMap({ settings, db, log });
    opened.push(streetMap);
    const cityTrails = createCityTrails({ settings, db, log, now });
    opened.push(cityTrails);
    const keys = createTokenKeys(settings.jwtSecret, now);
    const context: AppContext = {
      settings,
      db,
      log,
      now,
      media,
      keys,
      streetMap,
      cityTrails,
      mailer: createMailer(settings),
      gatekeeper: await startGatekeeper(db, keys, listener, now),
      limits: createRateLimits(db, settings.rateLimitFactor),
    };
    opened.push(startCleanupJob(context));
    liveServer = startLiveServer(context, http.server, listener);
    http.serve(createApp(context));
    log.info({ url: http.url, migrations }, 'Evenway is listening');

    let closing: Promise<void> | undefined;
    return { url: http.url, context, close: () => (closing ??= closeAll()) };
  } catch (error) {
    await closeAll();
    throw error;
  }
}
