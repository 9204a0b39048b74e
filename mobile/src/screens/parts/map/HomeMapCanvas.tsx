import {
  decodeLine,
  fromPosition,
  type Landmark,
  type TrailSummary,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  MapCanvas,
  type MapSurface,
} from '../../../components/map/MapCanvas.tsx';
import {
  captionOverlay,
  landmarkOverlay,
  pinOverlay,
  positionOverlay,
} from '../../../components/map/markerOverlays.ts';
import {
  buildHighlightOverlay,
  trailOverlay,
} from '../../../components/map/trailOverlay.ts';
import type { MapBrowsing } from '../../../hooks/useMapBrowsing.ts';
import { useRead } from '../../../hooks/useRead.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import type { ThingsInView } from '../../../hooks/useThingsInView.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import type { MapPress } from '../../../ports/mapView.ts';
import {
  selectFix,
  selectLocationAccess,
} from '../../../store/position/slice.ts';
import { usePalette } from '../../../styles/theme.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';

/** At most one id is set. */
export interface MarkerSelection {
  pinId?: string;
  landmarkId?: Landmark['id'];
}

interface Props {
  surface: MapSurface;
  browsing: MapBrowsing;
  trails: TrailSummary[] | undefined;
  selectedTrail: TrailSummary | undefined;
  things: ThingsInView;
  onOpenTrail(trailId: string): void;
  onSelectMarker(selection: MarkerSelection): void;
}

const CLUSTER_ZOOM_STEP = 2;

/** The only part of the Map screen that re-renders on every GPS fix. */
export function HomeMapCanvas({
  surface,
  browsing,
  trails,
  selectedTrail,
  things,
  onOpenTrail,
  onSelectMarker,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { nowMs } = useSurroundings();
  const fix = useVisibleSelector(selectFix);
  const landmarks = things.landmarksRead.data?.landmarks;
  const isLocationDenied = useAppSelector(selectLocationAccess) === 'denied';
  const cityHall = useRead('city', {}).data?.cityHall;
  const { place } = browsing;
  const selectedOutline = selectedTrail?.outline;

  const overlays = [
    useMemo(
      () =>
        buildHighlightOverlay(selectedOutline?.map(decodeLine) ?? [], palette),
      [selectedOutline, palette],
    ),
    useMemo(() => {
      const lines = (trails ?? []).map(({ id, source, outline }) => ({
        trailId: id,
        kind: source,
        parts: outline.map(decodeLine),
      }));
      return trailOverlay('trails', lines, palette);
    }, [trails, palette]),
    useMemo(
      () => ({ ...landmarkOverlay(landmarks ?? [], palette), pressable: true }),
      [landmarks, palette],
    ),
    useMemo(() => {
      const captions = [];
      if (place) {
        captions.push({ at: place, caption: place.name });
      }
      if (isLocationDenied && cityHall) {
        captions.push({ at: cityHall, caption: t('map.cityHall') });
      }
      return captionOverlay(captions, palette);
    }, [place, isLocationDenied, cityHall, t, palette]),
    useMemo(() => positionOverlay(fix, palette), [fix, palette]),
    useMemo(
      () => pinOverlay(things.pins, nowMs(), palette),
      [things.pins, nowMs, palette],
    ),
  ];

  function handlePress(press: MapPress | null): void {
    const { trailId, pinId, landmarkId, cluster } =
      press?.feature.properties ?? {};
    Keyboard.dismiss();
    onSelectMarker({ pinId, landmarkId });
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
