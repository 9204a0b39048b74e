import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { Button } from '../common/Button.tsx';

/** A button for a wrapping row. With large text it needs only its label's width, so that two fit side by side. */
export function WalkButton(props: ComponentProps<typeof Button>): ReactNode {
  return useIsLargeText() ? (
    <View style={styles.cell}>
      <Button grow large {...props} icon={undefined} />
    </View>
  ) : (
    <Button grow large {...props} />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
