import type { LatLng, Place } from '@evenway/core';
import type { Queryable } from '../db/database.ts';
import { findTrailsNamed } from '../db/places.ts';
import { searchKey } from '../lib/text.ts';
import { MAX_RESULTS_PER_SOURCE, type PlaceIndex } from './placeIndex.ts';

interface PlaceSearch {
  viewerId: string;
  query: string;
  /** Equal matches are sorted by their distance from here. */
  near: LatLng;
}

// While 광화문 is typed, a Korean keyboard passes through 광화ㅁ or 광홤, then 광화무.
const TRAILING_CONSONANT = /(?<=[가-힣]\s*)[ㄱ-ㅎ]$/;
const TRAILING_SYLLABLE = /(?<=[가-힣]\s*)[가-힣]$/;
const TRAILING_FINAL_JAMO = /[\u11A8-\u11C2]$/;

const toJamoKey = (text: string): string => searchKey(text).normalize('NFD');

/** Searches map and trail names. The last Hangul syllable of `query` may be incomplete. */
export async function searchPlaces(
  db: Queryable,
  index: PlaceIndex,
  { viewerId, query, near }: PlaceSearch,
): Promise<Place[]> {
  async function findMatches(text: string): Promise<Place[]> {
    const trails = await findTrailsNamed(
      db,
      viewerId,
      text,
      near,
      MAX_RESULTS_PER_SOURCE,
    );
    return index.search(text, near, trails);
  }

  const matches = await findMatches(query.replace(TRAILING_CONSONANT, ''));
  if (matches.length > 0 || !TRAILING_SYLLABLE.test(query)) {
    return matches;
  }
  const jamoPrefix = toJamoKey(query).replace(TRAILING_FINAL_JAMO, '');
  const candidates = await findMatches(query.replace(TRAILING_SYLLABLE, ''));
  return candidates.filter(({ name }) => toJamoKey(name).includes(jamoPrefix));
}
