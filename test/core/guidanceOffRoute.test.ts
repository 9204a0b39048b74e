import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertNear } from '../support/assertNear.ts';
import { createCourse, replayFixes, walkRoute } from '../support/guidedWalk.ts';
import { lineOf } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';
import { createFix } from '../support/simulatedWalks.ts';

const COURSE = createCourse(lineOf([0, 0], [600, 0]));

/** Joins the line at second 0. Each position is `[second, awayM, accuracyM]`. */
const replayPositions = (...positions) =>
  replayFixes(COURSE, [
    createFix(0, 100),
    ...positions.map(([second, awayM, accuracyM]) =>
      createFix(second, 100, awayM, accuracyM),
    ),
  ]);

const listPhases = ({ views }) => views.slice(1).map(({ phase }) => phase);
const listKinds = ({ alerts }) => alerts.map(({ kind }) => kind);

test('off route begins after 20 s beyond 40 m', () => {
  const replay = replayPositions([60, 40.2], [79.9, 40.2], [80, 40.2]);
  assert.deepEqual(listPhases(replay), ['onRoute', 'onRoute', 'offRoute']);
  assert.deepEqual(listKinds(replay), ['offRoute']);
});

test('within 40 m of any part of the line is never off route', () => {
  assertProperty(
    fc.property(fc.nat(6000), decimetres => {
      const eastM = decimetres / 10;
      const { getAlerts } = replayFixes(COURSE, [
        createFix(0, eastM),
        createFix(60, eastM, 39.9),
        createFix(600, eastM, 39.9),
      ]);
      assert.deepEqual(getAlerts('offRoute'), []);
    }),
  );
});

test('one fix within 40 m restarts the 20 s', () => {
  const replay = replayPositions([60, 45], [75, 39], [76, 45], [95, 45]);
  assert.deepEqual(listKinds(replay), []);
});

test('the off-route phase ends at the first fix within 40 m', () => {
  const replay = replayPositions([60, 45], [80, 45], [85, 39]);
  assert.deepEqual(listPhases(replay), ['onRoute', 'offRoute', 'onRoute']);
});

test('inaccurate fixes raise no off-route alert', () => {
  assert.deepEqual(listKinds(replayPositions([60, 90, 65], [120, 90, 65])), []);
});

test('crossing the 40 m limit repeatedly raises one alert', () => {
  const route = lineOf(
    [0, 0],
    [50, 55],
    [100, 33],
    [150, 55],
    [200, 33],
    [250, 55],
  );
  assert.deepEqual(listKinds(walkRoute(COURSE, route)), ['offRoute']);
});

test('each departure and each return is announced once', () => {
  const route = lineOf([0, 0], [50, 70], [100, 0], [150, 70], [200, 0]);
  assert.deepEqual(listKinds(walkRoute(COURSE, route)), [
    'offRoute',
    'backOnRoute',
    'offRoute',
    'backOnRoute',
  ]);
});

test('before the line is reached, the view gives the way to it', () => {
  const { lastView } = walkRoute(COURSE, lineOf([300, 200], [300, 120]));
  assert.equal(lastView.phase, 'approaching');
  assert.equal(lastView.wayToLine.distanceM, 120);
  assertNear(lastView.wayToLine.bearingDeg, 180, 3);
});

for (const [side, northM, expectedDeg] of [
  ['right', 60, 90],
  ['left', -60, -90],
]) {
  test(`the way back is relative to the walker's heading: ${side}`, () => {
    const { lastView } = walkRoute(
      COURSE,
      lineOf([0, 0], [0, northM], [50, northM]),
    );
    assertNear(lastView.wayToLine.relativeDeg, expectedDeg, 3);
  });
}

test('the off-route alert carries the way back', () => {
  const [{ wayToLine }] = walkRoute(
    COURSE,
    lineOf([100, 0], [100, 80]),
  ).getAlerts('offRoute');
  assertNear(wayToLine.distanceM, 40 + 20 * 0.67, 1.5);
  assertNear(Math.abs(wayToLine.relativeDeg), 180, 3);
});

test('after a rest the heading is unknown', () => {
  const { lastView } = walkRoute(COURSE, lineOf([100, 0], [100, 80]), {
    rests: [{ atM: Infinity, seconds: 30 }],
  });
  assert.equal(lastView.wayToLine.relativeDeg, null);
});

test('leaving the line after arrival is not off route', () => {
  const route = lineOf([400, 0], [600, 0], [700, 100]);
  assert.deepEqual(listKinds(walkRoute(COURSE, route)), ['arrived']);
});
