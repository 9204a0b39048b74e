import { distanceM } from '../../geo/index.ts';
import type { Stations } from './stations.ts';

const RETRACE_TOLERANCE_M = 3;
const MIN_SPUR_STATION_COUNT = 2;
export const MAX_SPUR_LENGTH_M = 40;

/** Counts the stations over which the line returns on itself after `tipIndex`. */
function countRetracedStations({ points }: Stations, tipIndex: number): number {
  const maxCount = Math.min(tipIndex, points.length - 1 - tipIndex);
  for (let offset = 1; offset <= maxCount; offset++) {
    const separationM = distanceM(
      points[tipIndex - offset],
      points[tipIndex + offset],
    );
    if (separationM > RETRACE_TOLERANCE_M) {
      return offset - 1;
    }
  }
  return maxCount;
}

/**
 * Returns, for each station, whether it lies on a short dead-end spur.
 * Surveyed lines trace each side exit out and back, which nobody needs to walk.
 */
export function markSpurStations(line: Stations): boolean[] {
  const isOnSpur = line.points.map(() => false);
  line.points.forEach((_, tipIndex) => {
    const count = countRetracedStations(line, tipIndex);
    if (
      count >= MIN_SPUR_STATION_COUNT &&
      count * line.spacingM <= MAX_SPUR_LENGTH_M
    ) {
      isOnSpur.fill(true, tipIndex - count + 1, tipIndex + count + 1);
    }
  });
  return isOnSpur;
}
