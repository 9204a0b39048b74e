import { bearingDeg, distanceM } from '../../geo/index.ts';
import {
  metresBefore,
  metresPast,
  metresToEnd,
  turnFacing,
  upcoming,
  type Course,
  type Progress,
} from './course.ts';
import { progressOf, type Guess } from './matcher.ts';
import type { Announced, GuidanceState } from './state.ts';
import { angleBetweenDeg } from './turns.ts';
import type { GuidanceAlert } from './types.ts';

const HAZARD_WARNING_M = 52;
/** Until the direction shows, only what cannot wait is announced. */
const URGENT_WARNING_M = 30;
const SURE_AT_COST = 2;
const TURN_CUE_M = 22;
const PASSED_M = 10;
/** A pin further behind than this was bypassed, not seen. */
const PASSED_UNSEEN_M = 35;
const FORGET_BEYOND_M = 120;
/** Joining this near the start is starting at the start, as far as GPS can tell. */
const AT_START_M = 16;

const ARRIVAL_M = 12;
const ARRIVAL_RADIUS_M = 25;
const WALKED_TO_ARRIVE_M = 50;
const LEFT_THE_END_M = 40;

/** A state that may be changed in place, as long as its lists are replaced. */
export interface Draft {
  state: GuidanceState;
  alerts: GuidanceAlert[];
}

function wasAnnounced(
  state: GuidanceState,
  key: string,
  at: Progress,
): boolean {
  return state.announced.some(
    told => told.key === key && told.direction === at.direction,
  );
}

/** True the first time that it is asked about something. */
function claim(
  state: GuidanceState,
  { key, fromM, toM }: Omit<Announced, 'direction'>,
  at: Progress,
): boolean {
  if (wasAnnounced(state, key, at)) {
    return false;
  }
  const told = { key, fromM, toM, direction: at.direction };
  state.announced = [...state.announced, told];
  return true;
}

function headingOf({ points }: Course, { station, direction }: Guess): number {
  return bearingDeg(
    points[station - direction] ?? points[station],
    points[station + direction] ?? points[station],
  );
}

function isDirectionClear(course: Course, guesses: Guess[]): boolean {
  const leadingDeg = headingOf(course, guesses[0]);
  return guesses.every(
    guess =>
      guess.cost >= SURE_AT_COST ||
      guess.direction === guesses[0].direction ||
      Math.abs(angleBetweenDeg(leadingDeg, headingOf(course, guess))) < 60,
  );
}

function cueHazards(
  course: Course,
  draft: Draft,
  at: Progress,
  withinM: number,
): void {
  const { state, alerts } = draft;
  for (const { item, distanceM } of upcoming(course.hazards, at, withinM)) {
    const justDropped =
      item.kind === 'pin' && state.ownPins.some(({ id }) => id === item.pin.id);
    if (!justDropped && claim(state, item, at)) {
      alerts.push({ kind: 'hazard', hazard: item, distanceM });
    }
  }
}

function cueTurn(course: Course, { state, alerts }: Draft, at: Progress): void {
  const [next] = upcoming(course.corners, at, TURN_CUE_M);
  if (next && claim(state, next.item, at)) {
    const turn = turnFacing(next.item, at.direction);
    alerts.push({ kind: 'turn', turn, distanceM: next.distanceM });
  }
}

function cuePassedPins(course: Course, draft: Draft, at: Progress): void {
  const { state, alerts } = draft;
  for (const hazard of course.hazards) {
    const pastM = metresPast(hazard, at);
    if (
      hazard.kind === 'pin' &&
      (pastM >= PASSED_M || state.arrived) &&
      pastM <= PASSED_UNSEEN_M &&
      wasAnnounced(state, hazard.key, at) &&
      !state.passedPinIds.includes(hazard.pin.id)
    ) {
      state.passedPinIds = [...state.passedPinIds, hazard.pin.id];
      alerts.push({ kind: 'pinPassed', pin: hazard.pin });
    }
  }
}

/** Meeting something again, on another lap or after going back past it, is a new pass. */
function forgetOldPasses(
  state: GuidanceState,
  at: Progress,
  sinceM: number,
): void {
  const turnedAt = { ...at, alongM: sinceM };
  state.announced = state.announced.filter(told => {
    const pastM = metresPast(told, at);
    const wentBackPast =
      told.direction !== at.direction &&
      pastM >= PASSED_M &&
      metresPast(told, turnedAt) < 0;
    return (
      !wentBackPast &&
      Math.max(pastM, metresBefore(told, at)) <= FORGET_BEYOND_M
    );
  });
}

function isAtEnd(course: Course, state: GuidanceState, at: Progress): boolean {
  const toEndM = metresToEnd(course, at);
  if (state.arrived) {
    return toEndM <= LEFT_THE_END_M;
  }
  const end = course.points[at.direction > 0 ? course.points.length - 1 : 0];
  const walkedM = state.guesses[0].walked * course.spacingM;
  return (
    toEndM <= ARRIVAL_M &&
    distanceM(state.fix ?? end, end) <= ARRIVAL_RADIUS_M &&
    (state.turnedBack ||
      walkedM >= Math.min(WALKED_TO_ARRIVE_M, course.lengthM / 2))
  );
}

/** Adds what is due to someone on the line, the most pressing first. */
export function cueAlongLine(
  course: Course,
  draft: Draft,
  justJoined: boolean,
): void {
  const { state, alerts } = draft;
  const [leader] = state.guesses;
  const at = progressOf(course, leader);
  forgetOldPasses(state, at, leader.since * course.spacingM);

  const missedM = course.lengthM - metresToEnd(course, at);
  if (justJoined && missedM <= AT_START_M) {
    const station = at.direction > 0 ? 0 : course.points.length - 1;
    cueHazards(
      course,
      draft,
      progressOf(course, { ...leader, station }),
      missedM,
    );
  }
  const sure =
    leader.walked * course.spacingM > AT_START_M ||
    isDirectionClear(course, state.guesses);
  cueHazards(course, draft, at, sure ? HAZARD_WARNING_M : URGENT_WARNING_M);
  if (state.departed) {
    return;
  }

  const wasAtEnd = state.arrived;
  state.arrived = isAtEnd(course, state, at);
  if (sure && !state.arrived) {
    cueTurn(course, draft, at);
  }
  cuePassedPins(course, draft, at);
  if (state.arrived && !wasAtEnd) {
    state.turnedBack = false;
    alerts.push({ kind: 'arrived' });
  }
}
