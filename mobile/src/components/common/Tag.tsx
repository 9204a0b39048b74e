import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette } from '../../styles/theme.ts';
import { TONES, type Tone } from '../../styles/tones.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Row } from './Layout.tsx';

interface Props {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** A status in words, with an icon so that it never rests on colour. */
export function Tag({ label, icon, tone = 'neutral' }: Props): ReactNode {
  const palette = usePalette();
  const { accent, wash } = TONES[tone];
  const borderColor = palette[tone === 'neutral' ? 'divider' : wash];
  return (
    <Row
      gap="xs"
      style={[styles.tag, { backgroundColor: palette[wash], borderColor }]}
    >
      <Icon name={icon} size={18} colour={accent} />
      <AppText variant="label">{label}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.popup,
    borderWidth: 1,
  },
});
