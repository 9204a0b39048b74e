import { useState, type ComponentProps, type ReactNode } from 'react';
import { Banner } from './Banner.tsx';

/** Stays hidden after dismissal until it is mounted again. */
export function DismissibleBanner(
  props: Omit<ComponentProps<typeof Banner>, 'onDismiss'>,
): ReactNode {
  const [isDismissed, setDismissed] = useState(false);
  return (
    !isDismissed && <Banner {...props} onDismiss={() => setDismissed(true)} />
  );
}
