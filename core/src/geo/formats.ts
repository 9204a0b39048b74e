import polyline from '@mapbox/polyline';
import type { LatLng } from './point.ts';

export interface LineString {
  type: 'LineString';
  coordinates: number[][];
}

export function toPosition({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

export function fromPosition([lng, lat]: readonly number[]): LatLng {
  return { lat, lng };
}

export function toLineString(points: readonly LatLng[]): LineString {
  return { type: 'LineString', coordinates: points.map(toPosition) };
}

export function fromLineString({ coordinates }: LineString): LatLng[] {
  return coordinates.map(fromPosition);
}

/** Google's polyline format at five decimals, as PostGIS writes it too. */
export function encodeLine(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(encoded: string): LatLng[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}
