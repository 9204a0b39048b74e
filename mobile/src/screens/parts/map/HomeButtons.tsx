import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button.tsx';
import { IconButton } from '../../../components/common/IconButton.tsx';
import { Row } from '../../../components/common/Layout.tsx';
import { MapControls } from '../../../components/map/MapControls.tsx';
import { useHomeLayout } from '../../../components/map/useHomeLayout.ts';
import type { MapBrowsing } from '../../../hooks/useMapBrowsing.ts';
import { useWalkLauncher } from '../../../hooks/useWalkLauncher.ts';
import { useIsLargeText } from '../../../utils/useIsLargeText.ts';

function RecordOrResumeButton(): ReactNode {
  const { t } = useTranslation();
  const { walking, record, backToWalk } = useWalkLauncher();
  const isLargeText = useIsLargeText();
  const icon = walking ? 'navigation-variant' : 'record';
  return (
    <Button
      floats
      icon={isLargeText ? undefined : icon}
      label={t(walking ? 'map.backToWalk' : 'map.record')}
      onPress={walking ? backToWalk : record}
    />
  );
}

function DropPinButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const props = {
    icon: 'map-marker-plus-outline',
    label: t('map.dropPin'),
    onPress: () => navigation.navigate('DropPin', {}),
  } as const;
  return useHomeLayout() === 'overlay' ? (
    <Button floats kind="outline" {...props} />
  ) : (
    <IconButton kind="map" {...props} />
  );
}

export function HomeButtons({
  browsing,
}: {
  browsing: MapBrowsing;
}): ReactNode {
  const isLandscape = useHomeLayout() === 'sidePanel';
  const controls = (
    <MapControls
      flat={isLandscape}
      onZoom={browsing.zoomBy}
      onLocate={browsing.locate}
    />
  );
  return isLandscape ? (
    <Row wrap style={styles.row}>
      <RecordOrResumeButton />
      <DropPinButton />
      <View style={styles.trailing}>{controls}</View>
    </Row>
  ) : (
    <Row style={styles.row}>
      <Row fill wrap style={styles.row}>
        <RecordOrResumeButton />
        <DropPinButton />
      </Row>
      {controls}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
});
