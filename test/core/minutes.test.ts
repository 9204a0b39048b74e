import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateMinutes } from '@evenway/core';

for (const [profile, expectedMinutes] of [
  ['wheelchair', 30],
  ['walker', 30],
  ['pram', 20],
  ['general', 20],
] as const) {
  test(`1,200 m takes ${expectedMinutes} minutes for the ${profile} profile`, () => {
    assert.equal(estimateMinutes(1200, profile), expectedMinutes);
  });
}

test('a part of a minute is rounded up', () => {
  assert.equal(estimateMinutes(41, 'wheelchair'), 2);
});

test('no distance takes no time', () => {
  assert.equal(estimateMinutes(0, 'wheelchair'), 0);
});
