import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { AppText } from '../common/AppText.tsx';
import { Banner } from '../common/Banner.tsx';
import { Button } from '../common/Button.tsx';
import { FailureBanner } from '../common/FailureBanner.tsx';
import { Column } from '../common/Layout.tsx';
import { Sheet } from '../common/Sheet.tsx';

interface Props {
  busy: boolean;
  failure: CallFailure | undefined;
  onConfirm(): void;
  onCancel(): void;
}

export function AccountDeletionSheet({
  busy,
  failure,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('preferences.deletion.title')} onClose={onCancel}>
      <Column accessible>
        <AppText variant="strong">
          {t('preferences.deletion.removedTitle')}
        </AppText>
        <AppText>{t('preferences.deletion.removed')}</AppText>
      </Column>
      <Column accessible>
        <AppText variant="strong">
          {t('preferences.deletion.retainedTitle')}
        </AppText>
        <AppText>{t('preferences.deletion.retained')}</AppText>
      </Column>
      <Banner
        quiet
        tone="caution"
        icon="alert"
        text={t('preferences.deletion.warning')}
      />
      <FailureBanner failure={failure} />
      <Button
        large
        kind="danger"
        label={t('preferences.deletion.confirm')}
        busyLabel={busy && t('common.working')}
        onPress={onConfirm}
      />
      <Button
        large
        kind="outline"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </Sheet>
  );
}
