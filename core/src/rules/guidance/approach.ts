import type { Fix } from '../../contract/walks.ts';
import type { Draft } from './announced.ts';
import type { Course } from './course.ts';
import { progressOf } from './matcher.ts';
import { wayToLine } from './view.ts';

/** The way to the line is repeated once its distance has changed by both of these. */
const MIN_CHANGE_M = 50;
const MIN_CHANGE_RATIO = 1 / 3;

/** For a fix up to and including the one that reaches the line. */
export function addApproachAlerts(
  course: Course,
  { state, alerts }: Draft,
  fix: Fix,
): void {
  const { approachAlertM } = state;
  if (state.matchedFix) {
    state.joinedAtM = progressOf(course, state.guesses[0]).alongM;
    if (approachAlertM !== null) {
      alerts.push({ kind: 'joinedRoute' });
    }
    return;
  }
  const way = wayToLine(course, state, fix);
  const isDue =
    approachAlertM === null ||
    Math.abs(way.distanceM - approachAlertM) >=
      Math.max(MIN_CHANGE_M, approachAlertM * MIN_CHANGE_RATIO);
  if (isDue) {
    state.approachAlertM = way.distanceM;
    alerts.push({ kind: 'approaching', wayToLine: way });
  }
}
