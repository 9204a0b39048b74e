import type { Fix } from '../../contract/walks.ts';
import { distanceM } from '../../geo/index.ts';
import type { Draft } from './announced.ts';
import { metresToEnd, type Course, type Progress } from './course.ts';
import { turnedGuesses } from './matcher.ts';
import type { GuidanceState } from './state.ts';

const ARRIVAL_M = 12;
const MATCH_LAG_M = 6;
const ARRIVAL_RADIUS_M = 25;
const MIN_PROGRESS_M = 50;
const ARRIVAL_EXIT_M = 40;

function getProgressM(course: Course, state: GuidanceState): number {
  return state.guesses[0].walked * course.spacingM;
}

function isNearEndAhead(course: Course, at: Progress, fix: Fix): boolean {
  const end = course.points[at.direction > 0 ? course.points.length - 1 : 0];
  const endDistanceM = distanceM(fix, end);
  // The match trails the fix by up to a stride, and stays there once the walker stops.
  const lagM = endDistanceM <= ARRIVAL_M ? MATCH_LAG_M : 0;
  return (
    metresToEnd(course, at) - lagM <= ARRIVAL_M &&
    endDistanceM <= ARRIVAL_RADIUS_M
  );
}

function isClosedLine({ points }: Course): boolean {
  return distanceM(points[0], points[points.length - 1]) <= MIN_PROGRESS_M;
}

export function hasArrived(
  course: Course,
  state: GuidanceState,
  at: Progress,
  fix: Fix,
): boolean {
  if (state.arrived) {
    return metresToEnd(course, at) <= ARRIVAL_EXIT_M;
  }
  const requiredProgressM = Math.min(MIN_PROGRESS_M, course.lengthM / 2);
  return (
    isNearEndAhead(course, at, fix) &&
    (state.turnedBack || getProgressM(course, state) >= requiredProgressM)
  );
}

/** For an arrival: true where the walker joined the line, or at its first point after Turn back. */
export function hasReturned(
  course: Course,
  { joinedAtM, turnedBack }: GuidanceState,
  at: Progress,
): boolean {
  const toleranceM = Math.min(ARRIVAL_EXIT_M, course.lengthM / 4);
  return (
    (turnedBack && at.direction < 0) ||
    (joinedAtM !== null && Math.abs(at.alongM - joinedAtM) <= toleranceM)
  );
}

/** True for a walker who reached the first point along less than half of the line, without Turn back. */
export function isBackAtStart(
  course: Course,
  state: GuidanceState,
  at: Progress,
  fix: Fix,
): boolean {
  if (at.direction > 0 || state.arrived || state.turnedBack) {
    return false;
  }
  const progressM = getProgressM(course, state);
  const mayBeStartingInReverse =
    isClosedLine(course) && progressM < MIN_PROGRESS_M;
  return (
    isNearEndAhead(course, at, fix) &&
    progressM < course.lengthM / 2 &&
    !mayBeStartingInReverse
  );
}

/** Points the guidance at the last point again. */
export function restartFromStart(
  course: Course,
  { state, alerts }: Draft,
): void {
  if (getProgressM(course, state) >= MIN_PROGRESS_M) {
    alerts.push({ kind: 'reachedStart' });
  }
  state.guesses = turnedGuesses(course, state.guesses);
}
