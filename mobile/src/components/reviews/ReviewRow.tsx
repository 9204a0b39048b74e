import type { Review } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { MoreMenu, type MenuItem } from '../common/MoreMenu.tsx';
import { PersonLabel } from '../friends/PersonLabel.tsx';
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
      <Row>
        <PersonLabel
          person={review}
          detail={isOwn ? `${subject} · ${age}` : age}
        />
        <MoreMenu subject={subject} items={menuItems} />
      </Row>
      <Stars rating={review.rating} />
      {review.body !== '' && <AppText>{review.body}</AppText>}
    </Column>
  );
}
