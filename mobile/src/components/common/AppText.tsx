import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { ROUND_FONT, useLook, usePalette } from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';

type Variant = keyof typeof variants;

interface Props extends TextProps {
  variant?: Variant;
  colour?: Colour;
  centred?: boolean;
  /** A user or the city wrote it, so it may be in a script that Comfortaa lacks. */
  anyScript?: boolean;
}

const ROUND_VARIANTS: Variant[] = ['title', 'heading', 'figure', 'button'];
const HEADING_LEVELS: Partial<Record<Variant, number>> = {
  title: 1,
  heading: 2,
};

export function AppText({
  variant = 'body',
  colour,
  centred,
  anyScript,
  style,
  ...rest
}: Props): ReactNode {
  const palette = usePalette();
  const round =
    useLook().roundHeadings && !anyScript && ROUND_VARIANTS.includes(variant);
  const level = HEADING_LEVELS[variant];
  const color = palette[colour ?? (variant === 'small' ? 'inkSoft' : 'ink')];
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles.base,
        variants[variant],
        round && styles.round,
        centred && styles.centred,
        { color },
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  figure: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: 0.75,
  },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  lead: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  round: ROUND_FONT,
  centred: { textAlign: 'center' },
});
