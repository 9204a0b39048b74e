import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSurroundings } from '../../utils/surroundings.ts';
import { Banner } from './Banner.tsx';

/** For a form whose submission is not queued: warns before the user types. */
export function OfflineFormBanner(): ReactNode {
  const { t } = useTranslation();
  const { online } = useSurroundings();
  return (
    !online && (
      <Banner
        tone="caution"
        icon="cloud-off-outline"
        text={t('common.offlineForm')}
      />
    )
  );
}
