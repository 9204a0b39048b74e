import type { LatLng, Palette, TrailSummary } from '@evenway/core';
import type { MapOverlay, OverlayLayer } from '../../ports/mapView.ts';
import { collection, gapsBetween, lineFeatures } from './overlayFeatures.ts';

/** `covered` is the part already walked, or trimmed away. */
type LineKind = TrailSummary['source'] | 'active' | 'covered';

interface DrawnLine {
  kind: LineKind;
  /** Split at unchecked gaps, which are drawn as dots. */
  parts: readonly (readonly LatLng[])[];
  trailId?: string;
}

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

function lineLayers(id: string, palette: Palette): OverlayLayer[] {
  const stroke = (
    kind: LineKind | 'gap',
    colour: string,
    width: number,
    dashes?: number[],
  ): OverlayLayer => ({
    id: `${id}-${kind}`,
    type: 'line',
    filter: ['==', ['get', 'kind'], kind],
    layout: ROUND,
    paint: {
      'line-color': colour,
      'line-width': width,
      ...(dashes && { 'line-dasharray': dashes }),
    },
  });
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: ROUND,
      paint: {
        'line-color': palette.lineCasing,
        'line-width': ['match', ['get', 'kind'], 'active', 11, 8],
      },
    },
    stroke('public', palette.lineCity, 4.5),
    stroke('user', palette.lineCommunity, 4.5, [3, 1.6]),
    stroke('covered', palette.lineCovered, 4),
    stroke('active', palette.lineActive, 7),
    stroke('gap', palette.caution, 4.5, [0.1, 2]),
  ];
}

export function trailOverlay(
  id: string,
  lines: DrawnLine[],
  palette: Palette,
): MapOverlay {
  const features = lines.flatMap(({ kind, parts, trailId = null }) => [
    ...lineFeatures(parts, { kind, trailId }),
    ...lineFeatures(gapsBetween(parts), { kind: 'gap', trailId }),
  ]);
  return {
    id,
    data: collection(features),
    layers: lineLayers(id, palette),
    pressable: true,
  };
}

/** A halo for the selected trail. It goes below the trail lines. */
export function buildHighlightOverlay(
  parts: DrawnLine['parts'],
  palette: Palette,
): MapOverlay {
  return {
    id: 'highlight',
    data: collection(lineFeatures(parts)),
    layers: [
      {
        id: 'highlight-halo',
        type: 'line',
        layout: ROUND,
        paint: {
          'line-color': palette.brand,
          'line-width': 18,
          'line-opacity': 0.55,
        },
      },
    ],
  };
}
