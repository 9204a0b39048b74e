import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Page } from 'playwright-core';
import {
  signInWithMailedCode,
  signUp,
  type ApiUser,
  type Profile,
} from '../../../dev/apiUser.ts';
import { startBackend } from '../../../dev/backend.ts';
import type { Environment } from '../../../dev/environment.ts';
import { startPreview } from '../../../dev/preview/startPreview.ts';
import { createMigratedDatabase } from '../../support/testDatabase.ts';
import {
  IMPORT_TIMEOUT_MS,
  waitForMapImport,
} from '../../support/waitForMapImport.ts';
import { createPage, launchChromium, type PageOptions } from './chromium.ts';
import { buildPage } from './pageBuild.ts';
import {
  buildPageOptions,
  createPhone,
  type Phone,
  type PhoneOptions,
} from './phone.ts';
import { signInOnScreen } from './signIn.ts';
import { waitUntil } from './waitUntil.ts';

export interface EvenwayOptions {
  /** Server settings. FIELD_DATA_DIR selects Seoul instead of the sample town. */
  env?: Environment;
}

export type Evenway = Awaited<ReturnType<typeof launchEvenway>>;

async function serveBuiltPage(
  env: Environment,
  databaseUrl: string,
  dataDir: string,
) {
  return startPreview({
    port: 0,
    page: {
      root: await mkdtemp(join(dataDir, 'vite-root-')),
      publicDir: await buildPage(),
      appType: 'mpa',
      logLevel: 'silent',
      optimizeDeps: { noDiscovery: true },
      server: { watch: null },
    },
    startBackend: address =>
      startBackend({ ...env, ...address }, { databaseUrl, dataDir }),
  });
}

/** Starts the real server on a temporary database, the built page, and a browser. */
export async function launchEvenway({ env = {} }: EvenwayOptions = {}) {
  const cleanups: (() => Promise<void>)[] = [];
  const pages: { page: Page; errors: string[] }[] = [];
  let userCount = 0;

  async function close() {
    for (const cleanUp of cleanups.splice(0).reverse()) {
      await cleanUp();
    }
  }

  async function closeAndRethrow(error: unknown): Promise<never> {
    await close();
    throw error;
  }

  const database = await createMigratedDatabase();
  cleanups.push(database.drop);
  const dataDir = await mkdtemp(join(tmpdir(), 'evenway-e2e-'));
  cleanups.push(() => rm(dataDir, { recursive: true, force: true }));
  const server = await serveBuiltPage(env, database.url, dataDir).catch(
    closeAndRethrow,
  );
  cleanups.push(server.close);
  const browser = await launchChromium().catch(closeAndRethrow);
  cleanups.push(() => browser.close());
  const { cityHall, inbox, url } = server;

  async function runSql(text: string, values?: unknown[]) {
    const client = new pg.Client(database.url);
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  function buildProfile(overrides: Partial<Profile> = {}): Profile {
    userCount++;
    return {
      email: `tester-${userCount}@example.com`,
      nickname: `Tester ${userCount}`,
      mobilityProfile: 'general',
      ...overrides,
    };
  }

  async function openPage(path: string, options?: PageOptions) {
    const { page, errors } = await createPage(browser, url, options);
    pages.push({ page, errors });
    await page.goto(new URL(path, url).href);
    return page;
  }

  async function openPhone({ user, notched, ...options }: PhoneOptions = {}) {
    const signIn = user && (await signInWithMailedCode(server, user.email));
    const page = await openPage(
      notched ? '/phone.html?notched' : '/phone.html',
      buildPageOptions(options, signIn),
    );
    await page.waitForFunction(() => 'simulator' in window);
    return createPhone(page);
  }

  async function findTrail(viewer: ApiUser, name: string) {
    const { places } = await viewer.call('places', { q: name, ...cityHall });
    const trailId = places.find(
      place => place.trailId && place.name === name,
    )?.trailId;
    assert.ok(
      trailId,
      `No trail named "${name}" is visible to ${viewer.nickname}`,
    );
    return (await viewer.call('trail', { trailId })).trail;
  }

  /** The server imports the map and the city's trails in the background. */
  async function waitForImports() {
    const user = await signUp(server, {
      email: 'import-check@example.com',
      nickname: 'Import check',
      mobilityProfile: 'general',
    });
    await waitUntil(async () => {
      const { cityTrails } = await user.call('nearbyTrails', cityHall);
      assert.notEqual(cityTrails, 'loading');
    }, IMPORT_TIMEOUT_MS);
    await waitForMapImport(database.url);
    await runSql('delete from account where id = $1', [user.id]);
  }
  await waitForImports().catch(closeAndRethrow);

  return {
    url,
    cityHall,
    inbox,
    pages,
    runSql,
    openPage,
    openPhone,
    findTrail,
    /** Creates a user through the API. Pass it to `openPhone` as `user`. */
    signUp: (overrides?: Partial<Profile>) =>
      signUp(server, buildProfile(overrides)),
    /** Creates a user through the sign-in screens of `phone`. */
    signIn: (phone: Phone, overrides?: Partial<Profile>) =>
      signInOnScreen(phone.page, inbox, buildProfile(overrides)),
    close,
  };
}
