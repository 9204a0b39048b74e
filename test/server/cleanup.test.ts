import assert from 'node:assert/strict';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS } from '@evenway/core';
import { deleteExpiredData } from '../../server/src/services/cleanup.ts';
import {
  createPin,
  runConcurrently,
  uploadPhoto,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import { startTestServer } from '../support/testServer.ts';

let nowMs = Date.now();
const server = await startTestServer({ now: () => nowMs });
after(server.close);

const countRows = async (table: string) =>
  (await server.sql(`SELECT FROM ${table}`)).length;
const requestCode = (email: string) =>
  server.anonymous.call('requestCode', { email });

test('only expired sign-in codes are deleted', async () => {
  await requestCode('old@example.com');
  nowMs += DAY_MS;
  await requestCode('new@example.com');
  await deleteExpiredData(server.context);
  assert.equal(await countRows('sign_in_code'), 1);
});

test('a server runs the cleanup when it starts', async () => {
  await requestCode('old@example.com');
  nowMs += DAY_MS;
  await (await server.startPeer()).close();
  assert.equal(await countRows('sign_in_code'), 0);
});

test('only sessions idle for 180 days are deleted', async () => {
  await server.signUp();
  nowMs += DAY_MS;
  const recentUser = await server.signUp();
  nowMs += 179 * DAY_MS;
  await deleteExpiredData(server.context);
  assert.deepEqual(await server.sql('SELECT user_id FROM session'), [
    { user_id: recentUser.id },
  ]);
});

test('a revocation is deleted once its access tokens have expired', async () => {
  const { refreshToken } = await server.signUp();
  await server.anonymous.call('signOut', { refreshToken });
  await server.sql(
    `UPDATE revoked_session SET revoked_at = now() - interval '31 minutes'`,
  );
  await deleteExpiredData(server.context);
  assert.equal(await countRows('revoked_session'), 0);
});

test('expired rate limit counters are deleted', async () => {
  await requestCode('walker@example.com');
  await server.sql('UPDATE rate_limit SET expire = 1');
  await deleteExpiredData(server.context);
  assert.equal(await countRows('rate_limit'), 0);
});

test('only photos unattached for over a day are deleted', async () => {
  const user = await server.signUp();
  const [unattachedUrl, pinUrl, avatarUrl] = await runConcurrently(3, () =>
    uploadPhoto(user),
  );
  await createPin(user, CITY_HALL, { photoUrls: [pinUrl] });
  await user.call('updateMe', { avatarUrl });
  nowMs += DAY_MS + 1;
  const recentUrl = await uploadPhoto(user);
  await deleteExpiredData(server.context);

  const responses = await Promise.all(
    [unattachedUrl, pinUrl, avatarUrl, recentUrl].map(url => fetch(url)),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 200, 200, 200],
  );
});

test('only partial photo files older than an hour are deleted', async () => {
  const directory = join(server.context.settings.mediaDir, '.drafts');
  await writeFile(join(directory, 'recent'), '');
  await writeFile(join(directory, 'stale'), '');
  await utimes(join(directory, 'stale'), 0, 0);
  await deleteExpiredData(server.context);
  assert.deepEqual(await readdir(directory), ['recent']);
});
