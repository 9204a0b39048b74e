import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  access,
  constants,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { codeOf } from './errorCode.ts';
import { Refusal } from './refusal.ts';
import type { Settings } from './settings.ts';
import { StartProblem } from './startProblem.ts';

export const MEDIA_PATH = '/media';

/** Files are written here and then moved. A folder named with a dot is never served. */
const DRAFTS = '.drafts';
const DRAFT_LIFETIME_MS = 3_600_000;
const NAME_IN_URL = new RegExp(`${MEDIA_PATH}/([0-9a-f]{32}\\.jpg)$`);

/** The photo files. The database holds their names, so the server's address can change. */
export interface Media {
  urlOf(name: string): string;
  /** All or nothing. A file that is already there stays as it is. */
  write(name: string, bytes: Buffer): Promise<void>;
  remove(name: string): Promise<void>;
  /** Clears away what a killed process left half-written. */
  removeStaleDrafts(): Promise<void>;
}

export function newPhotoName(): string {
  return `${randomBytes(16).toString('hex')}.jpg`;
}

export function photoNameIn(url: string): string {
  const name = NAME_IN_URL.exec(url)?.[1];
  if (!name) {
    throw new Refusal('photoUnknown');
  }
  return name;
}

export async function openMedia({
  mediaDir,
  publicUrl,
}: Settings): Promise<Media> {
  const draftsDir = join(mediaDir, DRAFTS);
  try {
    await mkdir(draftsDir, { recursive: true });
    await access(mediaDir, constants.W_OK);
  } catch (error) {
    throw new StartProblem(
      `MEDIA_DIR cannot be written to (${codeOf(error)}). Set it to a folder that this user may write in.`,
    );
  }

  async function syncFolder(): Promise<void> {
    const folder = await open(mediaDir);
    await folder.sync().finally(() => folder.close());
  }

  return {
    urlOf: name => `${publicUrl}${MEDIA_PATH}/${name}`,

    async write(name, bytes) {
      const file = join(mediaDir, name);
      if (existsSync(file)) {
        return;
      }
      const draft = join(draftsDir, randomUUID());
      try {
        await mkdir(draftsDir, { recursive: true });
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, file);
        await syncFolder();
      } catch (cause) {
        // If this fails too, the cleanup job deletes `draft`.
        await rm(draft, { force: true }).catch(() => {});
        throw new Refusal('storageFull', {}, { cause });
      }
    },

    remove: name => rm(join(mediaDir, name), { force: true }),

    async removeStaleDrafts() {
      for (const name of await readdir(draftsDir)) {
        const draft = join(draftsDir, name);
        // An upload may have moved its draft into place meanwhile.
        const stats = await stat(draft).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > DRAFT_LIFETIME_MS) {
          await rm(draft, { force: true });
        }
      }
    },
  };
}
