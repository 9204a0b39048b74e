import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function pinHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'pins'>> {
  return {};
}
