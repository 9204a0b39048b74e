import { selectUser } from '../store/session/slice.ts';
import { useAppSelector } from './useStore.ts';

export function useUserId(): string | undefined {
  return useAppSelector(state => selectUser(state)?.id);
}
