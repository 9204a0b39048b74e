import {
  centreOf,
  fromBbox,
  fromPosition,
  toBbox,
  toPosition,
} from '@evenway/core';
import {
  Camera,
  Map as MapLibreMap,
  type CameraRef,
  type InitialViewState,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAP_ZOOM,
  type CameraTarget,
  type MapOverlay,
  type MapViewProps,
} from '../../ports/mapView.ts';
import { OverlaySource } from './OverlaySource.tsx';
import { useMapStyle } from './useMapStyle.ts';

/** Android reads a key that is present, so parts that are left out must have no key. */
function toViewState(target: CameraTarget): InitialViewState {
  if ('bounds' in target) {
    return { bounds: toBbox(target.bounds), padding: target.padding };
  }
  const zoom = target.zoom === undefined ? {} : { zoom: target.zoom };
  return target.center ? { ...zoom, center: toPosition(target.center) } : zoom;
}

function afterMove(view: CameraTarget, move: CameraTarget): CameraTarget {
  if ('bounds' in move) {
    return move;
  }
  const from =
    'bounds' in view
      ? { center: centreOf(view.bounds), zoom: undefined }
      : view;
  return { center: move.center ?? from.center, zoom: move.zoom ?? from.zoom };
}

/** Plain land has no glyphs, and a source that waits for one draws none of its layers. */
function withoutLabels(overlay: MapOverlay): MapOverlay {
  return {
    ...overlay,
    layers: overlay.layers.filter(({ type }) => type !== 'symbol'),
  };
}

// Native calls reject if the map leaves the screen before they run.
const ignoreGoneMap = (): void => {};

interface StyledMapProps extends Omit<
  MapViewProps,
  'styleUrl' | 'landColor' | 'initialCamera'
> {
  mapStyle: ComponentProps<typeof MapLibreMap>['mapStyle'];
  /** Where the camera is, or is heading. It outlives a change of style. */
  viewRef: RefObject<CameraTarget>;
  onStyleFailed(): void;
}

function StyledMap({
  ref,
  mapStyle,
  viewRef,
  overlays,
  interactive,
  onStyleFailed,
  onRegionChange,
  onPress,
}: StyledMapProps): ReactElement {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const loaded = useRef(false);
  const [firstView] = useState(viewRef.current);

  function moveCamera(target: CameraTarget, duration: number): void {
    const animation = duration > 0 && { duration, easing: 'ease' as const };
    camera.current
      ?.setStop({ ...toViewState(target), ...animation })
      .catch(ignoreGoneMap);
  }

  useImperativeHandle(ref, () => ({
    moveTo(target, durationMs) {
      viewRef.current = afterMove(viewRef.current, target);
      if (loaded.current) {
        moveCamera(target, durationMs);
      }
    },
  }));

  function reportRegion(state: ViewState, byGesture: boolean): void {
    const view = { center: fromPosition(state.center), zoom: state.zoom };
    viewRef.current = view;
    onRegionChange?.({ ...view, bounds: fromBbox(state.bounds), byGesture });
  }

  function handleLoaded(): void {
    loaded.current = true;
    if (viewRef.current !== firstView) {
      moveCamera(viewRef.current, 0);
    }
    map.current
      ?.getViewState()
      .then(state => reportRegion(state, false), ignoreGoneMap);
  }

  return (
    <MapLibreMap
      ref={map}
      mapStyle={mapStyle}
      // Only a texture scrolls with a page and takes its rounded corners.
      androidView={interactive ? 'surface' : 'texture'}
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={handleLoaded}
      onDidFailLoadingMap={() => {
        // A style that came from the cache can still fail its refresh.
        if (!loaded.current) {
          onStyleFailed();
        }
      }}
      onRegionDidChange={({ nativeEvent }) => {
        if (loaded.current) {
          reportRegion(nativeEvent, nativeEvent.userInteraction);
        }
      }}
      onPress={() => onPress?.(null)}
    >
      <Camera
        ref={camera}
        initialViewState={toViewState(firstView)}
        minZoom={MAP_ZOOM.min}
        maxZoom={MAP_ZOOM.max}
      />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} overlay={overlay} onPress={onPress} />
      ))}
    </MapLibreMap>
  );
}

export function NativeMapView({
  styleUrl,
  landColor,
  initialCamera,
  overlays,
  ...props
}: MapViewProps): ReactElement {
  const { key, style, fallBack } = useMapStyle(styleUrl, landColor);
  const viewRef = useRef(initialCamera);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={props.interactive ? 'auto' : 'none'}
    >
      {/* A new map for each style: Android re-adds overlays to a restyled one in any order. */}
      <StyledMap
        key={key}
        {...props}
        mapStyle={style}
        overlays={style === styleUrl ? overlays : overlays.map(withoutLabels)}
        viewRef={viewRef}
        onStyleFailed={fallBack}
      />
    </View>
  );
}
