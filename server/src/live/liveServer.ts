import type { Server } from 'node:http';
import { LIVE_PATH, MAX_SOCKET_MESSAGE_BYTES } from '@evenway/core';
import proxyAddr from 'proxy-addr';
import { WebSocketServer } from 'ws';
import type { AppContext } from '../context.ts';
import type { Listener } from '../db/listener.ts';
import { broadcastMessage, deliverEvent } from './delivery.ts';
import { Subscriber } from './subscriber.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;
const SOCKET_LIMITS = {
  maxPayload: MAX_SOCKET_MESSAGE_BYTES,
  closeTimeout: 2000,
};
const GOING_AWAY = 1001;

export interface LiveServer {
  close(): void;
}

/** Forwards database notifications to the WebSocket clients of this process. */
export function startLiveServer(
  context: AppContext,
  server: Server,
  listener: Listener,
): LiveServer {
  const { limits, log, settings } = context;
  const subscribers = new Set<Subscriber>();

  const socketServer = new WebSocketServer({
    server,
    path: LIVE_PATH,
    ...SOCKET_LIMITS,
    clientTracking: false,
    verifyClient({ req }, callback) {
      const ip = proxyAddr(req, (_address, hop) => hop < settings.trustProxy);
      limits.spend('socketsPerIp', ip).then(
        () => callback(true),
        () => callback(false, 429),
      );
    },
  });
  socketServer.on('error', err =>
    log.error({ err }, 'The WebSocket server failed to accept a connection'),
  );
  socketServer.on('connection', socket => {
    const subscriber = new Subscriber(context, socket);
    subscribers.add(subscriber);
    socket.on('close', () => subscribers.delete(subscriber));
  });

  // Some deliveries await a query, so a queue preserves commit order.
  let queue = Promise.resolve();
  function enqueueTask(task: (snapshot: Subscriber[]) => Promise<void>): void {
    if (subscribers.size > 0) {
      queue = queue
        .then(() => task([...subscribers]))
        .catch(err => {
          log.warn({ err }, 'Event delivery failed');
          broadcastMessage([...subscribers], { type: 'resync' });
        });
    }
  }

  listener.on('event', event =>
    enqueueTask(snapshot => deliverEvent(context, snapshot, event)),
  );
  listener.on('restored', () =>
    enqueueTask(async snapshot => {
      // A `signedOut` event may have been missed while the listener was disconnected.
      await Promise.all(
        snapshot.map(
          subscriber => subscriber.identity && subscriber.checkToken(),
        ),
      );
      broadcastMessage(snapshot, { type: 'resync' });
    }),
  );

  const heartbeatTimer = setInterval(
    () => subscribers.forEach(subscriber => subscriber.checkHeartbeat()),
    HEARTBEAT_INTERVAL_MS,
  );

  return {
    close() {
      clearInterval(heartbeatTimer);
      socketServer.close();
      subscribers.forEach(subscriber =>
        subscriber.close(GOING_AWAY, 'The server is restarting'),
      );
    },
  };
}
