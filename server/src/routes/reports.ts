import type { AppContext } from '../context.ts';
import { saveReport } from '../db/reports.ts';
import { found, Refusal } from '../lib/refusal.ts';
import type { TopicHandlers } from './handlers.ts';

export function reportHandlers({
  db,
  now,
}: AppContext): TopicHandlers<'reports'> {
  return {
    async report(report, { userId }) {
      const stored = await saveReport(db, userId, report, new Date(now()));
      if (found(stored).reporterId !== userId) {
        throw new Refusal('idTaken');
      }
      return {};
    },
  };
}
