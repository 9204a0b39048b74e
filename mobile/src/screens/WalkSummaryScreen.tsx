import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Banner } from '../components/common/Banner.tsx';
import { Button } from '../components/common/Button.tsx';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.tsx';
import { FailureBanner } from '../components/common/FailureBanner.tsx';
import { Column, Row } from '../components/common/Layout.tsx';
import { Page } from '../components/common/Page.tsx';
import { FinishedWalkFigures } from '../components/walk/FinishedWalkFigures.tsx';
import { NewBadgeCard } from '../components/walk/NewBadgeCard.tsx';
import { WalkedMap } from '../components/walk/WalkedMap.tsx';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useOwnReview } from '../hooks/useOwnReview.ts';
import { useRead } from '../hooks/useRead.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { retryUnsent } from '../store/outbox/queue.ts';
import {
  selectQuestions,
  selectSummary,
  selectWalkedLines,
  type WalkSummary,
} from '../store/walk/selectors.ts';
import { summaryClosed } from '../store/walk/slice.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useSurroundings } from '../utils/surroundings.ts';
import { PinQuestion } from './parts/pins/PinQuestion.tsx';
import { PinUploadBanners } from './parts/pins/PinUploadBanners.tsx';

function SyncStatus({ summary }: { summary: WalkSummary }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { online } = useSurroundings();
  const { synced, refused, walkId } = summary;
  const hasUploadFailed = useAppSelector(
    state => state.outbox.setbacks[walkId] !== undefined,
  );
  if (synced) {
    return null;
  }
  if (refused) {
    return (
      <FailureBanner
        failure={refused.failure}
        onRetry={() => dispatch(retryUnsent(refused.id))}
      />
    );
  }
  const isUploading = online && !hasUploadFailed;
  return (
    <Banner
      quiet={isUploading}
      tone={isUploading ? 'neutral' : 'caution'}
      icon="cloud-upload-outline"
      text={t(
        isUploading ? 'walk.summary.uploading' : 'walk.summary.notSynced',
      )}
    />
  );
}

export function WalkSummaryScreen({
  navigation,
}: ScreenProps<'WalkSummary'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const surface = useMapSurface();
  const summary = useAppSelector(selectSummary);
  const lines = useAppSelector(selectWalkedLines);
  const trailInput =
    summary?.synced && summary.trailId ? { trailId: summary.trailId } : null;
  const ownReview = useOwnReview(useRead('trail', trailInput).data?.reviews);
  // A snapshot: if an answered card were removed, a double tap would vote on the next one.
  const [questionPins] = useState(useAppSelector(selectQuestions));
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(summaryClosed())),
    [navigation, dispatch],
  );
  if (!summary) {
    return null;
  }
  const { walkId, trailId, trailName, synced } = summary;

  return (
    <DoubleTapGuard fill>
      <Page
        root
        title={t('walk.summary.title')}
        footer={
          <Button
            large
            icon="map-outline"
            label={t('walk.summary.backToMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
          />
        }
      >
        {trailName !== null && <AppText variant="lead">{trailName}</AppText>}
        <FinishedWalkFigures walk={summary} />
        <SyncStatus summary={summary} />
        <PinUploadBanners />
        {summary.newBadges.map(code => (
          <NewBadgeCard key={code} code={code} />
        ))}
        {questionPins.length > 0 && (
          <Column gap="s">
            <AppText variant="heading">{t('walk.summary.questions')}</AppText>
            <AppText variant="small">{t('walk.summary.questionsHint')}</AppText>
            {questionPins.map(pin => (
              <PinQuestion key={pin.id} pin={pin} />
            ))}
          </Column>
        )}
        <WalkedMap surface={surface} lines={lines} />
        {trailId !== null && (
          <Row wrap>
            <Button
              grow
              kind="outline"
              label={t('trail.shareToFeed')}
              disabled={!synced}
              onPress={() =>
                navigation.navigate('SharePost', { trailId, walkId })
              }
            />
            <Button
              grow
              kind="outline"
              label={ownReview ? t('reviews.edit') : t('reviews.write')}
              disabled={!synced}
              onPress={() => navigation.navigate('WriteReview', { trailId })}
            />
          </Row>
        )}
      </Page>
    </DoubleTapGuard>
  );
}
