import type { GuidanceView, Turn } from '@evenway/core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette } from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';
import {
  describeAlert,
  describeTurn,
  describeWayToLine,
} from '../../utils/describeAlert.ts';
import type { Units } from '../../utils/format.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from '../common/AppText.tsx';
import { Icon, type IconName } from '../common/Icon.tsx';
import { Row } from '../common/Layout.tsx';

interface Direction {
  icon: IconName;
  text: string;
  background: Colour;
}

const TURN_ICONS: Record<Turn['sharpness'], Record<Turn['side'], IconName>> = {
  slight: { left: 'arrow-top-left-thick', right: 'arrow-top-right-thick' },
  plain: { left: 'arrow-left-top-bold', right: 'arrow-right-top-bold' },
  sharp: { left: 'arrow-bottom-left-thick', right: 'arrow-bottom-right-thick' },
  round: { left: 'arrow-u-down-left-bold', right: 'arrow-u-down-left-bold' },
};

function getDirection(
  t: TFunction,
  { phase, returned, wayToLine, nextTurn }: GuidanceView,
  units: Units,
): Direction | null {
  if (phase === 'arrived') {
    return {
      icon: 'flag-checkered',
      text: describeAlert(t, { kind: 'arrived', returned }, units),
      background: 'good',
    };
  }
  if (phase === 'offRoute' && wayToLine) {
    return {
      icon: 'alert',
      text: describeAlert(t, { kind: 'offRoute', wayToLine }, units),
      background: 'alert',
    };
  }
  if (wayToLine) {
    return {
      icon: 'compass-outline',
      text: describeWayToLine(t, wayToLine, units),
      background: 'brandDeep',
    };
  }
  if (phase === 'approaching') {
    return null;
  }
  if (nextTurn) {
    return {
      icon: TURN_ICONS[nextTurn.turn.sharpness][nextTurn.turn.side],
      text: describeTurn(t, nextTurn, units),
      background: 'brandDeep',
    };
  }
  return {
    icon: 'arrow-up-thick',
    text: t('walk.followLine'),
    background: 'brandDeep',
  };
}

export function DirectionCard({
  guidance,
}: {
  guidance: GuidanceView;
}): ReactNode {
  const { t } = useTranslation();

  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const direction = getDirection(t, guidance, useSurroundings().units);
  if (!direction) {
    return null;
  }
  return (
    <Row
      accessible
      gap="m"
      testID="direction-card"
      style={[styles.card, { backgroundColor: palette[direction.background] }]}
    >
      <Icon name={direction.icon} size={34} colour="onStatus" />
      <AppText
        variant="strong"
        colour="onStatus"
        style={!isLargeText && styles.enlargedText}
      >
        {direction.text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, borderRadius: radius.card },
  enlargedText: { fontSize: 20, lineHeight: 26 },
});
