import { palettes, type Palette, type Theme } from '@evenway/core';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const space = {
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;
export const radius = {
  control: 8,
  bubble: 10,
  card: 12,
  popup: 16,
  sheet: 20,
  pill: 28,
} as const;

// Android falls back to the system font if a weight is asked of a one-weight family.
export const ROUND_FONT = {
  fontFamily: 'Comfortaa-Bold',
  fontWeight: 'normal',
} as const;

export const TARGET_SIZE = 48;
export const LARGE_TARGET_SIZE = 56;
export const CAMERA_MOVE_MS = 400;

export interface Look {
  theme: Theme;
  /** False for Korean, which Comfortaa cannot write. */
  roundHeadings: boolean;
  reducedMotion: boolean;
}

export const LookContext = createContext<Look>({
  theme: 'light',
  roundHeadings: true,
  reducedMotion: false,
});

export function useLook(): Look {
  return useContext(LookContext);
}

export function usePalette(): Palette {
  return palettes[useLook().theme];
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useLook().theme];
  };
}

export function floating(palette: Palette): { boxShadow: string } {
  return { boxShadow: `0 2px 6px ${palette.shadow}` };
}
