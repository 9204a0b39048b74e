import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme.ts';
import { Column, Row } from '../common/Layout.tsx';
import { ListRow } from '../common/ListRow.tsx';
import { Panel } from '../common/Panel.tsx';
import { useCompactLayout } from './useCompactLayout.ts';

interface Props extends ComponentProps<typeof ListRow> {
  /** Status or actions, below the row and outside its target. */
  children?: ReactNode;
}

/** A `ListRow` in a card. With large text, the picture and the control move above the text. */
export function ListCard({
  leading,
  trailing,
  children,
  ...row
}: Props): ReactNode {
  const compact = useCompactLayout();
  return (
    <Panel style={styles.frame}>
      {compact && trailing && (
        <Row style={styles.toolbar}>
          {leading}
          {trailing}
        </Row>
      )}
      {compact ? (
        <ListRow {...row} />
      ) : (
        <ListRow {...row} leading={leading} trailing={trailing} />
      )}
      {children && (
        <Column gap="s" style={styles.footer}>
          {children}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: space.m, paddingVertical: space.xs },
  toolbar: { justifyContent: 'space-between', paddingTop: space.s },
  footer: { paddingBottom: space.s },
});
