import {
  MAX_PIN_PHOTOS,
  type CallReply,
  type CheckedInput,
  type Pin,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { isDeletedId } from '../db/deletedIds.ts';
import type { PinJson } from '../db/events.ts';
import { attachPhotos } from '../db/photos.ts';
import {
  deletePin,
  findPin,
  insertPin,
  lockPin,
  toPin,
  updatePinContent,
  type PinRecord,
} from '../db/pins.ts';
import { photoNameIn } from '../lib/media.ts';
import { FieldRefusal, found, Refusal } from '../lib/refusal.ts';
import { awardBadges } from './badges.ts';
import { removeReleasedPhotos } from './photos.ts';

type PinContent = Pick<PinJson, 'category' | 'note' | 'photos'>;

const removeDuplicates = (names: string[]): string[] => [...new Set(names)];

async function findPinForRetry(
  db: Queryable,
  userId: string,
  pinId: string,
): Promise<PinRecord> {
  const stored = await findPin(db, userId, pinId);
  if (stored?.authorId !== userId) {
    throw new Refusal(stored ? 'idTaken' : 'deleted');
  }
  return stored;
}

export async function createPin(
  context: AppContext,
  userId: string,
  input: CheckedInput<'createPin'>,
): Promise<CallReply<'createPin'>> {
  const { db, media, now } = context;
  const { id, lat, lng, category, note, photoUrls, createdAt } = input;
  const clientTimeMs = createdAt ? Date.parse(createdAt) : Infinity;
  const pin = {
    id,
    lat,
    lng,
    category,
    note,
    accuracyM: input.accuracyM ?? null,
    trailId: input.trailId ?? null,
    photos: removeDuplicates(photoUrls.map(photoNameIn)),
    // Clamped to the server time: a pin with a future `createdAt` would never fade.
    createdAt: new Date(Math.min(clientTimeMs, now())).toISOString(),
  };

  const inserted =
    pin.photos.length === 0
      ? await insertPin(db, userId, pin)
      : await db.transaction(async tx => {
          const row = await insertPin(tx, userId, pin);
          if (row) {
            await attachPhotos(tx, userId, id, pin.photos);
          }
          return row;
        });
  // A retry must report the badges that the first attempt earned.
  const mayEarnBadge = !inserted || inserted.isBadgeDue;
  return {
    pin: toPin(inserted ?? (await findPinForRetry(db, userId, id)), media),
    newBadges: mayEarnBadge
      ? await awardBadges(context, userId, ['pins'], id)
      : [],
  };
}

async function lockOwnPin(
  tx: Queryable,
  userId: string,
  pinId: string,
): Promise<PinRecord> {
  const record = found(await lockPin(tx, userId, pinId));
  if (record.authorId !== userId) {
    throw new Refusal('notYours');
  }
  return record;
}

export async function editPin(
  context: AppContext,
  userId: string,
  pinId: string,
  applyEdit: (before: PinContent) => PinContent,
): Promise<Pin> {
  const row = await context.db.transaction(async tx => {
    const { pin: before, trailId } = await lockOwnPin(tx, userId, pinId);
    const content = applyEdit(before);
    const pin = {
      ...before,
      ...content,
      photos: removeDuplicates(content.photos),
    };
    if (pin.photos.length > MAX_PIN_PHOTOS) {
      throw new FieldRefusal('', 'photoCount');
    }
    await attachPhotos(tx, userId, pinId, pin.photos);
    await updatePinContent(tx, pin);
    return { pin, trailId };
  });
  await removeReleasedPhotos(context);
  return toPin(row, context.media);
}

export async function removePin(
  context: AppContext,
  userId: string,
  pinId: string,
): Promise<void> {
  if (await isDeletedId(context.db, pinId)) {
    return;
  }
  await context.db.transaction(async tx => {
    await lockOwnPin(tx, userId, pinId);
    await deletePin(tx, pinId);
  });
  await removeReleasedPhotos(context);
}
