import type { TrailSummary } from '@evenway/core';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme.ts';
import { TrailCard, type TrailCardActions } from '../trails/TrailCard.tsx';

interface Props extends TrailCardActions {
  trails: TrailSummary[];
  savedIds: readonly string[];
  brief: boolean;
}

const MAX_CARD_WIDTH = 340;
/** Enough of the next card shows to say that there is one. */
const PEEK = 52;

export const TrailStrip = memo(function TrailStrip({
  trails,
  savedIds,
  ...card
}: Props): ReactNode {
  const width = Math.min(MAX_CARD_WIDTH, useWindowDimensions().width - PEEK);
  const pitch = width + space.s;
  return (
    <FlatList
      horizontal
      testID="map-trail-strip"
      data={trails}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({
        index,
        length: pitch,
        offset: pitch * index,
      })}
      renderItem={({ item }) => (
        <View style={[styles.slot, { width }]}>
          <TrailCard
            trail={item}
            saved={savedIds.includes(item.id)}
            {...card}
          />
        </View>
      )}
      windowSize={5}
      snapToInterval={pitch}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    />
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cards: {
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingBottom: space.m,
  },
  slot: { marginRight: space.s },
});
