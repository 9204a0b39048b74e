import { MAX_PIN_ACCURACY_M, type Fix } from '@evenway/core';
import { useEffect, useState } from 'react';
import { selectFix } from '../store/position/slice.ts';
import { useDevice } from './useDevice.ts';
import { useAppSelector } from './useStore.ts';

interface PinPosition {
  /** Null until a recent fix within MAX_PIN_ACCURACY_M is available. */
  fix: Fix | null;
  updatePosition(): void;
}

const MAX_FIX_AGE_MS = 10_000;

/** Captures the position when the pin form opens, so that moving on while typing does not move the pin. */
export function usePinPosition(): PinPosition {
  const { system } = useDevice();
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

  return { fix: capturedFix, updatePosition: () => setCapturedFix(null) };
}
