import {
  boundsOf,
  fromLineString,
  splitAtGaps,
  type TrailDetail,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { useSurroundings } from '../../utils/surroundings.ts';
import { endsOverlay } from '../map/endsOverlay.ts';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { landmarkOverlay, pinOverlay } from '../map/markerOverlays.ts';
import { trailOverlay } from '../map/trailOverlay.ts';

interface Props {
  surface: MapSurface;
  detail: TrailDetail;
}

export function TrailMap({
  surface,
  detail: { trail, pins, landmarks },
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { nowMs } = useSurroundings();
  const { path, gaps, source } = trail;
  const drawing = useMemo(() => {
    const points = fromLineString(path);
    return {
      bounds: boundsOf(points),
      overlays: [
        trailOverlay(
          'trail',
          [{ kind: source, parts: splitAtGaps(points, gaps) }],
          palette,
        ),
        endsOverlay(t, points, palette),
        landmarkOverlay(landmarks, palette, true),
        pinOverlay(pins, nowMs(), palette),
      ],
    };
  }, [path, gaps, source, landmarks, pins, palette, t, nowMs]);
  return (
    <MapInset surface={surface} label={t('trail.mapLabel')} {...drawing} />
  );
}
