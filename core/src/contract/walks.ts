import { z } from 'zod';
import { MAX_TRACK_BODY_BYTES, MAX_WALK_FIXES } from '../rules/limits.ts';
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
  stopAtFirstInvalidItem,
  timeField,
} from './fields.ts';

const YEAR_3000_MS = Date.UTC(3000, 0);

export const fixSchema = z.object({
  lat: latField,
  lng: lngField,
  accuracyM: z.number().min(0),
  timeMs: z.number().min(0).max(YEAR_3000_MS),
});
export type Fix = z.infer<typeof fixSchema>;

const walkSchema = z.object({
  id: idField,
  kind: z.enum(['follow', 'record']),
  status: z.enum(['active', 'finished', 'discarded']),
  trailId: idField.nullable(),
  trailName: z.string().nullable(),
  startedAt: timeField,
  endedAt: timeField.nullable(),
  distanceM: z.int(),
  durationS: z.int(),
});
export type Walk = z.infer<typeof walkSchema>;

const oneWalk = z.object({ walkId: idField });

export const walkCalls = {
  uploadWalk: {
    method: 'POST',
    path: '/walks',
    summary:
      'Stores a walk and measures it from its unfiltered fixes. Only an active walk can be replaced.',
    maxBytes: MAX_TRACK_BODY_BYTES,
    input: walkSchema
      .pick({ id: true, kind: true, status: true, startedAt: true })
      .extend({
        trailId: idField.nullish(),
        endedAt: timeField.nullish(),
        segments: stopAtFirstInvalidItem(z.array(z.array(fixSchema)))
          .refine(
            segments =>
              segments.reduce((sum, fixes) => sum + fixes.length, 0) <=
              MAX_WALK_FIXES,
            problem('fixCount'),
          )
          .describe('A pause or a relaunch starts a new segment'),
      })
      .refine(
        ({ status, startedAt, endedAt }) =>
          endedAt
            ? Date.parse(endedAt) >= Date.parse(startedAt)
            : status !== 'finished',
        { ...problem('endedAt'), path: ['endedAt'] },
      ),
    reply: z.object({ walk: walkSchema, newBadges }),
  },
  myWalks: {
    method: 'GET',
    path: '/me/walks',
    summary: "The caller's finished walks, newest first.",
    input: pageInput,
    reply: z.object({ walks: z.array(walkSchema), nextCursor }),
  },
  walk: {
    method: 'GET',
    path: '/walks/:walkId',
    summary:
      "One of the caller's walks, with a line for each stretch that counted.",
    input: oneWalk,
    reply: z.object({ walk: walkSchema, lines: z.array(lineStringField) }),
  },
  deleteWalk: {
    method: 'DELETE',
    path: '/walks/:walkId',
    summary:
      "Erases one of the caller's walks. Its badges, and a trail made of it, stay.",
    input: oneWalk,
    reply: noFields,
  },
} as const satisfies CallTable;
