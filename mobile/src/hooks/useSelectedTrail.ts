import {
  boundsOf,
  decodeLine,
  padBounds,
  type TrailSummary,
} from '@evenway/core';
import { useCallback, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Camera } from '../components/map/useCamera.ts';
import { useHomeLayout } from '../components/map/useHomeLayout.ts';
import { TARGET_SIZE } from '../styles/theme.ts';

interface TrailSelection {
  selectedTrail: TrailSummary | undefined;
  selectTrail(trail: TrailSummary): void;
}

/** Keeps a fitted line clear of the search field and the map buttons. */
const CONTROL_PADDING = { top: 56, right: 56, bottom: 88, left: 8 };
/** Limits the zoom level for a short trail. */
const TRAIL_MARGIN_M = 80;

/**
 * Tracks the trail whose card is in front. `selectTrail` also fits the camera
 * to it. The selection returns to `trails[0]` when `resetKey` changes.
 */
export function useSelectedTrail(
  trails: TrailSummary[] | undefined,
  camera: Camera,
  resetKey: string | null,
): TrailSelection {
  const { top: topInset } = useSafeAreaInsets();
  const filtersHeight = useHomeLayout() === 'overlay' ? TARGET_SIZE : 0;
  const topPadding = topInset + CONTROL_PADDING.top + filtersHeight;
  const [trailId, setTrailId] = useState<string>();
  useEffect(() => setTrailId(undefined), [resetKey]);

  const selectTrail = useCallback(
    ({ id, outline }: TrailSummary) => {
      setTrailId(id);
      camera.moveTo({
        bounds: padBounds(
          boundsOf(outline.flatMap(decodeLine)),
          TRAIL_MARGIN_M,
        ),
        padding: { ...CONTROL_PADDING, top: topPadding },
      });
    },
    [camera, topPadding],
  );
  return {
    selectedTrail: trails?.find(({ id }) => id === trailId) ?? trails?.[0],
    selectTrail,
  };
}
