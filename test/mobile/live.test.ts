import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { boundsContain, boundsOf, padBounds } from '@evenway/core';
import { areaLeft, areaWatched } from '../../mobile/src/store/live/slice.ts';
import { selectNotice } from '../../mobile/src/store/notices/slice.ts';
import { selectUser } from '../../mobile/src/store/session/slice.ts';
import { TOKEN_TTL_MS } from '../fake/accountHandlers.ts';
import {
  advanceSeconds,
  installTestHooks,
  startSignedInApp,
  toPoint,
} from '../support/testApp.ts';

installTestHooks();

const FRIEND_REQUEST_NOTICE = {
  kind: 'friendRequest',
  nickname: 'joon',
} as const;

const buildBounds = (eastM: number) =>
  padBounds(boundsOf([toPoint(eastM)]), 500);

async function subscribeToMap() {
  const app = await startSignedInApp('mina');
  const otherApp = await startSignedInApp('joon', app.backend);
  await otherApp.publishTrail();
  app.dispatch(areaWatched({ watcher: 'map', bounds: buildBounds(0) }));
  const getRead = await app.subscribeToRead('nearbyTrails', toPoint(0));
  return { app, otherApp, getCard: () => getRead().reply.trails[0] };
}

test("a burst of another user's pins updates the cards with one refetch", async () => {
  const { app, otherApp, getCard } = await subscribeToMap();
  for (let index = 0; index < 5; index++) {
    await otherApp.dropPin(toPoint(index * 50));
  }
  await advanceSeconds(3);
  assert.equal(getCard().verdict, 'blocked');
  assert.equal(getCard().openPinCount, 5);
  assert.equal(app.countCalls('nearbyTrails'), 2);
});

test('a new comment updates the open thread', async () => {
  const { app, otherApp } = await subscribeToMap();
  const pinId = await otherApp.dropPin(toPoint(50));
  await advanceSeconds(3);
  const getThread = await app.subscribeToRead('pin', { pinId });
  await otherApp.callServer('commentOnPin', {
    id: randomUUID(),
    pinId,
    body: 'Worse',
  });
  await advanceSeconds(1);
  assert.equal(getThread().reply.comments[0].body, 'Worse');
});

test('after a disconnect, the socket reconnects, refetches and resubscribes', async () => {
  const { app, otherApp, getCard } = await subscribeToMap();
  app.backend.sockets.forEach(socket => socket.close(1006));
  await otherApp.dropPin(toPoint(50));
  await advanceSeconds(3);
  assert.equal(getCard().openPinCount, 1);
  await otherApp.dropPin(toPoint(100));
  await advanceSeconds(2);
  assert.equal(getCard().openPinCount, 2);
});

test('an idle socket reauthenticates before its token expires', async () => {
  const { app, otherApp, getCard } = await subscribeToMap();
  const [socket] = app.backend.sockets;
  await advanceSeconds((2.5 * TOKEN_TTL_MS) / 1000);
  await otherApp.dropPin(toPoint(50));
  await advanceSeconds(1);
  assert.equal(getCard().openPinCount, 1);
  assert.ok(app.backend.sockets.has(socket));
});

test('a socket closed for an invalid token reconnects with a refreshed one', async () => {
  const { app, otherApp, getCard } = await subscribeToMap();
  app.backend.db.sessions[0].accessTokens = [];
  await otherApp.dropPin(toPoint(50));
  await advanceSeconds(3);
  assert.equal(app.countCalls('refreshTokens'), 1);
  assert.equal(getCard().openPinCount, 1);
});

test('the subscribed bounds are the union of all watched areas', async () => {
  const { app } = await subscribeToMap();
  const [socket] = app.backend.sockets;
  const getCoverage = () =>
    [0, 9000].map(eastM => boundsContain(socket.bounds!, toPoint(eastM)));
  app.dispatch(areaWatched({ watcher: 'detail', bounds: buildBounds(9000) }));
  await advanceSeconds(1);
  assert.deepEqual(getCoverage(), [true, true]);
  app.dispatch(areaLeft('detail'));
  await advanceSeconds(1);
  assert.deepEqual(getCoverage(), [true, false]);
});

test('the push token is registered at sign-in', async () => {
  const app = await startSignedInApp();
  assert.deepEqual(app.backend.db.pushTokens, [
    { userId: app.select(selectUser)!.id, token: 'push-token' },
  ]);
});

test('a notice received by both socket and push is queued once', async () => {
  const { app, otherApp } = await subscribeToMap();
  await otherApp.callServer('requestFriend', {
    userId: app.select(selectUser)!.id,
  });
  app.phone.emitPush(FRIEND_REQUEST_NOTICE);
  assert.deepEqual(app.store.getState().notices.queue, [
    { ...FRIEND_REQUEST_NOTICE, id: 1 },
  ]);
});

test('no notice is queued with notifications disabled', async () => {
  const { app, otherApp } = await subscribeToMap();
  await app.callServer('updateMe', { notifications: false });
  await otherApp.callServer('requestFriend', {
    userId: app.select(selectUser)!.id,
  });
  app.phone.emitPush(FRIEND_REQUEST_NOTICE);
  assert.equal(app.select(selectNotice), undefined);
});

test('a badge earned by a pin becomes a notice', async () => {
  const app = await startSignedInApp();
  for (let index = 0; index < 10; index++) {
    await app.dropPin(toPoint(index));
  }
  assert.equal(app.select(selectNotice)?.code, 'pins10');
});
