import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureWalk } from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { createCourse, walkRoute } from '../support/guidedWalk.ts';
import { lineOf, START_MS } from '../support/lines.ts';
import { listSeeds, simulateRoute } from '../support/simulatedWalks.ts';

/** 100 m north, then 100 m at `angleDeg` to the right. */
function createCorner(angleDeg) {
  const angle = (angleDeg * Math.PI) / 180;
  return lineOf(
    [0, -100],
    [0, 0],
    [100 * Math.sin(angle), 100 * Math.cos(angle)],
  );
}

const listTurns = (line, route = line) =>
  walkRoute(createCourse(line), route)
    .getAlerts('turn')
    .map(({ turn }) => `${turn.sharpness} ${turn.side}`);

for (const [angleDeg, expected] of [
  [20, []],
  [45, ['slight right']],
  [90, ['plain right']],
  [-90, ['plain left']],
  [-135, ['sharp left']],
]) {
  test(`a bend of ${angleDeg}° gives the cues [${expected}]`, () => {
    assert.deepEqual(listTurns(createCorner(angleDeg)), expected);
  });
}

test('a right turn is a left turn in reverse', () => {
  const line = createCorner(90);
  assert.deepEqual(listTurns(line, line.toReversed()), ['plain left']);
});

test('the far point of an out-and-back line gives one cue to turn around', () => {
  assert.match(listTurns(createCorner(180)).join(), /^round \w+$/);
});

for (const spurLengthM of [8, 14, 35]) {
  test(`a dead-end spur of ${spurLengthM} m gives no cue`, () => {
    const line = lineOf(
      [0, 0],
      [100, 0],
      [100, spurLengthM],
      [100, 0],
      [200, 0],
    );
    assert.deepEqual(createCourse(line).corners, []);
  });
}

test('a corner with a dead-end spur gives the cue for the way through', () => {
  const line = lineOf([0, 0], [100, 0], [100, -20], [100, 100]);
  assert.deepEqual(listTurns(line, lineOf([0, 0], [100, 0], [100, 100])), [
    'plain left',
  ]);
});

test('two corners 15 m apart each get a cue', () => {
  const line = lineOf([0, 0], [100, 0], [100, 15], [200, 15]);
  assert.deepEqual(listTurns(line), ['plain left', 'plain right']);
});

test('a turn is announced about 20 m before its corner', () => {
  const line = createCorner(90);
  const { getAlerts, getWalkedM } = walkRoute(createCourse(line), line);
  assertNear(getWalkedM(getAlerts('turn')[0]), 80, 6);
});

test('GPS drift in a straight recording gives fewer than one false turn in 5 km', () => {
  const corners = listSeeds(20).flatMap(seed => {
    const { fixes } = simulateRoute(lineOf([0, 0], [1000, 0]), {
      seed,
      noise: 'street',
    });
    return createCourse(measureWalk([fixes], START_MS).lines[0]).corners;
  });
  assert.ok(corners.length < 4, `${corners.length} corners in 20 km`);
});
