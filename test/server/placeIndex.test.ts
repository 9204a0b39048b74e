import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  createPlaceIndex,
  RESULTS_OF_EACH_SORT,
} from '../../server/src/map/placeIndex.ts';
import { assertProperty } from '../support/properties.ts';

const ORIGIN = { lat: 0, lng: 0 };

const arbitraryText = (maxLength: number) =>
  fc.string({ unit: fc.constantFrom('a', 'b', '산'), minLength: 1, maxLength });

/** `names` is in order of distance. */
function searchByBruteForce(names: string[], query: string) {
  return [
    ...names.filter(name => name === query),
    ...names.filter(name => name !== query && name.startsWith(query)),
    ...names.filter(name => name.indexOf(query) > 0),
  ].slice(0, RESULTS_OF_EACH_SORT);
}

test('the place index equals a brute-force search', () => {
  const arbitraryNames = fc.array(arbitraryText(7), {
    maxLength: 200,
    size: 'max',
  });
  assertProperty(
    fc.property(arbitraryNames, arbitraryText(5), (names, query) => {
      const index = createPlaceIndex();
      index.add(
        names.map((name, nameIndex) => ({
          name,
          englishName: null,
          kind: 'place',
          prominence: 0,
          lat: nameIndex / 1000,
          lng: 0,
        })),
      );
      assert.deepEqual(
        index.search(query, ORIGIN, []).map(place => place.name),
        searchByBruteForce(names, query),
      );
    }),
  );
});
