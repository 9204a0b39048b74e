import { decodeLine, type LatLng } from '@evenway/core';
import { createLocalPushGateway } from '../../localPushGateway.ts';
import { forgetBrowsedMap } from '../streetMap/mapFiles.ts';
import { clock } from './clock.ts';
import { links } from './links.ts';
import { mapOnScreen, mapPicker, mapRasterizer } from './maps.ts';
import { output } from './output.ts';
import { seenTrails, trailOnScreen, type SeenTrail } from './seenTrails.ts';
import { storageActivity } from './storageActivity.ts';
import { createStore } from './store.ts';
import { switches } from './switches.ts';
import { startWalking, type Walking } from './walking.ts';
import { wayAlong } from './wayAlong.ts';

const parts = {
  account: createStore('account', { userId: null as string | null }),
  clock,
  forgetBrowsedMap,
  links,
  mapOnScreen,
  mapPicker,
  mapRasterizer,
  output,
  pushGateway: createLocalPushGateway(),
  seenTrails,
  storageActivity,
  switches,
};

/** The world around the app, as the panel and the browser tests control it. */
export type Simulator = typeof parts & {
  walking: Walking;
  /** By default the trail on screen, or else the last one opened. */
  walkTrail(trail?: SeenTrail): Promise<void>;
};

declare global {
  interface Window {
    simulator: Simulator;
  }
}

export function startSimulator(cityHall: LatLng): Simulator {
  const walking = startWalking(cityHall);
  return {
    ...parts,
    walking,
    walkTrail(trail = trailOnScreen() ?? seenTrails.get().list[0]) {
      const way = wayAlong(decodeLine(trail.line), walking.status.get().at);
      if (way.jumps) {
        walking.placeAt(way.points[0]);
      }
      return walking.walkAlong(way.points);
    },
  };
}
