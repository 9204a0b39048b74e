import { toBbox, type Language, type Theme } from '@evenway/core';
import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Archive } from '../archive.ts';
import { mapColours } from './colours.ts';
import { SOURCE } from './expressions.ts';
import { landLayers, stepsLayers, wayLayers } from './ground.ts';
import { buildLabelLayers, TRAIL_ANCHOR_LAYER } from './labels.ts';

function tileSource(publicUrl: string, archive: Archive): SourceSpecification {
  return {
    type: 'vector',
    tiles: [`${publicUrl}/map/tiles/{z}/{x}/{y}.pbf`],
    minzoom: archive.minZoom,
    maxzoom: archive.maxZoom,
    bounds: toBbox(archive.bounds),
    attribution: archive.credit,
  };
}

/** With no archive the ground is plain, but trails and pins can still be drawn on it. */
export function mapStyle(
  publicUrl: string,
  archive: Archive | null,
  theme: Theme,
  language: Language,
): StyleSpecification {
  const colours = mapColours(theme);
  const ground = [landLayers, wayLayers, stepsLayers];
  return {
    version: 8,
    name: `Evenway ${theme}`,
    glyphs: `${publicUrl}/map/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${publicUrl}/map/sprites/${theme}`,
    sources: archive ? { [SOURCE]: tileSource(publicUrl, archive) } : {},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': colours.land },
      },
      ...(archive ? ground.flatMap(layers => layers(colours)) : []),
      ...(archive ? buildLabelLayers(colours, language) : [TRAIL_ANCHOR_LAYER]),
    ],
  };
}
