import type { Pin } from '../../contract/pins.ts';
import type { Fix } from '../../contract/walks.ts';
import { OFF_ROUTE_AFTER_MS } from '../limits.ts';
import type { Direction } from './course.ts';
import type { Guess } from './matcher.ts';
import type { LineRange } from './types.ts';

/** A hazard or corner that was announced to someone going one way. */
export interface Announced extends LineRange {
  key: string;
  direction: Direction;
}

type PinPlace = Pick<Pin, 'id' | 'lat' | 'lng'>;

/** Plain JSON. It stays valid when the course is rebuilt from the same line. */
export interface GuidanceState {
  /** The newest accurate fix. */
  fix: Fix | null;
  /** Where the last stride of a few metres ended, and which way it went. */
  stride: { end: Fix; headingDeg: number | null } | null;
  /** The likeliest first, as of `matchedFix`. Empty until the line is reached. */
  guesses: Guess[];
  matchedFix: Fix | null;
  /** The distance to the line in the last `approaching` alert. Null if there was none. */
  approachAlertM: number | null;
  /** Where along the line the walker first reached it. */
  joinedAtM: number | null;
  /** Since when every fix has been beyond the off-route distance. */
  awaySinceMs: number | null;
  /** Off route was announced, and the walker is not yet well back. */
  departed: boolean;
  arrived: boolean;
  /** The last arrival was back at the start. */
  returned: boolean;
  turnedBack: boolean;
  /** Only those still nearby. */
  announced: Announced[];
  /** The pins not to ask about again. */
  passedPinIds: string[];
  /** The walker's own pins, until they have moved away from them. */
  ownPins: PinPlace[];
}

export function startGuidance(): GuidanceState {
  return {
    fix: null,
    stride: null,
    guesses: [],
    matchedFix: null,
    approachAlertM: null,
    joinedAtM: null,
    awaySinceMs: null,
    departed: false,
    arrived: false,
    returned: false,
    turnedBack: false,
    announced: [],
    passedPinIds: [],
    ownPins: [],
  };
}

/** Keeps a pin that the walker has just dropped from being announced back to them. */
export function noteOwnPin(
  state: GuidanceState,
  { id, lat, lng }: PinPlace,
): GuidanceState {
  return {
    ...state,
    ownPins: [...state.ownPins, { id, lat, lng }],
    passedPinIds: [...state.passedPinIds, id],
  };
}

export function isOffRoute({ fix, awaySinceMs }: GuidanceState): boolean {
  return (
    fix !== null &&
    awaySinceMs !== null &&
    fix.timeMs - awaySinceMs >= OFF_ROUTE_AFTER_MS
  );
}
