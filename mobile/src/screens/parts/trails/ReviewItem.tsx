import type { Review } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../../components/common/MoreMenu.tsx';
import { ReviewRow } from '../../../components/reviews/ReviewRow.tsx';
import { useModerationItems } from '../../../hooks/useModerationItems.ts';
import { useUserId } from '../../../hooks/useUserId.ts';
import { useWrite } from '../../../hooks/useWrite.ts';

interface Props {
  review: Review;
  trailId: string;
}

export function ReviewItem({ review, trailId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = review.userId === useUserId();
  const deletion = useWrite('deleteReview');
  const moderationItems = useModerationItems(
    { target: 'review', targetId: review.id },
    review,
  );
  const ownerItems: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('WriteReview', { trailId }),
    },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      confirm: {
        title: t('reviews.deletion.title'),
        message: t('reviews.deletion.message'),
      },
      onPress: () => deletion.send({ trailId }),
    },
  ];
  return (
    <ReviewRow
      review={review}
      isOwn={isOwn}
      menuItems={isOwn ? ownerItems : moderationItems}
    />
  );
}
