import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { AppText } from '../common/AppText.tsx';
import { Avatar } from '../common/Avatar.tsx';
import { Column, Row } from '../common/Layout.tsx';

interface Props {
  person: { nickname: string; avatarUrl?: string | null };
  detail?: string;
}

/** An avatar, a nickname and one line of detail, read as one element by a screen reader. */
export function PersonLabel({ person, detail }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row accessible gap="m" style={styles.label}>
      {!isLargeText && (
        <Avatar nickname={person.nickname} avatarUrl={person.avatarUrl} />
      )}
      <Column style={styles.text}>
        <AppText variant="strong">{person.nickname}</AppText>
        {detail !== undefined && <AppText variant="small">{detail}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
