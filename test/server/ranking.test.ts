import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  buildWalkEndingAt,
  makeFriends,
  sendRequest,
  signUpUsers,
  uploadWalkEndingAt,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const WEDNESDAY_MS = Date.parse('2026-03-11T12:00+09:00');
let nowMs = WEDNESDAY_MS;
const server = await startTestServer({ now: () => nowMs });
after(server.close);
beforeEach(() => {
  nowMs = WEDNESDAY_MS;
});

async function getRanking(user: TestUser) {
  return (await user.call('ranking')).ranking.map(row => [
    row.userId,
    row.distanceM,
  ]);
}

test("friends see one ranking of this week's distances", async () => {
  const [user, friend] = await signUpUsers(server, 2);
  await uploadWalkEndingAt(user, '2026-03-09T10:00+09:00', 200);
  await uploadWalkEndingAt(friend, '2026-03-09T11:00+09:00', 150);
  await uploadWalkEndingAt(friend, '2026-03-10T11:00+09:00', 150);
  await makeFriends(user, friend);
  const expected = [
    [friend.id, 300],
    [user.id, 200],
  ];
  assert.deepEqual(await getRanking(user), expected);
  assert.deepEqual(await getRanking(friend), expected);
});

test('pending and former friends are not ranked', async () => {
  const [user, pending, exFriend] = await signUpUsers(server, 3);
  await sendRequest(user, pending);
  await makeFriends(user, exFriend);
  await exFriend.call('unfriend', { userId: user.id });
  assert.deepEqual(await getRanking(user), [[user.id, 0]]);
});

test('active and discarded walks do not count', async () => {
  const user = await server.signUp();
  for (const status of ['active', 'discarded'] as const) {
    await user.call('uploadWalk', {
      ...buildWalkEndingAt('2026-03-10T10:00+09:00'),
      status,
    });
  }
  assert.deepEqual(await getRanking(user), [[user.id, 0]]);
});

test("a walk counts if it ended at or after Monday 00:00 in the city's zone", async () => {
  const user = await server.signUp();
  await uploadWalkEndingAt(user, '2026-03-08T23:59:59.999+09:00', 500);
  await uploadWalkEndingAt(user, '2026-03-09T00:00+09:00', 120);
  assert.deepEqual(await getRanking(user), [[user.id, 120]]);
});

test("the ranking resets at Monday 00:00 in the city's zone", async () => {
  const user = await server.signUp();
  await uploadWalkEndingAt(user, '2026-03-10T10:00+09:00', 120);
  const getWeekAt = async (time: string) => {
    nowMs = Date.parse(time);
    const { weekStart, ranking } = await user.call('ranking');
    return [weekStart, ranking[0].distanceM];
  };
  assert.deepEqual(await getWeekAt('2026-03-15T23:59:59.999+09:00'), [
    '2026-03-09',
    120,
  ]);
  assert.deepEqual(await getWeekAt('2026-03-16T00:00+09:00'), [
    '2026-03-16',
    0,
  ]);
});

test('the week starts at local midnight on the Monday after daylight saving begins', async () => {
  const toronto = await server.startPeer({
    env: { CITY_TIME_ZONE: 'America/Toronto' },
  });
  const user = await toronto.signUp();
  await uploadWalkEndingAt(user, '2026-03-08T23:30-04:00', 500);
  await uploadWalkEndingAt(user, '2026-03-09T00:30-04:00', 120);
  assert.deepEqual(await getRanking(user), [[user.id, 120]]);
});

test('a tie goes to whoever reached the total earlier, not to the earlier upload', async () => {
  const later = await server.signUp({ nickname: 'Aaa' });
  const earlier = await server.signUp({ nickname: 'Zzz' });
  await makeFriends(later, earlier);
  await uploadWalkEndingAt(later, '2026-03-09T08:00+09:00', 150);
  await uploadWalkEndingAt(later, '2026-03-10T18:00+09:00', 150);
  await uploadWalkEndingAt(earlier, '2026-03-10T09:00+09:00', 300);
  assert.deepEqual(await getRanking(later), [
    [earlier.id, 300],
    [later.id, 300],
  ]);
});

test('a later walk of 0 m does not lose a tie', async () => {
  const [earlier, later] = await signUpUsers(server, 2);
  await makeFriends(earlier, later);
  await uploadWalkEndingAt(earlier, '2026-03-09T09:00+09:00', 120);
  await uploadWalkEndingAt(later, '2026-03-10T09:00+09:00', 120);
  await earlier.call('uploadWalk', {
    ...buildWalkEndingAt('2026-03-11T09:00+09:00'),
    segments: [],
  });
  assert.deepEqual(await getRanking(later), [
    [earlier.id, 120],
    [later.id, 120],
  ]);
});
