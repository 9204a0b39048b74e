import { bearingDeg } from '../../geo/index.ts';
import type { Stations } from './stations.ts';
import type { LineRange, Turn } from './types.ts';

// A bend is measured between chords long enough to span the wiggles of a recorded line.
const CHORD_M = 14;
const LONG_CHORD_M = 30;
const END_MARGIN_M = 10;
const SLIGHT_DEG = 38;
const PLAIN_DEG = 65;
const SHARP_DEG = 120;
const ROUND_DEG = 155;

/** A turn as someone meets it who walks the line from its start. */
export interface Corner extends LineRange {
  key: string;
  turn: Turn;
}

/** From one bearing to another: -180 to 180, right positive. */
export function angleBetweenDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

function bendDeg(line: Stations, station: number, chordM: number): number {
  const { points, spacingM } = line;
  const reach = Math.round(chordM / spacingM);
  const before = points[Math.max(0, station - reach)];
  const after = points[Math.min(points.length - 1, station + reach)];
  return angleBetweenDeg(
    bearingDeg(before, points[station]),
    bearingDeg(points[station], after),
  );
}

function turnAt(line: Stations, station: number): Turn | null {
  const nearDeg = bendDeg(line, station, CHORD_M);
  const farDeg = bendDeg(line, station, LONG_CHORD_M);
  const side = nearDeg > 0 ? 'right' : 'left';
  const sizeDeg = Math.abs(nearDeg);
  if (Math.min(sizeDeg, Math.abs(farDeg)) >= ROUND_DEG) {
    return { side, sharpness: 'round' };
  }
  if (sizeDeg >= PLAIN_DEG) {
    return { side, sharpness: sizeDeg >= SHARP_DEG ? 'sharp' : 'plain' };
  }
  // Drift bends a line slightly too, but does not hold the new direction.
  const holds = farDeg * Math.sign(nearDeg) >= SLIGHT_DEG;
  return holds ? { side, sharpness: 'slight' } : null;
}

export function findCorners(fullLine: Stations, isOnSpur: boolean[]): Corner[] {
  const fullLineIndexes = isOnSpur.flatMap((onSpur, index) =>
    onSpur ? [] : [index],
  );
  const points = fullLineIndexes.map(index => fullLine.points[index]);
  const line = { ...fullLine, points };
  const { spacingM } = line;
  const margin = Math.round(END_MARGIN_M / spacingM);
  const reach = Math.round(CHORD_M / spacingM);
  const bends = points.map((_, station) =>
    station < margin || station >= points.length - margin
      ? 0
      : bendDeg(line, station, CHORD_M),
  );

  /** A left straight after a right is a second corner, unless the two are the sides of one tip. */
  function isSharpestOfItsBend(station: number): boolean {
    const sizeDeg = Math.abs(bends[station]);
    const first = Math.max(0, station - reach);
    return bends
      .slice(first, station + reach + 1)
      .every((otherBendDeg, index) => {
        const otherSizeDeg = Math.abs(otherBendDeg);
        const sameBend =
          otherBendDeg * bends[station] > 0 || otherSizeDeg >= ROUND_DEG;
        const isSharper =
          first + index < station
            ? sizeDeg > otherSizeDeg
            : sizeDeg >= otherSizeDeg;
        return isSharper || !sameBend;
      });
  }

  return bends.flatMap((bend, station) => {
    const turn =
      Math.abs(bend) >= SLIGHT_DEG &&
      isSharpestOfItsBend(station) &&
      turnAt(line, station);
    const atM = fullLineIndexes[station] * spacingM;
    return turn ? [{ key: `turn@${station}`, fromM: atM, toM: atM, turn }] : [];
  });
}
