import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { Button } from '../components/common/Button.tsx';
import { Page } from '../components/common/Page.tsx';
import { useAppSelector } from '../hooks/useStore.ts';
import { useVisibleSelector } from '../hooks/useVisibleSelector.ts';
import { selectFix } from '../store/position/slice.ts';
import {
  selectFollowedWithPendingPins,
  selectIsGuidanceLive,
  selectSignal,
} from '../store/walk/selectors.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';
import { EntriesAhead } from './parts/walk/EntriesAhead.tsx';
import { NearbyMarkers } from './parts/walk/NearbyMarkers.tsx';

/** The walk map's content as text, by distance from the walker. */
export function WalkListScreen({
  navigation,
}: ScreenProps<'WalkList'>): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const followed = useAppSelector(selectFollowedWithPendingPins);
  const signal = useAppSelector(selectSignal);
  const fix = useVisibleSelector(selectFix);
  const isLive = useAppSelector(selectIsGuidanceLive);
  const hasPosition = followed
    ? isLive
    : fix !== null && signal !== 'lost' && signal !== 'weak';
  const openPin = (pinId: string): void =>
    navigation.navigate('PinDetail', { pinId });
  return (
    <Page
      title={t('walk.list.title')}
      footer={<Button large label={t('common.close')} onPress={closeScreen} />}
    >
      {!hasPosition && (
        <Banner
          tone="caution"
          icon="crosshairs-off"
          text={t('walk.list.noPosition')}
        />
      )}
      {followed && <EntriesAhead followed={followed} onOpenPin={openPin} />}
      {fix && (
        <NearbyMarkers position={fix} followed={followed} onOpenPin={openPin} />
      )}
      <AppText variant="small">{t('trail.way.caveat')}</AppText>
      {followed && (
        <Button
          kind="outline"
          label={t('walk.list.trailDetail')}
          onPress={() =>
            navigation.navigate('TrailDetail', { trailId: followed.trail.id })
          }
        />
      )}
    </Page>
  );
}
