import { decodeLine, measureLine } from '../../geo/index.ts';
import { getPinErrorM, trailReachM } from '../fit.ts';
import { PIN_ON_TRAIL_M } from '../limits.ts';
import { findPasses } from './passes.ts';
import { placeStations, type Stations } from './stations.ts';
import type {
  AlongTheWay,
  CourseInput,
  Hazard,
  LineRange,
  WayEntry,
} from './types.ts';

export function isHazard(entry: WayEntry): entry is Hazard {
  return entry.kind !== 'toilet' && entry.kind !== 'bench';
}

function listPinEntries(line: Stations, { pins }: CourseInput): WayEntry[] {
  return pins
    .filter(pin => pin.status === 'open')
    .flatMap(pin => {
      const spot = { lat: pin.lat, lng: pin.lng };
      return findPasses(
        line,
        `pin:${pin.id}`,
        [spot],
        trailReachM(pin),
        getPinErrorM(pin),
      ).map((pass): WayEntry => ({ ...pass, kind: 'pin', pin }));
    });
}

function landmarkEntries(line: Stations, input: CourseInput): WayEntry[] {
  return input.landmarks.flatMap(landmark => {
    const { kind, id, outline } = landmark;
    return findPasses(
      line,
      `${kind}:${id}`,
      decodeLine(outline),
      PIN_ON_TRAIL_M,
    ).map((pass): WayEntry => ({ ...pass, kind, landmark }));
  });
}

/** Gaps that follow each other make one entry. */
function gapEntries({ points, gaps }: CourseInput): WayEntry[] {
  const { alongM } = measureLine(points);
  const entries: WayEntry[] = [];
  gaps.forEach((gap, index) => {
    if (gaps[index - 1] === gap - 1) {
      entries[entries.length - 1].toM = alongM[gap + 1];
    } else {
      entries.push({
        kind: 'gap',
        key: `gap@${gap}`,
        fromM: alongM[gap],
        toM: alongM[gap + 1],
        point: points[gap],
        awayM: 0,
      });
    }
  });
  return entries;
}

export function entriesAlong(line: Stations, input: CourseInput): WayEntry[] {
  return [
    ...listPinEntries(line, input),
    ...landmarkEntries(line, input),
    ...gapEntries(input),
  ].sort((first, second) => first.fromM - second.fromM);
}

function longestWithoutSeat(entries: WayEntry[], lengthM: number): LineRange {
  const seatsM = entries
    .filter(entry => entry.kind === 'bench')
    .flatMap(({ fromM, toM }) => [fromM, toM])
    .sort((first, second) => first - second);
  return [0, ...seatsM]
    .map((fromM, index) => ({ fromM, toM: seatsM[index] ?? lengthM }))
    .reduce((longest, range) =>
      range.toM - range.fromM > longest.toM - longest.fromM ? range : longest,
    );
}

/** Hazards, toilets and benches by distance from the start, one entry for each pass. */
export function alongTheWay(input: CourseInput): AlongTheWay {
  const line = placeStations(input.points);
  const entries = entriesAlong(line, input);
  return {
    lengthM: line.lengthM,
    entries,
    longestWithoutSeat: longestWithoutSeat(entries, line.lengthM),
  };
}
