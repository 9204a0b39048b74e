import {
  boundsContain,
  boundsOf,
  measureLine,
  nearestOnHop,
  padBounds,
  type LatLng,
  type LineMatch,
  type MeasuredLine,
} from '../../geo/index.ts';

export interface NearHop extends LineMatch {
  line: MeasuredLine;
}

export type HopFinder = (point: LatLng, withinM: number) => NearHop[];

const HOPS_PER_BOX = 32;

/** Finds every hop near a point. Boxes round runs of hops spare a long line a full scan. */
export function hopFinder(
  lines: readonly (readonly LatLng[])[],
  longestReachM: number,
): HopFinder {
  const boxes = lines.map(measureLine).flatMap(line => {
    const hopCount = Math.max(1, line.points.length - 1);
    return Array.from(
      { length: Math.ceil(hopCount / HOPS_PER_BOX) },
      (_, index) => {
        const first = index * HOPS_PER_BOX;
        const end = Math.min(first + HOPS_PER_BOX, hopCount);
        const bounds = padBounds(
          boundsOf(line.points.slice(first, end + 1)),
          longestReachM,
        );
        return { line, first, end, bounds };
      },
    );
  });

  return (point, withinM) => {
    const near: NearHop[] = [];
    for (const { line, first, end, bounds } of boxes) {
      if (!boundsContain(bounds, point)) {
        continue;
      }
      for (let hop = first; hop < end; hop++) {
        const match = nearestOnHop(line, hop, point);
        if (match.awayM <= withinM) {
          near.push({ ...match, line });
        }
      }
    }
    return near;
  };
}
