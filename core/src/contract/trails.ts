import { z } from 'zod';
import { MAX_TRACK_BODY_BYTES, MAX_TRAIL_LENGTH_M } from '../rules/limits.ts';
import type { CallTable } from './call.ts';
import {
  idField,
  latField,
  lineStringField,
  lngField,
  newBadges,
  nextCursor,
  noFields,
  pageInput,
  problem,
  queryBbox,
  queryList,
  queryNumber,
  stopAtFirstInvalidItem,
  textField,
} from './fields.ts';
import {
  ownTrailSummarySchema,
  trailDetailSchema,
  trailSchema,
  trailSummarySchema,
  trimSchema,
} from './trailShapes.ts';
import { TRAIL_TAGS, VERDICTS, VISIBILITIES } from './vocabulary.ts';

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

const tags = stopAtFirstInvalidItem(
  z.array(z.enum(TRAIL_TAGS)).overwrite(list => [...new Set(list)]),
);

export const trailFormSchema = z.object({
  name: textField('trailName')
    .overwrite(name => name.replace(/\s+/g, ' '))
    .refine(name => VISIBLE_CHARACTER.test(name), problem('characters')),
  description: textField('description'),
  tags,
  visibility: z.enum(VISIBILITIES),
  trim: trimSchema.nullable(),
});
export type TrailForm = z.infer<typeof trailFormSchema>;

const trailFilterSchema = z.object({
  verdict: z.enum(VERDICTS).extract(['suits']).optional(),
  tags: queryList(tags)
    .optional()
    .describe(
      'All of these. stepFree omits trails with pinned or mapped steps',
    ),
  maxLengthM: queryNumber(z.int().min(1).max(MAX_TRAIL_LENGTH_M)).optional(),
});
export type TrailFilter = z.infer<typeof trailFilterSchema>;

const trailList = z.object({
  trails: z.array(trailSummarySchema),
  cityTrails: z.enum(['ready', 'loading', 'unavailable']),
});
export type CityTrailsStatus = z.infer<typeof trailList>['cityTrails'];

const oneTrail = z.object({ trailId: idField });
const writtenTrail = z.object({ trail: trailSchema, newBadges });

export const trailCalls = {
  nearbyTrails: {
    method: 'GET',
    path: '/trails/nearby',
    summary:
      'Up to ten trails within 3 km, nearest first; step-free first for a wheelchair.',
    input: trailFilterSchema.extend({
      lat: queryNumber(latField),
      lng: queryNumber(lngField),
    }),
    reply: trailList,
  },
  trailsInView: {
    method: 'GET',
    path: '/trails',
    summary:
      'Up to 100 trails whose line crosses a view, from its centre outwards.',
    input: trailFilterSchema.extend({ bbox: queryBbox }),
    reply: trailList.extend({ truncated: z.boolean() }),
  },
  trail: {
    method: 'GET',
    path: '/trails/:trailId',
    summary: 'A trail with its verdict for the caller, and what lies along it.',
    input: oneTrail,
    reply: trailDetailSchema,
  },
  createTrail: {
    method: 'POST',
    path: '/trails',
    summary:
      'Makes a trail of an uploaded walk (`walkId`) or an imported line (`path`).',
    maxBytes: MAX_TRACK_BODY_BYTES,
    input: trailFormSchema
      .extend({
        id: idField,
        description: trailFormSchema.shape.description.default(''),
        tags: tags.default([]),
        visibility: trailFormSchema.shape.visibility.default('private'),
        trim: trailFormSchema.shape.trim.default(null),
        walkId: idField.optional(),
        path: lineStringField.optional(),
      })
      .refine(({ walkId, path }) => !walkId !== !path, problem('trailSource')),
    reply: writtenTrail,
  },
  trailOriginal: {
    method: 'GET',
    path: '/trails/:trailId/original',
    summary:
      'For its owner alone: the form as saved, and the lines before trimming.',
    input: oneTrail,
    reply: z.object({
      form: trailFormSchema,
      origin: trailSchema.shape.origin,
      lines: z.array(lineStringField),
    }),
  },
  updateTrail: {
    method: 'PATCH',
    path: '/trails/:trailId',
    summary:
      'Lets the owner change the fields given. Leaving private needs a `trim`, now or from before.',
    input: trailFormSchema.partial().extend(oneTrail.shape),
    reply: writtenTrail,
  },
  deleteTrail: {
    method: 'DELETE',
    path: '/trails/:trailId',
    summary:
      'Lets the owner delete a trail. Its posts are hidden and its pins stay.',
    input: oneTrail,
    reply: noFields,
  },
  myTrails: {
    method: 'GET',
    path: '/me/trails',
    summary: "The caller's trails, newest first.",
    input: pageInput,
    reply: z.object({ trails: z.array(ownTrailSummarySchema), nextCursor }),
  },
  savedTrails: {
    method: 'GET',
    path: '/me/saved',
    summary: 'The trails that the caller starred and may still see.',
    input: noFields,
    reply: z.object({ trails: z.array(trailSummarySchema) }),
  },
  saveTrail: {
    method: 'PUT',
    path: '/me/saved/:trailId',
    summary: 'Stars a trail.',
    input: oneTrail,
    reply: noFields,
  },
  unsaveTrail: {
    method: 'DELETE',
    path: '/me/saved/:trailId',
    summary: 'Takes the star away.',
    input: oneTrail,
    reply: noFields,
  },
} as const satisfies CallTable;
