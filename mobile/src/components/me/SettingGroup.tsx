import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { Panel } from '../common/Panel.tsx';

interface Props {
  /** Says what the current value means. */
  hint?: string;
  children: ReactNode;
}

export function SettingGroup({ hint, children }: Props): ReactNode {
  return (
    <Panel style={styles.group}>
      {children}
      {hint !== undefined && <AppText variant="small">{hint}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s, borderRadius: radius.popup },
});
