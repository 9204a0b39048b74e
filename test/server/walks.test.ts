import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY_MS, measureWalk, offsetBy, toLineString } from '@evenway/core';
import { simulateWalk } from '../../dev/walker/index.ts';
import {
  allocatePosition,
  buildEastwardLine,
  buildWalkInput,
  importTrail,
  recordTrail,
  runConcurrently,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const HOUR_MS = 3_600_000;

const server = await startTestServer();
after(server.close);
const walker = await server.signUp();
const otherUser = await server.signUp();
const start = allocatePosition();
const line = buildEastwardLine(start);

test('the server measures unfiltered fixes as the phone does', async () => {
  const startMs = Date.now() - HOUR_MS;
  const rests = [{ atM: 150, seconds: 300 }];
  const { fixes } = simulateWalk(line, {
    seed: 3,
    noise: 'street',
    startMs,
    rests,
  });
  const input = buildWalkInput(line, { segments: [fixes] }, startMs);
  await walker.call('uploadWalk', input);

  const expected = measureWalk([fixes], startMs);
  const { walk, lines } = await walker.call('walk', { walkId: input.id });
  assert.equal(walk.distanceM, expected.distanceM);
  assert.equal(walk.durationS, expected.durationS);
  assert.deepEqual(lines, expected.lines.map(toLineString));
});

test('another user can neither read nor delete a walk', async () => {
  const { walk } = await walker.call('uploadWalk', buildWalkInput(line));
  for (const callName of ['walk', 'deleteWalk'] as const) {
    const { status } = await otherUser.refusal(callName, { walkId: walk.id });
    assert.equal(status, 404);
  }
});

test('a six-hour walk at 1 Hz uploads and becomes a trail', async () => {
  const trail = await recordTrail(walker, [start, offsetBy(start, 0, 21_600)]);
  assert.equal(trail.lengthM, 21_600);
});

test('a finished upload replaces the active walk with its id', async () => {
  const active = buildWalkInput(line.slice(0, 10), {
    status: 'active',
    endedAt: null,
  });
  await walker.call('uploadWalk', active);
  const { walk } = await walker.call(
    'uploadWalk',
    buildWalkInput(line, { id: active.id }),
  );
  assert.deepEqual([walk.status, walk.distanceM], ['finished', 300]);
});

test('a delayed active upload does not replace a finished walk', async () => {
  const { walk } = await walker.call('uploadWalk', buildWalkInput(line));
  const delayed = buildWalkInput(line.slice(0, 10), {
    id: walk.id,
    status: 'active',
  });
  assert.deepEqual((await walker.call('uploadWalk', delayed)).walk, walk);
});

test('another user cannot replace an active walk', async () => {
  const input = buildWalkInput(line, { status: 'active' });
  await walker.call('uploadWalk', input);
  await otherUser.refusal('uploadWalk', { ...input, status: 'discarded' });
  const { walk } = await walker.call('walk', { walkId: input.id });
  assert.equal(walk.status, 'active');
});

test('a discarded walk stores no track', async () => {
  const input = buildWalkInput(line, { status: 'discarded' });
  await walker.call('uploadWalk', input);
  assert.deepEqual((await walker.call('walk', { walkId: input.id })).lines, []);
});

test('a walk from a clock one hour ahead is shifted into the past', async () => {
  const input = buildWalkInput(line, {}, Date.now() + HOUR_MS);
  const { walk } = await walker.call('uploadWalk', input);
  assert.ok(Date.parse(walk.endedAt!) <= Date.now());
  assert.equal(walk.distanceM, 300);
});

test('a walk dated next week is rejected', async () => {
  const input = buildWalkInput(line, {}, Date.now() + 7 * DAY_MS);
  const { message } = await walker.refusal('uploadWalk', input);
  assert.match(message, /^startedAt: .*future/);
});

test('a walk with a fix in the far future is rejected', async () => {
  const input = buildWalkInput(line);
  input.segments[0].at(-1)!.timeMs = Date.UTC(2999, 0);
  assert.equal((await walker.refusal('uploadWalk', input)).field, 'segments');
});

test('a walk on a deleted, private or unknown trail is stored without trailId', async () => {
  const deletedTrail = await importTrail(otherUser, line);
  await otherUser.call('deleteTrail', { trailId: deletedTrail.id });
  const privateTrail = await importTrail(otherUser, line, {
    visibility: 'private',
  });
  for (const trailId of [deletedTrail.id, privateTrail.id, randomUUID()]) {
    const { walk } = await walker.call(
      'uploadWalk',
      buildWalkInput(line, { trailId }),
    );
    assert.deepEqual(
      [walk.trailId, walk.trailName, walk.distanceM],
      [null, null, 300],
    );
  }
});

test('myWalks paginates newest first', async () => {
  const user = await server.signUp();
  const walks = await runConcurrently(21, async index => {
    const startMs = Date.now() - (index + 1) * DAY_MS;
    const input = buildWalkInput(line.slice(0, 3), {}, startMs);
    return (await user.call('uploadWalk', input)).walk;
  });
  const firstPage = await user.call('myWalks');
  const lastPage = await user.call('myWalks', {
    cursor: firstPage.nextCursor!,
  });
  assert.deepEqual([...firstPage.walks, ...lastPage.walks], walks);
  assert.equal(lastPage.nextCursor, null);
});
