import { fixSchema, idField, pinSchema, type Fix } from '@evenway/core';
import { z } from 'zod';
import { encodeProgress, guidanceProgressSchema } from './guidanceProgress.ts';
import type { Shelf } from './shelf.ts';

const headSchema = z.object({
  id: idField,
  /** Null for a recording. */
  trailId: idField.nullable(),
  startedAtMs: z.number(),
  /** The last moment at which the walk is known to have been running. */
  lastActiveAtMs: z.number(),
  elapsedMs: z.number(),
  /** A recording that awaits its form. */
  stopped: z.boolean(),
  /** Guidance can find the walker again, so losing it must not cost the walk. */
  guidance: guidanceProgressSchema.nullable().catch(null),
  questionPinIds: z.array(idField),
  droppedPins: z
    .array(
      pinSchema.pick({
        id: true,
        lat: true,
        lng: true,
        accuracyM: true,
        category: true,
      }),
    )
    .default([]),
});
export type WalkHead = z.infer<typeof headSchema>;

const chunkSchema = z.object({
  number: z.int(),
  segment: z.int(),
  fixes: z.array(fixSchema),
});
export type WalkChunk = z.infer<typeof chunkSchema>;

/** Holds each walk, a few fixes to a value, from its start until the server has it. */
export interface WalkJournal {
  listHeads(): Promise<WalkHead[]>;
  write(head: WalkHead, chunk?: WalkChunk): Promise<void>;
  /** Null if the storage fails. */
  readChunks(walkId: string): Promise<WalkChunk[] | null>;
  remove(walkId: string): Promise<void>;
}

export function openWalkJournal(shelf: Shelf): WalkJournal {
  return {
    listHeads: async () => (await shelf.readAll('head/', headSchema)) ?? [],
    write: (head, chunk) =>
      shelf.write({
        [`head/${head.id}`]: {
          ...head,
          guidance: head.guidance && encodeProgress(head.guidance),
        },
        ...(chunk && {
          [`fixes/${head.id}/${String(chunk.number).padStart(6, '0')}`]: chunk,
        }),
      }),
    readChunks: walkId => shelf.readAll(`fixes/${walkId}/`, chunkSchema),
    async remove(walkId) {
      // The head is removed last, so that a crash leaves no orphaned fixes.
      await Promise.all([
        shelf.removeAll(`fixes/${walkId}/`),
        shelf.remove([`head/${walkId}`]),
      ]);
    },
  };
}

export function toSegments(chunks: WalkChunk[]): Fix[][] {
  const segments: Fix[][] = [];
  chunks.forEach(({ segment, fixes }, index) => {
    if (segment !== chunks[index - 1]?.segment) {
      segments.push([]);
    }
    segments[segments.length - 1].push(...fixes);
  });
  return segments;
}
