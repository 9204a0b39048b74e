import type { LatLng } from '@evenway/core';
import type {
  MapOverlay,
  MapRegion,
} from '../../../mobile/src/ports/mapView.ts';
import { createStore } from './store.ts';

/** What the panel and the tests can learn from a map. */
export interface MapProbe {
  container: HTMLElement;
  isIdle(): boolean;
  region(): MapRegion;
  overlays(): MapOverlay[];
  /** How often each overlay's data has been sent to the map. */
  sendCounts: Record<string, number>;
  /** The ids of the layers that have something in view. */
  drawnLayers(): string[];
  /** In page coordinates. */
  pixelOf(point: LatLng): { x: number; y: number };
}

/**
 * Without a GPU, rasterizing the map takes most of the browser's CPU time, so
 * tests enable it only for screenshots. Tiles, label placement and hit testing
 * do not depend on it.
 */
export const mapRasterizer = createStore('mapRasterizer', { enabled: true });

export const openMaps = new Set<MapProbe>();

/** Screens lower in the stack keep their maps, hidden. */
export function mapOnScreen(): MapProbe | undefined {
  return [...openMaps].findLast(({ container }) => container.checkVisibility());
}

let onPick: ((point: LatLng) => void) | null = null;

/** Lets the panel have the next click on a map, in place of the app. */
export const mapPicker = {
  start(listener: (point: LatLng) => void): void {
    onPick = listener;
    document.body.classList.add('picking');
  },

  cancel(): void {
    onPick = null;
    document.body.classList.remove('picking');
  },

  take(point: LatLng): boolean {
    const listener = onPick;
    mapPicker.cancel();
    listener?.(point);
    return listener !== null;
  },
};
