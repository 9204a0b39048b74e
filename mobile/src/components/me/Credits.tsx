import type { CallReply } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow.tsx';
import { Ruled } from '../common/Ruled.tsx';

export function Credits({ city }: { city: CallReply<'city'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Ruled>
      {city.hasMap && (
        <ListRow
          title={t('preferences.credits.map')}
          details={[city.mapCredit]}
        />
      )}
      <ListRow
        title={t('preferences.credits.cityTrails')}
        details={[city.trailCredit || t('preferences.credits.cityFallback')]}
      />
      <ListRow
        title={t('preferences.credits.community')}
        details={[t('preferences.credits.communitySource')]}
      />
      <ListRow
        title={t('preferences.credits.design')}
        details={[t('preferences.credits.designSource')]}
      />
    </Ruled>
  );
}
