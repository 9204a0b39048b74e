import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.tsx';
import { MapControls } from '../components/map/MapControls.tsx';
import { MapCredit } from '../components/map/MapCredit.tsx';
import { clampZoom, useCamera } from '../components/map/useCamera.ts';
import { useMapRoom } from '../components/map/useMapRoom.ts';
import { CompactWalkLayout } from '../components/walk/CompactWalkLayout.tsx';
import { OverlayWalkLayout } from '../components/walk/OverlayWalkLayout.tsx';
import { WalkButton } from '../components/walk/WalkButton.tsx';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { useVisibleSelector } from '../hooks/useVisibleSelector.ts';
import {
  selectAskedPin,
  selectIsGuidanceLive,
  selectWalk,
} from '../store/walk/selectors.ts';
import { questionPutOff } from '../store/walk/slice.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { PinQuestion } from './parts/pins/PinQuestion.tsx';
import { WalkBanner } from './parts/walk/WalkBanner.tsx';
import { WalkEndButton, WalkToggleButton } from './parts/walk/WalkButtons.tsx';
import { WalkFigures } from './parts/walk/WalkFigures.tsx';
import { WalkGuidance } from './parts/walk/WalkGuidance.tsx';
import { WalkHeaderButtons } from './parts/walk/WalkHeaderButtons.tsx';
import { DEFAULT_WALK_ZOOM, WalkMap } from './parts/walk/WalkMap.tsx';

/** Subscribes to nothing that changes per GPS fix; its parts select those values themselves. */
export function WalkScreen({
  route,
  navigation,
}: ScreenProps<'Walk'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const surface = useMapSurface();
  const camera = useCamera();
  const mapRoom = useMapRoom();
  const walk = useAppSelector(selectWalk);
  const askedPin = useAppSelector(selectAskedPin);
  const isGuidanceLive = useAppSelector(selectIsGuidanceLive);
  const lastAlertId = useVisibleSelector(state => state.walk.lastAlertId);
  const [trackingZoom, setTrackingZoom] = useState<number | null>(
    DEFAULT_WALK_ZOOM,
  );
  if (!walk) {
    return null;
  }

  function zoomMap(levels: number): void {
    if (trackingZoom === null) {
      camera.zoomBy(levels);
    } else {
      setTrackingZoom(clampZoom(trackingZoom + levels));
    }
  }

  // The banner says why guidance is frozen, and a cramped screen may show only the first message.
  const isBannerFirst = mapRoom === 'cramped' && !isGuidanceLive;
  const guidanceCards = <WalkGuidance trailId={walk.trailId} />;
  const WalkLayout =
    mapRoom === 'roomy' ? OverlayWalkLayout : CompactWalkLayout;
  return (
    <DoubleTapGuard fill>
      <WalkLayout
        title={t(`walk.title.${walk.kind}`)}
        headerButtons={<WalkHeaderButtons />}
        messages={
          <>
            {!isBannerFirst && guidanceCards}
            <WalkBanner savedPinId={route.params?.savedPinId} />
            {isBannerFirst && guidanceCards}
          </>
        }
        lastAlertId={lastAlertId}
        renderMap={padding => (
          <WalkMap
            surface={surface}
            camera={camera}
            trackingZoom={trackingZoom}
            padding={padding}
            onPan={() => setTrackingZoom(null)}
          />
        )}
        mapCredit={<MapCredit credit={surface.credit} />}
        mapControls={
          <MapControls
            flat
            onZoom={zoomMap}
            onLocate={() => setTrackingZoom(DEFAULT_WALK_ZOOM)}
          />
        }
        isTracking={trackingZoom !== null}
        question={
          askedPin && (
            <PinQuestion
              key={askedPin.id}
              pin={askedPin}
              onPostpone={() => dispatch(questionPutOff(askedPin.id))}
            />
          )
        }
        figures={<WalkFigures walk={walk} />}
        pinButton={
          <WalkButton
            icon="map-marker-plus-outline"
            label={t('map.dropPin')}
            onPress={() => navigation.navigate('DropPin', { fromWalk: true })}
          />
        }
        toggleButton={<WalkToggleButton walk={walk} />}
        // Turn back is optional, because guidance also detects a reversal by itself.
        isToggleSecondary={walk.kind === 'follow' && walk.status === 'walking'}
        endButton={<WalkEndButton walk={walk} />}
      />
    </DoubleTapGuard>
  );
}
