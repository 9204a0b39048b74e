import type { LatLng } from '@evenway/core';
import type { MapOverlay } from '../../ports/mapView.ts';
import { collection, lineFeatures } from './overlayFeatures.ts';

/** A line without a casing, so that two overlays that meet end to end look like one. */
export function createProgressOverlay(
  id: string,
  lines: readonly (readonly LatLng[])[],
  color: string,
  width: number,
): MapOverlay {
  return {
    id,
    data: collection(lineFeatures(lines)),
    layers: [
      {
        id: `${id}-line`,
        type: 'line',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width },
      },
    ],
  };
}
