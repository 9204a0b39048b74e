import type { Pin } from '@evenway/core';
import type { CallFailure } from '../ports/backend.ts';
import type { LocalFile } from '../ports/files.ts';

/** A `pending` pin is still in the outbox. If also `refused`, it waits for the user to retry. */
export type ShownPin = Pin & { pending?: boolean; refused?: boolean };

export interface UnsentPhoto {
  id: string;
  pinId: string;
  file: LocalFile;
  failure: CallFailure | undefined;
}
