import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { test, type TestContext } from 'node:test';
import { LIVE_SIGNED_OUT } from '@evenway/core';
import { onServer } from '../../dev/database.ts';
import {
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  createPin,
  formatRefusal,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { pollUntil } from '../support/pollUntil.ts';
import { startTestServer } from '../support/testServer.ts';

/** Terminates and refuses connections to the test database, except `survivingClient`, until `endOutage`. */
async function startDatabaseOutage(t: TestContext) {
  const server = await startTestServer();
  const user = await server.signUp();
  const socket = await user.openSocket(buildBbox(CITY_HALL));
  const survivingClient = await server.context.db.pool.connect();
  t.after(() => {
    survivingClient.release();
    return server.close();
  });

  const [{ name }] = await server.sql('SELECT current_database() AS name');
  const allowConnections = (isAllowed: boolean) =>
    onServer(client =>
      client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`),
    );
  await allowConnections(false);
  await survivingClient.query(
    `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  return {
    server,
    user,
    socket,
    survivingClient,
    endOutage: () => allowConnections(true),
  };
}

test('a write gets 503 during a database outage and succeeds after it', async t => {
  const { user, endOutage } = await startDatabaseOutage(t);
  const input = buildPinInput(CITY_HALL);
  assert.equal(
    formatRefusal(await user.refusal('createPin', input)),
    '503 unavailable',
  );
  await endOutage();
  assert.equal((await user.call('createPin', input)).pin.id, input.id);
});

test('a token refresh gets 503, not 401, during a database outage', async t => {
  const { server, user } = await startDatabaseOutage(t);
  const refusal = await server.anonymous.refusal('refreshTokens', {
    refreshToken: user.refreshToken,
  });
  assert.equal(formatRefusal(refusal), '503 unavailable');
});

test('/health responds during a database outage', async t => {
  const { server } = await startDatabaseOutage(t);
  assert.equal((await fetch(`${server.url}/health`)).status, 204);
});

test('after a database outage a socket gets resync, then new pins', async t => {
  const { user, socket, endOutage } = await startDatabaseOutage(t);
  await endOutage();
  await socket.next('resync');
  const pin = await createPin(user, CITY_HALL);
  assert.deepEqual((await socket.next('pin')).pin, pin);
});

test('a sign-out missed during a database outage takes effect after it', async t => {
  const { user, socket, survivingClient, endOutage } =
    await startDatabaseOutage(t);
  await survivingClient.query('DELETE FROM session');
  await endOutage();
  assert.equal((await user.refusal('me')).status, 401);
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
});

test('a connection lost mid-transaction gets 503 and stores nothing', async t => {
  const server = await startTestServer();
  const user = await server.signUp();
  const lockHolder = await server.context.db.pool.connect();
  t.after(() => {
    lockHolder.release(true);
    return server.close();
  });

  await lockHolder.query('BEGIN; LOCK trail_path IN SHARE MODE');
  const refusal = user.refusal(
    'createTrail',
    buildTrailInput(buildEastwardLine(CITY_HALL)),
  );
  await pollUntil(
    () =>
      server.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event = 'relation'`),
    rows => rows.length > 0,
  );
  assert.equal(formatRefusal(await refusal), '503 unavailable');
  assert.deepEqual((await user.call('myTrails')).trails, []);
});

/** Starts a server whose SMTP connections go to `handleConnection` until `endOutage`, then to the inbox. */
async function startSmtpOutage(
  t: TestContext,
  handleConnection: (socket: Socket) => void,
) {
  let isDown = true;
  const proxy = createServer(socket => {
    socket.on('error', () => {});
    if (isDown) {
      handleConnection(socket);
    } else {
      const { hostname, port } = new URL(server.inbox.url);
      socket
        .pipe(connect(Number(port), hostname))
        .on('error', () => {})
        .pipe(socket);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  const { port } = proxy.address() as AddressInfo;
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, RATE_LIMIT_FACTOR: '1' },
  });
  t.after(server.close);
  return { server, endOutage: () => (isDown = false) };
}

const email = 'walker@example.com';

for (const [description, handleConnection] of [
  ['resets the connection', (socket: Socket) => socket.resetAndDestroy()],
  ['replies 421', (socket: Socket) => socket.end('421 Try later\r\n')],
  ['never responds', (socket: Socket) => socket.resume()],
] as const) {
  test(`requesting a code gets 503 when the SMTP server ${description}`, async t => {
    const { server } = await startSmtpOutage(t, handleConnection);
    const refusal = await server.anonymous.refusal('requestCode', { email });
    assert.equal(formatRefusal(refusal), '503 mailUnavailable');
  });
}

test('attempts during an SMTP outage do not count towards the code limit', async t => {
  const { server, endOutage } = await startSmtpOutage(t, socket =>
    socket.resetAndDestroy(),
  );
  for (let attempt = 0; attempt < 6; attempt++) {
    await server.anonymous.refusal('requestCode', { email });
  }
  endOutage();
  assert.equal((await server.signUp({ email })).email, email);
});
