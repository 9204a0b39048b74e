import { selectInForeground } from '../phone/slice.ts';
import type { RootState } from '../rootReducer.ts';

export function selectInUse(state: RootState): boolean {
  return selectInForeground(state);
}
