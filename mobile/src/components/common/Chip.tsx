import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  createStyles,
  radius,
  space,
  TARGET_SIZE,
} from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

interface Props {
  label: string;
  icon: IconName;
  checked: boolean;
  onChange(checked: boolean): void;
}

/** Drawn smaller than its target, so the press shows on the pill and not round it. */
export function Chip({ label, icon, checked, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.pill,
            checked && styles.checked,
            pressed && styles.pressed,
          ]}
        >
          <Icon
            name={checked ? 'check' : icon}
            size={18}
            colour={checked ? 'brandDeep' : 'inkSoft'}
          />
          <AppText variant="label">{label}</AppText>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(palette => ({
  target: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  checked: {
    borderColor: palette.brandDeep,
    backgroundColor: palette.brandWash,
  },
  pressed: { backgroundColor: palette.divider },
}));
