import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../../../components/common/EmptyNotice.tsx';
import type { IconName } from '../../../components/common/Icon.tsx';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
}

/** For the user's own lists, which are all filled from the map. */
export function EmptyListNotice(props: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyNotice
      {...props}
      action={{
        label: t('me.openMap'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
