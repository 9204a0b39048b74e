import type { Person } from '@evenway/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../../components/common/FailureBanner.tsx';
import { Column } from '../../../components/common/Layout.tsx';
import type { MenuItem } from '../../../components/common/MoreMenu.tsx';
import { PersonRow } from '../../../components/friends/PersonRow.tsx';
import {
  getRelation,
  type FriendLists,
  type Relation,
} from '../../../components/friends/relations.ts';
import { useRowLimit } from '../../../components/common/useRowLimit.tsx';
import { useModerationItems } from '../../../hooks/useModerationItems.ts';
import {
  useRelationActions,
  type ActionSuccessHandler,
} from '../../../hooks/useRelationActions.ts';
import { useWrite } from '../../../hooks/useWrite.ts';

interface Props {
  /** The heading that the caller renders above the list. */
  title: string;
  people: Person[];
  lists: FriendLists;
  showFriendStatus?: boolean;
  onActionSuccess: ActionSuccessHandler;
}

interface ItemProps extends Pick<
  Props,
  'showFriendStatus' | 'onActionSuccess'
> {
  relation: Relation;
}

function PersonItem({
  relation,
  showFriendStatus,
  onActionSuccess,
}: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { userId, nickname } = relation.person;
  const { actions, failure, clearFailure } = useRelationActions(
    relation,
    onActionSuccess,
  );
  const unfriend = useWrite('unfriend');
  const [reportItem, blockItem] = useModerationItems(
    { target: 'user', targetId: userId },
    relation.person,
  );
  const unfriendItem: MenuItem = {
    icon: 'account-minus-outline',
    label: t('friends.unfriend.label'),
    confirm: {
      title: t('friends.unfriend.title', { nickname }),
      message: t('friends.unfriend.message'),
    },
    onPress: () => unfriend.send({ userId }),
  };
  return (
    <Column gap="s">
      <PersonRow
        relation={relation}
        showFriendStatus={showFriendStatus}
        actions={actions}
        menuItems={[
          reportItem,
          relation.kind === 'friend' && unfriendItem,
          relation.kind !== 'blocked' && blockItem,
        ]}
      />
      <FailureBanner failure={failure} onDismiss={clearFailure} />
    </Column>
  );
}

export function PeopleList({
  title,
  people,
  lists,
  showFriendStatus,
  onActionSuccess,
}: Props): ReactNode {
  const { limit, showMoreButton } = useRowLimit(people.length, title);
  return (
    <Column gap="m" role="group" aria-label={title}>
      {people.slice(0, limit).map(person => (
        <PersonItem
          key={person.userId}
          relation={getRelation(lists, person)}
          onActionSuccess={onActionSuccess}
          showFriendStatus={showFriendStatus}
        />
      ))}
      {showMoreButton}
    </Column>
  );
}
