import {
  combineSlices,
  createAction,
  isAnyOf,
  type Reducer,
} from '@reduxjs/toolkit';
import { reads } from './calls/reads.ts';
import { liveSlice } from './live/slice.ts';
import { noticesSlice } from './notices/slice.ts';
import { outboxSlice } from './outbox/slice.ts';
import { phoneSlice } from './phone/slice.ts';
import { positionSlice } from './position/slice.ts';
import { preferencesSlice } from './preferences/slice.ts';
import { savedTrailsSlice } from './savedTrails/slice.ts';
import { sessionSlice, signedOut } from './session/slice.ts';
import { walkSlice } from './walk/slice.ts';

const slices = combineSlices(
  reads,
  liveSlice,
  noticesSlice,
  outboxSlice,
  phoneSlice,
  positionSlice,
  preferencesSlice,
  savedTrailsSlice,
  sessionSlice,
  walkSlice,
);

export type RootState = ReturnType<typeof slices>;

export const sagasCrashed = createAction('root/sagasCrashed');

const isReset = isAnyOf(signedOut, sagasCrashed);

/** A reset clears every slice but those named here, so nothing passes to the next user. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  slices(
    state && isReset(action)
      ? {
          phone: state.phone,
          preferences: state.preferences,
          reads: state.reads,
        }
      : state,
    action,
  );
