import { randomUUID } from 'node:crypto';
import {
  addUpWalks,
  PAGE_SIZE,
  rankWalkers,
  weekAt,
  type Post,
} from '@evenway/core';
import { listFinishedWalks } from './accountHandlers.ts';
import {
  areFriends,
  requireRow,
  HttpError,
  insertOnce,
  TIME_ZONE,
  type RequestContext,
  type Handlers,
  type Records,
} from './records.ts';
import {
  toTrailDetail,
  getVisibleTrail,
  listVisibleTrails,
} from './trailViews.ts';

function getPerson(db: Records, userId: string) {
  const user = requireRow(db.users.find(({ id }) => id === userId));
  return { userId, nickname: user.nickname ?? '', avatarUrl: user.avatarUrl };
}

function toPost(context: RequestContext, row: Records['posts'][number]): Post {
  return {
    ...row,
    ...getPerson(context.db, row.userId),
    trail: toTrailDetail(context, getVisibleTrail(context, row.trailId)).trail,
    walk: context.db.walks.find(({ id }) => id === row.walkId) ?? null,
    rating: row.rating ?? null,
    likeCount: row.likerIds.size,
    liked: row.likerIds.has(context.user.id),
  };
}

function setLike(
  context: RequestContext,
  postId: string,
  operation: 'add' | 'delete',
) {
  const row = requireRow(context.db.posts.find(({ id }) => id === postId));
  row.likerIds[operation](context.user.id);
  return toPost(context, row);
}

export const socialHandlers: Handlers = {
  feed({ cursor }, context) {
    const { db, user } = context;
    const trailIds = listVisibleTrails(context).map(({ id }) => id);
    const rows = db.posts
      .slice(0, cursor ? Number(cursor) : undefined)
      .filter(
        ({ trailId, audience, userId }) =>
          trailIds.includes(trailId) &&
          (audience === 'public' ||
            userId === user.id ||
            areFriends(db, userId, user.id)),
      )
      .reverse();
    return {
      posts: rows.slice(0, PAGE_SIZE).map(row => toPost(context, row)),
      nextCursor:
        rows.length > PAGE_SIZE
          ? String(db.posts.indexOf(rows[PAGE_SIZE - 1]))
          : null,
    };
  },

  createPost(input, context) {
    getVisibleTrail(context, input.trailId);
    const row = insertOnce(context.db.posts, input.id, context.user, () => ({
      ...input,
      createdAt: context.now,
      likerIds: new Set<string>(),
    }));
    return { post: toPost(context, row) };
  },

  likePost: ({ postId }, context) => setLike(context, postId, 'add'),
  unlikePost: ({ postId }, context) => setLike(context, postId, 'delete'),

  reviewTrail(input, context) {
    const { db, user, now } = context;
    getVisibleTrail(context, input.trailId);
    const existing = db.reviews.find(
      ({ trailId, userId }) => trailId === input.trailId && userId === user.id,
    );
    const review = {
      ...input,
      ...getPerson(db, user.id),
      id: existing?.id ?? randomUUID(),
      createdAt: now,
    };
    db.reviews = [review, ...db.reviews.filter(row => row !== existing)];
    return { review };
  },

  requestFriend({ userId: addresseeId }, { db, user, now, notify }) {
    if (addresseeId === user.id) {
      throw new HttpError(400, 'friendSelf');
    }
    const existing = db.friendships.find(row =>
      [row.userId, row.addresseeId].every(
        id => id === addresseeId || id === user.id,
      ),
    );
    if (existing) {
      const pendingCode =
        existing.addresseeId === addresseeId ? 'requestSent' : 'requestWaiting';
      throw new HttpError(
        409,
        existing.accepted ? 'alreadyFriends' : pendingCode,
      );
    }
    const request = {
      ...getPerson(db, addresseeId),
      id: randomUUID(),
      createdAt: now,
    };
    db.friendships.push({
      id: request.id,
      userId: user.id,
      addresseeId,
      accepted: false,
    });
    notify(addresseeId, { kind: 'friendRequest', ...getPerson(db, user.id) });
    return { request };
  },

  acceptFriend({ requestId }, { db, user, notify }) {
    const request = requireRow(
      db.friendships.find(
        row => row.id === requestId && row.addresseeId === user.id,
      ),
    );
    request.accepted = true;
    notify(request.userId, {
      kind: 'friendAccepted',
      ...getPerson(db, user.id),
    });
    return {};
  },

  ranking(_, { db, user }) {
    const { monday, startMs } = weekAt(Date.now(), TIME_ZONE);
    const totals = db.users
      .filter(({ id }) => id === user.id || areFriends(db, id, user.id))
      .map(walker => {
        const walks = listFinishedWalks(db, walker).filter(
          ({ endedAtMs }) => endedAtMs >= startMs,
        );
        return {
          ...getPerson(db, walker.id),
          distanceM: addUpWalks(walks).distanceM,
          reachedAtMs: Math.max(0, ...walks.map(({ endedAtMs }) => endedAtMs)),
        };
      });
    return { ranking: rankWalkers(totals), weekStart: monday };
  },
};
