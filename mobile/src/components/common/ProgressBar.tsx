import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius } from '../../styles/theme.ts';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Left out where the words beside it already give the figure. */
  label?: string;
}

export function ProgressBar({ share, label }: Props): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.max(0, Math.min(1, share)) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(palette => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.control,
    backgroundColor: palette.divider,
  },
  fill: {
    height: 8,
    borderRadius: radius.control,
    backgroundColor: palette.brandDeep,
  },
}));
