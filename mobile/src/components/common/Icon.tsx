import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { usePalette } from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 24, colour = 'ink' }: Props): ReactNode {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[colour]}
    />
  );
}
