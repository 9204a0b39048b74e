import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallFailure } from '../../ports/backend.ts';
import { radius, space } from '../../styles/theme.ts';
import { AppText } from '../common/AppText.tsx';
import { FailureBanner } from '../common/FailureBanner.tsx';
import { Panel } from '../common/Panel.tsx';
import { ToggleRow } from '../common/ToggleRow.tsx';

interface GroupProps {
  hint?: string;
  failure?: CallFailure;
}

export function SettingGroup({
  hint,
  failure,
  children,
}: GroupProps & { children: ReactNode }): ReactNode {
  return (
    <Panel style={styles.group}>
      {children}
      {hint !== undefined && <AppText variant="small">{hint}</AppText>}
      <FailureBanner failure={failure} />
    </Panel>
  );
}

export function ToggleSetting({
  hint,
  failure,
  ...toggle
}: GroupProps & ComponentProps<typeof ToggleRow>): ReactNode {
  return (
    <SettingGroup hint={hint} failure={failure}>
      <View style={styles.toggle}>
        <ToggleRow {...toggle} />
      </View>
    </SettingGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s, borderRadius: radius.popup },
  // The row's touch target is taller than its content.
  toggle: { marginVertical: -space.s },
});
