import type { Landmark, LatLng } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, floating, radius, space } from '../../styles/theme.ts';
import { IconButton } from '../common/IconButton.tsx';
import { LandmarkRow } from './LandmarkRow.tsx';

interface Props {
  landmark: Landmark;
  origin: LatLng | null;
  onClose(): void;
}

export function LandmarkPreview({ onClose, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().popup}>
      <LandmarkRow
        {...row}
        trailing={
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        }
      />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  popup: {
    ...floating(palette),
    paddingLeft: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.popup,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
