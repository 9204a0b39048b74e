import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function walkHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'walks'>> {
  return {};
}
