import type { CheckedInput } from '@evenway/core';
import { Refusal } from '../lib/refusal.ts';
import { searchKey } from '../lib/text.ts';
import { USER_COLUMNS, type UserRow } from './accounts.ts';
import { violates, type Queryable } from './database.ts';

type ProfileChange = Omit<CheckedInput<'updateMe'>, 'avatarUrl'> & {
  /** The name of a photo; null takes the avatar away. */
  avatar?: string | null;
};

const UPDATE_PROFILE = `
  UPDATE account SET
    nickname = coalesce($2, nickname),
    nickname_key = coalesce($3, nickname_key),
    mobility_profile = coalesce($4, mobility_profile),
    notifications = coalesce($5, notifications),
    avatar = CASE WHEN $6 THEN $7 ELSE avatar END
  WHERE id = $1
  RETURNING ${USER_COLUMNS}`;

export async function updateProfile(
  db: Queryable,
  userId: string,
  { nickname, mobilityProfile, notifications, avatar }: ProfileChange,
): Promise<UserRow | undefined> {
  try {
    return await db.row(UPDATE_PROFILE, [
      userId,
      nickname,
      nickname && searchKey(nickname),
      mobilityProfile,
      notifications,
      avatar !== undefined,
      avatar,
    ]);
  } catch (error) {
    throw violates(error, 'nickname_is_unique')
      ? new Refusal('nicknameTaken')
      : error;
  }
}
