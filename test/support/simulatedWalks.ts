import { lineLengthM, type Fix, type LatLng } from '@evenway/core';
import { simulateWalk, type WalkPlan } from '../../dev/walker/index.ts';
import { at, lineOf, START_MS, zigzag } from './lines.ts';

/** A noiseless walk from `START_MS`, unless `plan` says otherwise. */
export const simulateRoute = (route: LatLng[], plan: Partial<WalkPlan> = {}) =>
  simulateWalk(route, { seed: 1, noise: 'none', startMs: START_MS, ...plan });

export const createFix = (
  second: number,
  eastM: number,
  northM = 0,
  accuracyM = 5,
): Fix => ({
  ...at(eastM, northM),
  accuracyM,
  timeMs: START_MS + second * 1000,
});

/** Consecutive seeds. Set `FIRST_SEED` to repeat the simulations on other ones. */
export function listSeeds(count: number) {
  const firstSeed = Number(process.env.FIRST_SEED ?? 1);
  return Array.from({ length: count }, (_, index) => firstSeed + index);
}

export function getMedian(values: number[]) {
  return values.toSorted((first, second) => first - second)[values.length >> 1];
}

const STRAIGHT = lineOf([0, 0], [300, 0]);
const RAMP = zigzag(10, 20, 2);

const simulateStreet = (route: LatLng[], plan: Partial<WalkPlan>) =>
  simulateRoute(route, { noise: 'street', ...plan }).fixes;

/** Walks with street noise, and how far the median of each may lie from its true distance. */
export const DISTANCE_CASES = [
  {
    name: '300 m',
    expectedM: 300,
    toleranceM: 300 * 0.05,
    simulate: (seed: number) => simulateStreet(STRAIGHT, { seed }),
  },
  {
    name: '300 m with a five-minute rest',
    expectedM: 300,
    toleranceM: 300 * 0.05,
    simulate: (seed: number) =>
      simulateStreet(STRAIGHT, { seed, rests: [{ atM: 150, seconds: 300 }] }),
  },
  {
    name: '300 m at 0.3 m/s',
    expectedM: 300,
    toleranceM: 300 * 0.1,
    simulate: (seed: number) =>
      simulateStreet(STRAIGHT, { seed, speedMps: 0.3 }),
  },
  {
    name: '300 m after a cached first fix 500 m away',
    expectedM: 300,
    toleranceM: 300 * 0.05,
    simulate: (seed: number) => [
      createFix(0, 0, 500),
      ...simulateStreet(STRAIGHT, { seed, startMs: START_MS + 1000 }),
    ],
  },
  {
    name: 'a zigzag ramp with 20 m runs',
    expectedM: lineLengthM(RAMP),
    toleranceM: lineLengthM(RAMP) * 0.06,
    simulate: (seed: number) => simulateStreet(RAMP, { seed }),
  },
  {
    name: 'ten minutes standing still',
    expectedM: 0,
    toleranceM: 15,
    simulate: (seed: number) =>
      simulateStreet([at(0, 0)], { seed, rests: [{ atM: 0, seconds: 600 }] }),
  },
];
