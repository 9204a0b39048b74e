import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button.tsx';
import { Column, Row } from '../components/common/Layout.tsx';
import { MapControls } from '../components/map/MapControls.tsx';
import { MapCredit } from '../components/map/MapCredit.tsx';
import { clampZoom, useCamera } from '../components/map/useCamera.ts';
import { WalkLayout } from '../components/walk/WalkLayout.tsx';
import { useMapSurface } from '../hooks/useMapSurface.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { selectAskedPin, selectWalk } from '../store/walk/selectors.ts';
import { questionPutOff } from '../store/walk/slice.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { PinQuestion } from './parts/pins/PinQuestion.tsx';
import { WalkBanners } from './parts/walk/WalkBanners.tsx';
import { WalkButtons } from './parts/walk/WalkButtons.tsx';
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
  const walk = useAppSelector(selectWalk);
  const askedPin = useAppSelector(selectAskedPin);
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

  return (
    <WalkLayout
      title={t(`walk.title.${walk.kind}`)}
      headerButtons={<WalkHeaderButtons trailId={walk.trailId} />}
      messages={
        <>
          <WalkGuidance trailId={walk.trailId} />
          <WalkBanners savedPinId={route.params?.savedPinId} />
        </>
      }
      renderMap={placement => (
        <WalkMap
          surface={surface}
          camera={camera}
          trackingZoom={trackingZoom}
          {...placement}
          onPan={() => setTrackingZoom(null)}
        />
      )}
      mapControls={
        <Row style={styles.mapControls}>
          <Column fill style={styles.credit}>
            <MapCredit credit={surface.credit} />
          </Column>
          <MapControls
            flat
            onZoom={zoomMap}
            onLocate={() => setTrackingZoom(DEFAULT_WALK_ZOOM)}
          />
        </Row>
      }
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
      walkButtons={<WalkButtons walk={walk} />}
      mainButton={
        <Button
          large
          icon="map-marker-plus-outline"
          label={t('map.dropPin')}
          onPress={() => navigation.navigate('DropPin', { fromWalk: true })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  mapControls: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  credit: { pointerEvents: 'none' },
});
