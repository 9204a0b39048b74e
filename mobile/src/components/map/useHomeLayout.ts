import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapRoom } from './useMapRoom.ts';

type HomeLayout = 'overlay' | 'bottomPanel' | 'sidePanel';

const SIDE_PANEL_WIDTH_RATIO = 0.5;

/**
 * In `overlay`, filters and banners float over the map. With large text or in
 * landscape they would cover it, so they join the cards in a scrolling panel.
 */
export function useHomeLayout(): HomeLayout {
  const { width, height } = useWindowDimensions();
  if (useMapRoom() === 'roomy') {
    return 'overlay';
  }
  return width > height ? 'sidePanel' : 'bottomPanel';
}

/** The width of the sheet or panel that holds the cards, without safe area insets. */
export function useHomeSheetWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const safeWidth = width - left - right;
  return useHomeLayout() === 'sidePanel'
    ? Math.round(safeWidth * SIDE_PANEL_WIDTH_RATIO)
    : safeWidth;
}
