import { join } from 'node:path';
import { readEnvFile } from '../server/src/lib/envFile.ts';

export type Environment = Record<string, string | undefined>;

export const PROJECT_DIR = join(import.meta.dirname, '..');

/** Returns the variables of .env, overridden by process.env. Empty values are omitted. */
export function readDeveloperSettings(): Environment {
  const fileVariables = readEnvFile(join(PROJECT_DIR, '.env'));
  return Object.fromEntries(
    Object.entries({ ...fileVariables, ...process.env }).filter(
      ([, value]) => value,
    ),
  );
}
