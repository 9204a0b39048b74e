import {
  distanceM,
  measureLine,
  nearestOnHop,
  type LatLng,
} from '../../geo/index.ts';

/** Drift makes a straight walk weave by about this much, which is not distance walked. */
const WEAVE_M = 1.2;
const STRAIGHT_HOP_M = 12;
const MIN_LINE_M = 2;

export interface TrackPoint extends LatLng {
  startsLine: boolean;
}

/** Draws through the fixes it is given, keeping every corner and few points between. */
export interface Pen {
  /** The last point kept. */
  tip: LatLng;
  /** The points since then, which so far lie on a straight line. */
  straight: LatLng[];
  lengthM: number;
}

function keep(pen: Pen, index: number, settled: TrackPoint[]): void {
  const { lat, lng } = pen.straight[index];
  // The first point waits for a second, so a lone bad fix is never drawn.
  if (pen.lengthM === 0) {
    settled.push({ ...pen.tip, startsLine: true });
  }
  settled.push({ lat, lng, startsLine: false });
  pen.lengthM += distanceM(pen.tip, { lat, lng });
  pen.tip = { lat, lng };
  pen.straight = pen.straight.slice(index + 1);
}

/** Changes the pen in place, and adds any points that become final to `settled`. */
export function movePen(pen: Pen, to: LatLng, settled: TrackPoint[]): void {
  const chord = measureLine([pen.tip, to]);
  let corner = { index: -1, awayM: WEAVE_M };
  pen.straight.forEach((point, index) => {
    const { awayM } = nearestOnHop(chord, 0, point);
    if (awayM > corner.awayM) {
      corner = { index, awayM };
    }
  });
  pen.straight = [...pen.straight, to];
  if (corner.index >= 0) {
    keep(pen, corner.index, settled);
  } else if (chord.lengthM >= STRAIGHT_HOP_M) {
    keep(pen, pen.straight.length - 1, settled);
  }
}

export function liftPen(pen: Pen, at: LatLng, settled: TrackPoint[]): void {
  movePen(pen, at, settled);
  if (distanceM(pen.tip, at) > (pen.lengthM > 0 ? 0 : MIN_LINE_M)) {
    keep(pen, pen.straight.length - 1, settled);
  }
}
