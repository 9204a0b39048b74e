import type { LatLng } from '@evenway/core';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { multistream } from 'pino';
import { readSettings } from '../server/src/lib/settings.ts';
import { StartProblem } from '../server/src/lib/startProblem.ts';
import { startServer } from '../server/src/server.ts';
import { mapArchivePath, startProviderStandIn } from './city.ts';
import { createDatabase, databaseExists, databaseUrl } from './database.ts';
import {
  readDeveloperSettings,
  PROJECT_DIR,
  type Environment,
} from './environment.ts';
import { startInbox, type Inbox } from './inbox.ts';
import { SetupProblem } from './setupProblem.ts';

const SAMPLE_TRAIL_CREDIT = 'Sample Town (invented data)';

export interface DevBackend {
  url: string;
  inbox: Inbox;
  cityHall: LatLng;
  close(): Promise<void>;
}

interface StorageLocations {
  databaseUrl: string;
  /** For photos, the sample map and the token secret. */
  dataDir: string;
}

function readOrCreateSecret(dataDir: string): string {
  const path = join(dataDir, 'jwt-secret');
  if (!existsSync(path)) {
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(path, 'utf8');
}

/** The real server, with stand-ins for mail and for whatever city data `env` leaves out. */
export async function startBackend(
  env: Environment,
  storage: StorageLocations,
): Promise<DevBackend> {
  const inbox = await startInbox();
  const services: ({ close(): Promise<void> } | null)[] = [inbox];
  async function close(): Promise<void> {
    for (const service of services.splice(0).reverse()) {
      await service?.close();
    }
  }

  try {
    const settings = readSettings({
      PORT: '0',
      // Every simulated phone and neighbour calls from the same address.
      RATE_LIMIT_FACTOR: '100',
      ...env,
      // These override `env`, so that a production .env cannot select real data or a real SMTP server.
      DATABASE_URL: storage.databaseUrl,
      MEDIA_DIR: join(storage.dataDir, 'media'),
      JWT_SECRET: readOrCreateSecret(storage.dataDir),
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Evenway <hello@example.com>',
    });
    const { cityHall, openData } = settings;
    const provider = await startProviderStandIn(env, cityHall);
    services.push(provider);
    const { url, key } = provider ?? openData;
    const hasSampleTrails = provider !== null && !env.FIELD_DATA_DIR;
    const server = await startServer(
      {
        ...settings,
        openData: { ...openData, url, key },
        openDataCredit: hasSampleTrails
          ? SAMPLE_TRAIL_CREDIT
          : settings.openDataCredit,
        tilesPath: await mapArchivePath(env, cityHall, storage.dataDir),
      },
      {
        logDestination: multistream({ level: 'warn', stream: process.stderr }),
      },
    );
    services.push(server);
    return { url: server.url, inbox, cityHall, close };
  } catch (error) {
    await close();
    throw error instanceof StartProblem
      ? new SetupProblem(error.message)
      : error;
  }
}

/** Each city gets a database of its own, or one's trails would linger on another's map. */
function databaseNameFor(env: Environment): string {
  const name = env.FIELD_DATA_DIR ? 'evenway_dev_seoul' : 'evenway_dev';
  const ownCity = [
    env.CITY_HALL,
    env.OPEN_DATA_URL,
    env.OPEN_DATA_KEY && 'key',
  ].join('');
  const digest = createHash('sha256').update(ownCity).digest('hex');
  return ownCity ? `${name}_${digest.slice(0, 8)}` : name;
}

/** A backend on the developer's settings, whose data survives a restart. */
export async function startDevBackend(options: {
  env: Environment;
}): Promise<DevBackend> {
  const env = { ...readDeveloperSettings(), ...options.env };
  const name = env.DEV_DATABASE ?? databaseNameFor(env);
  if (!/^\w{1,63}$/.test(name)) {
    throw new SetupProblem(
      'DEV_DATABASE is not valid. Set it to a name of letters, digits and underscores.',
    );
  }
  if (!(await databaseExists(name))) {
    await createDatabase({ name });
  }
  const dataDir = join(PROJECT_DIR, '.data', name);
  mkdirSync(dataDir, { recursive: true });
  return startBackend(env, { databaseUrl: databaseUrl(name), dataDir });
}
