import type { Fix } from '../../contract/walks.ts';
import { bearingDeg, distanceM } from '../../geo/index.ts';
import { claim, forgetOldPasses, type Draft } from './announced.ts';
import {
  metresToEnd,
  turnFacing,
  upcoming,
  type Course,
  type Progress,
} from './course.ts';
import { cueHazards, cuePassedPins } from './hazardCues.ts';
import { progressOf, type Guess } from './matcher.ts';
import type { GuidanceState } from './state.ts';
import { angleBetweenDeg } from './turns.ts';

const SURE_AFTER_M = 16;
const SURE_AT_COST = 2.5;
const OTHER_WAY_DEG = 60;
const TURN_CUE_M = 22;

const ARRIVAL_M = 12;
const ARRIVAL_RADIUS_M = 25;
const WALKED_TO_ARRIVE_M = 50;
const LEFT_THE_END_M = 40;

function headingOf({ points }: Course, { station, direction }: Guess): number {
  return bearingDeg(
    points[station - direction] ?? points[station],
    points[station + direction] ?? points[station],
  );
}

/** Someone who has just joined a loop, or the middle of a line, may set off either way. */
function findRival(course: Course, guesses: Guess[]): Progress | null {
  const [leader] = guesses;
  if (leader.walked * course.spacingM > SURE_AFTER_M) {
    return null;
  }
  const leadingDeg = headingOf(course, leader);
  const rival = guesses.find(
    guess =>
      guess.cost < SURE_AT_COST &&
      guess.direction !== leader.direction &&
      Math.abs(angleBetweenDeg(leadingDeg, headingOf(course, guess))) >=
        OTHER_WAY_DEG,
  );
  return rival ? progressOf(course, rival) : null;
}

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
  return (
    toEndM <= ARRIVAL_M &&
    distanceM(fix, end) <= ARRIVAL_RADIUS_M &&
    (state.turnedBack ||
      walkedM >= Math.min(WALKED_TO_ARRIVE_M, course.lengthM / 2))
  );
}

/** Adds what is due to someone on the line, the most pressing first. */
export function cueAlongLine(
  course: Course,
  draft: Draft,
  fix: Fix,
  justJoined: boolean,
): void {
  const { state, alerts } = draft;
  const [leader] = state.guesses;
  const at = progressOf(course, leader);
  const rival = findRival(course, state.guesses);
  if (!rival) {
    forgetOldPasses(state, at, leader.since * course.spacingM);
  }
  cueHazards(course, draft, { at, rival, justJoined });
  if (state.departed || rival) {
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
