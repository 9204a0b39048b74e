import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startWalk } from '../../mobile/src/store/walk/commands.ts';
import {
  flushPromises,
  installTestHooks,
  startFollowingApp,
  startSignedInApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

const STEP_NEARBY = 'Step reported near you.';

async function startRecordingWithPin(pinEastM: number) {
  const app = await startSignedInApp('mina');
  const otherApp = await startSignedInApp('joon', app.backend);
  await otherApp.dropPin(toPoint(pinEastM));
  app.dispatch(startWalk(null));
  await flushPromises();
  return app;
}

test('a pin is announced before it is reached while recording with the screen locked', async () => {
  const app = await startRecordingWithPin(80);
  app.lockScreen();
  await app.walkEast(0, 55);
  assert.deepEqual(app.phone.spokenTexts, [STEP_NEARBY]);
});

test('a pin beyond the first fetched area is announced once', async () => {
  const app = await startRecordingWithPin(1100);
  await app.walkEast(0, 1150);
  assert.deepEqual(app.phone.spokenTexts, [STEP_NEARBY]);
});

test("the user's own new pin is not announced", async () => {
  const app = await startRecordingWithPin(500);
  await app.walkEast(0, 20);
  await app.dropPin(toPoint(20));
  await app.walkEast(20, 40);
  assert.deepEqual(app.phone.spokenTexts, []);
});

test('a pin on the way to a trail is announced', async () => {
  const { app, phone } = await startFollowingApp([-150]);
  await app.walkEast(-220, -120);
  assert.ok(phone.spokenTexts.includes(STEP_NEARBY));
});
