import type { CallName, ReadName, WriteName } from '@evenway/core';
import type { ReadRequest } from '../../offline/replyCache.ts';
import type { AppThunk } from '../services.ts';
import { reads, tagOf, type ReadTag } from './reads.ts';

/** Each of these shows a trail's verdict, pin count and rating. */
export const TRAIL_READS: ReadName[] = [
  'nearbyTrails',
  'trailsInView',
  'trail',
  'myTrails',
  'savedTrails',
  'feed',
];
const OWN_TRAIL_READS: ReadName[] = [
  ...TRAIL_READS,
  'trailOriginal',
  'trailThumbnail',
  'places',
  'myWalks',
  'walk',
  'me',
];
const PHOTO_READS: ReadName[] = ['pin', 'pinsInView', 'myPins', 'trail'];
export const PIN_LIST_READS: ReadName[] = [
  ...TRAIL_READS,
  'pinsInView',
  'myPins',
];
const PIN_READS: ReadName[] = [...PIN_LIST_READS, 'pin', 'me'];
const WALK_READS: ReadName[] = ['myWalks', 'walk', 'me', 'ranking', 'trail'];
const REVIEW_READS: ReadName[] = [...TRAIL_READS, 'reviews'];
export const FRIENDSHIP_READS: ReadName[] = [
  ...TRAIL_READS,
  'friends',
  'ranking',
];
const BLOCK_READS: ReadName[] = [
  ...FRIENDSHIP_READS,
  'people',
  'reviews',
  'pin',
];

/** The reads that each write puts out of date. */
const REFRESHED_BY: Record<WriteName, ReadName[]> = {
  requestCode: [],
  signIn: [],
  refreshTokens: [],
  signOut: [],
  updateMe: [...REVIEW_READS, 'me', 'ranking', 'pin'],
  deleteMe: [],
  registerPushToken: [],
  createTrail: OWN_TRAIL_READS,
  updateTrail: OWN_TRAIL_READS,
  deleteTrail: OWN_TRAIL_READS,
  saveTrail: ['savedTrails'],
  unsaveTrail: ['savedTrails'],
  reviewTrail: REVIEW_READS,
  deleteReview: REVIEW_READS,
  uploadWalk: WALK_READS,
  deleteWalk: [...WALK_READS, 'feed'],
  readGpx: [],
  createPin: PIN_READS,
  updatePin: PIN_READS,
  deletePin: PIN_READS,
  uploadPhoto: [],
  attachPinPhoto: PHOTO_READS,
  commentOnPin: PIN_READS,
  updateComment: ['pin'],
  deleteComment: ['pin'],
  createPost: ['feed'],
  deletePost: ['feed'],
  // A like is written into the pages already fetched.
  likePost: [],
  unlikePost: [],
  requestFriend: ['friends'],
  acceptFriend: FRIENDSHIP_READS,
  declineFriend: ['friends'],
  cancelFriendRequest: ['friends'],
  unfriend: FRIENDSHIP_READS,
  block: BLOCK_READS,
  unblock: BLOCK_READS,
  report: [],
};

/** Fetches these reads again where they are in use, and forgets them where they are not. */
export function refreshReads(outdated: (ReadName | ReadTag)[]): AppThunk {
  const tags = outdated.map((tag): ReadTag =>
    typeof tag === 'string' ? { type: tag } : tag,
  );
  return dispatch => {
    // A read already on its way may have been answered before the change.
    for (const running of dispatch(reads.util.getRunningQueriesThunk())) {
      const tag = tagOf(running.arg as ReadRequest);
      if (
        tags.some(({ type, id = tag.id }) => type === tag.type && id === tag.id)
      ) {
        void running.then(() => dispatch(reads.util.invalidateTags([tag])));
      }
    }
    dispatch(reads.util.invalidateTags(tags));
  };
}

export function refreshAfter(name: CallName): AppThunk {
  return dispatch => {
    if (name in REFRESHED_BY) {
      dispatch(refreshReads(REFRESHED_BY[name as WriteName]));
    }
  };
}

/** Fetches `request` now and keeps it refreshed without a screen. Returns the unsubscribe function. */
export function subscribeToRead(request: ReadRequest): AppThunk<() => void> {
  return dispatch =>
    dispatch(reads.endpoints.single.initiate(request, { forceRefetch: true }))
      .unsubscribe;
}
