import {
  decodeLine,
  isFaded,
  measureLine,
  pointAlong,
  type Landmark,
  type LatLng,
  type Palette,
  type Pin,
} from '@evenway/core';
import type { MapOverlay } from '../../ports/mapView.ts';
import { collection, lineFeatures, pointFeature } from './overlayFeatures.ts';

const LABEL_FONT = ['Noto Sans Regular'];
const LANDMARKS_FROM_ZOOM = 14.5;

/** The marker pictures come from the sprite of the server's map style. */
export function pinOverlay(
  pins: readonly (Pin & { pending?: boolean })[],
  nowMs: number,
  palette: Palette,
): MapOverlay {
  const features = pins.map(pin => {
    const state = pin.pending
      ? '-pending'
      : isFaded(pin, nowMs)
        ? '-faded'
        : '';
    return pointFeature(pin, {
      pinId: pin.id,
      marker: `pin-${pin.category}${state}`,
    });
  });
  return {
    id: 'pins',
    data: collection(features),
    clusterRadius: 40,
    pressable: true,
    layers: [
      // Under each picture, so that a hazard still shows when the sprite could not be loaded.
      {
        id: 'pins-disc',
        type: 'circle',
        paint: {
          'circle-color': palette.alert,
          'circle-radius': ['case', ['has', 'point_count'], 16, 8],
          'circle-stroke-color': palette.lineCasing,
          'circle-stroke-width': 2.5,
        },
      },
      {
        id: 'pins-count',
        type: 'symbol',
        filter: ['has', 'point_count'],
        layout: {
          'text-field': ['to-string', ['get', 'point_count']],
          'text-font': LABEL_FONT,
          'text-size': 16,
          'text-allow-overlap': true,
        },
        paint: { 'text-color': palette.onStatus },
      },
      {
        id: 'pins-marker',
        type: 'symbol',
        filter: ['has', 'marker'],
        layout: { 'icon-image': ['get', 'marker'], 'icon-allow-overlap': true },
      },
    ],
  };
}

export function landmarkSpot({ outline }: Landmark): LatLng {
  const line = measureLine(decodeLine(outline));
  return pointAlong(line, line.lengthM / 2);
}

/** `always` is for the few landmarks of one trail, which matter at any zoom. */
export function landmarkOverlay(
  landmarks: readonly Landmark[],
  palette: Palette,
  always = false,
): MapOverlay {
  const minzoom = always ? 0 : LANDMARKS_FROM_ZOOM;
  const features = landmarks.flatMap(landmark => [
    ...lineFeatures([decodeLine(landmark.outline)], {
      landmarkId: landmark.id,
    }),
    pointFeature(landmarkSpot(landmark), {
      landmarkId: landmark.id,
      marker: `landmark-${landmark.kind}`,
      kind: landmark.kind,
    }),
  ]);
  return {
    id: 'landmarks',
    data: collection(features),
    layers: [
      {
        id: 'landmarks-line',
        type: 'line',
        minzoom,
        filter: ['!', ['has', 'marker']],
        paint: {
          'line-color': palette.caution,
          'line-width': 5,
          'line-dasharray': [0.5, 0.5],
        },
      },
      {
        id: 'landmarks-marker',
        type: 'symbol',
        minzoom,
        filter: ['has', 'marker'],
        layout: {
          'icon-image': ['get', 'marker'],
          // Where markers collide, a hazard wins over a toilet, and a toilet over a bench.
          'symbol-sort-key': [
            'match',
            ['get', 'kind'],
            'bench',
            2,
            'toilet',
            1,
            0,
          ],
        },
      },
    ],
  };
}

/** Named points, such as a trail's two ends or a place that was searched for. */
export function captionOverlay(
  spots: { at: LatLng; caption: string }[],
  palette: Palette,
): MapOverlay {
  return {
    id: 'captions',
    data: collection(
      spots.map(({ at, caption }) => pointFeature(at, { caption })),
    ),
    layers: [
      {
        id: 'captions-dot',
        type: 'circle',
        paint: {
          'circle-color': palette.lineCasing,
          'circle-radius': 5,
          'circle-stroke-color': palette.ink,
          'circle-stroke-width': 3,
        },
      },
      {
        id: 'captions-text',
        type: 'symbol',
        layout: {
          'text-field': ['get', 'caption'],
          'text-font': LABEL_FONT,
          'text-size': 14,
          'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
          'text-radial-offset': 0.9,
        },
        paint: {
          'text-color': palette.ink,
          'text-halo-color': palette.lineCasing,
          'text-halo-width': 2,
        },
      },
    ],
  };
}

export function positionOverlay(
  position: LatLng | null,
  palette: Palette,
): MapOverlay {
  return {
    id: 'position',
    data: collection(position ? [pointFeature(position)] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        paint: {
          'circle-color': palette.lineActive,
          'circle-radius': 20,
          'circle-opacity': 0.2,
        },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-color': palette.lineActive,
          'circle-radius': 8,
          'circle-stroke-color': palette.lineCasing,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
