import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldTexts } from '../../server/src/lib/messages/fields.ts';
import { refusals } from '../../server/src/lib/messages/index.ts';

const PLACEHOLDER = /{{\w+}}/g;

function assertTranslated(en: string, ko: string) {
  assert.deepEqual(
    ko.match(PLACEHOLDER)?.sort(),
    en.match(PLACEHOLDER)?.sort(),
    en,
  );
  const hasWords = /\w/.test(en.replace(PLACEHOLDER, ''));
  assert.equal(/[가-힣]/.test(ko), hasWords, en);
}

test('every refusal has a Korean text with the same placeholders', () => {
  for (const { en, ko } of Object.values(refusals)) {
    assertTranslated(en, ko);
  }
});

test('every field problem has a Korean text with the same placeholders', () => {
  for (const [key, en] of Object.entries(fieldTexts.en)) {
    assertTranslated(en, fieldTexts.ko[key]);
  }
});
