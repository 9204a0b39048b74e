import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  allocatePosition,
  buildBbox,
  createPin,
  postComment,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import {
  makeFriends,
  sendRequest,
  signUpUsers,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);

/** Returns the notices that `user` receives while `action` runs. */
async function collectNotices(user: TestUser, action: () => Promise<unknown>) {
  const sentinelPosition = allocatePosition();
  const socket = await user.openSocket(buildBbox(sentinelPosition));
  await action();
  // Events arrive in commit order, so this pin follows every notice from `action`.
  await createPin(user, sentinelPosition);
  await socket.next('pin');
  socket.close();
  return socket.messages.flatMap(message =>
    message.type === 'notice' ? message.notice : [],
  );
}

async function listPushTokens(user: TestUser) {
  const rows = await server.sql(
    'SELECT token FROM push_token WHERE user_id = $1 ORDER BY token',
    [user.id],
  );
  return rows.map(row => row.token);
}

const registerToken = (user: TestUser, token: string) =>
  user.call('registerPushToken', { token, platform: 'android' });

test('a friend request notifies its addressee', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  assert.deepEqual(
    await collectNotices(addressee, () => sendRequest(requester, addressee)),
    [{ kind: 'friendRequest', nickname: requester.nickname }],
  );
});

test('an acceptance notifies the requester once, even if it is retried', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  const requestId = await sendRequest(requester, addressee);
  const accept = () => addressee.call('acceptFriend', { requestId });
  assert.deepEqual(
    await collectNotices(requester, () => Promise.all([accept(), accept()])),
    [{ kind: 'friendAccepted', nickname: addressee.nickname }],
  );
});

test('a decline sends no notice', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  const requestId = await sendRequest(requester, addressee);
  assert.deepEqual(
    await collectNotices(requester, () =>
      addressee.call('declineFriend', { requestId }),
    ),
    [],
  );
});

test("a comment notifies the pin's author", async () => {
  const [author, commenter] = await signUpUsers(server, 2);
  const { id: pinId } = await createPin(author, CITY_HALL);
  assert.deepEqual(
    await collectNotices(author, () =>
      postComment(commenter, pinId, 'none', 'Thanks'),
    ),
    [{ kind: 'pinComment', nickname: commenter.nickname, pinId }],
  );
});

test("votes, own comments and blocked users' comments send no notice", async () => {
  const [author, voter, blocked] = await signUpUsers(server, 3);
  const { id: pinId } = await createPin(author, CITY_HALL);
  await author.call('block', { userId: blocked.id });
  const notices = await collectNotices(author, async () => {
    await postComment(voter, pinId, 'confirm');
    await postComment(author, pinId, 'none', 'Still here');
    await postComment(blocked, pinId, 'none', 'Hello');
  });
  assert.deepEqual(notices, []);
});

test('a third user receives no notice', async () => {
  const [requester, addressee, stranger] = await signUpUsers(server, 3);
  assert.deepEqual(
    await collectNotices(stranger, () => makeFriends(requester, addressee)),
    [],
  );
});

test('turning notifications off silences every kind on an open socket', async () => {
  const [user, requester, addressee] = await signUpUsers(server, 3);
  const { id: pinId } = await createPin(user, CITY_HALL);
  const notices = await collectNotices(user, async () => {
    await user.call('updateMe', { notifications: false });
    await sendRequest(requester, user);
    await makeFriends(user, addressee);
    await postComment(requester, pinId, 'none', 'Thanks');
  });
  assert.deepEqual(notices, []);
});

test('a notice reaches a socket on another server', async () => {
  const peer = await server.startPeer();
  const [requester, addressee] = await signUpUsers(server, 2);
  const notices = await collectNotices(peer.as(addressee), () =>
    sendRequest(requester, addressee),
  );
  assert.equal(notices.length, 1);
});

test('each session keeps its latest push token', async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp({ email: phone.email });
  await registerToken(phone, 'phone-old');
  await registerToken(tablet, 'tablet');
  await registerToken(phone, 'phone-new');
  assert.deepEqual(await listPushTokens(phone), ['phone-new', 'tablet']);
});

test('a push token moves to the user who registers it last', async () => {
  const [first, second] = await signUpUsers(server, 2);
  await registerToken(first, 'shared-phone');
  await registerToken(second, 'shared-phone');
  assert.deepEqual(
    [await listPushTokens(first), await listPushTokens(second)],
    [[], ['shared-phone']],
  );
});

test("signing out deletes the session's push token", async () => {
  const user = await server.signUp();
  await registerToken(user, 'signed-out-phone');
  await user.call('signOut', { refreshToken: user.refreshToken });
  assert.deepEqual(await listPushTokens(user), []);
});
