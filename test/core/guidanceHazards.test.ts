import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noteOwnPin, turnBack } from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { createCourse, replayFixes, walkRoute } from '../support/guidedWalk.ts';
import { createLandmark } from '../support/landmarks.ts';
import { at, lineOf, pinAt, zigzag } from '../support/lines.ts';
import {
  createFix,
  listSeeds,
  simulateRoute,
} from '../support/simulatedWalks.ts';

const STRAIGHT = lineOf([0, 0], [400, 0]);
const OUT_AND_BACK = lineOf([0, 0], [400, 0], [0, 0]);
const PIN = pinAt('a', at(200, 2));
const COURSE = createCourse(STRAIGHT, { pins: [PIN] });

/** Asserts how far the walker had come at each alert of `kind`, to within 8 m. */
function assertAlertsAt(walk, kind, expectedM) {
  const actualM = walk.getAlerts(kind).map(walk.getWalkedM);
  assert.equal(
    actualM.length,
    expectedM.length,
    `${kind} alerts at [${actualM}] m`,
  );
  actualM.forEach((atM, index) => assertNear(atM, expectedM[index], 8));
}

test('a pin is announced once, about 50 m before it, with its distance', () => {
  const walk = walkRoute(COURSE, STRAIGHT);
  assertAlertsAt(walk, 'hazard', [150]);
  assertNear(walk.getAlerts('hazard')[0].distanceM, 50, 5);
});

test('a pin is announced again after the walker retreats from it and returns', () => {
  const walk = walkRoute(COURSE, lineOf([100, 0], [160, 0], [80, 0], [220, 0]));
  assertAlertsAt(walk, 'hazard', [50, 210]);
});

test('a pin is still announced after a fix dated an hour ahead', () => {
  const { fixes } = simulateRoute(STRAIGHT);
  fixes[20].timeMs += 3_600_000;
  assert.equal(replayFixes(COURSE, fixes).getAlerts('hazard').length, 1);
});

for (const pinEastM of [115, 130, 160]) {
  test(`a pin ${pinEastM - 100} m beyond a skipped spur is announced 20 m early or more`, () => {
    const line = lineOf([0, 0], [100, 0], [100, 35], [100, 0], [400, 0]);
    const course = createCourse(line, { pins: [pinAt('a', at(pinEastM, 0))] });
    const { getAlerts, getWalkedM } = walkRoute(course, STRAIGHT);
    const noticesM = getAlerts('hazard').map(
      alert => pinEastM - getWalkedM(alert),
    );
    assert.ok(noticesM[0] >= 20, `notice of [${noticesM}] m`);
  });
}

test('the view counts down to the next hazard and drops it once passed', () => {
  const getNextHazard = eastM =>
    walkRoute(COURSE, lineOf([0, 0], [eastM, 0])).lastView.nextHazard;
  assertNear(getNextHazard(80).distanceM, 120, 8);
  assert.equal(getNextHazard(215), null);
});

test('mapped steps, city warnings and gaps are announced, and amenities are not', () => {
  const course = createCourse(lineOf([0, 0], [290, 0], [400, 0]), {
    gaps: [1],
    landmarks: [
      createLandmark('1', 'steps', lineOf([80, 0], [110, 0])),
      createLandmark('2', 'bench', [at(150, 5)]),
      createLandmark('3', 'cityObstacle', [at(200, 5)]),
    ],
  });
  const walk = walkRoute(course, STRAIGHT);
  assert.deepEqual(
    walk.getAlerts('hazard').map(({ hazard }) => hazard.kind),
    ['steps', 'cityObstacle', 'gap'],
  );
  assertAlertsAt(walk, 'hazard', [30, 150, 240]);
});

test('in reverse, a flight of steps is announced before its other end', () => {
  const landmarks = [createLandmark('1', 'steps', lineOf([100, 0], [160, 0]))];
  const walk = walkRoute(
    createCourse(STRAIGHT, { landmarks }),
    STRAIGHT.toReversed(),
  );
  assertAlertsAt(walk, 'hazard', [190]);
});

test('a resolved pin is not announced', () => {
  const course = createCourse(STRAIGHT, {
    pins: [{ ...PIN, status: 'resolved' }],
  });
  assertAlertsAt(walkRoute(course, STRAIGHT), 'hazard', []);
});

test('a pin 60 m from the line is announced only if its accuracy could put it on the line', () => {
  const walkPast = accuracyM =>
    walkRoute(
      createCourse(STRAIGHT, {
        pins: [pinAt('a', at(200, 60), { accuracyM })],
      }),
      STRAIGHT,
    );
  assertAlertsAt(walkPast(5), 'hazard', []);
  assertAlertsAt(walkPast(70), 'hazard', [150]);
});

test('a hazard near the start is announced on the first fix', () => {
  const course = createCourse(STRAIGHT, { pins: [pinAt('a', at(18, 0))] });
  assert.equal(
    replayFixes(course, [createFix(0, 0)]).getAlerts('hazard').length,
    1,
  );
});

for (const [name, route] of [
  ['toward the last point', lineOf([220, 0], [400, 0])],
  ['toward the first point', lineOf([160, 0], [0, 0])],
]) {
  test(`a hazard behind someone who joins midway ${name} is not announced`, () => {
    assertAlertsAt(walkRoute(COURSE, route), 'hazard', []);
  });
}

test('a hazard 30 m into a loop taken in reverse is announced 20 m early', () => {
  const loop = lineOf([0, 0], [150, 0], [150, 150], [0, 150], [0, 0]);
  const course = createCourse(loop, { pins: [pinAt('a', at(0, 30))] });
  assertAlertsAt(walkRoute(course, loop.toReversed()), 'hazard', [2]);
});

test('a rest at the warning distance does not repeat the alert', () => {
  for (const seed of listSeeds(10)) {
    const plan = { seed, noise: 'street', rests: [{ atM: 150, seconds: 600 }] };
    assert.equal(
      walkRoute(COURSE, STRAIGHT, plan).getAlerts('hazard').length,
      1,
    );
  }
});

test('a pin on an out-and-back line is announced on both legs', () => {
  const walk = walkRoute(
    createCourse(OUT_AND_BACK, { pins: [PIN] }),
    OUT_AND_BACK,
  );
  assertAlertsAt(walk, 'hazard', [150, 550]);
});

test('an alert is not repeated when the match moves to the other leg of an out-and-back line', () => {
  const course = createCourse(OUT_AND_BACK, { pins: [PIN] });
  const { state } = walkRoute(course, lineOf([0, 0], [170, 0]));
  const guesses = state.guesses.map(guess =>
    guess.direction > 0 ? { ...guess, cost: guess.cost + 10 } : guess,
  );
  const walk = walkRoute(course, lineOf([170, 0], [300, 0]), {
    state: { ...state, guesses },
  });
  assert.equal(walk.lastView.reversed, true);
  assertAlertsAt(walk, 'hazard', []);
});

test('a passed pin is announced again after Turn back', () => {
  const { state } = walkRoute(COURSE, lineOf([0, 0], [280, 0]));
  const walk = walkRoute(COURSE, lineOf([280, 0], [0, 0]), {
    state: turnBack(COURSE, state),
  });
  assertAlertsAt(walk, 'hazard', [30]);
});

test('on a ramp, a pin is announced before the first run that its GPS error could put it on', () => {
  const line = [at(-100, 0), ...zigzag(5, 40, 5)];
  // The obstacle is on the first run, 120 m along; its pin lies on the second.
  const walk = walkRoute(
    createCourse(line, { pins: [pinAt('a', at(20, 5))] }),
    line,
  );
  assertAlertsAt(walk, 'hazard', [70]);
});

test('a pin dropped ahead during the walk is announced at the warning distance', () => {
  const { state } = walkRoute(createCourse(STRAIGHT), lineOf([0, 0], [100, 0]));
  assertAlertsAt(
    walkRoute(COURSE, lineOf([100, 0], [400, 0]), { state }),
    'hazard',
    [50],
  );
});

test('a pin dropped 30 m ahead is announced on the next fix, even at rest', () => {
  const { state } = walkRoute(createCourse(STRAIGHT), lineOf([0, 0], [170, 0]));
  assertAlertsAt(walkRoute(COURSE, [at(170, 0)], { state }), 'hazard', [0]);
});

test('a pin dropped behind during the walk raises no alert', () => {
  const { state } = walkRoute(createCourse(STRAIGHT), lineOf([0, 0], [215, 0]));
  assert.deepEqual(
    walkRoute(COURSE, lineOf([215, 0], [300, 0]), { state }).alerts,
    [],
  );
});

test('rebuilding the course with another pin does not repeat an alert', () => {
  const { state } = walkRoute(COURSE, lineOf([0, 0], [170, 0]));
  const course = createCourse(STRAIGHT, {
    pins: [pinAt('b', at(50, 0)), { ...PIN }],
  });
  assertAlertsAt(
    walkRoute(course, lineOf([170, 0], [400, 0]), { state }),
    'hazard',
    [],
  );
});

test('a hazard that came near without signal is announced when the signal returns', () => {
  const { fixes, truth } = simulateRoute(STRAIGHT);
  const lostIndex = truth.findIndex(({ alongM }) => alongM > 80);
  const foundIndex = truth.findIndex(({ alongM }) => alongM > 175);
  const { getAlerts } = replayFixes(
    COURSE,
    fixes.toSpliced(lostIndex, foundIndex - lostIndex),
  );
  assert.deepEqual(
    getAlerts('hazard').map(({ index }) => index),
    [lostIndex],
  );
});

function dropOwnPinAndWalk(line, route) {
  const { state } = walkRoute(createCourse(line), lineOf([0, 0], [195, 0]));
  return walkRoute(createCourse(line, { pins: [PIN] }), route, {
    state: noteOwnPin(state, PIN),
  });
}

test("the walker's own pin is neither announced nor asked about", () => {
  assert.deepEqual(
    dropOwnPinAndWalk(STRAIGHT, lineOf([195, 0], [300, 0])).alerts,
    [],
  );
});

test("the walker's own pin is announced on the return leg", () => {
  const walk = dropOwnPinAndWalk(
    OUT_AND_BACK,
    lineOf([195, 0], [400, 0], [0, 0]),
  );
  assertAlertsAt(walk, 'hazard', [355]);
});

test('"Still there?" is asked just after passing a pin', () => {
  assertAlertsAt(walkRoute(COURSE, STRAIGHT), 'pinPassed', [212]);
});

test('"Still there?" is asked once for a pin passed twice', () => {
  const walk = walkRoute(
    createCourse(OUT_AND_BACK, { pins: [PIN] }),
    OUT_AND_BACK,
  );
  assertAlertsAt(walk, 'pinPassed', [212]);
});

test('"Still there?" is asked on arrival for a pin at the end', () => {
  const course = createCourse(STRAIGHT, { pins: [pinAt('a', at(396, 0))] });
  assertAlertsAt(walkRoute(course, STRAIGHT), 'pinPassed', [392]);
});

test('"Still there?" is not asked about a pin avoided by a detour', () => {
  const route = lineOf(
    [0, 0],
    [160, 0],
    [160, 80],
    [260, 80],
    [260, 0],
    [400, 0],
  );
  assertAlertsAt(walkRoute(COURSE, route), 'pinPassed', []);
});

test('"Still there?" is not asked of someone who turned around before the pin', () => {
  assertAlertsAt(
    walkRoute(COURSE, lineOf([0, 0], [170, 0], [0, 0])),
    'pinPassed',
    [],
  );
});
