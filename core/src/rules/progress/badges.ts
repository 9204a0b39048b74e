import type { Badge } from '../../contract/me.ts';
import type { BadgeCode, BadgeMetric } from '../../contract/vocabulary.ts';

/** A row of the server's badge table. */
export type BadgeRule = Pick<Badge, 'code' | 'metric' | 'threshold'>;

/** A null or omitted metric was not computed and counts as 0. */
export type BadgeMeasures = Partial<Record<BadgeMetric, number | null>>;

function measureOf({ metric }: BadgeRule, measures: BadgeMeasures): number {
  return measures[metric] ?? 0;
}

export function badgesReached(
  rules: readonly BadgeRule[],
  measures: BadgeMeasures,
): BadgeCode[] {
  return rules
    .filter(rule => measureOf(rule, measures) >= rule.threshold)
    .map(rule => rule.code);
}

/** An earned badge stays full, even after the walks or pins behind it are deleted. */
export function badgeWithProgress(
  rule: BadgeRule,
  measures: BadgeMeasures,
  earnedAt: string | null,
): Badge {
  const { code, metric, threshold } = rule;
  const progress = earnedAt
    ? threshold
    : Math.min(threshold, measureOf(rule, measures));
  return { code, metric, threshold, progress, earnedAt };
}
