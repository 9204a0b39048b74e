import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  decodeLine,
  offsetBy,
  toLineString,
  type CallInput,
} from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildTrailInput,
  buildWalkInput,
  createPin,
  formatRefusal,
  getIds,
  importTrail,
  insertCityTrail,
  recordTrail,
  runConcurrently,
} from '../support/builders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const owner = await server.signUp();
const viewer = await server.signUp({ mobilityProfile: 'wheelchair' });
const start = allocatePosition();
const line = buildEastwardLine(start);

async function buildInputFromWalk(
  walk: CallInput<'uploadWalk'>,
  walker = owner,
) {
  await walker.call('uploadWalk', walk);
  return buildTrailInput([], { path: undefined, walkId: walk.id });
}

test('a recorded walk becomes a trail that others can open', async () => {
  const { id: trailId } = await recordTrail(owner, line);
  const { trail } = await viewer.call('trail', { trailId });
  assert.equal(trail.origin, 'recorded');
  assert.equal(trail.lengthM, 300);
  assert.equal(trail.ownerNickname, owner.nickname);
  assert.equal(trail.shareUrl, `${server.url}/share/${trailId}`);
});

test("estMinutes depends on the viewer's profile", async () => {
  const created = await importTrail(owner, line);
  const { trail } = await viewer.call('trail', { trailId: created.id });
  assert.deepEqual([created.estMinutes, trail.estMinutes], [5, 8]);
});

test('a recorded walk is listed under the name of its trail', async () => {
  const user = await server.signUp();
  await recordTrail(user, line, { name: 'To the library' });
  const { walks } = await user.call('myWalks');
  assert.equal(walks[0].trailName, 'To the library');
});

test('an imported line keeps its points, without elevation', async () => {
  const path = toLineString(line);
  const coordinates = path.coordinates.map(position => [...position, 38.5]);
  const trail = await importTrail(owner, [], {
    path: { ...path, coordinates },
  });
  assert.deepEqual(trail.path, path);
});

test('points over 100 m apart form a gap that splits the outline', async () => {
  const trail = await importTrail(owner, [
    ...buildEastwardLine(start, 100),
    ...buildEastwardLine(offsetBy(start, 250, 0), 100),
  ]);
  assert.deepEqual(trail.gaps, [10]);
  assert.deepEqual(
    trail.outline.map(part => decodeLine(part).length),
    [2, 2],
  );
});

test('a 50 m recording is rejected with the "at least 100 m" message', async () => {
  const input = await buildInputFromWalk(
    buildWalkInput(buildEastwardLine(start, 50)),
  );
  const { message } = await owner.refusal('createTrail', input);
  assert.match(message, /at least 100 m/);
});

test('a recording with fewer than 10 fixes is rejected', async () => {
  const walk = buildWalkInput(line);
  walk.segments = [walk.segments[0].filter((_, index) => index % 50 === 0)];
  const refusal = await owner.refusal(
    'createTrail',
    await buildInputFromWalk(walk),
  );
  assert.equal(formatRefusal(refusal), '400 recordingTooShort');
});

test('an active walk cannot become a trail', async () => {
  const input = await buildInputFromWalk(
    buildWalkInput(line, { status: 'active' }),
  );
  const refusal = await owner.refusal('createTrail', input);
  assert.equal(formatRefusal(refusal), '409 walkNotFinished');
});

test("another user's walk cannot become a trail", async () => {
  const input = await buildInputFromWalk(buildWalkInput(line), viewer);
  const refusal = await owner.refusal('createTrail', input);
  assert.equal(formatRefusal(refusal), '404 notFound');
});

for (const [description, input, expectedCode] of [
  ['of 90 m', buildTrailInput(buildEastwardLine(start, 90)), 'trailTooShort'],
  ['of two equal points', buildTrailInput([start, start]), 'trailTooShort'],
  [
    'trimmed to nothing',
    buildTrailInput(line, { trim: { startM: 200, endM: 200 } }),
    'trailTooShort',
  ],
  ['over 500 km', buildTrailInput([start, { lat: 0, lng: 0 }]), 'trailTooLong'],
  [
    'at the pole',
    buildTrailInput([
      { lat: 90, lng: 0 },
      { lat: 89.99, lng: 0 },
    ]),
    'trailOffMap',
  ],
  [
    'across the antimeridian',
    buildTrailInput([
      { lat: -16, lng: 179.999 },
      { lat: -16, lng: -179.999 },
    ]),
    'trailOffMap',
  ],
] as const) {
  test(`a line ${description} is rejected as ${expectedCode}`, async () => {
    const refusal = await owner.refusal('createTrail', input);
    assert.equal(formatRefusal(refusal), `400 ${expectedCode}`);
  });
}

test('an update leaves the omitted fields unchanged', async () => {
  const created = await importTrail(owner, line, {
    description: 'Shady',
    tags: ['paved'],
  });
  const { trail } = await owner.call('updateTrail', {
    trailId: created.id,
    name: 'New name',
  });
  assert.deepEqual(trail, {
    ...created,
    name: 'New name',
    updatedAt: trail.updatedAt,
  });
});

test('only the owner can update or delete a trail', async () => {
  const publicTrail = await importTrail(owner, line);
  const privateTrail = await importTrail(owner, line, {
    visibility: 'private',
  });
  for (const [trailId, expected] of [
    [publicTrail.id, '403 notYours'],
    [privateTrail.id, '404 notFound'],
    [await insertCityTrail(server, line), '403 cityTrailReadOnly'],
    [randomUUID(), '404 notFound'],
  ]) {
    for (const callName of ['updateTrail', 'deleteTrail'] as const) {
      const refusal = await viewer.refusal(callName, { trailId });
      assert.equal(formatRefusal(refusal), expected);
    }
  }
});

test('a deleted trail is neither listed nor opened', async () => {
  const position = allocatePosition();
  const { id: trailId } = await importTrail(owner, buildEastwardLine(position));
  await owner.call('deleteTrail', { trailId });
  assert.deepEqual((await owner.call('nearbyTrails', position)).trails, []);
  assert.equal((await owner.refusal('trail', { trailId })).status, 404);
});

test('deleting a trail keeps its pins', async () => {
  const position = allocatePosition();
  const { id: trailId } = await importTrail(owner, buildEastwardLine(position));
  const pin = await createPin(viewer, position, { trailId });
  await owner.call('deleteTrail', { trailId });
  const { pins } = await owner.call('pinsInView', {
    bbox: buildBbox(position),
  });
  assert.deepEqual(pins, [{ ...pin, trailId: null }]);
});

test('myTrails paginates equal timestamps without omissions or duplicates', async () => {
  const user = await server.signUp();
  const created = await runConcurrently(23, () => importTrail(user, line));
  await server.sql(
    `UPDATE trail SET created_at = '2026-05-05' WHERE owner_id = $1`,
    [user.id],
  );

  const firstPage = await user.call('myTrails');
  const lastPage = await user.call('myTrails', {
    cursor: firstPage.nextCursor!,
  });
  assert.deepEqual([firstPage.trails.length, lastPage.nextCursor], [20, null]);
  assert.deepEqual(
    getIds([...firstPage.trails, ...lastPage.trails]).sort(),
    getIds(created).sort(),
  );
});

test('saving and unsaving a trail updates the saved list', async () => {
  const { id: trailId } = await importTrail(owner, line);
  await viewer.call('saveTrail', { trailId });
  assert.deepEqual(getIds((await viewer.call('savedTrails')).trails), [
    trailId,
  ]);
  await viewer.call('unsaveTrail', { trailId });
  assert.deepEqual((await viewer.call('savedTrails')).trails, []);
});

test('a trail that is not visible cannot be saved', async () => {
  const { id: trailId } = await importTrail(owner, line, {
    visibility: 'friends',
  });
  assert.equal((await viewer.refusal('saveTrail', { trailId })).status, 404);
});

test('a saved trail leaves the list when it becomes private', async () => {
  const { id: trailId } = await importTrail(owner, line);
  await viewer.call('saveTrail', { trailId });
  await owner.call('updateTrail', { trailId, visibility: 'private' });
  assert.deepEqual((await viewer.call('savedTrails')).trails, []);
});
