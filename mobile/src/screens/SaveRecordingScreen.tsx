import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.tsx';
import { MoreMenu } from '../components/common/MoreMenu.tsx';
import { TrailFormPage } from '../components/trailForm/TrailFormPage.tsx';
import { useDraft } from '../hooks/useDraft.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { usePinsAround } from '../hooks/usePinsAround.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import { useWalkEnding } from '../hooks/useWalkEnding.ts';
import { selectTotals, selectWalkedLines } from '../store/walk/selectors.ts';
import { RECORDING_DRAFT_KEY } from '../utils/draft.ts';
import { useFormat } from '../utils/useFormat.ts';

export function SaveRecordingScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const surface = useMapSurface();
  const { finishAndOpenSummary, discardAndOpenMap } = useWalkEnding();
  const draft = useDraft(RECORDING_DRAFT_KEY);
  const lines = useAppSelector(selectWalkedLines);
  const { distanceM } = useAppSelector(selectTotals);
  const pins = usePinsAround(lines);
  return (
    <DoubleTapGuard fill>
      <TrailFormPage
        title={t('trailForm.saveTitle')}
        surface={surface}
        untrimmedLines={lines}
        pins={pins}
        draft={draft}
        onSubmit={(form, allowLeaving) => {
          allowLeaving();
          finishAndOpenSummary(form);
        }}
        renderActions={allowLeaving => (
          <MoreMenu
            subject={t('walk.title.record')}
            items={[
              {
                icon: 'walk',
                label: t('trailForm.saveWalkOnly'),
                onPress: () => {
                  allowLeaving();
                  finishAndOpenSummary();
                },
              },
              {
                icon: 'delete-outline',
                label: t('trailForm.discard'),
                confirm: {
                  title: t('walk.end.discardTitle'),
                  message: t('walk.end.discardMessage', {
                    distance: format.distance(distanceM),
                  }),
                },
                onPress: () => {
                  allowLeaving();
                  discardAndOpenMap();
                },
              },
            ]}
          />
        )}
      />
    </DoubleTapGuard>
  );
}
