import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { calls, DAY_MS, type CallName, type CallSpec } from '@evenway/core';
import { formatRefusal, runConcurrently } from '../support/builders.ts';
import { signUpUsers } from '../support/socialBuilders.ts';
import { createTestClient } from '../support/testClient.ts';
import { startTestServer } from '../support/testServer.ts';

const MINUTE_MS = 60_000;

let nowMs = Date.now();
const server = await startTestServer({
  now: () => nowMs,
  env: { RATE_LIMIT_FACTOR: '1' },
});
after(server.close);
const { anonymous, inbox } = server;

const generateEmail = () => `${randomUUID()}@example.com`;
const createClient = (accessToken: string) =>
  createTestClient(server.url, () => accessToken);

async function requestCredentials(email = generateEmail()) {
  await anonymous.call('requestCode', { email });
  return { email, code: await inbox.nextCode(email) };
}

function submitWrongCodes(
  { email, code }: { email: string; code: string },
  attemptCount: number,
) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return runConcurrently(attemptCount, () =>
    anonymous.refusal('signIn', { email, code: wrongCode }),
  );
}

async function assertSignInFails(credentials: object) {
  const refusal = await anonymous.refusal('signIn', credentials);
  assert.equal(formatRefusal(refusal), '400 wrongCode');
}

async function assertRefreshFails(refreshToken: string) {
  const refusal = await anonymous.refusal('refreshTokens', { refreshToken });
  assert.equal(formatRefusal(refusal), '401 signedOut');
}

async function assertAccessFails(accessToken: string) {
  const refusal = await createClient(accessToken).refusal('me');
  assert.equal(formatRefusal(refusal), '401 signedOut');
}

test('the first sign-in creates an account without a nickname', async () => {
  const credentials = await requestCredentials();
  const { accessToken } = await anonymous.call('signIn', credentials);
  const { user } = await createClient(accessToken).call('me');
  assert.deepEqual([user.email, user.nickname], [credentials.email, null]);
});

test('case and whitespace in the address and code are ignored', async () => {
  const existingUser = await server.signUp();
  const { email, code } = await requestCredentials(existingUser.email);
  const { user } = await anonymous.call('signIn', {
    email: ` ${email.toUpperCase()} `,
    code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  });
  assert.equal(user.id, existingUser.id);
});

test('a code works once, even when submitted concurrently', async () => {
  const credentials = await requestCredentials();
  const responses = await runConcurrently(5, () =>
    anonymous.send('signIn', credentials),
  );
  assert.equal(responses.filter(({ ok }) => ok).length, 1);
});

test('a code works on the fifth attempt', async () => {
  const credentials = await requestCredentials();
  await submitWrongCodes(credentials, 4);
  const { user } = await anonymous.call('signIn', credentials);
  assert.equal(user.email, credentials.email);
});

test('five wrong attempts invalidate a code', async () => {
  const credentials = await requestCredentials();
  await submitWrongCodes(credentials, 5);
  await assertSignInFails(credentials);
});

test('a code expires after exactly ten minutes', async () => {
  const [first, second] = await runConcurrently(2, () => requestCredentials());
  nowMs += 10 * MINUTE_MS - 1;
  await anonymous.call('signIn', first);
  nowMs += 1;
  await assertSignInFails(second);
});

test('a new code invalidates the previous one', async () => {
  const previous = await requestCredentials();
  await requestCredentials(previous.email);
  await assertSignInFails(previous);
});

test('a code does not work for another address', async () => {
  const [first, second] = await runConcurrently(2, () => requestCredentials());
  await assertSignInFails({ email: first.email, code: second.code });
});

test('neither a pending code nor its address is stored in plain text', async () => {
  const { email, code } = await requestCredentials();
  const rows = await server.sql(
    'SELECT email_hash, code_hash FROM sign_in_code',
  );
  assert.ok(rows.length > 0);
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${email}|${code}`));
});

test('replies are identical for known and unknown addresses', async () => {
  async function collectReplies(email: string) {
    const response = await anonymous.send('requestCode', { email });
    const code = await inbox.nextCode(email);
    return [
      response.status,
      await response.text(),
      await submitWrongCodes({ email, code }, 1),
    ];
  }
  const { email } = await server.signUp();
  assert.deepEqual(
    await collectReplies(email),
    await collectReplies(generateEmail()),
  );
});

for (const [language, expectedSubject, expectedText] of [
  ['en-GB', /^\d{6} is your Evenway code$/, /within 10 minutes/],
  ['ko-KR,ko;q=0.9,en;q=0.8', /^Evenway 로그인 코드 \d{6}$/, /10분 안에/],
  ['fr', /^\d{6} is your Evenway code$/, /within 10 minutes/],
] as const) {
  test(`the mail follows Accept-Language: ${language}`, async () => {
    await anonymous.call(
      'requestCode',
      { email: generateEmail() },
      { language },
    );
    const { subject, text, code } = inbox.mails.at(-1)!;
    assert.match(subject, expectedSubject);
    assert.match(text, expectedText);
    assert.ok(text.includes(code!));
  });
}

test('an access token expires after 15 minutes', async () => {
  const { accessToken } = await server.signUp();
  nowMs += 14 * MINUTE_MS;
  await createClient(accessToken).call('me');
  nowMs += MINUTE_MS;
  await assertAccessFails(accessToken);
});

test('an access token with a changed payload or no signature is rejected', async () => {
  const [user, otherUser] = await signUpUsers(server, 2);
  const [header, , signature] = user.accessToken.split('.');
  const [, otherPayload] = otherUser.accessToken.split('.');
  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
  await assertAccessFails(`${header}.${otherPayload}.${signature}`);
  await assertAccessFails(`${unsignedHeader}.${otherPayload}.`);
});

test('access and refresh tokens are not interchangeable', async () => {
  const { accessToken, refreshToken } = await server.signUp();
  await assertAccessFails(refreshToken);
  await assertRefreshFails(accessToken);
});

test('a refresh returns a new, working pair of tokens', async () => {
  const { id, refreshToken } = await server.signUp();
  nowMs += 60 * MINUTE_MS;
  const tokens = await anonymous.call('refreshTokens', { refreshToken });
  assert.notEqual(tokens.refreshToken, refreshToken);
  assert.equal((await createClient(tokens.accessToken).call('me')).user.id, id);
});

/** Signs up and refreshes once. Returns the replaced refresh token and the pair that replaced it. */
async function rotateTokens() {
  const { refreshToken } = await server.signUp();
  const successor = await anonymous.call('refreshTokens', { refreshToken });
  return { refreshToken, successor };
}

test('a refresh whose reply was lost can be retried for seven days', async () => {
  const { refreshToken, successor } = await rotateTokens();
  nowMs += 7 * DAY_MS;
  const retryReply = await anonymous.call('refreshTokens', { refreshToken });
  assert.equal(retryReply.refreshToken, successor.refreshToken);
});

test('a replaced refresh token expires after seven days', async () => {
  const { refreshToken } = await rotateTokens();
  nowMs += 7 * DAY_MS + 1;
  await assertRefreshFails(refreshToken);
});

test('using the old access token after a lost reply does not prevent the retry', async () => {
  const { successor: tokens } = await rotateTokens();
  await createClient(tokens.accessToken).call('me');
  const lostReply = await anonymous.call('refreshTokens', tokens);
  const peer = await server.startPeer();
  await createTestClient(peer.url, () => tokens.accessToken).call('me');
  assert.deepEqual(await anonymous.call('refreshTokens', tokens), lostReply);
});

test('a replaced refresh token is rejected once the new access token is used', async () => {
  const { refreshToken, successor } = await rotateTokens();
  await createClient(successor.accessToken).call('me');
  await assertRefreshFails(refreshToken);
});

test('a replaced refresh token is rejected once the new refresh token is used', async () => {
  const { refreshToken, successor } = await rotateTokens();
  await anonymous.call('refreshTokens', successor);
  await assertRefreshFails(refreshToken);
});

test('a delayed duplicate of a retried refresh does not revoke the session', async () => {
  const { refreshToken } = await rotateTokens();
  nowMs += DAY_MS;
  const tokens = await anonymous.call('refreshTokens', { refreshToken });
  await createClient(tokens.accessToken).call('me');
  nowMs += MINUTE_MS;
  await assertRefreshFails(refreshToken);
  assert.ok((await anonymous.send('refreshTokens', tokens)).ok);
});

test('a replay more than ten minutes after the first use revokes the session', async () => {
  const { refreshToken, successor } = await rotateTokens();
  await createClient(successor.accessToken).call('me');
  nowMs += 11 * MINUTE_MS;
  await assertRefreshFails(refreshToken);
  await assertRefreshFails(successor.refreshToken);
  await assertAccessFails(successor.accessToken);
});

test('signing out revokes both tokens', async () => {
  const { accessToken, refreshToken } = await server.signUp();
  await anonymous.call('signOut', { refreshToken });
  await assertAccessFails(accessToken);
  await assertRefreshFails(refreshToken);
});

test("signing out leaves the user's other sessions valid", async () => {
  const { id, email, refreshToken } = await server.signUp();
  const secondSession = await server.signUp({ email });
  await anonymous.call('signOut', { refreshToken });
  assert.equal((await secondSession.call('me')).user.id, id);
});

test('a server started after a sign-out rejects the access token', async () => {
  const user = await server.signUp();
  await anonymous.call('signOut', { refreshToken: user.refreshToken });
  const peer = await server.startPeer();
  assert.equal((await peer.as(user).refusal('me')).status, 401);
});

test('every call that is not anonymous requires an access token', async () => {
  for (const [callName, spec] of Object.entries<CallSpec>(calls)) {
    if (!spec.anonymous) {
      const { status } = await anonymous.refusal(callName as CallName);
      assert.equal(status, 401, callName);
    }
  }
});
