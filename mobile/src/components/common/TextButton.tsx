import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  onPress(): void;
  /** For a screen reader, where the label alone leaves out whom or what it acts on. */
  spokenLabel?: string;
  icon?: IconName;
  destructive?: boolean;
}

export function TextButton({
  label,
  onPress,
  spokenLabel,
  icon,
  destructive,
}: Props): ReactNode {
  const colour = destructive ? 'alert' : 'brandDeep';
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      pressedFill={destructive ? 'alertWash' : 'brandWash'}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={20} colour={colour} />}
      <AppText variant="strong" colour={colour} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
});
