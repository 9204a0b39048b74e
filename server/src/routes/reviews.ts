import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function reviewHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'reviews'>> {
  return {};
}
