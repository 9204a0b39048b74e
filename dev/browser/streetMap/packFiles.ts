import type { Bounds } from '@evenway/core';
import type { StyleSpecification } from 'maplibre-gl';
import { MAP_ZOOM } from '../../../mobile/src/ports/mapView.ts';
import { tilesCovering } from '../../../server/src/map/tileGrid.ts';

// Latin letters and punctuation. MapLibre draws the rest from the system's fonts.
const GLYPH_RANGES = ['0-255', '256-511', '8192-8447'];
const SPRITE_FILES = ['.json', '.png', '@2x.json', '@2x.png'];

function fromTo(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function tileUrls(template: string, bounds: Bounds, zoom: number): string[] {
  return tilesCovering(bounds, zoom).map(({ z, x, y }) =>
    template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`),
  );
}

/** Every file that a style needs to draw `bounds`, at any zoom. */
export function packFiles(style: StyleSpecification, bounds: Bounds): string[] {
  const { glyphs, layers, sources, sprite } = style;
  const tiles = Object.values(sources).flatMap(source =>
    source.type === 'vector'
      ? fromTo(
          Math.max(MAP_ZOOM.min, source.minzoom ?? 0),
          source.maxzoom ?? MAP_ZOOM.max,
        ).flatMap(zoom => tileUrls(source.tiles![0], bounds, zoom))
      : [],
  );
  const fonts = layers.flatMap(layer =>
    layer.type === 'symbol' && layer.layout?.['text-font']
      ? String(layer.layout['text-font'])
      : [],
  );
  const glyphFiles = fonts.flatMap(font =>
    GLYPH_RANGES.flatMap(
      range =>
        glyphs?.replace('{fontstack}', font).replace('{range}', range) ?? [],
    ),
  );
  const spriteFiles =
    typeof sprite === 'string' ? SPRITE_FILES.map(end => sprite + end) : [];
  return [...tiles, ...glyphFiles, ...spriteFiles];
}
