import type { Fix } from '@evenway/core';
import type { LocalFile } from '../ports/files.ts';

export interface DraftContent {
  /** The form's fields that differ from their initial values. */
  values: Record<string, unknown>;
  photos: LocalFile[];
  /** Where a new pin was started. */
  position: { fix: Fix; trailId: string | null } | null;
}

/** The unsaved input of one form, which survives the app being killed. */
export interface Draft {
  /** The content at the time of opening. Undefined if there was no draft. */
  restored: DraftContent | undefined;
  /** A draft with neither values nor photos is removed from storage. */
  update(changes: Partial<DraftContent>): void;
  clear(): void;
}

export const RECORDING_DRAFT_KEY = 'recording';
