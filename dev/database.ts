import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { readDeveloperSettings } from './environment.ts';
import { SetupProblem } from './setupProblem.ts';

/** Where Debian's and macOS's builds of PostgreSQL keep their socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const NO_SUCH_DATABASE = '3D000';
const NOT_ALLOWED = '42501';
const LOGIN_REFUSED = ['28000', '28P01'];

export interface Database {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** `pg` alone would try TCP as $USER, where `psql` takes the socket as the OS user. */
function serverUrl(): URL {
  const { DATABASE_URL, PGDATABASE, PGHOST, PGPASSWORD, PGPORT, PGUSER } =
    readDeveloperSettings();
  if (DATABASE_URL && !/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    throw new SetupProblem(
      'DATABASE_URL is not a PostgreSQL address. Write it as postgresql://user:password@host:5432/database.',
    );
  }
  // libpq allows a user with no host, which URL does not.
  const address = DATABASE_URL || `postgresql:///${PGDATABASE || 'postgres'}`;
  const hasNoHost = /^[^/]+\/\/([^/]*@)?(\/|$)/.test(address);
  const url = URL.parse(
    hasNoHost ? address.replace(/^[^/]+\/\/([^/]*@)?/, '$&local') : address,
  );
  if (!url) {
    throw new SetupProblem(
      'DATABASE_URL cannot be read. Percent-encode any special characters in its password.',
    );
  }
  url.port ||= PGPORT || '5432';
  if (hasNoHost) {
    const socketFolder = SOCKET_FOLDERS.find(folder =>
      existsSync(`${folder}/.s.PGSQL.${url.port}`),
    );
    url.hostname = encodeURIComponent(
      url.searchParams.get('host') || PGHOST || socketFolder || 'localhost',
    );
    url.searchParams.delete('host');
  }
  url.username ||= encodeURIComponent(PGUSER || userInfo().username);
  url.password ||= encodeURIComponent(PGPASSWORD ?? '');
  return url;
}

export function databaseUrl(name: string): string {
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

function codeOf(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

function superuserAdvice(client: pg.Client): string {
  return `Run: sudo -u postgres psql -c 'alter role "${client.user}" superuser'`;
}

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: 20_000,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    const { message } = error as Error;
    if (codeOf(error) === NO_SUCH_DATABASE && client.database !== 'postgres') {
      return connect(databaseUrl('postgres'));
    }
    throw new SetupProblem(
      LOGIN_REFUSED.includes(codeOf(error)) || message.startsWith('SASL')
        ? `PostgreSQL refused the login of "${client.user}". Make the role with \`sudo -u postgres createuser --superuser ${client.user}\`, or put a working login in DATABASE_URL.`
        : `PostgreSQL cannot be reached at ${client.host}:${client.port} (${message || codeOf(error)}). Start it, or set DATABASE_URL to a server that runs.`,
    );
  }
}

async function connected<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connect(url);
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Runs `work` on a connection to the server itself, outside any database of ours. */
export async function onServer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return connected(serverUrl().href, work);
}

export function databaseExists(name: string): Promise<boolean> {
  return onServer(async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    return rowCount === 1;
  });
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}

/** Hosted servers let roles other than superusers add PostGIS, so the only test is to try. */
async function requireRightToAddPostgis(client: pg.Client): Promise<void> {
  try {
    await client.query(
      'begin; create extension if not exists postgis; rollback',
    );
  } catch (error) {
    throw codeOf(error) === NOT_ALLOWED
      ? new SetupProblem(
          `The role "${client.user}" may not add PostGIS to a database. ${superuserAdvice(client)}`,
        )
      : error;
  }
}

/** An empty database, or a copy of `template`. With no name it gets a random one. */
export async function createDatabase({
  name = `evenway_test_${randomBytes(6).toString('hex')}`,
  template,
}: { name?: string; template?: string } = {}): Promise<Database> {
  const isSuperuser = await onServer(async client => {
    const { rows } = await client.query<{
      hasPostgis: boolean;
      isSuperuser: boolean;
      mayCreate: boolean;
      major: number;
    }>(
      `select exists (select from pg_available_extensions where name = 'postgis') as "hasPostgis",
              rolsuper as "isSuperuser",
              rolsuper or rolcreatedb as "mayCreate",
              current_setting('server_version_num')::int / 10000 as major
         from pg_roles
        where rolname = current_user`,
    );
    const [server] = rows;
    if (!server.hasPostgis) {
      throw new SetupProblem(
        `PostgreSQL has no PostGIS. Install it: \`sudo apt install postgresql-${server.major}-postgis-3\` on Debian, \`brew install postgis\` on macOS.`,
      );
    }
    if (!server.mayCreate) {
      throw new SetupProblem(
        `The role "${client.user}" may not create databases. ${superuserAdvice(client)}`,
      );
    }
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template ?? 'template0')} encoding 'UTF8'`,
    );
    return server.isSuperuser;
  });
  const database = {
    name,
    url: databaseUrl(name),
    drop: () => dropDatabase(name),
  };
  if (!isSuperuser) {
    await connected(database.url, requireRightToAddPostgis).catch(
      async (error: unknown) => {
        await database.drop();
        throw error;
      },
    );
  }
  return database;
}
