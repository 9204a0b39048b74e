import { boundsOf, type LatLng } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { endsOverlay } from '../map/endsOverlay.ts';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { trailOverlay } from '../map/trailOverlay.ts';

interface Props {
  surface: MapSurface;
  lines: LatLng[][];
}

/** The track of a finished walk. Renders nothing if `lines` is empty. */
export function WalkedMap({ surface, lines }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const points = useMemo(() => lines.flat(), [lines]);
  const overlays = useMemo(
    () => [
      trailOverlay(
        'walk',
        lines.map(line => ({ kind: 'active', parts: [line] })),
        palette,
      ),
      endsOverlay(t, points, palette),
    ],
    [lines, points, palette, t],
  );
  return (
    points.length > 0 && (
      <MapInset
        surface={surface}
        label={t('walk.summary.mapLabel')}
        bounds={boundsOf(points)}
        overlays={overlays}
      />
    )
  );
}
