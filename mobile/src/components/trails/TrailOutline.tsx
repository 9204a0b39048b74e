import {
  boundsOf,
  centreOf,
  decodeLine,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLng,
  type TrailSummary,
} from '@evenway/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../styles/theme.ts';

interface Props {
  trail: Pick<TrailSummary, 'outline' | 'source'>;
  width: number;
  height: number;
  strokeWidth?: number;
}

/** SVG path data for the line, centred and in its true proportions. */
function fitOutline(
  outline: string[],
  width: number,
  height: number,
  margin: number,
): string {
  const parts = outline.map(decodeLine);
  const bounds = boundsOf(parts.flat());
  const centre = centreOf(bounds);
  const lngShare = metresPerDegreeLng(centre.lat) / METRES_PER_DEGREE_LAT;
  const degreesPerPoint =
    Math.max(
      ((bounds.east - bounds.west) * lngShare) / (width - 2 * margin),
      (bounds.north - bounds.south) / (height - 2 * margin),
    ) || 1;
  return parts
    .map(part => {
      const points = part.map(({ lat, lng }) => {
        const x = width / 2 + ((lng - centre.lng) * lngShare) / degreesPerPoint;
        const y = height / 2 - (lat - centre.lat) / degreesPerPoint;
        return `${x.toFixed(1)} ${y.toFixed(1)}`;
      });
      return `M${points.join('L')}`;
    })
    .join('');
}

export function TrailOutline({
  trail,
  width,
  height,
  strokeWidth = 2.5,
}: Props): ReactNode {
  const palette = usePalette();
  const path = useMemo(
    () => fitOutline(trail.outline, width, height, strokeWidth),
    [trail.outline, width, height, strokeWidth],
  );
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill="none"
          stroke={
            trail.source === 'public' ? palette.lineCity : palette.lineCommunity
          }
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
