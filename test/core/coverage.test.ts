import assert from 'node:assert/strict';
import { test } from 'node:test';
import { coversLine, measureWalk } from '@evenway/core';
import { seededRandom } from '../../dev/walker/index.ts';
import { AWKWARD_LINES, lineOf, START_MS, zigzag } from '../support/lines.ts';
import { listSeeds, simulateRoute } from '../support/simulatedWalks.ts';

const TRAIL = lineOf([0, 0], [400, 0]);

const recordLines = (route, plan = {}) =>
  measureWalk([simulateRoute(route, plan).fixes], START_MS).lines;

for (const [name, createLine] of Object.entries(AWKWARD_LINES)) {
  test(`noisy walks in either direction cover the line: ${name}`, () => {
    const uncoveredSeeds = listSeeds(10).filter(seed => {
      const trail = createLine(seededRandom(seed));
      const route = seed % 2 ? trail : trail.toReversed();
      return !coversLine(recordLines(route, { seed, noise: 'street' }), trail);
    });
    assert.deepEqual(uncoveredSeeds, []);
  });
}

test('a walk that starts and ends beyond the trail covers it', () => {
  const route = lineOf([-200, 100], [0, 0], [400, 0], [500, 300]);
  assert.equal(coversLine(recordLines(route), TRAIL), true);
});

test('a walk that ends where arrival is announced covers the trail', () => {
  assert.equal(coversLine(recordLines(lineOf([0, 0], [385, 0])), TRAIL), true);
});

test('a walk paused and resumed at one position covers the trail', () => {
  const lines = [
    ...recordLines(lineOf([0, 0], [200, 0])),
    ...recordLines(lineOf([202, 0], [400, 0])),
  ];
  assert.equal(coversLine(lines, TRAIL), true);
});

test('turning back 40 m before the end does not cover the trail', () => {
  assert.equal(
    coversLine(recordLines(lineOf([0, 0], [360, 0], [0, 0])), TRAIL),
    false,
  );
});

test('a detour around 20 m of the trail does not cover it', () => {
  const route = lineOf(
    [0, 0],
    [190, 0],
    [190, 60],
    [210, 60],
    [210, 0],
    [400, 0],
  );
  assert.equal(coversLine(recordLines(route), TRAIL), false);
});

test('a parallel street does not cover the trail', () => {
  assert.equal(
    coversLine(recordLines(lineOf([0, 30], [400, 30])), TRAIL),
    false,
  );
});

test('a part passed during a pause is not covered', () => {
  const lines = [
    ...recordLines(lineOf([0, 0], [185, 0])),
    ...recordLines(lineOf([215, 0], [400, 0])),
  ];
  assert.equal(coversLine(lines, TRAIL), false);
});

test('a part passed without signal is not covered', () => {
  const line = lineOf([0, 0], [90, 0], [240, 0], [320, 0], [400, 0]);
  assert.equal(coversLine([line], TRAIL), false);
});

test('the stairs across a zigzag ramp do not cover the ramp', () => {
  assert.equal(
    coversLine(recordLines(lineOf([10, 0], [10, 27])), zigzag(10, 20, 3)),
    false,
  );
});

test('an empty walk covers nothing', () => {
  assert.equal(coversLine([], TRAIL), false);
});
