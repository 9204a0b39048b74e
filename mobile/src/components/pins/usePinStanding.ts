import { isFaded } from '@evenway/core';
import { useTranslation } from 'react-i18next';
import { useSurroundings } from '../../utils/surroundings.ts';
import type { ShownPin } from '../../utils/unsent.ts';
import { useFormat } from '../../utils/useFormat.ts';
import type { Emblem } from '../common/icons.ts';

const EMBLEMS = {
  pending: { icon: 'cloud-upload-outline', tone: 'caution' },
  refused: { icon: 'cloud-alert-outline', tone: 'alert' },
  open: { icon: 'alert-circle', tone: 'alert' },
  faded: { icon: 'clock-alert-outline', tone: 'neutral' },
  resolved: { icon: 'check-circle', tone: 'good' },
} satisfies Record<string, Emblem>;

function getStanding(pin: ShownPin, nowMs: number): keyof typeof EMBLEMS {
  if (pin.pending) {
    return pin.refused ? 'refused' : 'pending';
  }
  return isFaded(pin, nowMs) ? 'faded' : pin.status;
}

/** A pin's status as a short label, and as a sentence that says how fresh it is. */
export function usePinStanding(
  pin: ShownPin,
): Emblem & { label: string; freshness: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { nowMs } = useSurroundings();
  const standing = getStanding(pin, nowMs());
  const neverConfirmed =
    standing === 'open' && pin.lastConfirmedAt === pin.createdAt;
  return {
    ...EMBLEMS[standing],
    label: t(`pins.standing.${standing}`),
    freshness: t(`pins.freshness.${neverConfirmed ? 'reported' : standing}`, {
      age: format.age(pin.lastConfirmedAt),
    }),
  };
}
