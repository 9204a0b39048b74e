import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button.tsx';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { Row } from '../../../components/common/Layout.tsx';
import { MapControls } from '../../../components/map/MapControls.tsx';
import { useMapRoom } from '../../../components/map/useMapRoom.ts';
import type { MapBrowsing } from '../../../hooks/useMapBrowsing.ts';
import { useWalkLauncher } from '../../../hooks/useWalkLauncher.ts';

export function HomeButtons({
  browsing,
}: {
  browsing: MapBrowsing;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { walking, record, backToWalk } = useWalkLauncher();
  const roomy = useMapRoom() === 'roomy';
  const walk = walking
    ? ({
        icon: 'navigation-variant',
        label: t('map.backToWalk'),
        onPress: backToWalk,
      } as const)
    : ({
        icon: 'record',
        label: t('map.record'),
        onPress: record,
      } as const);
  const pin = {
    icon: 'map-marker-plus-outline',
    label: t('map.dropPin'),
    onPress: () => navigation.navigate('DropPin', {}),
  } as const;
  return (
    <Row style={styles.row}>
      <Row fill wrap style={styles.row}>
        {roomy ? (
          <Button floats {...walk} />
        ) : (
          <IconButton kind="mapBrand" {...walk} />
        )}
        {roomy ? (
          <Button floats kind="outline" {...pin} />
        ) : (
          <IconButton kind="map" {...pin} />
        )}
      </Row>
      <MapControls
        flat={!roomy}
        onZoom={browsing.zoomBy}
        onLocate={browsing.locate}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', pointerEvents: 'box-none' },
});
