import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme.ts';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from '../common/AppText.tsx';
import { Avatar } from '../common/Avatar.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { MoreMenu, type MenuItem } from '../common/MoreMenu.tsx';

interface Props {
  person: { nickname: string; avatarUrl?: string | null };
  detail?: string;
  menuSubject: string;
  menuItems: (MenuItem | false)[];
  /** Rendered between the nickname and the menu. */
  children?: ReactNode;
}

/** Smaller than the default, which leaves more width for the nickname. */
const LARGE_TEXT_AVATAR_SIZE = 32;

/** The first line of a post, a review or a row of people. */
export function PersonHeader({
  person,
  detail,
  menuSubject,
  menuItems,
  children,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <Row accessible fill gap={isLargeText ? 's' : 'm'}>
        <Avatar
          nickname={person.nickname}
          avatarUrl={person.avatarUrl}
          size={isLargeText ? LARGE_TEXT_AVATAR_SIZE : undefined}
        />
        <Column fill>
          <AppText variant="strong">{person.nickname}</AppText>
          {detail !== undefined && <AppText variant="small">{detail}</AppText>}
        </Column>
      </Row>
      {children}
      <View style={styles.menu}>
        <MoreMenu subject={menuSubject} items={menuItems} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the content edge.
  menu: { marginLeft: -space.s, marginRight: -space.m },
});
