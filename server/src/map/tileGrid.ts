import type { Bounds, LatLng } from '@evenway/core';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

const MERCATOR_LIMIT_DEG = 85.05;

export function toWorld({ lat, lng }: LatLng): WorldPoint {
  const limited = Math.max(
    -MERCATOR_LIMIT_DEG,
    Math.min(MERCATOR_LIMIT_DEG, lat),
  );
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((limited * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function fromWorld({ x, y }: WorldPoint): LatLng {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

export function tilesCovering(bounds: Bounds, z: number): TileAddress[] {
  const tileAt = (share: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(share * 2 ** z)));
  const first = toWorld({ lat: bounds.north, lng: bounds.west });
  const last = toWorld({ lat: bounds.south, lng: bounds.east });
  const tiles: TileAddress[] = [];
  for (let x = tileAt(first.x); x <= tileAt(last.x); x++) {
    for (let y = tileAt(first.y); y <= tileAt(last.y); y++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function tileKey({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}

/** A tile's own coordinates run from 0 to `extent`. */
export function fromTile(
  tile: TileAddress,
  extent: number,
  { x, y }: { x: number; y: number },
): LatLng {
  const tilesAcross = 2 ** tile.z;
  return fromWorld({
    x: (tile.x + x / extent) / tilesAcross,
    y: (tile.y + y / extent) / tilesAcross,
  });
}
