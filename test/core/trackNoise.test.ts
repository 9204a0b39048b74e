import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canSaveRecording, measureWalk } from '@evenway/core';
import { assertNear } from '../support/assertNear.ts';
import { lineOf, START_MS } from '../support/lines.ts';
import {
  DISTANCE_CASES,
  getMedian,
  listSeeds,
  simulateRoute,
} from '../support/simulatedWalks.ts';

const SEEDS = listSeeds(100);

for (const { name, expectedM, toleranceM, simulate } of DISTANCE_CASES) {
  test(`median distance with street noise: ${name}`, context => {
    const distancesM = SEEDS.map(
      seed => measureWalk([simulate(seed)], START_MS).distanceM,
    );
    const medianM = getMedian(distancesM);
    context.diagnostic(
      `true ${Math.round(expectedM)} m, median ${medianM} m, range ${Math.min(...distancesM)} to ${Math.max(...distancesM)} m`,
    );
    assertNear(medianM, expectedM, toleranceM);
  });
}

test('drift during a five-minute rest never makes 50 m long enough to save', () => {
  const savedSeeds = SEEDS.filter(seed => {
    const { fixes } = simulateRoute(lineOf([0, 0], [50, 0]), {
      seed,
      noise: 'street',
      rests: [{ atM: 25, seconds: 300 }],
    });
    return canSaveRecording(measureWalk([fixes], START_MS));
  });
  assert.deepEqual(savedSeeds, []);
});
