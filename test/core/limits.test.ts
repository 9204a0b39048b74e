import assert from 'node:assert/strict';
import { test } from 'node:test';
import { textField } from '@evenway/core';

const isValid = (kind, text) => textField(kind).safeParse(text).success;

for (const [kind, minimum, maximum] of [
  ['nickname', 2, 16],
  ['trailName', 3, 40],
  ['description', 0, 500],
  ['pinNote', 0, 200],
]) {
  test(`${kind} accepts ${minimum} to ${maximum} characters`, () => {
    const validLengths = Array.from(
      { length: 600 },
      (_, length) => length,
    ).filter(length => isValid(kind, 'a'.repeat(length)));
    assert.deepEqual(
      [validLengths[0], validLengths.at(-1)],
      [minimum, maximum],
    );
  });
}

test('an emoji counts as one character', () => {
  assert.equal(isValid('nickname', '🦽'.repeat(16)), true);
  assert.equal(isValid('nickname', '🦽'), false);
});

test('decomposed Hangul is counted and stored as syllables', () => {
  const nickname = '광'.repeat(16);
  assert.equal(
    textField('nickname').parse(nickname.normalize('NFD')),
    nickname,
  );
});

test('surrounding spaces do not count', () => {
  assert.equal(isValid('trailName', '  ab  '), false);
  assert.equal(isValid('nickname', ` ${'a'.repeat(16)} `), true);
});
