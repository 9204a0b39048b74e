import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { boundsOf, padBounds, toBbox } from '@evenway/core';
import { selectMobilityProfile } from '../../mobile/src/store/session/slice.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  createTestApp,
  flushPromises,
  installTestHooks,
  resolveAfterSeconds,
  startSignedInApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

const buildViewport = (eastM: number) => ({
  bbox: toBbox(padBounds(boundsOf([toPoint(eastM)]), 400)),
});

const TRANSIENT_FAULTS = {
  'a lost response': 'responseLost' as const,
  'a 500': buildHttpFailure(500),
  "a proxy's 502": buildHttpFailure(502, ''),
};

for (const [description, fault] of Object.entries(TRANSIENT_FAULTS)) {
  test(`after ${description}, a read returns the cached reply with its timestamp`, async () => {
    const app = await startSignedInApp();
    const fetchedAtMs = Date.now();
    const original = await app.fetchRead('ranking', {});
    await advanceSeconds(60);
    await app.launch();
    app.setFaults({ ranking: fault });
    assert.deepEqual(await app.fetchRead('ranking', {}), {
      ...original,
      keptAtMs: fetchedAtMs,
    });
  });
}

for (const status of [403, 404]) {
  test(`a ${status} bypasses and evicts the cached reply`, async () => {
    const app = await startSignedInApp();
    const trailId = await app.publishTrail();
    await app.fetchRead('trail', { trailId });
    await app.launch();
    app.setFaults({ trail: buildHttpFailure(status) });
    assert.equal((await app.fetchRead('trail', { trailId })).reply, undefined);
    app.phone.setOnline(false);
    await app.launch();
    assert.equal((await app.fetchRead('trail', { trailId })).reply, undefined);
  });
}

test('offline, a cached read makes no request', async () => {
  const app = await startSignedInApp();
  await app.fetchRead('feed', {});
  app.phone.setOnline(false);
  assert.ok((await app.fetchRead('feed', {})).keptAtMs);
  assert.equal(app.countCalls('feed'), 1);
});

for (const setter of ['setOnline', 'setForeground'] as const) {
  test(`subscribed reads are refetched after ${setter}(true)`, async () => {
    const app = await startSignedInApp();
    await app.subscribeToRead('ranking', {});
    app.phone[setter](false);
    app.phone[setter](true);
    await flushPromises();
    assert.equal(app.countCalls('ranking'), 2);
  });
}

async function cacheMapReadsAndRelaunchOffline() {
  const app = await startSignedInApp();
  await app.publishTrail();
  await app.fetchRead('nearbyTrails', toPoint(0));
  await app.fetchRead('trailsInView', buildViewport(0));
  await app.fetchRead('trailsInView', buildViewport(750));
  app.phone.setOnline(false);
  await app.launch();
  return async (name, input) =>
    (await app.fetchRead(name, input)).reply?.trails.length;
}

test('an offline cold start 12 m away uses the cached map reads', async () => {
  const countTrails = await cacheMapReadsAndRelaunchOffline();
  assert.equal(await countTrails('nearbyTrails', toPoint(12)), 1);
  assert.equal(await countTrails('trailsInView', buildViewport(12)), 1);
});

test('a map read for a distant location or another filter is a cache miss', async () => {
  const countTrails = await cacheMapReadsAndRelaunchOffline();
  assert.equal(await countTrails('nearbyTrails', toPoint(5000)), undefined);
  assert.equal(
    await countTrails('trailsInView', buildViewport(5000)),
    undefined,
  );
  assert.equal(
    await countTrails('nearbyTrails', { ...toPoint(0), tags: ['stepFree'] }),
    undefined,
  );
});

test('a change of mobility profile evicts the cached verdicts', async () => {
  const app = await startSignedInApp();
  const trailId = await app.publishTrail();
  await app.fetchRead('trail', { trailId });
  await app.launch();
  await app.callServer('updateMe', { mobilityProfile: 'pram' });
  app.phone.setOnline(false);
  assert.equal((await app.fetchRead('trail', { trailId })).reply, undefined);
});

test('a change of mobility profile keeps cached replies that hold no verdict', async () => {
  const app = await startSignedInApp();
  await app.fetchRead('city', {});
  await app.launch();
  await app.callServer('updateMe', { mobilityProfile: 'pram' });
  app.phone.setOnline(false);
  assert.ok((await app.fetchRead('city', {})).reply);
});

test('a profile changed on another phone is adopted on return to the foreground', async () => {
  const firstApp = createTestApp();
  const secondApp = createTestApp(firstApp.backend);
  for (const app of [firstApp, secondApp]) {
    await app.launch();
    await app.signIn('owner');
  }
  firstApp.phone.setForeground(false);
  await secondApp.callServer('updateMe', { mobilityProfile: 'pram' });
  firstApp.phone.setForeground(true);
  await flushPromises();
  assert.equal(firstApp.select(selectMobilityProfile), 'pram');
});

test('the cache holds 20 replies per call, so panning evicts no other read', async () => {
  const app = await startSignedInApp();
  await app.fetchRead('ranking', {});
  for (let index = 0; index < 25; index++) {
    await app.fetchRead('pinsInView', buildViewport(index * 100));
  }
  assert.equal(app.findStorageKeys('/cache/pinsInView').length, 20);
  assert.equal(app.findStorageKeys('/cache/ranking').length, 1);
});

test('a read that was in flight during a write is refetched', async () => {
  const app = await startSignedInApp();
  const trailId = await app.publishTrail();
  app.setFaults({ trail: resolveAfterSeconds(3) });
  const getRead = await app.subscribeToRead('trail', { trailId });
  await app.callServer('createPin', {
    id: randomUUID(),
    category: 'step',
    ...toPoint(100),
  });
  await advanceSeconds(3);
  assert.equal(getRead().reply.trail.verdict, 'blocked');
});
