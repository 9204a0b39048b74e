import type { Review } from '@evenway/core';
import { useUserId } from './useUserId.ts';

/** `reviews` must come from a trail's detail, which always includes the caller's own. */
export function useOwnReview(reviews: Review[] = []): Review | undefined {
  const userId = useUserId();
  return reviews.find(review => review.userId === userId);
}
