import type { CallReply } from '@evenway/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../components/common/EmptyNotice.tsx';
import { FoldingSection } from '../components/common/FoldingSection.tsx';
import { OfflineBanner } from '../components/common/OfflineBanner.tsx';
import { Page } from '../components/common/Page.tsx';
import { Panel } from '../components/common/Panel.tsx';
import { ReadPlaceholder } from '../components/common/ReadPlaceholder.tsx';
import { RefreshButton } from '../components/common/RefreshButton.tsx';
import { SearchField } from '../components/common/SearchField.tsx';
import { ActionResultBanner } from '../components/friends/ActionResultBanner.tsx';
import { RankingPanel } from '../components/friends/RankingPanel.tsx';
import type { FriendLists } from '../components/friends/relations.ts';
import { useRead } from '../hooks/useRead.ts';
import { useRefetchOnTabReturn } from '../hooks/useRefetchOnTabReturn.ts';
import type { ActionSuccessHandler } from '../hooks/useRelationActions.ts';
import { useSearchText } from '../hooks/useSearchText.ts';
import { useUserId } from '../hooks/useUserId.ts';
import type { Read } from '../utils/read.ts';
import type { TabParams } from '../utils/routes.ts';
import { useInView, useSurroundings } from '../utils/surroundings.ts';
import { PeopleList } from './parts/social/PeopleList.tsx';
import { PeopleSearchResults } from './parts/social/PeopleSearchResults.tsx';

interface ListProps {
  lists: FriendLists;
  onActionSuccess: ActionSuccessHandler;
}

interface OverviewProps extends ListProps {
  rankingRead: Read<CallReply<'ranking'>>;
}

function PeoplePanel({
  section,
  ...listProps
}: ListProps & { section: keyof FriendLists }): ReactNode {
  const { t } = useTranslation();
  const title = t(`friends.sections.${section}`);
  const people = listProps.lists[section];
  return (
    people.length > 0 && (
      <Panel title={title}>
        <PeopleList title={title} people={people} {...listProps} />
      </Panel>
    )
  );
}

function Overview({ rankingRead, ...listProps }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const userId = useUserId();
  const { friends, incoming, outgoing, blocked } = listProps.lists;
  const blockedTitle = t('friends.sections.blocked');
  return (
    <>
      {friends.length + incoming.length + outgoing.length === 0 && (
        <EmptyNotice
          icon="account-group-outline"
          title={t('friends.empty.title')}
          hint={t('friends.empty.hint')}
        />
      )}
      <PeoplePanel {...listProps} section="incoming" />
      {rankingRead.data && userId ? (
        <RankingPanel {...rankingRead.data} userId={userId} />
      ) : (
        <ReadPlaceholder read={rankingRead} />
      )}
      <PeoplePanel {...listProps} section="outgoing" />
      <PeoplePanel {...listProps} section="friends" />
      {blocked.length > 0 && (
        <FoldingSection icon="account-cancel-outline" title={blockedTitle}>
          <PeopleList title={blockedTitle} people={blocked} {...listProps} />
        </FoldingSection>
      )}
    </>
  );
}

export function FriendsScreen({
  route,
}: BottomTabScreenProps<TabParams, 'Friends'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchText(searchText);
  const listsRead = useRead('friends', {});
  const rankingRead = useRead('ranking', {});
  const { data: lists, refetch: refetchLists } = listsRead;
  const { refetch: refetchRanking } = rankingRead;
  const refetch = useCallback(async () => {
    await Promise.all([refetchLists(), refetchRanking()]);
  }, [refetchLists, refetchRanking]);
  useRefetchOnTabReturn(refetch);
  // Search results would hide the request that a notification points to.
  useEffect(() => setSearchText(''), [route.params?.noticeId]);
  const combinedRead = {
    ...listsRead,
    keptAtMs: rankingRead.keptAtMs ?? listsRead.keptAtMs,
    fetching: listsRead.fetching || rankingRead.fetching,
    refetch,
  };

  const { announce } = useSurroundings();
  const inView = useInView();
  const [resultMessage, setResultMessage] = useState<string>();
  useEffect(() => setResultMessage(undefined), [query, inView]);
  const reportSuccess: ActionSuccessHandler = (name, message) => {
    // In search results, Add and Cancel replace each other. Every other action removes its button.
    if (query !== null && (name === 'request' || name === 'cancel')) {
      announce(message);
    } else {
      setResultMessage(message);
    }
  };

  return (
    <Page
      root
      title={t('common.tabs.Friends')}
      refresh={combinedRead}
      actions={
        <RefreshButton label={t('friends.refresh')} read={combinedRead} />
      }
    >
      <SearchField
        label={t('friends.search.label')}
        value={searchText}
        onChange={setSearchText}
      />
      {inView && resultMessage !== undefined && (
        <ActionResultBanner text={resultMessage} />
      )}
      {!lists && <ReadPlaceholder read={combinedRead} />}
      {lists && query !== null && (
        <PeopleSearchResults
          query={query}
          lists={lists}
          onActionSuccess={reportSuccess}
        />
      )}
      {lists && query === null && (
        <>
          <OfflineBanner read={combinedRead} />
          <Overview
            lists={lists}
            rankingRead={rankingRead}
            onActionSuccess={reportSuccess}
          />
        </>
      )}
    </Page>
  );
}
