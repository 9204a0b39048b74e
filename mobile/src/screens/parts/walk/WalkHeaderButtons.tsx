import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../store/preferences/slice.ts';
import { selectWalkArea } from '../../../store/walk/nearbyPins.ts';

export function WalkHeaderButtons({
  trailId,
}: {
  trailId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const bounds = useAppSelector(selectWalkArea);
  const { voice } = useAppSelector(selectPreferences);

  function openList(): void {
    if (trailId) {
      navigation.navigate('TrailDetail', { trailId });
    } else if (bounds) {
      navigation.navigate('MapList', {
        bounds,
        search: { kind: 'area', bounds, filter: {} },
      });
    }
  }

  return (
    <>
      {(trailId !== null || bounds !== null) && (
        <IconButton
          icon="format-list-bulleted"
          label={t('walk.listHazards')}
          onPress={openList}
        />
      )}
      <IconButton
        icon={voice ? 'volume-high' : 'volume-off'}
        label={t('walk.voice')}
        checked={voice}
        onPress={() => dispatch(preferencesChanged({ voice: !voice }))}
      />
    </>
  );
}
