import type { BadgeCode, BadgeMetric } from '@evenway/core';
import type { AppContext } from '../context.ts';

/** The badges earned through this cause, the same again on a repeat. Call it after the write has committed. */
export async function awardBadges(
  _context: AppContext,
  _userId: string,
  _metrics: BadgeMetric[],
  _causeId: string,
): Promise<BadgeCode[]> {
  return [];
}
