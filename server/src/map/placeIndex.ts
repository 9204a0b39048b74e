import {
  metresPerDegreeLng,
  METRES_PER_DEGREE_LAT,
  type LatLng,
  type Place,
} from '@evenway/core';
import type { PlaceRow } from '../db/places.ts';
import { searchKey } from '../lib/text.ts';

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

export const RESULTS_OF_EACH_SORT = 10;

export interface PlaceIndex {
  add(rows: PlaceRow[]): void;
  /** The best places for a query, in one order with the trails that matched it. */
  search(query: string, near: LatLng, trails: Place[]): Place[];
}

interface Entry extends LatLng {
  kind: Place['kind'];
  trailId: string | null;
  prominence: number;
  /** Each name, and at the same position its folded form. */
  names: string[];
  keys: string[];
}

interface Match {
  entry: Entry;
  name: string;
  rank: number;
  remoteness: number;
}

const RANK = { whole: 0, start: 10, inside: 20 };
const NGRAM_LENGTHS = [1, 2, 3];
/** Folded names contain no whitespace, so n-grams that start with this match only prefixes. */
const START_MARKER = ' ';

/** Romanised names are hyphenated at will: Sejong-daero, Sejong daero. */
function fold(text: string): string {
  return searchKey(text).replaceAll('-', '');
}

/** Maps name a station after its place, but people search for "... station". */
function namesOf({ name, englishName, kind }: PlaceRow): string[] {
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

function bestMatch(
  entry: Entry,
  key: string,
  near: LatLng,
  lngScale: number,
): Match | null {
  let best: Match | null = null;
  for (let index = 0; index < entry.keys.length; index++) {
    const at = entry.keys[index].indexOf(key);
    if (at < 0) {
      continue;
    }
    const isWhole = entry.keys[index].length === key.length;
    const rank =
      entry.prominence +
      (isWhole ? RANK.whole : at === 0 ? RANK.start : RANK.inside);
    if (!best || rank < best.rank) {
      const remoteness =
        (entry.lat - near.lat) ** 2 + ((entry.lng - near.lng) * lngScale) ** 2;
      best = { entry, name: entry.names[index], rank, remoteness };
    }
  }
  return best;
}

function bestFirst(first: Match, second: Match): number {
  return first.rank - second.rank || first.remoteness - second.remoteness;
}

function bestMatches(entries: Entry[], key: string, near: LatLng): Match[] {
  const lngScale = metresPerDegreeLng(near.lat) / METRES_PER_DEGREE_LAT;
  const best: Match[] = [];
  for (const entry of entries) {
    const match = bestMatch(entry, key, near, lngScale);
    const last = Math.min(best.length, RESULTS_OF_EACH_SORT - 1);
    if (match && (!best[last] || bestFirst(match, best[last]) < 0)) {
      best[last] = match;
      best.sort(bestFirst);
    }
  }
  return best;
}

/** Returns every substring of `text` that has `length` code units. */
function listNgrams(text: string, length: number): string[] {
  return Array.from({ length: text.length - length + 1 }, (_, start) =>
    text.slice(start, start + length),
  );
}

function listIndexedNgrams(key: string): string[] {
  return NGRAM_LENGTHS.flatMap(length =>
    listNgrams(START_MARKER + key, length),
  );
}

/**
 * The map's names, held in memory and indexed by n-gram. A Korean query is
 * often one or two syllables, too short for the database's trigram index.
 */
export function createPlaceIndex(): PlaceIndex {
  const entriesByNgram = new Map<string, Entry[]>();

  /** Returns the entries that have the rarest n-gram of `text`. */
  function findCandidates(text: string): Entry[] {
    const length = Math.min(text.length, Math.max(...NGRAM_LENGTHS));
    const [candidates] = listNgrams(text, length)
      .map(ngram => entriesByNgram.get(ngram) ?? [])
      .sort((first, second) => first.length - second.length);
    return candidates;
  }

  function findPlaceMatches(key: string, near: LatLng): Match[] {
    const prefixMatches = bestMatches(
      findCandidates(START_MARKER + key),
      key,
      near,
    ).filter(({ rank }) => rank < RANK.inside);
    return prefixMatches.length === RESULTS_OF_EACH_SORT
      ? prefixMatches
      : bestMatches(findCandidates(key), key, near);
  }

  return {
    add(rows) {
      for (const row of rows) {
        const { kind, prominence, lat, lng } = row;
        const names = namesOf(row);
        const keys = names.map(fold);
        const entry = {
          kind,
          trailId: null,
          prominence,
          lat,
          lng,
          names,
          keys,
        };
        for (const ngram of new Set(keys.flatMap(listIndexedNgrams))) {
          const entries = entriesByNgram.get(ngram) ?? [];
          entries.push(entry);
          entriesByNgram.set(ngram, entries);
        }
      }
    },
    search(query, near, trails) {
      const key = fold(query);
      const placeMatches = key ? findPlaceMatches(key, near) : [];
      const trailEntries = trails.map(({ kind, trailId, lat, lng, name }) => ({
        kind,
        trailId,
        prominence: PROMINENCE.trail,
        lat,
        lng,
        names: [name],
        keys: [fold(name)],
      }));
      return [...placeMatches, ...bestMatches(trailEntries, key, near)]
        .sort(bestFirst)
        .map(({ name, entry: { kind, lat, lng, trailId } }) => ({
          name,
          kind,
          lat,
          lng,
          trailId,
        }));
    },
  };
}
