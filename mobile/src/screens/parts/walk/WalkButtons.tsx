import {
  MIN_RECORDING_POINTS,
  MIN_TRAIL_LENGTH_M,
  type TrackTotals,
} from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { WalkButton } from '../../../components/walk/WalkButton.tsx';
import { WalkEndSheet } from '../../../components/walk/WalkEndSheet.tsx';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard.ts';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { useWalkEnding } from '../../../hooks/useWalkEnding.ts';
import type { RootState } from '../../../store/rootReducer.ts';
import { pauseWalk, resumeWalk } from '../../../store/walk/commands.ts';
import { selectGuidance, selectTotals } from '../../../store/walk/selectors.ts';
import { turnedBack, type CurrentWalk } from '../../../store/walk/slice.ts';
import { useFormat } from '../../../utils/useFormat.ts';

interface EndDialogProps {
  kind: CurrentWalk['kind'];
  totals: TrackTotals;
  onClose(): void;
}

function EndDialog({ kind, totals, onClose }: EndDialogProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { createSaveAction, discardAndOpenMap } = useWalkEnding();
  const saveAction = createSaveAction(kind, totals, onClose);
  const variant = saveAction ? kind : 'tooShort';
  return (
    <WalkEndSheet
      title={t(`walk.end.${variant}.title`)}
      message={t(`walk.end.${variant}.message`, {
        distance: format.distance(totals.distanceM),
        minLength: format.distance(MIN_TRAIL_LENGTH_M),
        minPoints: MIN_RECORDING_POINTS,
      })}
      distanceM={totals.distanceM}
      saveAction={saveAction}
      continueAction={{
        label: t(`walk.end.${kind}.continue`),
        onPress: onClose,
      }}
      primaryAction={saveAction ? 'save' : 'continue'}
      onDiscard={discardAndOpenMap}
      onClose={onClose}
    />
  );
}

/** Pause for a recording, Turn back on a trail, and Resume for either. */
export function WalkToggleButton({ walk }: { walk: CurrentWalk }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(state => selectGuidance(state)?.phase);
  const ignoreDoubleTap = useDoubleTapGuard();
  if (walk.status !== 'walking') {
    return (
      <WalkButton
        kind="secondary"
        icon="play"
        label={t('walk.resume')}
        onPress={ignoreDoubleTap(() => dispatch(resumeWalk()))}
      />
    );
  }
  if (walk.kind === 'record') {
    return (
      <WalkButton
        kind="outline"
        icon="pause"
        label={t('walk.pause')}
        onPress={ignoreDoubleTap(() => dispatch(pauseWalk()))}
      />
    );
  }
  return (
    <WalkButton
      kind="outline"
      icon="arrow-u-down-left"
      label={t('walk.turnBack')}
      disabled={!phase || phase === 'approaching'}
      onPress={ignoreDoubleTap(() => dispatch(turnedBack()))}
    />
  );
}

export function WalkEndButton({ walk }: { walk: CurrentWalk }): ReactNode {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const { saveWalk } = useWalkEnding();
  const hasArrived = useAppSelector(
    state => selectGuidance(state)?.phase === 'arrived',
  );
  // A snapshot, so that the dialog's buttons do not change while it is open.
  const [dialogTotals, setDialogTotals] = useState<TrackTotals | null>(null);
  const isRecording = walk.kind === 'record';

  function requestEnd(): void {
    if (hasArrived) {
      saveWalk(walk.kind);
    } else {
      setDialogTotals(selectTotals(store.getState()));
    }
  }

  return (
    <>
      <WalkButton
        kind={hasArrived ? 'secondary' : 'outline'}
        icon={isRecording ? 'stop' : 'flag-checkered'}
        label={isRecording ? t('walk.stop') : t('walk.finish')}
        onPress={requestEnd}
      />
      {dialogTotals && (
        <EndDialog
          kind={walk.kind}
          totals={dialogTotals}
          onClose={() => setDialogTotals(null)}
        />
      )}
    </>
  );
}
