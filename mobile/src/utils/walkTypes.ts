import type { GuidanceAlert, LatLng } from '@evenway/core';

export type Signal = 'searching' | 'good' | 'weak' | 'lost' | 'tooFast';

export type WalkAlert = GuidanceAlert | { kind: 'signalLost' | 'signalBack' };

/** In two parts, so that a fix sends the map only the short, recent one. */
export interface DrawnTrack {
  earlier: LatLng[][];
  recent: LatLng[][];
}
