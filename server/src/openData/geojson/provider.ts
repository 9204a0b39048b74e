import { z } from 'zod';
import {
  createJsonReader,
  MAX_PAGES,
  quote,
  type JsonReader,
} from '../jsonReader.ts';
import { ProviderError, type Provider } from '../provider.ts';
import { readFeatures, type Feature, type Warn } from './features.ts';
import type { LayerFields } from './fields.ts';

const ARCGIS_LAYER = /(\/(?:Feature|Map)Server\/\d+)(?:\/query)?\/?$/i;
const SECRET_PARAMETER = /key|token|secret|sig/i;

const moreFollow = { exceededTransferLimit: z.boolean().nullish() };
const collectionSchema = z.object({
  features: z.array(z.custom<Feature>(value => value instanceof Object)),
  properties: z.object(moreFollow).nullish(),
  ...moreFollow,
});

// ArcGIS nests the message and often sends it with HTTP 200; Socrata does neither.
const message = z.object({ message: z.string() });
const errorSchema = message.or(
  z.object({ error: message }).transform(({ error }) => error),
);

/** An ArcGIS layer's address is completed into a query. Any other stays as given. */
function firstPageUrl(address: string, idField?: string): URL {
  const url = new URL(address);
  if (!ARCGIS_LAYER.test(url.pathname)) {
    return url;
  }
  url.pathname = url.pathname.replace(ARCGIS_LAYER, '$1/query');
  url.search = new URLSearchParams({
    where: '1=1',
    outFields: '*',
    ...(idField && { orderByFields: idField }),
    ...Object.fromEntries(url.searchParams),
    f: 'geojson',
    outSR: '4326',
  }).toString();
  return url;
}

async function readPage(
  read: JsonReader,
  url: URL,
): Promise<{ features: Feature[]; hasMore: boolean }> {
  const { status, json } = await read(url);
  const page = collectionSchema.safeParse(json).data;
  if (!page || status !== 200) {
    const secrets = [...url.searchParams].flatMap(([name, value]) =>
      value && SECRET_PARAMETER.test(name) ? value : [],
    );
    const reason = quote(errorSchema.safeParse(json).data?.message, secrets);
    throw new ProviderError(
      `The reply (HTTP ${status}) is not a GeoJSON FeatureCollection: ${reason}`,
    );
  }
  return {
    features: page.features,
    hasMore: Boolean(
      page.exceededTransferLimit || page.properties?.exceededTransferLimit,
    ),
  };
}

/** What a page would be known by if it came again, with or without ids. */
function marksOf(features: readonly Feature[]): unknown[] {
  return [
    JSON.stringify(features[0]),
    ...features.flatMap(({ id }) => id ?? []),
  ];
}

async function listFeatures(read: JsonReader, url: URL): Promise<Feature[]> {
  const all: Feature[] = [];
  const earlierMarks = new Set<unknown>();
  for (let pageNo = 1; pageNo <= MAX_PAGES; pageNo++) {
    const { features, hasMore } = await readPage(read, url);
    const marks = marksOf(features);
    if (marks.some(mark => earlierMarks.has(mark))) {
      throw new ProviderError(
        `Page ${pageNo} repeats an earlier one, so the layer is incomplete. Does the service take resultOffset?`,
      );
    }
    marks.forEach(mark => earlierMarks.add(mark));
    features.forEach(feature => all.push(feature));
    if (!hasMore) {
      return all;
    }
    url.searchParams.set('resultOffset', String(all.length));
  }
  throw new ProviderError(`The data has over ${MAX_PAGES} pages.`);
}

/** A GeoJSON trail layer, in one file or paged the ArcGIS way. */
export function createGeojsonProvider(
  address: string,
  fields: LayerFields,
  warn: Warn,
): Provider {
  return {
    async download(signal) {
      const url = firstPageUrl(address, fields.id);
      const features = await listFeatures(createJsonReader(signal), url);
      return readFeatures(features, fields, warn);
    },
  };
}
