import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emblem } from '../../../components/common/icons.ts';
import {
  BannerQueue,
  type KeyedBanner,
} from '../../../components/walk/BannerQueue.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectLocationAccess } from '../../../store/position/slice.ts';
import {
  selectIsWalking,
  selectOnlyWhileOpen,
  selectSignal,
} from '../../../store/walk/selectors.ts';
import {
  useAnnouncement,
  useSurroundings,
} from '../../../utils/surroundings.ts';
import type { Signal } from '../../../utils/walkTypes.ts';
import { LocationBanner } from '../map/LocationBanner.tsx';
import { usePinUploadBanners } from '../pins/PinUploadBanners.tsx';
import { useAlertBanners } from './useAlertBanners.ts';

const PIN_SAVED_DISPLAY_MS = 8000;

const SIGNAL_EMBLEMS: Record<Exclude<Signal, 'good'>, Emblem> = {
  searching: { icon: 'crosshairs-question', tone: 'neutral' },
  weak: { icon: 'signal-cellular-1', tone: 'caution' },
  lost: { icon: 'crosshairs-off', tone: 'alert' },
  tooFast: { icon: 'speedometer', tone: 'caution' },
};

function usePinSavedBanner(pinId: string | undefined): KeyedBanner | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expiredPinId, setExpiredPinId] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(
      () => setExpiredPinId(pinId),
      PIN_SAVED_DISPLAY_MS,
    );
    return () => clearTimeout(timer);
  }, [pinId]);
  const isRecent = pinId !== undefined && pinId !== expiredPinId;
  const text = t('walk.pinSaved');
  // Announced here, because a more important banner may be shown instead.
  useAnnouncement(isRecent ? text : undefined);
  return (
    isRecent && {
      key: 'pinSaved',
      quiet: true,
      tone: 'good',
      icon: 'map-marker-check-outline',
      text,
      action: {
        label: t('walk.viewPin'),
        onPress: () => navigation.navigate('PinDetail', { pinId }),
      },
    }
  );
}

/** Shows only the most important notice, so that the map stays visible. */
export function WalkBanner({
  savedPinId,
}: {
  savedPinId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const isWalking = useAppSelector(selectIsWalking);
  const locationAccess = useAppSelector(selectLocationAccess);
  const isForegroundOnly = useAppSelector(selectOnlyWhileOpen);
  const signal = useAppSelector(selectSignal);
  const { warnings, confirmations } = useAlertBanners();
  const uploadBanners = usePinUploadBanners();
  const pinSavedBanner = usePinSavedBanner(savedPinId);
  if (locationAccess === 'denied' || locationAccess === 'approximate') {
    return <LocationBanner deniedText={t('walk.locationDenied')} />;
  }

  const bannersByPriority: (KeyedBanner | false)[] = [
    !isWalking && {
      key: 'paused',
      tone: 'caution',
      icon: 'pause',
      text: t('walk.pausedNote'),
    },
    ...warnings,
    signal !== 'good' && {
      key: 'signal',
      ...SIGNAL_EMBLEMS[signal],
      text: t(`walk.signal.${signal}`),
    },
    ...uploadBanners.map(banner => ({ ...banner, isDismissible: true })),
    pinSavedBanner,
    ...confirmations,
    isForegroundOnly && {
      key: 'foregroundOnly',
      isDismissible: true,
      tone: 'caution',
      icon: 'cellphone-lock',
      text: t('walk.onlyWhileOpen'),
    },
    !online && {
      key: 'offline',
      isDismissible: true,
      tone: 'caution',
      icon: 'cloud-off-outline',
      text: t('walk.offline'),
    },
  ];
  return (
    <BannerQueue
      banners={bannersByPriority.filter(banner => banner !== false)}
    />
  );
}
