import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/theme.ts';

/** Stacks its children with a rule between each two. */
export function Ruled({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.rule}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(palette => ({
  rule: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
