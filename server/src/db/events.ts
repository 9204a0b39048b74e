import type { LatLng, Notice, Pin, PinComment } from '@evenway/core';

/** What `pin_json()` gives. */
export type PinJson = Omit<Pin, 'trailId' | 'photoUrls'> & { photos: string[] };
/** What `comment_json()` gives. */
export type CommentJson = Omit<PinComment, 'mine'>;

/**
 * What `announce()` carries between processes. NOTIFY takes 8000 bytes, so an
 * event holds one bounded text at most and never a list of people.
 */
export type DatabaseEvent =
  | { type: 'pin'; pin: PinJson; trailId: string | null }
  | ({ type: 'pinRemoved'; pinId: string } & LatLng)
  | ({
      type: 'comment';
      comment: CommentJson;
      authorId: string | null;
    } & LatLng)
  | { type: 'notice'; userId: string; notice: Notice }
  | { type: 'signedOut'; sessionId: string };
