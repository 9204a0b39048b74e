import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function friendHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'friends'>> {
  return {};
}
