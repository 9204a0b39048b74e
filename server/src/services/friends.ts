import type { FriendRequest } from '@evenway/core';
import type { AppContext } from '../context.ts';
import type { Database, Queryable } from '../db/database.ts';
import {
  countFriendsAndSentRequests,
  findFriendship,
  lockUserPair,
  lockIncomingRequest,
  saveBlock,
  saveRequest,
  setRequestStatus,
  type UserPair,
} from '../db/friendships.ts';
import { sendNotice } from '../db/notices.ts';
import { findPerson, toPerson } from '../db/people.ts';
import { requirePublicProfile } from '../db/profiles.ts';
import { found, Refusal } from '../lib/refusal.ts';

/** Bounds the friend list and the ranking, which are not paginated. */
const MAX_FRIENDS = 1000;

async function requireCanAddFriend(
  db: Queryable,
  userId: string,
): Promise<void> {
  await requirePublicProfile(db, userId);
  if ((await countFriendsAndSentRequests(db, userId)) >= MAX_FRIENDS) {
    throw new Refusal('tooManyFriends', { limit: MAX_FRIENDS });
  }
}

export async function sendFriendRequest(
  { db, media, now }: AppContext,
  pair: UserPair,
): Promise<FriendRequest> {
  const [fromUserId, toUserId] = pair;
  if (fromUserId === toUserId) {
    throw new Refusal('friendSelf');
  }
  await requireCanAddFriend(db, fromUserId);
  return db.transaction(async tx => {
    await lockUserPair(tx, pair);
    const person = found(await findPerson(tx, fromUserId, toUserId));
    const { nickname } = person;
    if (!nickname) {
      throw new Refusal('friendNicknameNeeded');
    }
    const friendship = await findFriendship(tx, pair);
    if (friendship?.status === 'accepted') {
      throw new Refusal('alreadyFriends', { nickname });
    }
    if (friendship?.status === 'pending') {
      const isOwnRequest = friendship.requesterId === fromUserId;
      throw new Refusal(isOwnRequest ? 'requestSent' : 'requestWaiting', {
        nickname,
      });
    }
    const { id, createdAt } = await saveRequest(tx, pair, new Date(now()));
    await sendNotice(tx, { kind: 'friendRequest', fromUserId, toUserId });
    return { id, createdAt, ...toPerson(person, media) };
  });
}

/** Idempotent: repeating the same `answer` changes nothing and sends no notice. */
export function answerFriendRequest(
  db: Database,
  userId: string,
  requestId: string,
  answer: 'accepted' | 'declined',
): Promise<void> {
  return db.transaction(async tx => {
    const request = await lockIncomingRequest(tx, userId, requestId);
    if (request?.status === answer) {
      return;
    }
    if (request?.status !== 'pending') {
      throw new Refusal('notFound');
    }
    if (answer === 'accepted') {
      await requireCanAddFriend(tx, userId);
      await sendNotice(tx, {
        kind: 'friendAccepted',
        fromUserId: userId,
        toUserId: request.requesterId,
      });
    }
    await setRequestStatus(tx, requestId, answer);
  });
}

export async function blockPerson(db: Database, pair: UserPair): Promise<void> {
  if (pair[0] === pair[1]) {
    throw new Refusal('blockSelf');
  }
  await db.transaction(async tx => {
    await lockUserPair(tx, pair);
    if (!(await saveBlock(tx, pair))) {
      throw new Refusal('notFound');
    }
  });
}
