import {
  idField,
  trailDetailSchema,
  trailSummarySchema,
  type TrailDetail,
} from '@evenway/core';
import { z } from 'zod';
import { splitIntoBatches } from './batches.ts';
import type { Kept } from './replyCache.ts';
import type { Shelf } from './shelf.ts';

// Android cannot read a row over 2 MB, and one position takes up to 45 bytes.
const POSITIONS_PER_ROW = 20_000;

/** `reply` holds the first POSITIONS_PER_ROW positions of the path, and overflow rows the rest. */
const copySchema = z.object({
  reply: trailDetailSchema,
  keptAtMs: z.number(),
  overflowRowCount: z.int().default(0),
});
const overflowRowSchema = z.array(
  z.tuple([z.number(), z.number()], z.number()),
);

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
  /** Removes the copy, and records that the server still has to unsave the trail. */
  queueRemoval(trailId: string): Promise<void>;
  listQueuedRemovals(): Promise<string[]>;
  dequeueRemoval(trailId: string): Promise<void>;
  readFollowed(trailId: string): Promise<Kept<TrailDetail> | null>;
  keepFollowed(copy: Kept<TrailDetail>): Promise<void>;
  /** Records that the stored copy was found unchanged at `keptAtMs`, without rewriting its line. */
  touchFollowed(trailId: string, keptAtMs: number): Promise<void>;
  removeFollowed(): Promise<void>;
}

type Positions = TrailDetail['trail']['path']['coordinates'];

function replacePositions(
  detail: TrailDetail,
  coordinates: Positions,
): TrailDetail {
  const path = { ...detail.trail.path, coordinates };
  return { ...detail, trail: { ...detail.trail, path } };
}

function splitCopyIntoRows(
  key: string,
  { reply, keptAtMs }: Kept<TrailDetail>,
): Record<string, unknown> {
  const [firstPositions, ...overflowRows] = splitIntoBatches(
    reply.trail.path.coordinates,
    POSITIONS_PER_ROW,
  );
  return {
    [key]: {
      reply: replacePositions(reply, firstPositions),
      keptAtMs,
      overflowRowCount: overflowRows.length,
    },
    ...Object.fromEntries(
      overflowRows.map((row, index) => [`${key}/${index}`, row]),
    ),
  };
}

async function readCopy(
  shelf: Shelf,
  key: string,
): Promise<Kept<TrailDetail> | null> {
  const copy = await shelf.read(key, copySchema);
  if (!copy) {
    return null;
  }
  let positions = copy.reply.trail.path.coordinates;
  for (let index = 0; index < copy.overflowRowCount; index++) {
    const row = await shelf.read(`${key}/${index}`, overflowRowSchema);
    if (!row) {
      return null;
    }
    positions = positions.concat(row);
  }
  return {
    reply: replacePositions(copy.reply, positions),
    keptAtMs: copy.keptAtMs,
  };
}

export function openTrailCopies(shelf: Shelf): TrailCopies {
  async function removeSaved(trailId: string): Promise<void> {
    await Promise.all([
      shelf.removeAll(`saved/${trailId}`),
      shelf.remove([`record/${trailId}`]),
    ]);
  }

  return {
    listSaved: async () =>
      (await shelf.readAll('record/', savedRecordSchema)) ?? [],
    readRecord: trailId => shelf.read(`record/${trailId}`, savedRecordSchema),
    readSaved: trailId => readCopy(shelf, `saved/${trailId}`),
    keepSaved(record, reply) {
      const { summary, keptAtMs } = record;
      return shelf.write({
        [`record/${summary.id}`]: record,
        ...(reply &&
          splitCopyIntoRows(`saved/${summary.id}`, { reply, keptAtMs })),
      });
    },
    removeSaved,
    async queueRemoval(trailId) {
      // In this order, so that the write also succeeds on a full disk.
      await removeSaved(trailId);
      await shelf.write({ [`removal/${trailId}`]: trailId });
    },
    listQueuedRemovals: async () =>
      (await shelf.readAll('removal/', idField)) ?? [],
    dequeueRemoval: trailId => shelf.remove([`removal/${trailId}`]),
    async readFollowed(trailId) {
      const copy = await readCopy(shelf, `followed/${trailId}`);
      const checkedAtMs = await shelf.read(
        `followed/${trailId}/checkedAtMs`,
        z.number(),
      );
      return (
        copy && { ...copy, keptAtMs: Math.max(copy.keptAtMs, checkedAtMs ?? 0) }
      );
    },
    keepFollowed: copy =>
      shelf.write(splitCopyIntoRows(`followed/${copy.reply.trail.id}`, copy)),
    touchFollowed: (trailId, keptAtMs) =>
      shelf.write({ [`followed/${trailId}/checkedAtMs`]: keptAtMs }),
    removeFollowed: () => shelf.removeAll('followed/'),
  };
}

export function mapPackName(userId: string, trailId: string): string {
  return `${userId}_${trailId}`;
}
