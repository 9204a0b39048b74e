import { useState, type ReactElement } from 'react';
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
  return (
    read && (
      <RefreshControl
        refreshing={pulled}
        onRefresh={async () => {
          setPulled(true);
          await read.refetch();
          setPulled(false);
        }}
        tintColor={palette.brandDeep}
        colors={[palette.brandDeep]}
        progressBackgroundColor={palette.surface}
      />
    )
  );
}
