import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  finishWalk,
  resumeWalk,
} from '../../mobile/src/store/walk/commands.ts';
import {
  selectAskedPin,
  selectFollowed,
  selectGuidance,
  selectQuestions,
  selectWalk,
} from '../../mobile/src/store/walk/selectors.ts';
import { turnedBack } from '../../mobile/src/store/walk/slice.ts';
import { assertNear } from '../support/assertNear.ts';
import {
  advanceSeconds,
  buildHttpFailure,
  flushPromises,
  installTestHooks,
  startFollowingApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

const STEP_AHEAD = 'Step reported 50 metres ahead.';
const OBSTACLE_AHEAD = 'Obstacle reported 50 metres ahead.';
const STILL_THERE = 'Was the step still there?';

test("another user's new pin is announced while timers are suspended", async () => {
  const { app, otherApp, phone } = await startFollowingApp();
  app.lockScreen();
  await app.walkEast(0, 20);
  await otherApp.dropPin(toPoint(80), { category: 'obstacle' });
  await app.walkEast(20, 40);
  assert.deepEqual(phone.spokenTexts, [OBSTACLE_AHEAD]);
});

test('polling finds a new pin when the socket is half-open and timers are suspended', async () => {
  const { app, otherApp, phone } = await startFollowingApp();
  app.lockScreen();
  app.backend.sockets.clear();
  await otherApp.dropPin(toPoint(130), { category: 'obstacle' });
  await app.walkEast(0, 90);
  assert.deepEqual(phone.spokenTexts, [OBSTACLE_AHEAD]);
});

test('a step pinned far ahead is announced at once as blocking the trail', async () => {
  const { app, otherApp, phone } = await startFollowingApp();
  await app.walkEast(0, 20);
  await otherApp.dropPin(toPoint(220));
  await advanceSeconds(2);
  assert.deepEqual(phone.spokenTexts, [
    'This trail is now reported blocked. Step reported 200 metres ahead.',
  ]);
});

test('a step pinned behind the user raises no alert', async () => {
  const { app, otherApp, phone } = await startFollowingApp();
  await app.walkEast(0, 120);
  await otherApp.dropPin(toPoint(20));
  await advanceSeconds(2);
  assert.deepEqual(phone.spokenTexts, []);
});

test('a passable hazard pinned far ahead raises no alert yet', async () => {
  const { app, otherApp, phone } = await startFollowingApp();
  await app.walkEast(0, 20);
  await otherApp.dropPin(toPoint(220), { category: 'construction' });
  await advanceSeconds(2);
  assert.deepEqual(phone.spokenTexts, []);
});

test('the view reports a blockage that lies beyond a nearer hazard', async () => {
  const { app, otherApp } = await startFollowingApp([220]);
  await otherApp.dropPin(toPoint(100), { category: 'construction' });
  await app.walkEast(0, 20);
  const { nextHazard, nextBlockage } = app.select(selectGuidance)!;
  assertNear(nextHazard!.distanceM, 80, 8);
  assertNear(nextBlockage!.distanceM, 200, 8);
});

test('the socket reconnects while timers are suspended', async () => {
  const { app } = await startFollowingApp();
  app.lockScreen();
  app.backend.sockets.forEach(socket => socket.close(1006));
  await app.walkEast(0, 5);
  assert.equal(app.backend.sockets.size, 1);
});

test('the outbox retries while timers are suspended', async () => {
  const { app } = await startFollowingApp();
  app.lockScreen();
  app.setFaults({ createPin: buildHttpFailure(503) });
  await app.dropPin(toPoint(0));
  app.setFaults({});
  await app.walkEast(0, 5);
  assert.equal(app.backend.db.pins.length, 1);
});

test("a new pin leaves the reference of the followed trail's path unchanged", async () => {
  const { app, otherApp } = await startFollowingApp();
  const { path } = app.select(selectFollowed)!.trail;
  await otherApp.dropPin(toPoint(80));
  await advanceSeconds(2);
  assert.equal(app.select(selectFollowed)!.pins.length, 1);
  assert.equal(app.select(selectFollowed)!.trail.path, path);
});

for (const online of [true, false]) {
  test(`the user's own pin raises no alert with online=${online}`, async () => {
    const { app, trailId, phone } = await startFollowingApp();
    phone.setOnline(online);
    await app.walkEast(0, 30);
    await app.dropPin(toPoint(38), { trailId });
    await app.walkEast(30, 90);
    assert.deepEqual(phone.spokenTexts, []);
  });
}

test('an offline relaunch restores the trail, the progress and the open questions', async () => {
  const { app, trailId, phone } = await startFollowingApp([60]);
  await app.walkEast(0, 90);
  phone.setOnline(false);
  await app.launch();
  assertNear(app.select(selectGuidance)!.toEndM, 210, 15);
  assert.equal(app.select(selectQuestions).length, 1);
  assert.equal(
    (await app.fetchRead('trail', { trailId })).reply.pins.length,
    1,
  );
});

test('a relaunch repeats no alert', async () => {
  const { app, phone } = await startFollowingApp([80]);
  for (const [fromM, toM] of [
    [0, 40],
    [40, 110],
    [110, 130],
  ]) {
    await app.walkEast(fromM, toM);
    await app.launch();
    app.dispatch(resumeWalk());
  }
  assert.deepEqual(phone.spokenTexts, [STEP_AHEAD, STILL_THERE]);
});

test('a vote on a passed pin closes its question', async () => {
  const { app } = await startFollowingApp([30]);
  await app.walkEast(0, 60);
  const pinId = app.select(selectAskedPin)!.id;
  await app.callServer('commentOnPin', {
    id: randomUUID(),
    pinId,
    action: 'confirm',
  });
  assert.deepEqual(app.select(selectQuestions), []);
});

test('an unanswered question times out and remains for the summary', async () => {
  const { app } = await startFollowingApp([30]);
  await app.walkEast(0, 60);
  await advanceSeconds(60);
  assert.equal(app.select(selectAskedPin), undefined);
  await app.dispatch(finishWalk());
  assert.equal(app.select(selectQuestions).length, 1);
});

test('turnedBack guides to the start, and arrival does not finish the walk', async () => {
  const { app, phone } = await startFollowingApp();
  await app.walkEast(0, 80);
  app.dispatch(turnedBack());
  assertNear(app.select(selectGuidance)!.toEndM, 80, 10);
  await app.walkEast(80, 0);
  assert.deepEqual(phone.spokenTexts, [
    'Now turn around.',
    'You’re back at the start.',
  ]);
  assert.equal(app.select(selectWalk)?.status, 'walking');
});

test('a walk is stored without its trailId if the trail was deleted during it', async () => {
  const { app, otherApp, trailId } = await startFollowingApp();
  await app.walkEast(0, 20);
  await otherApp.callServer('deleteTrail', { trailId });
  await app.dispatch(finishWalk());
  await flushPromises();
  assert.equal(app.backend.db.walks[0].trailId, null);
});

test('a walk started away from the trail speaks the way to it', async () => {
  const { app, phone } = await startFollowingApp();
  await app.walkAlong([toPoint(0, -120), toPoint(0)], { noise: 'none' });
  assert.deepEqual(phone.spokenTexts, [
    'The route is 120 metres to the north.',
    'The route is 70 metres ahead of you.',
    'You’re on the route.',
  ]);
});

test('following a long trail writes under 600 bytes per fix', async () => {
  const points = Array.from({ length: 1000 }, (_, index) =>
    toPoint(index * 6, (index % 2) * 3),
  );
  const { app, phone } = await startFollowingApp([], points);
  const fixCount = 180;
  phone.bytesWritten = 0;
  await app.walkEast(0, fixCount);
  assert.ok(phone.bytesWritten / fixCount < 600, `${phone.bytesWritten} bytes`);
});

test('a refetch that finds the trail unchanged updates the age of its stored copy', async () => {
  const { app, trailId, phone } = await startFollowingApp();
  const startMs = phone.getTimeMs();
  await app.walkEast(0, 70);
  phone.setOnline(false);
  app.findStorageKeys('/cache/').forEach(key => phone.storage.delete(key));
  await app.launch();
  const { keptAtMs } = await app.fetchRead('trail', { trailId });
  assert.equal(keptAtMs, startMs + 60_000);
});
