import { HAZARD_WARNING_M, type GuidanceView } from '@evenway/core';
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
  isBlocking: boolean;
  /** False while the guidance is frozen, which makes the distance outdated. */
  isLive: boolean;
  onOpenPin(pinId: string): void;
}

export function HazardCard({
  nextHazard,
  isBlocking,
  isLive,
  onOpenPin,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSurroundings();
  const isLargeText = useIsLargeText();
  if (!nextHazard) {
    return <Tag icon="eye-outline" label={t('walk.noHazards')} />;
  }
  const { hazard, distanceM } = nextHazard;
  const pin = hazard.kind === 'pin' ? hazard.pin : undefined;
  const isUrgent = isBlocking || distanceM <= HAZARD_WARNING_M;
  return (
    <View testID="hazard-card" style={[styles.card, isUrgent && styles.urgent]}>
      <ListRow
        title={describeHazard(
          t,
          { hazard, distanceM: isLive ? distanceM : null },
          units,
        )}
        details={[
          !isLive && t('walk.distanceUnknown'),
          isBlocking && t('walk.mayBeBlocked'),
          pin?.note,
        ]}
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
  urgent: {
    borderWidth: 3,
    borderColor: palette.alert,
    backgroundColor: palette.alertWash,
  },
}));
