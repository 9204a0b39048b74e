import type { User } from '@evenway/core';
import type { Media } from '../lib/media.ts';
import type { Queryable } from './database.ts';

export type UserRow = Omit<User, 'avatarUrl'> & { avatar: string | null };

export const USER_COLUMNS = `id, email, nickname, mobility_profile AS "mobilityProfile",
  avatar, notifications, created_at AS "createdAt"`;

export function toUser({ avatar, ...user }: UserRow, media: Media): User {
  return { ...user, avatarUrl: avatar && media.urlOf(avatar) };
}

export async function findOrCreateAccount(
  db: Queryable,
  email: string,
  now: Date,
): Promise<UserRow> {
  const [user] = await db.rows<UserRow>(
    `INSERT INTO account (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = account.created_at
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
  return user;
}
