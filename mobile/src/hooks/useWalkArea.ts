import { boundsOf, padBounds, type Bounds } from '@evenway/core';
import { selectNearbyOrigin } from '../store/position/slice.ts';
import { useAppSelector } from './useStore.ts';

const GRID_DEGREES = 0.005;
const AREA_RADIUS_M = 700;

function snapToGrid(degrees: number): number {
  return Math.round(degrees / GRID_DEGREES) * GRID_DEGREES;
}

/** The area around the walker. It snaps to a grid, so its reads change only every few hundred metres. */
export function useWalkArea(): Bounds | null {
  const origin = useAppSelector(selectNearbyOrigin);
  if (!origin) {
    return null;
  }
  const center = { lat: snapToGrid(origin.lat), lng: snapToGrid(origin.lng) };
  return padBounds(boundsOf([center]), AREA_RADIUS_M);
}
