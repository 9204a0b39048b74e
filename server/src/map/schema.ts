import type { VectorTile, VectorTileFeature } from '@mapbox/vector-tile';

/** Classes of the OpenMapTiles schema, as the style and the thumbnails group them. */
export const MAIN_ROADS = ['motorway', 'trunk', 'primary'];
export const THROUGH_ROADS = ['secondary', 'tertiary'];
export const TOWNS = ['city', 'town'];
export const DISTRICTS = ['borough', 'district', 'suburb'];
export const NEIGHBOURHOODS = ['quarter', 'neighbourhood', 'village', 'hamlet'];

export type Tags = VectorTileFeature['properties'];

export function featuresOf(
  tile: VectorTile,
  name: string,
): VectorTileFeature[] {
  const layer = tile.layers[name];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index),
  );
}
