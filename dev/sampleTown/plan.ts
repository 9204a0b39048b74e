import { offsetBy, type LatLng } from '@evenway/core';

/** Metres east and north of the city hall, on a plan whose main roads are straight. */
export type Spot = [x: number, y: number];

export const RIVER_Y = -425;
const TILT = 0.2;
const BEND_STEP_M = 30;

/** Bends the plan round the river's curves, so that nothing stays ruler-straight. */
function bend([x, y]: Spot): Spot {
  const fromRiver = y - RIVER_Y;
  const swing = 210 * Math.exp(-((fromRiver / 1300) ** 2));
  const phase = x / 720 + 0.2;
  const east =
    x -
    (fromRiver * swing * Math.cos(phase)) / 900 +
    60 * Math.sin(y / 400 + x / 1100 + 1);
  const north =
    y + swing * Math.sin(phase) + 55 * Math.sin(x / 370 - y / 1300 + 0.9);
  return [
    east * Math.cos(TILT) - north * Math.sin(TILT),
    east * Math.sin(TILT) + north * Math.cos(TILT),
  ];
}

const hall = bend([0, 0]);

export function onGround(cityHall: LatLng, spot: Spot): LatLng {
  const [east, north] = bend(spot);
  return offsetBy(cityHall, east - hall[0], north - hall[1]);
}

export function lineOnGround(cityHall: LatLng, line: Spot[]): LatLng[] {
  return inShortHops(line).map(spot => onGround(cityHall, spot));
}

export function span([ax, ay]: Spot, [bx, by]: Spot): number {
  return Math.sqrt((bx - ax) ** 2 + (by - ay) ** 2);
}

export function between([ax, ay]: Spot, [bx, by]: Spot, share: number): Spot {
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
}

export function inShortHops(line: Spot[]): Spot[] {
  const spots = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const hops = Math.ceil(span(line[index - 1], line[index]) / BEND_STEP_M);
    for (let hop = 1; hop <= hops; hop++) {
      spots.push(between(line[index - 1], line[index], hop / hops));
    }
  }
  return spots;
}

/** A line from a flat list: x, y, x, y and so on. */
export function through(...values: number[]): Spot[] {
  return Array.from({ length: values.length / 2 }, (_, index) => [
    values[index * 2],
    values[index * 2 + 1],
  ]);
}

export function curve(
  from: number,
  to: number,
  step: number,
  spotAt: (value: number) => Spot,
): Spot[] {
  const hops = Math.ceil(Math.abs(to - from) / step);
  return Array.from({ length: hops + 1 }, (_, hop) =>
    spotAt(from + ((to - from) * hop) / hops),
  );
}

/** Anticlockwise, as every shape on the plan is. */
export function box(
  west: number,
  south: number,
  east: number,
  north: number,
): Spot[] {
  return through(west, south, east, south, east, north, west, north);
}

/** A rounded, slightly lumpy shape: a pond, a wood or a contour. */
export interface Blob {
  centre: Spot;
  radiusM: number;
}

export function onRim({ centre, radiusM }: Blob, angle: number): Spot {
  const reach =
    radiusM *
    (1 +
      0.14 * Math.sin(2 * angle + centre[0]) +
      0.07 * Math.sin(3 * angle + centre[1]));
  return [
    centre[0] + reach * Math.cos(angle),
    centre[1] + reach * Math.sin(angle),
  ];
}

export function rim(blob: Blob, from = 0, to = from + 2 * Math.PI): Spot[] {
  return curve(from, to, 0.12, angle => onRim(blob, angle));
}

export function blobHolds(blob: Blob, spot: Spot): boolean {
  const { centre, radiusM } = blob;
  const away = span(centre, spot);
  if (away > radiusM * 1.25) {
    return false;
  }
  const angle = Math.atan2(spot[1] - centre[1], spot[0] - centre[0]);
  return away < span(centre, onRim(blob, angle));
}
