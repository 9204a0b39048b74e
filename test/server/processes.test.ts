import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { LIVE_SIGNED_OUT } from '@evenway/core';
import { MIGRATIONS_DIR } from '../../server/src/server.ts';
import { HEADING_FONT_FILE } from '../../server/src/share/styles.ts';
import {
  buildBbox,
  buildEastwardLine,
  buildTrailInput,
  buildWalkInput,
  createImage,
  createPin,
  formatRefusal,
  runConcurrently,
  uploadPhoto,
} from '../support/builders.ts';
import { CITY_HALL, eastward, seoulRow } from '../support/cityData.ts';
import { asSeoul, startCityService } from '../support/cityService.ts';
import { pollUntil } from '../support/pollUntil.ts';
import { buildServer, createDeployment } from '../support/testProcessServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const GOING_AWAY = 1001;

buildServer();

async function startTwoProcesses(t: TestContext, env = {}) {
  const deployment = await createDeployment(t);
  const [first, second] = await runConcurrently(2, () =>
    deployment.startProcess({ env }),
  );
  return { first, second, ...(await deployment.signIn(first)) };
}

async function openAuthenticatedSocket(url: string, accessToken: string) {
  const socket = await openTestSocket(url);
  socket.send({ type: 'auth', token: accessToken });
  await socket.next('ready');
  await socket.watch(buildBbox(CITY_HALL));
  return socket;
}

/** Sends a walk without its last byte, after the server has accepted the request. */
async function startPartialUpload(url: string, accessToken: string) {
  const walk = buildWalkInput(buildEastwardLine(CITY_HALL));
  const body = JSON.stringify(walk);
  const upload = request(`${url}/walks`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'Content-Type': 'application/json',
      'Content-Length': body.length,
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.write(body.slice(0, -1));
  return {
    walk,
    status: once(upload, 'response').then(
      ([response]) => response.resume().statusCode,
    ),
    sendLastByte: () => upload.end(body.slice(-1)),
  };
}

test('the built server serves the fonts of the map and the share page', async t => {
  const { url } = await (await createDeployment(t)).startProcess();
  for (const path of [
    '/map/glyphs/Noto Sans Regular/0-255.pbf',
    `/share/${HEADING_FONT_FILE}`,
  ]) {
    const body = await (await fetch(url + path)).arrayBuffer();
    assert.ok(body.byteLength > 10_000, path);
  }
});

test('a missing setting stops the start with one line', async t => {
  const deployment = await createDeployment(t);
  const { exitCode, stderr } = deployment.spawnProcess({
    env: { JWT_SECRET: undefined },
  });
  assert.equal(await exitCode, 1);
  assert.match(await stderr, /^JWT_SECRET is missing\..*\n$/);
});

test('a port in use stops the start with one line', async t => {
  const deployment = await createDeployment(t);
  const { port } = new URL((await deployment.startProcess()).url);
  const { exitCode, stderr } = deployment.spawnProcess({ env: { PORT: port } });
  assert.equal(await exitCode, 1);
  assert.match(await stderr, /^Port \d+ is already in use\..*\n$/);
});

test('.env supplies only the variables that are not set', async t => {
  const deployment = await createDeployment(t);
  await writeFile(
    join(deployment.directory, '.env'),
    'CITY_HALL=1,2\nCITY_TIME_ZONE=Europe/Oslo\n',
  );
  const server = await deployment.startProcess({ env: { CITY_HALL: '3,4' } });
  const { cityHall, timeZone } = await server.createClient().call('city');
  assert.deepEqual([cityHall, timeZone], [{ lat: 3, lng: 4 }, 'Europe/Oslo']);
});

test('two processes starting together apply each migration once', async t => {
  const deployment = await createDeployment(t, { isMigrated: false });
  const servers = await runConcurrently(2, () => deployment.startProcess());
  assert.deepEqual(
    servers.flatMap(({ migrations }) => migrations).map(name => `${name}.sql`),
    (await readdir(MIGRATIONS_DIR)).sort(),
  );
});

test('a pin posted to one process reaches a socket on another', async t => {
  const { first, second, accessToken } = await startTwoProcesses(t);
  const socket = await openAuthenticatedSocket(second.url, accessToken);
  const pin = await createPin(first.createClient(accessToken), CITY_HALL);
  assert.deepEqual((await socket.next('pin')).pin, pin);
});

test('a sign-out on one process takes effect on another', async t => {
  const { first, second, accessToken, refreshToken } =
    await startTwoProcesses(t);
  const socket = await openAuthenticatedSocket(second.url, accessToken);
  await first.createClient().call('signOut', { refreshToken });
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
  assert.equal(
    (await second.createClient(accessToken).refusal('me')).status,
    401,
  );
});

test('the limit of five codes per address is shared by two processes', async t => {
  const { first, second } = await startTwoProcesses(t);
  const responses = await runConcurrently(10, index =>
    (index % 2 ? first : second)
      .createClient()
      .send('requestCode', { email: 'walker@example.com' }),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [
    ...Array(5).fill(200),
    ...Array(5).fill(429),
  ]);
});

test("two processes fetch the city's trails once", async t => {
  const provider = await startCityService(
    asSeoul([seoulRow('1', eastward(0, 300))]),
  );
  t.after(provider.close);
  const { first, second, accessToken } = await startTwoProcesses(
    t,
    provider.seoulEnv,
  );
  await Promise.all(
    [first, second].map(server =>
      pollUntil(
        () => server.createClient(accessToken).call('nearbyTrails', CITY_HALL),
        ({ cityTrails, trails }) =>
          cityTrails === 'ready' && trails.length === 1,
      ),
    ),
  );
  assert.equal(provider.requests.length, 1);
});

test('an acknowledged pin and its photo survive SIGKILL', async t => {
  const { first, second, accessToken } = await startTwoProcesses(t);
  const client = first.createClient(accessToken);
  const { id: pinId } = await createPin(client, CITY_HALL, {
    photoUrls: [await uploadPhoto(client)],
  });
  first.child.kill('SIGKILL');
  await first.exitCode;

  const { pin } = await second.createClient(accessToken).call('pin', { pinId });
  assert.equal((await fetch(pin.photoUrls[0])).status, 200);
});

test('a walk interrupted by SIGKILL mid-upload is stored once on retry', async t => {
  const deployment = await createDeployment(t);
  const server = await deployment.startProcess();
  const { accessToken } = await deployment.signIn(server);
  const upload = await startPartialUpload(server.url, accessToken);
  server.child.kill('SIGKILL');
  await assert.rejects(upload.status);

  const client = (await deployment.startProcess()).createClient(accessToken);
  await client.call('uploadWalk', upload.walk);
  const { walks } = await client.call('myWalks');
  assert.deepEqual(
    walks.map(({ distanceM }) => distanceM),
    [300],
  );
});

test('a trail interrupted by SIGKILL mid-transaction is complete on retry', async t => {
  const deployment = await createDeployment(t);
  const server = await deployment.startProcess();
  const { accessToken } = await deployment.signIn(server);
  const input = buildTrailInput(buildEastwardLine(CITY_HALL));

  // The lock suspends the transaction between inserting the trail and its line.
  const lockHolder = await deployment.pool.connect();
  try {
    await lockHolder.query('BEGIN; LOCK trail_path IN SHARE MODE');
    const response = server
      .createClient(accessToken)
      .send('createTrail', input);
    await pollUntil(
      () =>
        deployment.pool.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
        ),
      ({ rowCount }) => rowCount > 0,
    );
    server.child.kill('SIGKILL');
    await assert.rejects(response);
  } finally {
    lockHolder.release(true);
  }

  const client = (await deployment.startProcess()).createClient(accessToken);
  assert.deepEqual(
    (await client.call('createTrail', input)).trail.path,
    input.path,
  );
});

async function startWithFailingDisk(t: TestContext) {
  const deployment = await createDeployment(t);
  const server = await deployment.startProcess({ fileSizeLimit: '1' });
  const { accessToken } = await deployment.signIn(server);
  const client = server.createClient(accessToken);
  const photoId = randomUUID();
  const file = await createImage(1600, 1200).jpeg().toBuffer();
  const refusal = await client.refusal(
    'uploadPhoto',
    { id: photoId },
    { file },
  );
  return { deployment, accessToken, client, photoId, file, refusal };
}

test('a failed photo write gets 507 and leaves no partial file', async t => {
  const { deployment, refusal } = await startWithFailingDisk(t);
  assert.equal(formatRefusal(refusal), '507 storageFull');
  assert.deepEqual(
    await readdir(deployment.mediaDirectory, { recursive: true }),
    ['.drafts'],
  );
});

test('pins can be created while photo writes fail', async t => {
  const { client } = await startWithFailingDisk(t);
  assert.equal((await createPin(client, CITY_HALL)).status, 'open');
});

test('a photo whose write failed is stored on retry', async t => {
  const { deployment, accessToken, photoId, file } =
    await startWithFailingDisk(t);
  const client = (await deployment.startProcess()).createClient(accessToken);
  const { url } = await client.call('uploadPhoto', { id: photoId }, { file });
  assert.equal((await fetch(url)).status, 200);
});

test('SIGTERM closes sockets, completes requests in progress, then exits', async t => {
  const deployment = await createDeployment(t);
  const server = await deployment.startProcess();
  const { accessToken } = await deployment.signIn(server);
  const socket = await openAuthenticatedSocket(server.url, accessToken);
  const upload = await startPartialUpload(server.url, accessToken);

  server.child.kill('SIGTERM');
  assert.equal(await socket.closed, GOING_AWAY);
  await assert.rejects(fetch(`${server.url}/health`));
  upload.sendLastByte();
  assert.equal(await upload.status, 200);
  assert.equal(await server.exitCode, 0);
});
