import type { Fix } from '../../contract/walks.ts';
import { bearingDeg, distanceM } from '../../geo/index.ts';
import { MAX_FIX_ACCURACY_M, OFF_ROUTE_DISTANCE_M } from '../limits.ts';
import type { Course } from './course.ts';
import { cueAlongLine } from './cues.ts';
import { firstGuesses, nextGuesses, turnedGuesses } from './matcher.ts';
import { isOffRoute, type GuidanceState } from './state.ts';
import { nearestStation } from './stations.ts';
import type { GuidanceAlert } from './types.ts';
import { HEADING_LASTS_MS, wayToLine } from './view.ts';

/** Well inside the off-route distance, so that hovering at the limit raises one alert. */
const ON_LINE_M = 25;
/** Evidence is weighed by distance and not by time, so that a rest proves nothing. */
const STRIDE_M = 4;

export interface GuidanceStep {
  state: GuidanceState;
  alerts: GuidanceAlert[];
}

function nextStride(
  { stride }: GuidanceState,
  fix: Fix,
): GuidanceState['stride'] {
  if (stride && distanceM(stride.end, fix) < STRIDE_M) {
    return stride;
  }
  const walked = stride && fix.timeMs - stride.end.timeMs <= HEADING_LASTS_MS;
  return { end: fix, headingDeg: walked ? bearingDeg(stride.end, fix) : null };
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

/** An inaccurate or out-of-order fix changes nothing. */
export function stepGuidance(
  course: Course,
  before: GuidanceState,
  fix: Fix,
): GuidanceStep {
  if (
    fix.accuracyM > MAX_FIX_ACCURACY_M ||
    fix.timeMs <= (before.fix?.timeMs ?? -Infinity)
  ) {
    return { state: before, alerts: [] };
  }
  const { awayM } = nearestStation(course, fix);
  const isAway = awayM > OFF_ROUTE_DISTANCE_M;
  const hadJoined = before.matchedFix !== null;
  const alerts: GuidanceAlert[] = [];
  const state: GuidanceState = {
    ...before,
    ...match(course, before, fix, awayM),
    fix,
    stride: nextStride(before, fix),
    awaySinceMs:
      isAway && hadJoined && !before.arrived
        ? (before.awaySinceMs ?? fix.timeMs)
        : null,
  };

  if (isOffRoute(state) && !state.departed) {
    state.departed = true;
    alerts.push({ kind: 'offRoute', wayToLine: wayToLine(course, state, fix) });
  } else if (state.departed && awayM <= ON_LINE_M) {
    state.departed = false;
    alerts.push({ kind: 'backOnRoute' });
  }
  if (state.matchedFix && !isAway) {
    cueAlongLine(course, { state, alerts }, fix, !hadJoined);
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
