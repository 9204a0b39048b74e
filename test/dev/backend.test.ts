import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import {
  signInWithMailedCode,
  signUp,
  type ApiUser,
} from '../../dev/apiUser.ts';
import { startBackend, type DevBackend } from '../../dev/backend.ts';
import type { Environment } from '../../dev/environment.ts';
import { createNeighbourhood } from '../../dev/neighbours/neighbourhood.ts';
import {
  SAMPLE_TRAILS,
  sampleWalkways,
} from '../../dev/sampleTown/walkways.ts';
import { startSeoulService } from '../../dev/seoulService.ts';
import { waitUntil } from '../e2e/support/waitUntil.ts';
import { createTestClient } from '../support/testClient.ts';
import { createMigratedDatabase } from '../support/testDatabase.ts';
import { waitForMapImport } from '../support/waitForMapImport.ts';

const PROFILE = {
  email: 'newcomer@example.com',
  nickname: 'Newcomer',
  mobilityProfile: 'general',
} as const;
const BUSAN = { lat: 35.1798, lng: 129.075 };

/** Returns a function that starts, or restarts, a backend on one database and data directory. */
async function createBackendStarter(t: TestContext) {
  const database = await createMigratedDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'evenway-dev-'));
  let backend: DevBackend | undefined;
  t.after(async () => {
    await backend?.close();
    await database.drop();
    await rm(dataDir, { recursive: true });
  });
  return async (env: Environment = {}) => {
    await backend?.close();
    backend = await startBackend(env, { databaseUrl: database.url, dataDir });
    return { ...backend, databaseUrl: database.url };
  };
}

const getNearbyTrails = (user: ApiUser, position: typeof BUSAN) =>
  waitUntil(async () => {
    const { cityTrails, trails } = await user.call('nearbyTrails', position);
    assert.equal(cityTrails, 'ready');
    return trails;
  });

/** Returns a signed-up user, a function that adds the neighbours, and a reader of the user's social data. */
async function setUpNeighbours(t: TestContext) {
  const startTestBackend = await createBackendStarter(t);
  const backend = await startTestBackend();
  const user = await signUp(backend, PROFILE);
  await getNearbyTrails(user, backend.cityHall);
  await waitForMapImport(backend.databaseUrl);
  const neighbourhood = createNeighbourhood(backend);
  return {
    addNeighbours: () => neighbourhood.welcome(user.id),
    getSocialData: async () => ({
      ...(await user.call('feed', {})),
      ...(await user.call('friends', {})),
    }),
  };
}

test('the sample town is centred on CITY_HALL', async t => {
  const startTestBackend = await createBackendStarter(t);
  const backend = await startTestBackend({
    CITY_HALL: `${BUSAN.lat},${BUSAN.lng}`,
  });
  const [nearestTrail] = await getNearbyTrails(
    await signUp(backend, PROFILE),
    BUSAN,
  );
  assert.equal(nearestTrail.name, SAMPLE_TRAILS.fromHall);
});

test('mail goes to the local inbox whatever SMTP_URL is', async t => {
  const startTestBackend = await createBackendStarter(t);
  const backend = await startTestBackend({ SMTP_URL: 'not a URL' });
  await signUp(backend, PROFILE);
  assert.equal(backend.inbox.mails[0].to, PROFILE.email);
});

test('an access token stays valid across a restart', async t => {
  const startTestBackend = await createBackendStarter(t);
  const { accessToken, user } = await signInWithMailedCode(
    await startTestBackend(),
    PROFILE.email,
  );
  const { url } = await startTestBackend();
  const client = createTestClient(url, () => accessToken);
  assert.equal((await client.call('me')).user.id, user.id);
});

test('OPEN_DATA_KEY replaces the mock provider', async t => {
  const provider = await startSeoulService(sampleWalkways(BUSAN));
  t.after(provider.close);
  const startTestBackend = await createBackendStarter(t);
  const backend = await startTestBackend({
    OPEN_DATA_URL: provider.url,
    OPEN_DATA_KEY: provider.key,
  });
  const user = await signUp(backend, PROFILE);
  assert.equal((await getNearbyTrails(user, BUSAN)).length, 10);
  assert.deepEqual(await getNearbyTrails(user, backend.cityHall), []);
});

test('the sample neighbours bring friend requests and posts', async t => {
  const { addNeighbours, getSocialData } = await setUpNeighbours(t);
  await addNeighbours();
  const { incoming, posts } = await getSocialData();
  assert.equal(incoming.length, 3);
  assert.equal(posts.length, 3);
});

test('adding the sample neighbours is idempotent', async t => {
  const { addNeighbours, getSocialData } = await setUpNeighbours(t);
  await addNeighbours();
  const expectedData = await getSocialData();
  await addNeighbours();
  assert.deepEqual(await getSocialData(), expectedData);
});
