import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { deriveEnglishName } from '../../server/src/map/import/englishNames.ts';
import { assertProperty } from '../support/properties.ts';

for (const [rule, name, kind, expected] of [
  ['romanizes a proper name', '청계천', 'place', 'Cheonggyecheon'],
  ['assimilates consonants', '왕십리', 'area', 'Wangsimni'],
  ['keeps the h of a noun', '북한산', 'park', 'Bukhansan'],
  ['inserts no n after a nasal', '통일로', 'street', 'Tongil-ro'],
  ['translates the longest suffix', '서울특별시청', 'place', 'Seoul City Hall'],
  ['translates consecutive suffixes', '올림픽공원', 'park', 'Olympic Park'],
  ['translates 역 for a station', '서울역', 'station', 'Seoul Station'],
  [
    'hyphenates a street suffix',
    '테헤란로7가길',
    'street',
    'Teheran-ro 7ga-gil',
  ],
  ['hyphenates a numbered block', '종로3가', 'station', 'Jongno 3-ga'],
  [
    'keeps parentheses and Latin text',
    'LG타워(본관)',
    'place',
    'LG Tower (Bongwan)',
  ],
  ['returns null without Hangul', 'Lotus Pond', 'place', null],
] as const) {
  test(`deriveEnglishName ${rule}`, () => {
    assert.equal(deriveEnglishName(name, kind), expected);
  });
}

test('deriveEnglishName converts any syllables to Latin letters', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map(code => String.fromCharCode(code));
  assertProperty(
    fc.property(
      fc.string({ unit: syllable, minLength: 1 }),
      fc.constantFrom('place', 'street', 'station'),
      (name, kind) =>
        assert.match(deriveEnglishName(name, kind)!, /^[A-Z][A-Za-z -]*$/),
    ),
    2000,
  );
});
