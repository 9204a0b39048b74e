import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { useInView } from '../../utils/surroundings.ts';
import { Column } from './Layout.tsx';

const GUARD_DURATION_MS = 500;

/**
 * A column that ignores touches for a moment each time it comes into view, so
 * that the second tap of a double tap does not press what appeared beneath it.
 */
export function DoubleTapGuard(
  props: Pick<ComponentProps<typeof Column>, 'gap' | 'fill' | 'children'>,
): ReactNode {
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
    <Column
      {...props}
      collapsable={false}
      style={isGuarding && styles.guarding}
    />
  );
}

const styles = StyleSheet.create({ guarding: { pointerEvents: 'box-only' } });
