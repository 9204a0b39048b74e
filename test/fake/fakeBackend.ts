import {
  boundsContain,
  calls,
  clientMessageSchema,
  LIVE_SIGNED_OUT,
  serverMessageSchema,
  type Bounds,
  type CallName,
  type CallSpec,
  type ServerMessage,
} from '@evenway/core';
import type {
  Backend,
  CallOptions,
  LiveListener,
} from '../../mobile/src/ports/backend.ts';
import { accountHandlers, findUserByToken } from './accountHandlers.ts';
import { pinHandlers } from './pinHandlers.ts';
import {
  createRecords,
  FAKE_URL,
  HttpError,
  type Handlers,
  type Records,
} from './records.ts';
import { socialHandlers } from './socialHandlers.ts';
import { trailHandlers } from './trailHandlers.ts';

const handlers: Handlers = {
  ...accountHandlers,
  ...trailHandlers,
  ...pinHandlers,
  ...socialHandlers,
};

interface Socket {
  listener: LiveListener;
  token?: string;
  bounds?: Bounds;
  close(code: number): void;
}

export interface FakeBackend extends Backend {
  db: Records;
  sockets: Set<Socket>;
}

/** In-memory implementation of the main API calls. The contract suite runs against both this and the real server. */
export function createFakeBackend(): FakeBackend {
  const db = createRecords();
  const sockets = new Set<Socket>();

  function sendToSockets(
    isRecipient: (socket: Socket) => unknown,
    message: ServerMessage,
  ) {
    for (const socket of [...sockets].filter(isRecipient)) {
      const parsedMessage = serverMessageSchema.parse(message);
      if (findUserByToken(db, socket.token)) {
        queueMicrotask(() => socket.listener.onMessage(parsedMessage));
      } else {
        socket.close(LIVE_SIGNED_OUT);
      }
    }
  }

  function handleCall(name: CallName, body: object, options: CallOptions) {
    const spec: CallSpec = calls[name];
    const user = findUserByToken(db, options.accessToken);
    const input = spec.input.safeParse(JSON.parse(JSON.stringify(body)));
    const handler = handlers[name];
    if (!handler) {
      throw new HttpError(404, 'noSuchCall');
    }
    if (!user && !spec.anonymous) {
      throw new HttpError(401, 'signedOut');
    }
    if (!input.success) {
      throw new HttpError(400, 'invalid');
    }
    const reply = handler(input.data as never, {
      db,
      user: user!,
      now: new Date().toISOString(),
      file: options.file,
      broadcast: (pin, message) =>
        sendToSockets(
          ({ bounds }) => bounds && boundsContain(bounds, pin),
          message,
        ),
      notify: (userId, notice) =>
        sendToSockets(
          ({ token }) => findUserByToken(db, token)?.id === userId,
          {
            type: 'notice',
            notice,
          },
        ),
    });
    // Parsing clones the reply and strips the fields that are not in its schema.
    return spec.reply.parse(reply) as never;
  }

  return {
    url: FAKE_URL,
    db,
    sockets,

    async call(name, input, options) {
      try {
        return { ok: true, reply: handleCall(name, input, options) };
      } catch (error) {
        if (!(error instanceof HttpError)) {
          throw error;
        }
        const { status, message: code } = error;
        const message = `${name} failed with ${status} ${code}.`;
        return {
          ok: false,
          failure: { kind: 'refused', status, code, message },
        };
      }
    },

    openLive(listener) {
      const socket: Socket = {
        listener,
        close(code) {
          if (sockets.delete(socket)) {
            queueMicrotask(() => listener.onClose(code));
          }
        },
      };
      sockets.add(socket);
      queueMicrotask(listener.onOpen);
      return {
        send(rawMessage) {
          const message = clientMessageSchema.parse(rawMessage);
          if (message.type === 'watch') {
            socket.bounds = message.bbox;
          } else if (message.type === 'auth') {
            socket.token = message.token;
            sendToSockets(candidate => candidate === socket, { type: 'ready' });
          }
        },
        close: () => socket.close(1000),
      };
    },
  };
}
