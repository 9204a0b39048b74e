import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner.tsx';
import { useAppSelector } from '../../../hooks/useStore.ts';
import { selectRefused } from '../../../store/outbox/selectors.ts';

export function RefusedUploadsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state => selectRefused(state).length);
  return (
    count > 0 && (
      <Banner
        tone="alert"
        icon="cloud-alert-outline"
        text={t('me.uploads.refusedBanner', { count })}
        action={{
          label: t('me.uploads.review'),
          onPress: () => navigation.navigate('Uploads'),
        }}
      />
    )
  );
}
