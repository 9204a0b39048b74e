import { z } from 'zod';
import type { CallTable } from './call.ts';
import {
  idField,
  nextCursor,
  noFields,
  pageInput,
  ratingField,
  textField,
  timeField,
} from './fields.ts';
import { personSchema } from './friends.ts';
import { trailSummarySchema } from './trailShapes.ts';
import { AUDIENCES } from './vocabulary.ts';

const likesSchema = z.object({ likeCount: z.int(), liked: z.boolean() });

const postSchema = z.object({
  id: idField,
  ...personSchema.shape,
  trailId: idField,
  trail: trailSummarySchema,
  walk: z.object({ distanceM: z.int(), durationS: z.int() }).nullable(),
  caption: z.string(),
  rating: ratingField.nullable(),
  audience: z.enum(AUDIENCES),
  ...likesSchema.shape,
  createdAt: timeField,
});
export type Post = z.infer<typeof postSchema>;

export const postFormSchema = z.object({
  caption: textField('caption').default(''),
  rating: ratingField
    .nullish()
    .describe("Left out, it is taken from the author's review"),
  audience: z.enum(AUDIENCES).default('friends'),
});

const onePost = z.object({ postId: idField });

export const feedCalls = {
  feed: {
    method: 'GET',
    path: '/feed',
    summary: "Public posts, friends' posts and the caller's own, newest first.",
    input: pageInput,
    reply: z.object({ posts: z.array(postSchema), nextCursor }),
  },
  createPost: {
    method: 'POST',
    path: '/posts',
    summary: 'Shares a trail to the feed.',
    input: postFormSchema.extend({
      id: idField,
      trailId: idField,
      walkId: idField.nullish(),
    }),
    reply: z.object({ post: postSchema }),
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:postId',
    summary: "Deletes the caller's post.",
    input: onePost,
    reply: noFields,
  },
  likePost: {
    method: 'PUT',
    path: '/posts/:postId/like',
    summary: "Sets the caller's like.",
    input: onePost,
    reply: likesSchema,
  },
  unlikePost: {
    method: 'DELETE',
    path: '/posts/:postId/like',
    summary: "Unsets the caller's like.",
    input: onePost,
    reply: likesSchema,
  },
} as const satisfies CallTable;
