import { setImmediate } from 'node:timers/promises';
import type { LatLng } from '@evenway/core';
import { decodeBuffer } from 'encoding-sniffer';
import { SaxesParser } from 'saxes';
import { Refusal } from '../lib/refusal.ts';

/** A `trk`, or a `rte` as a track of one segment. */
interface GpxTrack {
  name: string;
  segments: LatLng[][];
}

interface GpxFile {
  name: string;
  tracks: GpxTrack[];
}

const MAX_DEPTH = 32;
const MAX_ATTRIBUTES = 200;
// Parsing yields to the event loop after each chunk.
const CHUNK_LENGTH = 64 * 1024;
const OPENING_TAG = /<(\w+:)?gpx\b/;
const CLOSING_TAG = /<\/(\w+:)?gpx\s*>/;

/** The elements that are read, by parent: an extension may reuse their local names. */
const CHILDREN_BY_PARENT: Record<string, readonly string[] | undefined> = {
  document: ['gpx'],
  gpx: ['metadata', 'name', 'trk', 'rte'],
  metadata: ['name'],
  trk: ['name', 'trkseg'],
  trkseg: ['trkpt'],
  rte: ['name', 'rtept'],
};

function readDegrees(
  text: string | undefined,
  max: number,
  line: number,
): number {
  const degrees = Number(text?.trim() || NaN);
  if (!(Math.abs(degrees) <= max)) {
    throw new Refusal('gpxInvalidPoint', { line });
  }
  return degrees;
}

function classifySyntaxError(xml: string, line: number): Refusal {
  if (xml === '') {
    return new Refusal('gpxEmpty');
  }
  if (!xml.startsWith('<') || !OPENING_TAG.test(xml)) {
    return new Refusal('gpxWrongFormat');
  }
  return CLOSING_TAG.test(xml)
    ? new Refusal('gpxMalformed', { line })
    : new Refusal('gpxTruncated');
}

function createParser(xml: string, file: GpxFile): SaxesParser {
  const parser = new SaxesParser();
  const elementStack = ['document'];
  let track: GpxTrack;
  let segment: LatLng[];
  let attributeCount = 0;
  // An unescaped & is reported only at the next semicolon, so `parser.line` would be too high.
  let lastTagLine = 1;

  parser.on('error', () => {
    throw classifySyntaxError(xml, lastTagLine);
  });
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) {
      throw new Refusal('gpxEntities');
    }
  });
  parser.on('attribute', () => {
    if (++attributeCount > MAX_ATTRIBUTES) {
      throw new Refusal('gpxMalformed', { line: parser.line });
    }
  });
  parser.on('opentag', ({ name, attributes }) => {
    attributeCount = 0;
    lastTagLine = parser.line;
    const localName = name.slice(name.indexOf(':') + 1);
    const parent = elementStack[elementStack.length - 1];
    const element = CHILDREN_BY_PARENT[parent]?.includes(localName)
      ? localName
      : 'other';
    if (parent === 'document' && element !== 'gpx') {
      throw new Refusal('gpxWrongFormat');
    }
    if (elementStack.push(element) > MAX_DEPTH + 1) {
      throw new Refusal('gpxTooDeep', { max: MAX_DEPTH });
    }
    if (element === 'trk' || element === 'rte') {
      track = { name: '', segments: [] };
      file.tracks.push(track);
    }
    if (element === 'trkseg' || element === 'rte') {
      segment = [];
      track.segments.push(segment);
    }
    if (element === 'trkpt' || element === 'rtept') {
      segment.push({
        lat: readDegrees(attributes.lat, 90, parser.line),
        lng: readDegrees(attributes.lon, 180, parser.line),
      });
    }
  });
  parser.on('closetag', () => elementStack.pop());

  const appendNameText = (text: string): void => {
    if (elementStack[elementStack.length - 1] === 'name') {
      const nameOwner =
        elementStack.includes('trk') || elementStack.includes('rte')
          ? track
          : file;
      nameOwner.name += text;
    }
  };
  parser.on('text', appendNameText);
  parser.on('cdata', appendNameText);
  return parser;
}

/** Reads the tracks and routes of a GPX file, or throws a `Refusal` that names the cause. */
export async function parseGpx(bytes: Buffer): Promise<GpxFile> {
  const xml = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trimStart();
  const file: GpxFile = { name: '', tracks: [] };
  const parser = createParser(xml, file);
  for (let offset = 0; offset < xml.length; offset += CHUNK_LENGTH) {
    parser.write(xml.slice(offset, offset + CHUNK_LENGTH));
    await setImmediate();
  }
  parser.close();
  return file;
}
