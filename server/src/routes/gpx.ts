import type { AppContext } from '../context.ts';
import type { TopicHandlers } from './handlers.ts';

export function gpxHandlers(
  _context: AppContext,
): Partial<TopicHandlers<'gpx'>> {
  return {};
}
