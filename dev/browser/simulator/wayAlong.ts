import {
  distanceM,
  measureLine,
  nearestOnLine,
  OFF_ROUTE_DISTANCE_M,
  sliceLine,
  type LatLng,
} from '@evenway/core';

const AT_END_M = 30;

/**
 * How someone at `from` walks a trail: on from where they stand, or back from
 * its far end. From further off, they jump to its start.
 */
export function wayAlong(
  trail: readonly LatLng[],
  from: LatLng,
): { jumps: boolean; points: readonly LatLng[] } {
  const line = measureLine(trail);
  const { alongM, awayM } = nearestOnLine(line, from);
  const jumps = awayM > OFF_ROUTE_DISTANCE_M;
  if (jumps || distanceM(from, trail[0]) <= AT_END_M) {
    return { jumps, points: trail };
  }
  const points =
    line.lengthM - alongM <= AT_END_M
      ? trail.toReversed()
      : sliceLine(line, alongM, line.lengthM);
  return { jumps, points };
}
