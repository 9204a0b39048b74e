import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  blockingReachM,
  CITY_GRADES,
  explainFit,
  MOBILITY_PROFILES,
  PIN_CATEGORIES,
  SLOPES,
  TRAIL_ORIGINS,
  trailReachM,
  verdictFor,
} from '@evenway/core';
import { at, pinAt } from '../support/lines.ts';
import { assertProperty } from '../support/properties.ts';

const PRECEDENCE = ['blocked', 'unknown', 'caution', 'suits'];

const NO_EVIDENCE = {
  origin: 'recorded',
  cityGrade: null,
  slope: null,
  taggedStepFree: false,
  gapCount: 0,
  openPinCount: 0,
  blockingPinCount: 0,
  stepsCount: 0,
  cityWarningCount: 0,
  completionCount: 0,
};
const STEP_FREE = { ...NO_EVIDENCE, taggedStepFree: true };
const CITY_GOOD = { ...STEP_FREE, origin: 'city', cityGrade: 'good' };
const CITY_FAIR = { ...NO_EVIDENCE, origin: 'city', cityGrade: 'fair' };
const BLOCKING_PIN = { openPinCount: 1, blockingPinCount: 1 };

const SOURCES = {
  pins: [],
  surveyedAt: '2021-02-22T00:00:00.000Z',
  warningsSurveyedAt: '2021-03-01T00:00:00.000Z',
  mappedAt: '2021-08-01T00:00:00.000Z',
  madeAt: '2026-11-05T00:00:00.000Z',
  lastCompletedAt: '2027-01-03T09:30:00.000Z',
};

// The verdict for a wheelchair or pram, then for the other profiles if it differs.
const VERDICT_CASES = [
  ['a good city grade', CITY_GOOD, 'suits'],
  ['the step-free tag on a recording', STEP_FREE, 'suits'],
  ['three completions', { completionCount: 3 }, 'suits'],
  [
    'three completions of an import',
    { origin: 'imported', completionCount: 3 },
    'suits',
  ],
  ['a gentle slope', { ...CITY_GOOD, slope: 'gentle' }, 'suits'],

  ['no evidence', {}, 'unknown'],
  ['two completions', { completionCount: 2 }, 'unknown'],
  [
    'the step-free tag on an import',
    { ...STEP_FREE, origin: 'imported' },
    'unknown',
  ],
  [
    'a flat city line without a grade',
    { origin: 'city', slope: 'flat' },
    'unknown',
  ],
  ['an open pin and no evidence', { openPinCount: 1 }, 'unknown'],

  ['a fair city grade', CITY_FAIR, 'caution'],
  [
    'a fair grade and many completions',
    { ...CITY_FAIR, completionCount: 9 },
    'caution',
  ],
  ['a pin that does not block', { ...CITY_GOOD, openPinCount: 1 }, 'caution'],
  [
    'mapped steps on a good city line',
    { ...CITY_GOOD, stepsCount: 1 },
    'caution',
  ],
  ['a city warning', { ...CITY_GOOD, cityWarningCount: 1 }, 'caution'],
  ['a steep slope', { ...CITY_GOOD, slope: 'steep' }, 'caution'],
  ['a very steep slope', { ...CITY_GOOD, slope: 'verySteep' }, 'caution'],
  ['an unchecked gap', { ...STEP_FREE, gapCount: 1 }, 'caution'],

  [
    'a blocking pin on a good city line',
    { ...CITY_GOOD, ...BLOCKING_PIN },
    'blocked',
    'caution',
  ],
  [
    'a blocking pin and many completions',
    { ...BLOCKING_PIN, completionCount: 9 },
    'blocked',
    'caution',
  ],
  ['a blocking pin and no evidence', BLOCKING_PIN, 'blocked', 'unknown'],
  [
    'mapped steps on a fair city line',
    { ...CITY_FAIR, stepsCount: 1 },
    'blocked',
    'caution',
  ],
  [
    'mapped steps on a step-free recording',
    { ...STEP_FREE, stepsCount: 1 },
    'blocked',
    'caution',
  ],
];

for (const [name, fields, onWheels, onFoot = onWheels] of VERDICT_CASES) {
  test(`${name}: ${onWheels} on wheels, ${onFoot} on foot`, () => {
    const verdicts = ['wheelchair', 'pram', 'walker', 'general'].map(profile =>
      verdictFor(profile, { ...NO_EVIDENCE, ...fields }),
    );
    assert.deepEqual(verdicts, [onWheels, onWheels, onFoot, onFoot]);
  });
}

test('only step and no-ramp pins can block', () => {
  const blocking = PIN_CATEGORIES.filter(
    category => blockingReachM({ category, accuracyM: 5 }) !== null,
  );
  assert.deepEqual(blocking, ['step', 'noRamp']);
});

test('a pin blocks within 10 m, or within its accuracy if that is worse', () => {
  const distancesM = [null, 3, 10, 18].map(accuracyM =>
    blockingReachM({ category: 'step', accuracyM }),
  );
  assert.deepEqual(distancesM, [10, 10, 10, 18]);
});

test('a pin is on a trail within 25 m, and wherever it blocks', () => {
  assert.equal(trailReachM({ category: 'obstacle', accuracyM: 60 }), 25);
  assert.equal(trailReachM({ category: 'step', accuracyM: 5 }), 25);
  assert.equal(trailReachM({ category: 'step', accuracyM: 60 }), 60);
});

const getReasons = (evidence, sources = {}) =>
  explainFit(
    'wheelchair',
    { ...NO_EVIDENCE, ...evidence },
    { ...SOURCES, ...sources },
  ).reasons;

for (const [kind, evidence, source, date] of [
  ['cityGood', CITY_GOOD, 'city', SOURCES.surveyedAt],
  ['cityFair', CITY_FAIR, 'city', SOURCES.surveyedAt],
  ['steepSlope', { slope: 'steep' }, 'city', SOURCES.surveyedAt],
  ['cityWarning', { cityWarningCount: 1 }, 'city', SOURCES.warningsSurveyedAt],
  ['mappedSteps', { stepsCount: 1 }, 'map', SOURCES.mappedAt],
  ['makerStepFree', STEP_FREE, 'maker', SOURCES.madeAt],
  [
    'importedStepFree',
    { ...STEP_FREE, origin: 'imported' },
    'maker',
    SOURCES.madeAt,
  ],
  ['uncheckedGap', { gapCount: 1 }, 'maker', SOURCES.madeAt],
]) {
  test(`the ${kind} reason has its source and date`, () => {
    const reason = getReasons(evidence).find(each => each.kind === kind);
    assert.deepEqual([reason.source, reason.at], [source, date]);
  });
}

test('each pin is a reason dated by its last confirm, blocking pins first', () => {
  const lastConfirmedAt = '2027-01-07T00:00:00.000Z';
  const obstacle = pinAt('a', at(0, 0), { category: 'obstacle' });
  const step = pinAt('b', at(0, 0), { lastConfirmedAt });
  const reasons = getReasons(
    { ...CITY_GOOD, openPinCount: 2, blockingPinCount: 1 },
    {
      pins: [
        { pin: obstacle, blocking: false },
        { pin: step, blocking: true },
      ],
    },
  );
  assert.deepEqual(
    reasons.map(reason => [reason.pinId, reason.effect, reason.at]),
    [
      ['b', 'blocked', lastConfirmedAt],
      ['a', 'caution', obstacle.lastConfirmedAt],
      [undefined, 'suits', SOURCES.surveyedAt],
    ],
  );
});

test('a trail that is not known still lists its hazards', () => {
  assert.deepEqual(
    getReasons({ gapCount: 1, cityWarningCount: 1 }).map(({ kind }) => kind),
    ['noEvidence', 'cityWarning', 'uncheckedGap'],
  );
});

test('completions by fewer than three people are not disclosed', () => {
  assert.deepEqual(
    getReasons({ ...CITY_GOOD, completionCount: 2 }),
    getReasons(CITY_GOOD),
  );
});

test('completions disclose their count and month, but not the day', () => {
  const [{ count, at: date }] = getReasons({ completionCount: 4 });
  assert.deepEqual([count, date], [4, '2027-01-15T00:00:00.000Z']);
});

const anyProfile = fc.constantFrom(...MOBILITY_PROFILES);
// Mostly zero, or almost no generated trail would suit anyone.
const anyCount = fc.constantFrom(0, 0, 0, 0, 1, 3);
const anyEvidence = fc
  .record({
    origin: fc.constantFrom(...TRAIL_ORIGINS),
    cityGrade: fc.constantFrom(null, ...CITY_GRADES),
    slope: fc.constantFrom(null, ...SLOPES),
    taggedStepFree: fc.boolean(),
    gapCount: anyCount,
    openPinCount: anyCount,
    blockingPinCount: anyCount,
    stepsCount: anyCount,
    cityWarningCount: anyCount,
    completionCount: fc.nat(5),
  })
  .map(evidence => ({
    ...evidence,
    openPinCount: evidence.openPinCount + evidence.blockingPinCount,
  }));

const listAddedHazards = evidence => [
  { openPinCount: evidence.openPinCount + 1 },
  {
    openPinCount: evidence.openPinCount + 1,
    blockingPinCount: evidence.blockingPinCount + 1,
  },
  { stepsCount: evidence.stepsCount + 1 },
  { cityWarningCount: evidence.cityWarningCount + 1 },
  { gapCount: evidence.gapCount + 1 },
  { slope: 'verySteep' },
];

test('adding a hazard never improves a verdict', () => {
  assertProperty(
    fc.property(anyProfile, anyEvidence, (profile, evidence) => {
      const getRank = hazard =>
        PRECEDENCE.indexOf(verdictFor(profile, { ...evidence, ...hazard }));
      return listAddedHazards(evidence).every(
        hazard => getRank(hazard) <= getRank({}),
      );
    }),
    2000,
  );
});

// The database's `has_hazard` index relies on this.
test('a trail with any hazard never suits', () => {
  assertProperty(
    fc.property(anyProfile, anyEvidence, (profile, evidence) =>
      listAddedHazards(evidence).every(
        hazard => verdictFor(profile, { ...evidence, ...hazard }) !== 'suits',
      ),
    ),
    2000,
  );
});

test('without positive evidence a trail is blocked or not known, for every profile', () => {
  assertProperty(
    fc.property(anyProfile, anyEvidence, (profile, evidence) => {
      const verdict = verdictFor(profile, {
        ...evidence,
        cityGrade: null,
        taggedStepFree:
          evidence.taggedStepFree && evidence.origin !== 'recorded',
        completionCount: Math.min(2, evidence.completionCount),
      });
      return verdict === 'blocked' || verdict === 'unknown';
    }),
    2000,
  );
});

test('the first reason supports the verdict that the card shows', () => {
  assertProperty(
    fc.property(anyProfile, anyEvidence, (profile, evidence) => {
      const pins = Array.from(
        { length: evidence.openPinCount },
        (_, index) => ({
          pin: pinAt(String(index), at(0, 0)),
          blocking: index < evidence.blockingPinCount,
        }),
      );
      const { verdict, reasons } = explainFit(profile, evidence, {
        ...SOURCES,
        pins,
      });
      const expected = verdictFor(profile, evidence);
      assert.deepEqual([verdict, reasons[0].effect], [expected, expected]);
    }),
  );
});
