import type { GuidanceView, Hazard } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.tsx';
import { emblemOf } from '../../../components/trails/wayEntries.ts';
import { DirectionCard } from '../../../components/walk/DirectionCard.tsx';
import { HazardCard } from '../../../components/walk/HazardCard.tsx';
import { StalePinsTag } from '../../../components/walk/StalePinsTag.tsx';
import { useRead } from '../../../hooks/useRead.ts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import {
  selectAlerts,
  selectGuidance,
  selectIsGuidanceLive,
} from '../../../store/walk/selectors.ts';
import { alertDismissed, type ShownAlert } from '../../../store/walk/slice.ts';
import { describeAlert, describeHazard } from '../../../utils/describeAlert.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';

/** Returns the current distance to `hazard`, or null unless it lies beyond `nextHazard`. */
function getLaterHazardDistanceM(
  hazard: Hazard,
  guidance: GuidanceView | null,
): number | null {
  const next = guidance?.nextHazard;
  if (!next || next.hazard.key === hazard.key) {
    return null;
  }
  const offsetM = guidance.reversed
    ? next.hazard.toM - hazard.toM
    : hazard.fromM - next.hazard.fromM;
  return offsetM < 0 ? null : next.distanceM + offsetM;
}

/** Renders nothing for an alert that a card or the signal banner already displays. */
function AlertBanner({ alert }: { alert: ShownAlert }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { units } = useSurroundings();
  const guidance = useVisibleSelector(selectGuidance);
  const dismissAlert = (): void => void dispatch(alertDismissed(alert.id));

  if (
    alert.kind === 'reachedStart' ||
    alert.kind === 'backOnRoute' ||
    alert.kind === 'signalBack'
  ) {
    return (
      <Banner
        quiet
        icon="check-circle"
        tone="good"
        text={t(`cues.${alert.kind}`)}
        onDismiss={dismissAlert}
      />
    );
  }
  if (
    alert.kind === 'nearbyPin' ||
    (alert.kind === 'trailBlocked' && !alert.blockage)
  ) {
    return (
      <Banner
        quiet
        icon="alert"
        tone="alert"
        text={describeAlert(t, alert, units)}
        onDismiss={dismissAlert}
      />
    );
  }
  if (
    alert.kind !== 'hazard' ||
    alert.hazard.key === guidance?.nextBlockage?.hazard.key
  ) {
    return null;
  }
  const { hazard } = alert;
  const distanceM = getLaterHazardDistanceM(hazard, guidance);
  return (
    distanceM !== null && (
      <Banner
        quiet
        {...emblemOf(hazard)}
        text={describeHazard(t, { hazard, distanceM }, units)}
        onDismiss={dismissAlert}
      />
    )
  );
}

export function WalkGuidance({
  trailId,
}: {
  trailId: string | null;
}): ReactNode {
  const navigation = useNavigation();
  const guidance = useVisibleSelector(selectGuidance);
  const alerts = useVisibleSelector(selectAlerts);
  const isLive = useAppSelector(selectIsGuidanceLive);
  const trailRead = useRead('trail', trailId ? { trailId } : null);
  // An outdated turn or "no known hazards" would mislead; an outdated hazard is still a warning.
  const showsDirection = isLive || guidance?.phase === 'arrived';
  const showsHazardCard =
    (isLive && guidance?.phase === 'onRoute') || Boolean(guidance?.nextHazard);
  const blockage = guidance?.nextBlockage;
  const isBlockageNext =
    Boolean(blockage) &&
    blockage?.hazard.key === guidance?.nextHazard?.hazard.key;
  const openPin = (pinId: string): void =>
    navigation.navigate('PinDetail', { pinId });
  return (
    <>
      {guidance && showsDirection && <DirectionCard guidance={guidance} />}
      {guidance && showsHazardCard && (
        <HazardCard
          nextHazard={guidance.nextHazard}
          isBlocking={isBlockageNext}
          onOpenPin={openPin}
        />
      )}
      {blockage && !isBlockageNext && (
        <HazardCard isBlocking nextHazard={blockage} onOpenPin={openPin} />
      )}
      <StalePinsTag trailRead={trailRead} />
      {alerts.map(alert => (
        <AlertBanner key={alert.id} alert={alert} />
      ))}
    </>
  );
}
