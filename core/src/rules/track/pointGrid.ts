import {
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
  type LatLng,
} from '../../geo/index.ts';

const SPOTS_PER_CELL_SIDE = 4;
const LABELS_PER_SPOT = 3;
const KEYS_PER_COLUMN = 2 ** 24;

interface Entry {
  x: number;
  y: number;
  label: number;
}

export interface PointGrid {
  add(point: LatLng, label: number): void;
  /** Whether `accept` takes the label of some point within reach. */
  someNear(point: LatLng, accept: (label: number) => boolean): boolean;
}

function keyOf(x: number, y: number): number {
  return Math.floor(x) * KEYS_PER_COLUMN + Math.floor(y);
}

function listAt<Item>(lists: Map<number, Item[]>, key: number): Item[] {
  const list = lists.get(key) ?? [];
  lists.set(key, list);
  return list;
}

/**
 * Labelled points, found by place. A small spot keeps only its first few
 * labels, so a search stays cheap however often a line crosses itself.
 */
export function createPointGrid(origin: LatLng, reachM: number): PointGrid {
  const xScale = metresPerDegreeLng(origin.lat) / reachM;
  const yScale = METRES_PER_DEGREE_LAT / reachM;
  const cells = new Map<number, Entry[]>();
  const spots = new Map<number, number[]>();
  const place = ({ lat, lng }: LatLng): Omit<Entry, 'label'> => ({
    x: (lng - origin.lng) * xScale,
    y: (lat - origin.lat) * yScale,
  });

  return {
    add(point, label) {
      const { x, y } = place(point);
      const labels = listAt(
        spots,
        keyOf(x * SPOTS_PER_CELL_SIDE, y * SPOTS_PER_CELL_SIDE),
      );
      if (labels.length < LABELS_PER_SPOT && !labels.includes(label)) {
        labels.push(label);
        listAt(cells, keyOf(x, y)).push({ x, y, label });
      }
    },
    someNear(point, accept) {
      const { x, y } = place(point);
      const matches = (entry: Entry): boolean =>
        (entry.x - x) ** 2 + (entry.y - y) ** 2 <= 1 && accept(entry.label);
      return [x, x - 1, x + 1].some(column =>
        [y, y - 1, y + 1].some(row =>
          cells.get(keyOf(column, row))?.some(matches),
        ),
      );
    },
  };
}
