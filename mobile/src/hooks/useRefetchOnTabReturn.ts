import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * A tab stays mounted, so its reads would go stale. Returning from a pushed
 * screen does not call `refetch`, because new rows would shift the list.
 */
export function useRefetchOnTabReturn(refetch: () => void): void {
  const { key } = useRoute();
  const isSelected = useNavigationState(
    state => state.routes[state.index].key === key,
  );
  const wasSelected = useRef(isSelected);
  useEffect(() => {
    if (isSelected && !wasSelected.current) {
      refetch();
    }
    wasSelected.current = isSelected;
  }, [isSelected, refetch]);
}
