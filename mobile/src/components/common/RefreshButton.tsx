import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../styles/theme.ts';
import { Icon } from './Icon.tsx';
import { Spinner } from './Spinner.tsx';
import { Touchable } from './Touchable.tsx';
import type { Refreshable } from './usePullToRefresh.tsx';

interface Props {
  label: string;
  read: Refreshable;
}

/** The alternative to pull to refresh, for users who cannot make a drag gesture. */
export function RefreshButton({ label, read }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      busy={read.fetching}
      onPress={read.refetch}
      style={styles.button}
    >
      {read.fetching ? <Spinner /> : <Icon name="refresh" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
