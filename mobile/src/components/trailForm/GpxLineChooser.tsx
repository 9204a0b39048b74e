import {
  boundsOf,
  fromLineString,
  MIN_TRAIL_LENGTH_M,
  PAGE_SIZE,
  type GpxLine,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { ChoiceGroup } from '../common/ChoiceGroup.tsx';
import { useRowLimit } from '../common/useRowLimit.tsx';
import type { MapSurface } from '../map/MapCanvas.tsx';
import { MapInset } from '../map/MapInset.tsx';
import { trailOverlay } from '../map/trailOverlay.ts';

interface Props {
  surface: MapSurface;
  /** One or more. */
  lines: GpxLine[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function isTooShort({ lengthM }: GpxLine): boolean {
  return lengthM < MIN_TRAIL_LENGTH_M;
}

export function GpxLineChooser({
  surface,
  lines,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { limit, showMoreButton } = useRowLimit(
    lines.length,
    t('trailForm.gpx.choose'),
    Math.max(PAGE_SIZE, selectedIndex + 1),
  );
  const pointLists = useMemo(
    () => lines.map(({ path }) => fromLineString(path)),
    [lines],
  );
  const selectedPoints = pointLists[selectedIndex];
  const overlays = [
    useMemo(
      () =>
        trailOverlay(
          'all-lines',
          pointLists.map(points => ({ kind: 'covered', parts: [points] })),
          palette,
        ),
      [pointLists, palette],
    ),
    useMemo(
      () =>
        trailOverlay(
          'selected-line',
          [{ kind: 'active', parts: [selectedPoints] }],
          palette,
        ),
      [selectedPoints, palette],
    ),
  ];

  function describeLength(line: GpxLine): string {
    const length = format.distance(line.lengthM);
    return isTooShort(line) ? t('trailForm.gpx.tooShort', { length }) : length;
  }

  return (
    <>
      <MapInset
        surface={surface}
        label={t('trailForm.gpx.mapLabel')}
        bounds={boundsOf(selectedPoints)}
        overlays={overlays}
      />
      <ChoiceGroup
        layout="rows"
        label={t('trailForm.gpx.choose')}
        choices={lines.slice(0, limit).map((line, index) => ({
          value: String(index),
          label:
            line.name || t('trailForm.gpx.unnamedLine', { number: index + 1 }),
          hint: describeLength(line),
        }))}
        value={String(selectedIndex)}
        onChange={value => onSelect(Number(value))}
      />
      {showMoreButton}
    </>
  );
}
