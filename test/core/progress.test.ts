import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  badgesReached,
  badgeWithProgress,
  gapToNextPlace,
  rankWalkers,
} from '@evenway/core';

const seeded = { seed: 20270107, numRuns: 300 };

const walker = (nickname, distanceM, reachedAtMs) => ({
  userId: nickname,
  nickname,
  avatarUrl: null,
  distanceM,
  reachedAtMs,
});

const ranking = rankWalkers([
  walker('Rests', 0, 0),
  walker('late', 900, 20),
  walker('idle', 0, 0),
  walker('early', 900, 10),
  walker('far', 1500, 30),
]);

test('the furthest leads, and a tie goes to the earlier to reach the total', () => {
  assert.deepEqual(
    ranking.map(row => row.nickname),
    ['far', 'early', 'late', 'idle', 'Rests'],
  );
});

test('the ranking does not tell friends when someone walked', () => {
  assert.ok(ranking.every(row => !('reachedAtMs' in row)));
});

test('the order does not depend on how the rows arrive', () => {
  const shuffledTwice = fc
    .array(fc.tuple(fc.nat(3), fc.nat(3)))
    .map(rows => rows.map((row, index) => walker(`w${index}`, ...row)))
    .chain(rows => {
      const shuffled = fc.shuffledSubarray(rows, { minLength: rows.length });
      return fc.tuple(shuffled, shuffled);
    });
  fc.assert(
    fc.property(shuffledTwice, ([first, second]) => {
      assert.deepEqual(rankWalkers(first), rankWalkers(second));
    }),
    seeded,
  );
});

test('the gap is to the place just ahead', () => {
  const gapOf = userId => {
    const gap = gapToNextPlace(ranking, userId);
    return gap && [gap.ahead.nickname, gap.gapM];
  };
  assert.deepEqual(gapOf('early'), ['far', 600]);
  assert.deepEqual(gapOf('late'), ['early', 0]);
  assert.equal(gapOf('far'), null);
  assert.equal(gapOf('nobody'), null);
});

const rules = [
  { code: 'firstWalk', metric: 'walks', threshold: 1 },
  { code: 'distance5km', metric: 'distanceM', threshold: 5000 },
  { code: 'distance20km', metric: 'distanceM', threshold: 20_000 },
];

test('a badge is reached at its threshold, by its own metric alone', () => {
  assert.deepEqual(badgesReached(rules, { distanceM: 4999, pins: 9999 }), []);
  assert.deepEqual(badgesReached(rules, { distanceM: 5000 }), ['distance5km']);
  assert.deepEqual(badgesReached(rules, { walks: 1, distanceM: 20_000 }), [
    'firstWalk',
    'distance5km',
    'distance20km',
  ]);
});

test('progress is full exactly when a badge is reached or was earned before', () => {
  const measured = fc.record({ walks: fc.nat(2), distanceM: fc.nat(30_000) });
  const earned = fc.constantFrom(null, '2027-01-07T00:00:00.000Z');
  fc.assert(
    fc.property(
      fc.constantFrom(...rules),
      measured,
      earned,
      (rule, measures, earnedAt) => {
        const { progress } = badgeWithProgress(rule, measures, earnedAt);
        assert.ok(progress >= 0 && progress <= rule.threshold);
        assert.equal(
          progress === rule.threshold,
          earnedAt !== null || badgesReached([rule], measures).length === 1,
        );
      },
    ),
    seeded,
  );
});
