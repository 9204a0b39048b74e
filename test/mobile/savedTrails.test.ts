import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  boundsContain,
  estimateMinutes,
  MAX_TRAIL_POINTS,
  toLineString,
  type LatLng,
} from '@evenway/core';
import { preferencesChanged } from '../../mobile/src/store/preferences/slice.ts';
import { removeSavedTrail } from '../../mobile/src/store/savedTrails/copies.ts';
import {
  savingRetried,
  selectIsSaved,
  selectSavedTrail,
} from '../../mobile/src/store/savedTrails/slice.ts';
import { startWalk } from '../../mobile/src/store/walk/commands.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  flushPromises,
  installTestHooks,
  resolveAfterSeconds,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

interface SaveOptions {
  onMapDownload?: () => Promise<void>;
  points?: LatLng[];
}

const SLOW_DOWNLOAD: SaveOptions = {
  onMapDownload: () => resolveAfterSeconds(5),
};
const FAILING_DOWNLOAD: SaveOptions = {
  onMapDownload: () => Promise.reject(new Error('ENOSPC')),
};

async function saveTrail({
  onMapDownload = async () => {},
  points,
}: SaveOptions = {}) {
  const app = await startSignedInApp('mina');
  const ownerApp = await startSignedInApp('joon', app.backend);
  const trailId = await ownerApp.publishTrail(points);
  app.phone.onMapDownload = onMapDownload;
  await app.callServer('saveTrail', { trailId });
  const getSavedTrail = () => app.select(selectSavedTrail, trailId);
  return { app, ownerApp, trailId, getSavedTrail };
}

async function readAfterOfflineLaunch(app: TestApp, trailId: string) {
  app.phone.setOnline(false);
  await app.launch();
  return app.fetchRead('trail', { trailId });
}

async function removeWhileOffline(app: TestApp, trailId: string) {
  app.phone.setOnline(false);
  await app.dispatch(removeSavedTrail(trailId));
  await flushPromises();
}

const getMapPack = (app: TestApp) => [...app.phone.mapPacks.values()][0];

test('saving reports its progress, then its size', async () => {
  const { getSavedTrail } = await saveTrail(SLOW_DOWNLOAD);
  assert.deepEqual(
    [getSavedTrail()?.status, getSavedTrail()?.share],
    ['saving', 0.5],
  );
  await advanceSeconds(5);
  assert.equal(getSavedTrail()?.status, 'saved');
  assert.ok(getSavedTrail()!.bytes > 2_000_000);
});

test('the map pack has both themes and a margin around the trail', async () => {
  const { app } = await saveTrail();
  assert.match(getMapPack(app).styleUrls.join(), /light\/en.*dark\/en/);
  assert.ok(boundsContain(getMapPack(app).bounds, toPoint(500, 200)));
});

test('a saved trail opens after an offline cold start, with its timestamp', async () => {
  const { app, trailId, getSavedTrail } = await saveTrail();
  const savedAtMs = Date.now();
  await advanceSeconds(60);
  const { reply, keptAtMs } = await readAfterOfflineLaunch(app, trailId);
  assert.equal(getSavedTrail()?.status, 'saved');
  assert.equal(reply.trail.name, 'Riverside');
  assert.equal(keptAtMs, savedAtMs);
});

test('a saved trail with MAX_TRAIL_POINTS points opens despite the row size limit', async () => {
  const points = Array.from({ length: MAX_TRAIL_POINTS }, (_, index) =>
    toPoint(index, index),
  );
  const { app, trailId } = await saveTrail({ points });
  const { reply } = await readAfterOfflineLaunch(app, trailId);
  assert.ok(
    JSON.stringify(reply.trail.path) === JSON.stringify(toLineString(points)),
    'The stored path differs from `points`.',
  );
});

test('a pin added after saving is announced on a later offline walk', async () => {
  const { app, ownerApp, trailId } = await saveTrail();
  await ownerApp.dropPin(toPoint(80));
  await app.launch();
  const { reply, keptAtMs } = await readAfterOfflineLaunch(app, trailId);
  app.dispatch(startWalk(reply, keptAtMs));
  await app.walkEast(0, 40);
  assert.deepEqual(app.phone.spokenTexts, ['Step reported 50 metres ahead.']);
});

test('a change of mobility profile updates the saved copy', async () => {
  const { app, trailId } = await saveTrail();
  await app.callServer('updateMe', { mobilityProfile: 'pram' });
  const { trail } = (await readAfterOfflineLaunch(app, trailId)).reply;
  assert.equal(trail.estMinutes, estimateMinutes(trail.lengthM, 'pram'));
});

test('a failed map download leaves the trail available offline', async () => {
  const { app, trailId } = await saveTrail(FAILING_DOWNLOAD);
  assert.ok((await readAfterOfflineLaunch(app, trailId)).reply);
});

test('a failed map download can be retried', async () => {
  const { app, trailId, getSavedTrail } = await saveTrail(FAILING_DOWNLOAD);
  assert.equal(getSavedTrail()?.status, 'failed');
  app.phone.onMapDownload = async () => {};
  app.dispatch(savingRetried(trailId));
  await flushPromises();
  assert.equal(getSavedTrail()?.status, 'saved');
});

test('the map pack is downloaded again only when the language changes', async () => {
  const { app } = await saveTrail();
  const firstPack = getMapPack(app);
  await app.launch();
  assert.equal(getMapPack(app), firstPack);
  app.dispatch(preferencesChanged({ language: 'ko' }));
  await flushPromises();
  assert.match(getMapPack(app).styleUrls[0], /ko\.json/);
});

test('a trail saved on another device is downloaded at sign-in', async () => {
  const { app, trailId } = await saveTrail();
  const secondApp = await startSignedInApp('mina', app.backend);
  assert.ok((await readAfterOfflineLaunch(secondApp, trailId)).reply);
});

test('fetching the savedTrails read updates the saved list', async () => {
  const { app, trailId } = await saveTrail();
  const secondApp = await startSignedInApp('mina', app.backend);
  await secondApp.callServer('unsaveTrail', { trailId });
  await app.fetchRead('savedTrails', {});
  assert.equal(app.select(selectIsSaved, trailId), false);
});

test('unsaving during the download leaves no rows and no map pack', async () => {
  const { app, trailId } = await saveTrail(SLOW_DOWNLOAD);
  await app.callServer('unsaveTrail', { trailId });
  await advanceSeconds(5);
  assert.equal(app.phone.mapPacks.size, 0);
  assert.deepEqual(app.findStorageKeys(trailId), []);
});

test('losing access removes the saved copy, the cached reply and the map pack', async () => {
  const { app, ownerApp, trailId } = await saveTrail();
  await app.fetchRead('trail', { trailId });
  await ownerApp.callServer('deleteTrail', { trailId });
  await app.launch();
  assert.equal(app.phone.mapPacks.size, 0);
  assert.deepEqual(app.findStorageKeys(trailId), []);
});

test('an offline removal deletes the copy and the map pack at once', async () => {
  const { app, trailId, getSavedTrail } = await saveTrail();
  await removeWhileOffline(app, trailId);
  assert.equal(getSavedTrail(), undefined);
  assert.equal(app.phone.mapPacks.size, 0);
  assert.deepEqual(
    app.findStorageKeys(trailId),
    app.findStorageKeys('/removal/'),
  );
});

test('an offline removal reaches the server after a relaunch', async () => {
  const { app, trailId } = await saveTrail();
  await removeWhileOffline(app, trailId);
  await app.launch();
  app.phone.setOnline(true);
  await flushPromises();
  assert.deepEqual(app.backend.db.savedTrails, []);
  assert.deepEqual(app.findStorageKeys(trailId), []);
  assert.equal(app.countCalls('unsaveTrail'), 1);
});

test('a removed trail is not downloaded again while unsaveTrail fails', async () => {
  const { app, trailId, getSavedTrail } = await saveTrail();
  await removeWhileOffline(app, trailId);
  app.setFaults({ unsaveTrail: buildHttpFailure(503) });
  app.phone.setOnline(true);
  await flushPromises();
  assert.equal(getSavedTrail(), undefined);
  assert.equal(app.phone.mapPacks.size, 0);
});

test('saving a trail again cancels its queued removal', async () => {
  const { app, trailId, getSavedTrail } = await saveTrail();
  app.setFaults({ unsaveTrail: buildHttpFailure(503) });
  await app.dispatch(removeSavedTrail(trailId));
  await flushPromises();
  app.setFaults({});
  await app.callServer('saveTrail', { trailId });
  await app.launch();
  assert.equal(getSavedTrail()?.status, 'saved');
});

test('a removal during the download leaves no rows and no map pack', async () => {
  const { app, trailId } = await saveTrail(SLOW_DOWNLOAD);
  await app.dispatch(removeSavedTrail(trailId));
  await advanceSeconds(5);
  assert.equal(app.phone.mapPacks.size, 0);
  assert.deepEqual(app.findStorageKeys(trailId), []);
});
