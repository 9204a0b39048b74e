import { randomUUID } from 'node:crypto';
import { VIEW_PIN_COUNT } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { toPage } from '../db/paging.ts';
import { listComments } from '../db/pinComments.ts';
import { toPin } from '../db/pinRows.ts';
import { findPin, listOwnPins, listPinsInView } from '../db/pins.ts';
import { Refusal } from '../lib/refusal.ts';
import { storePhoto } from '../services/photos.ts';
import { addComment, editComment } from '../services/pinComments.ts';
import { createPin, editPin, removePin } from '../services/pins.ts';
import type { TopicHandlers } from './handlers.ts';

export function pinHandlers(context: AppContext): TopicHandlers<'pins'> {
  const { db, media } = context;
  return {
    async pinsInView({ bbox }, { userId }) {
      const rows = await listPinsInView(db, userId, bbox);
      return {
        pins: rows.slice(0, VIEW_PIN_COUNT).map(row => toPin(row, media)),
        truncated: rows.length > VIEW_PIN_COUNT,
      };
    },

    async myPins({ cursor }, { userId }) {
      const rows = await listOwnPins(db, userId, cursor);
      const { items, nextCursor } = toPage(
        rows.map(row => toPin(row, media)),
        pin => [pin.createdAt, pin.id],
      );
      return { pins: items, nextCursor };
    },

    async pin({ pinId }, { userId }) {
      const record = await findPin(db, userId, pinId);
      if (!record || record.hidden) {
        throw new Refusal('notFound');
      }
      return {
        pin: toPin(record, media),
        comments: await listComments(db, userId, pinId),
        mine: record.authorId === userId,
        resolvedByMe: record.resolverIds.includes(userId),
      };
    },

    createPin: (input, { userId }) => createPin(context, userId, input),

    updatePin: async ({ pinId, category, note, photoUrls }, { userId }) => ({
      pin: await editPin(context, userId, pinId, before => ({
        category: category ?? before.category,
        note: note ?? before.note,
        photoUrls: photoUrls ?? before.photoUrls,
      })),
    }),

    async deletePin({ pinId }, { userId }) {
      await removePin(context, userId, pinId);
      return {};
    },

    uploadPhoto: async ({ id = randomUUID() }, { userId, file }) => ({
      url: await storePhoto(context, { ownerId: userId, uploadId: id }, file),
    }),

    attachPinPhoto: async ({ pinId, url }, { userId }) => ({
      pin: await editPin(context, userId, pinId, before => ({
        ...before,
        photoUrls: [...before.photoUrls, url],
      })),
    }),

    commentOnPin: (input, { userId }) => addComment(context, userId, input),

    updateComment: async (input, { userId }) => ({
      comment: await editComment(context, userId, input),
    }),

    async deleteComment(input, { userId }) {
      await editComment(context, userId, { ...input, body: '' });
      return {};
    },
  };
}
