import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { distanceM } from '@evenway/core';
import fc from 'fast-check';
import { buildEastwardLine, importTrail } from '../support/builders.ts';
import { CITY_HALL } from '../support/cityData.ts';
import {
  createArchiveDirectory,
  mapped,
  offsetFromHall,
  writeTestArchive,
} from '../support/mapArchive.ts';
import { startTestServer } from '../support/testServer.ts';

const archivePath = (await createArchiveDirectory())('places');
const buildPoi = (poiClass, name, eastM, englishName?) =>
  mapped(
    'poi',
    { class: poiClass, name, ...(englishName && { 'name:en': englishName }) },
    offsetFromHall(eastM, 0),
  );
await writeTestArchive(archivePath, [
  buildPoi('school', '새솔빛 학교', 10),
  buildPoi('cafe', '솔빛 다방', 20),
  buildPoi('park', '솔빛공원', 900, 'Pine Light Park'),
  buildPoi('railway', '솔빛', 2000, 'Solbit'),
  buildPoi('town_hall', '청계시청', 600),
  buildPoi('library', 'Branch Library', -500),
  buildPoi('library', 'Branch Library', 4000),
  mapped(
    'transportation_name',
    { class: 'primary', name: '한길대로', 'name:en': 'Hangil-daero' },
    offsetFromHall(-6000, 300),
    offsetFromHall(6000, 900),
  ),
]);
const server = await startTestServer({ env: { TILES_PATH: archivePath } });
after(server.close);
await server.context.streetMap.imported();
const owner = await server.signUp();
const otherUser = await server.signUp();

const searchPlaces = async (q, position = {}, user = owner) =>
  (await user.call('places', { q, ...position })).places;
const searchNames = async (query, user = owner) =>
  (await searchPlaces(query, {}, user)).map(({ name }) => name);

async function createTrail(name, fields = {}, northM = 0) {
  const line = buildEastwardLine(offsetFromHall(0, northM));
  return (await importTrail(owner, line, { name, ...fields })).id;
}

test('an exact match ranks first, then prefixes by prominence, then substrings', async () => {
  assert.deepEqual(await searchNames('솔빛'), [
    '솔빛',
    '솔빛공원',
    '솔빛 다방',
    '새솔빛 학교',
  ]);
});

test('Korean matches when partial, spaced, decomposed or partly typed', async () => {
  const expected = await searchNames('솔빛');
  for (const query of ['솔', ' 솔 빛 ', '솔빛'.normalize('NFD'), '솔ㅂ']) {
    assert.deepEqual(await searchNames(query), expected, query);
  }
});

test('a Korean name matches while its last syllable is incomplete', async () => {
  for (const query of [
    '솔',
    '솔ㅂ',
    '솔비',
    '솔빛',
    '솔빛ㄱ',
    '솔빛고',
    '솔빛공',
    '솔빛공ㅇ',
    '솔빛공워',
  ]) {
    assert.ok((await searchNames(query)).includes('솔빛공원'), query);
  }
  assert.deepEqual(await searchNames('한길댈'), ['한길대로']);
});

test('a different last syllable does not match', async () => {
  assert.deepEqual(await searchNames('솔빛숲'), []);
});

test('English matches in any case, width, spacing or hyphenation', async () => {
  for (const query of ['PINELIGHT', 'ne  lig', 'ｐｉｎｅ']) {
    assert.deepEqual(await searchNames(query), ['Pine Light Park'], query);
  }
  assert.deepEqual(await searchNames('hangil daero'), ['Hangil-daero']);
});

test('English finds a place that has only a Korean name', async () => {
  for (const query of ['cheonggye', 'city hall']) {
    assert.deepEqual(await searchNames(query), ['Cheonggye City Hall'], query);
  }
});

test('a station matches with the suffix that the map omits', async () => {
  assert.deepEqual(await searchNames('솔빛역'), ['솔빛역']);
  assert.deepEqual(await searchNames('solbit station'), ['Solbit Station']);
});

test('a street that crosses several tiles is one result', async () => {
  assert.deepEqual(await searchNames('한길'), ['한길대로']);
});

test('places with the same name are sorted by distance', async () => {
  const position = offsetFromHall(3900, 0);
  const places = await searchPlaces('library', position);
  assert.deepEqual(
    places.map(place => distanceM(place, position) < 200),
    [true, false],
  );
});

test('trails with the same name are sorted by distance', async () => {
  const southId = await createTrail('Twin path');
  const northId = await createTrail('Twin path', {}, 3000);
  const searchIds = async position =>
    (await searchPlaces('twin', position)).map(({ trailId }) => trailId);
  assert.deepEqual(await searchIds(CITY_HALL), [southId, northId]);
  assert.deepEqual(await searchIds(offsetFromHall(0, 2800)), [
    northId,
    southId,
  ]);
});

test("any substring of a trail's name matches it once", async () => {
  const name = 'Banana Bank 바나나 둑길 🍌 long-way round trip';
  const trailId = await createTrail(name);
  const indexArbitrary = fc.nat([...name].length);
  await fc.assert(
    fc.asyncProperty(indexArbitrary, indexArbitrary, async (start, end) => {
      const query = [...name.toUpperCase()].slice(start, end).join('');
      fc.pre(query.trim() !== '');
      const places = await searchPlaces(query);
      assert.equal(places.filter(place => place.trailId === trailId).length, 1);
    }),
    { seed: 2, numRuns: 60 },
  );
});

test('%, _ and a backslash are literal characters', async () => {
  await createTrail('100% level_way');
  assert.deepEqual(await searchNames('%'), ['100% level_way']);
  assert.deepEqual(await searchNames('_'), ['100% level_way']);
  for (const query of ['l_vel', '1%y', '\\', '.*']) {
    assert.deepEqual(await searchNames(query), [], query);
  }
});

test('a private trail matches only for its owner', async () => {
  await createTrail('Secret circuit', { visibility: 'private' });
  assert.deepEqual(await searchNames('circuit'), ['Secret circuit']);
  assert.deepEqual(await searchNames('circuit', otherUser), []);
});

test('a renamed trail matches only by its new name', async () => {
  const trailId = await createTrail('Quarry loop');
  await owner.call('updateTrail', { trailId, name: 'Meadow loop' });
  assert.deepEqual(await searchNames('meadow'), ['Meadow loop']);
  assert.deepEqual(await searchNames('quarry'), []);
});

test('a deleted trail is removed from the search index', async () => {
  const trailId = await createTrail('Harbour wall');
  await owner.call('deleteTrail', { trailId });
  assert.deepEqual(await searchNames('harbour'), []);
  assert.deepEqual(
    await server.sql('SELECT FROM trail_name_part WHERE trail_id = $1', [
      trailId,
    ]),
    [],
  );
});
