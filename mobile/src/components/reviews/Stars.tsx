import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { Icon, type IconName } from '../common/Icon.tsx';

interface Props {
  /** From 1 to 5. An average is drawn to the nearest half star. */
  rating: number;
}

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) {
    return 'star';
  }
  return roundedRating > starValue - 1 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating }: Props): ReactNode {
  const { t } = useTranslation();
  const size = useIsLargeText() ? 32 : 20;
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.rated', { rating: Number(rating.toFixed(1)) })}
      style={styles.stars}
    >
      {STAR_VALUES.map(starValue => (
        <Icon
          key={starValue}
          name={getStarIcon(starValue, rating)}
          size={size}
          colour="caution"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
