import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { PlaceRow } from '../../server/src/db/places.ts';
import {
  buildPlaceIndex,
  MAX_RESULTS_PER_SOURCE,
} from '../../server/src/map/placeIndex.ts';

const ORIGIN = { lat: 0, lng: 0 };

const arbitraryText = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'b', '산'), minLength: 1, maxLength });

const arbitraryRow = fc.record<PlaceRow>({
  name: arbitraryText(7),
  englishName: fc.option(arbitraryText(7)),
  kind: fc.constant('place'),
  prominence: fc.nat(7),
  // Few values, so that distances tie.
  lat: fc.nat(20),
  lng: fc.constant(0),
});

/** Returns 0 for an exact match, 1 for a prefix and 2 for any other substring. */
function getMatchTier(name: string, query: string) {
  return [name === query, name.startsWith(query), true].indexOf(true);
}

function searchByBruteForce(rows: PlaceRow[], query: string) {
  return rows
    .flatMap(row =>
      [row.name, row.englishName ?? '']
        .filter(name => name.includes(query))
        .map(name => ({ ...row, name, tier: getMatchTier(name, query) }))
        .sort((first, second) => first.tier - second.tier)
        .slice(0, 1),
    )
    .sort(
      (first, second) =>
        first.tier - second.tier ||
        first.prominence - second.prominence ||
        first.lat - second.lat,
    )
    .slice(0, MAX_RESULTS_PER_SOURCE)
    .map(({ name, kind, lat, lng }) => ({
      name,
      kind,
      lat,
      lng,
      trailId: null,
    }));
}

test('the place index equals a brute-force search', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(arbitraryRow, { maxLength: 200, size: 'max' }),
      fc.array(arbitraryText(5), { minLength: 10 }),
      async (rows, queries) => {
        const index = await buildPlaceIndex([rows]);
        for (const query of queries) {
          assert.deepEqual(
            index.search(query, ORIGIN, []),
            searchByBruteForce(rows, query),
          );
        }
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
