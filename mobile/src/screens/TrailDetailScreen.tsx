import {
  alongTheWay,
  boundsOf,
  fromLineString,
  MAX_PIN_ACCURACY_M,
  padBounds,
  type TrailDetail,
} from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Button } from '../components/common/Button.tsx';
import { ConfirmSheet } from '../components/common/ConfirmSheet.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Row } from '../components/common/Layout.tsx';
import { OfflineBanner } from '../components/common/OfflineBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { AlongTheWayPanel } from '../components/trails/AlongTheWayPanel.tsx';
import { FitPanel } from '../components/trails/FitPanel.tsx';
import { SaveStar } from '../components/trails/SaveStar.tsx';
import { SavingStatus } from '../components/trails/SavingStatus.tsx';
import { TrailFacts } from '../components/trails/TrailFacts.tsx';
import { TrailFigures } from '../components/trails/TrailFigures.tsx';
import { TrailHeading } from '../components/trails/TrailHeading.tsx';
import { TrailMap } from '../components/trails/TrailMap.tsx';
import { useLiveArea } from '../hooks/useLiveArea.ts';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { useTrailActions } from '../hooks/useTrailActions.ts';
import { useUserId } from '../hooks/useUserId.ts';
import { useTrailDetail } from '../hooks/useTrailDetail.ts';
import { useWalkLauncher } from '../hooks/useWalkLauncher.ts';
import { savingRetried, selectSavedTrail } from '../store/savedTrails/slice.ts';
import { selectMobilityProfile } from '../store/session/slice.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useCloseScreen } from '../utils/useCloseScreen.ts';
import { SavedTrailRemovalSheet } from './parts/trails/SavedTrailRemovalSheet.tsx';
import { ShareLinkButton } from './parts/trails/ShareLinkButton.tsx';
import { TrailMenu } from './parts/trails/TrailMenu.tsx';
import { TrailReviews } from './parts/trails/TrailReviews.tsx';

function TrailBody({ detail }: { detail: TrailDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const surface = useMapSurface();
  const profile = useAppSelector(selectMobilityProfile);
  const { trail, pins, landmarks, reviews } = detail;
  const points = useMemo(() => fromLineString(trail.path), [trail.path]);
  const way = useMemo(
    () => alongTheWay({ points, gaps: trail.gaps, pins, landmarks }),
    [points, trail.gaps, pins, landmarks],
  );
  const openPin = (pinId: string): void =>
    navigation.navigate('PinDetail', { pinId });
  useLiveArea(padBounds(boundsOf(points), MAX_PIN_ACCURACY_M));

  return (
    <>
      <TrailHeading trail={trail} />
      {profile && (
        <FitPanel fit={trail.fit} profile={profile} onOpenPin={openPin} />
      )}
      <TrailFigures trail={trail} points={points} />
      <TrailMap surface={surface} detail={detail} />
      {trail.description !== '' && <AppText>{trail.description}</AppText>}
      <AlongTheWayPanel
        way={way}
        openPinCount={pins.length}
        onOpenPin={openPin}
      />
      <TrailFacts trail={trail} />
      <TrailReviews trail={trail} reviews={reviews} />
      <Row wrap>
        <Button
          grow
          kind="outline"
          icon="newspaper-variant-outline"
          label={t('trail.shareToFeed')}
          onPress={() =>
            navigation.navigate('SharePost', { trailId: trail.id })
          }
        />
        <ShareLinkButton trail={trail} />
      </Row>
    </>
  );
}

function StartButton({
  detail,
  keptAtMs,
}: {
  detail: TrailDetail;
  keptAtMs: number | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { walking, follow, backToWalk } = useWalkLauncher();
  const [asking, setAsking] = useState(false);
  if (walking) {
    return (
      <Button
        large
        icon="navigation-variant"
        label={t('map.backToWalk')}
        onPress={backToWalk}
      />
    );
  }
  const start = (): void => {
    setAsking(false);
    follow(detail, keptAtMs);
  };
  return (
    <>
      <Button
        large
        icon="navigation-variant"
        label={t('trail.startWalk')}
        onPress={
          detail.trail.fit.verdict === 'blocked' ? () => setAsking(true) : start
        }
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('trail.blocked.title')}
          message={t('trail.blocked.message')}
          confirmLabel={t('trail.blocked.confirm')}
          onConfirm={start}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function TrailDetailScreen({
  route,
}: ScreenProps<'TrailDetail'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const { trailId } = route.params;
  const read = useTrailDetail(trailId);
  const saved = useAppSelector(state => selectSavedTrail(state, trailId));
  const { actions, failure, dismissFailure, removal } = useTrailActions();
  const userId = useUserId();
  const detail = read.data;

  if (!detail) {
    return (
      <Page title={t('trail.title')}>
        <ReadPlaceholder read={read} />
      </Page>
    );
  }
  return (
    <Page
      title={t('trail.title')}
      refresh={read}
      actions={
        <>
          <SaveStar
            name={detail.trail.name}
            saved={saved !== undefined}
            onChange={next => actions.onSave(trailId, next)}
          />
          <TrailMenu
            trail={detail.trail}
            mine={detail.trail.ownerId === userId}
            onDeleted={closeScreen}
          />
        </>
      }
      footer={
        <>
          <FailureBanner failure={failure} onDismiss={dismissFailure} />
          <StartButton detail={detail} keptAtMs={read.keptAtMs} />
        </>
      }
    >
      <OfflineBanner
        read={read}
        describeAge={age => t('trail.pinsAge', { age })}
      />
      {saved && (
        <SavingStatus
          saved={saved}
          onRetry={() => dispatch(savingRetried(trailId))}
        />
      )}
      <TrailBody detail={detail} />
      <SavedTrailRemovalSheet {...removal} />
    </Page>
  );
}
