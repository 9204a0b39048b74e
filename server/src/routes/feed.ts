import type { CheckedInput } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { listFeed } from '../db/feed.ts';
import { toPage } from '../db/paging.ts';
import {
  deleteOwnPost,
  findPost,
  findPostAuthorId,
  findTrailToShare,
  insertPost,
  setLike,
  toPost,
} from '../db/posts.ts';
import { requirePublicProfile } from '../db/profiles.ts';
import { found, Refusal } from '../lib/refusal.ts';
import type { TopicHandlers } from './handlers.ts';

export function feedHandlers({
  db,
  media,
  now,
}: AppContext): TopicHandlers<'feed'> {
  async function shareTrail(
    userId: string,
    post: CheckedInput<'createPost'>,
  ): Promise<void> {
    await requirePublicProfile(db, userId);
    const trail = found(await findTrailToShare(db, userId, post));
    if (trail.visibility === 'private') {
      throw new Refusal('trailPrivate');
    }
    if (trail.visibility === 'friends' && trail.ownerId !== userId) {
      throw new Refusal('trailNotYours');
    }
    await insertPost(db, userId, post, new Date(now()));
  }

  return {
    async feed({ cursor }, { userId }) {
      const { items, nextCursor } = toPage(
        await listFeed(db, userId, cursor),
        row => [row.createdAt, row.id],
      );
      return { posts: items.map(row => toPost(row, media)), nextCursor };
    },

    async createPost(post, { userId }) {
      if (!(await findPostAuthorId(db, post.id))) {
        await shareTrail(userId, post);
      }
      if ((await findPostAuthorId(db, post.id)) !== userId) {
        throw new Refusal('idTaken');
      }
      return {
        post: toPost(found(await findPost(db, userId, post.id)), media),
      };
    },

    async deletePost({ postId }, { userId }) {
      if (await deleteOwnPost(db, userId, postId)) {
        return {};
      }
      found(await findPost(db, userId, postId));
      throw new Refusal('notYours');
    },

    likePost: async ({ postId }, { userId }) =>
      found(await setLike(db, userId, postId, true)),

    unlikePost: async ({ postId }, { userId }) =>
      found(await setLike(db, userId, postId, false)),
  };
}
