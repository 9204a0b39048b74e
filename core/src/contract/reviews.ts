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

export const reviewSchema = personSchema.extend({
  id: idField,
  rating: ratingField,
  body: z.string(),
  createdAt: timeField,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewFormSchema = z.object({
  rating: ratingField,
  body: textField('review').default(''),
});

export const reviewCalls = {
  reviews: {
    method: 'GET',
    path: '/trails/:trailId/reviews',
    summary: "A trail's reviews, newest first.",
    input: pageInput.extend({ trailId: idField }),
    reply: z.object({ reviews: z.array(reviewSchema), nextCursor }),
  },
  reviewTrail: {
    method: 'POST',
    path: '/trails/:trailId/reviews',
    summary: "Writes the caller's one review of a trail, or replaces it.",
    input: reviewFormSchema.extend({ trailId: idField }),
    reply: z.object({ review: reviewSchema }),
  },
  deleteReview: {
    method: 'DELETE',
    path: '/trails/:trailId/reviews',
    summary: "Removes the caller's review of a trail.",
    input: z.object({ trailId: idField }),
    reply: noFields,
  },
} as const satisfies CallTable;
