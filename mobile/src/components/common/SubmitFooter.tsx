import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { Button } from './Button.tsx';
import { FailureBanner } from './FailureBanner.tsx';

interface Props {
  work: { busy: boolean; failure?: CallFailure };
  label: string;
  busyLabel?: string;
  disabled?: boolean;
  onPress(): void;
}

/** A form's button, under the reason why its last try failed. */
export function SubmitFooter({
  work,
  label,
  busyLabel,
  disabled,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FailureBanner failure={work.failure} />
      <Button
        large
        label={label}
        busyLabel={work.busy && (busyLabel ?? t('common.saving'))}
        disabled={disabled}
        onPress={onPress}
      />
    </>
  );
}
