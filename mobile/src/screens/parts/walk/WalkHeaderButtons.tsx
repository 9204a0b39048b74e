import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../store/preferences/slice.ts';

export function WalkHeaderButtons(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { voice } = useAppSelector(selectPreferences);

  return (
    <>
      <IconButton
        icon="format-list-bulleted"
        label={t('walk.listHazards')}
        onPress={() => navigation.navigate('WalkList')}
      />
      <IconButton
        icon={voice ? 'volume-high' : 'volume-off'}
        label={t('walk.voice')}
        checked={voice}
        onPress={() => dispatch(preferencesChanged({ voice: !voice }))}
      />
    </>
  );
}
