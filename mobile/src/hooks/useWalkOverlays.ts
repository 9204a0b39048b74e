import { fromLineString, splitAtGaps, type Pin } from '@evenway/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { endsOverlay } from '../components/map/endsOverlay.ts';
import {
  landmarkOverlay,
  pinOverlay,
  positionOverlay,
} from '../components/map/markerOverlays.ts';
import { createProgressOverlay } from '../components/map/progressOverlay.ts';
import { trailOverlay } from '../components/map/trailOverlay.ts';
import { useCoveredOverlays } from '../components/walk/useCoveredOverlays.ts';
import type { MapOverlay } from '../ports/mapView.ts';
import { selectFix } from '../store/position/slice.ts';
import { selectWalkArea } from '../store/walk/nearbyPins.ts';
import {
  selectFollowed,
  selectGuidance,
  selectTrack,
} from '../store/walk/selectors.ts';
import { usePalette } from '../styles/theme.ts';
import { useSurroundings } from '../utils/surroundings.ts';
import type { DrawnTrack } from '../utils/walkTypes.ts';
import { useAppSelector } from './useStore.ts';
import { useThingsInView } from './useThingsInView.ts';
import { useVisibleSelector } from './useVisibleSelector.ts';

function useTrackOverlay(part: keyof DrawnTrack): MapOverlay {
  const palette = usePalette();
  const lines = useVisibleSelector(state => selectTrack(state)[part]);
  const isFollowing = useAppSelector(selectFollowed) !== null;
  const color = isFollowing ? palette.lineCovered : palette.lineActive;
  const width = isFollowing ? 2 : 6;
  return useMemo(
    () => createProgressOverlay(`track-${part}`, lines, color, width),
    [part, lines, color, width],
  );
}

function mergePins(...pinLists: Pin[][]): Pin[] {
  return [...new Map(pinLists.flat().map(pin => [pin.id, pin])).values()];
}

/** Each overlay is memoised separately, so a GPS fix sends the map only the ones it changed. */
export function useWalkOverlays(): MapOverlay[] {
  const { t } = useTranslation();
  const palette = usePalette();
  const { nowMs } = useSurroundings();
  const followed = useAppSelector(selectFollowed);
  const covered = useVisibleSelector(state => selectGuidance(state)?.covered);
  const isReversed = useAppSelector(state => selectGuidance(state)?.reversed);
  const fix = useVisibleSelector(selectFix);
  const area = useAppSelector(selectWalkArea);
  const { pins: areaPins, landmarksRead } = useThingsInView(area);

  const isFollowing = followed !== null;
  const path = followed?.trail.path;
  const gaps = followed?.trail.gaps;
  const trailPins = followed?.pins;
  const landmarks = followed?.landmarks ?? landmarksRead.data?.landmarks;
  const points = useMemo(() => (path ? fromLineString(path) : []), [path]);

  return [
    useTrackOverlay('earlier'),
    useTrackOverlay('recent'),
    useMemo(() => {
      const parts = splitAtGaps(points, gaps ?? []);
      return trailOverlay('trail', [{ kind: 'active', parts }], palette);
    }, [points, gaps, palette]),
    ...useCoveredOverlays(points, covered ?? null),
    useMemo(
      () =>
        endsOverlay(t, isReversed ? [...points].reverse() : points, palette),
      [t, points, isReversed, palette],
    ),
    useMemo(
      () => landmarkOverlay(landmarks ?? [], palette, isFollowing),
      [landmarks, palette, isFollowing],
    ),
    useMemo(
      () => pinOverlay(mergePins(trailPins ?? [], areaPins), nowMs(), palette),
      [trailPins, areaPins, nowMs, palette],
    ),
    useMemo(() => positionOverlay(fix, palette), [fix, palette]),
  ];
}
