import type { TrailSummary } from '@evenway/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createStyles,
  radius,
  space,
  TARGET_SIZE,
} from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon } from '../common/Icon.tsx';
import { TAG_ICONS } from '../common/icons.ts';
import { Column, Row } from '../common/Layout.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { SaveStar } from './SaveStar.tsx';
import { TrailOutline } from './TrailOutline.tsx';
import { listTrailSignals, TrailSignals } from './TrailSignals.tsx';

export interface TrailCardActions {
  onOpen(trailId: string): void;
  onSave(trailId: string, saved: boolean): void;
}

interface Props extends TrailCardActions {
  trail: TrailSummary;
  saved: boolean;
  /** The place that `trail.distanceM` is measured from, unless that is the user's position. */
  originName?: string;
}

export const TrailCard = memo(function TrailCard({
  trail,
  saved,
  originName,
  onOpen,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const comforts = trail.tags.filter(tag => tag !== 'stepFree');
  const rating = trail.ratingCount > 0 && trail.ratingAvg.toFixed(1);
  const source = t(`terms.source.${trail.source}`);
  const describeDistance = (distance: string): string =>
    originName === undefined
      ? t('map.away', { distance })
      : t('map.fromPlace', { distance, name: originName });
  const measures = [
    format.distance(trail.lengthM),
    format.minutes(trail.estMinutes),
    trail.distanceM !== undefined &&
      describeDistance(format.distance(trail.distanceM)),
  ].filter(Boolean);
  const spoken = [
    trail.name,
    ...listTrailSignals(t, trail).map(({ label }) => label),
    ...measures,
    source,
    rating && t('trail.rated', { rating }),
    ...comforts.map(tag => t(`terms.tag.${tag}`)),
  ].filter(Boolean);

  return (
    <View style={styles.frame}>
      <Touchable
        testID="trail-card"
        label={spoken.join(', ')}
        onPress={() => onOpen(trail.id)}
        style={styles.card}
      >
        <AppText variant={isLargeText ? 'strong' : 'lead'} style={styles.name}>
          {trail.name}
        </AppText>
        <TrailSignals trail={trail} />
        <Row>
          <Column fill>
            <AppText variant="label">{measures.join(' · ')}</AppText>
            <Row wrap gap="xs">
              <AppText variant="small">
                {rating ? `${source} · ★ ${rating}` : source}
              </AppText>
              {comforts.map(tag => (
                <Icon
                  key={tag}
                  name={TAG_ICONS[tag]}
                  size={18}
                  colour="inkSoft"
                />
              ))}
            </Row>
          </Column>
          {!isLargeText && (
            <TrailOutline trail={trail} width={64} height={40} />
          )}
        </Row>
      </Touchable>
      <View style={styles.star}>
        <SaveStar
          name={trail.name}
          saved={saved}
          onChange={next => onSave(trail.id, next)}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(palette => ({
  frame: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 6,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.brandDeep,
    backgroundColor: palette.surface,
  },
  name: { paddingRight: TARGET_SIZE - space.m },
  star: { position: 'absolute', top: 1, right: 1 },
}));
