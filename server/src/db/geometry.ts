import type { Bounds, LatLng } from '@evenway/core';

const SRID = 3857;
const EQUATOR_RADIUS_M = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Web Mercator puts the poles themselves at infinity. */
const MAX_LAT = 89.9;

const LITTLE_ENDIAN = 1;
const HAS_SRID = 0x2000_0000;
const [POINT, LINE_STRING, POLYGON] = [1, 2, 3];

function toEwkb(
  type: number,
  counts: number[],
  points: readonly LatLng[],
): Buffer {
  const header = [type | HAS_SRID, SRID, ...counts];
  const bytes = Buffer.allocUnsafe(1 + header.length * 4 + points.length * 16);
  let offset = bytes.writeUInt8(LITTLE_ENDIAN);
  for (const word of header) {
    offset = bytes.writeUInt32LE(word, offset);
  }
  for (const { lat, lng } of points) {
    const latRad =
      Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS_PER_DEGREE;
    const x = EQUATOR_RADIUS_M * lng * RADIANS_PER_DEGREE;
    const y = EQUATOR_RADIUS_M * Math.asinh(Math.tan(latRad));
    offset = bytes.writeDoubleLE(y, bytes.writeDoubleLE(x, offset));
  }
  return bytes;
}

/**
 * A point, or a line through several, in Web Mercator. Pass it as `$1::geometry`,
 * or many as `$1::bytea[]` with each cast to geometry.
 */
export function toGeometry(points: readonly LatLng[]): Buffer {
  return points.length === 1
    ? toEwkb(POINT, [], points)
    : toEwkb(LINE_STRING, [points.length], points);
}

/** A view as a polygon in Web Mercator. */
export function toEnvelope({ west, south, east, north }: Bounds): Buffer {
  const ring = [
    { lng: west, lat: south },
    { lng: west, lat: north },
    { lng: east, lat: north },
    { lng: east, lat: south },
    { lng: west, lat: south },
  ];
  return toEwkb(POLYGON, [1, ring.length], ring);
}
