import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateWalk } from '../../dev/walker/index.ts';
import { selectNotice } from '../../mobile/src/store/notices/slice.ts';
import {
  discardWalk,
  finishWalk,
  stopRecording,
} from '../../mobile/src/store/walk/commands.ts';
import {
  elapsedMsAt,
  selectSummary,
  selectTotals,
  selectTrack,
  selectWalk,
  selectWalkedLines,
} from '../../mobile/src/store/walk/selectors.ts';
import { summaryClosed } from '../../mobile/src/store/walk/slice.ts';
import { assertNear } from '../support/assertNear.ts';
import { zigzag } from '../support/lines.ts';
import { PRIVATE_TRAIL_FORM } from '../support/samples.ts';
import {
  advanceSeconds,
  flushPromises,
  installTestHooks,
  startRecordingApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

async function recordDistance(distanceM: number) {
  const app = await startRecordingApp();
  await app.walkEast(0, distanceM);
  return app;
}

async function finishWalkOffline() {
  const app = await recordDistance(30);
  app.phone.setOnline(false);
  await app.dispatch(finishWalk());
  return app;
}

test('a walk recorded partly offline uploads its full path', async () => {
  const app = await recordDistance(30);
  app.phone.setOnline(false);
  await app.walkEast(30, 90);
  app.phone.setOnline(true);
  await app.dispatch(finishWalk());
  await flushPromises();
  assertNear(app.backend.db.walks[0].distanceM, 90, 9);
});

test('a queued trail keeps its trim across a relaunch', async () => {
  const app = await recordDistance(200);
  app.phone.setOnline(false);
  const trim = { startM: 50, endM: 30 };
  await app.dispatch(
    finishWalk({ ...PRIVATE_TRAIL_FORM, visibility: 'public', trim }),
  );
  await app.launch();
  app.phone.setOnline(true);
  await flushPromises();
  assertNear(app.backend.db.trails[0].shape.lengthM, 120, 10);
});

test("offline, the summary has the phone's totals and is not synced", async () => {
  const summary = (await finishWalkOffline()).select(selectSummary)!;
  assert.equal(summary.synced, false);
  assertNear(summary.distanceM, 30, 5);
});

test('an open summary receives the badges on sync, without a notice', async () => {
  const app = await finishWalkOffline();
  app.phone.setOnline(true);
  await flushPromises();
  assert.equal(app.select(selectSummary)?.synced, true);
  assert.deepEqual(app.select(selectSummary)?.newBadges, ['firstWalk']);
  assert.equal(app.select(selectNotice), undefined);
});

test('a badge received after the summary closed becomes a notice', async () => {
  const app = await finishWalkOffline();
  app.dispatch(summaryClosed());
  app.phone.setOnline(true);
  await flushPromises();
  assert.equal(app.select(selectNotice)?.code, 'firstWalk');
});

test('a relaunch restores the walk as interrupted, without the downtime', async () => {
  const app = await recordDistance(60);
  app.kill();
  await advanceSeconds(600);
  await app.launch();
  const walk = app.select(selectWalk)!;
  assert.equal(walk.status, 'interrupted');
  assertNear(elapsedMsAt(walk, Date.now()), 60_000, 5000);
  assertNear(app.select(selectTotals).distanceM, 60, 10);
});

test('fixes are journalled while timers are suspended', async () => {
  const app = await startRecordingApp();
  app.lockScreen();
  await app.walkEast(0, 60);
  const { durationS } = app.select(selectTotals);
  await app.launch();
  assertNear(app.select(selectTotals).durationS, durationS, 5);
});

for (let killIndex = 0; killIndex < 6; killIndex++) {
  test(`a crash at I/O boundary ${killIndex} of a discard leaves no orphaned fixes`, async () => {
    const app = await recordDistance(10);
    await advanceSeconds(5);
    let boundaryIndex = 0;
    app.phone.onIoBoundary = () => {
      if (boundaryIndex++ === killIndex) {
        app.killController.abort();
      }
    };
    app.dispatch(discardWalk());
    await flushPromises();
    await app.launch();
    app.dispatch(discardWalk());
    await flushPromises();
    assert.deepEqual(app.findStorageKeys('/walks/'), []);
  });
}

test('a stopped recording is restored with its lines and end time', async () => {
  const app = await recordDistance(30);
  app.dispatch(stopRecording());
  const stoppedAt = new Date().toISOString();
  const lines = app.select(selectWalkedLines);
  await advanceSeconds(600);
  await app.launch();
  assert.equal(app.select(selectWalk)?.status, 'stopped');
  assert.deepEqual(app.select(selectWalkedLines), lines);
  await app.dispatch(finishWalk());
  await flushPromises();
  assert.equal(app.backend.db.walks[0].endedAt, stoppedAt);
});

test('a walk interrupted by sign-out is restored only for its own user', async () => {
  const app = await recordDistance(30);
  const totals = app.select(selectTotals);
  await app.signOut();
  await app.signIn('joon');
  assert.equal(app.select(selectWalk), null);
  await app.signOut();
  await app.signIn('mina');
  assert.equal(app.select(selectWalk)?.status, 'interrupted');
  assert.deepEqual(app.select(selectTotals), totals);
});

test('a fix changes only a bounded part of the drawn track', async () => {
  const app = await startRecordingApp();
  const earlierReferences = new Set();
  let maxRecentPointCount = 0;
  app.store.subscribe(() => {
    const { earlier, recent } = app.select(selectTrack);
    earlierReferences.add(earlier);
    maxRecentPointCount = Math.max(maxRecentPointCount, recent.flat().length);
  });
  await app.walkAlong(zigzag(70, 15, 10), { speedMps: 2.5, noise: 'none' });
  assert.ok(earlierReferences.size > 1 && earlierReferences.size < 10);
  assert.ok(maxRecentPointCount <= 110);
});

test('a six-hour walk at 1 Hz is journalled at a constant cost and uploads every fix', async t => {
  const fixCount = 6 * 3600;
  const app = await startRecordingApp();
  const { phone } = app;
  phone.setOnline(false);
  const { fixes } = simulateWalk([toPoint(0), toPoint(15_000)], {
    seed: 6,
    noise: 'street',
    startMs: 0,
  });
  const bytesByMinute = [];
  for (let index = 0; index < fixCount; index += 60) {
    phone.bytesWritten = 0;
    for (const fix of fixes.slice(index, index + 60)) {
      await app.emitNextFix(fix);
    }
    bytesByMinute.push(phone.bytesWritten);
  }
  const growthRatio = Math.max(...bytesByMinute.slice(-60)) / bytesByMinute[0];
  const storedBytes = Buffer.byteLength([...phone.storage].flat().join(''));
  t.diagnostic(
    `${Math.round(bytesByMinute[0] / 60)} bytes written per fix, ${growthRatio.toFixed(2)}x in hour six; ${storedBytes} bytes in ${phone.storage.size} rows`,
  );
  assert.ok(growthRatio <= 1.5);
  assert.ok(storedBytes < 3_500_000);

  await app.dispatch(finishWalk(PRIVATE_TRAIL_FORM));
  await app.launch();
  phone.setOnline(true);
  await flushPromises();
  const [{ segments }] = app.backend.db.walks;
  t.diagnostic(`${JSON.stringify(segments).length} bytes uploaded`);
  assert.equal(segments[0].length, fixCount);
  assert.equal(app.backend.db.trails.length, 1);
  assert.deepEqual(app.findStorageKeys('/walks/'), []);
});
