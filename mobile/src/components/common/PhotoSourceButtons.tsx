import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';
import { Column, Row } from './Layout.tsx';

export interface PhotoPicker {
  error: 'denied' | 'failed' | undefined;
  pickPhotos(source: 'camera' | 'library'): Promise<void>;
  openSettings(): void;
}

export function PhotoSourceButtons({
  picker: { error, pickPhotos, openSettings },
}: {
  picker: PhotoPicker;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <Row wrap>
        <Button
          grow
          kind="outline"
          icon="camera-outline"
          label={t('common.photo.camera')}
          onPress={() => pickPhotos('camera')}
        />
        <Button
          grow
          kind="outline"
          icon="image-outline"
          label={t('common.photo.library')}
          onPress={() => pickPhotos('library')}
        />
      </Row>
      {error && (
        <Banner
          tone="alert"
          icon="camera-off-outline"
          text={t(`common.photo.${error}`)}
          action={
            error === 'denied'
              ? { label: t('common.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      )}
    </Column>
  );
}
