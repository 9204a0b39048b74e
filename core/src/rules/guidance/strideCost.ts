import type { Fix } from '../../contract/walks.ts';
import {
  distanceM,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
} from '../../geo/index.ts';
import type { Direction } from './course.ts';
import type { Stations } from './stations.ts';

const MIN_ERROR_M = 5;
const ERROR_MEMORY_MS = 60_000;
/** What the spacing of stations and the width of a path add to each stride. */
const STRIDE_VARIANCE_M2 = 1;
/** A misfit this small is no evidence, and one wild fix is no more than this much. */
const FREE_MISFIT = 0.3;
export const MAX_MISFIT = 4;
/** Breaks ties, and in the end outweighs any story that leaves the walker behind. */
const PULL_PER_M2 = 1 / 800;
/** A stride round a hairpin covers more line than ground. */
const HURRY_COST = 0.5;
const SPARE_ADVANCE_M = 10;
const MAX_ADVANCE_M = 300;

/** The cost of a stride's ending 0, 1, 2 and so on stations on from here. */
export type StrideJudge = (station: number, direction: Direction) => number[];

function errorM(fix: Fix): number {
  return Math.max(MIN_ERROR_M, fix.accuracyM / 2);
}

export function offsetCost(offsetM: number, fix: Fix): number {
  return offsetM ** 2 / (2 * errorM(fix) ** 2);
}

/**
 * GPS error drifts slowly, so the test of a guess is not how far the fix lies
 * from the line, but how much that offset changed during the stride.
 */
export function judgeStride(line: Stations, from: Fix, to: Fix): StrideJudge {
  const { points, spacingM } = line;
  const lngScale = metresPerDegreeLng(to.lat);
  const movedM = distanceM(from, to);
  const kept = Math.exp((from.timeMs - to.timeMs) / ERROR_MEMORY_MS);
  const variance = errorM(to) ** 2 * (1 - kept ** 2) + STRIDE_VARIANCE_M2;
  const maxStations =
    Math.min(MAX_ADVANCE_M, 1.5 * movedM + SPARE_ADVANCE_M) / spacingM;

  return (station, direction) => {
    const expectedX = kept * (from.lng - points[station].lng) * lngScale;
    const expectedY =
      kept * (from.lat - points[station].lat) * METRES_PER_DEGREE_LAT;
    const room = direction > 0 ? points.length - 1 - station : station;
    const costs: number[] = [];
    for (
      let stations = 0;
      stations <= Math.min(room, maxStations);
      stations++
    ) {
      const point = points[station + stations * direction];
      const x = (to.lng - point.lng) * lngScale;
      const y = (to.lat - point.lat) * METRES_PER_DEGREE_LAT;
      const misfit =
        ((x - expectedX) ** 2 + (y - expectedY) ** 2) / (2 * variance);
      const hurry = Math.max(0, (stations - 1) * spacingM - movedM) / movedM;
      costs.push(
        Math.min(MAX_MISFIT, Math.max(0, misfit - FREE_MISFIT)) +
          hurry * HURRY_COST +
          (x * x + y * y) * PULL_PER_M2,
      );
    }
    return costs;
  };
}
