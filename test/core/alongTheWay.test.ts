import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alongTheWay } from '@evenway/core';
import { createLandmark } from '../support/landmarks.ts';
import { at, lineOf, pinAt } from '../support/lines.ts';

const STRAIGHT = lineOf([0, 0], [1000, 0]);

const describeWay = contents =>
  alongTheWay({
    points: STRAIGHT,
    gaps: [],
    pins: [],
    landmarks: [],
    ...contents,
  });

const roundRange = ({ fromM, toM }) =>
  [fromM, toM].map(atM => Math.round(atM / 10) * 10);
const listEntries = contents =>
  describeWay(contents).entries.map(entry => [
    entry.kind,
    ...roundRange(entry),
  ]);

test('hazards and amenities are ordered by distance from the start', () => {
  const entries = listEntries({
    pins: [pinAt('a', at(700, 5))],
    landmarks: [
      createLandmark('1', 'toilet', [at(900, 45)]),
      createLandmark('2', 'steps', lineOf([130, 1], [100, 1])),
    ],
  });
  assert.deepEqual(entries, [
    ['steps', 100, 130],
    ['pin', 700, 700],
    ['toilet', 900, 900],
  ]);
});

test('something passed twice is listed twice', () => {
  const entries = listEntries({
    points: lineOf([0, 0], [500, 0], [0, 0]),
    pins: [pinAt('a', at(100, 0))],
  });
  assert.deepEqual(entries, [
    ['pin', 100, 100],
    ['pin', 900, 900],
  ]);
});

test('two approaches less than 50 m apart along the line are one pass', () => {
  const entries = listEntries({
    points: lineOf([0, 0], [128, 0], [70, 100]),
    pins: [pinAt('a', at(100, 0))],
  });
  assert.deepEqual(entries, [['pin', 100, 100]]);
});

test("a pin just before a loop's end is not listed at its start", () => {
  const entries = listEntries({
    points: lineOf([0, 0], [100, 0], [100, 100], [0, 100], [0, 0]),
    pins: [pinAt('a', at(0, 20))],
  });
  assert.deepEqual(entries, [['pin', 380, 380]]);
});

test('consecutive gaps are one entry', () => {
  const entries = listEntries({
    points: lineOf([0, 0], [50, 0], [200, 0], [400, 0], [450, 0]),
    gaps: [1, 2],
  });
  assert.deepEqual(entries, [['gap', 50, 400]]);
});

for (const [benchesM, expected] of [
  [[], [0, 1000]],
  [
    [100, 800],
    [100, 800],
  ],
  [
    [600, 800],
    [0, 600],
  ],
  [
    [100, 300],
    [300, 1000],
  ],
]) {
  test(`the longest stretch without a seat, with benches at [${benchesM}] m`, () => {
    const landmarks = benchesM.map(atM =>
      createLandmark(String(atM), 'bench', [at(atM, 3)]),
    );
    assert.deepEqual(
      roundRange(describeWay({ landmarks }).longestWithoutSeat),
      expected,
    );
  });
}
