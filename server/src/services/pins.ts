import {
  MAX_PIN_PHOTOS,
  type CallReply,
  type CheckedInput,
  type Pin,
} from '@evenway/core';
import type { AppContext } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { isDeletedId } from '../db/deletedIds.ts';
import { attachPhotos } from '../db/photos.ts';
import { toPin } from '../db/pinRows.ts';
import {
  deletePin,
  findPin,
  insertPin,
  lockPin,
  updatePinContent,
  type PinRecord,
} from '../db/pins.ts';
import { photoNameIn } from '../lib/media.ts';
import { FieldRefusal, found, Refusal } from '../lib/refusal.ts';
import { awardBadges } from './badges.ts';
import { removeReleasedPhotos } from './photos.ts';

type PinEdit = Pick<Pin, 'category' | 'note' | 'photoUrls'>;

const toPhotoNames = (urls: string[]): string[] => [
  ...new Set(urls.map(photoNameIn)),
];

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
    photos: toPhotoNames(photoUrls),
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
  applyEdit: (before: Pin) => PinEdit,
): Promise<Pin> {
  const { db, media } = context;
  const pin = await db.transaction(async tx => {
    const before = toPin(await lockOwnPin(tx, userId, pinId), media);
    const edited = { ...before, ...applyEdit(before) };
    const photos = toPhotoNames(edited.photoUrls);
    if (photos.length > MAX_PIN_PHOTOS) {
      throw new FieldRefusal('', 'photoCount');
    }
    await attachPhotos(tx, userId, pinId, photos);
    await updatePinContent(tx, { ...edited, photos });
    return { ...edited, photoUrls: photos.map(media.urlOf) };
  });
  await removeReleasedPhotos(context);
  return pin;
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
