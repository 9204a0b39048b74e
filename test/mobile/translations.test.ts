import assert from 'node:assert/strict';
import { test } from 'node:test';
import { en } from '../../mobile/src/i18n/en/index.ts';
import { ko } from '../../mobile/src/i18n/ko/index.ts';

const PLACEHOLDER = /\{\{(\w+)[^}]*\}\}/g;
const PROPER_NOUN_KEYS = [
  'common.appName',
  'preferences.language.en',
  'preferences.credits.designSource',
];

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

/** Omits `count`, which a singular form may spell out. */
const getPlaceholders = (text: string) =>
  new Set(
    [...text.matchAll(PLACEHOLDER)]
      .map(([, name]) => name)
      .filter(name => name !== 'count'),
  );

const english = new Map(flattenResource(en));
const korean = new Map(flattenResource(ko));

test('Korean has the same keys as English', () => {
  assert.deepEqual(new Set(korean.keys()), new Set(english.keys()));
});

test('each Korean text has the placeholders of its English text', () => {
  for (const [key, text] of english) {
    assert.deepEqual(
      getPlaceholders(korean.get(key)!),
      getPlaceholders(text),
      key,
    );
  }
});

test('no Korean text is left in English', () => {
  const englishOnlyKeys = [...korean]
    .filter(([, text]) => /[a-z]{4}/i.test(text.replace(PLACEHOLDER, '')))
    .filter(([, text]) => !/\p{Script=Hangul}/u.test(text))
    .map(([key]) => key);
  assert.deepEqual(englishOnlyKeys, PROPER_NOUN_KEYS);
});
