import {
  distanceM,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
  pointBetween,
  type LatLng,
} from './point.ts';

/** A line of one point or more, with each point's distance from the start. */
export interface MeasuredLine {
  points: readonly LatLng[];
  alongM: readonly number[];
  lengthM: number;
}

export interface LineMatch {
  point: LatLng;
  alongM: number;
  awayM: number;
}

export function measureLine(points: readonly LatLng[]): MeasuredLine {
  const alongM = [0];
  for (let index = 1; index < points.length; index++) {
    alongM.push(
      alongM[index - 1] + distanceM(points[index - 1], points[index]),
    );
  }
  return { points, alongM, lengthM: alongM[alongM.length - 1] };
}

export function lineLengthM(points: readonly LatLng[]): number {
  return measureLine(points).lengthM;
}

/** The index of the point that starts the hop holding this distance. */
function findHopIndex(line: MeasuredLine, atM: number): number {
  let low = 0;
  let high = line.points.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line.alongM[middle] <= atM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

export function pointAlong(line: MeasuredLine, atM: number): LatLng {
  const { points, alongM } = line;
  if (atM <= 0) {
    return points[0];
  }
  if (atM >= line.lengthM) {
    return points[points.length - 1];
  }
  const hop = findHopIndex(line, atM);
  const share = (atM - alongM[hop]) / (alongM[hop + 1] - alongM[hop]);
  return pointBetween(points[hop], points[hop + 1], share);
}

export function sliceLine(
  line: MeasuredLine,
  fromM: number,
  toM: number,
): LatLng[] {
  const inner = line.points.filter(
    (_, index) => line.alongM[index] > fromM && line.alongM[index] < toM,
  );
  return [pointAlong(line, fromM), ...inner, pointAlong(line, toM)];
}

export function nearestOnHop(
  line: MeasuredLine,
  hop: number,
  target: LatLng,
): LineMatch {
  const next = Math.min(hop + 1, line.points.length - 1);
  const from = line.points[hop];
  const to = line.points[next];
  const lngScale = metresPerDegreeLng(target.lat);
  const hopX = (to.lng - from.lng) * lngScale;
  const hopY = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  const targetX = (target.lng - from.lng) * lngScale;
  const targetY = (target.lat - from.lat) * METRES_PER_DEGREE_LAT;
  const projected =
    (targetX * hopX + targetY * hopY) / (hopX * hopX + hopY * hopY || 1);
  const share = Math.max(0, Math.min(1, projected));
  return {
    point: pointBetween(from, to, share),
    alongM: line.alongM[hop] + (line.alongM[next] - line.alongM[hop]) * share,
    awayM: Math.sqrt(
      (targetX - hopX * share) ** 2 + (targetY - hopY * share) ** 2,
    ),
  };
}

export function nearestOnLine(line: MeasuredLine, target: LatLng): LineMatch {
  let nearest = nearestOnHop(line, 0, target);
  for (let hop = 1; hop < line.points.length - 1; hop++) {
    const match = nearestOnHop(line, hop, target);
    if (match.awayM < nearest.awayM) {
      nearest = match;
    }
  }
  return nearest;
}
