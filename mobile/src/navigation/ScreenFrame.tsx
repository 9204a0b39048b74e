import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../components/common/Layout.tsx';
import { InViewContext } from '../utils/surroundings.ts';

function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <InViewContext value={useIsFocused()}>
      <Column fill role="main">
        {children}
      </Column>
    </InViewContext>
  );
}

/** A navigator's `screenLayout`. It tells each screen's components whether they are in view. */
export function frameScreen({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
