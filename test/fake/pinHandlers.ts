import { randomUUID } from 'node:crypto';
import { boundsContain, tallyVote, VIEW_PIN_COUNT } from '@evenway/core';
import {
  awardBadges,
  FAKE_URL,
  requireRow,
  filterByOwner,
  HttpError,
  insertOnce,
  type RequestContext,
  type Handlers,
  type PinRow,
} from './records.ts';
import { findVisibleTrail } from './trailViews.ts';

function getPin({ db }: RequestContext, pinId: string): PinRow {
  return requireRow(db.pins.find(({ id }) => id === pinId));
}

function getOwnPin(context: RequestContext, pinId: string): PinRow {
  const pin = getPin(context, pinId);
  if (pin.userId !== context.user.id) {
    throw new HttpError(403, 'notYours');
  }
  return pin;
}

function updateAndBroadcastPin(
  context: RequestContext,
  pin: PinRow,
  changes: Partial<PinRow>,
) {
  Object.assign(pin, changes);
  context.broadcast(pin, { type: 'pin', pin });
  return { pin };
}

export const pinHandlers: Handlers = {
  createPin({ id, trailId, accuracyM = null, ...fields }, context) {
    const createdAt = fields.createdAt ?? context.now;
    const pin = insertOnce(context.db.pins, id, context.user, () => ({
      ...fields,
      trailId: findVisibleTrail(context, trailId)?.id ?? null,
      accuracyM,
      status: 'open' as const,
      resolveCount: 0,
      resolverIds: [],
      createdAt,
      lastConfirmedAt: createdAt,
    }));
    return {
      ...updateAndBroadcastPin(context, pin, {}),
      newBadges: awardBadges(context, id),
    };
  },

  updatePin: ({ pinId, ...changes }, context) =>
    updateAndBroadcastPin(context, getOwnPin(context, pinId), changes),

  deletePin({ pinId }, context) {
    const pin = getOwnPin(context, pinId);
    context.db.pins = context.db.pins.filter(row => row !== pin);
    context.broadcast(pin, { type: 'pinRemoved', pinId });
    return {};
  },

  pinsInView({ bbox }, { db }) {
    const pins = db.pins.filter(
      pin => pin.status === 'open' && boundsContain(bbox, pin),
    );
    return {
      pins: pins.slice(0, VIEW_PIN_COUNT),
      truncated: pins.length > VIEW_PIN_COUNT,
    };
  },

  pin({ pinId }, context) {
    const { db, user } = context;
    const pin = getPin(context, pinId);
    return {
      pin,
      mine: pin.userId === user.id,
      resolvedByMe: pin.resolverIds.includes(user.id),
      comments: db.comments
        .filter(comment => comment.pinId === pinId)
        .map(comment => ({ ...comment, mine: comment.userId === user.id }))
        .reverse(),
    };
  },

  uploadPhoto({ id = randomUUID() }, { db, user, file }) {
    if (!file?.type.startsWith('image/')) {
      throw new HttpError(415, 'notAPhoto');
    }
    return insertOnce(db.photos, id, user, () => ({
      url: `${FAKE_URL}/media/${randomUUID()}.jpg`,
      name: file.name,
    }));
  },

  attachPinPhoto({ pinId, url }, context) {
    const pin = getOwnPin(context, pinId);
    if (
      !filterByOwner(context.db.photos, context.user).some(
        row => row.url === url,
      )
    ) {
      throw new HttpError(400, 'photoUnknown');
    }
    return updateAndBroadcastPin(context, pin, {
      photoUrls: [...new Set([...pin.photoUrls, url])],
    });
  },

  commentOnPin({ id, pinId, body, action }, context) {
    const { db, user, now } = context;
    const pin = getPin(context, pinId);
    const nickname = body ? user.nickname : null;
    const comment = insertOnce(db.comments, id, user, () => {
      const tally = tallyVote(pin.resolverIds, user.id, action);
      updateAndBroadcastPin(context, pin, {
        ...tally,
        resolveCount: tally.resolverIds.length,
        lastConfirmedAt: action === 'confirm' ? now : pin.lastConfirmedAt,
      });
      if (nickname && pin.userId !== user.id) {
        context.notify(pin.userId, { kind: 'pinComment', nickname, pinId });
      }
      return { pinId, nickname, body, action, mine: false, createdAt: now };
    });
    context.broadcast(pin, { type: 'comment', comment });
    return { pin, comment: { ...comment, mine: true }, newBadges: [] };
  },
};
