import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.tsx';
import { DismissibleBanner } from '../../../components/common/DismissibleBanner.tsx';
import { OfflineBanner } from '../../../components/common/OfflineBanner.tsx';
import { useMapRoom } from '../../../components/map/useMapRoom.ts';
import { useRead } from '../../../hooks/useRead.ts';
import type { TrailResults } from '../../../hooks/useTrailSearch.ts';
import type { Read } from '../../../utils/read.ts';
import { useSurroundings } from '../../../utils/surroundings.ts';
import { LocationBanner } from './LocationBanner.tsx';
import { PinUploadBanners } from '../pins/PinUploadBanners.tsx';

interface Props {
  trailsRead: TrailResults['read'];
  pinsRead: Read<unknown>;
}

const CITY_TRAILS_POLL_MS = 3000;

function DismissibleNote({ text }: { text: string }): ReactNode {
  return (
    <DismissibleBanner tone="neutral" icon="information-outline" text={text} />
  );
}

export function HomeBanners({ trailsRead, pinsRead }: Props): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  const isCompact = useMapRoom() !== 'roomy';
  const hasMap = useRead('city', {}).data?.hasMap ?? true;
  const { refetch } = trailsRead;
  const cityTrails = trailsRead.data?.cityTrails ?? 'ready';

  useEffect(() => {
    if (cityTrails === 'loading') {
      const timer = setInterval(refetch, CITY_TRAILS_POLL_MS);
      return () => clearInterval(timer);
    }
  }, [cityTrails, refetch]);

  // The offline banner gives the age of stored pins, but does not say that there are none.
  const showsPinWarning = pinsRead.data
    ? online &&
      pinsRead.keptAtMs !== undefined &&
      trailsRead.keptAtMs === undefined
    : pinsRead.failure !== undefined;
  return (
    <>
      <LocationBanner
        deniedText={t(
          isCompact ? 'map.locationDeniedShort' : 'map.locationDenied',
        )}
      />
      <OfflineBanner read={trailsRead} />
      <PinUploadBanners />
      {showsPinWarning && (
        <Banner
          tone="caution"
          icon="map-marker-alert-outline"
          text={t('map.pinsFailed')}
          action={
            online
              ? { label: t('common.tryAgain'), onPress: pinsRead.refetch }
              : undefined
          }
        />
      )}
      {cityTrails !== 'ready' && (
        <DismissibleNote
          key={cityTrails}
          text={t(`map.cityTrails.${cityTrails}`)}
        />
      )}
      {!hasMap && <DismissibleNote text={t('map.noStreets')} />}
    </>
  );
}
