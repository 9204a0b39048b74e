import type { CheckedInput } from '@evenway/core';
import { FieldRefusal, Refusal } from '../lib/refusal.ts';
import { USER_COLUMNS, type UserRow } from './accounts.ts';
import { violates, type Queryable } from './database.ts';
import { toNicknameKey } from './people.ts';

type ProfileChange = Omit<CheckedInput<'updateMe'>, 'avatarUrl'> & {
  /** A photo's file name; null removes the avatar. */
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
  if (nickname && !toNicknameKey(nickname)) {
    throw new FieldRefusal('nickname', 'characters');
  }
  try {
    return await db.row(UPDATE_PROFILE, [
      userId,
      nickname,
      nickname && toNicknameKey(nickname),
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

function findAccountStatus(
  db: Queryable,
  userId: string,
): Promise<{ hasNickname: boolean; hidden: boolean } | undefined> {
  return db.row(
    'SELECT nickname IS NOT NULL AS "hasNickname", hidden FROM account WHERE id = $1',
    [userId],
  );
}

export async function requireUnhiddenAccount(
  db: Queryable,
  userId: string,
): Promise<void> {
  if ((await findAccountStatus(db, userId))?.hidden) {
    throw new Refusal('accountHidden');
  }
}

/** Guards writes that show the nickname to other users: throws if it is unset or the account is hidden. */
export async function requirePublicProfile(
  db: Queryable,
  userId: string,
): Promise<void> {
  const status = await findAccountStatus(db, userId);
  if (!status?.hasNickname || status.hidden) {
    throw new Refusal(status?.hidden ? 'accountHidden' : 'nicknameNeeded');
  }
}
