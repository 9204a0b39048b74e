import {
  tallyVote,
  type CallReply,
  type CheckedInput,
  type PinComment,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import type { CommentJson } from '../db/events.ts';
import { sendNotice } from '../db/notices.ts';
import {
  findComment,
  insertComment,
  updateCommentBody,
} from '../db/pinComments.ts';
import { toPin, type PinRow } from '../db/pinRows.ts';
import { lockPin, updatePinTally } from '../db/pins.ts';
import { found, Refusal } from '../lib/refusal.ts';
import { awardBadges } from './badges.ts';

type NewComment = CheckedInput<'commentOnPin'>;

async function storeComment(
  tx: Queryable,
  userId: string,
  input: NewComment,
  now: Date,
): Promise<PinRow & { comment: CommentJson }> {
  const { id, pinId, body, action } = input;
  const record = found(await lockPin(tx, userId, pinId));
  const comment = await insertComment(tx, userId, input, now);
  if (!comment) {
    const stored = await findComment(tx, id);
    if (stored?.authorId !== userId || stored.comment.pinId !== pinId) {
      throw new Refusal('idTaken');
    }
    return { ...record, comment: stored.comment };
  }

  if (action !== 'none') {
    const tally = tallyVote(record.resolverIds, userId, action);
    record.fields = await updatePinTally(
      tx,
      pinId,
      tally,
      action === 'confirm' ? now : null,
    );
  }
  // A notice includes the sender's nickname, so a vote without `body` sends none.
  if (body && record.authorId) {
    await sendNotice(tx, {
      kind: 'pinComment',
      pinId,
      toUserId: record.authorId,
      fromUserId: userId,
    });
  }
  return { ...record, comment };
}

export async function addComment(
  context: AppContext,
  userId: string,
  input: NewComment,
): Promise<CallReply<'commentOnPin'>> {
  const { db, media, now } = context;
  const { comment, ...row } = await db.transaction(tx =>
    storeComment(tx, userId, input, new Date(now())),
  );
  return {
    pin: toPin(row, media),
    comment: { ...comment, mine: true },
    newBadges:
      comment.action === 'confirm'
        ? await awardBadges(context, userId, ['confirmedPins'], comment.id)
        : [],
  };
}

/** An empty `body` deletes the text permanently; later edits get `notFound`. */
export function editComment(
  { db }: AppContext,
  userId: string,
  { pinId, commentId, body }: CheckedInput<'updateComment'>,
): Promise<PinComment> {
  return db.transaction(async tx => {
    found(await lockPin(tx, userId, pinId));
    const { comment, authorId } = found(await findComment(tx, commentId));
    if (comment.pinId !== pinId || (body && !comment.body)) {
      throw new Refusal('notFound');
    }
    if (authorId !== userId) {
      throw new Refusal('notYours');
    }
    await updateCommentBody(tx, commentId, body);
    return { ...comment, body, mine: true };
  });
}
