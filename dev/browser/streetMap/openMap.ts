import { fromBbox, toBbox, type Bbox, type LatLng } from '@evenway/core';
import {
  addProtocol,
  Map as GlMap,
  prewarm,
  setWorkerUrl,
  type Point,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  MAP_ZOOM,
  type CameraTarget,
  type MapHandle,
  type MapPress,
  type MapViewProps,
} from '../../../mobile/src/ports/mapView.ts';
import {
  mapPicker,
  mapRasterizer,
  openMaps,
  type MapProbe,
} from '../simulator/maps.ts';
import { answerFromCache, CACHED_PROTOCOL, throughCache } from './mapFiles.ts';
import { keepStyle } from './styleKeeper.ts';

const TOUCH_RADIUS_PX = 24;

setWorkerUrl(workerUrl);
addProtocol(CACHED_PROTOCOL, answerFromCache);
prewarm();

export interface OpenMap extends MapHandle {
  update(props: MapViewProps): void;
  close(): void;
}

const plain = ({ lat, lng }: LatLng): LatLng => ({ lat, lng });

export function openMap(
  container: HTMLElement,
  initial: MapViewProps,
): OpenMap {
  let props = initial;
  let byGesture = false;
  /** Bounds cannot be fitted until the map has a size. Null from then on. */
  let waitingMoves: CameraTarget[] | null = [props.initialCamera];

  const map = new GlMap({
    container,
    interactive: props.interactive,
    minZoom: MAP_ZOOM.min,
    maxZoom: MAP_ZOOM.max,
    attributionControl: false,
    boxZoom: false,
    // A fade would render about 20 frames after every position fix.
    fadeDuration: 0,
    dragRotate: false,
    keyboard: false,
    touchPitch: false,
    // It would give a covered screen's map a size of 400 by 300.
    trackResize: false,
    transformRequest: throughCache,
  });
  map.touchZoomRotate.disableRotation();
  for (const attribute of ['tabindex', 'role', 'aria-label']) {
    map.getCanvas().removeAttribute(attribute);
  }
  const style = keepStyle(map, props);

  const probe: MapProbe = {
    container,
    isIdle: () =>
      container.dataset.idle === 'true' &&
      !style.isLoading() &&
      !map.isMoving() &&
      map.loaded(),
    region: () => ({
      bounds: fromBbox(map.getBounds().toArray().flat() as Bbox),
      center: plain(map.getCenter()),
      zoom: map.getZoom(),
      byGesture,
    }),
    overlays: () => props.overlays,
    sendCounts: style.sendCounts,
    drawnLayers: () => [
      ...new Set(map.queryRenderedFeatures().map(({ layer }) => layer.id)),
    ],
    pixelOf(point) {
      const { left, top } = container.getBoundingClientRect();
      const { x, y } = map.project(point);
      return { x: left + x, y: top + y };
    },
  };

  function moveTo(target: CameraTarget, duration: number): void {
    if ('bounds' in target) {
      const { bounds, padding } = target;
      map.fitBounds(toBbox(bounds), { padding, duration, linear: true });
    } else {
      const { center = map.getCenter(), zoom = map.getZoom() } = target;
      map.easeTo({ center, zoom, duration });
    }
  }

  function reportRegion(): void {
    const region = probe.region();
    container.dataset.center = `${region.center.lat},${region.center.lng}`;
    container.dataset.zoom = String(region.zoom);
    props.onRegionChange?.(region);
  }

  function pressAt({ x, y }: Point): MapPress | null {
    const pressable = props.overlays.filter(overlay => overlay.pressable);
    const hit = map
      .queryRenderedFeatures([
        [x - TOUCH_RADIUS_PX, y - TOUCH_RADIUS_PX],
        [x + TOUCH_RADIUS_PX, y + TOUCH_RADIUS_PX],
      ])
      .find(({ source }) => pressable.some(({ id }) => id === source));
    if (!hit) {
      return null;
    }
    const { id, geometry, properties } = hit;
    return {
      overlayId: hit.source,
      feature: { type: 'Feature', id, geometry, properties },
    };
  }

  function applyRasterizerSetting(): void {
    const { enabled } = mapRasterizer.get();
    const canvas = map.getCanvas();
    const gl = canvas.getContext('webgl2')!;
    gl[enabled ? 'disable' : 'enable'](gl.RASTERIZER_DISCARD);
    canvas.style.opacity = enabled ? '1' : '0';
    container.dataset.idle = 'false';
    map.triggerRepaint();
  }
  applyRasterizerSetting();
  const unsubscribeRasterizer = mapRasterizer.subscribe(applyRasterizerSetting);

  const sizeWatch = new ResizeObserver(() => {
    if (container.clientWidth === 0 || container.clientHeight === 0) {
      return;
    }
    map.resize();
    if (waitingMoves) {
      waitingMoves.forEach(target => moveTo(target, 0));
      waitingMoves = null;
      reportRegion();
    }
  });
  sizeWatch.observe(container);

  map.on('movestart', ({ originalEvent }) => {
    byGesture = originalEvent !== undefined;
  });
  map.on('moveend', ({ originalEvent }) => {
    byGesture ||= originalEvent !== undefined;
    if (!waitingMoves) {
      reportRegion();
    }
  });
  map.on('render', () => {
    container.dataset.idle = 'false';
  });
  map.on('idle', () => {
    container.dataset.idle = String(!style.isLoading());
  });
  map.on('click', ({ lngLat, point }) => {
    if (!mapPicker.take(plain(lngLat))) {
      props.onPress?.(pressAt(point));
    }
  });
  openMaps.add(probe);

  return {
    moveTo(target, durationMs) {
      if (waitingMoves) {
        waitingMoves.push(target);
      } else {
        moveTo(target, durationMs);
      }
    },
    update(next) {
      props = next;
      style.show(next);
    },
    close() {
      openMaps.delete(probe);
      unsubscribeRasterizer();
      sizeWatch.disconnect();
      style.stop();
      map.remove();
    },
  };
}
