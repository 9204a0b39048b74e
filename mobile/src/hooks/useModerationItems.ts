import type { Person } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../components/common/MoreMenu.tsx';
import type { StackParams } from '../utils/routes.ts';
import { useWrite } from './useWrite.ts';

/** The menu items for another user's content: report it, or block `author`. */
export function useModerationItems(
  reportParams: StackParams['Report'],
  author: Pick<Person, 'userId' | 'nickname'>,
): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useWrite('block');
  const { userId, nickname } = author;
  return [
    {
      icon: 'flag-outline',
      label: t('common.report'),
      onPress: () => navigation.navigate('Report', reportParams),
    },
    {
      icon: 'account-cancel-outline',
      label: t('friends.block.label', { nickname }),
      confirm: {
        title: t('friends.block.title', { nickname }),
        message: t('friends.block.message'),
      },
      onPress: () => block.send({ userId }),
    },
  ];
}
