import {
  trailDetailSchema,
  trailSummarySchema,
  type TrailDetail,
} from '@evenway/core';
import { z } from 'zod';
import type { Kept } from './replyCache.ts';
import type { Shelf } from './shelf.ts';

const copySchema = z.object({ reply: trailDetailSchema, keptAtMs: z.number() });

const savedRecordSchema = z.object({
  summary: trailSummarySchema,
  keptAtMs: z.number(),
  detailBytes: z.number(),
  /** `covers` names the area and language, so that a change in either is noticed. */
  map: z.object({ covers: z.string(), bytes: z.number() }).nullable(),
});
export type SavedRecord = z.infer<typeof savedRecordSchema>;

/** The trails that must open with no network, which the reply cache could drop. */
export interface TrailCopies {
  listSaved(): Promise<SavedRecord[]>;
  readRecord(trailId: string): Promise<SavedRecord | null>;
  readSaved(trailId: string): Promise<Kept<TrailDetail> | null>;
  keepSaved(record: SavedRecord, detail?: TrailDetail): Promise<void>;
  removeSaved(trailId: string): Promise<void>;
  readFollowed(trailId: string): Promise<Kept<TrailDetail> | null>;
  keepFollowed(copy: Kept<TrailDetail>): Promise<void>;
  removeFollowed(): Promise<void>;
}

export function openTrailCopies(shelf: Shelf): TrailCopies {
  return {
    listSaved: async () =>
      (await shelf.readAll('record/', savedRecordSchema)) ?? [],
    readRecord: trailId => shelf.read(`record/${trailId}`, savedRecordSchema),
    readSaved: trailId => shelf.read(`saved/${trailId}`, copySchema),
    keepSaved(record, reply) {
      const { summary, keptAtMs } = record;
      return shelf.write({
        [`record/${summary.id}`]: record,
        ...(reply && { [`saved/${summary.id}`]: { reply, keptAtMs } }),
      });
    },
    removeSaved: trailId =>
      shelf.remove([`record/${trailId}`, `saved/${trailId}`]),
    readFollowed: trailId => shelf.read(`followed/${trailId}`, copySchema),
    keepFollowed: copy =>
      shelf.write({ [`followed/${copy.reply.trail.id}`]: copy }),
    removeFollowed: () => shelf.removeAll('followed/'),
  };
}

export function mapPackName(userId: string, trailId: string): string {
  return `${userId}_${trailId}`;
}
