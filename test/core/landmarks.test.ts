import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  LANDMARK_KINDS,
  LANDMARK_REACH_M,
  landmarkTest,
  lineLengthM,
  measureLine,
  measureWalk,
  nearestOnLine,
  offsetBy,
  TRAIL_ORIGINS,
} from '@evenway/core';
import fc from 'fast-check';
import { simulateWalk } from '../../dev/walker/index.ts';

const generateNumber = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map(tenths => tenths / 10);
const assertProperty = (...args) =>
  fc.assert(fc.property(...args), { seed: 5, numRuns: 200 });

/** Returns a function from `[x, y]` offsets in metres to points near `lat`, rotated by `angleRad`. */
const createProjection =
  (lat, angleRad) =>
  (...offsets) =>
    offsets.map(([x, y]) =>
      offsetBy(
        { lat, lng: 127 },
        x * Math.cos(angleRad) - y * Math.sin(angleRad),
        x * Math.sin(angleRad) + y * Math.cos(angleRad),
      ),
    );
const projectionArbitrary = fc
  .tuple(generateNumber(-60, 60), generateNumber(0, 7))
  .map(([lat, angleRad]) => createProjection(lat, angleRad));
const originArbitrary = fc.constantFrom(...TRAIL_ORIGINS);
const toPoints = createProjection(37.5, 0);

const hasSteps = (line, origin, flight) =>
  landmarkTest([line], origin)('steps', flight) !== null;

/** The share of 200 noisy recordings of the x axis in which `flight` is detected. */
function measureDetectionRate(flight) {
  const seeds = Array.from({ length: 200 }, (_, seed) => seed);
  const detections = seeds.filter(seed => {
    const { fixes } = simulateWalk(toPoints([-40, 0], [40, 0]), {
      seed,
      noise: 'street',
      startMs: 0,
    });
    const { lines } = measureWalk([fixes], 0);
    return landmarkTest(lines, 'recorded')('steps', flight);
  });
  return detections.length / seeds.length;
}

test('parallel steps of any length and direction are on the line', () => {
  assertProperty(
    projectionArbitrary,
    originArbitrary,
    generateNumber(1, 80),
    generateNumber(-3, 3),
    (project, origin, lengthM, offsetM) => {
      const flight = project([0, offsetM], [lengthM, offsetM]);
      const line = project([-50, 0], [100, 0]);
      return (
        hasSteps(line, origin, flight) &&
        hasSteps(line, origin, flight.toReversed())
      );
    },
  );
});

test('steps that cross the line or branch from it are not on it', () => {
  assertProperty(
    projectionArbitrary,
    originArbitrary,
    generateNumber(-20, 5),
    generateNumber(2, 40),
    generateNumber(-0.6, 0.6),
    (project, origin, startM, lengthM, skew) =>
      !hasSteps(
        project([-50, 0], [50, 0]),
        origin,
        project([0, startM], [skew * lengthM, startM + lengthM]),
      ),
  );
});

test('parallel steps 9 m away or more are not on the line', () => {
  assertProperty(
    projectionArbitrary,
    originArbitrary,
    generateNumber(9, 40),
    (project, origin, offsetM) =>
      !hasSteps(
        project([-50, 0], [50, 0]),
        origin,
        project([0, offsetM], [20, offsetM]),
      ),
  );
});

test('steps are not on a line that ends, turns or reverses before them', () => {
  assertProperty(
    projectionArbitrary,
    originArbitrary,
    fc.constantFrom([], [[0, 50]], [[-50, 0]]),
    generateNumber(6, 60),
    (project, origin, ending, lengthM) =>
      !hasSteps(
        project([-50, 0], [0, 0], ...ending),
        origin,
        project([2, 0], [2 + lengthM, 0]),
      ),
  );
});

test('only the part of a long flight that the line follows is returned', () => {
  const line = toPoints([-50, 0], [30, 0], [30, 50]);
  const part = landmarkTest([line], 'city')(
    'steps',
    toPoints([0, 0], [200, 0]),
  );
  assert.ok(Math.abs(lineLengthM(part) - 30) < 4);
});

test('a 3 m flight is detected in at least 90% of recordings with street noise', () => {
  assert.ok(measureDetectionRate(toPoints([0, 0], [3, 0])) >= 0.9);
});

test('street noise does not put a perpendicular flight on the line', () => {
  assert.equal(measureDetectionRate(toPoints([0, 2], [0, 8])), 0);
});

const findPartOfTrailWithGap = landmarkTest(
  [toPoints([-100, 0], [0, 0]), toPoints([200, 0])],
  'recorded',
);

test('a bench beside an unchecked gap is not on the trail', () => {
  assert.equal(findPartOfTrailWithGap('bench', toPoints([100, 0])), null);
  assert.ok(findPartOfTrailWithGap('bench', toPoints([205, 0])));
});

test('a hazard along an unchecked gap is on the trail', () => {
  assert.ok(findPartOfTrailWithGap('steps', toPoints([90, 0], [110, 0])));
  assert.ok(findPartOfTrailWithGap('cityObstacle', toPoints([100, 0])));
});

test('a point landmark is on the trail exactly when it is within reach', () => {
  const offsetArbitrary = fc.tuple(
    generateNumber(-300, 300),
    generateNumber(-300, 300),
  );
  assertProperty(
    projectionArbitrary,
    fc.constantFrom(...LANDMARK_KINDS.filter(kind => kind !== 'steps')),
    fc.array(offsetArbitrary, { minLength: 2, maxLength: 80, size: 'max' }),
    offsetArbitrary,
    (project, kind, lineOffsets, landmarkOffset) => {
      const line = project(...lineOffsets);
      const [point] = project(landmarkOffset);
      const { awayM } = nearestOnLine(measureLine(line), point);
      fc.pre(Math.abs(awayM - LANDMARK_REACH_M[kind]) > 0.05);
      assert.deepEqual(
        landmarkTest([line], 'city')(kind, [point]),
        awayM <= LANDMARK_REACH_M[kind] ? [point] : null,
      );
    },
  );
});

test("a poor path that continues from the trail's end is a warning at that end", () => {
  const poorPath = toPoints([300, 0], [6, 0]);
  const part = landmarkTest([toPoints([-200, 0], [0, 0])], 'city')(
    'poorPath',
    poorPath,
  );
  assert.ok(lineLengthM(part) <= 4.1);
  assert.deepEqual(part.at(-1), poorPath[1]);
});
