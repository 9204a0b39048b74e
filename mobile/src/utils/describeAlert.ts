import type { Hazard, Turn, WayToLine } from '@evenway/core';
import type { TFunction } from 'i18next';
import { speakDistance, type Units } from './format.ts';
import type { WalkAlert } from './walkTypes.ts';

/** GPS cannot tell a shorter distance from none. */
const HERE_M = 8;

const SIDES = ['ahead', 'right', 'behind', 'left'] as const;
const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

function sectorOf<Name>(names: readonly Name[], degrees: number): Name {
  const sector = Math.round(((degrees + 360) / 360) * names.length);
  return names[sector % names.length];
}

export function describeDistanceAhead(
  t: TFunction,
  distanceM: number,
  units: Units,
): string {
  return distanceM <= HERE_M
    ? t('cues.justAhead')
    : t('cues.ahead', { distance: speakDistance(t, distanceM, units) });
}

/** `distanceM` is null while the walker's position is unknown. */
export function describeHazard(
  t: TFunction,
  { hazard, distanceM }: { hazard: Hazard; distanceM: number | null },
  units: Units,
): string {
  const where =
    distanceM === null
      ? t('cues.onRoute')
      : describeDistanceAhead(t, distanceM, units);
  const kind = hazard.kind === 'pin' ? hazard.pin.category : hazard.kind;
  return t(`cues.hazard.${kind}`, { where });
}

export function describeTurn(
  t: TFunction,
  { turn, distanceM }: { turn: Turn; distanceM: number },
  units: Units,
): string {
  const move =
    turn.sharpness === 'round'
      ? t('cues.move.round')
      : t(`cues.move.${turn.sharpness}.${turn.side}`);
  return distanceM <= HERE_M
    ? t('cues.turnNow', { move })
    : t('cues.turnIn', { move, distance: speakDistance(t, distanceM, units) });
}

/** By the walker's own left and right where their heading is known, else by the compass. */
export function describeWayToLine(
  t: TFunction,
  { distanceM, bearingDeg, relativeDeg }: WayToLine,
  units: Units,
): string {
  const direction =
    relativeDeg === null
      ? sectorOf(COMPASS, bearingDeg)
      : sectorOf(SIDES, relativeDeg);
  return t('cues.wayToLine', {
    distance: speakDistance(t, distanceM, units),
    direction: t(`cues.direction.${direction}`),
  });
}

/** Whole sentences, the same spoken and shown. */
export function describeAlert(
  t: TFunction,
  alert: WalkAlert,
  units: Units,
): string {
  switch (alert.kind) {
    case 'hazard':
      return describeHazard(t, alert, units);
    case 'nearbyPin':
      return t(`cues.hazard.${alert.pin.category}`, {
        where: t('cues.nearby'),
      });
    case 'trailBlocked':
      return alert.blockage
        ? `${t('cues.trailBlocked')} ${describeHazard(t, alert.blockage, units)}`
        : t('cues.trailBlocked');
    case 'turn':
      return describeTurn(t, alert, units);
    case 'approaching':
      return describeWayToLine(t, alert.wayToLine, units);
    case 'arrived':
      return t(alert.returned ? 'cues.returned' : 'cues.arrived');
    case 'offRoute':
      return t('cues.offRoute', {
        wayBack: describeWayToLine(t, alert.wayToLine, units),
      });
    case 'pinPassed':
      return t(`cues.stillThere.${alert.pin.category}`);
    default:
      return t(`cues.${alert.kind}`);
  }
}
