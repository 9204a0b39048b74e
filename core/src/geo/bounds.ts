import { offsetBy, type LatLng } from './point.ts';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** GeoJSON's order, used only on the wire and by the map libraries. */
export type Bbox = [west: number, south: number, east: number, north: number];

export function toBbox({ west, south, east, north }: Bounds): Bbox {
  return [west, south, east, north];
}

export function fromBbox([west, south, east, north]: Bbox): Bounds {
  return { west, south, east, north };
}

export function boundsOf(points: readonly LatLng[]): Bounds {
  const bounds = fromBbox([Infinity, Infinity, -Infinity, -Infinity]);
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function cornersOf(bounds: Bounds): [LatLng, LatLng] {
  return [
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
  ];
}

export function centreOf({ west, south, east, north }: Bounds): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function padBounds(bounds: Bounds, marginM: number): Bounds {
  const [southWest, northEast] = cornersOf(bounds);
  return boundsOf([
    offsetBy(southWest, -marginM, -marginM),
    offsetBy(northEast, marginM, marginM),
  ]);
}

export function boundsContain(bounds: Bounds, { lat, lng }: LatLng): boolean {
  return (
    lng >= bounds.west &&
    lng <= bounds.east &&
    lat >= bounds.south &&
    lat <= bounds.north
  );
}
