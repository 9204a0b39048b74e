import { distanceM, type Fix, type LatLng } from '@evenway/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationAccess } from '../../ports/location.ts';

const ORIGIN_MOVES_AFTER_M = 100;

interface PositionState {
  access: LocationAccess | 'unknown';
  fix: Fix | null;
  /** Follows the fix in long strides, for whatever must not change every second. */
  origin: LatLng | null;
}

const initialState: PositionState = {
  access: 'unknown',
  fix: null,
  origin: null,
};

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    accessAnswered: (
      state,
      { payload: access }: PayloadAction<LocationAccess>,
    ) => ({ ...(access === 'denied' ? initialState : state), access }),
    fixReceived(state, { payload: fix }: PayloadAction<Fix>) {
      state.fix = fix;
      if (
        !state.origin ||
        distanceM(state.origin, fix) >= ORIGIN_MOVES_AFTER_M
      ) {
        state.origin = { lat: fix.lat, lng: fix.lng };
      }
    },
  },
  selectors: {
    selectLocationAccess: position => position.access,
    selectFix: position => position.fix,
    selectNearbyOrigin: position => position.origin,
  },
});

export const { accessAnswered, fixReceived } = positionSlice.actions;
export const { selectLocationAccess, selectFix, selectNearbyOrigin } =
  positionSlice.selectors;
