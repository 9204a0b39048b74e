import { claim, PASSED_M, wasAnnounced, type Draft } from './announced.ts';
import {
  metresPast,
  upcoming,
  type Course,
  type Progress,
  type Upcoming,
} from './course.ts';
import type { Hazard } from './types.ts';

/** About 50 m, as progress moves a stride at a time. */
const WARNING_M = 52;
/** Until the direction shows, only what cannot wait is announced. */
const URGENT_M = 36;
/** On a first fix, GPS cannot tell whether something this near is ahead or behind. */
const UNDERFOOT_M = 14;
/** A pin further behind than this was bypassed, not seen. */
const PASSED_UNSEEN_M = 35;

export interface Bearings {
  at: Progress;
  /** The opposite reading, while that is about as likely. */
  rival: Progress | null;
  justJoined: boolean;
}

function subjectOf(hazard: Hazard): object {
  if (hazard.kind === 'gap') {
    return hazard;
  }
  return hazard.kind === 'pin' ? hazard.pin : hazard.landmark;
}

function underfoot(hazards: Hazard[], at: Progress): Upcoming<Hazard>[] {
  const back = { ...at, alongM: at.alongM - UNDERFOOT_M * at.direction };
  return upcoming(hazards, back, 2 * UNDERFOOT_M).map(
    ({ item, distanceM }) => ({
      item,
      distanceM: Math.max(0, distanceM - UNDERFOOT_M),
    }),
  );
}

export function cueHazards(
  { hazards }: Course,
  { state, alerts }: Draft,
  { at, rival, justJoined }: Bearings,
): void {
  function announce(
    due: Upcoming<Hazard>[],
    to: Progress,
    alsoTo: Progress | null,
  ): void {
    for (const { item: hazard, distanceM } of due) {
      const justDropped =
        hazard.kind === 'pin' &&
        state.ownPins.some(({ id }) => id === hazard.pin.id);
      if (justDropped || !claim(state, hazard, to)) {
        continue;
      }
      alerts.push({ kind: 'hazard', hazard, distanceM });
      // Whichever way the walker turns out to go, they have heard of it.
      if (alsoTo) {
        [...underfoot(hazards, alsoTo), ...upcoming(hazards, alsoTo, WARNING_M)]
          .filter(({ item }) => subjectOf(item) === subjectOf(hazard))
          .forEach(({ item }) => claim(state, item, alsoTo));
      }
    }
  }

  if (justJoined) {
    announce(underfoot(hazards, at), at, rival);
    if (rival) {
      announce(underfoot(hazards, rival), rival, at);
    }
  }
  announce(upcoming(hazards, at, rival ? URGENT_M : WARNING_M), at, rival);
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
