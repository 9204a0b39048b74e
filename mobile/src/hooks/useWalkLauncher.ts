import type { TrailDetail } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { startWalk } from '../store/walk/commands.ts';
import { selectWalk } from '../store/walk/selectors.ts';
import { useAppDispatch, useAppSelector } from './useStore.ts';

interface WalkLauncher {
  /** A walk is open, so no other can start. */
  walking: boolean;
  /** `keptAtMs` is the age of the detail, if it is a kept copy. */
  follow(detail: TrailDetail, keptAtMs: number | undefined): void;
  record(): void;
  backToWalk(): void;
}

export function useWalkLauncher(): WalkLauncher {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const backToWalk = (): void =>
    navigation.navigate('Walk', undefined, { pop: true });
  return {
    walking: useAppSelector(state => selectWalk(state) !== null),
    follow: (detail, keptAtMs) => {
      void dispatch(startWalk(detail, keptAtMs));
      backToWalk();
    },
    record: () => {
      void dispatch(startWalk(null));
      backToWalk();
    },
    backToWalk,
  };
}
