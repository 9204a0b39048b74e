import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MIN_TRAIL_LENGTH_M } from '@evenway/core';
import { createI18n } from '../../mobile/src/i18n/createI18n.ts';
import {
  formatDistance,
  formatMinutes,
  formatShortDistance,
  speakDistance,
} from '../../mobile/src/utils/format.ts';

const t = createI18n().getFixedT('en');

const DISTANCE_CASES = [
  [4, 'mi', '15 ft', '20 feet'],
  [22, 'mi', '70 ft', '70 feet'],
  [50, 'mi', '160 ft', '150 feet'],
  [150, 'mi', '490 ft', '500 feet'],
  [260, 'mi', '0.2 mi', '0.2 miles'],
  [1609, 'mi', '1 mi', '1 mile'],
  [3000, 'mi', '1.9 mi', '1.9 miles'],
  [99.6, 'km', '99 m', '100 metres'],
  [1234, 'km', '1.23 km', '1.2 kilometres'],
] as const;

for (const [metres, units, displayed, spoken] of DISTANCE_CASES) {
  test(`${metres} m is displayed as ${displayed} and spoken as ${spoken}`, () => {
    assert.equal(
      formatDistance(t, metres, units),
      displayed.replace(' ', '\u00A0'),
    );
    assert.equal(speakDistance(t, metres, units), spoken);
  });
}

test('a recording one metre too short does not read as the minimum in feet', () => {
  assert.notEqual(
    formatDistance(t, MIN_TRAIL_LENGTH_M - 1, 'mi'),
    formatDistance(t, MIN_TRAIL_LENGTH_M, 'mi'),
  );
});

test('formatShortDistance stays in feet beyond a tenth of a mile', () => {
  assert.equal(formatShortDistance(t, 250, 'mi'), '820\u00A0ft');
});

test('a whole hour is displayed without minutes', () => {
  assert.equal(formatMinutes(t, 60), '1 h');
});
