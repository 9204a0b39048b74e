import type { GuidanceView } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner.tsx';
import type { Emblem } from '../../components/common/icons.ts';
import { emblemOf } from '../../components/trails/wayEntries.ts';
import { DirectionCard } from '../../components/walk/DirectionCard.tsx';
import { HazardCard } from '../../components/walk/HazardCard.tsx';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore.ts';
import { selectAlerts, selectGuidance } from '../../store/walk/selectors.ts';
import { alertDismissed } from '../../store/walk/slice.ts';
import { describeAlert } from '../../utils/describeAlert.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import type { WalkAlert } from '../../utils/walkTypes.ts';

/** Null for an alert that a card or the signal banner already displays with live values. */
function getBannerIcon(
  alert: WalkAlert,
  guidance: GuidanceView | null,
): Emblem | null {
  switch (alert.kind) {
    case 'hazard':
      return alert.hazard.key === guidance?.nextHazard?.hazard.key
        ? null
        : emblemOf(alert.hazard);
    case 'backOnRoute':
    case 'signalBack':
      return { icon: 'check-circle', tone: 'good' };
    default:
      return null;
  }
}

export function WalkGuidance(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { units } = useSurroundings();
  const guidance = useAppSelector(selectGuidance);
  const alerts = useAppSelector(selectAlerts);
  const showsHazardCard =
    guidance?.phase === 'onRoute' || Boolean(guidance?.nextHazard);
  return (
    <>
      {guidance && <DirectionCard guidance={guidance} />}
      {guidance && showsHazardCard && (
        <HazardCard
          nextHazard={guidance.nextHazard}
          onOpenPin={pinId => navigation.navigate('PinDetail', { pinId })}
        />
      )}
      {alerts.map(alert => {
        const icon = getBannerIcon(alert, guidance);
        return (
          icon && (
            <Banner
              quiet
              key={alert.id}
              {...icon}
              text={describeAlert(t, alert, units)}
              onDismiss={() => dispatch(alertDismissed(alert.id))}
            />
          )
        );
      })}
    </>
  );
}
