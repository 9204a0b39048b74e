import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  distanceM,
  lineLengthM,
  measureWalk,
  shapeTrail,
  splitAtGaps,
} from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { at, lineOf, START_MS } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';
import { simulateRoute } from '../support/simulatedWalks.ts';

const createLine = (...offsetsM) => offsetsM.map(eastM => at(eastM, 0));
const listOffsetsM = points =>
  points.map(point => Math.round(distanceM(at(0, 0), point)));

test('a break of more than 40 m between lines is an unchecked gap', () => {
  const getGaps = breakM =>
    shapeTrail([createLine(0, 60), createLine(60 + breakM, 160)], null).gaps;
  assert.deepEqual([getGaps(39), getGaps(41)], [[], [1]]);
});

test('more than 100 m between two points of a line is an unchecked gap', () => {
  const getGaps = apartM =>
    shapeTrail([createLine(0, 60, 60 + apartM)], null).gaps;
  assert.deepEqual([getGaps(99), getGaps(101)], [[], [1]]);
});

test('a break between lines adds no length', () => {
  assert.equal(
    shapeTrail([createLine(0, 60), createLine(500, 570)], null).lengthM,
    130,
  );
});

for (const [lostM, expectedGapCount] of [
  [70, 0],
  [110, 1],
]) {
  test(`a recording that loses its signal for ${lostM} m has ${expectedGapCount} unchecked gaps`, () => {
    const { fixes, truth } = simulateRoute(lineOf([0, 0], [400, 0]), {
      noise: 'open',
    });
    const received = fixes.filter(
      (_, index) =>
        truth[index].alongM < 100 || truth[index].alongM > 100 + lostM,
    );
    const { lines } = measureWalk([received], START_MS);
    assert.equal(shapeTrail(lines, null).gaps.length, expectedGapCount);
  });
}

test('a trim removes its distance from each end', () => {
  const { points, lengthM } = shapeTrail([createLine(0, 80, 160, 240, 320)], {
    startM: 100,
    endM: 50,
  });
  assert.deepEqual(listOffsetsM(points), [100, 160, 240, 270]);
  assert.equal(lengthM, 170);
});

test('a trim that removes a whole line removes its gap', () => {
  const { points, gaps } = shapeTrail(
    [createLine(0, 60), createLine(500, 590)],
    { startM: 70, endM: 0 },
  );
  assert.deepEqual([listOffsetsM(points), gaps], [[510, 590], []]);
});

test('the remainder of a trimmed gap is still unchecked', () => {
  const { gaps } = shapeTrail([createLine(0, 150, 200)], {
    startM: 120,
    endM: 0,
  });
  assert.deepEqual(gaps, [0]);
});

test('overlapping trims leave nothing', () => {
  assert.deepEqual(shapeTrail([createLine(0, 90)], { startM: 50, endM: 50 }), {
    points: [],
    gaps: [],
    lengthM: 0,
  });
});

test('no point of a trimmed end remains', () => {
  const line = createLine(0, 15, 90, 95, 170, 260, 300);
  assertProperty(
    fc.property(fc.nat(140), fc.nat(140), (startM, endM) => {
      const { points } = shapeTrail([line], { startM, endM });
      assert.ok(
        listOffsetsM(points).every(
          eastM => eastM >= startM && eastM <= 300 - endM,
        ),
      );
      assertNear(lineLengthM(points), 300 - startM - endM, 0.01);
    }),
  );
});

test('splitAtGaps returns the checked parts', () => {
  const parts = splitAtGaps(createLine(0, 50, 200, 400, 450), [1, 2]);
  assert.deepEqual(parts.map(listOffsetsM), [[0, 50], [200], [400, 450]]);
});
