import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useInView } from '../../utils/surroundings.ts';
import { Column } from './Layout.tsx';

const GUARD_DURATION_MS = 500;

/**
 * A column that ignores touches for a moment each time it comes into view, so
 * that the second tap of a double tap does not press what appeared beneath it.
 */
export function DoubleTapGuard({
  children,
  ...columnProps
}: ComponentProps<typeof Column>): ReactNode {
  const inView = useInView();
  const [isGuarding, setGuarding] = useState(true);
  useEffect(() => {
    setGuarding(true);
    if (inView) {
      const timer = setTimeout(() => setGuarding(false), GUARD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [inView]);
  return (
    <Column {...columnProps}>
      {children}
      {isGuarding && (
        <View
          testID="double-tap-guard"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}
