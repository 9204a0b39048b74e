import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { ListRow } from '../common/ListRow.tsx';
import { OutlineTile } from '../trails/OutlineTile.tsx';

/** Identifies the trail that a form is about. */
export function TrailSubject({ trail }: { trail: TrailSummary }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const length = useFormat().distance(trail.lengthM);
  const source = t(`terms.source.${trail.source}`);
  return (
    <ListRow
      title={trail.name}
      details={[`${length} · ${source}`]}
      leading={!isLargeText && <OutlineTile trail={trail} />}
    />
  );
}
