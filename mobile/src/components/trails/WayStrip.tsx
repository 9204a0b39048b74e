import { isHazard, type AlongTheWay, type WayEntry } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { IconDisc } from '../common/IconDisc.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { emblemOf } from './wayEntries.ts';

const MARKER_SIZE = 26;
/** Markers nearer each other than this share of the strip would only cover one another. */
const MARKER_SPACING = 0.04;

function Lane({
  entries,
  lengthM,
}: Pick<AlongTheWay, 'entries' | 'lengthM'>): ReactNode {
  const styles = useStyles();
  const bySlot = new Map<number, WayEntry>(
    entries.map(entry => [
      Math.round(entry.fromM / lengthM / MARKER_SPACING),
      entry,
    ]),
  );
  return (
    entries.length > 0 && (
      <View style={styles.lane}>
        {[...bySlot.values()].map(entry => (
          <View
            key={entry.key}
            style={[
              styles.marker,
              { left: `${(entry.fromM / lengthM) * 100}%` },
            ]}
          >
            <IconDisc {...emblemOf(entry)} size={MARKER_SIZE} />
          </View>
        ))}
      </View>
    )
  );
}

/** The trail pulled straight: hazards above the line, comforts below. The list beside it says the same in words. */
export function WayStrip({
  way: { entries, lengthM },
}: {
  way: AlongTheWay;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Column aria-hidden gap="xs">
      <Lane entries={entries.filter(isHazard)} lengthM={lengthM} />
      <View style={styles.line} />
      <Lane
        entries={entries.filter(entry => !isHazard(entry))}
        lengthM={lengthM}
      />
      <Row style={styles.ends}>
        <AppText variant="small">{t('trail.start')}</AppText>
        <AppText variant="small">
          {format.distance(Math.round(lengthM))}
        </AppText>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(palette => ({
  lane: { height: MARKER_SIZE, marginRight: MARKER_SIZE },
  marker: { position: 'absolute' },
  line: {
    height: 6,
    marginHorizontal: MARKER_SIZE / 2 - 3,
    borderRadius: radius.control,
    backgroundColor: palette.brandDeep,
  },
  ends: { justifyContent: 'space-between' },
}));
