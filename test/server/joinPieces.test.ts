import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceM, lineLengthM } from '@evenway/core';
import fc from 'fast-check';
import { buildTrails } from '../../server/src/openData/buildTrails.ts';
import { readFeatures } from '../../server/src/openData/geojson/features.ts';
import { findNearEnds } from '../../server/src/openData/junctions.ts';
import { readSeoulRows } from '../../server/src/openData/seoul/rows.ts';
import {
  eastward,
  LAYER_FIELDS,
  seoulRow,
  trailFeature,
} from '../support/cityData.ts';

const row = (id, line, fields) =>
  seoulRow(id, line, { COT_CONTS_NAME: '0', ...fields });
const trailsOf = rows => buildTrails(readSeoulRows(rows)).trails;
const joined = rows => trailsOf(rows).map(trail => trail.rowIds.join('+'));

test('pieces join within 5 m, whichever way they were drawn, under the lowest id', () => {
  const [trail, ...others] = trailsOf([
    row('10', eastward(40, 0)),
    row('9', eastward(44.9, 80)),
    row('11', eastward(120, 80)),
    row('12', eastward(125.1, 200)),
  ]);
  assert.deepEqual(others, []);
  assert.equal(trail.externalId, '9');
  assert.deepEqual(trail.rowIds, ['10', '9', '11']);
  assert.equal(Math.round(lineLengthM(trail.points)), 120);
});

test('grades are not mixed', () => {
  const rows = ['1', '2', null].map((grade, index) =>
    row(String(index), eastward(index * 150, index * 150 + 150), {
      COT_THEME_SUB_ID: grade,
    }),
  );
  assert.deepEqual(joined(rows), ['0', '1', '2']);
});

test('a piece shorter than the reach of a join is never jumped over', () => {
  const around = [row('1', eastward(0, 150)), row('3', eastward(153, 300))];
  const between = grade =>
    row('2', eastward(150, 153), { COT_THEME_SUB_ID: grade });
  assert.deepEqual(joined([...around, between('1')]), ['1+2+3']);
  for (const grade of ['2', '3', null]) {
    assert.deepEqual(joined([...around, between(grade)]), ['1', '3']);
  }
});

test('pieces are not joined across an obstacle point between their ends', () => {
  const joinWithObstacleAt = offset =>
    joined([
      row('1', eastward(0, 150)),
      row('2', [offset], { COT_THEME_SUB_ID: '4' }),
      row('3', eastward(154, 300)),
    ]);
  assert.deepEqual(joinWithObstacleAt([152, 1]), ['1', '3']);
  assert.deepEqual(joinWithObstacleAt([152, 4]), ['1+3']);
});

test('at a fork a trail keeps its name, passes a dead end, or goes straight on', () => {
  const left = [
    [200, 0],
    [200, 200],
  ];
  const fork = (aheadToM, fields?) => [
    row('1', eastward(0, 200), fields),
    row('2', left, fields),
    row('3', eastward(200, aheadToM)),
  ];
  assert.deepEqual(joined(fork(400)), ['1+3', '2']);
  assert.deepEqual(joined(fork(220)), ['1+2']);
  assert.deepEqual(joined(fork(400, { COT_CONTS_NAME: '솔숲길' })), [
    '1+2',
    '3',
  ]);
});

test("a layer's named trails stay apart, and a short connector joins one of them", () => {
  const features = [
    trailFeature(1, eastward(0, 200)),
    trailFeature(2, eastward(200, 230), { Title: '<Null>' }),
    trailFeature(3, eastward(230, 500), { Title: 'Lake Trail' }),
  ];
  const { trails } = buildTrails(
    readFeatures(features, LAYER_FIELDS, () => {}),
  );
  assert.deepEqual(
    trails.map(trail => trail.name),
    ['Mill Trail', 'Lake Trail'],
  );
  assert.equal(trails.flatMap(trail => trail.rowIds).length, 3);
});

test('a ring of pieces becomes one loop', () => {
  const corners = [
    [0, 0],
    [60, 0],
    [60, 60],
    [0, 60],
  ];
  const [loop, ...others] = trailsOf(
    corners.map((corner, index) =>
      row(String(index), [corner, corners[(index + 1) % 4]]),
    ),
  );
  assert.deepEqual(others, []);
  assert.deepEqual(loop.points[0], loop.points.at(-1));
  assert.equal(Math.round(lineLengthM(loop.points)), 240);
});

test("a trail's facts are its worst piece's, and a missing one is not claimed", () => {
  const withPieces = (first, second) =>
    trailsOf([
      row('1', eastward(0, 100), first),
      row('2', eastward(100, 200), second),
    ])[0];
  const steep = {
    COT_VALUE_03: 'PS_CC|',
    COT_UPDATE_DATE: '2020-01-01 09:00:00',
  };
  const unknown = { COT_VALUE_03: null, COT_UPDATE_DATE: null };
  for (const [first, second, facts] of [
    [{}, steep, ['steep', '2020-01-01T00:00:00.000Z']],
    [{}, unknown, [null, null]],
    [steep, unknown, ['steep', null]],
  ]) {
    const { slope, surveyedAt, tags } = withPieces(first, second);
    assert.deepEqual([slope, surveyedAt], facts);
    assert.deepEqual(tags, ['stepFree']);
  }
});

// Ends fall near the crossings of a small grid, so forks, rings and twins abound.
const ordinate = fc
  .tuple(fc.integer({ min: 0, max: 2 }), fc.constantFrom(0, 0, 2, 4))
  .map(([crossing, offM]) => crossing * 70 + offM);
const end = fc.tuple(ordinate, ordinate);
const network = fc
  .array(fc.tuple(end, end, fc.constantFrom('1', '1', '2', '3')), {
    maxLength: 25,
    size: 'max',
  })
  .map(lines =>
    lines.map(([from, to, grade], id) =>
      row(String(id), [from, to], { COT_THEME_SUB_ID: grade }),
    ),
  );

test('the order of the rows changes nothing', () => {
  const twoOrders = network.chain(rows =>
    fc.tuple(
      fc.constant(rows),
      fc.shuffledSubarray(rows, { minLength: rows.length }),
    ),
  );
  fc.assert(
    fc.property(twoOrders, ([rows, shuffled]) => {
      assert.deepEqual(
        buildTrails(readSeoulRows(shuffled)),
        buildTrails(readSeoulRows(rows)),
      );
    }),
    { seed: 2 },
  );
});

test('a trail holds its own pieces, of one grade, and at most 5 m for each join', () => {
  fc.assert(
    fc.property(network, rows => {
      const pieces = readSeoulRows(rows);
      const { trails } = buildTrails(pieces);
      const used = trails.flatMap(trail => trail.rowIds);
      assert.equal(new Set(used).size, used.length);
      assert.equal(
        new Set(trails.map(trail => trail.name)).size,
        trails.length,
      );
      for (const { rowIds, points, grade } of trails) {
        const own = pieces.filter(piece => rowIds.includes(piece.rowId));
        const ownM = own.reduce(
          (sum, piece) => sum + lineLengthM(piece.points),
          0,
        );
        const addedM = lineLengthM(points) - ownM;
        assert.ok(addedM > -0.001 && addedM < 5.001 * (own.length - 1) + 0.001);
        assert.ok(
          grade !== 'good' || own.every(piece => piece.grade === 'good'),
        );
      }
    }),
    { seed: 3 },
  );
});

test('the grid finds the same near ends as brute force, anywhere on Earth', () => {
  const step = fc.integer({ min: -80, max: 80 }).map(steps => steps / 1e6);
  fc.assert(
    fc.property(
      fc.integer({ min: -75, max: 75 }),
      fc.integer({ min: -179, max: 179 }),
      fc.array(fc.tuple(step, step), { minLength: 12, maxLength: 12 }),
      (lat, lng, offsets) => {
        const ends = offsets.map(([north, east]) => ({
          lat: lat + north,
          lng: lng + east,
        }));
        findNearEnds(ends).forEach((near, index) => {
          const expected = [...ends.keys()].filter(
            other =>
              other !== index && distanceM(ends[index], ends[other]) <= 5,
          );
          assert.deepEqual(new Set(near), new Set(expected));
        });
      },
    ),
    { seed: 4 },
  );
});
