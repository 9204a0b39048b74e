import type { RankingRow } from '../../contract/friends.ts';

export interface WeeklyTotal extends RankingRow {
  /** The end of the last walk that added distance; 0 for someone with none. */
  reachedAtMs: number;
}

/** The furthest first; on a tie, whoever reached the total earlier. */
export function rankWalkers(totals: readonly WeeklyTotal[]): RankingRow[] {
  return [...totals]
    .sort(
      (first, second) =>
        second.distanceM - first.distanceM ||
        first.reachedAtMs - second.reachedAtMs ||
        // Nicknames are unique, so all friends see one order.
        (first.nickname.toLowerCase() < second.nickname.toLowerCase() ? -1 : 1),
    )
    .map(({ userId, nickname, avatarUrl, distanceM }) => ({
      userId,
      nickname,
      avatarUrl,
      distanceM,
    }));
}

/** Who is one place ahead, and by how much (0 on a tie). Null for the leader. */
export function gapToNextPlace(
  ranking: readonly RankingRow[],
  userId: string,
): { ahead: RankingRow; gapM: number } | null {
  const place = ranking.findIndex(row => row.userId === userId);
  if (place < 1) {
    return null;
  }
  const ahead = ranking[place - 1];
  return { ahead, gapM: ahead.distanceM - ranking[place].distanceM };
}
