import { randomUUID } from 'node:crypto';
import {
  clientMessageSchema,
  LIVE_SIGNED_OUT,
  type Bounds,
  type ServerMessage,
} from '@evenway/core';
import type { RawData, WebSocket } from 'ws';
import type { AppContext } from '../context.ts';
import { codeOf } from '../lib/errorCode.ts';
import type { Identity } from '../lib/tokens.ts';

const AUTH_TIMEOUT_MS = 10_000;
/** A socket whose send buffer exceeds this is terminated. The app reconnects and refetches. */
const MAX_BUFFERED_BYTES = 256 * 1024;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;
const TEXT_FRAME = { binary: false };

/** Called once per message; all recipients share the buffer. */
export function serializeMessage(message: ServerMessage): Buffer {
  return Buffer.from(JSON.stringify(message));
}

const READY_MESSAGE = serializeMessage({ type: 'ready' });

/** One WebSocket connection, with its authenticated user and watched area. */
export class Subscriber {
  /** Non-null only while the socket is authenticated and open. */
  identity: Identity | null = null;
  area: Bounds | null = null;
  private token = '';
  private pongReceived = true;
  private readonly id = randomUUID();

  constructor(
    private readonly context: AppContext,
    private readonly socket: WebSocket,
  ) {
    const authTimer = setTimeout(() => {
      if (!this.token) {
        this.signOut();
      }
    }, AUTH_TIMEOUT_MS);
    socket.on('close', () => clearTimeout(authTimer));
    // After a bad or oversized frame, ws closes the socket itself.
    socket.on('error', () => {});
    socket.on('pong', () => (this.pongReceived = true));
    socket.on('ping', () => this.countMessage());
    socket.on('message', data => this.handleMessage(data));
  }

  send(message: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
    } else if (this.identity) {
      this.socket.send(message, TEXT_FRAME);
    }
  }

  close(code: number, reason: string): void {
    this.identity = null;
    this.socket.close(code, reason);
  }

  signOut(): void {
    this.close(LIVE_SIGNED_OUT, 'Send a valid access token');
  }

  /** Closes the socket unless its access token is valid. */
  async checkToken(): Promise<void> {
    try {
      this.identity = await this.context.gatekeeper.identify(this.token);
    } catch (error) {
      if (codeOf(error) === 'signedOut') {
        this.signOut();
      } else {
        this.close(TRY_AGAIN_LATER, 'The service is not available just now');
      }
    }
  }

  /** Closes the socket if the previous ping got no pong or its token has expired. */
  checkHeartbeat(): void {
    if (!this.pongReceived) {
      this.socket.terminate();
    } else if (
      this.identity &&
      this.identity.expiresAtMs <= this.context.now()
    ) {
      this.signOut();
    } else {
      this.pongReceived = false;
      this.socket.ping();
    }
  }

  private countMessage(): void {
    this.context.limits
      .spend('messagesPerSocket', this.id)
      .catch(() => this.close(POLICY_VIOLATION, 'Too many messages'));
  }

  private handleMessage(data: RawData): void {
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    this.countMessage();
    try {
      const message = clientMessageSchema.parse(JSON.parse(String(data)));
      if (message.type === 'watch') {
        // A `watch` message may arrive before token verification completes.
        this.area = message.bbox;
      } else {
        this.token = message.token;
        void this.checkToken().then(() => this.send(READY_MESSAGE));
      }
    } catch {
      this.close(
        POLICY_VIOLATION,
        'Send {type: "auth", token} or {type: "watch", bbox: [west, south, east, north]}',
      );
    }
  }
}
