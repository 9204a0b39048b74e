import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@evenway/core';
import { uploadPhoto } from '../support/builders.ts';
import {
  makeFriends,
  signUpUsers,
  uploadWalkEndingAt,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const WEDNESDAY = '2026-03-11';
const server = await startTestServer({
  now: () => Date.parse(`${WEDNESDAY}T23:50+09:00`),
});
after(server.close);

const walker = await server.signUp();
await uploadWalkEndingAt(walker, '2026-01-05T10:00+09:00', 600);
await uploadWalkEndingAt(walker, '2026-03-08T23:59+09:00', 300);
await uploadWalkEndingAt(walker, '2026-03-09T00:01+09:00', 240);
await uploadWalkEndingAt(walker, '2026-03-11T08:00+09:00', 120);

async function uploadDailyWalks(
  user: TestUser,
  lastDate: string,
  dayCount: number,
) {
  for (let index = 0; index < dayCount; index++) {
    await uploadWalkEndingAt(user, `${addDays(lastDate, -index)}T00:05+09:00`);
  }
}

test('lifetime totals include every finished walk', async () => {
  assert.deepEqual((await walker.call('me')).lifetime, {
    walks: 4,
    distanceM: 1260,
    minutes: 21,
  });
});

test("weekly totals start on Monday in the city's zone", async () => {
  assert.deepEqual((await walker.call('me')).week, {
    walks: 2,
    distanceM: 360,
    minutes: 6,
  });
});

test('the chart has the last seven days, with each walk on the day it ended', async () => {
  const { days } = await walker.call('me');
  assert.deepEqual([days[0].date, days[6].date], ['2026-03-05', WEDNESDAY]);
  assert.deepEqual(
    days.map(day => day.distanceM),
    [0, 0, 0, 300, 240, 0, 120],
  );
});

for (const dayCount of [1, 6, 7, 15]) {
  test(`a ${dayCount}-day streak that ended yesterday is still current`, async () => {
    const user = await server.signUp();
    await uploadDailyWalks(user, addDays(WEDNESDAY, -1), dayCount);
    assert.equal((await user.call('me')).streakDays, dayCount);
  });
}

test('a full day without a walk resets the streak', async () => {
  const user = await server.signUp();
  await uploadDailyWalks(user, addDays(WEDNESDAY, -2), 3);
  assert.equal((await user.call('me')).streakDays, 0);
});

test('an update changes only the given fields', async () => {
  const user = await server.signUp({ mobilityProfile: 'pram' });
  const before = await user.call('updateMe', {
    avatarUrl: await uploadPhoto(user),
  });
  const updated = await user.call('updateMe', { notifications: false });
  assert.deepEqual(updated.user, { ...before.user, notifications: false });
});

test('friends see the avatar', async () => {
  const [user, friend] = await signUpUsers(server, 2);
  await makeFriends(user, friend);
  const avatarUrl = await uploadPhoto(user);
  await user.call('updateMe', { avatarUrl });
  assert.equal((await friend.call('friends')).friends[0].avatarUrl, avatarUrl);
});

test('removing the avatar deletes its file', async () => {
  const user = await server.signUp();
  const avatarUrl = await uploadPhoto(user);
  await user.call('updateMe', { avatarUrl });
  assert.equal((await fetch(avatarUrl)).status, 200);
  await user.call('updateMe', { avatarUrl: null });
  assert.equal((await fetch(avatarUrl)).status, 404);
});

test("another user's photo cannot be an avatar", async () => {
  const [user, other] = await signUpUsers(server, 2);
  const refusal = await user.refusal('updateMe', {
    avatarUrl: await uploadPhoto(other),
  });
  assert.equal(refusal.code, 'photoUnknown');
  assert.equal((await user.call('me')).user.avatarUrl, null);
});
