import type { LatLng } from '@evenway/core';

const MAX_TEXT_LENGTH = 200;
// ArcGIS tables spell an empty cell this way, and exports keep the spelling.
const SPELLED_NULL = /^(<null>|null)$/i;

/** A provider's value as one tidy line of text, or null for any kind of blank. */
export function readText(value: unknown): string | null {
  if (value === undefined || typeof value === 'object') {
    return null;
  }
  const text = String(value)
    .normalize('NFC')
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return text === '' || SPELLED_NULL.test(text) ? null : text;
}

function readNumber(value: unknown): number {
  return typeof value === 'number' ? value : Number(readText(value) ?? NaN);
}

function readPoint(position: unknown): LatLng | null {
  if (!Array.isArray(position)) {
    return null;
  }
  const lng = readNumber(position[0]);
  const lat = readNumber(position[1]);
  const isUnset = lng === 0 && lat === 0;
  return Math.abs(lng) <= 180 && Math.abs(lat) <= 90 && !isUnset
    ? { lat, lng }
    : null;
}

/** Returns null unless all `positions` are in degrees: omitting one would change the geometry. */
function readPoints(positions: unknown[]): LatLng[] | null {
  const points = positions.map(readPoint);
  return points.length > 0 && points.every(point => point !== null)
    ? points
    : null;
}

/** The readable lines in the coordinates of a line, a multi-line or a polygon. */
export function readLines(coordinates: unknown): LatLng[][] {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  const points = readPoints(coordinates);
  return points ? [points] : coordinates.flatMap(readLines);
}
