import {
  distanceM,
  lineLengthM,
  MAX_TRAIL_POINTS,
  toLineString,
  UNCHECKED_BREAK_M,
  type GpxLine,
  type LatLng,
} from '@evenway/core';
import { Refusal } from '../lib/refusal.ts';
import { parseGpx } from './parseGpx.ts';

const MAX_LINES = 5000;
const MAX_NAME_LENGTH = 200;

function normalizeName(name: string): string {
  return name
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .normalize('NFC')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/\s*[\p{Cc}\p{Cs}]\s*/gu, ' ');
}

function joinAdjacentSegments(segments: readonly LatLng[][]): LatLng[][] {
  const lines: LatLng[][] = [];
  for (const segment of segments.filter(points => points.length > 0)) {
    const line = lines.at(-1);
    if (
      line &&
      distanceM(line[line.length - 1], segment[0]) <= UNCHECKED_BREAK_M
    ) {
      segment.forEach(point => line.push(point));
    } else {
      lines.push([...segment]);
    }
  }
  return lines;
}

/** Splits `points` into parts of 2 to `MAX_TRAIL_POINTS` points that share their endpoints. */
function splitAtPointLimit(points: readonly LatLng[]): LatLng[][] {
  const parts: LatLng[][] = [];
  for (
    let index = 0;
    index < points.length - 1;
    index += MAX_TRAIL_POINTS - 1
  ) {
    parts.push(points.slice(index, index + MAX_TRAIL_POINTS));
  }
  return parts;
}

/** Returns every line of two or more points in a GPX file. No GPS filter applies. */
export async function readGpxLines(bytes: Buffer): Promise<GpxLine[]> {
  const file = await parseGpx(bytes);
  const fileName = normalizeName(file.name);
  const lines: GpxLine[] = [];
  for (const { name, segments } of file.tracks) {
    const trackName = normalizeName(name) || fileName;
    for (const points of joinAdjacentSegments(segments).flatMap(
      splitAtPointLimit,
    )) {
      if (lines.length === MAX_LINES) {
        throw new Refusal('gpxTooManyLines', { max: MAX_LINES });
      }
      lines.push({
        name: trackName,
        // Rounded down, so that 99.96 m does not pass the 100 m minimum.
        lengthM: Math.floor(lineLengthM(points) * 10) / 10,
        path: toLineString(points),
      });
    }
  }
  return lines;
}
