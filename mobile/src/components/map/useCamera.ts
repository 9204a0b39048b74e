import type { LatLng } from '@evenway/core';
import { useMemo, useRef, type RefObject } from 'react';
import {
  MAP_ZOOM,
  type CameraTarget,
  type MapHandle,
  type MapRegion,
} from '../../ports/mapView.ts';
import { CAMERA_MOVE_MS, useLook } from '../../styles/theme.ts';

export interface Camera {
  handle: RefObject<MapHandle | null>;
  /** Where the map last came to rest. */
  region: RefObject<MapRegion | null>;
  moveTo(target: CameraTarget): void;
  zoomBy(levels: number, center?: LatLng): void;
}

export function clampZoom(zoom: number): number {
  return Math.max(MAP_ZOOM.min, Math.min(MAP_ZOOM.max, zoom));
}

export function useCamera(): Camera {
  const handle = useRef<MapHandle>(null);
  const region = useRef<MapRegion>(null);
  const durationMs = useLook().reducedMotion ? 0 : CAMERA_MOVE_MS;
  return useMemo(() => {
    const moveTo = (target: CameraTarget): void =>
      handle.current?.moveTo(target, durationMs);
    const zoomBy = (levels: number, center?: LatLng): void => {
      if (region.current) {
        const zoom = clampZoom(region.current.zoom + levels);
        // Noted at once, so that a second quick press adds to the first.
        region.current = { ...region.current, zoom };
        moveTo({ zoom, ...(center && { center }) });
      }
    };
    return { handle, region, moveTo, zoomBy };
  }, [durationMs]);
}
