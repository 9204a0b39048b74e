import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  selectFix,
  selectLocationAccess,
  selectNearbyOrigin,
} from '../../mobile/src/store/position/slice.ts';
import {
  discardWalk,
  startWalk,
} from '../../mobile/src/store/walk/commands.ts';
import {
  selectOnlyWhileOpen,
  selectTotals,
} from '../../mobile/src/store/walk/selectors.ts';
import { assertNear } from '../support/assertNear.ts';
import {
  advanceSeconds,
  createTestApp,
  flushPromises,
  installTestHooks,
  startRecordingApp,
  startSignedInApp,
  toPoint,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

const getWatchers = (app: TestApp) => app.phone.events.listeners('fix');

async function setForeground(app: TestApp, inForeground: boolean) {
  app.phone.setForeground(inForeground);
  await flushPromises();
}

test('the nearby origin changes once per 100 m', async () => {
  const app = await startSignedInApp();
  const origins = new Set();
  for (let eastM = 0; eastM <= 250; eastM += 10) {
    await app.emitNextFix(toPoint(eastM));
    origins.add(app.select(selectNearbyOrigin));
  }
  assert.equal(origins.size, 3);
});

test('an invalid fix is ignored', async () => {
  const app = await startSignedInApp();
  await app.emitNextFix(toPoint(0), -1);
  assert.equal(app.select(selectFix), null);
});

test('without a walk, the watch stops in the background', async () => {
  const app = await startSignedInApp();
  assert.equal(getWatchers(app).length, 1);
  await setForeground(app, false);
  assert.equal(getWatchers(app).length, 0);
});

test('during a walk, returning to the foreground replaces the watch', async () => {
  const app = await startRecordingApp();
  await setForeground(app, false);
  const [backgroundWatcher] = getWatchers(app);
  assert.ok(backgroundWatcher);
  await setForeground(app, true);
  assert.equal(getWatchers(app).length, 1);
  assert.notEqual(getWatchers(app)[0], backgroundWatcher);
});

test('a permission prompt that backgrounds the app is shown once, after sign-in', async () => {
  const app = createTestApp();
  let promptCount = 0;
  app.phone.locationAccess = 'denied';
  app.phone.onPermissionPrompt = () => {
    promptCount += 1;
    app.phone.setForeground(false);
    setTimeout(() => app.phone.setForeground(true), 100);
  };
  await app.launch();
  assert.equal(promptCount, 0);
  await app.signIn('mina');
  await advanceSeconds(10);
  assert.equal(promptCount, 1);
});

for (const [previousAccess, nextAccess] of [
  ['denied', 'precise'],
  ['precise', 'approximate'],
  ['precise', 'denied'],
] as const) {
  test(`a change from ${previousAccess} to ${nextAccess} in Settings applies on return`, async () => {
    const app = await startSignedInApp();
    app.phone.locationAccess = previousAccess;
    await app.launch();
    await setForeground(app, false);
    app.phone.locationAccess = nextAccess;
    await setForeground(app, true);
    await app.emitNextFix(toPoint(0));
    assert.equal(app.select(selectLocationAccess), nextAccess);
    assert.equal(app.select(selectFix) === null, nextAccess === 'denied');
  });
}

test('access is restored when fixes resume after system location was disabled', async () => {
  const app = await startSignedInApp();
  app.phone.emitLocationDenied();
  assert.equal(app.select(selectLocationAccess), 'denied');
  await app.emitNextFix(toPoint(0));
  assert.equal(app.select(selectLocationAccess), 'precise');
});

test('keep-awake and background location are active only during a walk', async () => {
  const app = await startRecordingApp();
  const getFlags = () => [
    app.phone.keepAwakeActive,
    app.phone.backgroundLocationActive,
  ];
  assert.deepEqual(getFlags(), [true, true]);
  app.dispatch(discardWalk());
  await flushPromises();
  assert.deepEqual(getFlags(), [false, false]);
});

test('with background location denied, a walk records and sets onlyWhileOpen', async () => {
  const app = await startSignedInApp();
  app.phone.backgroundLocationAllowed = false;
  app.dispatch(startWalk(null));
  await app.walkEast(0, 40);
  assert.equal(app.select(selectOnlyWhileOpen), true);
  assertNear(app.select(selectTotals).distanceM, 40, 4);
});

test('a walk started immediately after another has background location', async () => {
  const app = await startRecordingApp();
  app.dispatch(discardWalk());
  app.dispatch(startWalk(null));
  await flushPromises();
  assert.equal(app.phone.backgroundLocationActive, true);
});
