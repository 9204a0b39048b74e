import {
  measureLine,
  sliceLine,
  type LatLng,
  type LineRange,
  type MeasuredLine,
} from '@evenway/core';
import { useMemo } from 'react';
import type { MapOverlay } from '../../ports/mapView.ts';
import { usePalette } from '../../styles/theme.ts';
import { createProgressOverlay } from '../map/progressOverlay.ts';

const CHUNK_LENGTH_M = 200;
const LINE_WIDTH = 7.5;

function useRangeOverlay(
  id: string,
  line: MeasuredLine,
  fromM: number,
  toM: number,
): MapOverlay {
  const { lineCovered } = usePalette();
  return useMemo(() => {
    const slices = toM > fromM ? [sliceLine(line, fromM, toM)] : [];
    return createProgressOverlay(id, slices, lineCovered, LINE_WIDTH);
  }, [id, line, fromM, toM, lineCovered]);
}

/**
 * Draws the `covered` range of a trail in grey. The range is split at multiples
 * of CHUNK_LENGTH_M, so a GPS fix sends the map at most one chunk.
 */
export function useCoveredOverlays(
  points: readonly LatLng[],
  covered: LineRange | null,
): MapOverlay[] {
  const line = useMemo(() => measureLine(points), [points]);
  const { fromM, toM } = covered ?? { fromM: 0, toM: 0 };
  const middleFromM = Math.min(
    toM,
    Math.ceil(fromM / CHUNK_LENGTH_M) * CHUNK_LENGTH_M,
  );
  const middleToM = Math.max(
    middleFromM,
    Math.floor(toM / CHUNK_LENGTH_M) * CHUNK_LENGTH_M,
  );
  return [
    useRangeOverlay('covered-start', line, fromM, middleFromM),
    useRangeOverlay('covered-middle', line, middleFromM, middleToM),
    useRangeOverlay('covered-end', line, middleToM, toM),
  ];
}
