import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { centreOf, toBbox, type Bounds } from '@evenway/core';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { tilesCovering } from '../../server/src/map/tileGrid.ts';

export interface MapFeature extends Feature {
  layer: string;
  minZoom?: number;
}

interface ArchiveContents {
  features: MapFeature[];
  bounds: Bounds;
  attribution: string;
}

interface Tile {
  id: number;
  bytes: Buffer;
}

const MIN_ZOOM = 8;
const MAX_ZOOM = 14;
const TILE_FORMAT = { version: 2, extent: 4096 };
const HEADER_BYTES = 127;

/** One index for each layer and first zoom, so that no feature is indexed twice. */
function indexFeatures(features: MapFeature[]) {
  const groups = new Map<string, MapFeature[]>();
  for (const feature of features) {
    const key = `${feature.layer} ${feature.minZoom}`;
    const group = groups.get(key) ?? [];
    group.push(feature);
    groups.set(key, group);
  }
  return [...groups.values()].map(group => ({
    layer: group[0].layer,
    minZoom: group[0].minZoom ?? MIN_ZOOM,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features: group },
      { maxZoom: MAX_ZOOM },
    ),
  }));
}

function cutTiles({ features, bounds }: ArchiveContents): Tile[] {
  const groups = indexFeatures(features);
  const tiles: Tile[] = [];
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom++) {
    const shown = groups.filter(({ minZoom }) => minZoom <= zoom);
    for (const { z, x, y } of tilesCovering(bounds, zoom)) {
      const layers: Parameters<typeof fromGeojsonVt>[0] = {};
      for (const { layer, index } of shown) {
        for (const feature of index.getTile(z, x, y)?.features ?? []) {
          (layers[layer] ??= { features: [] }).features.push(feature);
        }
      }
      if (Object.keys(layers).length > 0) {
        const bytes = gzipSync(fromGeojsonVt(layers, TILE_FORMAT), {
          level: 1,
        });
        tiles.push({ id: zxyToTileId(z, x, y), bytes });
      }
    }
  }
  return tiles.sort((first, second) => first.id - second.id);
}

/** Columns of id steps, run lengths, sizes and offsets; offset 0 means "follows the last". */
function directoryOf(tiles: Tile[]): Buffer {
  const writer = new PbfWriter();
  [
    tiles.length,
    ...tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map(({ bytes }) => bytes.length),
    ...tiles.map((_, index) => (index === 0 ? 1 : 0)),
  ].forEach(value => writer.writeVarint(value));
  return gzipSync(writer.finish());
}

/** The fixed header of PMTiles version 3. */
function headerOf(
  sections: Buffer[],
  tileCount: number,
  bounds: Bounds,
): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  const writeDegrees = (values: number[], at: number): void =>
    values.forEach((degrees, index) =>
      header.writeInt32LE(Math.round(degrees * 1e7), at + index * 4),
    );
  let end = HEADER_BYTES;
  const extents = sections.flatMap(({ length }) => {
    end += length;
    return [end - length, length];
  });

  header.write('PMTiles\x03');
  [...extents, tileCount, tileCount, tileCount].forEach((value, index) =>
    header.writeBigUInt64LE(BigInt(value), 8 + index * 8),
  );
  const clustered = 1;
  const { Gzip } = Compression;
  header.set([clustered, Gzip, Gzip, TileType.Mvt, MIN_ZOOM, MAX_ZOOM], 96);
  writeDegrees(toBbox(bounds), 102);
  header[118] = MAX_ZOOM;
  writeDegrees([centreOf(bounds).lng, centreOf(bounds).lat], 119);
  return header;
}

/** Writes a PMTiles archive small enough to need no leaf directories. */
export async function writeArchive(
  path: string,
  contents: ArchiveContents,
): Promise<void> {
  const tiles = cutTiles(contents);
  const layers = new Set(contents.features.map(({ layer }) => layer));
  const metadata = {
    attribution: contents.attribution,
    vector_layers: [...layers].map(id => ({ id, fields: {} })),
  };
  const sections = [
    directoryOf(tiles),
    gzipSync(JSON.stringify(metadata)),
    Buffer.alloc(0),
    Buffer.concat(tiles.map(({ bytes }) => bytes)),
  ];
  const header = headerOf(sections, tiles.length, contents.bounds);

  // A server that has the old file open keeps reading the old file.
  const draft = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, [header, ...sections]);
  await rename(draft, path);
}
