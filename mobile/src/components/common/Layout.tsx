import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles/theme.ts';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[
        gap && { rowGap: space[gap], columnGap: space[gap] },
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({
  gap = 's',
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
