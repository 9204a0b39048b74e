import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function mapHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'map'>> {
  return {};
}
