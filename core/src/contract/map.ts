import { z } from 'zod';
import type { CallTable } from './call.ts';
import {
  idField,
  latField,
  lngField,
  queryBbox,
  queryNumber,
  textField,
  timeField,
} from './fields.ts';
import { LANDMARK_KINDS, type Language, type Theme } from './vocabulary.ts';

/** Steps, a toilet or a bench from the map archive, or a warning from the city's survey. */
export const landmarkSchema = z.object({
  id: z.string(),
  kind: z.enum(LANDMARK_KINDS),
  name: z.string().nullable(),
  outline: z
    .string()
    .describe('An encoded polyline; a single point for a spot'),
  surveyedAt: timeField.nullable(),
  access: z
    .enum(['public', 'customers'])
    .optional()
    .describe('Who may use a toilet, where the map says'),
  wheelchair: z
    .enum(['yes', 'limited', 'no'])
    .optional()
    .describe('Whether a toilet takes a wheelchair, where the map says'),
});
export type Landmark = z.infer<typeof landmarkSchema>;

const placeSchema = z.object({
  name: z.string(),
  kind: z.enum(['trail', 'area', 'station', 'park', 'street', 'place']),
  lat: latField,
  lng: lngField,
  trailId: idField.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const thumbnailSchema = z.object({
  width: z.int(),
  height: z.int(),
  parks: z.string(),
  water: z.string(),
  streams: z.string(),
  streets: z.string(),
  mainRoads: z.string(),
  line: z.string(),
  gaps: z.string(),
});
export type MapThumbnail = z.infer<typeof thumbnailSchema>;

export function mapStylePath(theme: Theme, language: Language): string {
  return `/map/styles/${theme}/${language}.json`;
}

/** An invisible layer in every style. A line inserted before it leaves street names readable. */
export const BELOW_LABELS = 'below-labels';

export const mapCalls = {
  city: {
    method: 'GET',
    path: '/city',
    summary: 'The city that this server covers.',
    anonymous: true,
    input: z.object({}),
    reply: z.object({
      cityHall: z.object({ lat: latField, lng: lngField }),
      timeZone: z.string(),
      hasMap: z.boolean(),
      mapCredit: z
        .string()
        .describe("The archive's attribution, as plain text"),
      trailCredit: z
        .string()
        .describe(
          "The attribution of the city's trail data; empty if none is set",
        ),
    }),
  },
  places: {
    method: 'GET',
    path: '/places',
    summary:
      'Searches trail and place names. Among equal matches, those nearest `lat`, `lng` come first.',
    input: z.object({
      q: textField('search'),
      lat: queryNumber(latField).optional(),
      lng: queryNumber(lngField).optional(),
    }),
    reply: z.object({ places: z.array(placeSchema) }),
  },
  landmarksInView: {
    method: 'GET',
    path: '/landmarks',
    summary:
      "Mapped steps, toilets and benches and the city's warnings in a view, from its centre outwards.",
    input: z.object({ bbox: queryBbox }),
    reply: z.object({
      landmarks: z.array(landmarkSchema),
      truncated: z.boolean(),
    }),
  },
  trailThumbnail: {
    method: 'GET',
    path: '/trails/:trailId/thumbnail',
    summary: 'A small map of a trail, as SVG path data for each layer.',
    input: z.object({ trailId: idField }),
    reply: thumbnailSchema,
  },
} as const satisfies CallTable;
