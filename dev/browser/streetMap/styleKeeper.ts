import type {
  GeoJSONSource,
  LayerSpecification,
  Map as GlMap,
  StyleSpecification,
} from 'maplibre-gl';
import {
  buildFallbackStyle,
  getBeforeId,
  MAP_ZOOM,
  type MapOverlay,
  type MapViewProps,
} from '../../../mobile/src/ports/mapView.ts';
import { onChange } from '../simulator/store.ts';
import { switches } from '../simulator/switches.ts';
import { isUnreachable, loadMapJson } from './mapFiles.ts';

const RETRY_MS = 10_000;

type Look = Pick<MapViewProps, 'styleUrl' | 'landColor' | 'overlays'>;

export interface StyleKeeper {
  show(look: Look): void;
  isLoading(): boolean;
  /** How often each overlay's data has been sent to the map. */
  sendCounts: Record<string, number>;
  stop(): void;
}

/** Keeps the streets and the overlays on a map, through changes of style and losses of network. */
export function keepStyle(map: GlMap, initial: Look): StyleKeeper {
  const drawn = new Map<string, MapOverlay>();
  const sendCounts: Record<string, number> = {};
  let look = initial;
  let latestLoad = 0;
  let isFetching = false;
  let takesOverlays = false;
  let hasHoles = false;

  function drawData({ id, data, clusterRadius }: MapOverlay): void {
    sendCounts[id] = (sendCounts[id] ?? 0) + 1;
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      source.setData(data);
      return;
    }
    map.addSource(id, {
      type: 'geojson',
      data,
      ...(clusterRadius && {
        cluster: true,
        clusterRadius,
        clusterMaxZoom: MAP_ZOOM.lastClustered,
      }),
    });
  }

  function drawOverlays(): void {
    const layersChanged = look.overlays.some(
      ({ id, layers }) =>
        layers !== drawn.get(id)?.layers &&
        JSON.stringify(layers) !== JSON.stringify(drawn.get(id)?.layers),
    );
    for (const overlay of look.overlays) {
      const before = drawn.get(overlay.id);
      if (overlay.data !== before?.data) {
        drawData(overlay);
      }
      // All are added again, which keeps their order.
      if (layersChanged) {
        before?.layers.forEach(layer => map.removeLayer(layer.id));
        overlay.layers.forEach(layer =>
          map.addLayer(
            { ...layer, source: overlay.id } as LayerSpecification,
            getBeforeId(layer),
          ),
        );
      }
      drawn.set(overlay.id, overlay);
    }
  }

  async function loadStyle(): Promise<void> {
    const load = ++latestLoad;
    isFetching = true;
    const style = await loadMapJson<StyleSpecification>(look.styleUrl).catch(
      () => null,
    );
    if (load === latestLoad) {
      isFetching = false;
      takesOverlays = false;
      hasHoles = !style;
      map.setStyle(style ?? buildFallbackStyle(look.landColor), {
        diff: false,
      });
    }
  }

  function fillHoles(): void {
    if (hasHoles && !switches.get().offline) {
      void loadStyle();
    }
  }

  map.on('style.load', () => {
    takesOverlays = true;
    drawn.clear();
    drawOverlays();
  });
  map.on('error', ({ error }) => {
    if (isUnreachable(error)) {
      hasHoles = true;
    } else {
      reportError(error);
    }
  });
  const retries = setInterval(fillHoles, RETRY_MS);
  const stopWatchingNetwork = onChange(switches, 'offline', fillHoles);
  void loadStyle();

  return {
    show(next) {
      const isNewStyle = next.styleUrl !== look.styleUrl;
      look = next;
      if (isNewStyle) {
        void loadStyle();
      } else if (takesOverlays) {
        drawOverlays();
      }
    },
    isLoading: () => isFetching || !takesOverlays,
    sendCounts,
    stop() {
      latestLoad++;
      clearInterval(retries);
      stopWatchingNetwork();
    },
  };
}
