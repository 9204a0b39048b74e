import type { Pin } from '../contract/pins.ts';
import type { TrailDetail } from '../contract/trailShapes.ts';
import type { MobilityProfile } from '../contract/vocabulary.ts';
import { fromLineString, measureLine, nearestOnLine } from '../geo/index.ts';
import {
  blockingReachM,
  compareSeverity,
  createPinReason,
  trailReachM,
} from './fit.ts';

/** Returns `detail` with those `pendingPins` that lie on its trail, and the verdict that follows. */
export function addPendingPins(
  detail: TrailDetail,
  pendingPins: readonly Pin[],
  profile: MobilityProfile,
): TrailDetail {
  const { trail } = detail;
  const newPins = pendingPins.filter(
    pin => !detail.pins.some(({ id }) => id === pin.id),
  );
  if (newPins.length === 0) {
    return detail;
  }
  const line = measureLine(fromLineString(trail.path));
  const pins = [...detail.pins];
  const reasons = [...trail.fit.reasons];
  for (const pin of newPins) {
    const { awayM } = nearestOnLine(line, pin);
    if (pin.trailId === trail.id || awayM <= trailReachM(pin)) {
      const reachM = blockingReachM(pin);
      pins.push(pin);
      reasons.push(
        createPinReason(profile, pin, reachM !== null && awayM <= reachM),
      );
    }
  }
  const verdict = reasons.sort(compareSeverity)[0].effect;
  return {
    ...detail,
    pins,
    trail: {
      ...trail,
      verdict,
      openPinCount: pins.length,
      fit: { verdict, reasons },
    },
  };
}
