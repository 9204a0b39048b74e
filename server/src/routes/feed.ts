import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function feedHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'feed'>> {
  return {};
}
