import type { Bounds } from '@evenway/core';
import { useEffect, useId } from 'react';
import { areaLeft, areaWatched } from '../store/live/slice.ts';
import { useAppDispatch } from './useStore.ts';

/** While mounted, changes to pins inside the bounds refresh the reads that show them. */
export function useLiveArea(bounds: Bounds | null): void {
  const dispatch = useAppDispatch();
  const watcher = useId();
  const watching = bounds !== null;
  const { west = 0, south = 0, east = 0, north = 0 } = bounds ?? {};
  useEffect(() => {
    if (!watching) {
      return;
    }
    dispatch(areaWatched({ watcher, bounds: { west, south, east, north } }));
    return () => {
      dispatch(areaLeft(watcher));
    };
  }, [dispatch, watcher, watching, west, south, east, north]);
}
