import type { TrailDetail } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.tsx';
import { Button } from '../../../components/common/Button.tsx';
import { Column } from '../../../components/common/Layout.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import { TextButton } from '../../../components/common/TextButton.tsx';
import { RatingSummary } from '../../../components/reviews/RatingSummary.tsx';
import { useOwnReview } from '../../../hooks/useOwnReview.ts';
import { createStyles, space } from '../../../styles/theme.ts';
import { ReviewItem } from './ReviewItem.tsx';

const PREVIEW_COUNT = 3;

export function TrailReviews({
  trail,
  reviews,
}: Pick<TrailDetail, 'trail' | 'reviews'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const ownReview = useOwnReview(reviews);
  const visibleReviews = reviews.slice(0, PREVIEW_COUNT);
  const trailId = trail.id;
  return (
    <Panel title={t('reviews.title')}>
      {trail.ratingCount > 0 ? (
        <RatingSummary trail={trail} />
      ) : (
        <Column>
          <AppText variant="strong">{t('reviews.empty.title')}</AppText>
          <AppText colour="inkSoft">{t('reviews.empty.hint')}</AppText>
        </Column>
      )}
      {visibleReviews.map(review => (
        <View key={review.id} style={styles.review}>
          <ReviewItem review={review} trailId={trailId} />
        </View>
      ))}
      {trail.ratingCount > visibleReviews.length && (
        <TextButton
          label={t('reviews.seeAll')}
          onPress={() => navigation.navigate('Reviews', { trailId })}
        />
      )}
      <Button
        kind="outline"

        label={t(ownReview ? 'reviews.edit' : 'reviews.write')}
        onPress={() => navigation.navigate('WriteReview', { trailId })}
      />
    </Panel>
  );
}

const useStyles = createStyles(palette => ({
  review: {
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
