import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeRank } from '../../mobile/src/components/friends/describeRank.ts';
import { createI18n } from '../../mobile/src/i18n/createI18n.ts';
import { getInitials } from '../../mobile/src/utils/getInitials.ts';

const { t } = createI18n();

const RANK_CASES: [distancesM: Record<string, number>, expected: string][] = [
  [{ Ara: 0, self: 0 }, 'No walks yet this week. Yours could be the first.'],
  [{ self: 0, Ara: 0 }, 'No walks yet this week. Yours could be the first.'],
  [{ self: 300 }, 'Add a friend to see how your weeks compare.'],
  [{ self: 300, Ara: 0 }, 'You’re in the lead this week.'],
  [{ Ara: 300, self: 300 }, 'You’re level with Ara. Any walk moves you up.'],
  [
    { Ara: 900, Bomi: 500, self: 300 },
    '200\u00A0m more to catch up with Bomi.',
  ],
];

for (const [distancesM, expected] of RANK_CASES) {
  test(`describeRank for ${JSON.stringify(distancesM)} returns "${expected}"`, () => {
    const ranking = Object.entries(distancesM).map(([name, distanceM]) => ({
      userId: name,
      nickname: name,
      avatarUrl: null,
      distanceM,
    }));
    assert.equal(describeRank(t, ranking, 'self', 'km'), expected);
  });
}

for (const [nickname, expected] of [
  ['mina', 'M'],
  ['Sam van Park', 'SV'],
  ['_slow_walker', 'SW'],
  ['햇살', '햇'],
  ['🌳 walker', '🌳W'],
  ['--', '-'],
]) {
  test(`getInitials("${nickname}") returns "${expected}"`, () => {
    assert.equal(getInitials(nickname), expected);
  });
}
