import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  checked: boolean;
  busy?: boolean;
  onChange(checked: boolean): void;
}

/** The whole row is the switch, since the platform's own is too small a target. */
export function ToggleRow({
  label,
  checked,
  busy,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      checked={checked}
      busy={busy}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <AppText variant="strong">{label}</AppText>
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={[styles.thumb, checked && styles.thumbOn]}>
          {checked && <Icon name="check" size={16} colour="brand" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    borderRadius: radius.control,
  },
  track: {
    width: 54,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.brandDeep,
    backgroundColor: palette.brand,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.outline,
  },
  thumbOn: { backgroundColor: palette.onBrand },
}));
