import {
  boundsOf,
  distanceM,
  MAX_FIX_ACCURACY_M,
  padBounds,
  toBbox,
  type Bounds,
  type CallReply,
  type Pin,
} from '@evenway/core';
import { createSelector } from '@reduxjs/toolkit';
import { call, put, race, select, take, takeEvery } from 'typed-redux-saga';
import { reads } from '../calls/reads.ts';
import { subscribeToRead } from '../calls/refresh.ts';
import { runThunk, waitUntil, type Saga } from '../effects.ts';
import { areaLeft, areaWatched } from '../live/slice.ts';
import { entriesKept } from '../outbox/slice.ts';
import { fixReceived, selectNearbyOrigin } from '../position/slice.ts';
import type { RootState } from '../rootReducer.ts';
import {
  selectFollowed,
  selectGuidance,
  selectIsWalking,
} from './selectors.ts';
import { alertsRaised } from './slice.ts';

const WATCHER = 'nearbyPins';
const GRID_DEGREES = 0.005;
const AREA_RADIUS_M = 700;
const ALERT_RADIUS_M = 35;

function createGridSelector(axis: 'lat' | 'lng') {
  return (state: RootState): number | null => {
    const origin = selectNearbyOrigin(state);
    return origin && Math.round(origin[axis] / GRID_DEGREES) * GRID_DEGREES;
  };
}

/** The area around the walker. It snaps to a grid, so it changes only every few hundred metres. */
export const selectWalkArea = createSelector(
  [createGridSelector('lat'), createGridSelector('lng')],
  (lat, lng): Bounds | null =>
    lat === null || lng === null
      ? null
      : padBounds(boundsOf([{ lat, lng }]), AREA_RADIUS_M),
);

/** True while recording, approaching the trail or off route, where guidance announces no hazards. */
function selectIsUnguided(state: RootState): boolean {
  const guidance = selectGuidance(state);
  return selectIsWalking(state) && (!guidance || guidance.wayToLine !== null);
}

function* warnWithinArea(bounds: Bounds, knownPinIds: Set<string>): Saga {
  const request = {
    name: 'pinsInView',
    input: { bbox: toBbox(bounds) },
  } as const;
  const selectRead = reads.endpoints.single.select(request);
  const unsubscribe = yield* runThunk(subscribeToRead(request));
  try {
    yield* put(areaWatched({ watcher: WATCHER, bounds }));
    while (true) {
      const { payload: fix } = yield* take(fixReceived);
      if (
        fix.accuracyM > MAX_FIX_ACCURACY_M ||
        !(yield* select(selectIsUnguided))
      ) {
        continue;
      }
      const reply = (yield* select(selectRead)).data?.reply as
        CallReply<'pinsInView'> | undefined;
      const trailPins = (yield* select(selectFollowed))?.pins ?? [];
      const isDue = (pin: Pin): boolean =>
        distanceM(fix, pin) <= ALERT_RADIUS_M &&
        !knownPinIds.has(pin.id) &&
        !trailPins.some(({ id }) => id === pin.id);
      const pin = reply?.pins.find(isDue);
      if (pin) {
        knownPinIds.add(pin.id);
        yield* put(alertsRaised([{ kind: 'nearbyPin', pin }]));
      }
    }
  } finally {
    unsubscribe();
    yield* put(areaLeft(WATCHER));
  }
}

/** Announces each open pin that is not on the followed trail, once per walk. */
export function* warnOfNearbyPins(): Saga {
  const knownPinIds = new Set<string>();
  // The user's own new pins pass through the outbox, and are not announced back.
  yield* takeEvery(entriesKept, ({ payload: entries }) =>
    entries.forEach(({ id }) => knownPinIds.add(id)),
  );
  while (true) {
    const bounds = yield* waitUntil(selectWalkArea);
    yield* race([
      call(warnWithinArea, bounds, knownPinIds),
      call(() => waitUntil(state => selectWalkArea(state) !== bounds)),
    ]);
  }
}
