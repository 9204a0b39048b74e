import type { TrailSummary } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { ListRow } from '../common/ListRow.tsx';
import { TrailOutline } from '../trails/TrailOutline.tsx';

/** Identifies the trail that a form is about. */
export function TrailSubject({ trail }: { trail: TrailSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const length = useFormat().distance(trail.lengthM);
  const source = t(`terms.source.${trail.source}`);
  return (
    <ListRow
      title={trail.name}
      details={[`${length} · ${source}`]}
      leading={
        !isLargeText && (
          <View style={styles.outline}>
            <TrailOutline trail={trail} width={48} height={40} />
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles(palette => ({
  outline: {
    padding: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.mapLand,
  },
}));
