import type { TrailOrigin } from '../../contract/vocabulary.ts';
import {
  bearingDeg,
  distanceM,
  pointAlong,
  type LatLng,
  type MeasuredLine,
} from '../../geo/index.ts';
import type { HopFinder, NearHop } from './nearHops.ts';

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

/**
 * Tests `hop` against an ellipse around `point`: `reachM` across the flight and
 * half of it along `headingDeg`. This excludes a line that ends before the steps.
 */
function isWithinReach(
  point: LatLng,
  headingDeg: number,
  hop: NearHop,
  reachM: number,
): boolean {
  const angle =
    (angleBetween(bearingDeg(point, hop.point), headingDeg) * Math.PI) / 180;
  return hop.awayM * Math.hypot(2 * Math.cos(angle), Math.sin(angle)) <= reachM;
}

/** Whether the trail passes the point `atM` along `flight`, parallel to the flight. */
export function isFollowingFlightAt(
  flight: MeasuredLine,
  atM: number,
  hopsNear: HopFinder,
  origin: TrailOrigin,
): boolean {
  const point = pointAlong(flight, atM);
  const heading = headingAt(flight, atM);
  const reachM = STEPS_REACH_M[origin];
  return hopsNear(point, reachM).some(
    hop =>
      isWithinReach(point, heading, hop, reachM) &&
      angleBetween(headingAt(hop.line, hop.alongM), heading) <= MAX_ANGLE_DEG,
  );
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
