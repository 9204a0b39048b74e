import type { LatLng } from '@evenway/core';
import { useStore } from 'react-redux';
import { selectFix, selectNearbyOrigin } from '../store/position/slice.ts';
import type { RootState } from '../store/rootReducer.ts';
import { useAppSelector } from './useStore.ts';

/** The newest position at each render, though only a long move causes a render. */
export function useHere(): LatLng | null {
  const store = useStore<RootState>();
  return useAppSelector(selectNearbyOrigin) && selectFix(store.getState());
}
