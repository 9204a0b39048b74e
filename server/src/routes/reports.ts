import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function reportHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'reports'>> {
  return {};
}
