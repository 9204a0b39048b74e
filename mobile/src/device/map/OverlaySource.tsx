import {
  GeoJSONSource,
  Layer,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useMemo, type ReactElement } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import {
  getBeforeId,
  MAP_ZOOM,
  type MapOverlay,
  type MapViewProps,
} from '../../ports/mapView.ts';

const TOUCH_REACH = { top: 24, right: 24, bottom: 24, left: 24 };

interface OverlaySourceProps {
  overlay: MapOverlay;
  onPress: MapViewProps['onPress'];
}

export function OverlaySource({
  overlay: { id, data, layers, clusterRadius, pressable },
  onPress,
}: OverlaySourceProps): ReactElement {
  // Given an object, the library would serialise it on every render.
  const json = useMemo(() => JSON.stringify(data), [data]);

  function handlePress(
    event: NativeSyntheticEvent<PressEventWithFeatures>,
  ): void {
    // Otherwise the map hears it too, as a press on nothing.
    event.stopPropagation();
    onPress?.({ overlayId: id, feature: event.nativeEvent.features[0] });
  }

  return (
    <GeoJSONSource
      id={id}
      data={json}
      cluster={clusterRadius !== undefined}
      clusterRadius={clusterRadius}
      clusterMaxZoom={MAP_ZOOM.lastClustered}
      hitbox={TOUCH_REACH}
      onPress={pressable ? handlePress : undefined}
    >
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} beforeId={getBeforeId(layer)} />
      ))}
    </GeoJSONSource>
  );
}
