import {
  distanceM,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
  type LatLng,
} from '@evenway/core';

const JOIN_WITHIN_M = 5;
// No real junction has more arms, and a heap of lines on one spot must stay cheap.
const MAX_ENDS_PER_CELL = 16;
const NEIGHBOURING = [-1, 0, 1];
const MAX_COLUMNS = 2 ** 24;

function rowOf({ lat }: LatLng): number {
  return Math.floor((lat * METRES_PER_DEGREE_LAT) / JOIN_WITHIN_M);
}

function cellOf({ lng }: LatLng, row: number): number {
  const rowLat = (row * JOIN_WITHIN_M) / METRES_PER_DEGREE_LAT;
  // Cells are wider than the reach, since a degree's length varies within a row.
  const column = (lng * metresPerDegreeLng(rowLat)) / (JOIN_WITHIN_M + 1);
  return row * MAX_COLUMNS + Math.floor(column);
}

/** For each line end, the indexes of the other ends that are near enough to join. */
export function findNearEnds(ends: readonly LatLng[]): number[][] {
  const near = ends.map((): number[] => []);
  const cells = new Map<number, number[]>();
  ends.forEach((point, end) => {
    const row = rowOf(point);
    for (const rowStep of NEIGHBOURING) {
      const middleCell = cellOf(point, row + rowStep);
      for (const columnStep of NEIGHBOURING) {
        cells.get(middleCell + columnStep)?.forEach(other => {
          if (distanceM(point, ends[other]) <= JOIN_WITHIN_M) {
            near[end].push(other);
            near[other].push(end);
          }
        });
      }
    }
    const cell = cellOf(point, row);
    cells.set(
      cell,
      [...(cells.get(cell) ?? []), end].slice(-MAX_ENDS_PER_CELL),
    );
  });
  return near;
}
