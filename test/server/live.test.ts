import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIVE_SIGNED_OUT } from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  createPin,
  importTrail,
  postComment,
} from '../support/builders.ts';
import { makeFriends, signUpUsers } from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket, type TestSocket } from '../support/testSocket.ts';

const ABNORMAL_CLOSURE = 1006;
const POLICY_VIOLATION = 1008;
const MESSAGE_TOO_BIG = 1009;

const server = await startTestServer();
after(server.close);
const [author, viewer, friend, blockedUser] = await signUpUsers(server, 4);
await makeFriends(author, friend);
await author.call('block', { userId: blockedUser.id });

/** Events arrive in commit order, so all earlier ones precede this `pinRemoved`. */
async function deletePinAndGetMessages(socket: TestSocket, pinId: string) {
  await server.sql('DELETE FROM pin WHERE id = $1', [pinId]);
  await socket.next('pinRemoved');
  return socket.messages;
}

test('every change to a pin and its thread arrives in order, without user ids', async () => {
  const position = allocatePosition();
  const socket = await viewer.openSocket(buildBbox(position));
  const pin = await createPin(author, position);
  const vote = await postComment(author, pin.id, 'resolve', 'Gone');
  await author.call('deleteComment', {
    pinId: pin.id,
    commentId: vote.comment.id,
  });

  const comment = { ...vote.comment, mine: false };
  assert.deepEqual(await deletePinAndGetMessages(socket, pin.id), [
    { type: 'ready' },
    { type: 'pin', pin },
    { type: 'comment', comment },
    { type: 'pin', pin: vote.pin },
    { type: 'comment', comment: { ...comment, body: '', nickname: null } },
    { type: 'pinRemoved', pinId: pin.id },
  ]);
});

test('only pins in the most recently watched area arrive', async () => {
  const [oldPosition, newPosition] = [allocatePosition(), allocatePosition()];
  const socket = await viewer.openSocket(buildBbox(oldPosition));
  await socket.watch(buildBbox(newPosition));
  await createPin(author, oldPosition);
  const expected = await createPin(author, newPosition);
  assert.deepEqual((await socket.next('pin')).pin, expected);
});

test('hiding a pin in the database sends pinRemoved', async () => {
  const pin = await createPin(author, allocatePosition());
  const socket = await viewer.openSocket(buildBbox(pin));
  await server.sql('UPDATE pin SET hidden = true WHERE id = $1', [pin.id]);
  assert.equal((await socket.next('pinRemoved')).pinId, pin.id);
});

test('texts of the maximum length fit in a NOTIFY payload', async () => {
  const position = allocatePosition();
  const socket = await viewer.openSocket(buildBbox(position));
  for (const character of ['\u0001', '🦽']) {
    const body = character.repeat(500);
    const pin = await createPin(author, position, {
      note: character.repeat(200),
    });
    await postComment(author, pin.id, 'none', body);
    assert.deepEqual((await socket.next('pin')).pin, pin);
    assert.equal((await socket.next('comment')).comment.body, body);
  }
});

for (const [visibility, allowedUsers] of [
  ['private', [author]],
  ['friends', [author, friend]],
  ['public', [author, friend, viewer]],
] as const) {
  test(`the id of a ${visibility} trail reaches only users who can see it`, async () => {
    const position = allocatePosition();
    const users = [author, friend, viewer, blockedUser];
    const sockets = await Promise.all(
      users.map(user => user.openSocket(buildBbox(position))),
    );
    const { id: trailId } = await importTrail(
      author,
      buildEastwardLine(position),
      { visibility },
    );
    await createPin(author, position, { trailId });
    for (const [index, user] of users.entries()) {
      const { pin } = await sockets[index].next('pin');
      assert.equal(pin.trailId, allowedUsers.includes(user) ? trailId : null);
    }
  });
}

test("a pin's author gets a notice only for text by another user", async () => {
  const pin = await createPin(author, allocatePosition());
  const socket = await author.openSocket(buildBbox(pin));
  await postComment(friend, pin.id, 'confirm');
  await postComment(author, pin.id, 'none', 'My own');
  await postComment(viewer, pin.id, 'none', 'Thanks');
  const { notice } = await socket.next('notice');
  assert.deepEqual(notice, {
    kind: 'pinComment',
    nickname: viewer.nickname,
    pinId: pin.id,
  });
});

test('no notice is sent when notifications are off', async () => {
  const user = await server.signUp();
  await user.call('updateMe', { notifications: false });
  const pin = await createPin(user, allocatePosition());
  const socket = await user.openSocket(buildBbox(pin));
  await postComment(viewer, pin.id, 'none', 'Thanks');
  const messages = await deletePinAndGetMessages(socket, pin.id);
  assert.ok(messages.every(({ type }) => type !== 'notice'));
});

test("a blocked user's text and nickname are never sent", async () => {
  const pin = await createPin(author, allocatePosition());
  const socket = await author.openSocket(buildBbox(pin));
  await postComment(blockedUser, pin.id, 'none', 'Rude');
  await postComment(blockedUser, pin.id, 'confirm', 'Rude');
  const messages = await deletePinAndGetMessages(socket, pin.id);
  assert.doesNotMatch(
    JSON.stringify(messages),
    new RegExp(`Rude|${blockedUser.nickname}`),
  );
});

test('an unauthenticated socket receives nothing', async () => {
  const position = allocatePosition();
  const authenticated = await viewer.openSocket(buildBbox(position));
  const anonymous = await openTestSocket(server.url);
  await anonymous.watch(buildBbox(position));
  await createPin(author, position);
  await authenticated.next('pin');

  anonymous.send({ type: 'auth', token: 'not a token' });
  assert.equal(await anonymous.closed, LIVE_SIGNED_OUT);
  assert.deepEqual(anonymous.messages, []);
});

test("signing out closes the session's socket", async () => {
  const user = await server.signUp();
  const socket = await user.openSocket();
  await server.anonymous.call('signOut', { refreshToken: user.refreshToken });
  assert.equal(await socket.closed, LIVE_SIGNED_OUT);
});

for (const [description, message, expectedCode] of [
  ['invalid JSON', '{', POLICY_VIOLATION],
  ['a null message', 'null', POLICY_VIOLATION],
  ['an invalid bbox', '{"type":"watch","bbox":[1,2]}', POLICY_VIOLATION],
  ['a message over 4096 bytes', 'x'.repeat(4097), MESSAGE_TOO_BIG],
] as const) {
  test(`${description} closes the socket with ${expectedCode}`, async () => {
    const { socket, closed } = await viewer.openSocket();
    socket.send(message);
    assert.equal(await closed, expectedCode);
  });
}

test('exceeding the message rate closes the socket', async () => {
  const limitedServer = await server.startPeer({
    env: { RATE_LIMIT_FACTOR: '0.05' },
  });
  const socket = await limitedServer.as(viewer).openSocket();
  for (let index = 0; index < 30; index++) {
    socket.send({ type: 'watch', bbox: [0, 0, 1, 1] });
  }
  assert.equal(await socket.closed, POLICY_VIOLATION);
});

test('a socket that stops reading is terminated without affecting others', async () => {
  const pin = await createPin(author, allocatePosition());
  const { id } = (await postComment(author, pin.id, 'none', 'First')).comment;
  const paused = await viewer.openSocket(buildBbox(pin));
  const reading = await viewer.openSocket(buildBbox(pin));
  paused.socket.pause();

  // 14 MB in total, because the kernel's socket buffers absorb several megabytes.
  const [batchCount, batchSize] = [80, 25];
  for (let batch = 0; batch < batchCount; batch++) {
    reading.messages.length = 0;
    await server.sql(`DO $$ BEGIN FOR edit IN 1..${batchSize} LOOP
      UPDATE pin_comment SET author_id = NULL, body = rpad(edit || ' ', 7000, 'x') WHERE id = '${id}';
    END LOOP; END $$`);
    await reading.next('comment', ({ comment }) =>
      comment.body.startsWith(`${batchSize} `),
    );
    assert.ok(reading.messages.length >= batchSize);
  }
  paused.socket.resume();
  assert.equal(await paused.closed, ABNORMAL_CLOSURE);
  assert.ok(paused.messages.length < batchCount * batchSize);
});
