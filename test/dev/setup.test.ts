import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { promisify } from 'node:util';
import pg from 'pg';
import { createDatabase, databaseUrl, onServer } from '../../dev/database.ts';
import { PROJECT_DIR, type Environment } from '../../dev/environment.ts';

const DEV_SCRIPT = 'dev/start.ts';
const PRETEST_SCRIPT = 'test/checkSetup.ts';

const generateName = () => `evenway_test_${randomBytes(6).toString('hex')}`;

async function assertOneLineError(
  script: string,
  env: Environment,
  expectedMessage: RegExp,
) {
  const execution = promisify(execFile)(
    process.execPath,
    ['--import=tsx', script],
    {
      cwd: PROJECT_DIR,
      env: { ...process.env, PORT: '0', DEV_DATABASE: generateName(), ...env },
      timeout: 120_000,
    },
  );
  const { code, stdout, stderr } = await execution.catch(error => error);
  assert.match(stderr, expectedMessage);
  assert.match(stdout + stderr, /^.+\n$/);
  assert.equal(code, 1);
}

async function assertOneLineErrorFromBothScripts(
  env: Environment,
  expectedMessage: RegExp,
) {
  await Promise.all(
    [DEV_SCRIPT, PRETEST_SCRIPT].map(script =>
      assertOneLineError(script, env, expectedMessage),
    ),
  );
}

async function listenOnFreePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { server, port: (server.address() as AddressInfo).port };
}

/** Creates a role, and returns the variables that switch to it after login, so that it needs no password. */
async function createRoleEnv(t: TestContext, attributes: string) {
  const role = generateName();
  await onServer(client => client.query(`create role ${role} ${attributes}`));
  t.after(() => onServer(client => client.query(`drop role ${role}`)));
  return { PGOPTIONS: `-c role=${role}` };
}

test('an unreachable PostgreSQL exits with a one-line error', async t => {
  // A closed port could be taken by a concurrent test file.
  const { server, port } = await listenOnFreePort();
  server.on('connection', socket => socket.resetAndDestroy());
  t.after(() => server.close());
  await assertOneLineErrorFromBothScripts(
    { DATABASE_URL: `postgresql://someone:hidden@127.0.0.1:${port}/postgres` },
    /^(?!.*hidden)PostgreSQL cannot be reached at 127.0.0.1:\d+ .*Start it/,
  );
});

test('a refused login exits with a one-line error', async () => {
  const url = new URL(databaseUrl('postgres'));
  url.username = generateName();
  await assertOneLineErrorFromBothScripts(
    { DATABASE_URL: url.href },
    new RegExp(`refused the login.*createuser --superuser ${url.username}`),
  );
});

test('an address that is not PostgreSQL’s exits with a one-line error', () =>
  assertOneLineError(
    PRETEST_SCRIPT,
    { DATABASE_URL: 'localhost:5432' },
    /DATABASE_URL is not/,
  ));

test('a role that may not create databases exits with a one-line error', async t => {
  await assertOneLineErrorFromBothScripts(
    await createRoleEnv(t, 'nocreatedb'),
    /may not create databases.*alter role/,
  );
});

test('a role that may not add PostGIS exits with a one-line error', async t => {
  await assertOneLineErrorFromBothScripts(
    await createRoleEnv(t, 'createdb'),
    /may not add PostGIS.*alter role/,
  );
});

test('missing PostGIS exits with a one-line error', async t => {
  // An empty table shadows pg_catalog.pg_available_extensions through search_path.
  const database = await createDatabase();
  t.after(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('create table public.pg_available_extensions (name text)');
  await client.end();
  await assertOneLineErrorFromBothScripts(
    {
      DATABASE_URL: database.url,
      PGOPTIONS: '-c search_path=public,pg_catalog',
    },
    /no PostGIS.*apt install postgresql-\d+-postgis-3/,
  );
});

test('a busy port exits with a one-line error', async t => {
  const { server, port } = await listenOnFreePort();
  t.after(() => server.close());
  await assertOneLineError(
    DEV_SCRIPT,
    { PORT: String(port) },
    /is in use.*PORT=\d+ npm run dev/,
  );
});

test('an invalid setting exits with a one-line error', async t => {
  const { name, drop } = await createDatabase();
  t.after(drop);
  t.after(() => rm(join(PROJECT_DIR, '.data', name), { recursive: true }));
  await assertOneLineError(
    DEV_SCRIPT,
    { DEV_DATABASE: name, CITY_HALL: 'north' },
    /^CITY_HALL is not valid/,
  );
});

test('missing Chromium exits with a one-line error', () =>
  assertOneLineError(
    PRETEST_SCRIPT,
    { CHROMIUM_PATH: 'no-such-program' },
    /Chromium was not found/,
  ));
