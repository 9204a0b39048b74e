import type { Walk } from '@evenway/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/common/AppText.tsx';
import { Column } from '../components/common/Layout.tsx';
import { Page } from '../components/common/Page.tsx';
import { ReadList } from '../components/common/ReadList.tsx';
import {
  formatWalkTotals,
  getWalkTime,
  getWalkTitle,
} from '../components/me/describeWalk.ts';
import { PendingRow } from '../components/me/PendingRow.tsx';
import { WalkRow } from '../components/me/WalkRow.tsx';
import { usePagedRead } from '../hooks/useRead.ts';
import { useAppSelector } from '../hooks/useStore.ts';
import type { OutboxEntry } from '../offline/outboxEntry.ts';
import { selectPendingWalks } from '../store/outbox/selectors.ts';
import { prependPending } from '../utils/prependPending.ts';
import type { ScreenProps } from '../utils/routes.ts';
import { useFormat } from '../utils/useFormat.ts';
import { EmptyListNotice } from './parts/me/EmptyListNotice.tsx';

export function MyWalksScreen({
  navigation,
}: ScreenProps<'MyWalks'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const read = usePagedRead('myWalks', {});
  const pending = useAppSelector(selectPendingWalks);
  const walks = read.data?.flatMap(page => page.walks) ?? [];

  function formatMonth(walk: Walk): string {
    return format.date(getWalkTime(walk), { year: 'numeric', month: 'long' });
  }

  function renderWalk(walk: Walk): ReactElement {
    const index = walks.indexOf(walk);
    const month = formatMonth(walk);
    const startsMonth = index === 0 || formatMonth(walks[index - 1]) !== month;
    return (
      <Column gap="m">
        {startsMonth && <AppText variant="heading">{month}</AppText>}
        <WalkRow
          walk={walk}
          onOpen={() => navigation.navigate('PastWalk', { walkId: walk.id })}
        />
      </Column>
    );
  }

  function renderPending({ walk, refusal }: OutboxEntry<'walk'>): ReactElement {
    return (
      <PendingRow
        title={getWalkTitle(t, walk)}
        detail={formatWalkTotals(format, walk)}
        refused={refusal !== null}
        onOpen={() => navigation.navigate('Uploads')}
      />
    );
  }

  return (
    <Page ownScroll title={t('me.walks.title')}>
      <ReadList
        read={read}
        items={prependPending(pending, walks)}
        keyOf={item => item.id}
        renderItem={item =>
          'refusal' in item ? renderPending(item) : renderWalk(item)
        }
        empty={
          <EmptyListNotice
            icon="history"
            title={t('me.walks.empty')}
            hint={t('me.walks.emptyHint')}
          />
        }
      />
    </Page>
  );
}
