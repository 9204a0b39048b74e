import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function trailHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'trails'>> {
  return {};
}
