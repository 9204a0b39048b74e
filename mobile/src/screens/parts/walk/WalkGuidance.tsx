import { HAZARD_WARNING_M } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMapRoom } from '../../../components/map/useMapRoom.ts';
import { DirectionCard } from '../../../components/walk/DirectionCard.tsx';
import { HazardCard } from '../../../components/walk/HazardCard.tsx';
import { StalePinsTag } from '../../../components/walk/StalePinsTag.tsx';
import { useRead } from '../../../hooks/useRead.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { useVisibleSelector } from '../../../hooks/useVisibleSelector.ts';
import {
  selectGuidance,
  selectIsGuidanceLive,
} from '../../../store/walk/selectors.ts';

export function WalkGuidance({
  trailId,
}: {
  trailId: string | null;
}): ReactNode {
  const navigation = useNavigation();
  const guidance = useVisibleSelector(selectGuidance);
  const isLive = useAppSelector(selectIsGuidanceLive);
  const trailRead = useRead('trail', trailId ? { trailId } : null);
  const isCramped = useMapRoom() === 'cramped';
  if (!guidance) {
    return null;
  }
  const { phase, nextHazard, nextBlockage } = guidance;
  // An outdated turn or "no known hazards" would mislead; an outdated hazard is still a warning.
  const directionCard = (isLive || phase === 'arrived') && (
    <DirectionCard guidance={guidance} />
  );
  const isOnRoute = isLive && phase === 'onRoute';
  // A cramped screen may show only the first card without scrolling.
  const isHazardFirst =
    isCramped &&
    isOnRoute &&
    nextHazard !== null &&
    nextHazard.distanceM <= HAZARD_WARNING_M;
  const isBlockageNext =
    nextBlockage !== null && nextBlockage.hazard.key === nextHazard?.hazard.key;
  const openPin = (pinId: string): void =>
    navigation.navigate('PinDetail', { pinId });
  return (
    <>
      {!isHazardFirst && directionCard}
      {(isOnRoute || nextHazard) && (
        <HazardCard
          nextHazard={nextHazard}
          isBlocking={isBlockageNext}
          isLive={isLive}
          onOpenPin={openPin}
        />
      )}
      {isHazardFirst && directionCard}
      {nextBlockage && !isBlockageNext && (
        <HazardCard
          isBlocking
          nextHazard={nextBlockage}
          isLive={isLive}
          onOpenPin={openPin}
        />
      )}
      <StalePinsTag trailRead={trailRead} />
    </>
  );
}
