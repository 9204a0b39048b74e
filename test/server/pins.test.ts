import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { offsetBy } from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  createPin,
  formatRefusal,
  getIds,
  importTrail,
  insertCityTrail,
  postComment,
  runConcurrently,
  uploadPhoto,
} from '../support/builders.ts';
import { signUpUsers } from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const [author, voter, viewer] = await signUpUsers(server, 3);
const position = allocatePosition();

async function getThread(user: TestUser, pinId: string) {
  const { comments } = await user.call('pin', { pinId });
  return comments.map(({ nickname, body, action }) => ({
    nickname,
    body,
    action,
  }));
}

test('a trailId that the author cannot see is stored as null', async () => {
  const trail = await importTrail(viewer, buildEastwardLine(position), {
    visibility: 'private',
  });
  for (const trailId of [trail.id, randomUUID()]) {
    const { id: pinId } = await createPin(author, position, { trailId });
    assert.equal((await viewer.call('pin', { pinId })).pin.trailId, null);
  }
});

test('trailId is withheld from users who cannot see the trail', async () => {
  const { id: trailId } = await importTrail(
    author,
    buildEastwardLine(position),
    { visibility: 'private' },
  );
  const { id: pinId } = await createPin(author, position, { trailId });
  assert.equal((await author.call('pin', { pinId })).pin.trailId, trailId);
  assert.equal((await viewer.call('pin', { pinId })).pin.trailId, null);
});

test('a note keeps its separators, quotes and line breaks', async () => {
  const note = ';Two steps; "no ramp",\n계단 \\ 2개;;';
  const { id: pinId } = await createPin(author, position, { note });
  assert.equal((await viewer.call('pin', { pinId })).pin.note, note);
});

test('no reply identifies the author or a voter', async () => {
  const trailId = await insertCityTrail(server, buildEastwardLine(position));
  const photoUrls = [await uploadPhoto(author)];
  const { id: pinId } = await createPin(author, position, {
    trailId,
    photoUrls,
  });
  await postComment(author, pinId, 'confirm');
  await postComment(voter, pinId, 'resolve');
  for (const reply of [
    await viewer.call('pin', { pinId }),
    await viewer.call('pinsInView', { bbox: buildBbox(position) }),
    await viewer.call('trail', { trailId }),
    await postComment(viewer, pinId, 'none', 'Thanks'),
    await viewer.call('exportMe'),
  ]) {
    const json = JSON.stringify(reply);
    assert.ok(json.includes(pinId));
    for (const identifier of [
      author.id,
      author.nickname,
      voter.id,
      voter.nickname,
    ]) {
      assert.ok(!json.includes(identifier), json);
    }
  }
});

test('one user resolving twice leaves the pin open', async () => {
  const { id: pinId } = await createPin(author, position);
  await runConcurrently(2, () => postComment(voter, pinId, 'resolve'));
  const { pin, resolvedByMe } = await voter.call('pin', { pinId });
  assert.deepEqual(
    [pin.status, pin.resolveCount, resolvedByMe],
    ['open', 1, true],
  );
});

test('two users resolving close the pin and remove it from views', async () => {
  const { id: pinId } = await createPin(author, position);
  await Promise.all(
    [voter, viewer].map(user => postComment(user, pinId, 'resolve')),
  );
  assert.equal((await author.call('pin', { pinId })).pin.status, 'resolved');
  const { pins } = await author.call('pinsInView', {
    bbox: buildBbox(position),
  });
  assert.ok(!getIds(pins).includes(pinId));
});

test('a confirm reopens a resolved pin and resets its count', async () => {
  const { id: pinId } = await createPin(author, position);
  await postComment(voter, pinId, 'resolve');
  await postComment(viewer, pinId, 'resolve');
  const { pin } = await postComment(author, pinId, 'confirm');
  assert.deepEqual([pin.status, pin.resolveCount], ['open', 0]);
});

test('only a confirm advances lastConfirmedAt', async () => {
  const createdAt = '2024-01-01T00:00:00.000Z';
  const { id: pinId } = await createPin(author, position, { createdAt });
  const resolved = await postComment(voter, pinId, 'resolve');
  assert.equal(resolved.pin.lastConfirmedAt, createdAt);
  const confirmed = await postComment(voter, pinId, 'confirm');
  assert.equal(confirmed.pin.lastConfirmedAt, confirmed.comment.createdAt);
});

test('a retried confirm does not undo later resolves', async () => {
  const { id: pinId } = await createPin(author, position);
  const confirm = { id: randomUUID(), pinId, action: 'confirm' } as const;
  await author.call('commentOnPin', confirm);
  await postComment(voter, pinId, 'resolve');
  await postComment(viewer, pinId, 'resolve');
  const { pin } = await author.call('commentOnPin', confirm);
  assert.equal(pin.status, 'resolved');
});

test('a future createdAt is clamped to the server time', async () => {
  const pin = await createPin(author, position, {
    createdAt: '2999-01-01T00:00:00+09:00',
  });
  assert.ok(Date.parse(pin.createdAt) <= Date.now());
  assert.equal(pin.lastConfirmedAt, pin.createdAt);
});

test('only the author can update or delete a pin or comment', async () => {
  const { id: pinId } = await createPin(author, position);
  const { comment } = await postComment(author, pinId, 'none', 'High kerb');
  const input = { pinId, commentId: comment.id, body: 'Changed' };
  for (const callName of [
    'updatePin',
    'deletePin',
    'updateComment',
    'deleteComment',
  ] as const) {
    assert.equal(
      formatRefusal(await voter.refusal(callName, input)),
      '403 notYours',
    );
  }
});

test('an update changes the given fields but never the position', async () => {
  const created = await createPin(author, position, { note: 'High kerb' });
  const { pin } = await author.call('updatePin', {
    pinId: created.id,
    category: 'noRamp',
    lat: 1,
  });
  assert.deepEqual(pin, { ...created, category: 'noRamp' });
});

test('an edited comment shows its new text', async () => {
  const { id: pinId } = await createPin(author, position);
  const { comment } = await postComment(voter, pinId, 'resolve', 'Fixd');
  await voter.call('updateComment', {
    pinId,
    commentId: comment.id,
    body: 'Fixed',
  });
  assert.deepEqual(await getThread(viewer, pinId), [
    { nickname: voter.nickname, body: 'Fixed', action: 'resolve' },
  ]);
});

test('deleting comments leaves only their anonymous votes', async () => {
  const { id: pinId } = await createPin(author, position);
  for (const action of ['none', 'resolve'] as const) {
    const { comment } = await postComment(voter, pinId, action, 'Fixed');
    await voter.call('deleteComment', { pinId, commentId: comment.id });
  }
  assert.deepEqual(await getThread(viewer, pinId), [
    { nickname: null, body: '', action: 'resolve' },
  ]);
});

test('a deleted comment cannot be edited', async () => {
  const { id: pinId } = await createPin(author, position);
  const { comment } = await postComment(voter, pinId, 'resolve', 'Fixed');
  const input = { pinId, commentId: comment.id, body: 'Restored' };
  await voter.call('deleteComment', input);
  assert.equal((await voter.refusal('updateComment', input)).status, 404);
});

test("a blocked user's text is redacted for the blocker only", async () => {
  const blockedUser = await server.signUp();
  await viewer.call('block', { userId: blockedUser.id });
  const { id: pinId } = await createPin(author, position);
  await postComment(blockedUser, pinId, 'none', 'Rude');
  await postComment(blockedUser, pinId, 'confirm', 'Ruder');
  assert.deepEqual(await getThread(viewer, pinId), [
    { nickname: null, body: '', action: 'confirm' },
  ]);
  const fullThread = await getThread(author, pinId);
  assert.deepEqual(
    fullThread.map(({ body }) => body),
    ['Ruder', 'Rude'],
  );
});

test('a hidden comment is redacted for everyone', async () => {
  const { id: pinId } = await createPin(author, position);
  await postComment(voter, pinId, 'confirm', 'Rude');
  await server.sql('UPDATE pin_comment SET hidden = true WHERE pin_id = $1', [
    pinId,
  ]);
  assert.deepEqual(await getThread(author, pinId), [
    { nickname: null, body: '', action: 'confirm' },
  ]);
});

test('a hidden pin gets 404', async () => {
  const { id: pinId } = await createPin(author, position);
  await server.sql('UPDATE pin SET hidden = true WHERE id = $1', [pinId]);
  assert.equal((await viewer.refusal('pin', { pinId })).status, 404);
});

test('a view returns at most the 300 pins nearest its centre', async () => {
  const centre = allocatePosition();
  const pins = [];
  for (let offsetM = 0; offsetM < 302; offsetM++) {
    pins.push(await createPin(author, offsetBy(centre, offsetM, 0)));
  }
  assert.deepEqual(
    await viewer.call('pinsInView', { bbox: buildBbox(centre) }),
    { pins: pins.slice(0, 300), truncated: true },
  );
  assert.deepEqual(
    await viewer.call('pinsInView', { bbox: buildBbox(centre, 10.9) }),
    { pins: pins.slice(0, 11), truncated: false },
  );
});
