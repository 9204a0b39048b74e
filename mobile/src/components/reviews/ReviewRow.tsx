import type { Review } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Column } from '../common/Layout.tsx';
import type { MenuItem } from '../common/MoreMenu.tsx';
import { PersonHeader } from '../friends/PersonHeader.tsx';
import { Stars } from './Stars.tsx';

interface Props {
  review: Review;
  isOwn: boolean;
  menuItems: MenuItem[];
}

export function ReviewRow({ review, isOwn, menuItems }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useFormat().age(review.createdAt);
  const subject = isOwn
    ? t('reviews.yours')
    : t('reviews.by', { nickname: review.nickname });
  return (
    <Column gap="xs" testID="review-row">
      <PersonHeader
        person={review}
        detail={isOwn ? `${subject} · ${age}` : age}
        menuSubject={subject}
        menuItems={menuItems}
      />
      <Stars rating={review.rating} />
      {review.body !== '' && <AppText>{review.body}</AppText>}
    </Column>
  );
}
