import type { TrailSummary } from '@evenway/core';
import { memo, useRef, type ReactNode } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { space } from '../../styles/theme.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { TrailCard, type TrailCardActions } from '../trails/TrailCard.tsx';
import { useHomeSheetWidth } from './useHomeLayout.ts';

interface Props extends TrailCardActions {
  trails: TrailSummary[];
  savedIds: readonly string[];
  originName: string | undefined;
  /** Called when scrolling brings another card to the front. */
  onSelect(trail: TrailSummary): void;
}

const MAX_CARD_WIDTH = 340;
/** Leaves the edge of the next card visible. */
const CARD_INSET = 52;
const LARGE_TEXT_CARD_INSET = 30;

export const TrailStrip = memo(function TrailStrip({
  trails,
  savedIds,
  onSelect,
  ...card
}: Props): ReactNode {
  const inset = useIsLargeText() ? LARGE_TEXT_CARD_INSET : CARD_INSET;
  const width = Math.min(MAX_CARD_WIDTH, useHomeSheetWidth() - inset);
  const itemWidth = width + space.s;
  const selectedIndex = useRef(0);

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / itemWidth);
    if (index !== selectedIndex.current && trails[index]) {
      selectedIndex.current = index;
      onSelect(trails[index]);
    }
  }

  return (
    <FlatList
      horizontal
      testID="map-trail-strip"
      data={trails}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({
        index,
        length: itemWidth,
        offset: itemWidth * index,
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
      onScroll={handleScroll}
      scrollEventThrottle={16}
      windowSize={5}
      snapToInterval={itemWidth}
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
