import {
  boundsOf,
  centreOf,
  distanceM,
  METRES_PER_DEGREE_LAT,
  type LatLng,
  type Place,
} from '@evenway/core';
import type { PlaceRow } from '../../db/places.ts';
import { PROMINENCE } from '../placeIndex.ts';
import {
  DISTRICTS,
  MAIN_ROADS,
  THROUGH_ROADS,
  TOWNS,
  type Tags,
} from '../schema.ts';
import { deriveEnglishName } from './englishNames.ts';

type Sort = [kind: Place['kind'], prominence: number];
type Sightings = Omit<PlaceRow, 'lat' | 'lng'> & {
  points: LatLng[];
  isLine?: boolean;
};

export interface PlaceGatherer {
  add(layer: string, tags: Tags, points: LatLng[]): void;
  places(): Generator<PlaceRow>;
}

export const NAMED_LAYERS = [
  'place',
  'poi',
  'mountain_peak',
  'park',
  'water_name',
  'waterway',
  'transportation_name',
];

/** Each is named after something nearby that is the better answer. */
const NAMESAKES = [
  'bus',
  'entrance',
  'bench',
  'parking',
  'bicycle_parking',
  'bicycle_rental',
  'atm',
];

/** Sightings of one name that lie this near each other are one place. */
const SAME_SPOT_M = 250;
const SAME_LINE_M = 1500;

function sortOfPoi(poiClass: string): Sort {
  switch (poiClass) {
    case 'castle':
      return ['place', PROMINENCE.monument];
    case 'railway':
      return ['station', PROMINENCE.station];
    case 'park':
    case 'garden':
      return ['park', PROMINENCE.sight];
    case 'attraction':
    case 'museum':
    case 'college':
    case 'town_hall':
      return ['place', PROMINENCE.sight];
    default:
      return ['place', PROMINENCE.other];
  }
}

function sortOf(layer: string, featureClass: string): Sort {
  const isIn = (...lists: string[][]): boolean =>
    lists.some(list => list.includes(featureClass));
  switch (layer) {
    case 'poi':
      return sortOfPoi(featureClass);
    case 'place':
      return [
        'area',
        isIn(TOWNS, DISTRICTS) ? PROMINENCE.district : PROMINENCE.neighbourhood,
      ];
    case 'transportation_name':
      return [
        'street',
        isIn(MAIN_ROADS, THROUGH_ROADS)
          ? PROMINENCE.other
          : PROMINENCE.sideStreet,
      ];
    case 'park':
    case 'mountain_peak':
      return ['park', PROMINENCE.sight];
    default:
      return ['place', PROMINENCE.sight];
  }
}

export function textOf(tag: Tags[string] | undefined): string | null {
  return (
    String(tag ?? '')
      .replace(/\p{Cc}/gu, ' ')
      .trim() || null
  );
}

/** Groups points whose grid squares touch, which takes one pass however many there are. */
function clusters(points: LatLng[], squareM: number): LatLng[][] {
  const cell = (degrees: number): number =>
    Math.floor((degrees * METRES_PER_DEGREE_LAT) / squareM);
  const squares = new Map<string, LatLng[]>();
  for (const point of points) {
    const key = `${cell(point.lat)} ${cell(point.lng)}`;
    squares.set(key, [...(squares.get(key) ?? []), point]);
  }
  const found: LatLng[][] = [];
  for (const [key, first] of squares) {
    squares.delete(key);
    const reached = [first];
    for (const [{ lat, lng }] of reached) {
      for (let side = 0; side < 9 && squares.size > 0; side++) {
        const beside = `${cell(lat) + (side % 3) - 1} ${cell(lng) + Math.floor(side / 3) - 1}`;
        const square = squares.get(beside);
        if (square) {
          squares.delete(beside);
          reached.push(square);
        }
      }
    }
    found.push(reached.flat());
  }
  return found;
}

function middlemost(points: LatLng[]): LatLng {
  const centre = centreOf(boundsOf(points));
  return points.reduce((best, point) =>
    distanceM(point, centre) < distanceM(best, centre) ? point : best,
  );
}

/** Makes one place of a street's many pieces, and keeps apart namesakes across town. */
export function gatherPlaces(): PlaceGatherer {
  const seen = new Map<string, Sightings>();
  return {
    add(layer, tags, points) {
      const name = textOf(tags.name);
      const featureClass = String(tags.class);
      if (!name || NAMESAKES.includes(featureClass)) {
        return;
      }
      const [kind, prominence] = sortOf(layer, featureClass);
      const key = `${kind} ${name}`;
      const place: Sightings = seen.get(key) ?? {
        name,
        englishName: null,
        kind,
        prominence,
        points: [],
      };
      place.englishName ??= textOf(tags['name:en'] ?? tags['name:latin']);
      place.prominence = Math.min(place.prominence, prominence);
      place.points.push(...points);
      place.isLine ||= points.length > 1;
      seen.set(key, place);
    },
    *places() {
      for (const { points, isLine, ...place } of seen.values()) {
        place.englishName ??= deriveEnglishName(place.name, place.kind);
        for (const cluster of clusters(
          points,
          isLine ? SAME_LINE_M : SAME_SPOT_M,
        )) {
          yield { ...place, ...middlemost(cluster) };
        }
      }
    },
  };
}
