import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  canSaveRecording,
  distanceM,
  lineLengthM,
  measureWalk,
  startTrack,
  stepTrack,
  trackTotals,
} from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { lineOf, START_MS } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';
import { createFix, simulateRoute } from '../support/simulatedWalks.ts';

const measureSegments = (...segments) => measureWalk(segments, START_MS);

/** One exact fix a second, eastward. */
const createFixes = ({ seconds, fromSecond = 0, fromM = 0, speedMps = 1 }) =>
  Array.from({ length: seconds + 1 }, (_, second) =>
    createFix(fromSecond + second, fromM + second * speedMps),
  );

function listSteps(fixes) {
  let state = startTrack(START_MS);
  return fixes.map(fix => {
    const step = stepTrack(state, fix);
    state = step.state;
    return step;
  });
}

const listOutcomes = (...fixes) =>
  listSteps(fixes).map(({ outcome }) => outcome);

test('a fix with accuracy worse than 30 m is dropped', () => {
  assert.deepEqual(
    listOutcomes(createFix(0, 0, 0, 30), createFix(1, 1, 0, 30.1)),
    ['counted', 'weak'],
  );
});

test('a jump implying more than 3 m/s is dropped', () => {
  assert.deepEqual(
    listOutcomes(createFix(0, 0), createFix(10, 29.9), createFix(20, 60)),
    ['counted', 'counted', 'tooFast'],
  );
});

test('a fix from before the start is dropped', () => {
  assert.deepEqual(listOutcomes(createFix(-60, 0), createFix(0, 0)), [
    'stale',
    'counted',
  ]);
});

test('a repeated or out-of-order fix is dropped', () => {
  assert.deepEqual(
    listOutcomes(createFix(5, 0), createFix(5, 0), createFix(4, 1)),
    ['counted', 'stale', 'stale'],
  );
});

const HOUR_MS = 3_600_000;

for (const [cause, getShiftMs] of Object.entries({
  'one fix dated an hour ahead': index => (index === 20 ? HOUR_MS : 0),
  'a clock set back by an hour': index => (index >= 20 ? -HOUR_MS : 0),
})) {
  test(`${cause} leaves the totals intact`, () => {
    const fixes = createFixes({ seconds: 300, speedMps: 1 }).map(
      (fix, index) => ({ ...fix, timeMs: fix.timeMs + getShiftMs(index) }),
    );
    const { distanceM, durationS } = measureSegments(fixes);
    assertNear(distanceM, 300, 3);
    assertNear(durationS, 300, 3);
  });
}

test('distance is rounded once, not for each fix', () => {
  const fixes = createFixes({ seconds: 500, speedMps: 0.6 });
  assert.equal(measureSegments(fixes).distanceM, 300);
});

test('corners are kept', () => {
  const { fixes } = simulateRoute(lineOf([0, 0], [50, 0], [50, 50], [0, 50]));
  assertNear(measureSegments(fixes).distanceM, 150, 2);
});

test('a walk at 0.15 m/s is not mistaken for a rest', () => {
  const fixes = createFixes({ seconds: 1000, speedMps: 0.15 });
  assert.equal(measureSegments(fixes).distanceM, 150);
});

test('one outlier adds no distance and does not split the line', () => {
  const fixes = createFixes({ seconds: 200 }).with(
    100,
    createFix(100, 100, 400),
  );
  const walk = measureSegments(fixes);
  assert.deepEqual([walk.distanceM, walk.lines.length], [200, 1]);
});

for (const awayM of [100, 500, 2000, 18_000]) {
  test(`a cached first fix ${awayM} m away is neither counted nor drawn`, () => {
    const fixes = createFixes({ seconds: 300, fromSecond: 1 });
    const walk = measureSegments([createFix(0, 0, awayM), ...fixes]);
    assert.equal(walk.distanceM, 300);
    assert.deepEqual(walk.lines, measureSegments(fixes).lines);
  });
}

test('a cached fix that is delivered repeatedly does not block the walk', () => {
  const cached = createFixes({ seconds: 9, fromM: -2000, speedMps: 0 });
  const fixes = createFixes({ seconds: 300, fromSecond: 10 });
  assert.equal(measureSegments([...cached, ...fixes]).distanceM, 300);
});

test('a bus ride between two walks adds no distance', () => {
  const walk = measureSegments([
    ...createFixes({ seconds: 100 }),
    ...createFixes({ seconds: 60, fromSecond: 100, fromM: 100, speedMps: 10 }),
    ...createFixes({ seconds: 400, fromSecond: 160, fromM: 700 }),
  ]);
  assert.deepEqual([walk.distanceM, walk.lines.length], [500, 2]);
});

const BEFORE_BREAK = createFixes({ seconds: 100 });
const AFTER_BREAK = createFixes({ seconds: 50, fromSecond: 400, fromM: 180 });

test('a pause adds no distance', () => {
  assert.equal(measureSegments(BEFORE_BREAK, AFTER_BREAK).distanceM, 150);
});

test('a pause adds no duration', () => {
  assert.equal(measureSegments(BEFORE_BREAK, AFTER_BREAK).durationS, 150);
});

test('no line is drawn across a pause', () => {
  const { lines } = measureSegments(BEFORE_BREAK, AFTER_BREAK);
  assert.deepEqual(lines.map(lineLengthM).map(Math.round), [100, 50]);
});

test('lost signal within a segment counts as a straight line', () => {
  const walk = measureSegments([...BEFORE_BREAK, ...AFTER_BREAK]);
  assert.deepEqual([walk.distanceM, walk.durationS], [230, 450]);
});

test('empty segments measure zero', () => {
  assert.deepEqual(measureSegments([], []), {
    lines: [],
    distanceM: 0,
    durationS: 0,
    pointCount: 0,
  });
});

test('a recording needs 100 m', () => {
  const canSave = seconds =>
    canSaveRecording(measureSegments(createFixes({ seconds })));
  assert.deepEqual([canSave(99), canSave(100)], [false, true]);
});

test('a recording needs 10 fixes that pass the accuracy and speed filters', () => {
  const fixes = Array.from({ length: 9 }, (_, index) =>
    createFix(index * 20, index * 20),
  );
  const canSaveWith = fix => canSaveRecording(measureSegments([...fixes, fix]));
  assert.equal(canSaveWith(createFix(180, 180)), true);
  assert.equal(canSaveWith(createFix(180, 180, 0, 50)), false);
  assert.equal(canSaveWith(createFix(180, 900)), false);
});

test('fixes at rest count toward the 10-point minimum', () => {
  const fixes = createFixes({ seconds: 59, speedMps: 0 });
  assert.equal(measureSegments(fixes).pointCount, 60);
});

// Walking, resting and jumping, with weak, repeated and out-of-order fixes.
const anyStepM = fc.constantFrom(0, 0, 0.5, 1, -1, 2, 2, -8, 15, 200);
const anyFixes = fc
  .array(
    fc.tuple(
      fc.constantFrom(1, 1, 1, 6, 6, 0.2, 0, -2, 45),
      anyStepM,
      anyStepM,
      fc.constantFrom(3, 10, 30, 65),
    ),
    { maxLength: 120, size: 'max' },
  )
  .map(moves => {
    let [second, eastM, northM] = [0, 0, 0];
    return moves.map(([seconds, movedEastM, movedNorthM, accuracyM]) => {
      second += seconds;
      eastM += movedEastM;
      northM += movedNorthM;
      return createFix(second, eastM, northM, accuracyM);
    });
  });

test('the distance is the length of the lines drawn', () => {
  assertProperty(
    fc.property(anyFixes, fixes => {
      const walk = measureSegments(fixes);
      const drawnM = walk.lines.reduce(
        (sum, line) => sum + lineLengthM(line),
        0,
      );
      assertNear(walk.distanceM, drawnM, 0.501);
    }),
  );
});

test('every line has two points or more, all of them accurate fixes', () => {
  assertProperty(
    fc.property(anyFixes, fixes => {
      const isAccurateFix = point =>
        fixes.some(fix => fix.accuracyM <= 30 && distanceM(fix, point) === 0);
      return measureSegments(fixes).lines.every(
        line => line.length >= 2 && line.every(isAccurateFix),
      );
    }),
  );
});

test('the average speed never exceeds 3 m/s', () => {
  assertProperty(
    fc.property(anyFixes, fixes => {
      const walk = measureSegments(fixes);
      return walk.distanceM <= 3 * (walk.durationS + 1);
    }),
  );
});

test('removing the weak and stale fixes leaves the lines unchanged', () => {
  assertProperty(
    fc.property(anyFixes, fixes => {
      const outcomes = listOutcomes(...fixes);
      const usable = fixes.filter(
        (_, index) => !['weak', 'stale'].includes(outcomes[index]),
      );
      assert.deepEqual(
        measureSegments(usable).lines,
        measureSegments(fixes).lines,
      );
    }),
  );
});

test('live totals equal those of the walk uploaded at that moment', () => {
  assertProperty(
    fc.property(anyFixes, fc.nat(), (fixes, position) => {
      fc.pre(fixes.length > 0);
      const index = position % fixes.length;
      // Later steps run first, so a step that mutated its input would fail here.
      const live = listSteps(fixes).map(({ state }) => trackTotals(state));
      const uploaded = measureSegments(fixes.slice(0, index + 1));
      assert.deepEqual({ ...live[index], lines: uploaded.lines }, uploaded);
    }),
  );
});

test('the state that each fix is processed against does not grow with the walk', () => {
  const { fixes } = simulateRoute(lineOf([0, 0], [5000, 0]), {
    noise: 'street',
    rests: [{ atM: 2500, seconds: 3600 }],
  });
  const sizes = listSteps(fixes)
    .filter((_, index) => index % 7 === 0)
    .map(({ state }) => JSON.stringify(state).length);
  assert.ok(Math.max(...sizes) < 10_000);
});
