import { gapToNextPlace, type RankingRow } from '@evenway/core';
import type { TFunction } from 'i18next';
import { formatDistance, type Units } from '../../utils/format.ts';

/** One sentence on the position of `userId` in `ranking`, with the gap to the next rank. */
export function describeRank(
  t: TFunction,
  ranking: RankingRow[],
  userId: string,
  units: Units,
): string {
  if (ranking.every(row => row.distanceM === 0)) {
    return t('friends.ranking.noWalks');
  }
  if (ranking.length === 1) {
    return t('friends.ranking.alone');
  }
  const gap = gapToNextPlace(ranking, userId);
  if (!gap) {
    return t('friends.ranking.leading');
  }
  const { nickname } = gap.ahead;
  return gap.gapM === 0
    ? t('friends.ranking.tied', { nickname })
    : t('friends.ranking.behind', {
        nickname,
        distance: formatDistance(t, gap.gapM, units),
      });
}
