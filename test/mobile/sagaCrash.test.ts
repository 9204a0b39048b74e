import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { resumeWalk } from '../../mobile/src/store/walk/commands.ts';
import {
  selectTotals,
  selectWalk,
} from '../../mobile/src/store/walk/selectors.ts';
import {
  advanceSeconds,
  flushPromises,
  installTestHooks,
  startFollowingApp,
  startRecordingApp,
  startSignedInApp,
  type TestApp,
} from '../support/testApp.ts';

installTestHooks();

// redux-saga logs each uncaught error.
mock.method(console, 'error', () => {});

/** A push without a payload makes `showNotice` throw. */
async function crashSagas(app: TestApp) {
  app.phone.emitPush(undefined!);
  await flushPromises();
}

test('after a saga throws, the walk is restored as interrupted with its distance', async () => {
  const app = await startRecordingApp();
  await app.walkEast(0, 60);
  const { distanceM } = app.select(selectTotals);
  await crashSagas(app);
  assert.equal(app.select(selectWalk)?.status, 'interrupted');
  assert.equal(app.select(selectTotals).distanceM, distanceM);
});

test('a saga error during a walk is spoken and vibrated', async () => {
  const app = await startRecordingApp();
  await crashSagas(app);
  assert.match(app.phone.spokenTexts.join(), /warnings have stopped/);
  assert.deepEqual(app.phone.vibrations, ['warning']);
});

test('a walk resumed after a saga error announces hazards', async () => {
  const { app } = await startFollowingApp([80]);
  await crashSagas(app);
  app.dispatch(resumeWalk());
  await app.walkEast(0, 40);
  assert.match(app.phone.spokenTexts.at(-1)!, /^Step reported/);
});

test('a second saga error right after a resume interrupts the walk again', async () => {
  const { app } = await startFollowingApp([80]);
  await crashSagas(app);
  app.dispatch(resumeWalk());
  await crashSagas(app);
  assert.equal(app.select(selectWalk)?.status, 'interrupted');
});

test('a saga that throws at every start is restarted at once, then every 10 s', async () => {
  const app = await startSignedInApp();
  let startCount = 0;
  Object.defineProperty(app.phone, 'locale', {
    get() {
      startCount += 1;
      throw new Error('locale is unavailable');
    },
  });
  await app.launch();
  assert.equal(startCount, 2);
  await advanceSeconds(25);
  assert.equal(startCount, 4);
});
