import {
  distanceM,
  lineLengthM,
  UNCHECKED_BREAK_M,
  type LatLng,
  type Trail,
} from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat.ts';
import { Figures } from '../common/Figures.tsx';

interface Props {
  trail: Trail;
  /** The points of `trail.path`. */
  points: LatLng[];
}

export function TrailFigures({ trail, points }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figures: { label: string; value: string }[] = [
    { label: t('trail.length'), value: format.distance(trail.lengthM) },
    { label: t('trail.time'), value: format.minutes(trail.estMinutes) },
  ];
  if (trail.gaps.length > 0) {
    const uncheckedM = trail.gaps.reduce(
      (sum, index) => sum + distanceM(points[index], points[index + 1]),
      0,
    );
    figures.push({
      label: t('trail.uncheckedLength'),
      value: format.distance(Math.round(uncheckedM)),
    });
    // `lengthM` excludes the breaks between a recording's segments, but a follower has to cross them.
    const totalM = Math.round(lineLengthM(points));
    if (totalM - trail.lengthM > UNCHECKED_BREAK_M) {
      figures.push({
        label: t('trail.lengthWithGaps'),
        value: format.distance(totalM),
      });
    }
  }
  if (trail.ratingCount > 0) {
    figures.push({
      label: t('trail.rating'),
      value: t('trail.outOfFive', { rating: trail.ratingAvg.toFixed(1) }),
    });
  }
  return <Figures columns={figures.length > 3 ? 2 : 3} figures={figures} />;
}
