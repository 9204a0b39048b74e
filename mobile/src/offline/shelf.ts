import type { z } from 'zod';
import type { Device } from '../ports/device.ts';
import { parseJson } from '../utils/parseJson.ts';
import { createSerialQueue } from '../utils/serialQueue.ts';
import { splitIntoBatches } from './batches.ts';

const FORMAT_VERSION = 1;
// SQLite takes 999 variables in a statement on older Android versions.
const KEYS_PER_BATCH = 500;

export type StorageProblem = 'unreadable' | 'unwritable';

/** One owner's stored values on one topic. Steps run in the order asked, and none rejects. */
export interface Shelf {
  read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null>;
  /** In the order of their names. Null if the storage itself fails. */
  readAll<Value>(
    prefix: string,
    schema: z.ZodType<Value>,
  ): Promise<Value[] | null>;
  /** All or nothing. What the storage refuses stays readable, and goes with the next write. */
  write(values: Record<string, unknown>): Promise<void>;
  remove(names: string[]): Promise<void>;
  removeAll(prefix: string): Promise<void>;
}

interface Shelves {
  open(topic: string): Shelf;
  /** Removes all that the owner stored, and ignores writes still on their way. */
  wipe(): Promise<void>;
}

export function createShelves(
  { storage, system }: Pick<Device, 'storage' | 'system'>,
  owner: string,
  onProblem: (problem: StorageProblem) => void,
): Shelves {
  const root = `v${FORMAT_VERSION}/${owner}/`;
  const enqueue = createSerialQueue();
  let wiped = false;

  function enqueueStep<Result>(
    problem: StorageProblem,
    step: () => Promise<Result>,
  ): Promise<Result | null> {
    return enqueue(async () => (wiped ? null : step())).catch(() => {
      onProblem(problem);
      return null;
    });
  }

  async function change(step: () => Promise<void>): Promise<void> {
    await enqueueStep('unwritable', step);
  }

  async function removeInBatches(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
      await storage.removeMany(batch);
    }
  }

  async function setAside(key: string, text: string): Promise<void> {
    const name = key.slice(root.length);
    await storage.setItem(`${root}unreadable/${system.nowMs()}/${name}`, text);
    await storage.removeMany([key]);
    onProblem('unreadable');
  }

  function open(topic: string): Shelf {
    const keyOf = (name: string): string => `${root}${topic}/${name}`;
    const unwritten = new Map<string, string>();

    async function keysUnder(prefix: string): Promise<string[]> {
      const stored = await storage.getAllKeys();
      return [...new Set([...stored, ...unwritten.keys()])]
        .filter(key => key.startsWith(keyOf(prefix)))
        .sort();
    }

    async function readKeys<Value>(
      keys: string[],
      schema: z.ZodType<Value>,
    ): Promise<Value[]> {
      const texts = await storage.getMany(keys);
      const values: Value[] = [];
      for (const key of keys) {
        const text = unwritten.get(key) ?? texts[key];
        if (!text) {
          continue;
        }
        const checked = schema.safeParse(parseJson(text));
        if (checked.success) {
          values.push(checked.data);
        } else {
          await setAside(key, text);
        }
      }
      return values;
    }

    async function removeKeys(keys: string[]): Promise<void> {
      keys.forEach(key => unwritten.delete(key));
      await removeInBatches(keys);
    }

    return {
      read: (name, schema) =>
        enqueueStep('unreadable', async () => {
          const [value] = await readKeys([keyOf(name)], schema);
          return value ?? null;
        }),
      readAll: (prefix, schema) =>
        enqueueStep('unreadable', async () => {
          const values = [];
          const keys = await keysUnder(prefix);
          for (const batch of splitIntoBatches(keys, KEYS_PER_BATCH)) {
            values.push(...(await readKeys(batch, schema)));
          }
          return values;
        }),
      write: values =>
        change(async () => {
          for (const [name, value] of Object.entries(values)) {
            unwritten.set(keyOf(name), JSON.stringify(value));
          }
          if (unwritten.size > 0) {
            await storage.setMany(Object.fromEntries(unwritten));
          }
          unwritten.clear();
        }),
      remove: names => change(() => removeKeys(names.map(keyOf))),
      removeAll: prefix =>
        change(async () => removeKeys(await keysUnder(prefix))),
    };
  }

  return {
    open,
    wipe: () =>
      change(async () => {
        wiped = true;
        const keys = (await storage.getAllKeys()).filter(key =>
          key.startsWith(root),
        );
        await removeInBatches(keys);
      }),
  };
}
