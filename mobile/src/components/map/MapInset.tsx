import type { Bounds } from '@evenway/core';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { MapOverlay } from '../../ports/mapView.ts';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { MapCanvas, type MapSurface } from './MapCanvas.tsx';
import { MapCredit } from './MapCredit.tsx';
import { useCamera } from './useCamera.ts';

interface Props {
  surface: MapSurface;
  label: string;
  bounds: Bounds;
  overlays: MapOverlay[];
  height?: number;
}

const PADDING = { top: 28, right: 36, bottom: 52, left: 36 };

/** A still map inside a page. It takes no gesture, so the page scrolls under a thumb. */
export function MapInset({
  surface,
  label,
  bounds,
  overlays,
  height = 220,
}: Props): ReactNode {
  const camera = useCamera();
  const { west, south, east, north } = bounds;
  const target = useMemo(
    () => ({ bounds: { west, south, east, north }, padding: PADDING }),
    [west, south, east, north],
  );
  useEffect(() => camera.moveTo(target), [camera, target]);
  return (
    <View style={[useStyles().frame, { height }]}>
      <MapCanvas
        surface={surface}
        camera={camera}
        label={label}
        initialCamera={target}
        overlays={overlays}
        interactive={false}
      />
      <MapCredit credit={surface.credit} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  frame: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
  },
}));
