import type { LatLng } from '@evenway/core';
import type { Grade, Piece } from '../piece.ts';
import { ProviderError } from '../provider.ts';
import { readLines, readText } from '../values.ts';
import {
  listForLog,
  matchFields,
  sameText,
  type LayerFields,
  type Properties,
} from './fields.ts';

interface Geometry {
  type?: unknown;
  coordinates?: unknown;
}

export interface Feature {
  id?: unknown;
  geometry?: Geometry | null;
  properties?: Properties | null;
}

export type Warn = (message: string) => void;

const UNNAMED = 'City trail';
const PAVED = /\b(paved|asphalt|concrete|tarmac|hard surface)\b/i;
const NOT_ALL_PAVED =
  /\b(un|non|not|semi|part\w*|mixed|crushed|gravel|dirt|grass)\b/i;
const WATER = 'water';

function readShapes(geometry: Feature['geometry']): LatLng[][] {
  switch (readText(geometry?.type)?.toLowerCase()) {
    case 'linestring':
    case 'multilinestring':
      return readLines(geometry?.coordinates);
    case 'point':
      return readLines([geometry?.coordinates]);
    default:
      return [];
  }
}

function propertiesOf({ id, properties }: Feature): Properties {
  return id === undefined ? (properties ?? {}) : { id, ...properties };
}

function gradeOf(properties: Properties, { access }: LayerFields): Grade {
  const value = access && readText(properties[access.field]);
  if (!value) {
    return null;
  }
  if (sameText(value, access.no)) {
    return 'poor';
  }
  return sameText(value, access.yes) ? 'good' : null;
}

function factsOf(
  properties: Properties,
  fields: LayerFields,
): Omit<Piece, 'points'> {
  const read = (field?: string): string | null =>
    field ? readText(properties[field]) : null;
  const name = read(fields.name);
  const surface = read(fields.surface);
  return {
    rowId: read(fields.id),
    // A paddling route may be marked accessible for its launch.
    grade: sameText(surface, WATER) ? 'poor' : gradeOf(properties, fields),
    route: name,
    name,
    fallbackName: UNNAMED,
    locality: null,
    address: null,
    remark: null,
    slope: null,
    surface,
    paved:
      surface !== null && PAVED.test(surface) && !NOT_ALL_PAVED.test(surface),
    surveyedAt: null,
  };
}

function warnOfUnusedValues(
  features: readonly Properties[],
  { field, yes, no }: NonNullable<LayerFields['access']>,
  warn: Warn,
): void {
  const values = new Set(features.flatMap(each => readText(each[field]) ?? []));
  const settings = { OPEN_DATA_ACCESS_YES: yes, OPEN_DATA_ACCESS_NO: no };
  for (const [setting, wanted] of Object.entries(settings)) {
    if (![...values].some(value => sameText(value, wanted))) {
      warn(
        `${setting} is "${wanted}", which no feature says. The layer says: ${listForLog(values)}.`,
      );
    }
  }
}

/** Turns the features of a city's trail layer into graded pieces. */
export function readFeatures(
  features: readonly Feature[],
  wanted: LayerFields,
  warn: Warn,
): Piece[] {
  if (features.length === 0) {
    return [];
  }
  const shapes = features.map(({ geometry }) => readShapes(geometry));
  const unreadCount = shapes.filter(lines => lines.length === 0).length;
  const unread = `${unreadCount} of ${features.length} features have no GeoJSON line in degrees (WGS 84, longitude first)`;
  if (unreadCount === features.length) {
    throw new ProviderError(
      `${unread}. Ask ArcGIS for f=geojson and outSR=4326.`,
    );
  }
  if (unreadCount > 0) {
    warn(`${unread} and are left out.`);
  }

  const properties = features.map(propertiesOf);
  const fields = matchFields(wanted, properties);
  if (fields.access) {
    warnOfUnusedValues(properties, fields.access, warn);
  }
  return shapes.flatMap((lines, index) => {
    const facts = factsOf(properties[index], fields);
    return lines.map(points => ({ ...facts, points }));
  });
}
