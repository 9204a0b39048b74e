import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  startGuidance,
  stepGuidance,
  turnBack,
  viewGuidance,
} from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { createCourse, replayFixes, walkRoute } from '../support/guidedWalk.ts';
import { at, lineOf, zigzag } from '../support/lines.ts';
import {
  createFix,
  listSeeds,
  simulateRoute,
} from '../support/simulatedWalks.ts';

/** Progress advances about every 4 m. */
const TOLERANCE_M = 8;

const SQUARE = lineOf([0, 0], [150, 0], [150, 150], [0, 150], [0, 0]);
const LOOP = createCourse(SQUARE);
const STRAIGHT = createCourse(lineOf([0, 0], [600, 0]));
const OUT_AND_BACK = createCourse(lineOf([0, 0], [300, 0], [0, 0]));

test('the distance to the end runs along the line', () => {
  const { lastView } = walkRoute(LOOP, lineOf([0, 0], [100, 0]));
  assertNear(lastView.toEndM, 500, TOLERANCE_M);
});

test('joining midway covers only the part walked', () => {
  const { lastView } = walkRoute(
    STRAIGHT,
    lineOf([200, 80], [200, 0], [350, 0]),
  );
  assertNear(lastView.covered.fromM, 200, TOLERANCE_M);
  assertNear(lastView.covered.toM, 350, TOLERANCE_M);
});

test('joining midway toward the first point makes that point the end', () => {
  const { lastView } = walkRoute(
    STRAIGHT,
    lineOf([200, 80], [200, 0], [150, 0]),
  );
  assert.equal(lastView.reversed, true);
  assertNear(lastView.toEndM, 150, TOLERANCE_M);
});

for (const joinedAtM of [30, 100, 280]) {
  test(`going to the start from ${joinedAtM} m along leaves the whole line to walk`, () => {
    const route = lineOf([joinedAtM, 80], [joinedAtM, 0], [0, 0]);
    for (const seed of listSeeds(10)) {
      const { lastView, getAlerts } = walkRoute(STRAIGHT, route, {
        seed,
        noise: 'open',
      });
      assert.deepEqual(getAlerts('arrived'), []);
      assertNear(lastView.toEndM, 600, 25);
    }
  });
}

test('reaching the start along the line is announced once', () => {
  const route = lineOf([100, 80], [100, 0], [0, 0], [200, 0]);
  assert.equal(walkRoute(STRAIGHT, route).getAlerts('reachedStart').length, 1);
});

test('starting at the last point is a walk in reverse, not an arrival', () => {
  const { views, alerts } = replayFixes(STRAIGHT, [createFix(0, 600)]);
  assert.deepEqual(
    [views[0].reversed, views[0].toEndM, alerts],
    [true, 600, []],
  );
});

test('ten minutes at the start of a loop raise no arrival', () => {
  const arrivals = listSeeds(30).flatMap(seed =>
    walkRoute(LOOP, [at(0, 0)], {
      seed,
      noise: 'street',
      rests: [{ atM: 0, seconds: 600 }],
    }).getAlerts('arrived'),
  );
  assert.deepEqual(arrivals, []);
});

for (const [name, course, route] of [
  ['a straight line', STRAIGHT, lineOf([0, 0], [600, 0])],
  ['a loop', LOOP, SQUARE],
  ['a loop in reverse', LOOP, SQUARE.toReversed()],
  ['an out-and-back line', OUT_AND_BACK, lineOf([0, 0], [300, 0], [0, 0])],
]) {
  test(`arrival is announced once, at the end of ${name}`, () => {
    const { getAlerts, getWalkedM, lastView } = walkRoute(course, route);
    const arrivalsM = getAlerts('arrived').map(getWalkedM);
    assert.equal(arrivalsM.length, 1);
    assertNear(arrivalsM[0], 600, 15);
    assert.deepEqual([lastView.phase, lastView.toEndM], ['arrived', 0]);
  });
}

test('one outlier at the end of the line raises no arrival', () => {
  const { fixes } = simulateRoute(lineOf([0, 0], [200, 0]));
  const { alerts, views } = replayFixes(
    STRAIGHT,
    fixes.with(200, createFix(200, 600)),
  );
  assert.deepEqual(alerts, []);
  assertNear(views[200].toEndM, views[199].toEndM, TOLERANCE_M);
});

test('a cached first fix far along the line is corrected within seconds', () => {
  const { fixes } = simulateRoute(lineOf([0, 0], [100, 0]));
  const { views, alerts } = replayFixes(
    STRAIGHT,
    fixes.with(0, createFix(0, 500)),
  );
  assertNear(views[3].toEndM, 600, TOLERANCE_M);
  assert.deepEqual(alerts, []);
});

test('progress resumes after 200 m without signal', () => {
  const { fixes, truth } = simulateRoute(lineOf([0, 0], [320, 0]));
  const received = fixes.filter(
    (_, index) => truth[index].alongM < 100 || truth[index].alongM > 300,
  );
  assertNear(
    replayFixes(STRAIGHT, received).views.at(-1).toEndM,
    280,
    TOLERANCE_M,
  );
});

test('state restored from JSON stays on the return leg', () => {
  const { state } = walkRoute(OUT_AND_BACK, lineOf([0, 0], [300, 0], [200, 0]));
  const { lastView } = walkRoute(OUT_AND_BACK, lineOf([200, 0], [180, 0]), {
    state: JSON.parse(JSON.stringify(state)),
  });
  assertNear(lastView.toEndM, 180, TOLERANCE_M);
});

for (const [name, course, route, expectedM] of [
  [
    'a loop',
    LOOP,
    lineOf([0, 0], [40, 0], [40, -70], [110, -70], [110, 0], [140, 0]),
    460,
  ],
  [
    'the outward leg',
    OUT_AND_BACK,
    lineOf([0, 0], [100, 0], [100, 70], [200, 70], [200, 0], [230, 0]),
    370,
  ],
  [
    'the return leg',
    OUT_AND_BACK,
    lineOf([0, 0], [300, 0], [200, 0], [200, 70], [100, 70], [100, 0], [70, 0]),
    70,
  ],
]) {
  test(`a detour rejoins ahead on ${name}`, () => {
    assertNear(
      walkRoute(course, route).lastView.toEndM,
      expectedM,
      TOLERANCE_M,
    );
  });
}

for (const [name, course] of [
  ['a straight line', STRAIGHT],
  ['a loop', LOOP],
  ['an out-and-back line', OUT_AND_BACK],
]) {
  const turnBackAt = eastM =>
    turnBack(course, walkRoute(course, lineOf([0, 0], [eastM, 0])).state);

  test(`Turn back at once makes the start the end on ${name}`, () => {
    assertNear(viewGuidance(course, turnBackAt(120)).toEndM, 120, TOLERANCE_M);
  });

  test(`Turn back leads to an arrival at the start of ${name}`, () => {
    const { getAlerts, getWalkedM } = walkRoute(
      course,
      lineOf([40, 0], [0, 0]),
      { state: turnBackAt(40) },
    );
    assertNear(getWalkedM(getAlerts('arrived')[0]), 40, 15);
  });

  test(`someone who continues after Turn back is guided onward on ${name}`, () => {
    const { lastView } = walkRoute(course, lineOf([80, 0], [140, 0]), {
      state: turnBackAt(80),
    });
    assertNear(lastView.toEndM, 460, TOLERANCE_M);
  });
}

test('Turn back before the line is reached changes nothing', () => {
  assert.deepEqual(turnBack(STRAIGHT, startGuidance()), startGuidance());
});

test('turning around without Turn back is detected', () => {
  const { lastView } = walkRoute(STRAIGHT, lineOf([0, 0], [200, 0], [170, 0]));
  assertNear(lastView.toEndM, 170, TOLERANCE_M);
});

test('an out-of-order fix changes nothing', () => {
  const { state } = replayFixes(STRAIGHT, [createFix(10, 0)]);
  assert.equal(stepGuidance(STRAIGHT, state, createFix(9, 20)).state, state);
});

test('stepGuidance does not mutate the state that it is given', () => {
  const { state } = walkRoute(LOOP, lineOf([0, 0], [100, 0]));
  const copy = structuredClone(state);
  walkRoute(LOOP, lineOf([100, 0], [150, 0], [150, 100]), { state });
  assert.deepEqual(state, copy);
});

test('the state that each fix is processed against does not grow with the walk', () => {
  const line = zigzag(60, 60, 20);
  const course = createCourse(line);
  let state = startGuidance();
  simulateRoute(line, { noise: 'street', everyS: 6 }).fixes.forEach(fix => {
    state = stepGuidance(course, state, fix).state;
    assert.ok(JSON.stringify(state).length < 5000);
  });
});
