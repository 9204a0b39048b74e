import { fromPosition, type LatLng } from '@evenway/core';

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

function isPosition(value: unknown): value is number[] {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    typeof value[1] === 'number' &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) < 90 &&
    (value[0] !== 0 || value[1] !== 0)
  );
}

/** Null unless every position is in degrees: skipping one would invent a short cut. */
export function readPoints(positions: unknown): LatLng[] | null {
  return Array.isArray(positions) &&
    positions.length > 0 &&
    positions.every(isPosition)
    ? positions.map(fromPosition)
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
