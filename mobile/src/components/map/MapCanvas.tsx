import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapView, MapViewProps } from '../../ports/mapView.ts';
import { usePalette } from '../../styles/theme.ts';
import type { Camera } from './useCamera.ts';

/** What a screen gets from `useMapSurface` and hands to any component that draws a map. */
export interface MapSurface {
  MapView: MapView;
  styleUrl: string;
  credit: string;
}

interface Props extends Omit<MapViewProps, 'ref' | 'styleUrl' | 'landColor'> {
  surface: MapSurface;
  camera: Camera;
  /** To a screen reader the map is one picture, so say where its contents are listed. */
  label: string;
}

export function MapCanvas({
  surface,
  camera,
  label,
  onRegionChange,
  ...rest
}: Props): ReactNode {
  const { mapLand } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: mapLand }]}
    >
      <surface.MapView
        ref={camera.handle}
        styleUrl={surface.styleUrl}
        landColor={mapLand}
        onRegionChange={region => {
          camera.region.current = region;
          onRegionChange?.(region);
        }}
        {...rest}
      />
    </View>
  );
}
