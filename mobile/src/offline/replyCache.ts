import {
  calls,
  distanceM,
  type Bbox,
  type CallInput,
  type ReadName,
} from '@evenway/core';
import { z } from 'zod';
import type { Shelf } from './shelf.ts';

const MAX_CHARACTERS = 2_000_000;
const MAX_CHARACTERS_PER_REPLY = 500_000;
// So that panning the map cannot push the feed out.
const MAX_REPLIES_PER_CALL = 20;
const SAME_NEIGHBOURHOOD_M = 500;

export type ReadRequest<Name extends ReadName = ReadName> = {
  [Each in Name]: { name: Each; input: CallInput<Each> };
}[Name];

export interface Kept<Reply = unknown> {
  reply: Reply;
  keptAtMs: number;
}

export interface ReplyCache {
  keep(request: ReadRequest, kept: Kept): Promise<void>;
  /** A request for a place is also answered by the reply for one close by. */
  find(request: ReadRequest): Promise<Kept | null>;
  evict(request: ReadRequest): Promise<void>;
  evictCalls(names: ReadName[]): Promise<void>;
  clear(): Promise<void>;
}

const placeSchema = z.object({
  lat: z.number().optional(),
  lng: z.number().optional(),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
});
type Place = z.infer<typeof placeSchema>;

const entrySchema = z.object({
  name: z.string(),
  /** The input without its place. */
  question: z.string(),
  place: placeSchema,
  characters: z.number(),
  keptAtMs: z.number(),
});
type Entry = z.infer<typeof entrySchema>;
type Address = Pick<Entry, 'name' | 'question' | 'place'>;

function addressOf({ name, input }: ReadRequest): Address {
  const { lat, lng, bbox, ...rest } = input as Place;
  const question = JSON.stringify(rest, Object.keys(rest).sort());
  return { name, question, place: { lat, lng, bbox } };
}

function keyOf({ name, question, place }: Address): string {
  return [name, question, place.bbox ?? [place.lat, place.lng]].join('/');
}

function areaOf([west, south, east, north]: Bbox): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

/** From 0 to 1, in coarse steps so that the newer of two similar views wins. */
function usefulness(kept: Place, wanted: Place): number {
  if (kept.bbox && wanted.bbox) {
    const shared = areaOf([
      Math.max(kept.bbox[0], wanted.bbox[0]),
      Math.max(kept.bbox[1], wanted.bbox[1]),
      Math.min(kept.bbox[2], wanted.bbox[2]),
      Math.min(kept.bbox[3], wanted.bbox[3]),
    ]);
    return Math.ceil((shared / areaOf(wanted.bbox)) * 10) / 10;
  }
  const [from, to] = [kept, wanted].map(({ lat = 0, lng = 0 }) => ({
    lat,
    lng,
  }));
  return distanceM(from, to) <= SAME_NEIGHBOURHOOD_M ? 1 : 0;
}

function withinLimits(newestFirst: Entry[]): Entry[] {
  const counts: Record<string, number> = {};
  let characters = 0;
  return newestFirst.filter(entry => {
    const count = (counts[entry.name] ?? 0) + 1;
    const fits =
      count <= MAX_REPLIES_PER_CALL &&
      characters + entry.characters <= MAX_CHARACTERS;
    if (fits) {
      counts[entry.name] = count;
      characters += entry.characters;
    }
    return fits;
  });
}

export async function openReplyCache(shelf: Shelf): Promise<ReplyCache> {
  let newestFirst = (await shelf.read('index', z.array(entrySchema))) ?? [];
  // A walk refetches its trail every minute, and an unchanged reply is not written again.
  const lastWrites = new Map<string, { key: string; json: string }>();

  async function replaceIndex(entries: Entry[], replies = {}): Promise<void> {
    const keys = new Set(entries.map(keyOf));
    const dropped = newestFirst.map(keyOf).filter(key => !keys.has(key));
    newestFirst = entries;
    // Removing first means that a crash leaves no reply that the index has forgotten.
    await Promise.all([
      shelf.remove(dropped),
      shelf.write({ ...replies, index: entries }),
    ]);
  }

  function allBut(address: Address): Entry[] {
    const key = keyOf(address);
    return newestFirst.filter(entry => keyOf(entry) !== key);
  }

  return {
    keep(request, { reply, keptAtMs }) {
      const address = addressOf(request);
      const key = keyOf(address);
      const json = JSON.stringify(reply);
      const characters = json.length;
      if (characters > MAX_CHARACTERS_PER_REPLY) {
        return replaceIndex(allBut(address));
      }
      const entry = { ...address, characters, keptAtMs };
      const lastWrite = lastWrites.get(request.name);
      const isUnchanged =
        lastWrite?.key === key &&
        lastWrite.json === json &&
        newestFirst.some(stored => keyOf(stored) === key);
      lastWrites.set(request.name, { key, json });
      return replaceIndex(
        withinLimits([entry, ...allBut(address)]),
        isUnchanged ? {} : { [key]: reply },
      );
    },
    async find(request) {
      const { name, question, place } = addressOf(request);
      const candidates = newestFirst.filter(
        entry => entry.name === name && entry.question === question,
      );
      const scores = candidates.map(entry => usefulness(entry.place, place));
      const topScore = Math.max(...scores);
      if (!(topScore > 0)) {
        return null;
      }
      const best = candidates[scores.indexOf(topScore)];
      // A reply in an older version's shape is only a miss: the server has the original.
      const stored = await shelf.read(keyOf(best), z.unknown());
      const reply = calls[request.name].reply.safeParse(stored).data;
      return reply ? { reply, keptAtMs: best.keptAtMs } : null;
    },
    evict: request => replaceIndex(allBut(addressOf(request))),
    evictCalls: names =>
      replaceIndex(
        newestFirst.filter(entry => !names.includes(entry.name as ReadName)),
      ),

    clear() {
      newestFirst = [];
      return shelf.removeAll('');
    },
  };
}
