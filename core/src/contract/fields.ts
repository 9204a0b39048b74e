import { z } from 'zod';
import { fromBbox } from '../geo/bounds.ts';
import type { LineString } from '../geo/formats.ts';
import {
  MAX_TRAIL_POINTS,
  TEXT_LIMITS,
  type TextKind,
} from '../rules/limits.ts';
import type { FieldProblem } from './messages.en.ts';
import { BADGE_CODES } from './vocabulary.ts';

/** Issues carry a key, which the phone and the server both put into words. */
export function problem(key: FieldProblem): { error: FieldProblem } {
  return { error: key };
}

export function countCharacters(value: string): number {
  return Array.from(value.trim().normalize('NFC')).length;
}

// PostgreSQL cannot store NUL or half a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// No character takes more code units than this before it is normalised.
const MAX_UNITS_PER_CHARACTER = 8;

export function textField(kind: TextKind): z.ZodString {
  const { min, max } = TEXT_LIMITS[kind];
  return z
    .string(problem(kind))
    .trim()
    .max(max * MAX_UNITS_PER_CHARACTER, { ...problem(kind), abort: true })
    .normalize('NFC')
    .refine(value => !UNSTORABLE.test(value), problem('characters'))
    .refine(value => {
      const length = countCharacters(value);
      return length >= min && length <= max;
    }, problem(kind));
}

export const idField = z.guid(problem('id')).toLowerCase();
export const latField = z.number(problem('lat')).min(-90).max(90);
export const lngField = z.number(problem('lng')).min(-180).max(180);
export const ratingField = z.int(problem('rating')).min(1).max(5);
export const mediaUrlField = z.url(problem('photoUrl')).max(500);

export const timeField = z.iso
  .datetime({ offset: true, ...problem('time') })
  .regex(/^2\d{3}-/, problem('time'));

function isValidItem(schema: z.core.$ZodType, value: unknown): boolean {
  return Array.isArray(value) && schema instanceof z.ZodArray
    ? value.every(item => isValidItem(schema.element, item))
    : z.validate(schema, value);
}

function truncateAfterInvalidItem(
  schema: z.core.$ZodType,
  value: unknown,
): unknown {
  if (!Array.isArray(value) || !(schema instanceof z.ZodArray)) {
    return value;
  }
  const index = value.findIndex(item => !isValidItem(schema.element, item));
  if (index === -1) {
    return value;
  }
  const invalidItem = truncateAfterInvalidItem(schema.element, value[index]);
  return [...value.slice(0, index), invalidItem];
}

/**
 * Makes `schema`, and the arrays nested directly in it, stop at the first invalid item. zod
 * otherwise builds an issue for each one, which takes seconds and a gigabyte for a body of 1 MB.
 */
export function stopAtFirstInvalidItem<Schema extends z.ZodArray<z.ZodType>>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess(
    value => truncateAfterInvalidItem(schema, value),
    schema,
  ) as z.ZodType<z.output<Schema>, z.input<Schema>>;
}

/** Longitude and latitude, then an optional elevation and measure. */
const positionField = z.tuple(
  [lngField, latField, z.number().optional(), z.number().optional()],
  problem('path'),
);

export const lineStringField = z.object(
  {
    type: z.literal('LineString', problem('path')),
    coordinates: stopAtFirstInvalidItem(
      z.array(positionField, problem('path')).min(2).max(MAX_TRAIL_POINTS),
    ),
  },
  problem('path'),
) as z.ZodType<LineString, LineString>;

// Number('') is 0, which would put a missing latitude on the equator.
const toNumber = (text: string): number =>
  text.trim() === '' ? NaN : Number(text);

/** A number that may arrive as text, in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number> {
  return z.preprocess(
    (value: number | string) =>
      typeof value === 'string' ? toNumber(value) : value,
    schema,
  ) as z.ZodType<number, number>;
}

/** An array that a query string carries with commas between its items. */
export function queryList<Schema extends z.ZodType>(
  schema: Schema,
  readItem: (text: string) => unknown = String,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess(
    value =>
      typeof value === 'string' ? value.split(',').map(readItem) : value,
    schema,
  ) as z.ZodType<z.output<Schema>, z.input<Schema>>;
}

export const bboxField = z
  .tuple([lngField, latField, lngField, latField], problem('bbox'))
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    problem('bbox'),
  )
  .transform(fromBbox);

export const queryBbox = queryList(bboxField, toNumber);

export const pageInput = z.object({
  cursor: z.string(problem('cursor')).max(200).optional(),
});

export const noFields = z.object({});
export const nextCursor = z.string().nullable();
export const newBadges = z.array(z.enum(BADGE_CODES));
