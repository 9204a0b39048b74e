import { boundsOf, fromLineString, type CallReply } from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { endsOverlay } from '../map/endsOverlay.ts';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { trailOverlay } from '../map/trailOverlay.ts';

interface Props {
  surface: MapSurface;
  /** Must not be empty. */
  lines: CallReply<'walk'>['lines'];
}

export function PastWalkMap({ surface, lines }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const drawing = useMemo(() => {
    const parts = lines.map(fromLineString);
    const points = parts.flat();
    return {
      bounds: boundsOf(points),
      overlays: [
        trailOverlay('walk', [{ kind: 'active', parts }], palette),
        endsOverlay(t, points, palette),
      ],
    };
  }, [lines, palette, t]);
  return (
    <MapInset
      surface={surface}
      label={t('me.pastWalk.mapLabel')}
      height={280}
      {...drawing}
    />
  );
}
