import { z } from 'zod';
import type { CallTable } from './call.ts';
import { idField, noFields, textField, timeField } from './fields.ts';

/** All that one user ever learns of another. */
export const personSchema = z.object({
  userId: idField,
  nickname: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Person = z.infer<typeof personSchema>;

const friendRequestSchema = personSchema.extend({
  id: idField,
  createdAt: timeField,
});
export type FriendRequest = z.infer<typeof friendRequestSchema>;

const rankingRowSchema = personSchema.extend({ distanceM: z.int() });
export type RankingRow = z.infer<typeof rankingRowSchema>;

const oneUser = z.object({ userId: idField });
const oneRequest = z.object({ requestId: idField });

export const friendCalls = {
  people: {
    method: 'GET',
    path: '/people',
    summary: 'Finds other users by nickname.',
    input: z.object({ q: textField('search') }),
    reply: z.object({ people: z.array(personSchema) }),
  },
  friends: {
    method: 'GET',
    path: '/friends',
    summary:
      'Friends, waiting requests, and the people whom the caller blocked.',
    input: noFields,
    reply: z.object({
      friends: z.array(personSchema),
      incoming: z.array(friendRequestSchema),
      outgoing: z.array(friendRequestSchema),
      blocked: z.array(personSchema),
    }),
  },
  ranking: {
    method: 'GET',
    path: '/friends/ranking',
    summary:
      "The caller and their friends by distance since Monday 00:00 in the city's zone.",
    input: noFields,
    reply: z.object({
      ranking: z.array(rankingRowSchema),
      weekStart: z.iso.date(),
    }),
  },
  requestFriend: {
    method: 'POST',
    path: '/friends/requests',
    summary: 'Sends a friend request.',
    input: oneUser,
    reply: z.object({ request: friendRequestSchema }),
  },
  acceptFriend: {
    method: 'POST',
    path: '/friends/requests/:requestId/accept',
    summary: 'Accepts a request sent to the caller.',
    input: oneRequest,
    reply: noFields,
  },
  declineFriend: {
    method: 'POST',
    path: '/friends/requests/:requestId/decline',
    summary: 'Declines a request sent to the caller.',
    input: oneRequest,
    reply: noFields,
  },
  cancelFriendRequest: {
    method: 'DELETE',
    path: '/friends/requests/:requestId',
    summary: 'Takes back a request that the caller sent.',
    input: oneRequest,
    reply: noFields,
  },
  unfriend: {
    method: 'DELETE',
    path: '/friends/:userId',
    summary: 'Ends a friendship, and the access that came with it.',
    input: oneUser,
    reply: noFields,
  },
  block: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary:
      'Ends any friendship, refuses new requests, and hides what each of the two writes from the other.',
    input: oneUser,
    reply: noFields,
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lifts a block.',
    input: oneUser,
    reply: noFields,
  },
} as const satisfies CallTable;
