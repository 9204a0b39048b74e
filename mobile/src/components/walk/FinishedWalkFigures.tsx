import type { Walk } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../utils/format.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { Figures } from '../common/Figures.tsx';
import { Panel } from '../common/Panel.tsx';

export function FinishedWalkFigures({
  walk: { distanceM, durationS },
}: {
  walk: Pick<Walk, 'distanceM' | 'durationS'>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel>
      <Figures
        columns={3}
        figures={[
          {
            label: t('walk.distance'),
            value: format.distance(distanceM),
            testID: 'summary-distance',
          },
          { label: t('walk.summary.duration'), value: formatClock(durationS) },
          {
            label: t('walk.summary.averageSpeed'),
            value: format.speed(distanceM, durationS),
          },
        ]}
      />
    </Panel>
  );
}
