import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatRefusal } from '../support/builders.ts';
import {
  makeFriends,
  sendRequest,
  signUpUsers,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);

/** The non-empty lists of the friends reply, as user ids. */
async function getRelations(user: TestUser) {
  return Object.fromEntries(
    Object.entries(await user.call('friends'))
      .filter(([, people]) => people.length > 0)
      .map(([list, people]) => [list, people.map(person => person.userId)]),
  );
}

test('a request is outgoing for its sender and incoming for its addressee', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  await sendRequest(requester, addressee);
  assert.deepEqual(await getRelations(requester), { outgoing: [addressee.id] });
  assert.deepEqual(await getRelations(addressee), { incoming: [requester.id] });
});

test('accepting makes both users friends, and can be retried', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  const requestId = await sendRequest(requester, addressee);
  await addressee.call('acceptFriend', { requestId });
  await addressee.call('acceptFriend', { requestId });
  assert.deepEqual(await getRelations(requester), { friends: [addressee.id] });
  assert.deepEqual(await getRelations(addressee), { friends: [requester.id] });
});

test('only the addressee can answer a request', async () => {
  const [requester, addressee, stranger] = await signUpUsers(server, 3);
  const requestId = await sendRequest(requester, addressee);
  for (const user of [requester, stranger]) {
    assert.equal(
      (await user.refusal('acceptFriend', { requestId })).status,
      404,
    );
    assert.equal(
      (await user.refusal('declineFriend', { requestId })).status,
      404,
    );
  }
});

test('only the requester can cancel a request', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  const requestId = await sendRequest(requester, addressee);
  assert.equal(
    (await addressee.refusal('cancelFriendRequest', { requestId })).status,
    404,
  );
  await requester.call('cancelFriendRequest', { requestId });
  assert.deepEqual(await getRelations(addressee), {});
});

test('a declined request cannot be accepted later', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  const requestId = await sendRequest(requester, addressee);
  await addressee.call('declineFriend', { requestId });
  assert.equal(
    (await addressee.refusal('acceptFriend', { requestId })).status,
    404,
  );
  assert.deepEqual(await getRelations(requester), {});
});

test('the user who declined can send a request of their own', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  await addressee.call('declineFriend', {
    requestId: await sendRequest(requester, addressee),
  });
  await sendRequest(addressee, requester);
  assert.deepEqual(await getRelations(requester), { incoming: [addressee.id] });
});

test('a user cannot add or block themself, whatever the case of the id', async () => {
  const user = await server.signUp();
  for (const userId of [user.id, user.id.toUpperCase()]) {
    assert.equal(
      formatRefusal(await user.refusal('requestFriend', { userId })),
      '400 friendSelf',
    );
    assert.equal(
      formatRefusal(await user.refusal('block', { userId })),
      '400 blockSelf',
    );
  }
});

test('a duplicate request is refused', async () => {
  const [requester, addressee] = await signUpUsers(server, 2);
  await sendRequest(requester, addressee);
  const refusal = await requester.refusal('requestFriend', {
    userId: addressee.id,
  });
  assert.equal(formatRefusal(refusal), '409 requestSent');
});

test('a request to a friend is refused', async () => {
  const [user, friend] = await signUpUsers(server, 2);
  await makeFriends(user, friend);
  const refusal = await friend.refusal('requestFriend', { userId: user.id });
  assert.equal(formatRefusal(refusal), '409 alreadyFriends');
});

test('a crossing request points to the pending one, in English and Korean', async () => {
  const requester = await server.signUp({ nickname: "Jo & O'Neil" });
  const addressee = await server.signUp();
  await sendRequest(requester, addressee);
  const getMessage = async (language: string) =>
    (
      await addressee.refusal(
        'requestFriend',
        { userId: requester.id },
        { language },
      )
    ).message;
  assert.match(await getMessage('en'), /^Jo & O'Neil has already asked you/);
  assert.match(
    await getMessage('ko'),
    /^Jo & O'Neil 님이 먼저 요청을 보냈어요/,
  );
});

test('concurrent crossing requests leave one row', async () => {
  const [first, second] = await signUpUsers(server, 2);
  const responses = await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      first.send('requestFriend', { userId: second.id }),
      second.send('requestFriend', { userId: first.id }),
    ]),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [
    200,
    ...Array(9).fill(409),
  ]);
  const rows = await server.sql(
    'SELECT status FROM friendship WHERE $1 IN (requester_id, addressee_id)',
    [first.id],
  );
  assert.deepEqual(rows, [{ status: 'pending' }]);
});

test('a block that races with an acceptance leaves no friendship', async () => {
  const [blocker, blocked] = await signUpUsers(server, 2);
  for (let round = 0; round < 20; round++) {
    const requestId = await sendRequest(blocker, blocked);
    await Promise.all([
      blocked.send('acceptFriend', { requestId }),
      blocker.call('block', { userId: blocked.id }),
    ]);
    assert.deepEqual(await getRelations(blocked), {});
    await blocker.call('unblock', { userId: blocked.id });
  }
});

test('account_relations equals its source tables after concurrent changes', async () => {
  const users = await signUpUsers(server, 6);
  const changes = [() => users[0].send('deleteMe')];
  for (const [index, requester] of users.entries()) {
    for (const addressee of users.slice(index + 1)) {
      const requestId = await sendRequest(requester, addressee);
      changes.unshift(() => addressee.send('acceptFriend', { requestId }));
    }
    const { id: userId } = users.at(index - 1)!;
    changes.push(() => requester.send('block', { userId }));
  }
  await Promise.all(changes.map(sendChange => sendChange()));
  const differences = await server.sql(`
    WITH source AS (
      SELECT 'friend', requester_id, addressee_id FROM friendship WHERE status = 'accepted'
      UNION ALL SELECT 'friend', addressee_id, requester_id FROM friendship WHERE status = 'accepted'
      UNION ALL SELECT 'blocked', blocker_id, blocked_id FROM block
      UNION ALL SELECT 'blocker', blocked_id, blocker_id FROM block
    ), mirror AS (
      SELECT 'friend', user_id, unnest(friend_ids) FROM account_relations
      UNION ALL SELECT 'blocked', user_id, unnest(blocked_ids) FROM account_relations
      UNION ALL SELECT 'blocker', user_id, unnest(blocker_ids) FROM account_relations
    )
    (TABLE source EXCEPT ALL TABLE mirror) UNION ALL (TABLE mirror EXCEPT ALL TABLE source)`);
  assert.deepEqual(differences, []);
});

test('unfriending ends the friendship for both users', async () => {
  const [user, friend] = await signUpUsers(server, 2);
  await makeFriends(user, friend);
  await friend.call('unfriend', { userId: user.id });
  assert.deepEqual(
    [await getRelations(user), await getRelations(friend)],
    [{}, {}],
  );
});

test('a block ends the friendship and is listed for the blocker only', async () => {
  const [blocker, blocked] = await signUpUsers(server, 2);
  await makeFriends(blocker, blocked);
  await blocker.call('block', { userId: blocked.id });
  assert.deepEqual(await getRelations(blocker), { blocked: [blocked.id] });
  assert.deepEqual(await getRelations(blocked), {});
});

test('a blocked user gets 404 for requests until the blocker unblocks them', async () => {
  const [blocker, blocked] = await signUpUsers(server, 2);
  await blocker.call('block', { userId: blocked.id });
  await blocked.call('unblock', { userId: blocker.id });
  assert.equal(
    (await blocked.refusal('requestFriend', { userId: blocker.id })).status,
    404,
  );
  await blocker.call('unblock', { userId: blocked.id });
  await sendRequest(blocked, blocker);
});

test("lifting one of two mutual blocks leaves the other's block in force", async () => {
  const [first, second] = await signUpUsers(server, 2);
  await first.call('block', { userId: second.id });
  await second.call('block', { userId: first.id });
  await first.call('unblock', { userId: second.id });
  assert.equal(
    (await first.refusal('requestFriend', { userId: second.id })).status,
    404,
  );
});

test('a user without a nickname cannot send requests', async () => {
  const unnamed = await server.signUp({ nickname: null });
  const { id: userId } = await server.signUp();
  assert.equal(
    formatRefusal(await unnamed.refusal('requestFriend', { userId })),
    '403 nicknameNeeded',
  );
});

test('a user with 1000 friends cannot add another', async () => {
  const [user, other] = await signUpUsers(server, 2);
  await server.sql(
    `WITH created AS (INSERT INTO account (email) SELECT n || '@example.com' FROM generate_series(1, 1000) n RETURNING id)
     INSERT INTO friendship (requester_id, addressee_id, status) SELECT $1, id, 'accepted' FROM created`,
    [user.id],
  );
  const refusal = await user.refusal('requestFriend', { userId: other.id });
  assert.equal(formatRefusal(refusal), '409 tooManyFriends');
});

test('a request to a user without a nickname names the cause', async () => {
  const requester = await server.signUp();
  const { id: userId } = await server.signUp({ nickname: null });
  const { code } = await requester.refusal('requestFriend', { userId });
  assert.equal(code, 'friendNicknameNeeded');
});
