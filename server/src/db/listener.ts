import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../lib/log.ts';
import { connectionTo } from './database.ts';
import type { DatabaseEvent } from './events.ts';

/** The channel that `announce()` notifies. Saying it again is harmless, so it is also the heartbeat. */
const LISTEN = 'LISTEN evenway';
const HEARTBEAT_MS = 10_000;
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 2000;

interface ListenerEvents {
  event: [DatabaseEvent];
  /** Events are missed from now until `restored`. */
  lost: [];
  restored: [];
}

export type Listener = EventEmitter<ListenerEvents> & {
  close(): Promise<void>;
};

/** Hears what any process announces, on a connection of its own that it keeps alive. */
export async function startListener(
  databaseUrl: string,
  log: Log,
): Promise<Listener> {
  const events = new EventEmitter<ListenerEvents>();
  const closing = new AbortController();
  const { signal } = closing;

  function pass({ payload = '' }: pg.Notification): void {
    try {
      events.emit('event', JSON.parse(payload));
    } catch (err) {
      log.error({ err }, 'A database event could not be handled');
    }
  }

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...connectionTo(databaseUrl),
      query_timeout: HEARTBEAT_MS,
    });
    // One broken connection can raise several errors. `holdUntilLost` acts on the first.
    client.on('error', () => {}).on('notification', pass);
    try {
      await client.connect();
      await client.query(LISTEN);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function holdUntilLost(client: pg.Client): Promise<void> {
    const heartbeat = setInterval(() => {
      client.query(LISTEN).catch(error => client.emit('error', error));
    }, HEARTBEAT_MS);
    try {
      const [err] = await once(client, 'error', { signal });
      log.warn({ err }, 'Live updates lost the database');
      events.emit('lost');
    } finally {
      clearInterval(heartbeat);
      await client.end();
    }
  }

  async function reconnect(): Promise<pg.Client> {
    for (
      let waitMs = FIRST_RETRY_MS;
      ;
      waitMs = Math.min(waitMs * 2, LONGEST_RETRY_MS)
    ) {
      await sleep(waitMs, null, { signal });
      const client = await connect().catch(() => null);
      if (client) {
        log.info('Live updates are back');
        events.emit('restored');
        return client;
      }
    }
  }

  async function keepListening(first: pg.Client): Promise<void> {
    for (let client = first; ; client = await reconnect()) {
      await holdUntilLost(client);
    }
  }

  // Only the abort ends the loop.
  const listening = keepListening(await connect()).catch(() => {});
  return Object.assign(events, {
    close() {
      closing.abort();
      return listening;
    },
  });
}
