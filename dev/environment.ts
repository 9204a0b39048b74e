import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Environment = Record<string, string | undefined>;

export const PROJECT_DIR = join(import.meta.dirname, '..');

/** What the developer has set, in the environment or else in .env. Blank counts as not set. */
export function developerSettings(): Environment {
  const file = join(PROJECT_DIR, '.env');
  const inFile = existsSync(file) ? parse(readFileSync(file)) : {};
  return Object.fromEntries(
    Object.entries({ ...inFile, ...process.env }).filter(([, value]) => value),
  );
}
