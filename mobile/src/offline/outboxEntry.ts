import {
  idField,
  latField,
  lngField,
  PIN_CATEGORIES,
  timeField,
  trailFormSchema,
} from '@evenway/core';
import { z } from 'zod';

// Text is checked for its shape alone, so that a tighter limit in a later
// version shows as the server's refusal and does not make an entry unreadable.

const walkItem = z.object({
  kind: z.literal('walk'),
  id: idField,
  /** The fixes stay in the walk journal until the server has them. */
  walk: z.object({
    kind: z.enum(['follow', 'record']),
    trailId: idField.nullable(),
    trailName: z.string().nullable(),
    startedAt: timeField,
    endedAt: timeField,
    distanceM: z.int(),
    durationS: z.int(),
  }),
});

const trailItem = z.object({
  kind: z.literal('trail'),
  id: idField,
  walkId: idField,
  lengthM: z.int(),
  form: trailFormSchema.extend({ name: z.string(), description: z.string() }),
});

const pinItem = z.object({
  kind: z.literal('pin'),
  id: idField,
  pin: z.object({
    lat: latField,
    lng: lngField,
    accuracyM: z.number(),
    trailId: idField.nullable(),
    category: z.enum(PIN_CATEGORIES),
    note: z.string(),
    createdAt: timeField,
  }),
  edited: z.boolean(),
});

/** Takes the place of a deleted pending pin, which the server may have got all the same. */
const pinRemovalItem = z.object({ kind: z.literal('pinRemoval'), id: idField });

const photoItem = z.object({
  kind: z.literal('photo'),
  id: idField,
  pinId: idField,
  file: z.object({ uri: z.string(), name: z.string(), type: z.string() }),
});

const itemSchema = z.discriminatedUnion('kind', [
  walkItem,
  trailItem,
  pinItem,
  pinRemovalItem,
  photoItem,
]);
export type OutboxItem = z.infer<typeof itemSchema>;

export const outboxEntrySchema = itemSchema.and(
  z.object({
    /** Rises with each entry, whatever the clock does. */
    order: z.number(),
    /** An entry with a refusal is set aside until the user retries or discards it. */
    refusal: z
      .object({
        kind: z.literal('refused'),
        status: z.int(),
        code: z.string(),
        message: z.string(),
      })
      .nullable(),
  }),
);
export type OutboxEntry<Kind = OutboxItem['kind']> = Extract<
  z.infer<typeof outboxEntrySchema>,
  { kind: Kind }
>;

/** The entry that has to reach the server before this one. */
export function parentIdOf(item: OutboxItem): string | undefined {
  if (item.kind === 'photo') {
    return item.pinId;
  }
  return item.kind === 'trail' ? item.walkId : undefined;
}

/** Lanes upload independently, so a slow or failing walk or photo never delays a hazard pin. */
export const LANES = ['pins', 'walks', 'photos'] as const;
export type Lane = (typeof LANES)[number];

export const LANE_BY_KIND: Record<OutboxEntry['kind'], Lane> = {
  pin: 'pins',
  pinRemoval: 'pins',
  walk: 'walks',
  trail: 'walks',
  photo: 'photos',
};
