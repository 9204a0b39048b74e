import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test, type TestContext } from 'node:test';
import { LIVE_SIGNED_OUT } from '@evenway/core';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../server/src/lib/tokens.ts';
import { buildBbox, createPin } from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket, type TestSocket } from '../support/testSocket.ts';

const ABNORMAL_CLOSURE = 1006;
const AUTH_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;

let nowMs = Date.now();
const server = await startTestServer({ now: () => nowMs });
after(server.close);
const user = await server.signUp();
const bbox = buildBbox(CITY_HALL);

async function assertReceivesPins(socket: TestSocket) {
  const expected = await createPin(user, CITY_HALL);
  assert.deepEqual((await socket.next('pin')).pin, expected);
}

/** Opens a socket with `open` and lets its authentication timeout elapse. */
async function openPastAuthTimeout(
  t: TestContext,
  open: () => Promise<TestSocket>,
) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const socket = await open();
  t.mock.timers.tick(AUTH_TIMEOUT_MS);
  t.mock.timers.reset();
  return socket;
}

/** Opens a socket on a server whose heartbeat runs only on `t.mock.timers.tick`. */
async function openWithMockedHeartbeat(t: TestContext) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const peer = await server.startPeer();
  t.after(peer.close);
  return peer.as(user).openSocket(bbox);
}

test('a socket that sends no token is closed after ten seconds', async t => {
  const socket = await openPastAuthTimeout(t, () => openTestSocket(server.url));
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
});

test('an authenticated socket outlives the authentication timeout', async t => {
  const socket = await openPastAuthTimeout(t, () => user.openSocket(bbox));
  await assertReceivesPins(socket);
});

test('a socket that does not answer a ping is terminated at the next heartbeat', async t => {
  const socket = await openWithMockedHeartbeat(t);
  // Both heartbeats run synchronously, so no pong can arrive between them.
  t.mock.timers.tick(2 * HEARTBEAT_INTERVAL_MS);
  assert.equal(await socket.closed, ABNORMAL_CLOSURE);
});

test('a socket that answers every ping stays open', async t => {
  const socket = await openWithMockedHeartbeat(t);
  for (let heartbeat = 0; heartbeat < 3; heartbeat++) {
    t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
    await once(socket.socket, 'ping');
    // A round trip, after which the server has received the pong.
    await socket.watch(bbox);
  }
  await assertReceivesPins(socket);
});

test('a socket whose token has expired is closed at the next heartbeat', async t => {
  const socket = await openWithMockedHeartbeat(t);
  nowMs += ACCESS_TOKEN_LIFETIME_MS;
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
});
