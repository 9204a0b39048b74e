import {
  metresPerDegreeLng,
  METRES_PER_DEGREE_LAT,
  type LatLng,
  type Place,
} from '@evenway/core';
import type { PlaceRow } from '../db/places.ts';
import { searchKey } from '../lib/text.ts';
import { buildNgramIndex } from './ngramIndex.ts';

/** Among names that match equally well, the lower comes first. */
export const PROMINENCE = {
  district: 0,
  monument: 1,
  station: 2,
  neighbourhood: 3,
  sight: 4,
  trail: 5,
  other: 6,
  sideStreet: 7,
};

export const MAX_RESULTS_PER_SOURCE = 10;

export interface PlaceIndex {
  /** The best places for a query, in one order with the trails that matched it. */
  search(query: string, near: LatLng, trails: Place[]): Place[];
}

/** One element per name, in parallel arrays, so that ranking reads no objects. */
interface NameTable {
  names: string[];
  keys: string[];
  keyLengths: number[];
  /** Shared by the names of one place. */
  placeIds: number[];
  kinds: Place['kind'][];
  prominences: number[];
  lats: number[];
  lngs: number[];
}

interface Score {
  rank: number;
  squaredDistance: number;
}

interface NameMatch extends Score {
  nameIndex: number;
  placeId: number;
}

interface ScoredPlace extends Score {
  place: Place;
}

type PlaceBatches = AsyncIterable<PlaceRow[]> | Iterable<PlaceRow[]>;
type DistanceMetric = (lat: number, lng: number) => number;

/** Added to a PROMINENCE value. */
const MATCH_RANK = { exact: 0, prefix: 10, substring: 20 };
/** Keys contain no whitespace, so n-grams that start with this match only prefixes. */
const START_MARKER = ' ';

/** Hyphens and apostrophes vary: Sejong-daero, Sejong daero; Children's, Children’s. */
function foldName(name: string): string {
  return searchKey(name).replace(/[-'’]/g, '');
}

/** Maps name a station after its place, but people search for "... station". */
function listNames({ name, englishName, kind }: PlaceRow): string[] {
  const names = englishName ? [name, englishName] : [name];
  if (kind !== 'station') {
    return names;
  }
  const inFull = names
    .filter(short => !/(역|station)$/i.test(short))
    .map(short =>
      /\p{Script=Hangul}/u.test(short)
        ? `${short.replace(/\s*\(.*\)$/, '')}역`
        : `${short} Station`,
    );
  return [...names, ...inFull];
}

async function loadNameTable(batches: PlaceBatches): Promise<NameTable> {
  const table: NameTable = {
    names: [],
    keys: [],
    keyLengths: [],
    placeIds: [],
    kinds: [],
    prominences: [],
    lats: [],
    lngs: [],
  };
  for await (const rows of batches) {
    for (const row of rows) {
      const placeId = table.names.length;
      for (const name of listNames(row)) {
        const key = foldName(name);
        table.names.push(name);
        table.keys.push(key);
        table.keyLengths.push(key.length);
        table.placeIds.push(placeId);
        table.kinds.push(row.kind);
        table.prominences.push(row.prominence);
        table.lats.push(row.lat);
        table.lngs.push(row.lng);
      }
    }
  }
  return table;
}

/** The metric returns the squared distance from `origin`, in degrees of latitude. */
function createDistanceMetric(origin: LatLng): DistanceMetric {
  const lngScale = metresPerDegreeLng(origin.lat) / METRES_PER_DEGREE_LAT;
  return (lat, lng) =>
    (lat - origin.lat) ** 2 + ((lng - origin.lng) * lngScale) ** 2;
}

function compareScores(first: Score, second: Score): number {
  return (
    first.rank - second.rank || first.squaredDistance - second.squaredDistance
  );
}

/** Keeps `matches` sorted, with one match per place and at most MAX_RESULTS_PER_SOURCE. */
function insertMatch(matches: NameMatch[], match: NameMatch): void {
  let index = matches.findIndex(({ placeId }) => placeId === match.placeId);
  if (index < 0) {
    index = Math.min(matches.length, MAX_RESULTS_PER_SOURCE - 1);
  }
  if (index < matches.length && compareScores(match, matches[index]) >= 0) {
    return;
  }
  while (index > 0 && compareScores(match, matches[index - 1]) < 0) {
    matches[index] = matches[index - 1];
    index--;
  }
  matches[index] = match;
}

function getMatchRank(isPrefix: boolean, isSameLength: boolean): number {
  if (!isPrefix) {
    return MATCH_RANK.substring;
  }
  return isSameLength ? MATCH_RANK.exact : MATCH_RANK.prefix;
}

function scoreTrails(
  trails: Place[],
  queryKey: string,
  measureDistance: DistanceMetric,
): ScoredPlace[] {
  return trails.map(place => {
    const key = foldName(place.name);
    return {
      place,
      rank:
        PROMINENCE.trail +
        getMatchRank(key.startsWith(queryKey), key.length === queryKey.length),
      squaredDistance: measureDistance(place.lat, place.lng),
    };
  });
}

/**
 * The map's names, held in memory and indexed by n-gram. A Korean query is
 * often one or two syllables, too short for the database's trigram index.
 */
export async function buildPlaceIndex(
  batches: PlaceBatches,
): Promise<PlaceIndex> {
  const { names, keys, keyLengths, placeIds, kinds, prominences, lats, lngs } =
    await loadNameTable(batches);
  const ngramIndex = buildNgramIndex(keys.map(key => START_MARKER + key));

  function findPlaces(
    queryKey: string,
    measureDistance: DistanceMetric,
  ): ScoredPlace[] {
    const matches: NameMatch[] = [];

    function testCandidate(nameIndex: number, isPrefix: boolean): void {
      const rank =
        prominences[nameIndex] +
        getMatchRank(isPrefix, keyLengths[nameIndex] === queryKey.length);
      const squaredDistance = measureDistance(lats[nameIndex], lngs[nameIndex]);
      // Most candidates lose on their score, which is cheaper to test than their text.
      if (
        matches.length === MAX_RESULTS_PER_SOURCE &&
        compareScores(
          { rank, squaredDistance },
          matches[MAX_RESULTS_PER_SOURCE - 1],
        ) >= 0
      ) {
        return;
      }
      const offset = keys[nameIndex].indexOf(queryKey);
      if (isPrefix ? offset === 0 : offset > 0) {
        const placeId = placeIds[nameIndex];
        insertMatch(matches, { rank, squaredDistance, nameIndex, placeId });
      }
    }

    ngramIndex.forEachCandidate(START_MARKER + queryKey, nameIndex =>
      testCandidate(nameIndex, true),
    );
    // Every prefix match outranks every substring match.
    if (matches.length < MAX_RESULTS_PER_SOURCE) {
      ngramIndex.forEachCandidate(queryKey, nameIndex =>
        testCandidate(nameIndex, false),
      );
    }
    return matches.map(({ nameIndex, rank, squaredDistance }) => ({
      place: {
        name: names[nameIndex],
        kind: kinds[nameIndex],
        lat: lats[nameIndex],
        lng: lngs[nameIndex],
        trailId: null,
      },
      rank,
      squaredDistance,
    }));
  }

  return {
    search(query, near, trails) {
      const queryKey = foldName(query);
      const measureDistance = createDistanceMetric(near);
      return [
        ...(queryKey ? findPlaces(queryKey, measureDistance) : []),
        ...scoreTrails(trails, queryKey, measureDistance),
      ]
        .sort(compareScores)
        .map(({ place }) => place);
    },
  };
}
