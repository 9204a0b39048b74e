import type { TrailOrigin } from '../../contract/vocabulary.ts';
import {
  bearingDeg,
  distanceM,
  pointAlong,
  type MeasuredLine,
} from '../../geo/index.ts';
import type { HopFinder } from './nearHops.ts';

/**
 * How far to one side a line may lie and still be on the steps. A recording
 * drifts, and its step-free tag is believed, so it gets the wider margin.
 */
export const STEPS_REACH_M: Record<TrailOrigin, number> = {
  city: 4,
  imported: 4,
  recorded: 8,
};

const MAX_ANGLE_DEG = 45;
/** A heading is taken over this much on each side, which evens out a recording's wobble. */
const HEADING_SPAN_M = 2;
/** The line must follow this share of a short flight, or this much of a long one. */
const FOLLOWED_SHARE = 0.6;
const FOLLOWED_M = 12;

function headingAt(line: MeasuredLine, atM: number): number {
  const behind = pointAlong(line, atM - HEADING_SPAN_M);
  const ahead = pointAlong(line, atM + HEADING_SPAN_M);
  const turnsBack =
    line.lengthM > HEADING_SPAN_M &&
    distanceM(behind, ahead) < HEADING_SPAN_M / 2;
  return bearingDeg(behind, turnsBack ? pointAlong(line, atM) : ahead);
}

/** Between two undirected lines: 0 to 90. */
function angleBetween(firstDeg: number, secondDeg: number): number {
  const turn = Math.abs(firstDeg - secondDeg) % 180;
  return Math.min(turn, 180 - turn);
}

/** Whether the trail passes this point of a flight, going up or down it. */
export function followsAt(
  flight: MeasuredLine,
  atM: number,
  hopsNear: HopFinder,
  origin: TrailOrigin,
): boolean {
  const point = pointAlong(flight, atM);
  const heading = headingAt(flight, atM);
  return hopsNear(point, STEPS_REACH_M[origin]).some(hop => {
    // A line that stops or turns at the foot of the steps points at them, but is never level with them.
    const shortByM =
      hop.awayM *
      Math.cos(
        (angleBetween(bearingDeg(point, hop.point), heading) * Math.PI) / 180,
      );
    return (
      shortByM <= 1 + hop.awayM / 2 &&
      angleBetween(headingAt(hop.line, hop.alongM), heading) <= MAX_ANGLE_DEG
    );
  });
}

export function isEnoughOfFlight(
  flight: MeasuredLine,
  followedShare: number,
): boolean {
  return (
    followedShare >= FOLLOWED_SHARE ||
    followedShare * flight.lengthM >= FOLLOWED_M
  );
}
