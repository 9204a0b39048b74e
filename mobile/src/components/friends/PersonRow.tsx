import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../utils/useFormat.ts';
import { Button } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import type { MenuItem } from '../common/MoreMenu.tsx';
import { PersonHeader } from './PersonHeader.tsx';
import type { Relation } from './relations.ts';

export interface RelationAction {
  name: 'request' | 'accept' | 'decline' | 'cancel' | 'unblock';
  busy: boolean;
  onPress(): void;
}

interface Props {
  relation: Relation;
  actions: RelationAction[];
  menuItems: (MenuItem | false)[];
  /** For a list that mixes friends with other people. */
  showFriendStatus?: boolean;
}

const PRIMARY_ACTIONS: RelationAction['name'][] = ['request', 'accept'];

/** In dp at a font scale of 1. Below it, an inline button would squeeze the nickname. */
const MIN_INLINE_WIDTH = 340;

function useStatusText(
  relation: Relation,
  showFriendStatus: boolean,
): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (relation.kind === 'friend' && showFriendStatus) {
    return t('friends.status.friend');
  }
  return relation.kind === 'incoming' || relation.kind === 'outgoing'
    ? t(`friends.status.${relation.kind}`, {
        age: format.age(relation.person.createdAt),
      })
    : undefined;
}

export function PersonRow({
  relation,
  actions,
  menuItems,
  showFriendStatus = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const statusText = useStatusText(relation, showFriendStatus);
  const { width, fontScale } = useWindowDimensions();
  const { nickname } = relation.person;
  const maxInlineCount = width / fontScale < MIN_INLINE_WIDTH ? 0 : 1;
  const isStacked = actions.length > maxInlineCount;
  const buttons = actions.map(({ name, busy, onPress }, index) => {
    const label = t(`friends.${name}.label`);
    return (
      <Button
        // Keyed by index, so that focus survives Add becoming Cancel.
        key={index}
        grow={isStacked}
        kind={PRIMARY_ACTIONS.includes(name) ? 'primary' : 'outline'}
        icon={name === 'request' ? 'plus' : undefined}
        label={label}
        spokenLabel={t(`friends.${name}.spokenLabel`, { nickname })}
        busyLabel={busy && label}
        onPress={onPress}
      />
    );
  });
  return (
    <Column gap="s">
      <PersonHeader
        person={relation.person}
        detail={statusText}
        menuSubject={nickname}
        menuItems={menuItems}
      >
        {!isStacked && buttons}
      </PersonHeader>
      {isStacked && <Row wrap>{buttons}</Row>}
    </Column>
  );
}
