import { createHash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  boundsOf,
  measureLine,
  padBounds,
  pointAlong,
  type LandmarkKind,
  type LatLng,
} from '@evenway/core';
import type { VectorTileFeature } from '@mapbox/vector-tile';
import type { LandmarkRow } from '../../db/landmarks.ts';
import type { PlaceRow } from '../../db/places.ts';
import { decodeTile, type Archive } from '../archive.ts';
import { featuresOf, type Tags } from '../schema.ts';
import { fromTile, tilesCovering, type TileAddress } from '../tileGrid.ts';
import { flightPieces, wholeFlights, type FlightPiece } from './flights.ts';
import { gatherPlaces, NAMED_LAYERS, textOf } from './places.ts';

export interface MappedFeatures {
  places: PlaceRow[];
  landmarks: LandmarkRow[];
}

type Amenity = Pick<LandmarkRow, 'kind' | 'name' | 'access' | 'wheelchair'>;

/** An archive may cover a whole country; one city's server needs no more than this. */
const REACH_FROM_HALL_M = 50_000;
const PLACES_PER_TURN = 1000;
/** Smaller than a clustering cell, so that one street forms one cluster. */
const SAMPLE_INTERVAL_M = 400;

const CLOSED_TO_VISITORS = ['private', 'no'];
const TOILET_ACCESS = new Map<unknown, LandmarkRow['access']>([
  ['yes', 'public'],
  ['public', 'public'],
  ['permissive', 'public'],
  ['customers', 'customers'],
]);
const WHEELCHAIR_VALUES = ['yes', 'limited', 'no'] as const;

function amenityOf(tags: Tags): Amenity | null {
  const classes = [tags.class, tags.subclass];
  if (CLOSED_TO_VISITORS.includes(String(tags.access))) {
    return null;
  }
  if (classes.includes('toilets')) {
    return {
      kind: 'toilet',
      name: textOf(tags.name),
      access: TOILET_ACCESS.get(tags.access),
      wheelchair: WHEELCHAIR_VALUES.find(value => value === tags.wheelchair),
    };
  }
  return classes.includes('bench') ? { kind: 'bench', name: null } : null;
}

/** Returns points at most `SAMPLE_INTERVAL_M` apart along `feature`, or the point that it is. */
function samplePoints(feature: VectorTileFeature, tile: TileAddress): LatLng[] {
  return feature.loadGeometry().flatMap(vertices => {
    const points = vertices.map(vertex =>
      fromTile(tile, feature.extent, vertex),
    );
    if (points.length === 1) {
      return points;
    }
    const line = measureLine(points);
    const intervalCount = Math.max(
      2,
      Math.ceil(line.lengthM / SAMPLE_INTERVAL_M),
    );
    return Array.from({ length: intervalCount + 1 }, (_, index) =>
      pointAlong(line, (line.lengthM * index) / intervalCount),
    );
  });
}

/** Tiles carry no lasting ids, so a thing is known by where it is. */
function idOf(kind: LandmarkKind, points: LatLng[]): string {
  const hash = createHash('sha256').update(JSON.stringify(points));
  return `${kind}-${hash.digest('hex').slice(0, 12)}`;
}

/** Reads the most detailed tiles one by one, letting requests through between them. */
export async function readFeatures(
  archive: Archive,
  cityHall: LatLng,
  signal?: AbortSignal,
): Promise<MappedFeatures> {
  const gatherer = gatherPlaces();
  const pieces: FlightPiece[] = [];
  const landmarks = new Map<string, LandmarkRow>();
  function addLandmark(amenity: Amenity, points: LatLng[]): void {
    const id = idOf(amenity.kind, points);
    landmarks.set(id, { ...amenity, id, points, surveyedAt: archive.mappedAt });
  }

  const city = padBounds(boundsOf([cityHall]), REACH_FROM_HALL_M);
  for (const address of tilesCovering(city, archive.maxZoom)) {
    await nextTurn(undefined, { signal });
    const tile = await decodeTile(archive, address);
    for (const feature of featuresOf(tile, 'transportation')) {
      if (feature.properties.subclass === 'steps') {
        pieces.push(...flightPieces(feature, address));
      }
    }
    for (const layer of NAMED_LAYERS) {
      for (const feature of featuresOf(tile, layer)) {
        const points = samplePoints(feature, address);
        gatherer.add(layer, feature.properties, points);
        const amenity = layer === 'poi' && amenityOf(feature.properties);
        if (amenity) {
          points.forEach(point => addLandmark(amenity, [point]));
        }
      }
    }
  }

  for (const flight of wholeFlights(pieces)) {
    addLandmark({ kind: 'steps', name: null }, flight);
  }
  const places: PlaceRow[] = [];
  for (const place of gatherer.places()) {
    if (places.push(place) % PLACES_PER_TURN === 0) {
      await nextTurn(undefined, { signal });
    }
  }
  return { places, landmarks: [...landmarks.values()] };
}
