import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  decodeLine,
  distanceM,
  fromLineString,
  offsetBy,
  toLineString,
  type LatLng,
} from '@evenway/core';
import {
  allocatePosition,
  buildBbox,
  buildEastwardLine,
  buildWalkInput,
  createPin,
  importTrail,
} from '../support/builders.ts';
import { createPost } from '../support/socialBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
after(server.close);
const owner = await server.signUp();
const viewer = await server.signUp();

// A private trail that starts at the owner's home and is then published with a trim.
const home = allocatePosition();
const points = [...buildEastwardLine(home, 560), offsetBy(home, 560, 40)];
const trim = { startM: 200, endM: 50 };
const { id: trailId } = await importTrail(owner, points, {
  name: 'Morning round',
  visibility: 'private',
});
const pinAtHome = await createPin(owner, home, { trailId });
const pinOnTrail = await createPin(owner, offsetBy(home, 400, 0), { trailId });
const untrimmedThumbnail = await owner.call('trailThumbnail', { trailId });
await owner.call('updateTrail', { trailId, visibility: 'public', trim });

function assertOutsideTrim(positions: LatLng[]) {
  assert.ok(positions.length > 0);
  for (const position of positions) {
    const offsetM = distanceM(position, home);
    assert.ok(offsetM > 199 && offsetM < 551, `offsetM is ${offsetM}`);
  }
}

test('a trail cannot leave private without a trim choice', async () => {
  const trail = await importTrail(
    owner,
    buildEastwardLine(allocatePosition()),
    { visibility: 'private' },
  );
  const { code } = await owner.refusal('updateTrail', {
    trailId: trail.id,
    visibility: 'friends',
  });
  assert.equal(code, 'trimNeeded');
});

test('the trim of a shared trail cannot be reset to null', async () => {
  const { code } = await owner.refusal('updateTrail', { trailId, trim: null });
  assert.equal(code, 'trimNeeded');
});

test('the detail omits the trimmed ends', async () => {
  const { trail } = await viewer.call('trail', { trailId });
  assertOutsideTrim(fromLineString(trail.path));
  assert.equal(trail.lengthM, 350);
});

test('every outline omits the trimmed ends', async () => {
  await viewer.call('saveTrail', { trailId });
  await createPost(owner, trailId);
  for (const { outline } of [
    (await viewer.call('trail', { trailId })).trail,
    (await viewer.call('nearbyTrails', home)).trails[0],
    (await viewer.call('trailsInView', { bbox: buildBbox(home) })).trails[0],
    (await viewer.call('savedTrails')).trails[0],
    (await viewer.call('feed')).posts[0].trail,
  ]) {
    assertOutsideTrim(outline.flatMap(decodeLine));
  }
});

test('the GPX export omits the trimmed ends', async () => {
  const file = await viewer.call('trailGpx', { trailId });
  const { lines } = await viewer.call('readGpx', {}, { file });
  assertOutsideTrim(lines.flatMap(({ path }) => fromLineString(path)));
});

test('a thumbnail cached before the trim is not served after it', async () => {
  const thumbnail = await viewer.call('trailThumbnail', { trailId });
  assert.notEqual(thumbnail.line, untrimmedThumbnail.line);
});

test('place search points at the trimmed start', async () => {
  const { places } = await viewer.call('places', { q: 'Morning round' });
  assertOutsideTrim(places);
});

test('nearby measures the distance to the trimmed line', async () => {
  const { trails } = await viewer.call('nearbyTrails', home);
  assert.equal(trails[0].distanceM, 200);
});

test('a view of the trimmed part does not find the trail', async () => {
  const { trails } = await viewer.call('trailsInView', {
    bbox: buildBbox(home, 150),
  });
  assert.deepEqual(trails, []);
});

test('a pin on the trimmed part is detached from the trail', async () => {
  assert.deepEqual((await viewer.call('trail', { trailId })).pins, [
    pinOnTrail,
  ]);
  const { pin } = await viewer.call('pin', { pinId: pinAtHome.id });
  assert.equal(pin.trailId, null);
});

test('only the owner can read the untrimmed line', async () => {
  assert.equal(
    (await viewer.refusal('trailOriginal', { trailId })).status,
    404,
  );
  const { form, lines } = await owner.call('trailOriginal', { trailId });
  assert.deepEqual(form.trim, trim);
  assert.deepEqual(lines, [toLineString(points)]);
});

test("a post's walk figures omit the trimmed ends", async () => {
  const line = buildEastwardLine(allocatePosition(), 600);
  const { walk } = await owner.call('uploadWalk', buildWalkInput(line));
  const walkId = walk.id;
  const trail = await importTrail(owner, line, {
    path: undefined,
    walkId,
    trim,
  });
  const post = await createPost(owner, trail.id, { walkId });
  assert.deepEqual(post.walk, { distanceM: 350, durationS: 350 });
});
