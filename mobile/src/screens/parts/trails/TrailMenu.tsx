import type { TrailSummary } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MoreMenu,
  type MenuItem,
} from '../../../components/common/MoreMenu.tsx';
import { useFileExport } from '../../../hooks/useFileExport.ts';
import { useWrite } from '../../../hooks/useWrite.ts';

interface Props {
  trail: TrailSummary;
  mine: boolean;
  onDeleted?(): void;
}

export function TrailMenu({ trail, mine, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gpx = useFileExport('trailGpx');
  const deletion = useWrite('deleteTrail');
  const trailId = trail.id;

  const items: (MenuItem | false)[] = [
    mine && {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('EditTrail', { trailId }),
    },
    {
      icon: 'tray-arrow-down',
      label: t('trail.exportGpx'),
      onPress: () => gpx.save({ trailId }, trail.name),
    },
    !mine &&
      trail.source === 'user' && {
        icon: 'flag-outline',
        label: t('common.report'),
        onPress: () =>
          navigation.navigate('Report', { target: 'trail', targetId: trailId }),
      },
    mine && {
      icon: 'delete-outline',
      label: t('common.delete'),
      confirm: {
        title: t('trail.deletion.title', { name: trail.name }),
        message: t('trail.deletion.message'),
      },
      onPress: async () => {
        const result = await deletion.send({ trailId });
        if (result.ok) {
          onDeleted?.();
        }
        return result;
      },
    },
  ];
  return <MoreMenu subject={trail.name} items={items} />;
}
