import {
  measureLine,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
  pointAlong,
  type LatLng,
} from '../../geo/index.ts';

const SPACING_M = 2;
/** The nearest-station search is exact up to this distance, which covers the off-route limit. */
const EXACT_SEARCH_M = 50;
/** Its relative error beyond `EXACT_SEARCH_M`. */
const NEAREST_TOLERANCE = 0.02;

/** A line as evenly spaced points, so that a place on it is an index. */
export interface Stations {
  points: LatLng[];
  spacingM: number;
  lengthM: number;
}

export interface NearStation {
  station: number;
  awayM: number;
}

export function placeStations(linePoints: readonly LatLng[]): Stations {
  const line = measureLine(linePoints);
  const hops = Math.round(line.lengthM / SPACING_M);
  const spacingM = hops > 0 ? line.lengthM / hops : SPACING_M;
  const points = Array.from({ length: hops + 1 }, (_, station) =>
    pointAlong(line, station * spacingM),
  );
  return { points, spacingM, lengthM: line.lengthM };
}

function rulerFrom(target: LatLng): (point: LatLng) => number {
  const lngScale = metresPerDegreeLng(target.lat);
  return ({ lat, lng }) =>
    Math.sqrt(
      ((lng - target.lng) * lngScale) ** 2 +
        ((lat - target.lat) * METRES_PER_DEGREE_LAT) ** 2,
    );
}

/** A line needs this many stations to come so much closer, so a search may skip them. */
function stationsToClose({ spacingM }: Stations, metres: number): number {
  return Math.max(1, Math.floor(metres / spacingM));
}

export function findNearestStation(
  line: Stations,
  target: LatLng,
): NearStation {
  const measure = rulerFrom(target);
  let nearest = { station: 0, awayM: Infinity };
  for (let station = 0; station < line.points.length;) {
    const awayM = measure(line.points[station]);
    if (awayM < nearest.awayM) {
      nearest = { station, awayM };
    }
    const toleranceM =
      Math.max(0, nearest.awayM - EXACT_SEARCH_M) * NEAREST_TOLERANCE;
    station += stationsToClose(line, awayM - nearest.awayM + toleranceM);
  }
  return nearest;
}

/** Each unbroken run of stations within reach of a point. */
export function runsNear(
  line: Stations,
  target: LatLng,
  reachM: number,
): NearStation[][] {
  const measure = rulerFrom(target);
  const runs: NearStation[][] = [];
  let inRun = false;
  for (let station = 0; station < line.points.length;) {
    const awayM = measure(line.points[station]);
    if (awayM <= reachM) {
      if (!inRun) {
        runs.push([]);
      }
      runs[runs.length - 1].push({ station, awayM });
    }
    inRun = awayM <= reachM;
    station += stationsToClose(line, awayM - reachM);
  }
  return runs;
}

/** The stations where a run stops coming closer. */
export function closestApproaches(run: NearStation[]): NearStation[] {
  return run.filter(
    ({ awayM }, index) =>
      awayM < (run[index - 1]?.awayM ?? Infinity) &&
      awayM <= (run[index + 1]?.awayM ?? Infinity),
  );
}
