import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import '../checkSetup.ts';
import { buildPage } from './support/pageBuild.ts';

// Each test file runs a Chromium, and a server with a pool of database connections.
const MAX_CONCURRENCY = 4;

const args = process.argv.slice(2);
const flags = args.filter(arg => arg.startsWith('--'));
const selectedFiles = args.filter(arg => !arg.startsWith('--'));
const allFiles = readdirSync(import.meta.dirname)
  .filter(file => file.endsWith('.test.ts'))
  .map(file => join(import.meta.dirname, file));
const concurrency = Math.min(availableParallelism(), MAX_CONCURRENCY);

// Fills the build cache, so that the test processes do not each build the page.
await buildPage();

const { status } = spawnSync(
  process.execPath,
  [
    '--import=tsx',
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    ...flags,
    ...(selectedFiles.length > 0 ? selectedFiles : allFiles),
  ],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
