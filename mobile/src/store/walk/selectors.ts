import {
  addPendingPins,
  type BadgeCode,
  type GuidanceView,
  type LatLng,
  type Pin,
  type PinMarker,
  type TrackTotals,
  type TrailDetail,
} from '@evenway/core';
import { createSelector } from '@reduxjs/toolkit';
import type { CallFailure } from '../../ports/backend.ts';
import type { DrawnTrack, Signal } from '../../utils/walkTypes.ts';
import { selectPendingPins } from '../outbox/selectors.ts';
import { selectInForeground } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';
import { selectMobilityProfile } from '../session/slice.ts';
import type { CurrentWalk, FinishedWalk, ShownAlert } from './slice.ts';

type Selector<Value> = (state: RootState) => Value;

export const selectWalk: Selector<CurrentWalk | null> = ({ walk }) =>
  walk.current;
export const selectFollowed: Selector<TrailDetail | null> = ({ walk }) =>
  walk.followed;
export const selectTotals: Selector<TrackTotals> = ({ walk }) => walk.totals;
export const selectTrack: Selector<DrawnTrack> = ({ walk }) => walk.track;
export const selectWalkedLines: Selector<LatLng[][]> = ({ walk }) => walk.lines;
export const selectGuidance: Selector<GuidanceView | null> = ({ walk }) =>
  walk.guidance;
export const selectSignal: Selector<Signal> = ({ walk }) => walk.signal;
export const selectOnlyWhileOpen: Selector<boolean> = ({ walk }) =>
  walk.onlyWhileOpen;
export const selectAlerts: Selector<ShownAlert[]> = ({ walk }) => walk.alerts;
export const selectDroppedPins: Selector<PinMarker[]> = ({ walk }) =>
  walk.droppedPins;

export function selectIsWalking(state: RootState): boolean {
  return selectWalk(state)?.status === 'walking';
}

/** False while the guidance is frozen at the last accurate fix. */
export function selectIsGuidanceLive(state: RootState): boolean {
  return (
    selectIsWalking(state) && ['good', 'tooFast'].includes(selectSignal(state))
  );
}

export function selectIsUnderWay(state: RootState): boolean {
  return selectIsWalking(state) || selectWalk(state)?.status === 'paused';
}

/** Someone is looking at the app, or relying on it from a pocket. */
export function selectInUse(state: RootState): boolean {
  return selectInForeground(state) || selectIsUnderWay(state);
}

export function elapsedMsAt(walk: CurrentWalk, nowMs: number): number {
  const runningMs = walk.status === 'walking' ? nowMs - walk.changedAtMs : 0;
  return walk.elapsedMs + Math.max(0, runningMs);
}

export const selectFollowedWithPendingPins = createSelector(
  [selectFollowed, selectPendingPins, selectMobilityProfile],
  (followed, pendingPins, profile) =>
    followed && addPendingPins(followed, pendingPins, profile ?? 'general'),
);

/** A pin that was resolved or deleted meanwhile is no longer asked about. */
export const selectQuestions = createSelector(
  [selectFollowed, ({ walk }: RootState) => walk.questionPinIds],
  (followed, pinIds): Pin[] =>
    pinIds.flatMap(id => followed?.pins.find(pin => pin.id === id) ?? []),
);

export function selectAskedPin(state: RootState): Pin | undefined {
  return selectQuestions(state).find(({ id }) => id === state.walk.askedPinId);
}

export interface WalkSummary extends FinishedWalk {
  /** Until then the figures are the phone's, and badges, sharing and reviews have to wait. */
  synced: boolean;
  newBadges: BadgeCode[];
  refused: { id: string; failure: CallFailure } | null;
}

export const selectSummary = createSelector(
  [({ walk }: RootState) => walk.finished, ({ outbox }: RootState) => outbox],
  (finished, { entries, sentWalks, sentTrails }): WalkSummary | null => {
    if (!finished) {
      return null;
    }
    const { walkId, kind, trailId } = finished;
    const sentWalk = sentWalks[walkId];
    const sentTrail =
      kind === 'record' && trailId ? sentTrails[trailId] : undefined;
    const unsent = entries.find(({ id }) => id === walkId || id === trailId);
    const { distanceM, durationS } = sentWalk?.walk ?? finished;
    return {
      ...finished,
      distanceM,
      durationS,
      synced: sentWalk !== undefined && !unsent,
      newBadges: [sentWalk, sentTrail].flatMap(sent => sent?.newBadges ?? []),
      refused: unsent?.refusal
        ? { id: unsent.id, failure: unsent.refusal }
        : null,
    };
  },
);
