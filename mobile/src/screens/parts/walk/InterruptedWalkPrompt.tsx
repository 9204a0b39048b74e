import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkEndSheet } from '../../../components/walk/WalkEndSheet.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { useWalkEnding } from '../../../hooks/useWalkEnding.ts';
import { useWalkLauncher } from '../../../hooks/useWalkLauncher.ts';
import { resumeWalk } from '../../../store/walk/commands.ts';
import { selectTotals, selectWalk } from '../../../store/walk/selectors.ts';
import type { CurrentWalk } from '../../../store/walk/slice.ts';
import { useFormat } from '../../../utils/useFormat.ts';

interface DialogProps {
  walk: CurrentWalk;
  onClose(): void;
}

function ResumeDialog({ walk, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { backToWalk } = useWalkLauncher();
  const { createSaveAction, discardAndOpenMap } = useWalkEnding();
  const totals = useAppSelector(selectTotals);
  return (
    <WalkEndSheet
      title={t('walk.end.interrupted.title')}
      message={t('walk.end.interrupted.message', {
        age: format.age(walk.changedAtMs),
        distance: format.distance(totals.distanceM),
      })}
      distanceM={totals.distanceM}
      saveAction={createSaveAction(walk.kind, totals, onClose)}
      continueAction={{
        label: t('walk.resume'),
        onPress: () => {
          onClose();
          dispatch(resumeWalk());
          backToWalk();
        },
      }}
      primaryAction="continue"
      onDiscard={discardAndOpenMap}
    />
  );
}

function PromptForWalk({ walk }: { walk: CurrentWalk }): ReactNode {
  // A new walk starts with status 'walking'; only one restored from the journal does not.
  const [isOpen, setOpen] = useState(walk.status !== 'walking');
  return isOpen && <ResumeDialog walk={walk} onClose={() => setOpen(false)} />;
}

/** Offers Resume or Discard for a walk that was open when the app last exited. */
export function InterruptedWalkPrompt(): ReactNode {
  const walk = useAppSelector(selectWalk);
  return walk && <PromptForWalk key={walk.id} walk={walk} />;
}
