import {
  boundsOf,
  splitAtGaps,
  type LatLng,
  type TrailShape,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import { Banner } from '../common/Banner.tsx';
import { GAP_EMBLEM } from '../common/icons.ts';
import { Column } from '../common/Layout.tsx';
import { endsOverlay } from '../map/endsOverlay.ts';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { createProgressOverlay } from '../map/progressOverlay.ts';
import { trailOverlay } from '../map/trailOverlay.ts';

interface Props {
  surface: MapSurface;
  untrimmedLines: LatLng[][];
  shape: TrailShape;
  isTrimmed: boolean;
}

const UNTRIMMED_LINE_WIDTH = 4;

export function TrailPreview({
  surface,
  untrimmedLines,
  shape,
  isTrimmed,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const length = useFormat().distance(shape.lengthM);
  const bounds = useMemo(
    () => boundsOf(untrimmedLines.flat()),
    [untrimmedLines],
  );
  const overlays = useMemo(
    () => [
      createProgressOverlay(
        'untrimmed',
        untrimmedLines,
        palette.lineCovered,
        UNTRIMMED_LINE_WIDTH,
      ),
      trailOverlay(
        'trail',
        [{ kind: 'active', parts: splitAtGaps(shape.points, shape.gaps) }],
        palette,
      ),
      endsOverlay(t, shape.points, palette),
    ],
    [untrimmedLines, shape, palette, t],
  );
  const trimmedText = t('trailForm.trimmedLength', { length });
  useAnnouncement(isTrimmed ? trimmedText : undefined);

  return (
    <Column gap="s">
      {shape.gaps.length > 0 && (
        <Banner
          {...GAP_EMBLEM}
          text={t('trailForm.gaps', { count: shape.gaps.length })}
        />
      )}
      <MapInset
        surface={surface}
        label={t('trailForm.previewLabel', { length })}
        bounds={bounds}
        overlays={overlays}
        height={190}
      />
      <AppText variant="small">
        {isTrimmed ? trimmedText : t('trailForm.length', { length })}
      </AppText>
    </Column>
  );
}
