import type { Fix } from '../../contract/walks.ts';
import { claim, forgetOldPasses, type Draft } from './announced.ts';
import {
  hasArrived,
  hasReturned,
  isBackAtStart,
  restartFromStart,
} from './arrival.ts';
import { turnFacing, upcoming, type Course, type Progress } from './course.ts';
import { areMirrored, estimateProgress } from './estimate.ts';
import {
  cueHazards,
  cuePassedPins,
  transferAnnouncements,
} from './hazardCues.ts';
import { progressOf, type Guess } from './matcher.ts';

const TURN_CUE_M = 22;

function cueTurn(course: Course, { state, alerts }: Draft, at: Progress): void {
  const [next] = upcoming(course.corners, at, TURN_CUE_M);
  if (next && claim(state, next.item, at)) {
    const turn = turnFacing(next.item, at.direction);
    alerts.push({ kind: 'turn', turn, distanceM: next.distanceM });
  }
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

  if (isBackAtStart(course, state, at, fix)) {
    restartFromStart(course, draft);
    return;
  }
  const wasAtEnd = state.arrived;
  state.arrived = hasArrived(course, state, at, fix);
  if (!state.arrived) {
    cueTurn(course, draft, at);
  }
  cuePassedPins(course, draft, at);
  if (state.arrived && !wasAtEnd) {
    state.returned = hasReturned(course, state, at);
    state.turnedBack = false;
    alerts.push({ kind: 'arrived', returned: state.returned });
  }
}
