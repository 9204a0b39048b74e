import { toLineString, toPosition, type LatLng } from '@evenway/core';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

export function collection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function pointFeature(
  point: LatLng,
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: toPosition(point) },
  };
}

/** Leaves out any line of one point, which the native map refuses. */
export function lineFeatures(
  lines: readonly (readonly LatLng[])[],
  properties: GeoJsonProperties = {},
): Feature[] {
  return lines
    .filter(line => line.length > 1)
    .map(line => ({
      type: 'Feature',
      properties,
      geometry: toLineString(line),
    }));
}

/** The straight hops from the end of each part to the start of the next. */
export function gapsBetween(parts: readonly (readonly LatLng[])[]): LatLng[][] {
  return parts
    .slice(1)
    .map((part, index) => [parts[index][parts[index].length - 1], part[0]]);
}
