import { BELOW_LABELS, type Bounds, type LatLng } from '@evenway/core';
import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

export type OverlayLayer =
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source with its layers. `data` is sent again only when its identity changes. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
  clusterRadius?: number;
  pressable?: boolean;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A part that is left out stays as it is. */
export type CameraTarget =
  { center?: LatLng; zoom?: number } | { bounds: Bounds; padding: EdgePadding };

export interface MapRegion {
  bounds: Bounds;
  center: LatLng;
  zoom: number;
  byGesture: boolean;
}

export interface MapHandle {
  /** May be called before the map has loaded. */
  moveTo(target: CameraTarget, durationMs: number): void;
}

export interface MapPress {
  overlayId: string;
  feature: Feature;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  styleUrl: string;
  /** Drawn in place of the streets when the style cannot be had, so the overlays still show. */
  landColor: string;
  initialCamera: CameraTarget;
  /** Bottom first, except that lines are below all markers. One map always gets the same ids in the same order. */
  overlays: MapOverlay[];
  /** False makes it a picture that takes no gesture. */
  interactive: boolean;
  /** Once the map has a size, and after every move. */
  onRegionChange?(region: MapRegion): void;
  /** The topmost pressable feature under a 48 dp touch, or null. */
  onPress?(press: MapPress | null): void;
}

/** Fills its parent, north up, and has no controls or attribution of its own. */
export type MapView = ComponentType<MapViewProps>;

export const MAP_ZOOM = { min: 8, max: 19, lastClustered: 16 } as const;

/** The style layer that `layer` is inserted before: lines go below street names, markers on top. */
export function getBeforeId(layer: OverlayLayer): string | undefined {
  return layer.type === 'line' ? BELOW_LABELS : undefined;
}

/** Includes BELOW_LABELS, because MapLibre never draws a layer whose `beforeId` is missing. */
export function buildFallbackStyle(landColor: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': landColor },
      },
      { id: BELOW_LABELS, type: 'background', layout: { visibility: 'none' } },
    ],
  };
}

export interface MapPacks {
  /** Keeps the map inside `bounds` on the phone, in place of any pack of this name. */
  download(
    pack: { name: string; styleUrls: string[]; bounds: Bounds },
    onProgress: (share: number) => void,
  ): Promise<{ bytes: number }>;
  remove(name: string): Promise<void>;
}
