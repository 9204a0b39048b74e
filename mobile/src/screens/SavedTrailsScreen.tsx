import type { TrailSummary } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { ConfirmSheet } from '../components/common/ConfirmSheet.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { SavedTrailCard } from '../components/me/SavedTrailCard.tsx';
import { useRead } from '../hooks/useRead.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import { useWrite } from '../hooks/useWrite.ts';
import {
  savingRetried,
  selectSavedTrails,
} from '../store/savedTrails/slice.ts';
import { formatMegabytes } from '../utils/format.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { EmptyListNotice } from './parts/me/EmptyListNotice.tsx';

function RemovalSheet({
  trail,
  onClose,
}: {
  trail: TrailSummary;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const removal = useWrite('unsaveTrail');

  async function removeTrail(): Promise<void> {
    const result = await removal.send({ trailId: trail.id });
    if (result.ok) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      destructive
      title={t('me.saved.removal.title', { name: trail.name })}
      message={t('me.saved.removal.message')}
      confirmLabel={t('me.saved.remove')}
      busy={removal.busy}
      failure={removal.failure}
      onConfirm={removeTrail}
      onCancel={onClose}
    />
  );
}

export function SavedTrailsScreen({
  navigation,
}: ScreenProps<'SavedTrails'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The items come from the phone's storage, so they need no network. The read only refreshes them.
  const read = useRead('savedTrails', {});
  const savedTrails = useAppSelector(selectSavedTrails);
  const [trailToRemove, setTrailToRemove] = useState<TrailSummary>();
  const totalBytes = savedTrails.reduce((sum, { bytes }) => sum + bytes, 0);
  const megabytes = formatMegabytes(totalBytes);

  return (
    <Page ownScroll title={t('me.saved.title')}>
      <ReadList
        read={read}
        items={savedTrails}
        keyOf={({ summary }) => summary.id}
        header={
          totalBytes > 0 && (
            <AppText variant="small">
              {t('me.saved.summary', { count: savedTrails.length, megabytes })}
            </AppText>
          )
        }
        renderItem={saved => (
          <SavedTrailCard
            saved={saved}
            onOpen={() =>
              navigation.navigate('TrailDetail', { trailId: saved.summary.id })
            }
            onRetry={() => dispatch(savingRetried(saved.summary.id))}
            onRemove={() => setTrailToRemove(saved.summary)}
          />
        )}
        empty={
          <EmptyListNotice
            icon="star-outline"
            title={t('me.saved.empty')}
            hint={t('me.saved.emptyHint')}
          />
        }
      />
      {trailToRemove && (
        <RemovalSheet
          trail={trailToRemove}
          onClose={() => setTrailToRemove(undefined)}
        />
      )}
    </Page>
  );
}
