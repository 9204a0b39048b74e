import {
  rankWalkers,
  weekAt,
  type CalendarWeek,
  type FriendRequest,
  type Person,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import {
  deleteBlock,
  deleteFriendship,
  deleteOutgoingRequest,
  listRelations,
} from '../db/friendships.ts';
import { searchPeople, toPerson } from '../db/people.ts';
import { listWeeklyTotals } from '../db/progress.ts';
import { found } from '../lib/refusal.ts';
import {
  answerFriendRequest,
  blockPerson,
  sendFriendRequest,
} from '../services/friends.ts';
import type { TopicHandlers } from './handlers.ts';

export function friendHandlers(context: AppContext): TopicHandlers<'friends'> {
  const { db, media, now, settings } = context;
  let cachedWeek = weekAt(now(), settings.cityTimeZone);

  function getCurrentWeek(): CalendarWeek {
    const nowMs = now();
    if (nowMs < cachedWeek.startMs || nowMs >= cachedWeek.endMs) {
      cachedWeek = weekAt(nowMs, settings.cityTimeZone);
    }
    return cachedWeek;
  }

  return {
    async people({ q }, { userId }) {
      const rows = await searchPeople(db, userId, q);
      return { people: rows.map(row => toPerson(row, media)) };
    },

    async friends(_input, { userId }) {
      const rows = await listRelations(db, userId);
      const selectPeople = (list: 'friends' | 'blocked'): Person[] =>
        rows.filter(row => row.list === list).map(row => toPerson(row, media));
      const selectRequests = (list: 'incoming' | 'outgoing'): FriendRequest[] =>
        rows
          .filter(row => row.list === list)
          .map(row => ({
            id: row.id,
            createdAt: row.createdAt,
            ...toPerson(row, media),
          }));
      return {
        friends: selectPeople('friends'),
        incoming: selectRequests('incoming'),
        outgoing: selectRequests('outgoing'),
        blocked: selectPeople('blocked'),
      };
    },

    async ranking(_input, { userId }) {
      const week = getCurrentWeek();
      const rows = await listWeeklyTotals(db, userId, week);
      const totals = rows.map(row =>
        Object.assign(toPerson(row, media), {
          distanceM: row.distanceM,
          reachedAtMs: row.reachedAtMs,
        }),
      );
      return { ranking: rankWalkers(totals), weekStart: week.monday };
    },

    async requestFriend(other, { userId }) {
      return {
        request: await sendFriendRequest(context, [userId, other.userId]),
      };
    },

    async acceptFriend({ requestId }, { userId }) {
      await answerFriendRequest(db, userId, requestId, 'accepted');
      return {};
    },

    async declineFriend({ requestId }, { userId }) {
      await answerFriendRequest(db, userId, requestId, 'declined');
      return {};
    },

    async cancelFriendRequest({ requestId }, { userId }) {
      found(await deleteOutgoingRequest(db, userId, requestId));
      return {};
    },

    async unfriend(other, { userId }) {
      await deleteFriendship(db, [userId, other.userId]);
      return {};
    },

    async block(other, { userId }) {
      await blockPerson(db, [userId, other.userId]);
      return {};
    },

    async unblock(other, { userId }) {
      await deleteBlock(db, [userId, other.userId]);
      return {};
    },
  };
}
