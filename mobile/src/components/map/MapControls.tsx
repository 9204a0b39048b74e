import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.ts';
import { IconButton } from '../common/IconButton.tsx';

interface Props {
  /** Side by side, where the screen is too short for a column. */
  flat?: boolean;
  onZoom(levels: number): void;
  onLocate(): void;
}

export function MapControls({ flat, onZoom, onLocate }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.controls, flat && styles.flat]}>
      <IconButton
        kind="map"
        icon="plus"
        label={t('map.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <IconButton
        kind="map"
        icon="minus"
        label={t('map.zoomOut')}
        onPress={() => onZoom(-1)}
      />
      <IconButton
        kind="mapBrand"
        icon="crosshairs-gps"
        label={t('map.locate')}
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.s, alignSelf: 'flex-end' },
  flat: { flexDirection: 'row' },
});
