import assert from 'node:assert/strict';
import { test } from 'node:test';
import { turnBack } from '@evenway/core';
import { createCourse, walkRoute } from '../support/guidedWalk.ts';
import { lineOf } from '../support/lines.ts';

const COURSE = createCourse(lineOf([0, 0], [300, 0]));

const listReturnedFlags = ({ getAlerts }) =>
  getAlerts('arrived').map(({ returned }) => returned);

const TURN_BACK_CASES = [
  { name: 'to the first point', fromM: 0, turnM: 100, toM: 0, expected: true },
  {
    name: 'to the last point, where the walk began,',
    fromM: 300,
    turnM: 200,
    toM: 300,
    expected: true,
  },
  {
    name: 'on to the far end regardless',
    fromM: 0,
    turnM: 100,
    toM: 300,
    expected: false,
  },
];

for (const { name, fromM, turnM, toM, expected } of TURN_BACK_CASES) {
  test(`after Turn back, going ${name} arrives with returned=${expected}`, () => {
    const outbound = walkRoute(COURSE, lineOf([fromM, 0], [turnM, 0]));
    const inbound = walkRoute(COURSE, lineOf([turnM, 0], [toM, 0]), {
      state: turnBack(COURSE, outbound.state),
    });
    assert.deepEqual(listReturnedFlags(inbound), [expected]);
    assert.equal(inbound.lastView.returned, expected);
  });
}

test('completing a loop is an arrival at the end', () => {
  const loop = lineOf([0, 0], [100, 0], [100, 100], [0, 100], [0, 0]);
  assert.deepEqual(listReturnedFlags(walkRoute(createCourse(loop), loop)), [
    false,
  ]);
});

test('moving away from a line not yet reached repeats the way to it', () => {
  const { getAlerts } = walkRoute(COURSE, lineOf([0, 100], [0, 170]));
  const [, repeatedAlert, ...laterAlerts] = getAlerts('approaching');
  assert.ok(Math.abs(repeatedAlert.wayToLine.relativeDeg!) > 135);
  assert.deepEqual(laterAlerts, []);
});
