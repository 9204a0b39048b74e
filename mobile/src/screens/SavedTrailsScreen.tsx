import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { SavedTrailCard } from '../components/me/SavedTrailCard.tsx';
import { useRead } from '../hooks/useRead.ts';
import { useAppDispatch, useAppSelector } from '../hooks/useStore.ts';
import {
  savingRetried,
  selectSavedTrails,
} from '../store/savedTrails/slice.ts';
import { formatMegabytes } from '../utils/format.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { EmptyListNotice } from './parts/me/EmptyListNotice.tsx';
import { SavedTrailRemovalSheet } from './parts/trails/SavedTrailRemovalSheet.tsx';

export function SavedTrailsScreen({
  navigation,
}: ScreenProps<'SavedTrails'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The items come from the phone's storage, so they need no network. The read only refreshes them.
  const read = useRead('savedTrails', {});
  const savedTrails = useAppSelector(selectSavedTrails);
  const [trailIdToRemove, setTrailIdToRemove] = useState<string>();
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
            onRemove={() => setTrailIdToRemove(saved.summary.id)}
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
      <SavedTrailRemovalSheet
        trailId={trailIdToRemove}
        onClose={() => setTrailIdToRemove(undefined)}
      />
    </Page>
  );
}
