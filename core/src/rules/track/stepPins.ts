import type { Pin } from '../../contract/pins.ts';
import { measureLine, nearestOnLine, type LatLng } from '../../geo/index.ts';
import { stopsWheels, trailReachM } from '../fit.ts';

export type PinMarker = Pick<
  Pin,
  'id' | 'lat' | 'lng' | 'accuracyM' | 'category'
>;

/** True if one of `pins` marks a step or a missing ramp on the line through `points`. */
export function hasStepPin(
  points: readonly LatLng[],
  pins: readonly PinMarker[],
): boolean {
  if (points.length === 0) {
    return false;
  }
  const line = measureLine(points);
  return pins.some(
    pin =>
      stopsWheels(pin.category) &&
      nearestOnLine(line, pin).awayM <= trailReachM(pin),
  );
}
