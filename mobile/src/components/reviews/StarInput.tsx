import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LARGE_TARGET_SIZE,
  radius,
  space,
  TARGET_SIZE,
} from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { FieldError } from '../common/FieldError.tsx';
import { Icon } from '../common/Icon.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { TextButton } from '../common/TextButton.tsx';
import { Touchable } from '../common/Touchable.tsx';

interface Props {
  label: string;
  value: number | null | undefined;
  onChange(rating: number): void;
  /** Makes the rating optional: a clear button shows while `value` is set. */
  onClear?(): void;
  error?: string;
}

/** Translation keys for the ratings 1 to 5. */
const RATING_KEYS = ['veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;

/** A radio group, so that it needs no drag gesture and works with a switch or keyboard. */
export function StarInput({
  label,
  value,
  onChange,
  onClear,
  error,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <AppText variant="strong">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {RATING_KEYS.map((key, index) => {
          const rating = index + 1;
          const isFilled = rating <= (value ?? 0);
          return (
            <Touchable
              key={key}
              role="radio"
              label={t('reviews.stars.choice', {
                count: rating,
                meaning: t(`reviews.stars.${key}`),
              })}
              checked={rating === value}
              onPress={() => onChange(rating)}
              pressedFill="cautionWash"
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={42}
                colour={isFilled ? 'caution' : 'outline'}
              />
            </Touchable>
          );
        })}
      </View>
      <Row wrap style={[styles.summary, onClear && styles.clearable]}>
        <AppText colour={value ? 'ink' : 'inkSoft'}>
          {t(`reviews.stars.${value ? RATING_KEYS[value - 1] : 'unrated'}`)}
        </AppText>
        {onClear && Boolean(value) && (
          <TextButton label={t('reviews.stars.clear')} onPress={onClear} />
        )}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', rowGap: 0 },
  // Reserves the clear button's height, so that choosing a star shifts nothing.
  clearable: { minHeight: TARGET_SIZE },
  group: { flexDirection: 'row', marginLeft: -space.s },
  star: {
    width: LARGE_TARGET_SIZE,
    height: LARGE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
