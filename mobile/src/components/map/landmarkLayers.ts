import type { LandmarkKind, Palette } from '@evenway/core';
import type { OverlayLayer } from '../../ports/mapView.ts';

interface LayerGroup {
  name: string;
  kinds: LandmarkKind[];
  minZoom: number;
  isHazard: boolean;
}

/** Where markers collide, the later group is drawn. */
const LAYER_GROUPS: LayerGroup[] = [
  { name: 'bench', kinds: ['bench'], minZoom: 14.5, isHazard: false },
  { name: 'toilet', kinds: ['toilet'], minZoom: 14.5, isHazard: false },
  // Below zoom 16 a marker is so wide that steps beside a trail appear to be on it.
  { name: 'steps', kinds: ['steps'], minZoom: 16, isHazard: true },
  {
    name: 'warning',
    kinds: ['fairPath', 'poorPath', 'cityObstacle'],
    minZoom: 14.5,
    isHazard: true,
  },
];

export function buildLandmarkLayers(
  palette: Palette,
  ofOneTrail: boolean,
): OverlayLayer[] {
  const lineLayers = LAYER_GROUPS.filter(({ isHazard }) => isHazard).map(
    ({ name, kinds, minZoom }): OverlayLayer => ({
      id: `landmarks-${name}-line`,
      type: 'line',
      minzoom: ofOneTrail ? 0 : minZoom,
      filter: [
        'all',
        ['!', ['has', 'marker']],
        ['match', ['get', 'kind'], kinds, true, false],
      ],
      paint: {
        'line-color': palette.caution,
        'line-width': 5,
        'line-dasharray': [0.5, 0.5],
      },
    }),
  );
  const markerLayers = LAYER_GROUPS.map(
    ({ name, kinds, minZoom, isHazard }): OverlayLayer => ({
      id: `landmarks-${name}-marker`,
      type: 'symbol',
      minzoom: ofOneTrail ? 0 : minZoom,
      filter: [
        'all',
        ['has', 'marker'],
        ['match', ['get', 'kind'], kinds, true, false],
      ],
      layout: {
        'icon-image': ['get', 'marker'],
        'icon-allow-overlap': ofOneTrail && isHazard,
      },
    }),
  );
  return [...lineLayers, ...markerLayers];
}
