import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Text that `focusView` can focus. It is not a control, so it has no tab stop or focus ring. */
export function FocusTarget({
  style,
  ...props
}: ComponentPropsWithRef<typeof View>): ReactNode {
  return (
    <View accessible tabIndex={-1} {...props} style={[styles.target, style]} />
  );
}

const styles = StyleSheet.create({
  target: { outlineWidth: 0, outlineStyle: 'solid' },
});
