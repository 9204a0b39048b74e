import { fixSchema, idField } from '@evenway/core';
import { z } from 'zod';
import type { Photos } from '../ports/files.ts';
import type { Draft, DraftContent } from '../utils/draft.ts';
import { discardPhotos } from './discardPhotos.ts';
import type { Shelf } from './shelf.ts';

const storedDraftSchema = z.object({
  key: z.string(),
  values: z.record(z.string(), z.unknown()),
  photos: z.array(
    z.object({ uri: z.string(), name: z.string(), type: z.string() }),
  ),
  position: z
    .object({ fix: fixSchema, trailId: idField.nullable() })
    .nullable(),
});

const EMPTY_CONTENT: DraftContent = { values: {}, photos: [], position: null };

/** One user's unsaved form input. It is loaded at sign-in, so a form opens with its draft at once. */
export interface Drafts {
  open(key: string): Draft;
  /** Removes every draft and its photo files. */
  clear(): Promise<void>;
}

function hasInput({ values, photos }: DraftContent): boolean {
  return Object.keys(values).length > 0 || photos.length > 0;
}

export async function loadDrafts(
  shelf: Shelf,
  photoFiles: Photos,
): Promise<Drafts> {
  const storedDrafts = (await shelf.readAll('', storedDraftSchema)) ?? [];
  const contents = new Map<string, DraftContent>(
    storedDrafts.map(({ key, ...content }) => [key, content]),
  );

  function open(key: string): Draft {
    const restored = contents.get(key);
    let content = restored ?? EMPTY_CONTENT;

    function update(changes: Partial<DraftContent>): void {
      content = { ...content, ...changes };
      if (hasInput(content)) {
        contents.set(key, content);
        void shelf.write({ [key]: { key, ...content } });
      } else if (contents.delete(key)) {
        void shelf.remove([key]);
      }
    }

    return { restored, update, clear: () => update(EMPTY_CONTENT) };
  }

  async function clear(): Promise<void> {
    const files = [...contents.values()].flatMap(({ photos }) => photos);
    contents.clear();
    await shelf.removeAll('');
    await discardPhotos(photoFiles, files);
  }

  return { open, clear };
}
