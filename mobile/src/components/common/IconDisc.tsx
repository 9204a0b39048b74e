import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme.ts';
import { TONES, type Tone } from '../../styles/tones.ts';
import { Icon, type IconName } from './Icon.tsx';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'brand',
  size = 40,
}: Props): ReactNode {
  const { accent, wash } = TONES[tone];
  const backgroundColor = usePalette()[wash];
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor, width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      <Icon name={icon} colour={accent} size={size * 0.6} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
