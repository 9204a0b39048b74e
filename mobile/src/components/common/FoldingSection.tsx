import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Column } from './Layout.tsx';
import { Panel } from './Panel.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  icon: IconName;
  startsOpen?: boolean;
  /** Mounted only while open, so a folded section fetches nothing. */
  children: ReactNode;
}

export function FoldingSection({
  title,
  icon,
  startsOpen = false,
  children,
}: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  return (
    <Panel style={styles.panel}>
      <Touchable
        label={title}
        expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.header}
      >
        <Icon name={icon} colour="brandDeep" />
        <Column fill>
          <AppText variant="button">{title}</AppText>
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="inkSoft" />
      </Touchable>
      {open && (
        <Column gap="m" style={styles.body}>
          {children}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
  },
  body: { paddingHorizontal: space.l, paddingBottom: space.l },
});
