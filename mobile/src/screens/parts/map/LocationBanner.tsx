import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.tsx';
import { useDevice } from '../../../hooks/useDevice.ts';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectLocationAccess } from '../../../store/position/slice.ts';

/** Shows only when location is denied or approximate. `deniedText` says what that costs on this screen. */
export function LocationBanner({
  deniedText,
}: {
  deniedText: string;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const access = useAppSelector(selectLocationAccess);
  return (
    (access === 'denied' || access === 'approximate') && (
      <Banner
        tone="caution"
        icon="crosshairs-off"
        text={access === 'denied' ? deniedText : t('map.locationApproximate')}
        action={{
          label: t('common.openSettings'),
          onPress: () => system.openSettings('location'),
        }}
      />
    )
  );
}
