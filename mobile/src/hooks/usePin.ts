import type { CallReply } from '@evenway/core';
import { useState } from 'react';
import {
  selectPendingPins,
  selectUnsentPhotosOf,
} from '../store/outbox/selectors.ts';
import type { Read } from '../utils/read.ts';
import type { ShownPin, UnsentPhoto } from '../utils/unsent.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

interface PinState {
  /** From the outbox while the pin is pending, otherwise from `read`. */
  pin: ShownPin | undefined;
  read: Read<CallReply<'pin'>>;
  unsentPhotos: UnsentPhoto[];
  /** Uploaded photos, then those still in the outbox. */
  photoUris: string[];
}

export function usePin(pinId: string): PinState {
  const pendingPin = useAppSelector(state =>
    selectPendingPins(state).find(({ id }) => id === pinId),
  );
  const unsentPhotos = useAppSelector(state =>
    selectUnsentPhotosOf(state, pinId),
  );
  const read = useRead('pin', pendingPin ? null : { pinId });
  // Covers the interval between the upload and the first read, so that an open form stays mounted.
  const [initialPendingPin] = useState(pendingPin);
  const isAwaitingRead = !read.data && read.failure?.kind !== 'refused';
  const pin =
    pendingPin ?? (isAwaitingRead ? initialPendingPin : read.data?.pin);
  const photoUris = [
    ...(pin?.photoUrls ?? []),
    ...unsentPhotos.map(({ file }) => file.uri),
  ];
  return { pin, read, unsentPhotos, photoUris };
}
