import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { SMTPServer } from 'smtp-server';
import {
  buildBbox,
  buildEastwardLine,
  buildPinInput,
  recordTrail,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { SEOUL_KEY } from '../support/cityService.ts';
import { startCity } from '../support/testCity.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const COORDINATE_PREFIXES = ['37.5', '126.9'];

async function startServer(t: TestContext, env = {}) {
  const server = await startTestServer({ env });
  t.after(server.close);
  return server;
}

/** `expectedEntry` proves that the scenario was logged. Timestamps are removed, as they can contain any six digits. */
function assertLogOmits(
  server: TestServer,
  expectedEntry: RegExp,
  secrets: string[],
) {
  const log = server.logs.join('').replaceAll(/"time":\d+/g, '');
  assert.match(log, expectedEntry);
  for (const secret of secrets) {
    assert.ok(!log.includes(secret), `The log contains ${secret}`);
  }
}

test('signing in logs no address, code or token', async t => {
  const server = await startServer(t);
  const user = await server.signUp();
  const { email, accessToken, refreshToken } = user;
  await server.anonymous.call('refreshTokens', { refreshToken });
  await user.openSocket();
  assertLogOmits(server, /auth\/signin/, [
    email,
    server.inbox.mails[0].code!,
    accessToken,
    refreshToken,
  ]);
});

test('requests log no position, tile, search text or id', async t => {
  const server = await startServer(t);
  const user = await server.signUp();
  const { id: trailId } = await recordTrail(user, buildEastwardLine(CITY_HALL));
  await fetch(`${server.url}/map/tiles/14/13970/6344.pbf`);
  await fetch(`${server.url}/unknown/${CITY_HALL.lat}`);
  await user.call('trail', { trailId });
  await user.call('nearbyTrails', CITY_HALL);
  await user.call('places', { q: 'Hospital', ...CITY_HALL });
  await user.refusal('nearbyTrails', {
    lat: CITY_HALL.lng,
    lng: CITY_HALL.lat,
  });
  await user.openSocket(buildBbox(CITY_HALL));
  assertLogOmits(server, /trails\/nearby/, [
    ...COORDINATE_PREFIXES,
    '13970/',
    'Hospital',
    trailId,
    user.id,
  ]);
});

test('a database error is logged without the row that it quotes', async t => {
  const server = await startServer(t);
  const user = await server.signUp();
  await server.sql('ALTER TABLE pin ADD CONSTRAINT always_fails CHECK (false)');
  await user.send('createPin', buildPinInput(CITY_HALL));
  assertLogOmits(server, /always_fails/, [...COORDINATE_PREFIXES, user.id]);
});

test('an SMTP error is logged without the address that it quotes', async t => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(new Error(`Relay denied for ${address}`)),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const { port } = smtp.server.address() as AddressInfo;
  const server = await startServer(t, { SMTP_URL: `smtp://127.0.0.1:${port}` });
  const email = 'walker@example.com';
  await server.anonymous.refusal('requestCode', { email });
  assertLogOmits(server, /EENVELOPE/, [email]);
});

test('a provider error is logged without the key that it quotes', async t => {
  const city = await startCity(t, url => ({
    status: 400,
    json: {
      header: { resultCode: '400', resultMessage: `${url} ${SEOUL_KEY}` },
      body: [],
    },
  }));
  await city.refreshAfter(0);
  assertLogOmits(city.server, /City trails refresh/, [
    SEOUL_KEY,
    encodeURIComponent(SEOUL_KEY),
  ]);
});
