import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 300;

/** True when the text is so large for the screen that it needs the full width. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
