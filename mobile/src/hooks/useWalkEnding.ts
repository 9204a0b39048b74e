import type { TrailForm } from '@evenway/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  discardWalk,
  finishWalk,
  stopRecording,
} from '../store/walk/commands.ts';
import type { CurrentWalk } from '../store/walk/slice.ts';
import { useAppDispatch } from './useStore.ts';

interface WalkEnding {
  /** Finishes a followed walk; stops a recording and opens the trail form. */
  saveWalk(kind: CurrentWalk['kind']): void;
  /** Queues the walk, with a trail if `form` is given. */
  finishAndOpenSummary(form?: TrailForm): void;
  discardAndOpenMap(): void;
}

export function useWalkEnding(): WalkEnding {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function finishAndOpenSummary(form?: TrailForm): void {
    void dispatch(finishWalk(form));
    // Reusing the key keeps the tabs mounted.
    navigation.dispatch(({ routes: [tabs] }) =>
      CommonActions.reset({
        index: 1,
        routes: [{ key: tabs.key, name: 'Tabs' }, { name: 'WalkSummary' }],
      }),
    );
  }

  function saveWalk(kind: CurrentWalk['kind']): void {
    if (kind === 'follow') {
      finishAndOpenSummary();
    } else {
      dispatch(stopRecording());
      navigation.navigate('SaveRecording');
    }
  }

  function discardAndOpenMap(): void {
    dispatch(discardWalk());
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return { saveWalk, finishAndOpenSummary, discardAndOpenMap };
}
