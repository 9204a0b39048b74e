import type { OwnTrailSummary } from '@evenway/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import { OwnedTrailRow } from '../components/me/OwnedTrailRow.tsx';
import { PendingRow } from '../components/me/PendingRow.tsx';
import { usePagedRead } from '../hooks/useRead.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import type { OutboxEntry } from '../offline/outboxEntry.ts';
import { selectPendingTrails } from '../store/outbox/selectors.ts';
import { prependPending } from '../utils/prependPending.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { EmptyListNotice } from './parts/me/EmptyListNotice.tsx';
import { TrailMenu } from './parts/trails/TrailMenu.tsx';

export function MyTrailsScreen({
  navigation,
}: ScreenProps<'MyTrails'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePagedRead('myTrails', {});
  const pending = useAppSelector(selectPendingTrails);
  const trails = read.data?.flatMap(page => page.trails) ?? [];

  function renderItem(
    item: OutboxEntry<'trail'> | OwnTrailSummary,
  ): ReactElement {
    return 'refusal' in item ? (
      <PendingRow
        title={item.form.name}
        detail={format.distance(item.lengthM)}
        refused={item.refusal !== null}
        onOpen={() => navigation.navigate('Uploads')}
      />
    ) : (
      <OwnedTrailRow
        trail={item}
        menu={<TrailMenu trail={item} mine />}
        onOpen={() => navigation.navigate('TrailDetail', { trailId: item.id })}
      />
    );
  }

  return (
    <Page
      ownScroll
      title={t('me.trails.title')}
      footer={
        <Button
          large
          kind="outline"
          icon="file-upload-outline"
          label={t('me.trails.importGpx')}
          onPress={() => navigation.navigate('ImportGpx')}
        />
      }
    >
      <ReadList
        read={read}
        items={prependPending(pending, trails)}
        keyOf={item => item.id}
        renderItem={renderItem}
        empty={
          <EmptyListNotice
            icon="map-marker-path"
            title={t('me.trails.empty')}
            hint={t('me.trails.emptyHint')}
          />
        }
      />
    </Page>
  );
}
