import type { Fix } from '../../contract/walks.ts';
import { bearingDeg, distanceM } from '../../geo/index.ts';
import {
  findEntriesAhead,
  metresToEnd,
  turnFacing,
  upcoming,
  type Course,
  type Progress,
  type Upcoming,
} from './course.ts';
import { progressOf } from './matcher.ts';
import { isOffRoute, type GuidanceState } from './state.ts';
import { findNearestStation } from './stations.ts';
import { angleBetweenDeg } from './turns.ts';
import type {
  GuidancePhase,
  GuidanceView,
  Hazard,
  WayEntry,
  WayToLine,
} from './types.ts';

/** Someone who has not made a stride for this long may be facing any way. */
export const HEADING_LASTS_MS = 15_000;

export function wayToLine(
  course: Course,
  { stride }: GuidanceState,
  fix: Fix,
): WayToLine {
  const point = course.points[findNearestStation(course, fix).station];
  const towardDeg = bearingDeg(fix, point);
  const headingDeg =
    stride && fix.timeMs - stride.end.timeMs <= HEADING_LASTS_MS
      ? stride.headingDeg
      : null;
  return {
    point,
    distanceM: Math.round(distanceM(fix, point)),
    bearingDeg: towardDeg,
    relativeDeg:
      headingDeg === null ? null : angleBetweenDeg(headingDeg, towardDeg),
  };
}

function phaseOnCourse(state: GuidanceState): GuidancePhase {
  if (state.arrived) {
    return 'arrived';
  }
  return isOffRoute(state) ? 'offRoute' : 'onRoute';
}

function findNextHazard(
  course: Course,
  hazards: Hazard[],
  at: Progress,
): GuidanceView['nextHazard'] {
  const [next] = findEntriesAhead(course, hazards, at, Infinity);
  return next ? { hazard: next.item, distanceM: next.distanceM } : null;
}

export function viewGuidance(
  course: Course,
  state: GuidanceState,
): GuidanceView {
  const { fix, guesses, departed, arrived } = state;
  const [leader] = guesses;
  if (!leader) {
    return {
      phase: 'approaching',
      wayToLine: fix && wayToLine(course, state, fix),
      covered: null,
      reversed: false,
      returned: false,
      toEndM: Math.round(course.lengthM),
      nextHazard: null,
      nextBlockage: null,
      nextTurn: null,
    };
  }

  const at = progressOf(course, leader);
  const toEndM = metresToEnd(course, at);
  const sinceM = leader.since * course.spacingM;
  const reachedM = at.alongM + (arrived ? toEndM * at.direction : 0);

  const [corner] = arrived ? [] : upcoming(course.corners, at, Infinity);
  return {
    phase: phaseOnCourse(state),
    wayToLine: fix && departed ? wayToLine(course, state, fix) : null,
    covered: {
      fromM: Math.min(sinceM, reachedM),
      toM: Math.max(sinceM, reachedM),
    },
    reversed: at.direction < 0,
    returned: arrived && state.returned,
    toEndM: arrived ? 0 : Math.round(toEndM),
    nextHazard: findNextHazard(course, course.hazards, at),
    nextBlockage: findNextHazard(course, course.blockages, at),
    nextTurn: corner
      ? {
          turn: turnFacing(corner.item, at.direction),
          distanceM: corner.distanceM,
        }
      : null,
  };
}

/** Everything not yet passed, nearest first. Until the line is reached, distances are from its first point. */
export function listEntriesAhead(
  course: Course,
  { covered, reversed }: GuidanceView,
): Upcoming<WayEntry>[] {
  const { fromM, toM } = covered ?? { fromM: 0, toM: 0 };
  const at: Progress = reversed
    ? { alongM: fromM, direction: -1 }
    : { alongM: toM, direction: 1 };
  return findEntriesAhead(course, course.entries, at, Infinity);
}
