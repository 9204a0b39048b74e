import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasStepPin } from '@evenway/core';
import { lineOf } from '../support/lines.ts';

const LINE = lineOf([0, 0], [200, 0]);

const PIN_CASES = [
  { category: 'step', awayM: 5, expected: true },
  { category: 'noRamp', awayM: 20, expected: true },
  { category: 'step', awayM: 40, expected: false },
  { category: 'obstacle', awayM: 0, expected: false },
] as const;

for (const { category, awayM, expected } of PIN_CASES) {
  test(`hasStepPin is ${expected} for category ${category} at ${awayM} m from the line`, () => {
    const [point] = lineOf([100, awayM]);
    const pin = { ...point, id: 'pin', accuracyM: 5, category };
    assert.equal(hasStepPin(LINE, [pin]), expected);
  });
}
