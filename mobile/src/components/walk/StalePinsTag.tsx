import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../../utils/read.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { Tag } from '../common/Tag.tsx';

/** Qualifies the hazard card for as long as the followed trail cannot be refreshed. */
export function StalePinsTag({
  trailRead: { keptAtMs, failure },
}: {
  trailRead: Read<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (keptAtMs === undefined && !failure) {
    return null;
  }
  const label =
    keptAtMs === undefined
      ? t('walk.pinsNotUpdating')
      : t('walk.pinsAge', { age: format.age(keptAtMs) });
  return <Tag tone="caution" icon="clock-alert-outline" label={label} />;
}
