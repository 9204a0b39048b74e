import type { GuidanceAlert, GuidanceView, LatLng, Pin } from '@evenway/core';

export type Signal = 'searching' | 'good' | 'weak' | 'lost' | 'tooFast';

export type WalkAlert =
  | GuidanceAlert
  | { kind: 'signalLost' | 'signalBack' }
  | { kind: 'nearbyPin'; pin: Pin }
  /** `blockage` is null until the walker has reached the trail. */
  | { kind: 'trailBlocked'; blockage: GuidanceView['nextBlockage'] };

/** In two parts, so that a fix sends the map only the short, recent one. */
export interface DrawnTrack {
  earlier: LatLng[][];
  recent: LatLng[][];
}
