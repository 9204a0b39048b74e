import { logo } from '@evenway/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

/** Decorative: screen readers skip it, so write the name beside it. */
export function Logo({ size }: { size: number }): ReactElement {
  const { side, cornerRadius, ground, strokes } = logo;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={cornerRadius} fill={ground} />
        {strokes.map(({ path, width, color }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
