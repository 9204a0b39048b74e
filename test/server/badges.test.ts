import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { BADGE_CODES, type BadgeCode } from '@evenway/core';
import {
  allocatePosition,
  buildEastwardLine,
  buildPinInput,
  buildTrailInput,
  createPin,
  postComment,
  runConcurrently,
} from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import {
  buildWalkEndingAt,
  createTrail,
  signUpUsers,
  uploadWalkEndingAt,
} from '../support/socialBuilders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const NOW = '2026-11-20T12:00+09:00';
const server = await startTestServer({ now: () => Date.parse(NOW) });
const toronto = await server.startPeer({
  env: { CITY_TIME_ZONE: 'America/Toronto' },
});
after(server.close);

async function getBadge(user: TestUser, code: BadgeCode) {
  return (await user.call('me')).badges.find(badge => badge.code === code)!;
}

/** Uploads one walk per end time, in order, and returns the end times of those that earned the streak badge. */
async function findStreakAwards(user: TestUser, endTimes: string[]) {
  const awardTimes = [];
  for (const endedAt of endTimes) {
    const { newBadges } = await uploadWalkEndingAt(user, endedAt);
    if (newBadges.includes('streak7days')) {
      awardTimes.push(endedAt);
    }
  }
  return awardTimes;
}

const toSeoulNoon = (day: number) => `2026-11-${day}T12:00+09:00`;

const createPins = (author: TestUser, count: number) =>
  runConcurrently(count, () => createPin(author, CITY_HALL));

test('a new account has all eight badges locked', async () => {
  const { badges } = await (await server.signUp()).call('me');
  assert.equal(badges.length, 8);
  assert.deepEqual(
    badges.map(({ code, progress, earnedAt }) => [code, progress, earnedAt]),
    BADGE_CODES.map(code => [code, 0, null]),
  );
});

test('only the first finished walk earns firstWalk', async () => {
  const user = await server.signUp();
  const discarded = await user.call('uploadWalk', {
    ...buildWalkEndingAt(NOW),
    status: 'discarded',
  });
  assert.deepEqual(discarded.newBadges, []);
  assert.deepEqual((await uploadWalkEndingAt(user, NOW)).newBadges, [
    'firstWalk',
  ]);
  assert.deepEqual((await uploadWalkEndingAt(user, NOW)).newBadges, []);
});

test('concurrent and later retries of an upload all return its badges', async () => {
  const user = await server.signUp();
  const input = buildWalkEndingAt(NOW);
  const upload = async () => (await user.call('uploadWalk', input)).newBadges;
  const results = await runConcurrently(8, upload);
  await uploadWalkEndingAt(user, NOW);
  assert.deepEqual([...results, await upload()], Array(9).fill(['firstWalk']));
});

test('of several concurrent walks, exactly one earns firstWalk', async () => {
  const user = await server.signUp();
  const replies = await runConcurrently(8, () => uploadWalkEndingAt(user, NOW));
  assert.deepEqual(
    replies.flatMap(reply => reply.newBadges),
    ['firstWalk'],
  );
});

test('the distance badges are earned at exactly 5, 20 and 50 km', async () => {
  const user = await server.signUp();
  const awards = [];
  for (const distanceM of [4900, 100, 14_900, 100, 29_900, 100]) {
    awards.push((await uploadWalkEndingAt(user, NOW, distanceM)).newBadges);
  }
  assert.deepEqual(awards, [
    ['firstWalk'],
    ['distance5km'],
    [],
    ['distance20km'],
    [],
    ['distance50km'],
  ]);
});

test('a locked badge shows its progress', async () => {
  const user = await server.signUp();
  await uploadWalkEndingAt(user, NOW, 1200);
  await createPins(user, 3);
  assert.equal((await getBadge(user, 'distance5km')).progress, 1200);
  assert.equal((await getBadge(user, 'pins10')).progress, 3);
});

test('a badge survives the deletion of the walk that earned it', async () => {
  const user = await server.signUp();
  const { walk } = await uploadWalkEndingAt(user, NOW);
  await user.call('deleteWalk', { walkId: walk.id });
  const { progress, earnedAt } = await getBadge(user, 'firstWalk');
  assert.deepEqual([progress, earnedAt], [1, new Date(NOW).toISOString()]);
});

test('the seventh consecutive day earns the streak badge', async () => {
  const endTimes = [10, 11, 12, 12, 13, 14, 15, 16, 17].map(toSeoulNoon);
  assert.deepEqual(await findStreakAwards(await server.signUp(), endTimes), [
    toSeoulNoon(16),
  ]);
});

test('a late upload that fills the missing day earns the streak badge', async () => {
  const endTimes = [10, 11, 12, 14, 15, 16, 17, 13].map(toSeoulNoon);
  assert.deepEqual(await findStreakAwards(await server.signUp(), endTimes), [
    toSeoulNoon(13),
  ]);
});

test('a streak spans the 23-hour day on which daylight saving begins', async () => {
  const endTimes = [
    '2026-03-05T23:50-05:00',
    '2026-03-06T00:10-05:00',
    '2026-03-07T23:50-05:00',
    '2026-03-08T00:10-05:00',
    '2026-03-09T00:10-04:00',
    '2026-03-10T23:50-04:00',
    '2026-03-11T00:10-04:00',
  ];
  assert.deepEqual(await findStreakAwards(await toronto.signUp(), endTimes), [
    endTimes[6],
  ]);
});

test('both ends of the 25-hour day on which daylight saving ends are one day of a streak', async () => {
  const endTimes = [
    '2026-10-27T12:00-04:00',
    '2026-10-28T12:00-04:00',
    '2026-10-29T12:00-04:00',
    '2026-10-30T12:00-04:00',
    '2026-10-31T12:00-04:00',
    '2026-11-01T00:10-04:00',
    '2026-11-01T23:50-05:00',
    '2026-11-02T00:10-05:00',
  ];
  assert.deepEqual(await findStreakAwards(await toronto.signUp(), endTimes), [
    endTimes[7],
  ]);
});

for (const visibility of ['friends', 'public'] as const) {
  test(`a first ${visibility} trail earns firstTrail, also on a retry`, async () => {
    const user = await server.signUp();
    const input = buildTrailInput(buildEastwardLine(allocatePosition()), {
      visibility,
    });
    assert.deepEqual((await user.call('createTrail', input)).newBadges, [
      'firstTrail',
    ]);
    assert.deepEqual((await user.call('createTrail', input)).newBadges, [
      'firstTrail',
    ]);
    assert.deepEqual(
      (await user.call('createTrail', { ...input, id: randomUUID() }))
        .newBadges,
      [],
    );
  });
}

test('a private trail earns firstTrail when an edit publishes it', async () => {
  const user = await server.signUp();
  const { id: trailId } = await createTrail(user, { visibility: 'private' });
  assert.equal((await getBadge(user, 'firstTrail')).earnedAt, null);
  const { newBadges } = await user.call('updateTrail', {
    trailId,
    visibility: 'friends',
    trim: { startM: 0, endM: 0 },
  });
  assert.deepEqual(newBadges, ['firstTrail']);
});

/** Publishes a new user's private trail. Returns the user and the edit that did it. */
async function publishByEdit() {
  const user = await server.signUp();
  const { id: trailId } = await createTrail(user, { visibility: 'private' });
  const trim = { startM: 0, endM: 0 };
  const edit = { trailId, visibility: 'public', trim } as const;
  await user.call('updateTrail', edit);
  return { user, edit };
}

test('a retry of the edit that published a trail returns firstTrail', async () => {
  const { user, edit } = await publishByEdit();
  const { newBadges } = await user.call('updateTrail', edit);
  assert.deepEqual(newBadges, ['firstTrail']);
});

test('a later edit of a published trail returns no badge', async () => {
  const { user, edit } = await publishByEdit();
  const reply = await user.call('updateTrail', { ...edit, name: 'Renamed' });
  assert.deepEqual(reply.newBadges, []);
});

test('the tenth pin earns pins10, also on a retry', async () => {
  const user = await server.signUp();
  await createPins(user, 9);
  const tenthPin = buildPinInput(CITY_HALL);
  assert.deepEqual((await user.call('createPin', tenthPin)).newBadges, [
    'pins10',
  ]);
  assert.deepEqual(
    (await user.call('createPin', buildPinInput(CITY_HALL))).newBadges,
    [],
  );
  assert.deepEqual((await user.call('createPin', tenthPin)).newBadges, [
    'pins10',
  ]);
});

test('of ten concurrent pins, exactly one earns pins10', async () => {
  const user = await server.signUp();
  const replies = await Promise.all(
    Array.from({ length: 10 }, () =>
      user.call('createPin', buildPinInput(CITY_HALL)),
    ),
  );
  assert.deepEqual(
    replies.flatMap(reply => reply.newBadges),
    ['pins10'],
  );
});

test('confirming a tenth pin earns confirmations10, also on a retry', async () => {
  const [author, user] = await signUpUsers(server, 2);
  const [lastPin, ...otherPins] = await createPins(author, 10);
  await Promise.all(otherPins.map(pin => postComment(user, pin.id, 'confirm')));
  const input = {
    id: randomUUID(),
    pinId: lastPin.id,
    action: 'confirm' as const,
  };
  assert.deepEqual((await user.call('commentOnPin', input)).newBadges, [
    'confirmations10',
  ]);
  assert.deepEqual((await user.call('commentOnPin', input)).newBadges, [
    'confirmations10',
  ]);
});

test('repeated confirmations, resolves and comments add no confirmation progress', async () => {
  const [author, user] = await signUpUsers(server, 2);
  const [confirmed, resolved, commented] = await createPins(author, 3);
  await postComment(user, confirmed.id, 'confirm');
  await postComment(user, confirmed.id, 'confirm');
  await postComment(user, resolved.id, 'resolve');
  await postComment(user, commented.id, 'none', 'Thanks');
  assert.equal((await getBadge(user, 'confirmations10')).progress, 1);
});
