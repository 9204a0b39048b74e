import type { LandmarkKind, TrailOrigin } from '../../contract/vocabulary.ts';
import {
  measureLine,
  pointAlong,
  sliceLine,
  type LatLng,
} from '../../geo/index.ts';
import { hopFinder } from './nearHops.ts';
import {
  isFollowingFlightAt,
  isEnoughOfFlight,
  STEPS_REACH_M,
} from './steps.ts';

/** The city's pieces of one path end up to 9 m apart. */
const WARNING_REACH_M = 10;

/** Nothing further than this from a trail's line belongs to the trail. */
export const LANDMARK_REACH_M: Record<LandmarkKind, number> = {
  steps: Math.max(...Object.values(STEPS_REACH_M)),
  toilet: 50,
  bench: 15,
  poorPath: WARNING_REACH_M,
  fairPath: WARNING_REACH_M,
  cityObstacle: WARNING_REACH_M,
};

const SAMPLE_EVERY_M = 1;

/** Gives the part of a landmark that belongs to the trail, or null if none does. */
export type LandmarkTest = (
  kind: LandmarkKind,
  points: readonly LatLng[],
) => LatLng[] | null;

/**
 * Steps belong to a trail only where its line runs along them; anything else,
 * where it lies within reach. `lines` are the trail's checked parts. Guidance
 * also leads across the gaps between them, so a hazard counts there; an amenity does not.
 */
export function landmarkTest(
  lines: readonly (readonly LatLng[])[],
  origin: TrailOrigin,
): LandmarkTest {
  const longestReachM = Math.max(...Object.values(LANDMARK_REACH_M));
  const findCheckedHops = hopFinder(lines, longestReachM);
  const findAllHops = hopFinder([lines.flat()], longestReachM);

  return (kind, points) => {
    const isAmenity = kind === 'toilet' || kind === 'bench';
    const hopsNear = isAmenity ? findCheckedHops : findAllHops;
    const shape = measureLine(points);
    const sampleCount = Math.ceil(shape.lengthM / SAMPLE_EVERY_M) + 1;
    const byTrailM = Array.from({ length: sampleCount }, (_, index) =>
      index === 0 ? 0 : (shape.lengthM * index) / (sampleCount - 1),
    ).filter(atM =>
      kind === 'steps'
        ? isFollowingFlightAt(shape, atM, hopsNear, origin)
        : hopsNear(pointAlong(shape, atM), LANDMARK_REACH_M[kind]).length > 0,
    );

    const share = byTrailM.length / sampleCount;
    if (share === 0 || (kind === 'steps' && !isEnoughOfFlight(shape, share))) {
      return null;
    }
    const [fromM, toM] = [byTrailM[0], byTrailM[byTrailM.length - 1]];
    return fromM === toM
      ? [pointAlong(shape, fromM)]
      : sliceLine(shape, fromM, toM);
  };
}
