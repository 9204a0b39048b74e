import { useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useSurroundings } from '../../utils/surroundings.ts';
import { Banner } from '../common/Banner.tsx';
import { FocusTarget } from '../common/FocusTarget.tsx';

/** Takes the focus from a button that its action removed. A screen reader then reads `text`. */
export function ActionResultBanner({ text }: { text: string }): ReactNode {
  const { focusView } = useSurroundings();
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) {
      return focusView(view.current);
    }
  }, [focusView, text]);
  return (
    <FocusTarget ref={view}>
      <Banner quiet tone="good" icon="check-circle-outline" text={text} />
    </FocusTarget>
  );
}
