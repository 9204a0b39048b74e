import type { GuidanceView } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { describeHazard } from '../../utils/describeAlert.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { IconDisc } from '../common/IconDisc.tsx';
import { ListRow } from '../common/ListRow.tsx';
import { Tag } from '../common/Tag.tsx';
import { emblemOf } from '../trails/wayEntries.ts';

interface Props {
  nextHazard: GuidanceView['nextHazard'];
  onOpenPin(pinId: string): void;
}

const HIGHLIGHT_WITHIN_M = 55;

export function HazardCard({ nextHazard, onOpenPin }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSurroundings();
  const isLargeText = useIsLargeText();
  if (!nextHazard) {
    return <Tag icon="eye-outline" label={t('walk.noHazards')} />;
  }
  const { hazard, distanceM } = nextHazard;
  const pin = hazard.kind === 'pin' ? hazard.pin : undefined;
  return (
    <View
      testID="hazard-card"
      style={[styles.card, distanceM <= HIGHLIGHT_WITHIN_M && styles.near]}
    >
      <ListRow
        title={describeHazard(t, nextHazard, units)}
        details={[pin?.note]}
        leading={!isLargeText && <IconDisc {...emblemOf(hazard)} />}
        onPress={pin && (() => onOpenPin(pin.id))}
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  card: {
    paddingHorizontal: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  near: {
    borderWidth: 3,
    borderColor: palette.alert,
    backgroundColor: palette.alertWash,
  },
}));
