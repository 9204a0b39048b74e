import type { Pin } from '@evenway/core';
import type { CallFailure } from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';

/** A pending pin is still in the outbox. */
export type ShownPin = Pin & { pending?: boolean };

export interface UnsentPhoto {
  id: string;
  pinId: string;
  file: LocalFile;
  failure: CallFailure | undefined;
}
