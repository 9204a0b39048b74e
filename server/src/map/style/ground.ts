import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAIN_ROADS, THROUGH_ROADS } from '../schema.ts';
import type { MapColours } from './colours.ts';
import { byZoom, from, isOneOf, type Stops } from './expressions.ts';

const IN_THE_OPEN: ExpressionSpecification = [
  '!=',
  ['get', 'brunnel'],
  'tunnel',
];

function area(
  id: string,
  layer: string,
  classes: string[],
  colour: string,
): LayerSpecification {
  return {
    id,
    type: 'fill',
    ...from(layer),
    filter: isOneOf('class', classes),
    paint: { 'fill-color': colour },
  };
}

export function landLayers(colours: MapColours): LayerSpecification[] {
  const campuses = ['school', 'college', 'university', 'hospital'];
  const grounds = ['pitch', 'playground', 'stadium', 'cemetery'];
  return [
    area('campuses', 'landuse', campuses, colours.campus),
    area('fields', 'landcover', ['farmland', 'wetland'], colours.field),
    area('parks', 'landcover', ['grass'], colours.park),
    area('woods', 'landcover', ['wood'], colours.wood),
    area('grounds', 'landuse', grounds, colours.field),
    {
      id: 'streams',
      type: 'line',
      ...from('waterway'),
      filter: IN_THE_OPEN,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colours.water,
        'line-width': byZoom([11, 0.8], [14, 2.5], [18, 16]),
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...from('water'),
      filter: IN_THE_OPEN,
      paint: { 'fill-color': colours.water },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...from('building'),
      minzoom: 13,
      paint: {
        'fill-color': colours.building,
        'fill-opacity': byZoom([13, 0.5], [15, 1]),
        'fill-outline-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          14.5,
          colours.building,
          16,
          colours.buildingEdge,
        ],
      },
    },
  ];
}

/** Shown from the zoom of its first width. */
function way(
  id: string,
  filter: ExpressionSpecification,
  colour: string,
  widths: Stops,
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    ...from('transportation'),
    minzoom: widths[0][0],
    filter,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': byZoom(...widths) },
  };
}

function dashed(
  layer: LineLayerSpecification,
  dashes: number[],
): LineLayerSpecification {
  return {
    ...layer,
    layout: { 'line-join': 'round' },
    paint: { ...layer.paint, 'line-dasharray': dashes },
  };
}

function widths(firstZoom: number, atZoom15: number): Stops {
  return [
    [firstZoom, 0.5],
    [15, atZoom15],
    [19, atZoom15 * 8],
  ];
}

function surface(classes: string[]): ExpressionSpecification {
  return ['all', isOneOf('class', classes), IN_THE_OPEN];
}

export function wayLayers(colours: MapColours): LayerSpecification[] {
  const { street, streetEdge, mainRoad, mainRoadEdge, path, rail } = colours;
  const roads: [
    id: string,
    classes: string[],
    Stops,
    fill: string,
    edge: string,
  ][] = [
    ['paths', ['path', 'track'], widths(13, 1.6), path, streetEdge],
    ['alleys', ['service'], widths(14, 1.8), street, streetEdge],
    ['side-streets', ['minor', 'busway'], widths(12, 3.6), street, streetEdge],
    ['through-roads', THROUGH_ROADS, widths(9, 6.5), street, mainRoadEdge],
    ['main-roads', MAIN_ROADS, widths(6, 8), mainRoad, mainRoadEdge],
  ];
  const edged = (stops: Stops): Stops =>
    stops.map(([zoom, width], index) => [zoom, width + 0.6 * 2 ** index]);
  return [
    way('railways', surface(['rail', 'transit']), rail, [
      [10, 0.5],
      [18, 3],
    ]),
    dashed(
      way('sleepers', surface(['rail', 'transit']), rail, [
        [14.5, 3.5],
        [18, 9],
      ]),
      [0.2, 2],
    ),
    ...roads.map(([id, classes, stops, , edge]) =>
      way(`${id}-edge`, surface(classes), edge, edged(stops)),
    ),
    ...roads.map(([id, classes, stops, fill]) =>
      way(id, surface(classes), fill, stops),
    ),
  ];
}

/** A ladder in the warning colour: the one loud thing on the street map. */
export function stepsLayers({
  steps,
  stepsBed,
}: MapColours): LayerSpecification[] {
  const isSteps = isOneOf('subclass', ['steps']);
  return [
    {
      ...way('mapped-steps', isSteps, steps, [
        [14, 2],
        [16, 6.5],
        [19, 20],
      ]),
      layout: { 'line-join': 'round' },
    },
    dashed(
      way('mapped-treads', isSteps, stepsBed, [
        [14.5, 1.8],
        [16, 4.5],
        [19, 16],
      ]),
      [0.6, 0.45],
    ),
  ];
}
