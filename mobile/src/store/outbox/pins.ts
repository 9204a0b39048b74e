import type { Fix, PinCategory } from '@evenway/core';
import type { OutboxItem } from '../../offline/outboxEntry.ts';
import type { CallResult } from '../../ports/backend.ts';
import type { LocalFile } from '../../ports/files.ts';
import { callServer } from '../calls/callServer.ts';
import type { AppThunk, Services } from '../services.ts';
import { enqueue, keepEntries, removeEntries } from './queue.ts';
import { selectPhotoEntries, selectPinEntries } from './selectors.ts';

interface PinContent {
  category: PinCategory;
  note: string;
  /** Newly picked. The outbox discards each file once it is sent. */
  photos: LocalFile[];
}

const DONE = { ok: true, reply: undefined } as const;

function photoItems(
  { device }: Services,
  pinId: string,
  photos: LocalFile[],
): OutboxItem[] {
  return photos.map(file => ({
    kind: 'photo',
    id: device.system.newUuid(),
    pinId,
    file,
  }));
}

/** Queues a pin and its photos, and resolves with the pin's id once they are stored. */
export function dropPin({
  fix: { lat, lng, accuracyM },
  trailId,
  category,
  note,
  photos,
}: PinContent & {
  fix: Omit<Fix, 'timeMs'>;
  trailId: string | null;
}): AppThunk<Promise<string>> {
  return async (dispatch, _getState, services) => {
    const { system } = services.device;
    const id = system.newUuid();
    const createdAt = new Date(system.nowMs()).toISOString();
    const pin = { lat, lng, accuracyM, trailId, category, note, createdAt };
    await dispatch(
      enqueue([
        { kind: 'pin', id, pin, edited: false },
        ...photoItems(services, id, photos),
      ]),
    );
    return id;
  };
}

/** A pending pin is changed in the outbox; one that was sent needs a connection. */
export function editPin({
  pinId,
  category,
  note,
  photoUrls,
  photos = [],
}: Partial<PinContent> & {
  pinId: string;
  /** The uploaded photos to keep. Left out, all stay. */
  photoUrls?: string[];
}): AppThunk<Promise<CallResult<unknown>>> {
  return async (dispatch, getState, services) => {
    const entry = selectPinEntries(getState()).find(({ id }) => id === pinId);
    if (entry) {
      const pin = {
        ...entry.pin,
        category: category ?? entry.pin.category,
        note: note ?? entry.pin.note,
      };
      await dispatch(
        keepEntries([{ ...entry, pin, edited: true, refusal: null }]),
      );
    } else {
      const result = await dispatch(
        callServer('updatePin', { pinId, category, note, photoUrls }),
      );
      if (!result.ok) {
        return result;
      }
    }
    await dispatch(enqueue(photoItems(services, pinId, photos)));
    return DONE;
  };
}

export function removePin(
  pinId: string,
): AppThunk<Promise<CallResult<unknown>>> {
  return async (dispatch, getState) => {
    const isPending = selectPinEntries(getState()).some(
      ({ id }) => id === pinId,
    );
    if (!isPending) {
      const result = await dispatch(callServer('deletePin', { pinId }));
      if (!result.ok) {
        return result;
      }
    }
    // Photos are removed first: they would upload once the pin's entry is gone.
    const photos = selectPhotoEntries(getState());
    await dispatch(
      removeEntries(photos.filter(photo => photo.pinId === pinId)),
    );
    if (isPending) {
      await dispatch(enqueue([{ kind: 'pinRemoval', id: pinId }]));
    }
    return DONE;
  };
}
