import { HAZARD_WARNING_M } from '../limits.ts';
import { claim, PASSED_M, wasAnnounced, type Draft } from './announced.ts';
import {
  findEntriesAhead,
  metresPast,
  upcoming,
  type Course,
  type Progress,
  type Upcoming,
} from './course.ts';
import type { ProgressEstimate } from './estimate.ts';
import type { GuidanceState } from './state.ts';
import type { Hazard } from './types.ts';

/** The warning distance from a position or direction that is still uncertain. */
const URGENT_M = 36;
/** A single fix cannot tell whether something this near is ahead or behind. */
const POSITION_ERROR_M = 14;
/** A pin further behind than this was bypassed, not seen. */
const PASSED_UNSEEN_M = 35;

/** The object that all passes of one hazard share. */
function getSource(hazard: Hazard): object {
  if (hazard.kind === 'gap') {
    return hazard;
  }
  return hazard.kind === 'pin' ? hazard.pin : hazard.landmark;
}

/** The hazards from `POSITION_ERROR_M` behind `at` to `aheadM` in front of it. */
function findHazardsAround(
  hazards: Hazard[],
  at: Progress,
  aheadM: number,
): Upcoming<Hazard>[] {
  const from = { ...at, alongM: at.alongM - POSITION_ERROR_M * at.direction };
  return upcoming(hazards, from, POSITION_ERROR_M + aheadM).map(
    ({ item, distanceM }) => ({
      item,
      distanceM: Math.max(0, distanceM - POSITION_ERROR_M),
    }),
  );
}

/** Marks the pass of `hazard` that is nearest ahead of `at` as announced, without an alert. */
function markEquivalentPass(
  { hazards }: Course,
  state: GuidanceState,
  hazard: Hazard,
  at: Progress,
): void {
  const pass = findHazardsAround(
    hazards,
    at,
    HAZARD_WARNING_M + POSITION_ERROR_M,
  ).find(({ item }) => getSource(item) === getSource(hazard));
  if (pass) {
    claim(state, pass.item, at);
  }
}

/** Prevents repeated alerts when the match moves between two legs that share the same ground. */
export function transferAnnouncements(
  course: Course,
  state: GuidanceState,
  from: Progress,
  to: Progress,
): void {
  findHazardsAround(course.hazards, from, HAZARD_WARNING_M)
    .filter(({ item }) => wasAnnounced(state, item.key, from))
    .forEach(({ item }) => markEquivalentPass(course, state, item, to));
}

export function cueHazards(
  course: Course,
  { state, alerts }: Draft,
  { likeliest, opposite, furthest }: ProgressEstimate,
  justJoined: boolean,
): void {
  const { hazards } = course;
  const directions = opposite ? [likeliest, opposite] : [likeliest];

  function announceHazards(due: Upcoming<Hazard>[], at: Progress): void {
    for (const { item: hazard, distanceM } of due) {
      const isOwnPin =
        hazard.kind === 'pin' &&
        state.ownPins.some(({ id }) => id === hazard.pin.id);
      if (isOwnPin || !claim(state, hazard, at)) {
        continue;
      }
      alerts.push({ kind: 'hazard', hazard, distanceM });
      // One alert serves whichever direction the walker then takes.
      directions
        .filter(other => other.direction !== at.direction)
        .forEach(other => markEquivalentPass(course, state, hazard, other));
    }
  }

  if (justJoined) {
    for (const at of directions) {
      announceHazards(findHazardsAround(hazards, at, POSITION_ERROR_M), at);
    }
  }
  if (opposite) {
    announceHazards(upcoming(hazards, likeliest, URGENT_M), likeliest);
  } else {
    announceHazards(
      findEntriesAhead(course, hazards, likeliest, HAZARD_WARNING_M),
      likeliest,
    );
    announceHazards(upcoming(hazards, furthest, URGENT_M), furthest);
  }
}

export function cuePassedPins(
  course: Course,
  { state, alerts }: Draft,
  at: Progress,
): void {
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
