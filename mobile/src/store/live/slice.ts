import {
  boundsOf,
  cornersOf,
  toBbox,
  type Bbox,
  type Bounds,
} from '@evenway/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** By whoever watches it. */
type Areas = Record<string, Bounds>;

const WORLD: Bbox = [180, 90, 180, 90];

export const liveSlice = createSlice({
  name: 'liveAreas',
  initialState: {} as Areas,
  reducers: {
    areaWatched(
      areas,
      { payload }: PayloadAction<{ watcher: string; bounds: Bounds }>,
    ) {
      areas[payload.watcher] = payload.bounds;
    },
    areaLeft(areas, { payload: watcher }: PayloadAction<string>) {
      delete areas[watcher];
    },
  },
});

export const { areaWatched, areaLeft } = liveSlice.actions;

export const selectWatchedBbox = createSelector(
  [liveSlice.selectSlice],
  (areas): Bbox | null => {
    const corners = Object.values(areas).flatMap(cornersOf);
    if (corners.length === 0) {
      return null;
    }
    return toBbox(boundsOf(corners)).map((degrees, side) =>
      Math.max(-WORLD[side], Math.min(WORLD[side], degrees)),
    ) as Bbox;
  },
);
