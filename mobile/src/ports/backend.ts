import type {
  CallInput,
  CallName,
  CallReply,
  ClientMessage,
  Language,
  ServerMessage,
} from '@evenway/core';
import type { LocalFile } from './files.ts';

export interface CallOptions {
  language: Language;
  accessToken?: string;
  /** For calls with a `fileField`. */
  file?: LocalFile;
}

/** Plain data, so that it can sit in the store. */
export type CallFailure =
  /** No answer: offline, timed out, or the reply was lost. */
  | { kind: 'unreachable' }
  /** Any answer but 2xx. The message is empty if the answer was not our server's. */
  | { kind: 'refused'; status: number; code: string; message: string };

export type CallResult<Reply> =
  { ok: true; reply: Reply } | { ok: false; failure: CallFailure };

export interface LiveListener {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(code: number): void;
}

export interface LiveConnection {
  send(message: ClientMessage): void;
  close(): void;
}

export interface Backend {
  /** The server's address, with no slash at the end. */
  url: string;
  /** Never rejects. */
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    options: CallOptions,
  ): Promise<CallResult<CallReply<Name>>>;
  openLive(listener: LiveListener): LiveConnection;
}
