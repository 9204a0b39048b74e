import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { Button } from '../common/Button.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { MoreMenu, type MenuItem } from '../common/MoreMenu.tsx';
import { PersonLabel } from './PersonLabel.tsx';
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
}

const PRIMARY_ACTIONS: RelationAction['name'][] = ['request', 'accept'];

function useStatusText(relation: Relation): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  return relation.kind === 'incoming' || relation.kind === 'outgoing'
    ? t(`friends.status.${relation.kind}`, {
        age: format.age(relation.person.createdAt),
      })
    : undefined;
}

export function PersonRow({ relation, actions, menuItems }: Props): ReactNode {
  const { t } = useTranslation();
  const statusText = useStatusText(relation);
  const isLargeText = useIsLargeText();
  const { nickname } = relation.person;
  const isStacked = actions.length > (isLargeText ? 0 : 1);
  const buttons = actions.map(({ name, busy, onPress }, index) => {
    const label = t(`friends.${name}.label`);
    return (
      <Button
        // Keyed by index, so that focus survives Add becoming Cancel.
        key={index}
        grow={isStacked}
        kind={PRIMARY_ACTIONS.includes(name) ? 'primary' : 'outline'}
        label={label}
        spokenLabel={t(`friends.${name}.spokenLabel`, { nickname })}
        busyLabel={busy && label}
        onPress={onPress}
      />
    );
  });
  return (
    <Column gap="s">
      <Row gap="xs" style={styles.header}>
        <PersonLabel person={relation.person} detail={statusText} />
        {!isStacked && buttons}
        <MoreMenu subject={nickname} items={menuItems} />
      </Row>
      {isStacked && <Row wrap>{buttons}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { maxWidth: undefined, marginRight: -space.m },
});
