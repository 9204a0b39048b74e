import { addPendingPins, type TrailDetail } from '@evenway/core';
import { useMemo } from 'react';
import { selectPendingPins } from '../store/outbox/selectors.ts';
import { selectMobilityProfile } from '../store/session/slice.ts';
import type { Read } from '../utils/read.ts';
import { useRead } from './useRead.ts';
import { useAppSelector } from './useStore.ts';

/** The trail read, including the user's pins that are still in the outbox. */
export function useTrailDetail(trailId: string): Read<TrailDetail> {
  const read = useRead('trail', { trailId });
  const pendingPins = useAppSelector(selectPendingPins);
  const profile = useAppSelector(selectMobilityProfile);
  const data = useMemo(
    () =>
      read.data && profile
        ? addPendingPins(read.data, pendingPins, profile)
        : read.data,
    [read.data, pendingPins, profile],
  );
  return { ...read, data };
}
