import {
  measureLine,
  pointAlong,
  type LatLng,
  type MeasuredLine,
} from '../../geo/index.ts';
import { createPointGrid } from './pointGrid.ts';
import { shapeTrail, splitAtGaps } from './trailShape.ts';

const SAMPLE_M = 4;
/** Room for the GPS error of the walk and of a recorded trail together. */
const CORRIDOR_M = 20;
/**
 * Every piece of trail this long must lie beside one stretch of the walk. A
 * stretch reaches a corridor's width past each of its ends, so someone who
 * leaves the trail has to come back within about 10 m of the same place.
 */
const PIECE_SAMPLES = 32 / SAMPLE_M;
const END_SLACK_M = 8;
const MIN_WALKED_SHARE = 0.7;

function sample(line: MeasuredLine, marginM = 0): LatLng[] {
  const spanM = Math.max(0, line.lengthM - 2 * marginM);
  const hops = Math.max(1, Math.round(spanM / SAMPLE_M));
  return Array.from({ length: hops + 1 }, (_, index) =>
    pointAlong(line, marginM + (spanM * index) / hops),
  );
}

/** Nobody knows which way the walker went while the signal was lost. */
function splitAtLostSignal(line: readonly LatLng[]): LatLng[][] {
  const { points, gaps } = shapeTrail([line], null);
  return splitAtGaps(points, gaps);
}

/** The parts of the walk that stay in the trail's corridor, longest first. */
function stretchesBeside(
  walkLines: readonly (readonly LatLng[])[],
  trail: LatLng[],
): LatLng[][] {
  const corridor = createPointGrid(trail[0], CORRIDOR_M);
  trail.forEach(point => corridor.add(point, 0));
  const stretches: LatLng[][] = [];
  for (const part of walkLines.flatMap(splitAtLostSignal)) {
    let stretch: LatLng[] = [];
    for (const point of sample(measureLine(part))) {
      if (!corridor.someNear(point, () => true)) {
        stretch = [];
      } else if (stretch.push(point) === 1) {
        stretches.push(stretch);
      }
    }
  }
  return stretches.sort((first, second) => second.length - first.length);
}

/**
 * Whether a walk got through the whole trail, in any direction or order. It
 * becomes evidence that the trail is passable, so a doubt counts against it.
 */
export function coversLine(
  walkLines: readonly (readonly LatLng[])[],
  trailPoints: readonly LatLng[],
): boolean {
  if (trailPoints.length < 2) {
    return false;
  }
  const trail = sample(measureLine(trailPoints), END_SLACK_M);
  const stretches = stretchesBeside(walkLines, trail);
  const walkedSamples = stretches.reduce((sum, { length }) => sum + length, 0);
  if (walkedSamples < trail.length * MIN_WALKED_SHARE) {
    return false;
  }

  const walked = createPointGrid(trail[0], CORRIDOR_M);
  stretches.forEach((stretch, label) =>
    stretch.forEach(point => walked.add(point, label)),
  );
  let besideSince = new Map<number, number>();
  return trail.every((point, index) => {
    const before = besideSince;
    besideSince = new Map();
    walked.someNear(point, label => {
      besideSince.set(label, before.get(label) ?? index);
      return false;
    });
    const pieceStart = Math.max(0, index + 1 - PIECE_SAMPLES);
    return Math.min(...besideSince.values()) <= pieceStart;
  });
}
