import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  currentStreak,
  dateInZone,
  longestStreak,
  recentWalking,
  startOfDayMs,
  weekAt,
} from '@evenway/core';

const seeded = { seed: 20270107, numRuns: 300 };
const HOUR_MS = 3_600_000;
const at = Date.parse;

const ZONES = [
  'Asia/Seoul',
  'America/Toronto',
  'Europe/London',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  // Half an hour of daylight saving.
  'Australia/Lord_Howe',
  // These change their clocks at midnight.
  'America/Santiago',
  'America/Havana',
];
const zones = fc.constantFrom(...ZONES);
const times = fc
  .noBias(fc.integer({ min: 0, max: 10 * 365 * 86_400 }))
  .map(seconds => at('2024-01-01') + seconds * 1000);

test('the week turns at Monday 00:00 in Seoul, while it is Sunday in UTC', () => {
  const turn = at('2027-01-11T00:00:00+09:00');
  assert.equal(weekAt(turn - 1, 'Asia/Seoul').monday, '2027-01-04');
  assert.deepEqual(weekAt(turn, 'Asia/Seoul'), {
    monday: '2027-01-11',
    startMs: at('2027-01-10T15:00:00Z'),
    endMs: at('2027-01-17T15:00:00Z'),
  });
});

test('a week with a clock change is an hour shorter or longer', () => {
  const hoursOf = time => {
    const { startMs, endMs } = weekAt(at(time), 'America/Toronto');
    return (endMs - startMs) / HOUR_MS;
  };
  assert.equal(hoursOf('2024-03-10T12:00Z'), 167);
  assert.equal(hoursOf('2024-11-03T12:00Z'), 169);
});

test('a day starts at 01:00 where midnight is skipped, and at the first of two', () => {
  assert.equal(
    startOfDayMs('2024-09-08', 'America/Santiago'),
    at('2024-09-08T01:00-03:00'),
  );
  assert.equal(
    startOfDayMs('2024-11-03', 'America/Havana'),
    at('2024-11-03T00:00-04:00'),
  );
});

test('every day of a leap year starts exactly where the day before ends', () => {
  for (const zone of ZONES) {
    for (let day = 0; day < 366; day++) {
      const date = addDays('2024-01-01', day);
      const startMs = startOfDayMs(date, zone);
      assert.equal(dateInZone(startMs, zone), date);
      assert.equal(dateInZone(startMs - 1, zone), addDays(date, -1));
    }
  }
});

test('any moment lies in its week, which starts on a Monday and meets the next', () => {
  fc.assert(
    fc.property(times, zones, (timeMs, timeZone) => {
      const { startMs, endMs } = weekAt(timeMs, timeZone);
      assert.ok(startMs <= timeMs && timeMs < endMs);
      assert.equal(
        new Date(startMs).toLocaleString('en', { timeZone, weekday: 'long' }),
        'Monday',
      );
      assert.equal(weekAt(endMs, timeZone).startMs, endMs);
    }),
    seeded,
  );
});

test('the longest streak is the longest run of days, in any order and with repeats', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40), { maxLength: 60, size: 'max' }), days => {
      const marks = Array.from({ length: 41 }, (_, day) =>
        days.includes(day) ? 'x' : ' ',
      );
      const runs = marks.join('').split(' ');
      assert.equal(
        longestStreak(days.map(day => addDays('2028-02-10', day))),
        Math.max(...runs.map(run => run.length)),
      );
    }),
    seeded,
  );
});

test('a walk at any time of each day keeps a streak through a clock change', () => {
  const changes = fc.constantFrom(
    ['America/Toronto', '2024-03-07'],
    ['America/Toronto', '2024-10-31'],
    ['America/Santiago', '2024-09-05'],
    ['America/Havana', '2024-10-31'],
    ['Australia/Lord_Howe', '2024-10-03'],
  );
  const shares = fc.array(fc.nat(100), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(changes, shares, ([zone, first], percents) => {
      const dates = percents.map((percent, day) => {
        const startMs = startOfDayMs(addDays(first, day), zone);
        const lastMs = startOfDayMs(addDays(first, day + 1), zone) - 1;
        return dateInZone(startMs + ((lastMs - startMs) * percent) / 100, zone);
      });
      assert.equal(longestStreak(dates), 7);
    }),
    seeded,
  );
});

test('the current streak holds until a whole day has passed without a walk', () => {
  const dates = ['2026-12-25', '2026-12-30', '2026-12-31', '2027-01-01'];
  assert.equal(currentStreak(dates, '2027-01-01'), 3);
  assert.equal(currentStreak(dates, '2027-01-02'), 3);
  assert.equal(currentStreak(dates, '2027-01-03'), 0);
  assert.equal(currentStreak([], '2027-01-03'), 0);
});

test('the chart has seven days, and the week only those since Monday', () => {
  const walk = (time, distanceM) => ({
    endedAtMs: at(`${time}+09:00`),
    distanceM,
    durationS: 80,
  });
  const { week, days, streakDays } = recentWalking(
    [
      walk('2027-01-05T23:59:59', 9000),
      walk('2027-01-06T00:00:00', 100),
      walk('2027-01-10T23:59:59', 200),
      walk('2027-01-11T00:00:00', 300),
      walk('2027-01-11T07:00:00', 400),
      walk('2027-01-12T08:00:00', 500),
    ],
    at('2027-01-12T08:30:00+09:00'),
    'Asia/Seoul',
  );
  assert.deepEqual(week, { walks: 3, distanceM: 1200, minutes: 4 });
  assert.deepEqual(
    days.map(day => day.distanceM),
    [100, 0, 0, 0, 200, 700, 500],
  );
  assert.deepEqual([days[0].date, days[6].date], ['2027-01-06', '2027-01-12']);
  assert.equal(streakDays, 3);
});

test("the week's total counts the same walks as the ranking's bounds", () => {
  const offsets = fc.array(fc.integer({ min: -800, max: 800 }));
  fc.assert(
    fc.property(times, zones, offsets, (nowMs, zone, quarterHours) => {
      const { startMs, endMs } = weekAt(nowMs, zone);
      const walks = quarterHours.map(offset => ({
        endedAtMs: startMs + (offset * HOUR_MS) / 4,
        distanceM: 1,
        durationS: 1,
      }));
      assert.equal(
        recentWalking(walks, nowMs, zone).week.walks,
        walks.filter(
          walk => walk.endedAtMs >= startMs && walk.endedAtMs < endMs,
        ).length,
      );
    }),
    seeded,
  );
});
