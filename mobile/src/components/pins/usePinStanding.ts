import { isFaded, type Pin } from '@evenway/core';
import { useTranslation } from 'react-i18next';
import { useSurroundings } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import type { Emblem } from '../common/icons.ts';

const EMBLEMS = {
  pending: { icon: 'cloud-upload-outline', tone: 'caution' },
  open: { icon: 'alert-circle', tone: 'alert' },
  faded: { icon: 'clock-alert-outline', tone: 'neutral' },
  resolved: { icon: 'check-circle', tone: 'good' },
} satisfies Record<string, Emblem>;

/** A pin's status as a short label, and as a sentence that says how fresh it is. */
export function usePinStanding(
  pin: Pin & { pending?: boolean },
): Emblem & { label: string; freshness: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const { nowMs } = useSurroundings();
  const standing = pin.pending
    ? 'pending'
    : isFaded(pin, nowMs())
      ? 'faded'
      : pin.status;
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
