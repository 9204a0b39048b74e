import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { TrailCardActions } from '../components/trails/TrailCard.tsx';
import type { CallFailure } from '../ports/backend.ts';
import { selectSavedTrails } from '../store/savedTrails/slice.ts';
import { useSurroundings } from '../utils/surroundings.ts';
import { useAppSelector } from './useStore.ts';
import { useWrite } from './useWrite.ts';

export interface TrailActions {
  /** Keeps its identity, so that cards need not render again. */
  actions: TrailCardActions;
  savedIds: readonly string[];
  /** Why the last star did not take. */
  failure: CallFailure | undefined;
  dismissFailure(): void;
  /** The props of the screen's `SavedTrailRemovalSheet`. */
  removal: { trailId: string | undefined; onClose(): void };
}

export function useTrailActions(): TrailActions {
  const navigation = useNavigation();
  const { online } = useSurroundings();
  const [trailIdToRemove, setTrailIdToRemove] = useState<string>();
  const savedIds = useAppSelector(
    state => selectSavedTrails(state).map(({ summary }) => summary.id),
    shallowEqual,
  );
  const {
    send: save,
    reset: resetSave,
    failure: saveFailure,
  } = useWrite('saveTrail');
  const {
    send: unsave,
    reset: resetUnsave,
    failure: unsaveFailure,
  } = useWrite('unsaveTrail');
  const handlers = useMemo((): Pick<
    TrailActions,
    'actions' | 'dismissFailure'
  > => {
    const dismissFailure = (): void => {
      resetSave();
      resetUnsave();
    };
    return {
      dismissFailure,
      actions: {
        onOpen: trailId => navigation.navigate('TrailDetail', { trailId }),
        onSave: (trailId, saved) => {
          dismissFailure();
          if (saved) {
            void save({ trailId });
          } else if (online) {
            void unsave({ trailId });
          } else {
            // Needs confirmation, because the trail cannot be downloaded again offline.
            setTrailIdToRemove(trailId);
          }
        },
      },
    };
  }, [navigation, online, save, unsave, resetSave, resetUnsave]);
  return {
    ...handlers,
    savedIds,
    failure: saveFailure ?? unsaveFailure,
    removal: {
      trailId: trailIdToRemove,
      onClose: () => setTrailIdToRemove(undefined),
    },
  };
}
