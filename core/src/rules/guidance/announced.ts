import { metresBefore, metresPast, type Progress } from './course.ts';
import type { Announced, GuidanceState } from './state.ts';
import type { GuidanceAlert } from './types.ts';

export const PASSED_M = 10;
/** Exceeds the earliest warning, or that warning would repeat. */
const FORGET_BEYOND_M = 150;
/** A walker who turned around and moved this far from a hazard is warned again on approaching it. */
const FORGET_AFTER_RETREAT_M = 90;

/** A step in the making. Its state may be changed in place, as long as its lists are replaced. */
export interface Draft {
  state: GuidanceState;
  alerts: GuidanceAlert[];
}

export function wasAnnounced(
  state: GuidanceState,
  key: string,
  at: Progress,
): boolean {
  return state.announced.some(
    told => told.key === key && told.direction === at.direction,
  );
}

/** Notes something as announced. False if it already was. */
export function claim(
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

/** Meeting something again, on another lap or after going back past it, is a new pass. */
export function forgetOldPasses(
  state: GuidanceState,
  at: Progress,
  turnedAtM: number,
): void {
  const turnedAt = { ...at, alongM: turnedAtM };
  state.announced = state.announced.filter(announcement => {
    const pastM = metresPast(announcement, at);
    const isReversed = announcement.direction !== at.direction;
    const wentBackPast =
      isReversed && pastM >= PASSED_M && metresPast(announcement, turnedAt) < 0;
    const hasRetreated = isReversed && pastM > FORGET_AFTER_RETREAT_M;
    return (
      !wentBackPast &&
      !hasRetreated &&
      Math.max(pastM, metresBefore(announcement, at)) <= FORGET_BEYOND_M
    );
  });
}
