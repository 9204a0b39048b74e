import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET_SIZE, usePalette } from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';

interface Props {
  /** All that a screen reader says of it, so it must cover what the children show. */
  label: string;
  onPress(): void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch' | 'tab';
  checked?: boolean;
  selected?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Ignores presses but, unlike `disabled`, keeps the focus. */
  busy?: boolean;
  pressedFill?: Colour;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** The one pressable. Every control is built on it, so none lacks a role, a label or a target. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  checked,
  selected,
  expanded,
  busy,
  pressedFill = 'brandWash',
  style,
  ...rest
}: Props): ReactNode {
  const backgroundColor = usePalette()[pressedFill];
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      aria-expanded={expanded}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && { backgroundColor },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET_SIZE, minHeight: TARGET_SIZE },
});
