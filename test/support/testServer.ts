import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Bbox, MobilityProfile, Tokens } from '@evenway/core';
import { startInbox, type Inbox } from '../../dev/inbox.ts';
import type { AppContext } from '../../server/src/context.ts';
import { readSettings } from '../../server/src/lib/settings.ts';
import { startServer } from '../../server/src/server.ts';
import { createTestClient, type TestClient } from './testClient.ts';
import { createMigratedDatabase } from './testDatabase.ts';
import { openTestSocket, type TestSocket } from './testSocket.ts';

type Env = Record<string, string | undefined>;

export interface TestServerOptions {
  env?: Env;
  /** The server's clock. Users stay signed in however far it moves. */
  now?: () => number;
}

export interface SignUpOptions {
  /** Null leaves the account without one. */
  nickname?: string | null;
  mobilityProfile?: MobilityProfile;
  /** A known address signs in again, as a second phone would. */
  email?: string;
}

export interface TestUser extends TestClient, Tokens {
  id: string;
  email: string;
  nickname: string;
  /** A signed-in socket, watching the area if one is given. */
  openSocket(bbox?: Bbox): Promise<TestSocket>;
}

export interface TestServer {
  url: string;
  /** The settings that it runs on, for starting another process beside it. */
  env: Env;
  context: AppContext;
  inbox: Inbox;
  /** Every line logged so far. */
  logs: string[];
  anonymous: TestClient;
  signUp(options?: SignUpOptions): Promise<TestUser>;
  /** The same user, talking to this server. */
  as(user: TestUser): TestUser;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  sql<Row = any>(text: string, values?: unknown[]): Promise<Row[]>;
  /** Another server on the same database, inbox and photos. It closes with this one. */
  startPeer(options?: TestServerOptions): Promise<TestServer>;
  close(): Promise<void>;
}

async function startOn(
  inbox: Inbox,
  env: Env,
  now: TestServerOptions['now'],
): Promise<TestServer> {
  const logs: string[] = [];
  const peers: TestServer[] = [];
  const { url, context, close } = await startServer(readSettings(env), {
    now,
    logDestination: { write: line => void logs.push(line) },
  });
  const lastError = () => logs.findLast(line => line.includes('"err"')) ?? '';
  const anonymous = createTestClient(url, undefined, lastError);

  function as(
    user: Pick<TestUser, 'id' | 'email' | 'nickname' | keyof Tokens>,
  ): TestUser {
    const { keys } = context;
    const session = {
      ...keys.readRefreshToken(user.refreshToken)!,
      userId: user.id,
    };
    const freshToken = () =>
      keys.readAccessToken(user.accessToken)
        ? user.accessToken
        : keys.issue(session).accessToken;
    return {
      ...user,
      ...createTestClient(url, freshToken, lastError),
      async openSocket(bbox) {
        const socket = await openTestSocket(url);
        socket.send({ type: 'auth', token: freshToken() });
        await Promise.all([socket.next('ready'), bbox && socket.watch(bbox)]);
        return socket;
      },
    };
  }

  return {
    url,
    env,
    context,
    inbox,
    logs,
    anonymous,
    as,

    async signUp(options = {}) {
      const name = `walker${randomBytes(4).toString('hex')}`;
      const { email = `${name}@example.com`, mobilityProfile } = options;
      await anonymous.call('requestCode', { email });
      const code = await inbox.nextCode(email);
      const { user, ...tokens } = await anonymous.call('signIn', {
        email,
        code,
      });
      const { nickname = user.nickname ?? name } = options;
      const signedIn = as({
        id: user.id,
        email,
        nickname: nickname ?? '',
        ...tokens,
      });
      await signedIn.call('updateMe', {
        nickname: nickname ?? undefined,
        mobilityProfile,
      });
      return signedIn;
    },

    sql: async (text, values) =>
      (await context.db.pool.query(text, values)).rows,

    async startPeer(options = {}) {
      const peer = await startOn(
        inbox,
        { ...env, PORT: '0', ...options.env },
        options.now ?? now,
      );
      peers.push(peer);
      return peer;
    },

    async close() {
      await Promise.all([close(), ...peers.map(peer => peer.close())]);
    },
  };
}

/** The real server, on a throw-away database and a real SMTP inbox. Rate limits are out of the way unless `env` sets them. */
export async function startTestServer({
  env,
  now,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createMigratedDatabase();
  const inbox = await startInbox();
  const mediaDir = await mkdtemp(join(tmpdir(), 'evenway-media-'));
  const cleanUp = () =>
    Promise.all([
      database.drop(),
      inbox.close(),
      rm(mediaDir, { recursive: true, force: true }),
    ]);

  try {
    const server = await startOn(
      inbox,
      {
        DATABASE_URL: database.url,
        PORT: '0',
        JWT_SECRET: randomBytes(32).toString('hex'),
        SMTP_URL: inbox.url,
        MAIL_FROM: 'Evenway <hello@example.com>',
        MEDIA_DIR: mediaDir,
        RATE_LIMIT_FACTOR: '1000',
        ...env,
      },
      now,
    );
    return { ...server, close: () => server.close().finally(cleanUp) };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
