import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { FailureBanner } from './FailureBanner.tsx';
import { Sheet } from './Sheet.tsx';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  failure?: CallFailure;
  onConfirm(): void;
  onCancel(): void;
  /** Rendered below `message`. */
  children?: ReactNode;
}

/** Cancel sits lowest, so a second stray touch on a footer button lands on it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  failure,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
      <FailureBanner failure={failure} />
      <Button
        large
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busyLabel={busy && t('common.working')}
        onPress={onConfirm}
      />
      <Button
        large
        kind="outline"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
    </Sheet>
  );
}
