import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { signUp } from '../../dev/apiUser.ts';
import { startBackend } from '../../dev/backend.ts';
import { createNeighbourhood } from '../../dev/neighbours/neighbourhood.ts';
import { NEIGHBOURS } from '../../dev/neighbours/samples.ts';
import { buildBbox } from '../support/builders.ts';
import { getMiddayTimeZone } from '../support/middayTimeZone.ts';
import { createMigratedDatabase } from '../support/testDatabase.ts';

const database = await createMigratedDatabase();
const dataDir = await mkdtemp(join(tmpdir(), 'evenway-neighbours-'));
const backend = await startBackend(
  { CITY_TIME_ZONE: getMiddayTimeZone() },
  { databaseUrl: database.url, dataDir },
);
after(async () => {
  await backend.close();
  await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
});

const user = await signUp(backend, {
  email: 'developer@example.com',
  nickname: 'Developer',
  mobilityProfile: 'general',
});

async function readState() {
  const bbox = buildBbox(backend.cityHall, 3000);
  const { trails } = await user.call('trailsInView', { bbox });
  return {
    posts: (await user.call('feed', {})).posts,
    pins: (await user.call('pinsInView', { bbox })).pins,
    requests: (await user.call('friends', {})).incoming,
    trails: trails.filter(trail => trail.source === 'user'),
  };
}

const listIds = (state: Record<string, { id: string }[]>) =>
  Object.values(state)
    .flat()
    .map(record => record.id)
    .sort();

const neighbourhood = createNeighbourhood(backend);
const initialState = await readState();
await neighbourhood.welcome(user.id);
const seededState = await readState();

test('the development backend starts without neighbours', () => {
  assert.deepEqual(listIds(initialState), []);
});

test('each neighbour publishes a liked post about a walk', () => {
  assert.deepEqual(
    seededState.posts
      .map(post => [post.nickname, post.likeCount, post.walk !== null])
      .sort(),
    NEIGHBOURS.map(({ profile }) => [profile.nickname, 1, true]).sort(),
  );
});

test('each neighbour creates a pin', () => {
  assert.deepEqual(
    seededState.pins.map(pin => pin.note).sort(),
    NEIGHBOURS.map(({ pin }) => pin.note).sort(),
  );
});

test('the sample trails are published', () => {
  assert.deepEqual(
    seededState.trails.map(trail => trail.name).sort(),
    NEIGHBOURS.flatMap(({ ownTrail }) => ownTrail?.name ?? []).sort(),
  );
});

test('a second run adds nothing', async () => {
  await neighbourhood.welcome(user.id);
  assert.deepEqual(listIds(await readState()), listIds(seededState));
});

test("accepted neighbours have a distance in this week's ranking", async () => {
  for (const { id } of seededState.requests) {
    await user.call('acceptFriend', { requestId: id });
  }
  const { ranking } = await user.call('ranking', {});
  assert.equal(
    ranking.filter(row => row.distanceM > 0).length,
    NEIGHBOURS.length,
  );
});
