import {
  boundsOf,
  distanceM,
  fromPosition,
  type LatLng,
  type WayToLine,
} from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MapCanvas,
  type MapSurface,
} from '../../../components/map/MapCanvas.tsx';
import type { Camera } from '../../../components/map/useCamera.ts';
import { useRead } from '../../../hooks/useRead.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import { useWalkOverlays } from '../../../hooks/useWalkOverlays.ts';
import type {
  CameraTarget,
  EdgePadding,
  MapPress,
} from '../../../ports/mapView.ts';
import { selectFix } from '../../../store/position/slice.ts';
import {
  selectFollowed,
  selectGuidance,
} from '../../../store/walk/selectors.ts';

interface Props {
  surface: MapSurface;
  camera: Camera;
  /** Null while the user has panned away from their position. */
  trackingZoom: number | null;
  padding: EdgePadding;
  onPan(): void;
}

export const DEFAULT_WALK_ZOOM = 16.5;
const CLUSTER_ZOOM_STEP = 2;
const RECENTER_DISTANCE_M = 10;
const FIT_TRAIL_BEYOND_M = 80;

function getCameraTarget(
  position: LatLng,
  wayToLine: WayToLine | null | undefined,
  zoom: number,
  padding: EdgePadding,
): CameraTarget {
  const isFarFromTrail = wayToLine && wayToLine.distanceM > FIT_TRAIL_BEYOND_M;
  if (isFarFromTrail && zoom === DEFAULT_WALK_ZOOM) {
    return { bounds: boundsOf([position, wayToLine.point]), padding };
  }
  return { center: position, zoom };
}

export function WalkMap({
  surface,
  camera,
  trackingZoom,
  padding,
  onPan,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlays = useWalkOverlays();
  const fix = useVisibleSelector(selectFix);
  const wayToLine = useVisibleSelector(
    state => selectGuidance(state)?.wayToLine,
  );
  const trailStart = useAppSelector(selectFollowed)?.trail.path.coordinates[0];
  const cityHall = useRead('city', {}).data?.cityHall;
  const lastMove = useRef<{ position: LatLng; zoom: number }>(null);

  useEffect(() => {
    if (!fix || trackingZoom === null) {
      lastMove.current = null;
      return;
    }
    if (
      lastMove.current?.zoom !== trackingZoom ||
      distanceM(lastMove.current.position, fix) > RECENTER_DISTANCE_M
    ) {
      lastMove.current = { position: fix, zoom: trackingZoom };
      camera.moveTo(getCameraTarget(fix, wayToLine, trackingZoom, padding));
    }
  }, [camera, fix, wayToLine, trackingZoom, padding]);

  function handlePress(press: MapPress | null): void {
    const { pinId, landmarkId, cluster } = press?.feature.properties ?? {};
    if (pinId) {
      navigation.navigate('PinDetail', { pinId });
    } else if (landmarkId) {
      navigation.navigate('WalkList');
    } else if (cluster && press?.feature.geometry.type === 'Point') {
      onPan();
      camera.zoomBy(
        CLUSTER_ZOOM_STEP,
        fromPosition(press.feature.geometry.coordinates),
      );
    }
  }

  return (
    <MapCanvas
      interactive
      surface={surface}
      camera={camera}
      label={t('walk.mapLabel')}
      initialCamera={{
        center: fix ?? (trailStart && fromPosition(trailStart)) ?? cityHall,
        zoom: DEFAULT_WALK_ZOOM,
      }}
      overlays={overlays}
      onRegionChange={({ byGesture }) => byGesture && onPan()}
      onPress={handlePress}
    />
  );
}
