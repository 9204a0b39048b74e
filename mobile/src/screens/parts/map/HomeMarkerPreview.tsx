import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LandmarkPreview } from '../../../components/map/LandmarkPreview.tsx';
import { PinPreview } from '../../../components/pins/PinPreview.tsx';
import { useHere } from '../../../hooks/useHere.ts';
import type { ThingsInView } from '../../../hooks/useThingsInView.ts';
import { radius } from '../../../styles/theme.ts';
import type { MarkerSelection } from './HomeMapCanvas.tsx';

interface Props {
  selection: MarkerSelection;
  things: ThingsInView;
  onClose(): void;
  /** Rendered while no marker in the viewport is selected. */
  fallback: ReactNode;
}

export function HomeMarkerPreview({
  selection,
  things,
  onClose,
  fallback,
}: Props): ReactNode {
  const navigation = useNavigation();
  const origin = useHere();
  const pin = things.pins.find(({ id }) => id === selection.pinId);
  const landmark = things.landmarksRead.data?.landmarks.find(
    ({ id }) => id === selection.landmarkId,
  );
  if (!pin && !landmark) {
    return fallback;
  }
  // With large text, a preview can be taller than the map.
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scroll}>
      {pin && (
        <PinPreview
          pin={pin}
          origin={origin}
          onOpen={pinId => navigation.navigate('PinDetail', { pinId })}
          onClose={onClose}
        />
      )}
      {landmark && (
        <LandmarkPreview
          landmark={landmark}
          origin={origin}
          onClose={onClose}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, borderRadius: radius.popup },
});
