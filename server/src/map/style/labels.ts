import { BELOW_LABELS, type Language } from '@evenway/core';
import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  DISTRICTS,
  MAIN_ROADS,
  NEIGHBOURHOODS,
  THROUGH_ROADS,
  TOWNS,
} from '../schema.ts';
import type { MapColours } from './colours.ts';
import { byZoom, from, isOneOf } from './expressions.ts';
import { SIGHT_ICONS } from './markers.ts';

type Layout = SymbolLayerSpecification['layout'];

interface Label {
  id: string;
  layer: string;
  classes?: string[];
  zooms: [from: number, to?: number];
  colour: string;
  halo?: string;
  layout: Layout;
}

const NAME_FIELDS: Record<Language, string[]> = {
  en: ['name:en', 'name:latin', 'name_en', 'name'],
  ko: ['name:ko', 'name'],
};

const ALONG_LINE: Layout = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-max-angle': 30,
  // Beside the centre line, so that a name does not hide a trail along it.
  'text-offset': [0, -1.1],
  'text-padding': 6,
  'text-size': byZoom([14, 11], [18, 14]),
};

function underIcon(icon: string | ExpressionSpecification): Layout {
  return {
    'icon-image': icon,
    'text-anchor': 'top',
    'text-offset': [0, 0.85],
    'text-padding': 8,
    'text-size': byZoom([14, 11.5], [18, 14]),
  };
}

function areaName(size: number): Layout {
  return {
    'text-size': size,
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.12,
    'text-padding': 14,
  };
}

/** Above a trail, these could hide a turn or an unchecked gap. */
function listLabelsBelowTrails(colours: MapColours): Label[] {
  const { label, parkLabel, waterLabel, water } = colours;
  return [
    {
      id: 'stream-names',
      layer: 'waterway',
      classes: ['stream', 'canal'],
      zooms: [14],
      colour: waterLabel,
      layout: ALONG_LINE,
    },
    {
      id: 'river-names',
      layer: 'waterway',
      classes: ['river'],
      zooms: [12],
      colour: waterLabel,
      halo: water,
      layout: {
        ...ALONG_LINE,
        'text-offset': [0, 0],
        'text-letter-spacing': 0.15,
      },
    },
    {
      id: 'lake-names',
      layer: 'water_name',
      zooms: [14],
      colour: waterLabel,
      halo: water,
      layout: { 'text-size': 12 },
    },
    {
      id: 'sight-names',
      layer: 'poi',
      classes: Object.keys(SIGHT_ICONS),
      zooms: [15],
      colour: label,
      layout: underIcon(['concat', 'place-', ['get', 'class']]),
    },
    {
      id: 'park-names',
      layer: 'poi',
      classes: ['park'],
      zooms: [14],
      colour: parkLabel,
      layout: underIcon('place-park'),
    },
    {
      id: 'peak-names',
      layer: 'mountain_peak',
      zooms: [12],
      colour: parkLabel,
      layout: underIcon('place-peak'),
    },
    {
      id: 'neighbourhood-names',
      layer: 'place',
      classes: NEIGHBOURHOODS,
      zooms: [12.5, 16],
      colour: label,
      layout: areaName(11.5),
    },
  ];
}

/** The names that a user navigates by. */
function listLabelsAboveTrails({ label, strongLabel }: MapColours): Label[] {
  return [
    {
      id: 'path-names',
      layer: 'transportation_name',
      classes: ['path', 'service', 'track'],
      zooms: [16],
      colour: label,
      layout: ALONG_LINE,
    },
    {
      id: 'street-names',
      layer: 'transportation_name',
      classes: ['minor'],
      zooms: [15.3],
      colour: strongLabel,
      layout: ALONG_LINE,
    },
    {
      id: 'road-names',
      layer: 'transportation_name',
      classes: [...MAIN_ROADS, ...THROUGH_ROADS],
      zooms: [13.5],
      colour: strongLabel,
      layout: ALONG_LINE,
    },
    {
      id: 'station-names',
      layer: 'poi',
      classes: ['railway'],
      zooms: [13],
      colour: strongLabel,
      layout: underIcon('place-station'),
    },
    {
      id: 'district-names',
      layer: 'place',
      classes: DISTRICTS,
      zooms: [10, 14],
      colour: strongLabel,
      layout: areaName(13),
    },
    {
      id: 'town-names',
      layer: 'place',
      classes: TOWNS,
      zooms: [0, 13.5],
      colour: strongLabel,
      layout: { 'text-size': 17 },
    },
  ];
}

function buildSymbolLayers(
  labels: Label[],
  colours: MapColours,
  language: Language,
): SymbolLayerSpecification[] {
  const names = NAME_FIELDS[language].map((field): ExpressionSpecification => [
    'get',
    field,
  ]);
  return labels.map(({ id, layer, classes, zooms, colour, halo, layout }) => ({
    id,
    type: 'symbol',
    ...from(layer),
    minzoom: zooms[0],
    maxzoom: zooms[1] ?? 24,
    filter: classes
      ? ['all', ['has', 'name'], isOneOf('class', classes)]
      : ['has', 'name'],
    layout: {
      'text-field': ['coalesce', ...names],
      'text-font': ['Noto Sans Regular'],
      'text-max-width': 8,
      ...layout,
    },
    paint: {
      'text-color': colour,
      'text-halo-color': halo ?? colours.land,
      // Wide enough to separate a name from a trail line below it.
      'text-halo-width': 2,
    },
  }));
}

/** The app inserts its lines before this layer. */
export const TRAIL_ANCHOR_LAYER: LayerSpecification = {
  id: BELOW_LABELS,
  type: 'background',
  layout: { visibility: 'none' },
};

/** Where two labels collide, the one in the later layer stays. */
export function buildLabelLayers(
  colours: MapColours,
  language: Language,
): LayerSpecification[] {
  return [
    ...buildSymbolLayers(listLabelsBelowTrails(colours), colours, language),
    TRAIL_ANCHOR_LAYER,
    ...buildSymbolLayers(listLabelsAboveTrails(colours), colours, language),
  ];
}
