import { MAX_PIN_ACCURACY_M, type Fix } from '@evenway/core';
import { useEffect, useState } from 'react';
import { selectFix } from '../store/position/slice.ts';
import type { RootState } from '../store/rootReducer.ts';
import { selectGuidance, selectWalk } from '../store/walk/selectors.ts';
import type { Draft } from '../utils/draft.ts';
import { useDevice } from './useDevice.ts';
import { useAppSelector } from './useStore.ts';

export interface PinPosition {
  /** Null until a recent fix within MAX_PIN_ACCURACY_M is available. */
  fix: Fix | null;
  trailId: string | null;
  /** The position is the draft's, so the user may be elsewhere by now. */
  isRestored: boolean;
  updatePosition(): void;
}

const MAX_FIX_AGE_MS = 10_000;

/** A pin dropped on the way to a trail, before its line is reached, does not belong to it. */
function selectPinTrailId(state: RootState): string | null {
  const hasReachedTrail = selectGuidance(state)?.phase !== 'approaching';
  return hasReachedTrail ? (selectWalk(state)?.trailId ?? null) : null;
}

/** Captures the position when the pin form opens, so that moving on while typing does not move the pin. */
export function usePinPosition({
  restored,
  update: updateDraft,
}: Draft): PinPosition {
  const { system } = useDevice();
  const trailId = useAppSelector(selectPinTrailId);
  const restoredPosition = restored?.position;
  const [capturedFix, setCapturedFix] = useState<Fix | null>(null);
  const latestFix = useAppSelector(state =>
    capturedFix ? null : selectFix(state),
  );
  // Only the fix present at mount is judged by its age: GPS time may differ from the system clock.
  const [staleFix] = useState(() =>
    latestFix && system.nowMs() - latestFix.timeMs > MAX_FIX_AGE_MS
      ? latestFix
      : null,
  );

  useEffect(() => {
    if (
      latestFix &&
      latestFix !== staleFix &&
      latestFix.accuracyM <= MAX_PIN_ACCURACY_M
    ) {
      setCapturedFix(latestFix);
    }
  }, [latestFix, staleFix]);

  useEffect(() => {
    if (capturedFix && !restoredPosition) {
      updateDraft({ position: { fix: capturedFix, trailId } });
    }
  }, [updateDraft, restoredPosition, capturedFix, trailId]);

  return {
    ...(restoredPosition ?? { fix: capturedFix, trailId }),
    isRestored: Boolean(restoredPosition),
    updatePosition: () => setCapturedFix(null),
  };
}
