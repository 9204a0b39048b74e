import { estimateMinutes, type GuidanceView } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText.tsx';
import { Figures } from '../../../components/common/Figures.tsx';
import { Column } from '../../../components/common/Layout.tsx';
import { ProgressBar } from '../../../components/common/ProgressBar.tsx';
import { useElapsedSeconds } from '../../../hooks/useElapsedSeconds.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import { selectMobilityProfile } from '../../../store/session/slice.ts';
import { selectGuidance, selectTotals } from '../../../store/walk/selectors.ts';
import type { CurrentWalk } from '../../../store/walk/slice.ts';
import { formatClock } from '../../../utils/format.ts';
import { useFormat } from '../../../utils/useFormat.ts';

const CAPTION_KEYS = {
  approaching: 'walk.trailTime',
  onRoute: 'walk.timeToGo',
  offRoute: 'walk.timeToGo',
  arrived: 'walk.arrivedHint',
} as const;

function TrailProgress({ guidance }: { guidance: GuidanceView }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useAppSelector(selectMobilityProfile);
  const { covered, toEndM } = guidance;
  const coveredM = covered ? covered.toM - covered.fromM : 0;
  const minutes = estimateMinutes(toEndM, profile ?? 'general');
  return (
    <Column gap="xs">
      <ProgressBar
        label={t('walk.progress')}
        share={coveredM / Math.max(1, coveredM + toEndM)}
      />
      <AppText variant="small" centred>
        {t(CAPTION_KEYS[guidance.phase], { time: format.minutes(minutes) })}
      </AppText>
    </Column>
  );
}

export function WalkFigures({ walk }: { walk: CurrentWalk }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const distanceM = useVisibleSelector(state => selectTotals(state).distanceM);
  const guidance = useVisibleSelector(selectGuidance);
  const elapsedSeconds = useElapsedSeconds(walk);
  const figures = [
    {
      label: t('walk.distance'),
      value: format.distance(distanceM),
      testID: 'walk-distance',
    },
    {
      label: t('walk.time'),
      value: formatClock(elapsedSeconds),
      testID: 'walk-time',
    },
  ];
  if (!guidance) {
    return <Figures columns={2} figures={figures} />;
  }
  const toEnd = {
    label: t('walk.toEnd'),
    value: format.distance(guidance.toEndM),
    testID: 'walk-to-end',
  };
  return (
    <>
      <Figures columns={3} figures={[...figures, toEnd]} />
      <TrailProgress guidance={guidance} />
    </>
  );
}
