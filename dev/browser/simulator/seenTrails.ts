import {
  decodeLine,
  distanceM,
  encodeLine,
  fromLineString,
  fromPosition,
  type LatLng,
  type Trail,
} from '@evenway/core';
import { mapOnScreen } from './maps.ts';
import { createStore } from './store.ts';

const KEPT_TRAILS = 20;
const SAME_POINT_M = 2;

export interface SeenTrail {
  id: string;
  name: string;
  /** An encoded polyline. */
  line: string;
}

/** The trails that the app has fetched, newest first. */
export const seenTrails = createStore('trails', { list: [] as SeenTrail[] });

export function noteTrail({ id, name, path }: Trail): void {
  const others = seenTrails.get().list.filter(trail => trail.id !== id);
  const line = encodeLine(fromLineString(path));
  seenTrails.set({
    list: [{ id, name, line }, ...others].slice(0, KEPT_TRAILS),
  });
}

function drawnPoints(): LatLng[] {
  return (mapOnScreen()?.overlays() ?? [])
    .flatMap(overlay => overlay.data.features)
    .flatMap(({ geometry }) => {
      if (geometry.type === 'MultiLineString') {
        return geometry.coordinates.flat();
      }
      return geometry.type === 'LineString' ? geometry.coordinates : [];
    })
    .map(fromPosition);
}

/** The last one fetched will not do: the app also fetches saved trails, and offline none. */
export function trailOnScreen(): SeenTrail | undefined {
  const drawn = drawnPoints();
  return seenTrails.get().list.find(({ line }) => {
    const points = decodeLine(line);
    return [points[0], points[points.length - 1]].every(end =>
      drawn.some(point => distanceM(point, end) <= SAME_POINT_M),
    );
  });
}
