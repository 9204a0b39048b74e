import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button.tsx';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { Page } from '../components/common/Page.tsx';
import { Panel } from '../components/common/Panel.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { TrailSubject } from '../components/feed/TrailSubject.tsx';
import { RatingSummary } from '../components/reviews/RatingSummary.tsx';
import { useOwnReview } from '../hooks/useOwnReview.ts';
import { usePagedRead, useRead } from '../hooks/useRead.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { ReviewItem } from './parts/trails/ReviewItem.tsx';

export function ReviewsScreen({
  route,
  navigation,
}: ScreenProps<'Reviews'>): ReactNode {
  const { t } = useTranslation();
  const { trailId } = route.params;
  const detail = useRead('trail', { trailId }).data;
  const read = usePagedRead('reviews', { trailId });
  const ownReview = useOwnReview(detail?.reviews);
  return (
    <Page
      ownScroll
      title={t('reviews.title')}
      footer={
        detail && (
          <Button
            large
            icon="pencil-outline"
            label={t(ownReview ? 'reviews.edit' : 'reviews.write')}
            onPress={() => navigation.navigate('WriteReview', { trailId })}
          />
        )
      }
    >
      <ReadList
        read={read}
        items={read.data?.flatMap(page => page.reviews) ?? []}
        keyOf={review => review.id}
        header={
          detail && (
            <>
              <TrailSubject trail={detail.trail} />
              {detail.trail.ratingCount > 0 && (
                <RatingSummary trail={detail.trail} />
              )}
            </>
          )
        }
        renderItem={review => (
          <Panel>
            <ReviewItem review={review} trailId={trailId} />
          </Panel>
        )}
        empty={
          <EmptyNotice
            icon="star-outline"
            title={t('reviews.empty.title')}
            hint={t('reviews.empty.hint')}
          />
        }
      />
    </Page>
  );
}
