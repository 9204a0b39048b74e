import { dateInZone } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { toUser } from '../db/accounts.ts';
import { streamAccountExport } from '../db/dataExport.ts';
import { attachPhotos } from '../db/photos.ts';
import { requireUnhiddenAccount, updateProfile } from '../db/profiles.ts';
import { savePushToken } from '../db/pushTokens.ts';
import { photoNameIn } from '../lib/media.ts';
import { found } from '../lib/refusal.ts';
import { deleteAccount } from '../services/accountDeletion.ts';
import { removeReleasedPhotos } from '../services/photos.ts';
import { getProgress } from '../services/progress.ts';
import type { TopicHandlers } from './handlers.ts';

export function meHandlers(context: AppContext): TopicHandlers<'me'> {
  const { db, media, now, settings } = context;
  return {
    me: (_input, { userId }) => getProgress(context, userId),

    async updateMe({ avatarUrl, ...change }, { userId }) {
      const avatar = avatarUrl && photoNameIn(avatarUrl);
      if (change.nickname || avatar) {
        await requireUnhiddenAccount(db, userId);
      }
      const user = await db.transaction(async tx => {
        const updated = await updateProfile(tx, userId, { ...change, avatar });
        if (avatar !== undefined) {
          await attachPhotos(tx, userId, userId, avatar ? [avatar] : []);
        }
        return found(updated);
      });
      if (avatar !== undefined) {
        await removeReleasedPhotos(context);
      }
      return { user: toUser(user, media) };
    },

    async deleteMe(_input, { userId }) {
      await deleteAccount(context, userId);
      return {};
    },

    async exportMe(_input, { userId }) {
      const { user } = await getProgress(context, userId);
      return {
        fileName: `evenway-${dateInZone(now(), settings.cityTimeZone)}.json`,
        contentType: 'application/json',
        text: streamAccountExport(db, media, user),
      };
    },

    async registerPushToken(token, session) {
      await savePushToken(db, session, token);
      return {};
    },
  };
}
