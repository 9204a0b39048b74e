import {
  decodeLine,
  isFaded,
  measureLine,
  pointAlong,
  type Landmark,
  type LatLng,
  type Palette,
} from '@evenway/core';
import type { MapOverlay } from '../../ports/mapView.ts';
import type { ShownPin } from '../../utils/unsent.ts';
import { buildLandmarkLayers } from './landmarkLayers.ts';
import { collection, lineFeatures, pointFeature } from './overlayFeatures.ts';

const LABEL_FONT = ['Noto Sans Regular'];

/** The marker pictures come from the sprite of the server's map style. */
export function pinOverlay(
  pins: readonly ShownPin[],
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

/** Set `ofOneTrail` to draw every hazard at any zoom level. */
export function landmarkOverlay(
  landmarks: readonly Landmark[],
  palette: Palette,
  ofOneTrail = false,
): MapOverlay {
  const features = landmarks.flatMap(landmark => [
    ...lineFeatures([decodeLine(landmark.outline)], {
      kind: landmark.kind,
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
    layers: buildLandmarkLayers(palette, ofOneTrail),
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
