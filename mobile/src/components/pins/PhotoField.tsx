import { MAX_PIN_PHOTOS } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText.tsx';
import { Column, Row } from '../common/Layout.tsx';
import {
  PhotoSourceButtons,
  type PhotoPicker,
} from '../common/PhotoSourceButtons.tsx';
import { PhotoThumbnail } from './PhotoThumbnail.tsx';

export interface PhotoFieldProps {
  uris: string[];
  picker: PhotoPicker;
  onRemove(uri: string): void;
}

export function PhotoField({
  uris,
  picker,
  onRemove,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <Row wrap style={styles.caption}>
        <AppText variant="strong">{t('pins.photos.title')}</AppText>
        <AppText variant="small">
          {t('pins.photos.counter', { used: uris.length, max: MAX_PIN_PHOTOS })}
        </AppText>
      </Row>
      {uris.length > 0 && (
        <Row wrap>
          {uris.map((uri, index) => (
            <PhotoThumbnail
              key={uri}
              uri={uri}
              icon="close"
              label={t('pins.photos.remove', { number: index + 1 })}
              onPress={() => onRemove(uri)}
            />
          ))}
        </Row>
      )}
      {uris.length < MAX_PIN_PHOTOS && <PhotoSourceButtons picker={picker} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'space-between', rowGap: 0 },
});
