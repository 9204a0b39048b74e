import type { AppContext } from '../context.ts';
import { toUser } from '../db/accounts.ts';
import { attachPhotos } from '../db/photos.ts';
import { updateProfile } from '../db/profiles.ts';
import { photoNameIn } from '../lib/media.ts';
import { found } from '../lib/refusal.ts';
import { removeReleasedPhotos } from '../services/photos.ts';
import type { TopicHandlers } from './handlers.ts';

export function meHandlers(context: AppContext): Partial<TopicHandlers<'me'>> {
  const { db, media } = context;
  return {
    async updateMe({ avatarUrl, ...change }, { userId }) {
      const avatar = avatarUrl && photoNameIn(avatarUrl);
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
  };
}
