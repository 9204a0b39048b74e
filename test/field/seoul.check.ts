import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  boundsOf,
  distanceM,
  fromLineString,
  landmarkTest,
  padBounds,
  toBbox,
} from '@evenway/core';
import { readFieldJson, startFieldSeoul } from '../support/fieldCity.ts';

const rows = readFieldJson('seoul', 'walkways.json').body;
const { server, user, nearbyReply, listTrailDetails } = await startFieldSeoul();
const details = await listTrailDetails();
const importRecords = await server.sql(
  'SELECT trail_id, row_ids FROM city_trail',
);

const isStepFree = trail => trail.tags.includes('stepFree');
const searchPlaces = async q => (await user.call('places', { q })).places;

function getSourceRows(trail) {
  const record = importRecords.find(({ trail_id }) => trail_id === trail.id);
  return rows.filter(row => record.row_ids.includes(row.COT_CONTS_ID));
}

test('a wheelchair user at City Hall gets ten trails, step-free first, then nearest first', () => {
  const { trails } = nearbyReply;
  assert.equal(trails.length, 10);
  assert.ok(isStepFree(trails[0]));
  assert.deepEqual(
    trails,
    trails.toSorted(
      (a, b) => isStepFree(b) - isStepFree(a) || a.distanceM - b.distanceM,
    ),
  );
});

test('no trail contains a poor row or an obstacle', () => {
  assert.equal(details.length, 30);
  for (const row of details.flatMap(({ trail }) => getSourceRows(trail))) {
    assert.match(row.COT_THEME_SUB_ID, /^[12]$/, row.COT_CONTS_ID);
    assert.doesNotMatch(row.COT_VALUE_01 ?? '', /(^|\|)불량/, row.COT_CONTS_ID);
  }
});

test('every row of a step-free trail is good by both category and text', () => {
  const trails = details.map(({ trail }) => trail).filter(isStepFree);
  for (const row of trails.flatMap(getSourceRows)) {
    assert.equal(row.COT_THEME_SUB_ID, '1', row.COT_CONTS_ID);
    assert.doesNotMatch(row.COT_VALUE_01 ?? '', /(^|\|)보통/, row.COT_CONTS_ID);
  }
});

test('every trail has a distinct name in words, without a grade', () => {
  const names = details.map(({ trail }) => trail.name);
  assert.equal(new Set(names).size, names.length);
  for (const name of names) {
    assert.match(name, /^[가-힣]{2}/);
    assert.doesNotMatch(name, /_|우수|보통|불량/);
  }
});

test('the four ramps to the Cheonggyecheon are warnings', async () => {
  const { trail } = details.find(({ trail }) => trail.name === '청계천');
  const bounds = padBounds(boundsOf(fromLineString(trail.path)), 20);
  const { landmarks } = await user.call('landmarksInView', {
    bbox: toBbox(bounds).join(),
  });
  const ramps = landmarks.filter(
    ({ kind, name }) => kind === 'fairPath' && name === '청계천 진입로',
  );
  assert.equal(ramps.length, 4);
});

test('of the 32 good lines, 7 pass within 10 m of steps and 1 runs along them', async () => {
  const paths = rows
    .filter(row => row.COT_THEME_SUB_ID === '1')
    .map(row => ({
      type: 'LineString',
      coordinates: JSON.parse(row.COT_COORD_DATA || '[]'),
    }))
    .filter(path => path.coordinates.length > 1);
  const counts = { good: paths.length, within10M: 0, along: 0 };
  for (const path of paths) {
    // Read from the database, because replies round outlines to about 1 m.
    const flights = await server.sql(
      `SELECT ST_AsGeoJSON(ST_Transform(shape, 4326))::json AS path
       FROM landmark, ST_Transform(ST_GeomFromGeoJSON($1::json), 3857) line
       WHERE kind = 'steps' AND ST_DWithin(shape, line, map_units(10, line))`,
      [path],
    );
    const findPart = landmarkTest([fromLineString(path)], 'city');
    counts.within10M += Number(flights.length > 0);
    counts.along += Number(
      flights.some(flight => findPart('steps', fromLineString(flight.path))),
    );
  }
  assert.deepEqual(counts, { good: 32, within10M: 7, along: 1 });
});

test('only the trail that runs along steps warns of them', () => {
  const withSteps = details.filter(({ landmarks }) =>
    landmarks.some(({ kind }) => kind === 'steps'),
  );
  assert.deepEqual(
    withSteps.map(({ trail }) => [trail.name, trail.verdict]),
    [['청계천', 'caution']],
  );
});

test("each of the map's flights of steps and toilets is imported once", async () => {
  assert.deepEqual(
    await server.sql(
      `SELECT kind, count(*) FROM landmark WHERE source = 'map' GROUP BY kind ORDER BY kind`,
    ),
    [
      { kind: 'steps', count: 2090 },
      { kind: 'toilet', count: 540 },
    ],
  );
});

for (const [query, lat, lng] of [
  ['광화문', 37.576, 126.977],
  ['광화', 37.576, 126.977],
  ['gwang hwa mun', 37.576, 126.977],
  ['경복궁', 37.578, 126.976],
  ['시청역', 37.565, 126.977],
  ['서울역', 37.555, 126.971],
  ['강남역', 37.498, 127.028],
  ['남산', 37.552, 126.988],
  ['여의도 공원', 37.526, 126.922],
  ['city hall', 37.565, 126.977],
  ['Seoul City Hall', 37.566, 126.978],
  ['seoul station', 37.555, 126.971],
  ['gangnam station', 37.498, 127.028],
  ['namsan', 37.552, 126.988],
  ['yeouido park', 37.526, 126.922],
  ['national museum', 37.524, 126.98],
]) {
  test(`the first result for "${query}" is within 500 m of it`, async () => {
    const [place] = await searchPlaces(query);
    assert.ok(distanceM(place, { lat, lng }) < 500, JSON.stringify(place));
  });
}

test('"Cheonggyecheon" finds the same place as 청계천', async () => {
  const [expected] = await searchPlaces('청계천');
  const [place] = await searchPlaces('Cheonggyecheon');
  assert.deepEqual(place, { ...expected, name: 'Cheonggyecheon' });
});

test('a city trail is found by part of its name', async () => {
  const places = await searchPlaces('노들나루공원보');
  assert.deepEqual(
    places.map(({ name, kind }) => [name, kind]),
    [['노들나루공원 보행로', 'trail']],
  );
});

test('a road that crosses many tiles is one result', async () => {
  for (const road of ['세종대로', '테헤란로', '올림픽대로']) {
    const places = await searchPlaces(road);
    const matches = places.filter(
      ({ name, kind }) => name === road && kind === 'street',
    );
    assert.equal(matches.length, 1, road);
  }
});
