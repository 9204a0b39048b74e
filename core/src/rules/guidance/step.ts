import type { Fix } from '../../contract/walks.ts';
import { bearingDeg, distanceM } from '../../geo/index.ts';
import {
  CLOCK_CHANGE_MS,
  MAX_FIX_ACCURACY_M,
  OFF_ROUTE_DISTANCE_M,
} from '../limits.ts';
import { addApproachAlerts } from './approach.ts';
import type { Course } from './course.ts';
import { addLineAlerts } from './cues.ts';
import { firstGuesses, nextGuesses, turnedGuesses } from './matcher.ts';
import { isOffRoute, type GuidanceState } from './state.ts';
import { findNearestStation } from './stations.ts';
import type { GuidanceAlert } from './types.ts';
import { HEADING_LASTS_MS, wayToLine } from './view.ts';

/** Well inside the off-route distance, so that hovering at the limit raises one alert. */
const ON_LINE_M = 25;
/** Evidence is weighed by distance and not by time, so that a rest proves nothing. */
const STRIDE_M = 4;
/** Slower movement may be GPS drift, and gives no heading. */
const DRIFT_SPEED_MPS = 0.35;
/** A fix is an outlier if it lies further from the last than this margin plus this speed allow. */
const OUTLIER_MARGIN_M = 25;
const OUTLIER_SPEED_MPS = 5;
/** Beyond this distance the walker's own pin is announced like any other. */
const OWN_PIN_RADIUS_M = 30;

export interface GuidanceStep {
  state: GuidanceState;
  alerts: GuidanceAlert[];
}

function isRecent(earlier: Fix, current: Fix): boolean {
  return current.timeMs - earlier.timeMs <= HEADING_LASTS_MS;
}

function advanceStride(
  before: GuidanceState,
  fix: Fix,
): GuidanceState['stride'] {
  if (!before.fix || !isRecent(before.fix, fix)) {
    return { end: fix, headingDeg: null };
  }
  // After a rest, the stride starts from the previous fix, without the drift before it.
  const stride =
    before.stride && isRecent(before.stride.end, fix)
      ? before.stride
      : { end: before.fix, headingDeg: null };
  const movedM = distanceM(stride.end, fix);
  const elapsedS = (fix.timeMs - stride.end.timeMs) / 1000;
  return movedM >= Math.max(STRIDE_M, DRIFT_SPEED_MPS * elapsedS)
    ? { end: fix, headingDeg: bearingDeg(stride.end, fix) }
    : stride;
}

function match(
  course: Course,
  { guesses, matchedFix }: GuidanceState,
  fix: Fix,
  awayM: number,
): Pick<GuidanceState, 'guesses' | 'matchedFix'> {
  if (!matchedFix && awayM <= ON_LINE_M) {
    return { guesses: firstGuesses(course, fix, awayM), matchedFix: fix };
  }
  if (
    matchedFix &&
    awayM <= OFF_ROUTE_DISTANCE_M &&
    distanceM(matchedFix, fix) >= STRIDE_M
  ) {
    const stride = { from: matchedFix, to: fix, awayM };
    return { guesses: nextGuesses(course, guesses, stride), matchedFix: fix };
  }
  return { guesses, matchedFix };
}

function isOutlier(previous: Fix | null, fix: Fix): boolean {
  if (!previous) {
    return false;
  }
  const elapsedS = (fix.timeMs - previous.timeMs) / 1000;
  return (
    distanceM(previous, fix) > OUTLIER_MARGIN_M + OUTLIER_SPEED_MPS * elapsedS
  );
}

/** Moves the state's timestamps to just before `fix`, keeping the progress. */
function rewindClock(state: GuidanceState, fix: Fix): GuidanceState {
  const timeMs = fix.timeMs - 1000;
  return {
    ...state,
    fix: state.fix && { ...state.fix, timeMs },
    matchedFix: state.matchedFix && { ...state.matchedFix, timeMs },
    stride: null,
    awaySinceMs: null,
  };
}

/**
 * An inaccurate or out-of-order fix changes nothing. An outlier moves the
 * progress only once the next fix agrees with it.
 */
export function stepGuidance(
  course: Course,
  before: GuidanceState,
  fix: Fix,
): GuidanceStep {
  if (before.fix && fix.timeMs < before.fix.timeMs - CLOCK_CHANGE_MS) {
    return stepGuidance(course, rewindClock(before, fix), fix);
  }
  if (
    fix.accuracyM > MAX_FIX_ACCURACY_M ||
    fix.timeMs <= (before.fix?.timeMs ?? -Infinity)
  ) {
    return { state: before, alerts: [] };
  }
  const { awayM } = findNearestStation(course, fix);
  const isAway = awayM > OFF_ROUTE_DISTANCE_M;
  const hadJoined = before.matchedFix !== null;
  const isTrusted = !isOutlier(before.fix, fix);
  const alerts: GuidanceAlert[] = [];
  const state: GuidanceState = {
    ...before,
    ...(isTrusted && match(course, before, fix, awayM)),
    fix,
    ownPins: before.ownPins.filter(
      pin => !isTrusted || distanceM(pin, fix) <= OWN_PIN_RADIUS_M,
    ),
    stride: advanceStride(before, fix),
    awaySinceMs:
      isAway && hadJoined && !before.arrived
        ? (before.awaySinceMs ?? fix.timeMs)
        : null,
  };

  if (isTrusted && !hadJoined) {
    addApproachAlerts(course, { state, alerts }, fix);
  }
  if (isOffRoute(state) && !state.departed) {
    state.departed = true;
    alerts.push({ kind: 'offRoute', wayToLine: wayToLine(course, state, fix) });
  } else if (isTrusted && state.departed && awayM <= ON_LINE_M) {
    state.departed = false;
    alerts.push({ kind: 'backOnRoute' });
  }
  if (isTrusted && state.matchedFix && !isAway) {
    addLineAlerts(course, { state, alerts }, fix, before.guesses.at(0));
  }
  return { state, alerts };
}

/** Reverses the guidance from here. Someone who carries on regardless is followed again. */
export function turnBack(course: Course, state: GuidanceState): GuidanceState {
  if (!state.matchedFix) {
    return state;
  }
  const guesses = turnedGuesses(course, state.guesses);
  return { ...state, guesses, arrived: false, turnedBack: true };
}
