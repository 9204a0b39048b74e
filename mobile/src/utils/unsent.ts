import type { Pin } from '@evenway/core';
import type { CallFailure } from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';

/** A pending pin is still in the outbox. */
export type ShownPin = Pin & { pending?: boolean };

export interface UnsentPhoto {
  id: string;
  pinId: string;
  file: LocalFile;
  /** It waits for a connection, or for its pin to go first. */
  status: 'waiting' | 'sending' | 'failed';
  failure: CallFailure | undefined;
}
