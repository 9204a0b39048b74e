import { distanceM, type LatLng, type Palette } from '@evenway/core';
import type { TFunction } from 'i18next';
import type { MapOverlay } from '../../ports/mapView.ts';
import { captionOverlay } from './markerOverlays.ts';

const LOOP_CLOSES_WITHIN_M = 25;

export function endsOverlay(
  t: TFunction,
  points: readonly LatLng[],
  palette: Palette,
): MapOverlay {
  if (points.length === 0) {
    return captionOverlay([], palette);
  }
  const start = points[0];
  const end = points[points.length - 1];
  const spots =
    distanceM(start, end) < LOOP_CLOSES_WITHIN_M
      ? [{ at: start, caption: t('trail.startAndEnd') }]
      : [
          { at: start, caption: t('trail.start') },
          { at: end, caption: t('trail.end') },
        ];
  return captionOverlay(spots, palette);
}
