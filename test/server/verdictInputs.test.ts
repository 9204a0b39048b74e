import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { offsetBy, type LatLng } from '@evenway/core';
import {
  allocatePosition,
  buildEastwardLine,
  buildWalkInput,
  createPin,
  getIds,
  importTrail,
  insertCityTrail,
  insertMappedSteps,
  postComment,
  recordTrail,
  runConcurrently,
} from '../support/builders.ts';
import { startTestServer, type TestUser } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const generalUser = await server.signUp();
const signUpWheelchairUser = () =>
  server.signUp({ mobilityProfile: 'wheelchair' });
const viewer = await signUpWheelchairUser();

async function getVerdict(trailId: string, user = viewer) {
  const { trail } = await user.call('trail', { trailId });
  assert.equal(trail.fit.verdict, trail.verdict);
  return trail.verdict;
}

test('a stepFree tag on a recorded walk gives suits, with the maker as source', async () => {
  const trail = await recordTrail(
    viewer,
    buildEastwardLine(allocatePosition()),
    { tags: ['stepFree'] },
  );
  assert.deepEqual(trail.fit, {
    verdict: 'suits',
    reasons: [
      {
        kind: 'makerStepFree',
        effect: 'suits',
        source: 'maker',
        at: trail.createdAt,
      },
    ],
  });
});

test('a stepFree tag on an imported line gives unknown', async () => {
  const trail = await importTrail(
    viewer,
    buildEastwardLine(allocatePosition()),
    { tags: ['stepFree'] },
  );
  assert.equal(trail.verdict, 'unknown');
});

for (const [category, offsetM, accuracyM, expected] of [
  ['step', 9.9, 5, 'blocked'],
  ['noRamp', 9.9, 5, 'blocked'],
  ['step', 10.1, 5, 'caution'],
  ['noRamp', 24.9, 5, 'caution'],
  ['step', 25.1, 5, 'suits'],
  ['construction', 0, 5, 'caution'],
  ['step', 59, 60, 'blocked'],
  ['step', 61, 60, 'suits'],
  ['obstacle', 59, 60, 'suits'],
] as const) {
  test(`${category} pin ${offsetM} m from the line, accurate to ${accuracyM} m, gives ${expected}`, async () => {
    const line = buildEastwardLine(allocatePosition());
    const olderTrailId = await insertCityTrail(server, line);
    await createPin(generalUser, offsetBy(line[0], 150, offsetM), {
      category,
      accuracyM,
    });
    const newerTrailId = await insertCityTrail(server, line);
    assert.equal(await getVerdict(olderTrailId), expected);
    assert.equal(await getVerdict(newerTrailId), expected);
  });
}

test('a line of many sections is linked to the pin beside each of its segments', async () => {
  const start = allocatePosition();
  const line = Array.from({ length: 71 }, (_, index) =>
    offsetBy(start, index * 60, 0),
  );
  await Promise.all(
    line
      .slice(1)
      .map(point => createPin(generalUser, offsetBy(point, -30, 20))),
  );
  const trail = await importTrail(generalUser, line);
  assert.equal(trail.openPinCount, 70);
});

test('a pin and a trail created concurrently are linked', async () => {
  const verdicts = await runConcurrently(20, async () => {
    const line = buildEastwardLine(allocatePosition());
    const [trail] = await Promise.all([
      importTrail(generalUser, line),
      createPin(generalUser, line[5]),
    ]);
    return getVerdict(trail.id);
  });
  assert.deepEqual(new Set(verdicts), new Set(['blocked']));
});

test('a distant pin created while following the trail gives caution', async () => {
  const line = buildEastwardLine(allocatePosition());
  const trailId = await insertCityTrail(server, line);
  const pin = await createPin(generalUser, offsetBy(line[0], 0, 80), {
    trailId,
  });
  const { trail, pins } = await viewer.call('trail', { trailId });
  assert.deepEqual(
    [trail.verdict, trail.openPinCount, pins],
    ['caution', 1, [pin]],
  );
});

test("the verdict follows a pin's status", async () => {
  const line = buildEastwardLine(allocatePosition());
  const trailId = await insertCityTrail(server, line);
  const pin = await createPin(generalUser, line[0]);
  await postComment(generalUser, pin.id, 'resolve');
  assert.equal(await getVerdict(trailId), 'blocked');
  await postComment(viewer, pin.id, 'resolve');
  assert.equal(await getVerdict(trailId), 'suits');
  await postComment(viewer, pin.id, 'confirm');
  assert.equal(await getVerdict(trailId), 'blocked');
});

test("the suits filter follows a pin's status", async () => {
  const line = buildEastwardLine(allocatePosition());
  const pin = await createPin(generalUser, line[0]);
  const trailId = await insertCityTrail(server, line);
  async function findSuitableIds() {
    const { trails } = await viewer.call('nearbyTrails', {
      ...line[0],
      verdict: 'suits',
    });
    return getIds(trails);
  }
  assert.deepEqual(await findSuitableIds(), []);
  await postComment(generalUser, pin.id, 'resolve');
  await postComment(viewer, pin.id, 'resolve');
  assert.deepEqual(await findSuitableIds(), [trailId]);
});

test('concurrent pin writes keep the counters of parallel trails exact', async () => {
  const start = allocatePosition();
  const nearTrailId = await insertCityTrail(server, buildEastwardLine(start));
  const farTrailId = await insertCityTrail(
    server,
    buildEastwardLine(offsetBy(start, 0, 20)),
  );
  await createPin(generalUser, offsetBy(start, 0, 20));
  await runConcurrently(10, async () => {
    const pin = await createPin(generalUser, start);
    await generalUser.call('deletePin', { pinId: pin.id });
  });
  const { trails } = await viewer.call('nearbyTrails', start);
  assert.deepEqual(
    trails.map(({ id, openPinCount, verdict }) => [id, openPinCount, verdict]),
    [
      [nearTrailId, 1, 'caution'],
      [farTrailId, 1, 'blocked'],
    ],
  );
});

test("the verdict follows a pin's category", async () => {
  const line = buildEastwardLine(allocatePosition());
  const trailId = await insertCityTrail(server, line);
  const pin = await createPin(generalUser, line[0], { category: 'other' });
  await generalUser.call('updatePin', { pinId: pin.id, category: 'step' });
  assert.equal(await getVerdict(trailId), 'blocked');
});

test('mapped steps along a recorded stepFree trail block wheelchairs only', async () => {
  const line = buildEastwardLine(allocatePosition());
  await insertMappedSteps(server, line.slice(10, 13));
  const trail = await recordTrail(generalUser, line, { tags: ['stepFree'] });
  assert.equal(await getVerdict(trail.id), 'blocked');
  assert.equal(await getVerdict(trail.id, generalUser), 'caution');
});

test('mapped steps along an unchecked gap block wheelchairs', async () => {
  const line = buildEastwardLine(allocatePosition());
  await insertMappedSteps(server, line.slice(10, 13));
  const trail = await importTrail(generalUser, [line[0], line[30]]);
  assert.equal(await getVerdict(trail.id), 'blocked');
});

test('mapped steps along a trail that the city graded good give caution', async () => {
  const line = buildEastwardLine(allocatePosition());
  const trailId = await insertCityTrail(server, line);
  await insertMappedSteps(server, line.slice(10, 13));
  assert.equal(await getVerdict(trailId), 'caution');
});

async function followTrail(user: TestUser, trailId: string, points: LatLng[]) {
  return (await user.call('uploadWalk', buildWalkInput(points, { trailId })))
    .walk;
}

/** A trail with no other evidence, trimmed by 100 m and completed by `userCount` wheelchair users. */
async function createCompletedTrail(userCount: number) {
  const untrimmed = buildEastwardLine(allocatePosition(), 400);
  const { id: trailId } = await importTrail(generalUser, untrimmed, {
    trim: { startM: 100, endM: 0 },
  });
  const line = untrimmed.slice(10);
  const users = await runConcurrently(userCount, signUpWheelchairUser);
  const walks = await Promise.all(
    users.map(user => followTrail(user, trailId, line)),
  );
  return { trailId, line, users, walks };
}

test('three completions with the same profile give suits', async () => {
  const { trailId } = await createCompletedTrail(3);
  const { verdict, reasons } = (await viewer.call('trail', { trailId })).trail
    .fit;
  assert.deepEqual(
    [verdict, reasons[0].kind, reasons[0].count],
    ['suits', 'completed', 3],
  );
});

test("the month of the last completion is in the city's time zone", async () => {
  const { trailId, walks } = await createCompletedTrail(3);
  await server.sql(
    `UPDATE walk SET ended_at = '2026-02-01T07:00+09:00' WHERE id = ANY ($1)`,
    [getIds(walks)],
  );
  const { reasons } = (await viewer.call('trail', { trailId })).trail.fit;
  assert.equal(reasons[0].at, '2026-02-15T00:00:00.000Z');
});

test('two completions are not disclosed', async () => {
  const { trailId } = await createCompletedTrail(2);
  const { reasons } = (await viewer.call('trail', { trailId })).trail.fit;
  assert.deepEqual(
    reasons.map(({ kind }) => kind),
    ['noEvidence'],
  );
});

test('a second walk by the same user is not another completion', async () => {
  const { trailId, line, users } = await createCompletedTrail(2);
  await followTrail(users[0], trailId, line);
  assert.equal(await getVerdict(trailId), 'unknown');
});

test('a walk over half the line is not a completion', async () => {
  const { trailId, line } = await createCompletedTrail(2);
  await followTrail(viewer, trailId, line.slice(0, 15));
  assert.equal(await getVerdict(trailId), 'unknown');
});

test('a finished walk without fixes is not a completion', async () => {
  const { trailId, line } = await createCompletedTrail(2);
  await viewer.call(
    'uploadWalk',
    buildWalkInput(line, { trailId, segments: [] }),
  );
  assert.equal(await getVerdict(trailId), 'unknown');
});

test('a completion with another profile does not count', async () => {
  const { trailId, line } = await createCompletedTrail(2);
  await followTrail(generalUser, trailId, line);
  assert.equal(await getVerdict(trailId), 'unknown');
});

test('a completion keeps the profile that it was uploaded with', async () => {
  const { trailId, line, users } = await createCompletedTrail(2);
  await users[0].call('updateMe', { mobilityProfile: 'general' });
  await followTrail(viewer, trailId, line);
  assert.equal(await getVerdict(trailId), 'suits');
});

test('deleting a walk removes its completion', async () => {
  const { trailId, users, walks } = await createCompletedTrail(3);
  await users[0].call('deleteWalk', { walkId: walks[0].id });
  assert.equal(await getVerdict(trailId), 'unknown');
});

test('trimming more of a trail keeps its completions', async () => {
  const { trailId } = await createCompletedTrail(3);
  await generalUser.call('updateTrail', {
    trailId,
    trim: { startM: 150, endM: 0 },
  });
  assert.equal(await getVerdict(trailId), 'suits');
});

test('restoring a trimmed part resets the completions', async () => {
  const { trailId } = await createCompletedTrail(3);
  await generalUser.call('updateTrail', {
    trailId,
    trim: { startM: 0, endM: 200 },
  });
  assert.equal(await getVerdict(trailId), 'unknown');
});
