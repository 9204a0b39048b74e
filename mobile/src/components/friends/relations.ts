import type { CallReply, FriendRequest, Person } from '@evenway/core';

export type FriendLists = CallReply<'friends'>;

/** Another user, and their relation to the signed-in user. */
export type Relation =
  | { kind: 'incoming' | 'outgoing'; person: FriendRequest }
  | { kind: 'friend' | 'blocked' | 'stranger'; person: Person };

export function getRelation(lists: FriendLists, person: Person): Relation {
  const isSameUser = ({ userId }: Person): boolean => userId === person.userId;
  for (const kind of ['incoming', 'outgoing'] as const) {
    const request = lists[kind].find(isSameUser);
    if (request) {
      return { kind, person: request };
    }
  }
  if (lists.blocked.some(isSameUser)) {
    return { kind: 'blocked', person };
  }
  return {
    kind: lists.friends.some(isSameUser) ? 'friend' : 'stranger',
    person,
  };
}
