import type { Fix } from '../../contract/walks.ts';
import { distanceM } from '../../geo/index.ts';
import { claim, forgetOldPasses, type Draft } from './announced.ts';
import {
  metresToEnd,
  turnFacing,
  upcoming,
  type Course,
  type Progress,
} from './course.ts';
import { areMirrored, estimateProgress } from './estimate.ts';
import {
  cueHazards,
  cuePassedPins,
  transferAnnouncements,
} from './hazardCues.ts';
import { progressOf, type Guess } from './matcher.ts';
import type { GuidanceState } from './state.ts';

const TURN_CUE_M = 22;

const ARRIVAL_M = 12;
const MATCH_LAG_M = 6;
const ARRIVAL_RADIUS_M = 25;
const WALKED_TO_ARRIVE_M = 50;
const LEFT_THE_END_M = 40;

function cueTurn(course: Course, { state, alerts }: Draft, at: Progress): void {
  const [next] = upcoming(course.corners, at, TURN_CUE_M);
  if (next && claim(state, next.item, at)) {
    const turn = turnFacing(next.item, at.direction);
    alerts.push({ kind: 'turn', turn, distanceM: next.distanceM });
  }
}

function isAtEnd(
  course: Course,
  state: GuidanceState,
  at: Progress,
  fix: Fix,
): boolean {
  const toEndM = metresToEnd(course, at);
  if (state.arrived) {
    return toEndM <= LEFT_THE_END_M;
  }
  const end = course.points[at.direction > 0 ? course.points.length - 1 : 0];
  const walkedM = state.guesses[0].walked * course.spacingM;
  const endAwayM = distanceM(fix, end);
  // The match trails the fix by up to a stride, and stays there once the walker stops.
  const lagM = endAwayM <= ARRIVAL_M ? MATCH_LAG_M : 0;
  return (
    toEndM - lagM <= ARRIVAL_M &&
    endAwayM <= ARRIVAL_RADIUS_M &&
    (state.turnedBack ||
      walkedM >= Math.min(WALKED_TO_ARRIVE_M, course.lengthM / 2))
  );
}

/**
 * Adds the alerts that are due on the line, the most urgent first.
 * `previous` is the best match before this fix, or undefined on joining.
 */
export function addLineAlerts(
  course: Course,
  draft: Draft,
  fix: Fix,
  previous: Guess | undefined,
): void {
  const { state, alerts } = draft;
  const [best] = state.guesses;
  const at = progressOf(course, best);
  const estimate = estimateProgress(course, state);
  if (previous && areMirrored(course, previous, best)) {
    transferAnnouncements(course, state, progressOf(course, previous), at);
  }
  if (!estimate.opposite) {
    forgetOldPasses(state, at, best.since * course.spacingM);
  }
  cueHazards(course, draft, estimate, !previous);
  if (state.departed || estimate.opposite) {
    return;
  }

  const wasAtEnd = state.arrived;
  state.arrived = isAtEnd(course, state, at, fix);
  if (!state.arrived) {
    cueTurn(course, draft, at);
  }
  cuePassedPins(course, draft, at);
  if (state.arrived && !wasAtEnd) {
    state.turnedBack = false;
    alerts.push({ kind: 'arrived' });
  }
}
