import assert from 'node:assert/strict';
import { test } from 'node:test';
import { socialRefusals } from '../../server/src/lib/messages/social.ts';

const listPlaceholders = (text: string) => text.match(/{{\w+}}/g)?.sort();

test('every social refusal has a Korean text with the same placeholders', () => {
  for (const [code, { en, ko }] of Object.entries(socialRefusals)) {
    assert.match(ko, /[가-힣]/, code);
    assert.deepEqual(listPlaceholders(ko), listPlaceholders(en), code);
  }
});
