import type { FitReason, MobilityProfile } from '@evenway/core';
import type { TFunction } from 'i18next';
import type { Format } from '../../utils/useFormat.ts';

export function describeReason(
  t: TFunction,
  { kind, category, effect, count = 1 }: FitReason,
  profile: MobilityProfile,
): string {
  switch (kind) {
    case 'pin':
      return t(
        effect === 'blocked' ? 'trail.reason.blockingPin' : 'trail.reason.pin',
        {
          category: t(`terms.category.${category ?? 'other'}`),
        },
      );
    case 'completed':
      return t(`trail.reason.completed.${profile}`, { people: count });
    case 'mappedSteps':
    case 'cityWarning':
    case 'uncheckedGap':
      return t(`trail.reason.${kind}`, { count });
    default:
      return t(`trail.reason.${kind}`);
  }
}

/** Who says so, and when. */
export function describeProvenance(
  t: TFunction,
  format: Format,
  { source, at }: FitReason,
): string | null {
  if (source === null) {
    return null;
  }
  if (at === null) {
    return t('trail.undated', { source: t(`trail.source.${source}`) });
  }
  const when =
    source === 'pin' || source === 'maker'
      ? format.age(at)
      : format.date(at, { year: 'numeric', month: 'long' });
  return t(`trail.datedSource.${source}`, { when });
}
