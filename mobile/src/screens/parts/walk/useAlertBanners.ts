import {
  distanceM,
  HAZARD_WARNING_M,
  type GuidanceView,
  type Hazard,
} from '@evenway/core';
import { useTranslation } from 'react-i18next';
import { emblemOf } from '../../../components/trails/wayEntries.ts';
import type { KeyedBanner } from '../../../components/walk/BannerQueue.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import { selectFix } from '../../../store/position/slice.ts';
import {
  selectAlerts,
  selectGuidance,
  selectIsGuidanceLive,
} from '../../../store/walk/selectors.ts';
import { alertDismissed } from '../../../store/walk/slice.ts';
import { describeAlert, describeHazard } from '../../../utils/describeAlert.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import type { WalkAlert } from '../../../utils/walkTypes.ts';

interface AlertBanners {
  warnings: KeyedBanner[];
  confirmations: KeyedBanner[];
}

const CONFIRMATION_KINDS: WalkAlert['kind'][] = [
  'joinedRoute',
  'reachedStart',
  'backOnRoute',
  'signalBack',
];

/** Returns the current distance to `hazard`, or null if it is behind or has a card of its own. */
function getLaterHazardDistanceM(
  hazard: Hazard,
  { nextHazard, nextBlockage, reversed }: GuidanceView,
): number | null {
  if (
    !nextHazard ||
    hazard.key === nextHazard.hazard.key ||
    hazard.key === nextBlockage?.hazard.key
  ) {
    return null;
  }
  const offsetM = reversed
    ? nextHazard.hazard.toM - hazard.toM
    : hazard.fromM - nextHazard.hazard.fromM;
  return offsetM < 0 ? null : nextHazard.distanceM + offsetM;
}

/** Omits the alerts that a card or the signal banner already displays. */
export function useAlertBanners(): AlertBanners {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { units } = useSurroundings();
  const alerts = useVisibleSelector(selectAlerts);
  const guidance = useVisibleSelector(selectGuidance);
  const fix = useVisibleSelector(selectFix);
  const isLive = useAppSelector(selectIsGuidanceLive);
  const warnings: KeyedBanner[] = [];
  const confirmations: KeyedBanner[] = [];

  for (const alert of alerts) {
    const banner = {
      key: `alert-${alert.id}`,
      text: describeAlert(t, alert, units),
      quiet: true,
      onDismiss: () => dispatch(alertDismissed(alert.id)),
    };
    if (CONFIRMATION_KINDS.includes(alert.kind)) {
      confirmations.push({ ...banner, icon: 'check-circle', tone: 'good' });
    } else if (
      (alert.kind === 'nearbyPin' &&
        fix &&
        distanceM(fix, alert.pin) <= HAZARD_WARNING_M) ||
      (alert.kind === 'trailBlocked' && !alert.blockage)
    ) {
      warnings.unshift({ ...banner, icon: 'alert', tone: 'alert' });
    } else if (alert.kind === 'hazard' && guidance && isLive) {
      const { hazard } = alert;
      const aheadM = getLaterHazardDistanceM(hazard, guidance);
      if (aheadM !== null) {
        const text = describeHazard(t, { hazard, distanceM: aheadM }, units);
        warnings.push({ ...banner, ...emblemOf(hazard), text });
      }
    }
  }
  return { warnings, confirmations };
}
