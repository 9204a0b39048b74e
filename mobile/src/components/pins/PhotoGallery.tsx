import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { Button } from '../common/Button.tsx';
import { Row } from '../common/Layout.tsx';
import { Sheet } from '../common/Sheet.tsx';
import { PhotoThumbnail } from './PhotoThumbnail.tsx';

const ENLARGED_HEIGHT_RATIO = 0.6;

export function PhotoGallery({ uris }: { uris: string[] }): ReactNode {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * ENLARGED_HEIGHT_RATIO;
  const [enlargedIndex, setEnlargedIndex] = useState<number | null>(null);
  if (uris.length === 0) {
    return null;
  }
  const closeViewer = (): void => setEnlargedIndex(null);
  const title = t('pins.photos.numbered', { number: (enlargedIndex ?? 0) + 1 });
  return (
    <Row wrap>
      {uris.map((uri, index) => (
        <PhotoThumbnail
          key={uri}
          uri={uri}
          icon="magnify-plus-outline"
          label={t('pins.photos.enlarge', { number: index + 1 })}
          onPress={() => setEnlargedIndex(index)}
        />
      ))}
      {enlargedIndex !== null && (
        <Sheet title={title} onClose={closeViewer}>
          <Image
            accessible
            aria-label={title}
            source={{ uri: uris[enlargedIndex] }}
            resizeMode="contain"
            style={{ height }}
          />
          <Button
            large
            kind="outline"
            label={t('common.close')}
            onPress={closeViewer}
          />
        </Sheet>
      )}
    </Row>
  );
}
