import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import {
  boundsOf,
  offsetBy,
  padBounds,
  toLineString,
  toPosition,
} from '@evenway/core';
import { writeArchive } from '../../dev/sampleTown/tileWriter.ts';
import { CITY_HALL } from './cityData.ts';

/** Creates a temporary directory for the test file. Returns a function from archive name to path. */
export async function createArchiveDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'evenway-map-'));
  after(() => rm(directory, { recursive: true, force: true }));
  return name => join(directory, `${name}.pmtiles`);
}

export function mapped(layer, properties, ...points) {
  const geometry =
    points.length === 1
      ? { type: 'Point', coordinates: toPosition(points[0]) }
      : toLineString(points);
  return { type: 'Feature', layer, properties, geometry };
}

export const mappedSteps = (...points) =>
  mapped('transportation', { class: 'path', subclass: 'steps' }, ...points);

export const writeTestArchive = (path, features) =>
  writeArchive(path, {
    features: [mapped('transportation', {}, CITY_HALL), ...features],
    bounds: padBounds(boundsOf([CITY_HALL]), 8000),
    attribution: '<a href="https://example.com">&copy; Test mappers</a>',
  });

export const offsetFromHall = (eastM, northM) =>
  offsetBy(CITY_HALL, eastM, northM);
