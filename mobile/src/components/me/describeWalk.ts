import type { Walk } from '@evenway/core';
import type { TFunction } from 'i18next';
import type { Format } from '../../utils/useFormat.ts';

export function getWalkTitle(
  t: TFunction,
  { kind, trailName }: Pick<Walk, 'kind' | 'trailName'>,
): string {
  return trailName ?? t(`me.walks.untitled.${kind}`);
}

export function formatWalkTotals(
  format: Format,
  { distanceM, durationS }: Pick<Walk, 'distanceM' | 'durationS'>,
): string {
  const minutes = Math.round(durationS / 60);
  return `${format.distance(distanceM)} · ${format.minutes(minutes)}`;
}

/** A walk is dated by its end, as it is in the totals. */
export function getWalkTime({ startedAt, endedAt }: Walk): string {
  return endedAt ?? startedAt;
}
