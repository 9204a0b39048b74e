import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { describeFailure } from '../../utils/describeFailure.ts';
import { Banner } from './Banner.tsx';

interface Props {
  failure: CallFailure | undefined;
  onRetry?(): void;
  onDismiss?(): void;
}

export function FailureBanner({
  failure,
  onRetry,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    failure && (
      <Banner
        tone="alert"
        onDismiss={onDismiss}
        icon="alert-circle-outline"
        text={describeFailure(t, failure)}
        action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }}
      />
    )
  );
}
