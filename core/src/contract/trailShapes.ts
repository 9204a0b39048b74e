import { z } from 'zod';
import { MAX_TRAIL_LENGTH_M } from '../rules/limits.ts';
import { idField, lineStringField, timeField } from './fields.ts';
import { fitReasonSchema, fitSchema } from './fit.ts';
import { landmarkSchema } from './map.ts';
import { pinSchema } from './pins.ts';
import { reviewSchema } from './reviews.ts';
import {
  CITY_GRADES,
  SLOPES,
  TRAIL_ORIGINS,
  TRAIL_TAGS,
  VERDICTS,
  VISIBILITIES,
} from './vocabulary.ts';

const trimmedM = z.number().min(0).max(MAX_TRAIL_LENGTH_M);

/** Metres hidden at each end. Two zeros are a choice to keep the ends. */
export const trimSchema = z.object({ startM: trimmedM, endM: trimmedM });
export type Trim = z.infer<typeof trimSchema>;
export const NO_TRIM: Trim = { startM: 0, endM: 0 };

export const trailSummarySchema = z.object({
  id: idField,
  name: z.string(),
  source: z.enum(['public', 'user']),
  tags: z
    .array(z.enum(TRAIL_TAGS))
    .describe('Has toilet or bench also where the map shows one on the way'),
  lengthM: z.int(),
  estMinutes: z.int(),
  distanceM: z
    .int()
    .optional()
    .describe('To the nearest point of the line; in nearby only'),
  openPinCount: z.int(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  verdict: z.enum(VERDICTS),
  reason: fitReasonSchema.shape.kind
    .optional()
    .describe('The main reason for a verdict of caution or blocked'),
  outline: z
    .array(z.string())
    .describe('Encoded polylines simplified to 5 m, split at unchecked gaps'),
});
export type TrailSummary = z.infer<typeof trailSummarySchema>;

export const ownTrailSummarySchema = trailSummarySchema.extend({
  origin: z.enum(TRAIL_ORIGINS),
  visibility: z.enum(VISIBILITIES),
  createdAt: timeField,
});
export type OwnTrailSummary = z.infer<typeof ownTrailSummarySchema>;

export const trailSchema = ownTrailSummarySchema.extend({
  externalId: z.string().nullable(),
  ownerId: idField.nullable(),
  ownerNickname: z.string().nullable(),
  description: z.string(),
  path: lineStringField,
  gaps: z
    .array(z.int())
    .describe(
      'Indexes into `path` of the points where an unchecked gap begins',
    ),
  cityGrade: z.enum(CITY_GRADES).nullable(),
  slope: z.enum(SLOPES).nullable(),
  surface: z.string().nullable(),
  width: z.string().nullable(),
  surveyedAt: timeField.nullable(),
  fit: fitSchema,
  shareUrl: z.string(),
  updatedAt: timeField,
});
export type Trail = z.infer<typeof trailSchema>;

export const trailDetailSchema = z.object({
  trail: trailSchema,
  pins: z.array(pinSchema).describe('Every open pin on the trail'),
  landmarks: z.array(landmarkSchema),
  reviews: z.array(reviewSchema).describe("The caller's own, then the newest"),
});
export type TrailDetail = z.infer<typeof trailDetailSchema>;
