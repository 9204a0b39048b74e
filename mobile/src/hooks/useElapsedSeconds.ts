import { useEffect, useReducer } from 'react';
import { elapsedMsAt } from '../store/walk/selectors.ts';
import type { CurrentWalk } from '../store/walk/slice.ts';
import { useDevice } from './useDevice.ts';
import { useIsVisible } from './useVisibleSelector.ts';

/** Derived from timestamps. The interval only triggers a render, so missed ticks lose no time. */
export function useElapsedSeconds(walk: CurrentWalk): number {
  const { system } = useDevice();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const isRunning = useIsVisible() && walk.status === 'walking';
  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(forceRender, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);
  return elapsedMsAt(walk, system.nowMs()) / 1000;
}
