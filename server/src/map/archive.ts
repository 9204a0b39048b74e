import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { fromBbox, type Bounds } from '@evenway/core';
import { VectorTile } from '@mapbox/vector-tile';
import { LRUCache } from 'lru-cache';
import { PbfReader } from 'pbf';
import { Compression, PMTiles, TileType, type Header } from 'pmtiles';
import { z } from 'zod';
import { tileKey, type TileAddress } from './tileGrid.ts';

export interface Archive {
  /** The same for every copy of one archive, and different for the next. */
  version: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  credit: string;
  /** When the data left OpenStreetMap, if the archive says. */
  mappedAt: string | null;
  isGzipped: boolean;
  /** The bytes as stored; none where there is no tile. */
  storedTile(address: TileAddress): Promise<Buffer>;
  plainTile(address: TileAddress): Promise<Buffer>;
  close(): Promise<void>;
}

const TILE_CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRY_BYTES = 256;
/** Holds the root directory, which shifts when any tile changes size. */
const FINGERPRINT_BYTES = 1024 * 1024;
const USUAL_CREDIT = '© OpenMapTiles © OpenStreetMap contributors';

const unzip = promisify(gunzip);

const metadataSchema = z.object({
  attribution: z.string().min(1).catch(USUAL_CREDIT),
  vector_layers: z.array(z.object({ id: z.string() })).catch([]),
  'planetiler:osm:osmosisreplicationtime': z.iso
    .datetime()
    .nullable()
    .catch(null),
});

function withoutMarkup(html: string): string {
  return html
    .replace(/<[^>]*>?/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .trim();
}

function checkHeader(header: Header, fileBytes: number): void {
  if (header.tileType !== TileType.Mvt) {
    throw new Error('It holds no vector tiles');
  }
  if (![Compression.None, Compression.Gzip].includes(header.tileCompression)) {
    throw new Error('Its tiles are compressed with something other than gzip');
  }
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > fileBytes) {
    throw new Error('The file is cut short');
  }
}

async function readArchive(file: FileHandle): Promise<Archive> {
  const { size } = await file.stat();
  const source = {
    getKey: () => 'archive',
    async getBytes(offset: number, length: number) {
      const bytes = new Uint8Array(Math.min(length, size));
      await file.read(bytes, 0, bytes.length, offset);
      return { data: bytes.buffer };
    },
  };
  const reader = new PMTiles(source);
  const header = await reader.getHeader();
  checkHeader(header, size);
  const metadata = metadataSchema.parse(await reader.getMetadata());
  const layers = metadata.vector_layers.map(({ id }) => id);
  if (layers.length > 0 && !layers.includes('transportation')) {
    throw new Error('It is not in the OpenMapTiles schema');
  }

  // Tiles go out still compressed, so this reader leaves them as they are.
  const storedReader = new PMTiles(source, reader.cache, async bytes => bytes);
  const tiles = new LRUCache<string, Buffer, TileAddress>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: bytes => bytes.length + CACHE_ENTRY_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      const tile = await storedReader.getZxy(context.z, context.x, context.y);
      return Buffer.from(tile?.data ?? new ArrayBuffer(0));
    },
  });
  const storedTile = (address: TileAddress): Promise<Buffer> =>
    tiles.forceFetch(tileKey(address), { context: address });
  const isGzipped = header.tileCompression === Compression.Gzip;
  const opening = await source.getBytes(0, FINGERPRINT_BYTES);

  return {
    version: createHash('sha256')
      .update(new Uint8Array(opening.data))
      .digest('hex')
      .slice(0, 20),
    bounds: fromBbox([
      header.minLon,
      header.minLat,
      header.maxLon,
      header.maxLat,
    ]),
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    credit: withoutMarkup(metadata.attribution),
    mappedAt: metadata['planetiler:osm:osmosisreplicationtime'],
    isGzipped,
    storedTile,
    async plainTile(address) {
      const bytes = await storedTile(address);
      return isGzipped && bytes.length > 0 ? unzip(bytes) : bytes;
    },
    close: () => file.close(),
  };
}

export async function openArchive(path: string): Promise<Archive> {
  const file = await open(path);
  try {
    return await readArchive(file);
  } catch (error) {
    await file.close();
    throw error;
  }
}

export async function decodeTile(
  archive: Archive,
  address: TileAddress,
): Promise<VectorTile> {
  return new VectorTile(new PbfReader(await archive.plainTile(address)));
}
