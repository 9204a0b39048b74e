import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet.tsx';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore.ts';
import { removeSavedTrail } from '../../../store/savedTrails/copies.ts';
import { selectSavedTrail } from '../../../store/savedTrails/slice.ts';

interface Props {
  /** The sheet is closed while this is undefined. */
  trailId: string | undefined;
  onClose(): void;
}

export function SavedTrailRemovalSheet({ trailId, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const trail = useAppSelector(state =>
    trailId ? selectSavedTrail(state, trailId)?.summary : undefined,
  );
  return (
    trail && (
      <ConfirmSheet
        destructive
        title={t('me.saved.removal.title', { name: trail.name })}
        message={t('me.saved.removal.message')}
        confirmLabel={t('me.saved.remove')}
        onConfirm={() => {
          onClose();
          void dispatch(removeSavedTrail(trail.id));
        }}
        onCancel={onClose}
      />
    )
  );
}
