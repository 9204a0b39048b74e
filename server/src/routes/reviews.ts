import type { AppContext } from '../context.ts';
import { isTrailVisible } from '../db/access.ts';
import { toPage } from '../db/paging.ts';
import { requirePublicProfile } from '../db/profiles.ts';
import {
  deleteOwnReview,
  listReviews,
  saveReview,
  toReview,
} from '../db/reviews.ts';
import { Refusal } from '../lib/refusal.ts';
import type { TopicHandlers } from './handlers.ts';

export function reviewHandlers({
  db,
  media,
  now,
}: AppContext): TopicHandlers<'reviews'> {
  return {
    async reviews(page, { userId }) {
      const rows = await listReviews(db, userId, page);
      if (
        rows.length === 0 &&
        !(await isTrailVisible(db, userId, page.trailId))
      ) {
        throw new Refusal('notFound');
      }
      const { items, nextCursor } = toPage(rows, row => [
        row.createdAt,
        row.id,
      ]);
      return { reviews: items.map(row => toReview(row, media)), nextCursor };
    },

    async reviewTrail(input, { userId }) {
      await requirePublicProfile(db, userId);
      const review = await saveReview(db, userId, input, new Date(now()));
      if (!review) {
        const isVisible = await isTrailVisible(db, userId, input.trailId);
        throw new Refusal(isVisible ? 'reviewHidden' : 'notFound');
      }
      return { review: toReview(review, media) };
    },

    // No visibility check: authors can delete a review after losing access to its trail.
    async deleteReview({ trailId }, { userId }) {
      await deleteOwnReview(db, userId, trailId);
      return {};
    },
  };
}
