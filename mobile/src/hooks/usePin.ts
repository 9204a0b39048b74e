import type { CallReply } from '@evenway/core';
import { useState } from 'react';
import { isDenied } from '../offline/failures.ts';
import { selectListedPin } from '../store/calls/listedPins.ts';
import {
  selectPendingPins,
  selectUnsentPhotosOf,
} from '../store/outbox/selectors.ts';
import type { Read } from '../utils/read.ts';
import type { ShownPin, UnsentPhoto } from '../utils/unsent.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

interface PinState {
  /** From the outbox while the pin is pending, otherwise the newest copy that the phone has. */
  pin: ShownPin | undefined;
  /** Without a connection, `keptAtMs` is the age of `pin`, even if `data` is undefined. */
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
  const listed = useAppSelector(state => selectListedPin(state, pinId));
  // Covers the interval between the upload and the first read, so that an open form stays mounted.
  const [initialPendingPin] = useState(pendingPin);

  function chooseCopy(): { pin?: ShownPin; keptAtMs?: number } {
    const { data, failure, keptAtMs } = read;
    if (pendingPin || (failure && isDenied(failure))) {
      return { pin: pendingPin };
    }
    const readAtMs = data ? (keptAtMs ?? Infinity) : 0;
    if (listed && listed.fetchedAtMs > readAtMs) {
      const isLoading = !data && !failure;
      return {
        pin: listed.pin,
        keptAtMs: isLoading ? undefined : listed.fetchedAtMs,
      };
    }
    return { pin: data?.pin ?? initialPendingPin, keptAtMs };
  }

  const { pin, keptAtMs } = chooseCopy();
  const photoUris = [
    ...(pin?.photoUrls ?? []),
    ...unsentPhotos.map(({ file }) => file.uri),
  ];
  return { pin, read: { ...read, keptAtMs }, unsentPhotos, photoUris };
}
