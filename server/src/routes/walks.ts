import type { AppContext } from '../context.ts';
import { deleteWalk, findWalkTrack, listFinishedWalks } from '../db/walks.ts';
import { found, Refusal } from '../lib/refusal.ts';
import { saveWalk } from '../services/walks.ts';
import type { TopicHandlers } from './handlers.ts';

export function walkHandlers(context: AppContext): TopicHandlers<'walks'> {
  const { db } = context;
  return {
    uploadWalk: (upload, { userId }) => saveWalk(context, userId, upload),

    myWalks: ({ cursor }, { userId }) => listFinishedWalks(db, userId, cursor),

    async walk({ walkId }, { userId }) {
      const { walk, lines } = found(await findWalkTrack(db, userId, walkId));
      return { walk, lines };
    },

    async deleteWalk({ walkId }, { userId }) {
      if (!(await deleteWalk(db, userId, walkId))) {
        throw new Refusal('notFound');
      }
      return {};
    },
  };
}
