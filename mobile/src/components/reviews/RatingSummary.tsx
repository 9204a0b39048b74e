import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Stars } from './Stars.tsx';

interface Props {
  trail: Pick<TrailSummary, 'ratingAvg' | 'ratingCount'>;
}

export function RatingSummary({ trail }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap gap="m">
      <AppText aria-hidden variant="figure" style={styles.average}>
        {trail.ratingAvg.toFixed(1)}
      </AppText>
      <Column>
        <Stars rating={trail.ratingAvg} />
        <AppText variant="small">
          {t('reviews.count', { count: trail.ratingCount })}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  average: { fontSize: 36, lineHeight: 44 },
});
