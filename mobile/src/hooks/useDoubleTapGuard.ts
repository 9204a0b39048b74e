import { useRef } from 'react';
import { useDevice } from './useDevice.ts';

const DOUBLE_TAP_MS = 800;

/** For toggles, where an unintended second tap would undo the first. All wrapped handlers share one interval. */
export function useDoubleTapGuard(): (handler: () => void) => () => void {
  const { system } = useDevice();
  const lastTapAtMs = useRef(-Infinity);
  return handler => () => {
    const nowMs = system.nowMs();
    if (Math.abs(nowMs - lastTapAtMs.current) >= DOUBLE_TAP_MS) {
      lastTapAtMs.current = nowMs;
      handler();
    }
  };
}
