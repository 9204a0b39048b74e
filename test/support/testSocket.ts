import assert from 'node:assert/strict';
import { once } from 'node:events';
import {
  LIVE_PATH,
  serverMessageSchema,
  type Bbox,
  type ServerMessage,
} from '@evenway/core';
import { WebSocket } from 'ws';

const WAIT_MS = 30_000;

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

export interface TestSocket {
  socket: WebSocket;
  /** Everything received, oldest first. */
  messages: ServerMessage[];
  /** Resolves to the close code. */
  closed: Promise<number>;
  send(message: unknown): void;
  /**
   * The first such message that no earlier call took. Events arrive in the
   * order of their commits, so to show that one never came, wait for a later one.
   */
  next<Type extends ServerMessage['type']>(
    type: Type,
    matches?: (message: MessageOf<Type>) => boolean,
  ): Promise<MessageOf<Type>>;
  /** Resolves once the server has taken the new area. */
  watch(bbox: Bbox): Promise<void>;
  close(): void;
}

/** A socket that has not signed in yet. */
export async function openTestSocket(serverUrl: string): Promise<TestSocket> {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
  const messages: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const send = (message: unknown) => socket.send(JSON.stringify(message));

  return {
    socket,
    messages,
    closed,
    send,
    async next(type, matches = () => true) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const message = (messages as MessageOf<typeof type>[]).find(
          one => one.type === type && !taken.has(one) && matches(one),
        );
        if (message) {
          taken.add(message);
          assert.deepEqual(serverMessageSchema.parse(message), message);
          return message;
        }
        await once(socket, 'message', { signal }).catch(() =>
          assert.fail(`No ${type} message among ${JSON.stringify(messages)}`),
        );
      }
    },
    async watch(bbox) {
      send({ type: 'watch', bbox });
      socket.ping();
      await once(socket, 'pong', { signal: AbortSignal.timeout(WAIT_MS) });
    },
    close: () => socket.close(),
  };
}
