import type { LatLng, Notice, PinComment } from '@evenway/core';
import type { PinRow } from './pinRows.ts';

/** What `comment_json()` gives. */
export type CommentJson = Omit<PinComment, 'mine'>;

/**
 * What `announce()` carries between processes. NOTIFY takes 8000 bytes, so an
 * event holds one bounded text at most and never a list of people.
 */
export type DatabaseEvent =
  | ({ type: 'pin' } & PinRow)
  | ({ type: 'pinRemoved'; pinId: string } & LatLng)
  | ({
      type: 'comment';
      comment: CommentJson;
      authorId: string | null;
    } & LatLng)
  | { type: 'notice'; userId: string; notice: Notice }
  | { type: 'signedOut'; sessionId: string };
