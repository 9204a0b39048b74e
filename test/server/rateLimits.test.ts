import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import {
  buildPinInput,
  createPin,
  runConcurrently,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { signUpUsers } from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

async function startLimitedServer(t: TestContext, factor: number, env = {}) {
  const server = await startTestServer({
    env: { RATE_LIMIT_FACTOR: String(factor), ...env },
  });
  t.after(server.close);
  return server;
}

/** Sends 30 requests at once and counts those that did not get 429. */
async function countAdmitted(
  sendRequest: (index: number) => Promise<Response>,
) {
  const responses = await runConcurrently(30, sendRequest);
  return responses.filter(({ status }) => status !== 429).length;
}

test('the sixth code for an address gets 429 with the time to wait', async t => {
  const { anonymous } = await startLimitedServer(t, 1);
  await runConcurrently(5, () =>
    anonymous.call('requestCode', { email: 'walker@example.com' }),
  );
  const response = await anonymous.send('requestCode', {
    email: ' Walker@example.com',
  });
  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('Retry-After')) > 0);
  assert.match((await response.json()).error.message, /Wait \d+ min/);
});

for (const [description, trustProxy, expectedCount] of [
  ['ignores X-Forwarded-For by default', undefined, 3],
  ['uses X-Forwarded-For with TRUST_PROXY', '1', 6],
] as const) {
  test(`the limit on codes per IP address ${description}`, async t => {
    const { anonymous } = await startLimitedServer(t, 0.01, {
      TRUST_PROXY: trustProxy,
    });
    const admittedCount = await countAdmitted(index =>
      anonymous.send(
        'requestCode',
        { email: `walker${index}@example.com` },
        { headers: { 'X-Forwarded-For': `192.0.2.${index % 2}` } },
      ),
    );
    assert.equal(admittedCount, expectedCount);
  });
}

test('sign-in attempts are limited per IP address', async t => {
  const { anonymous } = await startLimitedServer(t, 0.01);
  const admittedCount = await countAdmitted(index =>
    anonymous.send('signIn', {
      email: `walker${index}@example.com`,
      code: '000000',
    }),
  );
  assert.equal(admittedCount, 6);
});

test("one user's reads do not count against another's", async t => {
  const server = await startLimitedServer(t, 0.01);
  for (const user of await signUpUsers(server, 2)) {
    assert.equal(await countAdmitted(() => user.send('myPins')), 12);
  }
});

test('a user at the upload limit can still create pins', async t => {
  const user = await (await startLimitedServer(t, 0.05)).signUp();
  assert.equal(await countAdmitted(() => user.send('uploadPhoto')), 6);
  assert.equal((await createPin(user, CITY_HALL)).status, 'open');
});

test('writes are limited per user', async t => {
  const user = await (await startLimitedServer(t, 0.05)).signUp();
  const admittedCount = await countAdmitted(() =>
    user.send('createPin', buildPinInput(CITY_HALL)),
  );
  // `signUp` used one of the 15 writes.
  assert.equal(admittedCount, 14);
});
