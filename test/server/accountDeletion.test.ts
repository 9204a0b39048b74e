import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { after, test } from 'node:test';
import { LIVE_SIGNED_OUT, REPORT_TARGETS } from '@evenway/core';
import { lockTrailLinks } from '../../server/src/db/trailLines.ts';
import { waitUntil } from '../e2e/support/waitUntil.ts';
import {
  allocatePosition,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  buildWalkInput,
  createPin,
  importTrail,
  postComment,
  uploadPhoto,
} from '../support/builders.ts';
import {
  buildReportInput,
  createAuthorWithContent,
  createPost,
  findInFeed,
  makeFriends,
  signUpUsers,
} from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const peer = await server.startPeer();
after(server.close);

/** Scans every row of every application table, case-insensitively. */
async function findTablesContaining(text: string): Promise<string[]> {
  const tables = await server.sql(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'`,
  );
  const scans = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM "${tablename}" record WHERE strpos(lower(record::text), lower($1)) > 0`,
  );
  const rows = await server.sql(`${scans.join(' UNION ')} ORDER BY name`, [
    text,
  ]);
  return rows.map(row => row.name);
}

async function listPhotoFiles() {
  const entries = await readdir(server.env.MEDIA_DIR!, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

const { author: user, ids, texts } = await createAuthorWithContent(server);
const [friend, blocked] = await signUpUsers(server, 2);
const friendLine = buildEastwardLine(allocatePosition());
const { id: friendTrailId } = await importTrail(friend, friendLine);
const friendPost = await createPost(friend, friendTrailId);
const friendPhotoUrl = await uploadPhoto(friend);
const openPin = await createPin(friend, friendLine[0], {
  photoUrls: [friendPhotoUrl],
});
const resolvedPin = await createPin(friend, friendLine[0]);
const repost = await createPost(friend, ids.trail);
await friend.call('reviewTrail', { trailId: friendTrailId, rating: 5 });
await postComment(friend, resolvedPin.id, 'resolve');
for (const target of REPORT_TARGETS) {
  await friend.call('report', buildReportInput(target, ids[target]));
}

await makeFriends(user, friend);
await uploadPhoto(user);
await postComment(user, openPin.id, 'resolve', texts.comment);
await postComment(user, resolvedPin.id, 'resolve');
await user.call('block', { userId: blocked.id });
await user.call('reviewTrail', { trailId: friendTrailId, rating: 1 });
await user.call('likePost', { postId: friendPost.id });
await user.call('saveTrail', { trailId: friendTrailId });
await user.call(
  'uploadWalk',
  buildWalkInput(friendLine, { trailId: friendTrailId }),
);
await user.call('registerPushToken', { token: 'push-token', platform: 'ios' });
await user.call('report', {
  ...buildReportInput('post', friendPost.id),
  note: `Write to ${user.email}`,
});

const { trail } = await user.call('trail', { trailId: ids.trail });
const trackLongitude = String(trail.path.coordinates.at(-1)![0]);
const personalValues = [
  user.id,
  user.email,
  ...Object.values(texts),
  trackLongitude,
  'push-token',
];
const tablesBefore = await Promise.all(
  personalValues.map(findTablesContaining),
);
const secondSession = await server.signUp({ email: user.email });
const socket = await peer.as(secondSession).openSocket();

await user.call('deleteMe');

test('the access and refresh tokens of every session are refused', async () => {
  for (const session of [user, secondSession]) {
    const { refreshToken } = session;
    assert.equal((await session.refusal('feed')).status, 401);
    assert.equal(
      (await server.anonymous.refusal('refreshTokens', { refreshToken }))
        .status,
      401,
    );
  }
});

test("another server closes the account's socket and refuses its token", async () => {
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
  assert.equal((await peer.as(secondSession).refusal('feed')).status, 401);
});

test("only other users' photos remain on disk", async () => {
  assert.deepEqual(await listPhotoFiles(), [basename(friendPhotoUrl)]);
});

test('no table holds its id, e-mail address, nickname, texts or track', async () => {
  for (const [index, value] of personalValues.entries()) {
    assert.notDeepEqual(
      tablesBefore[index],
      [],
      `${value} was not stored before the deletion`,
    );
    assert.deepEqual(await findTablesContaining(value), [], value);
  }
});

test('its trail keeps no geometry or search index entry', async () => {
  const [row] = await server.sql(
    'SELECT outline, box, start_lat, start_lng FROM trail WHERE id = $1',
    [ids.trail],
  );
  assert.deepEqual(row, {
    outline: '',
    box: null,
    start_lat: null,
    start_lng: null,
  });
  assert.deepEqual(await findTablesContaining(ids.trail), ['post', 'trail']);
});

test("its trail and other users' posts of it are no longer visible", async () => {
  assert.equal(
    (await friend.refusal('trail', { trailId: ids.trail })).status,
    404,
  );
  assert.equal(await findInFeed(friend, repost.id), undefined);
});

test('its pins stay open, without note or photos', async () => {
  const { pin } = await friend.call('pin', { pinId: ids.pin });
  assert.deepEqual([pin.status, pin.note, pin.photoUrls], ['open', '', []]);
});

test('ratings, like counts and completions are recomputed', async () => {
  const detail = await friend.call('trail', { trailId: friendTrailId });
  assert.deepEqual([detail.trail.ratingAvg, detail.trail.ratingCount], [5, 1]);
  assert.equal((await findInFeed(friend, friendPost.id))?.likeCount, 0);
  assert.deepEqual(
    await server.sql('SELECT completions FROM trail WHERE id = $1', [
      friendTrailId,
    ]),
    [{ completions: {} }],
  );
});

test('its resolve vote is withdrawn from an open pin', async () => {
  const { pin, comments } = await friend.call('pin', { pinId: openPin.id });
  assert.deepEqual([pin.resolveCount, comments], [0, []]);
});

test('a pin that it helped resolve stays resolved', async () => {
  const { pin } = await friend.call('pin', { pinId: resolvedPin.id });
  assert.deepEqual([pin.status, pin.resolveCount], ['resolved', 2]);
});

test('its e-mail address and nickname can start a new, empty account', async () => {
  const newUser = await server.signUp({
    email: user.email,
    nickname: user.nickname,
  });
  assert.notEqual(newUser.id, user.id);
  assert.equal((await newUser.call('me')).lifetime.walks, 0);
});

test('writes that race with a deletion leave no text behind', async () => {
  const line = buildEastwardLine(allocatePosition());
  for (const writer of await signUpUsers(server, 5)) {
    const sendWrites = () => [
      writer.send(
        'createPin',
        buildPinInput(line[0], { note: writer.nickname }),
      ),
      writer.send(
        'createTrail',
        buildTrailInput(line, { name: writer.nickname }),
      ),
      writer.send('reviewTrail', {
        trailId: friendTrailId,
        rating: 2,
        body: writer.nickname,
      }),
    ];
    const responses = await Promise.all([
      ...sendWrites(),
      writer.send('deleteMe'),
      ...sendWrites(),
    ]);
    assert.deepEqual(
      responses.filter(({ status }) => status >= 500),
      [],
    );
    assert.deepEqual(await findTablesContaining(writer.nickname), []);
  }
});

test("a pin that waits for a deletion holds no lock on its author's account", async () => {
  const author = await server.signUp();
  let response;
  await server.context.db.transaction(async tx => {
    await lockTrailLinks(tx);
    response = author.send('createPin', buildPinInput(allocatePosition()));
    await waitUntil(async () => {
      const waiters = await server.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
      );
      assert.equal(waiters.length, 1);
    });
    await assert.doesNotReject(
      tx.run('SELECT FROM account WHERE id = $1 FOR UPDATE NOWAIT', [
        author.id,
      ]),
    );
  });
  assert.equal((await response).status, 200);
});

test('a photo that is being uploaded during the deletion leaves no file', async t => {
  const uploader = await server.signUp();
  const expectedFiles = await listPhotoFiles();
  const { media } = server.context;
  const { write } = media;
  t.mock.method(media, 'write', async (name, bytes) => {
    await uploader.call('deleteMe');
    await write(name, bytes);
  });
  await assert.rejects(uploadPhoto(uploader), /410/);
  assert.deepEqual(await listPhotoFiles(), expectedFiles);
});
