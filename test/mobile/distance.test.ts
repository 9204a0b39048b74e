import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shapeTrail } from '@evenway/core';
import {
  finishWalk,
  pauseWalk,
  resumeWalk,
  stopRecording,
} from '../../mobile/src/store/walk/commands.ts';
import {
  elapsedMsAt,
  selectSignal,
  selectTotals,
  selectWalk,
  selectWalkedLines,
} from '../../mobile/src/store/walk/selectors.ts';
import { assertNear } from '../support/assertNear.ts';
import {
  advanceSeconds,
  flushPromises,
  installTestHooks,
  startRecordingApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

const getDistanceM = (app: TestApp) => app.select(selectTotals).distanceM;

function stopAndCountGaps(app: TestApp) {
  app.dispatch(stopRecording());
  return shapeTrail(app.select(selectWalkedLines), null).gaps.length;
}

/** 60 m recorded, 60 m paused, 60 m recorded, at 1 m/s. */
async function recordWithPause() {
  const app = await startRecordingApp();
  await app.walkEast(0, 60);
  app.dispatch(pauseWalk());
  await app.walkEast(60, 120);
  app.dispatch(resumeWalk());
  await app.walkEast(120, 180);
  return app;
}

test('GPS drift during a five-minute rest adds under 10 m', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 60, { rests: [{ atM: 30, seconds: 300 }] });
  assertNear(getDistanceM(app), 60, 10);
});

test('increments under half a metre are not lost to rounding', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 40, { speedMps: 0.45, noise: 'none' });
  assert.equal(getDistanceM(app), 40);
});

test('a cached fix from before the start is ignored', async () => {
  const app = await startRecordingApp();
  app.phone.emitFix({
    ...toPoint(-500),
    accuracyM: 5,
    timeMs: Date.now() - 600_000,
  });
  await app.walkEast(0, 50);
  assertNear(getDistanceM(app), 50, 5);
});

test('an outlier first fix neither counts nor blocks later fixes', async () => {
  const app = await startRecordingApp();
  await app.emitNextFix(toPoint(-2000));
  await app.walkEast(0, 50);
  assertNear(getDistanceM(app), 50, 5);
});

test('movement during a pause adds no distance', async () => {
  assertNear(getDistanceM(await recordWithPause()), 120, 10);
});

test('a pause adds no duration', async () => {
  const app = await recordWithPause();
  assertNear(app.select(selectTotals).durationS, 120, 5);
  assertNear(elapsedMsAt(app.select(selectWalk)!, Date.now()), 120_000, 5000);
});

test('movement during a pause becomes an unchecked gap', async () => {
  assert.equal(stopAndCountGaps(await recordWithPause()), 1);
});

test('the uploaded fixes give the server the same totals as the phone', async () => {
  const app = await recordWithPause();
  const { distanceM, durationS } = app.select(selectTotals);
  await app.dispatch(finishWalk());
  await flushPromises();
  const [walk] = app.backend.db.walks;
  assert.deepEqual([walk.distanceM, walk.durationS], [distanceM, durationS]);
});

test('150 m without fixes becomes an unchecked gap', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 40);
  await advanceSeconds(150);
  await app.walkEast(190, 230);
  assert.equal(stopAndCountGaps(app), 1);
});

const SIGNAL_CASES = [
  {
    input: 'one inaccurate fix',
    offsetsM: [6],
    accuracyM: 60,
    expected: 'good',
  },
  {
    input: 'three inaccurate fixes',
    offsetsM: [6, 7, 8],
    accuracyM: 60,
    expected: 'weak',
  },
  {
    input: 'three fixes at 20 m/s',
    offsetsM: [50, 70, 90],
    accuracyM: 5,
    expected: 'tooFast',
  },
];

for (const { input, offsetsM, accuracyM, expected } of SIGNAL_CASES) {
  test(`after ${input}, the signal is ${expected}`, async () => {
    const app = await startRecordingApp();
    await app.walkEast(0, 5);
    for (const eastM of offsetsM) {
      await app.emitNextFix(toPoint(eastM), accuracyM);
    }
    assert.equal(app.select(selectSignal), expected);
  });
}

test('after 15 s without a fix, the signal is lost', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 5);
  await advanceSeconds(15);
  assert.equal(app.select(selectSignal), 'lost');
});
