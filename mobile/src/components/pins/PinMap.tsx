import { boundsOf, padBounds } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import type { ShownPin } from '../../utils/unsent.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Column } from '../common/Layout.tsx';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { pinOverlay } from '../map/markerOverlays.ts';

interface Props {
  surface: MapSurface;
  pin: ShownPin;
}

const MAP_RADIUS_M = 50;

export function PinMap({ surface, pin }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { nowMs } = useSurroundings();
  const overlays = useMemo(
    () => [pinOverlay([pin], nowMs(), palette)],
    [pin, nowMs, palette],
  );
  return (
    <Column gap="xs">
      <MapInset
        surface={surface}
        label={t('pins.mapLabel')}
        bounds={padBounds(boundsOf([pin]), MAP_RADIUS_M)}
        overlays={overlays}
        height={160}
      />
      {pin.accuracyM !== null && (
        <AppText variant="small">
          {t('pins.accuracy', {
            distance: format.distance(Math.ceil(pin.accuracyM)),
          })}
        </AppText>
      )}
    </Column>
  );
}
