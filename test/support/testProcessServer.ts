import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import pg from 'pg';
import { createDatabase } from '../../dev/database.ts';
import { startInbox } from '../../dev/inbox.ts';
import { pollUntil } from './pollUntil.ts';
import { createTestClient } from './testClient.ts';
import { createMigratedDatabase } from './testDatabase.ts';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');
const { scripts } = JSON.parse(
  readFileSync(join(SERVER_DIRECTORY, '../package.json'), 'utf8'),
);

interface ProcessOptions {
  env?: Record<string, string | undefined>;
  /** The argument of `ulimit -f`. A write beyond it fails part-way, as on a full disk. */
  fileSizeLimit?: string;
}

/** Runs the script behind `npm run build`. */
export function buildServer() {
  execFileSync(process.execPath, ['build.js'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'pipe',
  });
}

function spawnServer(
  cwd: string,
  { env, fileSizeLimit = 'unlimited' }: ProcessOptions,
) {
  // npm also runs its scripts with `sh -c`, and sends signals to that process only.
  const command = `ulimit -f ${fileSizeLimit}; ${scripts.start}`;
  const child = spawn('/bin/sh', ['-c', command], { cwd, env });
  const logEntries: { url?: string; migrations?: string[] }[] = [];
  createInterface(child.stdout).on('line', line =>
    logEntries.push(JSON.parse(line)),
  );
  return {
    child,
    logEntries,
    stderr: text(child.stderr),
    exitCode: once(child, 'close').then(([code]) => code),
  };
}

/** A database, inbox and working directory shared by child processes of the built server. All end with the test. */
export async function createDeployment(
  t: TestContext,
  { isMigrated = true } = {},
) {
  const database = await (isMigrated
    ? createMigratedDatabase()
    : createDatabase());
  const pool = new pg.Pool({ connectionString: database.url });
  const inbox = await startInbox();
  const directory = await mkdtemp(join(tmpdir(), 'evenway-deployment-'));
  await symlink(SERVER_DIRECTORY, join(directory, 'server'));
  const sharedEnv = {
    PATH: process.env.PATH,
    DATABASE_URL: database.url,
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'hello@example.com',
    MEDIA_DIR: join(directory, 'media'),
  };
  const processes: ReturnType<typeof spawnServer>[] = [];

  t.after(async () => {
    for (const { child, exitCode } of processes) {
      child.kill('SIGKILL');
      await exitCode;
    }
    // Dropping the database can terminate a connection that is still closing.
    await pool.on('error', () => {}).end();
    await Promise.all([
      database.drop(),
      inbox.close(),
      rm(directory, { recursive: true }),
    ]);
  });

  function spawnProcess(options: ProcessOptions = {}) {
    const spawned = spawnServer(directory, {
      ...options,
      env: { ...sharedEnv, ...options.env },
    });
    processes.push(spawned);
    return spawned;
  }

  return {
    directory,
    mediaDirectory: sharedEnv.MEDIA_DIR,
    pool,
    spawnProcess,

    /** Resolves once the process serves requests. */
    async startProcess(options?: ProcessOptions) {
      const spawned = spawnProcess(options);
      const startEntry = await pollUntil(
        () => spawned.logEntries.find(({ migrations }) => migrations),
        entry => entry || spawned.child.exitCode !== null,
      );
      const { url, migrations } =
        startEntry ?? assert.fail(await spawned.stderr);
      return {
        ...spawned,
        url: url as string,
        migrations: migrations as string[],
        createClient: (accessToken?: string) =>
          createTestClient(url, () => accessToken),
      };
    },

    async signIn({ url }: { url: string }) {
      const client = createTestClient(url);
      const email = `${randomUUID()}@example.com`;
      await client.call('requestCode', { email });
      return client.call('signIn', {
        email,
        code: await inbox.nextCode(email),
      });
    },
  };
}
