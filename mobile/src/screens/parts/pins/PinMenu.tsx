import type { Pin } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MoreMenu,
  type MenuItem,
} from '../../../components/common/MoreMenu.tsx';
import { useAppDispatch } from '../../../hooks/useStore.ts';
import { removePin } from '../../../store/outbox/pins.ts';

interface Props {
  pin: Pin;
  isAuthor: boolean;
  onDeleted(): void;
}

export function PinMenu({ pin, isAuthor, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const editItem: MenuItem = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('EditPin', { pinId: pin.id }),
  };
  const deleteItem: MenuItem = {
    icon: 'delete-outline',
    label: t('common.delete'),
    confirm: {
      title: t('pins.deletion.title'),
      message: t('pins.deletion.message'),
    },
    onPress: async () => {
      const result = await dispatch(removePin(pin.id));
      if (result.ok) {
        onDeleted();
      }
      return result;
    },
  };
  const reportItem: MenuItem = {
    icon: 'flag-outline',
    label: t('common.report'),
    onPress: () =>
      navigation.navigate('Report', { target: 'pin', targetId: pin.id }),
  };
  return (
    <MoreMenu
      subject={t(`terms.category.${pin.category}`)}
      items={isAuthor ? [editItem, deleteItem] : [reportItem]}
    />
  );
}
