import type { Pin } from '@evenway/core';
import { createSelector } from '@reduxjs/toolkit';
import type { OutboxEntry } from '../../offline/outboxEntry.ts';
import type { CallFailure } from '../../ports/backend.ts';
import { prependPending } from '../../utils/prependPending.ts';
import type { ShownPin, UnsentPhoto } from '../../utils/unsent.ts';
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
  entries.map(({ id, pin, refusal }): ShownPin => ({
    ...pin,
    id,
    photoUrls: [],
    status: 'open',
    resolveCount: 0,
    lastConfirmedAt: pin.createdAt,
    pending: true,
    refused: refusal !== null,
  })),
);

/** Lays the pending pins over fetched ones, so that a refetch cannot erase one. */
export const selectWithPendingPins = createSelector(
  [selectPendingPins, (_: RootState, fetched: Pin[] | undefined) => fetched],
  (pending, fetched = []): ShownPin[] => prependPending(pending, fetched),
);

export const selectUnsentPhotos = createSelector(
  [selectPhotoEntries, (state: RootState) => state.outbox.setbacks],
  (photos, setbacks) =>
    photos.map(({ id, pinId, file, refusal }): UnsentPhoto => ({
      id,
      pinId,
      file,
      failure: refusal ?? setbacks[id],
    })),
);

export const selectUnsentPhotosOf = createSelector(
  [selectUnsentPhotos, (_: RootState, pinId: string) => pinId],
  (photos, pinId) => photos.filter(photo => photo.pinId === pinId),
);
