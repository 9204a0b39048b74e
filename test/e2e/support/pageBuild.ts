import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import { PROJECT_DIR } from '../../../dev/environment.ts';
import { pageConfig } from '../../../dev/preview/pageConfig.ts';

const CACHE_DIR = join(PROJECT_DIR, '.data', 'page-builds');
const CACHE_MAX_AGE_MS = 3_600_000;
const SOURCE_DIRS = ['core/src', 'dev', 'mobile/src', 'server/src/map'];

function hashSources() {
  const paths = SOURCE_DIRS.flatMap(directory =>
    readdirSync(join(PROJECT_DIR, directory), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of [
    ...paths.sort(),
    join(PROJECT_DIR, 'package-lock.json'),
  ]) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex').slice(0, 16);
}

function deleteExpiredBuilds() {
  for (const name of readdirSync(CACHE_DIR)) {
    const path = join(CACHE_DIR, name);
    if (Date.now() - statSync(path).mtimeMs > CACHE_MAX_AGE_MS) {
      rmSync(path, { recursive: true, force: true });
    }
  }
}

/** Returns the page's build directory. Builds only if the sources have changed. */
export async function buildPage() {
  const buildDir = join(CACHE_DIR, hashSources());
  if (existsSync(buildDir)) {
    return buildDir;
  }
  mkdirSync(CACHE_DIR, { recursive: true });
  deleteExpiredBuilds();
  const outDir = mkdtempSync(`${buildDir}-`);
  await build(
    mergeConfig(pageConfig, {
      configFile: false,
      logLevel: 'error',
      build: { outDir, emptyOutDir: false },
    }),
  );
  // A concurrent process may have finished the same build first.
  if (!existsSync(buildDir)) {
    renameSync(outDir, buildDir);
  }
  return buildDir;
}
