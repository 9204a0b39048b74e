import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { drawThumbnail } from '../../server/src/map/drawThumbnail.ts';
import { buildEastwardLine, importTrail } from '../support/builders.ts';
import { CITY_HALL, positions } from '../support/cityData.ts';
import {
  createArchiveDirectory,
  mapped,
  offsetFromHall,
  writeTestArchive,
} from '../support/mapArchive.ts';
import { startTestServer } from '../support/testServer.ts';

function buildTriangle(layer, properties, eastM) {
  const ring = positions([
    [eastM, 20],
    [eastM + 80, 20],
    [eastM, 90],
    [eastM, 20],
  ]);
  const geometry = { type: 'Polygon', coordinates: [ring] };
  return { type: 'Feature', layer, properties, geometry };
}

const archivePath = (await createArchiveDirectory())('town');
await writeTestArchive(archivePath, [
  mapped(
    'transportation',
    { class: 'minor' },
    offsetFromHall(-3000, 0),
    offsetFromHall(3000, 0),
  ),
  mapped(
    'transportation',
    { class: 'primary' },
    offsetFromHall(0, -3000),
    offsetFromHall(0, 3000),
  ),
  mapped(
    'waterway',
    { class: 'stream' },
    offsetFromHall(300, -500),
    offsetFromHall(320, 500),
  ),
  buildTriangle('landcover', { class: 'grass' }, 100),
  buildTriangle('water', { class: 'lake' }, 400),
]);
const server = await startTestServer({ env: { TILES_PATH: archivePath } });
after(server.close);
const owner = await server.signUp();
const otherUser = await server.signUp();

/** Creates a trail along the minor street, from the main road eastward, and caches its thumbnail. */
async function createTrailWithThumbnail() {
  const { id: trailId } = await importTrail(
    owner,
    buildEastwardLine(CITY_HALL, 600),
  );
  return {
    trailId,
    thumbnail: await otherUser.call('trailThumbnail', { trailId }),
  };
}

/** Returns the absolute vertices of SVG path data made of `M` and `l` commands. */
function parseVertices(pathData) {
  return pathData
    .split('M')
    .slice(1)
    .flatMap(subpath => {
      const numbers = subpath.match(/-?[\d.]+/g).map(Number);
      let [x, y] = [0, 0];
      return Array.from({ length: numbers.length / 2 }, (_, index) => [
        (x += numbers[index * 2]),
        (y += numbers[index * 2 + 1]),
      ]);
    });
}

test('every layer is drawn and clipped to the image', async () => {
  const { thumbnail } = await createTrailWithThumbnail();
  const { width, height, gaps, ...layers } = thumbnail;
  const isInside = ([x, y]) =>
    x > -5 && x < width + 5 && y > -5 && y < height + 5;
  for (const [name, pathData] of Object.entries(layers)) {
    const vertices = parseVertices(pathData);
    assert.ok(vertices.length > 1 && vertices.every(isInside), name);
  }
});

test('the line is aligned with the streets', async () => {
  const { thumbnail } = await createTrailWithThumbnail();
  const [[startX, startY]] = parseVertices(thumbnail.line);
  assert.ok(
    parseVertices(thumbnail.streets).every(
      ([, y]) => Math.abs(y - startY) <= 1,
    ),
  );
  assert.ok(
    parseVertices(thumbnail.mainRoads).every(
      ([x]) => Math.abs(x - startX) <= 1,
    ),
  );
});

test('a gap is drawn apart from the line, also without a map', async () => {
  const thumbnail = await drawThumbnail(null, [
    [offsetFromHall(0, 0), offsetFromHall(1000, 0)],
    [offsetFromHall(1000, 1000), offsetFromHall(0, 1000)],
  ]);
  const [, gapStart, gapEnd] = parseVertices(thumbnail.line);
  assert.deepEqual(parseVertices(thumbnail.gaps), [gapStart, gapEnd]);
});

test('trimming a trail invalidates its cached thumbnail', async () => {
  const { trailId, thumbnail } = await createTrailWithThumbnail();
  await owner.call('updateTrail', { trailId, trim: { startM: 300, endM: 0 } });
  const trimmed = await otherUser.call('trailThumbnail', { trailId });
  assert.notEqual(trimmed.line, thumbnail.line);
  assert.equal(trimmed.mainRoads, '');
});

test('a cached thumbnail is not served to others once the trail is private', async () => {
  const { trailId } = await createTrailWithThumbnail();
  await owner.call('updateTrail', { trailId, visibility: 'private' });
  const { status } = await otherUser.refusal('trailThumbnail', { trailId });
  assert.equal(status, 404);
});

test('a cached thumbnail is not served once the trail is deleted', async () => {
  const { trailId } = await createTrailWithThumbnail();
  await owner.call('deleteTrail', { trailId });
  const { status } = await owner.refusal('trailThumbnail', { trailId });
  assert.equal(status, 404);
});
