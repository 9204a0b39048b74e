import type { Person } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyNotice } from '../../../components/common/EmptyNotice.tsx';
import { Panel } from '../../../components/common/Panel.tsx';
import { ReadGate } from '../../../components/common/ReadGate.tsx';
import type { FriendLists } from '../../../components/friends/relations.ts';
import { useRead } from '../../../hooks/useRead.ts';
import type { ActionSuccessHandler } from '../../../hooks/useRelationActions.ts';
import { useAnnouncement } from '../../../utils/surroundings.ts';
import { PeopleList } from './PeopleList.tsx';

interface Props {
  query: string;
  lists: FriendLists;
  onActionSuccess: ActionSuccessHandler;
}

function Results({
  query,
  lists,
  people,
  onActionSuccess,
}: Props & { people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const title =
    people.length > 0
      ? t('friends.search.resultCount', { count: people.length })
      : t('friends.search.empty', { query });
  useAnnouncement(title);
  return people.length > 0 ? (
    <Panel title={title}>
      <PeopleList
        showFriendStatus
        title={title}
        people={people}
        lists={lists}
        onActionSuccess={onActionSuccess}
      />
    </Panel>
  ) : (
    <EmptyNotice
      icon="account-search-outline"
      title={title}
      hint={t('friends.search.emptyHint')}
    />
  );
}

export function PeopleSearchResults(props: Props): ReactNode {
  const read = useRead('people', { q: props.query }, { keepPrevious: true });
  return (
    <ReadGate read={read}>
      {({ people }) => <Results {...props} people={people} />}
    </ReadGate>
  );
}
