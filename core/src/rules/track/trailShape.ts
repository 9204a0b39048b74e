import type { Trim } from '../../contract/trailShapes.ts';
import {
  distanceM,
  measureLine,
  pointAlong,
  type LatLng,
} from '../../geo/index.ts';
import { UNCHECKED_BREAK_M, UNCHECKED_HOP_M } from '../limits.ts';

export interface TrailShape {
  /** Empty if the trim leaves nothing. */
  points: LatLng[];
  /** Indexes of the points where an unchecked gap begins. */
  gaps: number[];
  /** Whole metres, without the breaks between lines. */
  lengthM: number;
}

/** Joins recorded or imported lines into one, less the trimmed ends. */
export function shapeTrail(
  lines: readonly (readonly LatLng[])[],
  trim: Trim | null,
): TrailShape {
  const measured = lines.map(measureLine);
  const totalM = measured.reduce((sum, line) => sum + line.lengthM, 0);
  const keepFromM = trim?.startM ?? 0;
  const keepToM = trim?.endM ? totalM - trim.endM : Infinity;
  const points: LatLng[] = [];
  const gaps: number[] = [];
  const add = (point: LatLng, unchecked: boolean): void => {
    if (unchecked) {
      gaps.push(points.length - 1);
    }
    points.push(point);
  };

  let passedM = 0;
  for (const line of measured) {
    const fromM = Math.max(0, keepFromM - passedM);
    const toM = Math.min(line.lengthM, keepToM - passedM);
    passedM += line.lengthM;
    if (fromM >= toM) {
      continue;
    }
    const first = pointAlong(line, fromM);
    add(first, distanceM(points.at(-1) ?? first, first) > UNCHECKED_BREAK_M);
    for (let index = 1; index < line.points.length; index++) {
      const hopFromM = line.alongM[index - 1];
      const hopToM = line.alongM[index];
      if (hopToM > fromM && hopFromM < toM) {
        // What a trim leaves of an unchecked hop is still unchecked.
        add(
          hopToM > toM ? pointAlong(line, toM) : line.points[index],
          hopToM - hopFromM > UNCHECKED_HOP_M,
        );
      }
    }
  }
  const keptM = Math.min(totalM, keepToM) - keepFromM;
  return { points, gaps, lengthM: Math.round(Math.max(0, keptM)) };
}

/**
 * The checked parts of a trail. A gap runs from the end of each to the start
 * of the next, so a part beside a gap may be a single point.
 */
export function splitAtGaps(
  points: readonly LatLng[],
  gaps: readonly number[],
): LatLng[][] {
  const starts = [0, ...gaps.map(gap => gap + 1)];
  return starts
    .map((start, index) => points.slice(start, starts[index + 1]))
    .filter(part => part.length > 0);
}
