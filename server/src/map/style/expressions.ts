import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const SOURCE = 'streets';

export type Stops = [zoom: number, value: number][];

export function from(layer: string): {
  source: string;
  'source-layer': string;
} {
  return { source: SOURCE, 'source-layer': layer };
}

export function isOneOf(
  property: string,
  values: readonly string[],
): ExpressionSpecification {
  return ['match', ['get', property], [...values], true, false];
}

export function byZoom(...stops: Stops): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}
