import type { TrailSummary } from '@evenway/core';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SavedRecord } from '../../offline/trailCopies.ts';
import type { SavedTrail } from '../../utils/savedTrail.ts';

type Change = Partial<SavedTrail> & { trailId: string };

export function figuresOf(
  record: SavedRecord,
): Pick<SavedTrail, 'summary' | 'keptAtMs' | 'bytes'> {
  const { summary, keptAtMs, detailBytes, map } = record;
  return { summary, keptAtMs, bytes: detailBytes + (map?.bytes ?? 0) };
}

function find(trails: SavedTrail[], trailId: string): SavedTrail | undefined {
  return trails.find(({ summary }) => summary.id === trailId);
}

/** The payload is the id of a trail that the user removed from the phone. */
export const removalQueued = createAction<string>('savedTrails/removalQueued');

export const savedTrailsSlice = createSlice({
  name: 'savedTrails',
  initialState: [] as SavedTrail[],
  reducers: {
    copiesLoaded: (_, { payload }: PayloadAction<SavedRecord[]>) =>
      payload.map((record): SavedTrail => ({
        ...figuresOf(record),
        status: record.map ? 'saved' : 'waiting',
        share: 0,
      })),
    starsListed: (trails, { payload }: PayloadAction<TrailSummary[]>) =>
      payload.map((summary): SavedTrail => ({
        status: 'waiting',
        share: 0,
        bytes: 0,
        keptAtMs: null,
        ...find(trails, summary.id),
        summary,
      })),
    copyChanged(trails, { payload }: PayloadAction<Change>) {
      const { trailId, ...change } = payload;
      Object.assign(find(trails, trailId) ?? {}, change);
    },
    savingRetried(trails, { payload: trailId }: PayloadAction<string>) {
      const trail = find(trails, trailId);
      if (trail?.status === 'failed') {
        trail.status = 'waiting';
      }
    },
  },
  selectors: {
    selectSavedTrails: trails => trails,
    selectSavedTrail: find,
    selectIsSaved: (trails, trailId: string) =>
      find(trails, trailId) !== undefined,
  },
});

export const { copiesLoaded, starsListed, copyChanged, savingRetried } =
  savedTrailsSlice.actions;
export const { selectSavedTrails, selectSavedTrail, selectIsSaved } =
  savedTrailsSlice.selectors;
