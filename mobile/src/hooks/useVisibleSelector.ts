import { selectInForeground } from '../store/phone/slice.ts';
import type { RootState } from '../store/rootReducer.ts';
import { useInView } from '../utils/surroundings.ts';
import { useAppSelector } from './useStore.ts';

/** False while another screen covers the calling one, or the app is in the background. */
export function useIsVisible(): boolean {
  const inView = useInView();
  return useAppSelector(selectInForeground) && inView;
}

/**
 * For values that change with every GPS fix. It holds its last value while the
 * screen is not visible, so a walk with the phone locked renders nothing.
 */
export function useVisibleSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isVisible = useIsVisible();
  return useAppSelector(
    selector,
    (previous, next) => !isVisible || previous === next,
  );
}
