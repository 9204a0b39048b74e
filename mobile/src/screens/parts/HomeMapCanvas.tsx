import {
  decodeLine,
  fromPosition,
  type Place,
  type TrailSummary,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCanvas, type MapSurface } from '../../components/map/MapCanvas.tsx';
import {
  captionOverlay,
  landmarkOverlay,
  pinOverlay,
  positionOverlay,
} from '../../components/map/markerOverlays.ts';
import { trailOverlay } from '../../components/map/trailOverlay.ts';
import type { MapBrowsing } from '../../hooks/useMapBrowsing.ts';
import { useAppSelector } from '../../hooks/useStore.ts';
import type { ThingsInView } from '../../hooks/useThingsInView.ts';
import type { MapPress } from '../../ports/mapView.ts';
import { selectFix } from '../../store/position/slice.ts';
import { usePalette } from '../../styles/theme.ts';
import { useInView, useSurroundings } from '../../utils/surroundings.ts';

interface Props {
  surface: MapSurface;
  browsing: MapBrowsing;
  trails: TrailSummary[] | undefined;
  things: ThingsInView;
  place: Place | null;
  onOpenTrail(trailId: string): void;
  onSelectPin(pinId: string | null): void;
}

const CLUSTER_ZOOM_STEP = 2;

/** The only part of the Map screen that a GPS fix renders again. */
export function HomeMapCanvas({
  surface,
  browsing,
  trails,
  things,
  place,
  onOpenTrail,
  onSelectPin,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { nowMs } = useSurroundings();
  const inView = useInView();
  const fix = useAppSelector(state => (inView ? selectFix(state) : null));
  const landmarks = things.landmarksRead.data?.landmarks;

  const overlays = [
    useMemo(() => {
      const lines = (trails ?? []).map(({ id, source, outline }) => ({
        trailId: id,
        kind: source,
        parts: outline.map(decodeLine),
      }));
      return trailOverlay('trails', lines, palette);
    }, [trails, palette]),
    useMemo(
      () => landmarkOverlay(landmarks ?? [], palette),
      [landmarks, palette],
    ),
    useMemo(
      () =>
        captionOverlay(
          place ? [{ at: place, caption: place.name }] : [],
          palette,
        ),
      [place, palette],
    ),
    useMemo(() => positionOverlay(fix, palette), [fix, palette]),
    useMemo(
      () => pinOverlay(things.pins, nowMs(), palette),
      [things.pins, nowMs, palette],
    ),
  ];

  function handlePress(press: MapPress | null): void {
    const { trailId, pinId = null, cluster } = press?.feature.properties ?? {};
    onSelectPin(pinId);
    if (trailId) {
      onOpenTrail(trailId);
    } else if (cluster && press?.feature.geometry.type === 'Point') {
      browsing.zoomBy(
        CLUSTER_ZOOM_STEP,
        fromPosition(press.feature.geometry.coordinates),
      );
    }
  }

  return (
    <MapCanvas
      interactive
      surface={surface}
      camera={browsing.camera}
      label={t('map.label')}
      initialCamera={browsing.initialCamera}
      overlays={overlays}
      onRegionChange={browsing.onRegionChange}
      onPress={handlePress}
    />
  );
}
