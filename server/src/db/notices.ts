import type { Notice } from '@evenway/core';
import { notBlocked } from './access.ts';
import type { Queryable } from './database.ts';

const SEND_NOTICE = `
  SELECT announce(json_strip_nulls(json_build_object(
    'type', 'notice', 'userId', receiver.id,
    'notice', json_build_object('kind', $3::text, 'nickname', sender.nickname, 'pinId', $4::uuid))))
  FROM account receiver, account sender
  WHERE receiver.id = $1 AND sender.id = $2 AND receiver.id <> sender.id
    AND receiver.notifications AND sender.nickname IS NOT NULL AND ${notBlocked('sender.id', '$1')}`;

/** Reaches the receiver's open apps on commit, unless they turned notices off or a block stands between the two. */
export async function sendNotice(
  db: Queryable,
  notice: Omit<Notice, 'nickname'> & { toUserId: string; fromUserId: string },
): Promise<void> {
  const { toUserId, fromUserId, kind, pinId } = notice;
  await db.run(SEND_NOTICE, [toUserId, fromUserId, kind, pinId]);
}
