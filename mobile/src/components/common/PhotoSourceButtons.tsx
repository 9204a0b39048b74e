import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner.tsx';
import { Button } from './Button.tsx';
import { Column, Row } from './Layout.tsx';

type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Set until the picked files are resized and copied, which ends after the picker closes. */
  pendingSource: PhotoSource | undefined;
  error: 'denied' | 'failed' | undefined;
  pickPhotos(source: PhotoSource): Promise<void>;
  openSettings(): void;
}

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'image-outline' },
] as const;

export function PhotoSourceButtons({
  picker: { pendingSource, error, pickPhotos, openSettings },
}: {
  picker: PhotoPicker;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="s">
      <Row wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            grow
            kind="outline"
            icon={icon}
            label={t(`common.photo.${source}`)}
            busyLabel={source === pendingSource && t('common.working')}
            onPress={() => pickPhotos(source)}
          />
        ))}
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
