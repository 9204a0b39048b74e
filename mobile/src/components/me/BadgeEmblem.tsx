import { palettes, type BadgeCode } from '@evenway/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';
import { usePalette } from '../../styles/theme.ts';
import { EMBLEM_VIEWBOX_SIZE, EMBLEMS, type EmblemPaint } from './emblems.ts';

const STROKE_WIDTH = 3.5;
const LOCKED_DASH = '5 7';

interface Props {
  code: BadgeCode;
  size: number;
  locked?: boolean;
}

/** Decorative: screen readers skip it, so write the badge's title beside it. */
export function BadgeEmblem({ code, size, locked = false }: Props): ReactNode {
  const palette = usePalette();
  const { hue, frame, shapes } = EMBLEMS[code];
  // An earned emblem has the same colours in both themes: the hue's deep shade on its bright one.
  const colours: Record<EmblemPaint, string> = locked
    ? {
        background: palette.page,
        foreground: palette.outline,
        highlight: palette.page,
      }
    : {
        background: palettes.dark[hue],
        foreground: palettes.light[hue],
        highlight: palettes.light.page,
      };

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${EMBLEM_VIEWBOX_SIZE} ${EMBLEM_VIEWBOX_SIZE}`}
      >
        <G
          stroke={colours.foreground}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d={frame}
            fill={colours.background}
            strokeWidth={locked ? STROKE_WIDTH / 2 : STROKE_WIDTH}
            strokeDasharray={locked ? LOCKED_DASH : undefined}
          />
          {shapes.map(({ path, fill, strokeWidth = STROKE_WIDTH }) => (
            <Path
              key={path}
              d={path}
              fill={fill ? colours[fill] : 'none'}
              strokeWidth={strokeWidth}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
