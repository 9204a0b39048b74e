import { useWindowDimensions } from 'react-native';

type MapRoom = 'roomy' | 'tight' | 'cramped';

/** How much may be laid over a map, given the screen's height and the size of the text. */
export function useMapRoom(): MapRoom {
  const { height, fontScale } = useWindowDimensions();
  const room = height / Math.max(1, fontScale);
  return room >= 600 ? 'roomy' : room >= 400 ? 'tight' : 'cramped';
}
