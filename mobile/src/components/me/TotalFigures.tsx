import type { WalkTotals } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { Figures } from '../common/Figures.tsx';

interface Props {
  period: 'week' | 'lifetime';
  totals: WalkTotals;
}

export function TotalFigures({ period, totals }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const values = {
    distance: useFormat().distance(totals.distanceM),
    walks: totals.walks.toLocaleString(i18n.language),
    minutes: totals.minutes.toLocaleString(i18n.language),
  };
  const figures = (['distance', 'walks', 'minutes'] as const).map(name => ({
    label: t(`me.stats.${name}`),
    value: values[name],
    testID: `me-${period}-${name}`,
  }));
  return <Figures columns={3} figures={figures} />;
}
