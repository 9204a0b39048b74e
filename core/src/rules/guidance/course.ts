import type { FitReason } from '../../contract/fit.ts';
import { trailReachM } from '../fit.ts';
import { HAZARD_WARNING_M, OFF_ROUTE_DISTANCE_M } from '../limits.ts';
import { entriesAlong, isHazard } from './alongTheWay.ts';
import { markSpurStations, MAX_SPUR_LENGTH_M } from './spurs.ts';
import { placeStations, type Stations } from './stations.ts';
import { findCorners, type Corner } from './turns.ts';
import type {
  CourseInput,
  Hazard,
  LineRange,
  Turn,
  WayEntry,
} from './types.ts';

/** A trail prepared for guidance. It is derived data: rebuild it, don't store it. */
export interface Course extends Stations {
  /** Hazards, toilets and benches, including pins too far aside to be announced. */
  entries: WayEntry[];
  hazards: Hazard[];
  /** The subset of `hazards` that blocks the walker's mobility profile. */
  blockages: Hazard[];
  corners: Corner[];
  /** By station. */
  isOnSpur: boolean[];
}

/** 1 is toward the line's last point. */
export type Direction = 1 | -1;

export interface Progress {
  alongM: number;
  direction: Direction;
}

export interface Upcoming<Item> {
  item: Item;
  distanceM: number;
}

/** A pin dropped on a detour belongs to the trail, but nobody on the line meets it. */
function liesInTheWay(hazard: Hazard): boolean {
  return (
    hazard.kind !== 'pin' ||
    hazard.awayM <= Math.max(OFF_ROUTE_DISTANCE_M, trailReachM(hazard.pin))
  );
}

function isBlocking(hazard: Hazard, fitReasons: readonly FitReason[]): boolean {
  return fitReasons.some(
    ({ effect, kind, pinId }) =>
      effect === 'blocked' &&
      (hazard.kind === 'pin'
        ? pinId === hazard.pin.id
        : hazard.kind === 'steps' && kind === 'mappedSteps'),
  );
}

export function buildCourse(
  input: CourseInput,
  fitReasons: readonly FitReason[] = [],
): Course {
  const line = placeStations(input.points);
  const isOnSpur = markSpurStations(line);
  const entries = entriesAlong(line, input);
  const hazards = entries.filter(isHazard).filter(liesInTheWay);
  return {
    ...line,
    entries,
    hazards,
    blockages: hazards.filter(hazard => isBlocking(hazard, fitReasons)),
    corners: findCorners(line, isOnSpur),
    isOnSpur,
  };
}

export function metresToEnd(line: Stations, at: Progress): number {
  return Math.max(0, at.direction > 0 ? line.lengthM - at.alongM : at.alongM);
}

/** To the near edge of a range. Negative once that edge is behind. */
export function metresBefore(range: LineRange, at: Progress): number {
  return at.direction > 0 ? range.fromM - at.alongM : at.alongM - range.toM;
}

/** From the far edge of a range. Negative until that edge is behind. */
export function metresPast(range: LineRange, at: Progress): number {
  return at.direction > 0 ? at.alongM - range.toM : range.fromM - at.alongM;
}

/** What is not yet behind and starts within a distance, nearest first. */
export function upcoming<Item extends LineRange>(
  items: Item[],
  at: Progress,
  withinM: number,
): Upcoming<Item>[] {
  return items
    .filter(
      item => metresPast(item, at) <= 0 && metresBefore(item, at) <= withinM,
    )
    .sort((first, second) => metresBefore(first, at) - metresBefore(second, at))
    .map(item => ({
      item,
      distanceM: Math.max(0, Math.round(metresBefore(item, at))),
    }));
}

/** Like `upcoming`, but the distances exclude spurs, which the walker may skip. */
export function findEntriesAhead<Entry extends WayEntry>(
  { isOnSpur, spacingM }: Course,
  entries: Entry[],
  at: Progress,
  withinM: number,
): Upcoming<Entry>[] {
  const startIndex = Math.round(at.alongM / spacingM);
  const maxSkippedM = 2 * MAX_SPUR_LENGTH_M;

  function getSkippedM(alongLineM: number): number {
    const scannedM = Math.min(alongLineM, HAZARD_WARNING_M + maxSkippedM);
    let skippedM = 0;
    for (let offset = 1; offset * spacingM <= scannedM; offset++) {
      if (isOnSpur[startIndex + offset * at.direction]) {
        skippedM += spacingM;
      }
    }
    return Math.round(skippedM);
  }

  return upcoming(entries, at, withinM + maxSkippedM)
    .map(({ item, distanceM }) => ({
      item,
      distanceM: distanceM - getSkippedM(distanceM),
    }))
    .filter(({ distanceM }) => distanceM <= withinM);
}

export function turnFacing({ turn }: Corner, direction: Direction): Turn {
  const mirrored = turn.side === 'left' ? 'right' : 'left';
  return direction > 0 ? turn : { ...turn, side: mirrored };
}
