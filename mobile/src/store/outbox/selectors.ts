import type { CallReply, Pin } from '@evenway/core';
import { createSelector } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../../offline/outboxEntry.ts';
import type { CallFailure } from '../../ports/backend.ts';
import type { ShownPin, UnsentPhoto } from '../../utils/unsent.ts';
import { selectOnline } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';

const selectEntries = (state: RootState): OutboxEntry[] => state.outbox.entries;

function entriesOf<Kind extends OutboxEntry['kind']>(
  kind: Kind,
): (state: RootState) => OutboxEntry<Kind>[] {
  return createSelector([selectEntries], entries =>
    entries.filter((entry): entry is OutboxEntry<Kind> => entry.kind === kind),
  );
}

export const selectPendingWalks = entriesOf('walk');
export const selectPendingTrails = entriesOf('trail');
export const selectPinEntries = entriesOf('pin');
export const selectPhotoEntries = entriesOf('photo');

export function selectUnsentCount(state: RootState): number {
  return selectEntries(state).filter(({ refusal }) => !refusal).length;
}

/** Set aside, each with the server's words in `refusal`. */
export const selectRefused = createSelector([selectEntries], entries =>
  entries.filter(
    (entry): entry is OutboxEntry & { refusal: CallFailure } =>
      entry.refusal !== null,
  ),
);

export const selectPendingPins = createSelector([selectPinEntries], entries =>
  entries.map(({ id, pin }): ShownPin => ({
    ...pin,
    id,
    photoUrls: [],
    status: 'open',
    resolveCount: 0,
    lastConfirmedAt: pin.createdAt,
    pending: true,
  })),
);

/** Lays the pending pins over fetched ones, so that a refetch cannot erase one. */
export const selectWithPendingPins = createSelector(
  [selectPendingPins, (_: RootState, fetched: Pin[] | undefined) => fetched],
  (pending, fetched = []): ShownPin[] => [
    ...pending,
    ...fetched.filter(pin => !pending.some(({ id }) => id === pin.id)),
  ],
);

export const selectUnsentPhotos = createSelector(
  [
    selectPhotoEntries,
    selectPinEntries,
    (state: RootState) => state.outbox.setbacks,
    selectOnline,
  ],
  (photos, pins, setbacks, online) =>
    photos.map(({ id, pinId, file, refusal }): UnsentPhoto => {
      const failure = refusal ?? setbacks[id];
      const canGo = online && !pins.some(pin => pin.id === pinId);
      const progress = canGo ? 'sending' : 'waiting';
      return {
        id,
        pinId,
        file,
        failure,
        status: failure ? 'failed' : progress,
      };
    }),
);

export const selectUnsentPhotosOf = createSelector(
  [selectUnsentPhotos, (_: RootState, pinId: string) => pinId],
  (photos, pinId) => photos.filter(photo => photo.pinId === pinId),
);

export function selectSentWalk(
  state: RootState,
  walkId: string,
): CallReply<'uploadWalk'> | undefined {
  return state.outbox.sentWalks[walkId];
}

export function selectSentTrail(
  state: RootState,
  trailId: string,
): CallReply<'createTrail'> | undefined {
  return state.outbox.sentTrails[trailId];
}
