import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLook, usePalette } from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';
import { Icon } from './Icon.tsx';

/** Decoration: put words beside it. */
export function Spinner({
  colour = 'brandDeep',
}: {
  colour?: Colour;
}): ReactNode {
  const palette = usePalette();
  return useLook().reducedMotion ? (
    <Icon name="timer-sand" size={20} colour={colour} />
  ) : (
    <ActivityIndicator aria-hidden color={palette[colour]} />
  );
}
