import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.tsx';
import { DismissibleBanner } from '../../../components/common/DismissibleBanner.tsx';
import { SignalBanner } from '../../../components/walk/SignalBanner.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectLocationAccess } from '../../../store/position/slice.ts';
import {
  selectIsWalking,
  selectOnlyWhileOpen,
  selectSignal,
} from '../../../store/walk/selectors.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { LocationBanner } from '../map/LocationBanner.tsx';
import { PinUploadBanners } from '../pins/PinUploadBanners.tsx';

const PIN_SAVED_DISPLAY_MS = 8000;

function PinSavedBanner({ pinId }: { pinId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(false), PIN_SAVED_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <Banner
        tone="good"
        icon="map-marker-check-outline"
        text={t('walk.pinSaved')}
        action={{
          label: t('walk.viewPin'),
          onPress: () => navigation.navigate('PinDetail', { pinId }),
        }}
      />
    )
  );
}

export function WalkBanners({
  savedPinId,
}: {
  savedPinId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const isWalking = useAppSelector(selectIsWalking);
  const isLocationDenied = useAppSelector(selectLocationAccess) === 'denied';
  const isForegroundOnly = useAppSelector(selectOnlyWhileOpen);
  const signal = useAppSelector(selectSignal);
  return (
    <>
      <LocationBanner deniedText={t('walk.locationDenied')} />
      {!isWalking && (
        <Banner tone="caution" icon="pause" text={t('walk.pausedNote')} />
      )}
      {isWalking && !isLocationDenied && <SignalBanner signal={signal} />}
      {savedPinId && <PinSavedBanner key={savedPinId} pinId={savedPinId} />}
      <PinUploadBanners />
      {isForegroundOnly && !isLocationDenied && (
        <DismissibleBanner
          tone="caution"
          icon="cellphone-lock"
          text={t('walk.onlyWhileOpen')}
        />
      )}
      {!online && (
        <DismissibleBanner
          tone="caution"
          icon="cloud-off-outline"
          text={t('walk.offline')}
        />
      )}
    </>
  );
}
