import type { ReactNode } from 'react';
import { useIsLargeText } from '../../utils/useIsLargeText.ts';
import { FieldError } from './FieldError.tsx';

/** Repeats a field's error above the submit button at large font scales, where the field may be off screen. */
export function FooterFieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  return useIsLargeText() && <FieldError message={message} />;
}
