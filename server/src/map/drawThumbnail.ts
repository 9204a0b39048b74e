import {
  boundsOf,
  cornersOf,
  type LatLng,
  type MapThumbnail,
} from '@evenway/core';
import type { VectorTileFeature } from '@mapbox/vector-tile';
import {
  clipPolygon,
  clipPolyline,
  type BoundingBox,
  type Point,
} from 'lineclip';
import simplify from 'simplify-js';
import { decodeTile, type Archive } from './archive.ts';
import { featuresOf, MAIN_ROADS, THROUGH_ROADS } from './schema.ts';
import { fromWorld, tilesCovering, toWorld } from './tileGrid.ts';

type Ground = Pick<
  MapThumbnail,
  'parks' | 'water' | 'streams' | 'streets' | 'mainRoads'
>;

/** The world is `scale` pixels wide, and the picture starts at `left`, `top` of them. */
interface Frame {
  scale: number;
  left: number;
  top: number;
}

const WIDTH = 320;
const HEIGHT = 160;
const MARGIN = 22;
/** Wider than the picture, so that no stroke shows a cut end. */
const CLIP: BoundingBox = [-4, -4, WIDTH + 4, HEIGHT + 4];
/** About 600 m across, so that a short trail still has streets round it. */
const CLOSEST_SCALE = 2 ** 24;
const SMALLEST_TILE_PX = 256;
const SMALLEST_AREA_PX = 4;
const TOLERANCE_PX = 0.5;
const POLYGON = 3;

function frameRound(points: LatLng[]): Frame {
  const [southWest, northEast] = cornersOf(boundsOf(points)).map(toWorld);
  const scale = Math.min(
    CLOSEST_SCALE,
    (WIDTH - 2 * MARGIN) / (northEast.x - southWest.x),
    (HEIGHT - 2 * MARGIN) / (southWest.y - northEast.y),
  );
  return {
    scale,
    left: ((southWest.x + northEast.x) * scale - WIDTH) / 2,
    top: ((southWest.y + northEast.y) * scale - HEIGHT) / 2,
  };
}

/** Relative steps of half a pixel keep the text short. */
function pathData(pixels: Point[]): string {
  const points = simplify(
    pixels.map(([x, y]) => ({ x, y })),
    TOLERANCE_PX,
  ).map(({ x, y }) => [Math.round(x * 2) / 2, Math.round(y * 2) / 2]);
  const steps = points
    .slice(1)
    .map(([x, y], index) => `${x - points[index][0]} ${y - points[index][1]}`);
  return steps.length > 0
    ? `M${points[0].join(' ')}l${steps.join(' ').replaceAll(' -', '-')}`
    : '';
}

function areaData(ring: Point[]): string {
  const clipped = clipPolygon(ring, CLIP);
  const isVisible = clipped.some(
    ([x, y]) =>
      Math.abs(x - clipped[0][0]) + Math.abs(y - clipped[0][1]) >
      SMALLEST_AREA_PX,
  );
  return isVisible ? `${pathData(clipped)}z` : '';
}

function groundOf(
  layer: string,
  { properties, type }: VectorTileFeature,
): keyof Ground | null {
  const isIn = (...classes: string[]): boolean =>
    classes.includes(String(properties.class));
  if (properties.brunnel === 'tunnel') {
    return null;
  }
  if (type === POLYGON) {
    return layer === 'water' ? 'water' : isIn('grass', 'wood') ? 'parks' : null;
  }
  if (layer === 'waterway') {
    return 'streams';
  }
  return isIn(...MAIN_ROADS, ...THROUGH_ROADS)
    ? 'mainRoads'
    : isIn('minor')
      ? 'streets'
      : null;
}

async function drawGround(
  archive: Archive | null,
  { scale, left, top }: Frame,
): Promise<Ground> {
  const ground = {
    parks: '',
    water: '',
    streams: '',
    streets: '',
    mainRoads: '',
  };
  const zoom = Math.floor(Math.log2(scale / SMALLEST_TILE_PX));
  if (!archive || zoom < archive.minZoom) {
    return ground;
  }
  const view = boundsOf([
    fromWorld({ x: left / scale, y: top / scale }),
    fromWorld({ x: (left + WIDTH) / scale, y: (top + HEIGHT) / scale }),
  ]);
  for (const address of tilesCovering(view, Math.min(zoom, archive.maxZoom))) {
    const tile = await decodeTile(archive, address);
    const tilePx = scale / 2 ** address.z;
    const draw = (feature: VectorTileFeature): string[] =>
      feature.loadGeometry().flatMap(shape => {
        const pixels = shape.map(({ x, y }): Point => [
          (address.x + x / feature.extent) * tilePx - left,
          (address.y + y / feature.extent) * tilePx - top,
        ]);
        return feature.type === POLYGON
          ? areaData(pixels)
          : clipPolyline(pixels, CLIP).map(pathData);
      });
    for (const layer of ['landcover', 'water', 'waterway', 'transportation']) {
      for (const feature of featuresOf(tile, layer)) {
        const part = groundOf(layer, feature);
        if (part) {
          ground[part] += draw(feature).join('');
        }
      }
    }
  }
  return ground;
}

/** `lines` are a trail's checked parts, in order. */
export async function drawThumbnail(
  archive: Archive | null,
  lines: LatLng[][],
): Promise<MapThumbnail> {
  const frame = frameRound(lines.flat());
  const parts = lines.map(line =>
    line
      .map(toWorld)
      .map(({ x, y }): Point => [
        x * frame.scale - frame.left,
        y * frame.scale - frame.top,
      ]),
  );
  const gaps = parts
    .slice(1)
    .map((part, index) => [...parts[index].slice(-1), part[0]]);
  return {
    width: WIDTH,
    height: HEIGHT,
    ...(await drawGround(archive, frame)),
    line: parts.map(pathData).join(''),
    gaps: gaps.map(pathData).join(''),
  };
}
