import {
  canSaveRecording,
  type TrackTotals,
  type TrailForm,
} from '@evenway/core';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../components/common/Banner.tsx';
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
  /** A dialog's save button. Undefined for a recording that is too short. */
  createSaveAction(
    kind: CurrentWalk['kind'],
    totals: TrackTotals,
    closeDialog: () => void,
  ): Action | undefined;
  /** Queues the walk, with a trail if `form` is given. */
  finishAndOpenSummary(form?: TrailForm): void;
  discardAndOpenMap(): void;
}

export function useWalkEnding(): WalkEnding {
  const { t } = useTranslation();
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

  const createSaveAction: WalkEnding['createSaveAction'] = (
    kind,
    totals,
    closeDialog,
  ) => {
    if (kind === 'record' && !canSaveRecording(totals)) {
      return undefined;
    }
    return {
      label: t(`walk.end.${kind}.save`),
      onPress: () => {
        closeDialog();
        saveWalk(kind);
      },
    };
  };

  function discardAndOpenMap(): void {
    dispatch(discardWalk());
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return {
    saveWalk,
    createSaveAction,
    finishAndOpenSummary,
    discardAndOpenMap,
  };
}
