import { useEffect, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../styles/theme.ts';
import type { Read } from '../../utils/read.ts';

export type Refreshable = Pick<Read<unknown>, 'fetching' | 'refetch'>;

/** Spins only after a pull, or each live update would jolt the list. */
export function usePullToRefresh(
  read: Refreshable | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [pulled, setPulled] = useState(false);
  const fetching = read?.fetching;
  useEffect(() => {
    if (pulled && !fetching) {
      setPulled(false);
    }
  }, [pulled, fetching]);
  return (
    read && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={() => {
          read.refetch();
          setPulled(true);
        }}
        tintColor={palette.brandDeep}
        colors={[palette.brandDeep]}
        progressBackgroundColor={palette.surface}
      />
    )
  );
}
