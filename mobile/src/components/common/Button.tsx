import type { ReactNode } from 'react';
import {
  createStyles,
  floating,
  LARGE_TARGET_SIZE,
  radius,
  space,
  usePalette,
} from '../../styles/theme.ts';
import type { Colour } from '../../styles/tones.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Spinner } from './Spinner.tsx';
import { Touchable } from './Touchable.tsx';

const LOOKS = {
  primary: {
    fill: 'brand',
    pressed: 'brandPressed',
    edge: 'brandDeep',
    ink: 'onBrand',
  },
  secondary: { fill: 'teal', pressed: 'inkSoft', edge: 'teal', ink: 'onTeal' },
  outline: {
    fill: 'page',
    pressed: 'brandWash',
    edge: 'brandDeep',
    ink: 'ink',
  },
  danger: { fill: 'alert', pressed: 'inkSoft', edge: 'alert', ink: 'onStatus' },
  dangerOutline: {
    fill: 'page',
    pressed: 'alertWash',
    edge: 'alert',
    ink: 'alert',
  },
  disabled: {
    fill: 'surface',
    pressed: 'surface',
    edge: 'outline',
    ink: 'inkHint',
  },
} satisfies Record<string, Record<string, Colour>>;

interface Props {
  label: string;
  onPress(): void;
  /** For a screen reader, where the label alone leaves out whom or what it acts on. */
  spokenLabel?: string;
  kind?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  large?: boolean;
  /** Shares a wrapping row evenly with its neighbours. */
  grow?: boolean;
  floats?: boolean;
  disabled?: boolean;
  /** Shown in place of the label while the work runs. */
  busyLabel?: string | false;
}

export function Button({
  label,
  onPress,
  spokenLabel,
  kind = 'primary',
  icon,
  large,
  grow,
  floats,
  disabled,
  busyLabel,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const look = LOOKS[disabled ? 'disabled' : kind];
  return (
    <Touchable
      label={busyLabel || spokenLabel || label}
      onPress={onPress}
      disabled={disabled}
      busy={Boolean(busyLabel)}
      pressedFill={look.pressed}
      style={[
        styles.pill,
        large && styles.large,
        grow && styles.grow,
        floats && styles.floats,
        {
          backgroundColor: palette[look.fill],
          borderColor: palette[look.edge],
        },
      ]}
    >
      {busyLabel ? (
        <Spinner colour={look.ink} />
      ) : (
        icon && <Icon name={icon} size={22} colour={look.ink} />
      )}
      <AppText variant="button" colour={look.ink} centred>
        {busyLabel || label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  large: { minHeight: LARGE_TARGET_SIZE },
  grow: { flexGrow: 1, minWidth: '47%', paddingHorizontal: space.s },
  floats: floating(palette),
}));
