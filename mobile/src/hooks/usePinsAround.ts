import {
  boundsOf,
  MAX_PIN_ACCURACY_M,
  padBounds,
  toBbox,
  type LatLng,
  type PinMarker,
} from '@evenway/core';
import { useMemo } from 'react';
import { selectPendingPins } from '../store/outbox/selectors.ts';
import { selectDroppedPins } from '../store/walk/selectors.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

/** The open pins that may lie on `lines`: fetched, pending or dropped during this walk. A pin may appear twice. */
export function usePinsAround(lines: LatLng[][] | undefined): PinMarker[] {
  const input = useMemo(() => {
    const points = lines?.flat() ?? [];
    return points.length > 0
      ? { bbox: toBbox(padBounds(boundsOf(points), MAX_PIN_ACCURACY_M)) }
      : null;
  }, [lines]);
  const fetchedPins = useRead('pinsInView', input).data?.pins;
  const pendingPins = useAppSelector(selectPendingPins);
  const droppedPins = useAppSelector(selectDroppedPins);
  return useMemo(
    () => [...droppedPins, ...pendingPins, ...(fetchedPins ?? [])],
    [droppedPins, pendingPins, fetchedPins],
  );
}
