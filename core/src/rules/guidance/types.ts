import type { Landmark } from '../../contract/map.ts';
import type { Pin } from '../../contract/pins.ts';
import type { CityWarningKind } from '../../contract/vocabulary.ts';
import type { LatLng } from '../../geo/index.ts';

/** A trail's line, of one point or more, with what lies on it. */
export interface CourseInput {
  points: readonly LatLng[];
  gaps: readonly number[];
  pins: readonly Pin[];
  landmarks: readonly Landmark[];
}

/** A part of the line, in metres from its start. `fromM` is never the greater. */
export interface LineRange {
  fromM: number;
  toM: number;
}

/** One pass of the line by something. */
export interface WayPass extends LineRange {
  /** Unique to this pass, and the same whatever else is on the trail. */
  key: string;
  point: LatLng;
  /** How far from the line it lies. */
  awayM: number;
}

export type Hazard = WayPass &
  (
    | { kind: 'pin'; pin: Pin }
    | { kind: 'steps' | CityWarningKind; landmark: Landmark }
    | { kind: 'gap' }
  );

export type Amenity = WayPass & {
  kind: 'toilet' | 'bench';
  landmark: Landmark;
};

export type WayEntry = Hazard | Amenity;

export interface AlongTheWay {
  /** Along the whole line, gaps included. */
  lengthM: number;
  /** Nearest the start first. */
  entries: WayEntry[];
  longestWithoutSeat: LineRange;
}

export interface Turn {
  side: 'left' | 'right';
  /** `round` goes back the way it came, and its side means nothing. */
  sharpness: 'slight' | 'plain' | 'sharp' | 'round';
}

/** The way to the nearest point of the line. */
export interface WayToLine {
  point: LatLng;
  distanceM: number;
  /** Clockwise from north, 0 to 360. */
  bearingDeg: number;
  /** From the walker's heading, -180 to 180, right positive. Null if that is not known. */
  relativeDeg: number | null;
}

export type GuidanceAlert =
  | { kind: 'hazard'; hazard: Hazard; distanceM: number }
  | { kind: 'pinPassed'; pin: Pin }
  | { kind: 'turn'; turn: Turn; distanceM: number }
  | { kind: 'approaching'; wayToLine: WayToLine }
  | { kind: 'joinedRoute' }
  | { kind: 'offRoute'; wayToLine: WayToLine }
  | { kind: 'backOnRoute' }
  | { kind: 'reachedStart' }
  | { kind: 'arrived'; returned: boolean };

export type GuidancePhase = 'approaching' | 'onRoute' | 'offRoute' | 'arrived';

/** What the walk screen shows. Distances are whole metres. */
export interface GuidanceView {
  phase: GuidancePhase;
  /** Set while approaching, given a good fix, and from going off route until well back. */
  wayToLine: WayToLine | null;
  /** Walked since joining or last turning back; null until the line is reached. */
  covered: LineRange | null;
  /** Heading for the line's first point. */
  reversed: boolean;
  /** Arrived back at the start, not at the far end. */
  returned: boolean;
  toEndM: number;
  nextHazard: { hazard: Hazard; distanceM: number } | null;
  /** The nearest hazard ahead that blocks this walker. May equal `nextHazard`. */
  nextBlockage: { hazard: Hazard; distanceM: number } | null;
  nextTurn: { turn: Turn; distanceM: number } | null;
}
