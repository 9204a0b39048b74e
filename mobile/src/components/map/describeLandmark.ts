import type { Landmark } from '@evenway/core';
import type { TFunction } from 'i18next';

/** The lines to show under a landmark's kind. */
export function describeLandmark(
  t: TFunction,
  { kind, name, access, wheelchair }: Landmark,
): (string | null)[] {
  if (kind !== 'toilet') {
    return [name];
  }
  return [
    name,
    t(`map.toilet.wheelchair.${wheelchair ?? 'unknown'}`),
    t(`map.toilet.access.${access ?? 'unknown'}`),
  ];
}
