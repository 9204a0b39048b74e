import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallFailure } from '../../ports/backend.ts';
import { AppText } from '../common/AppText.tsx';
import { Banner } from '../common/Banner.tsx';
import { ConfirmSheet } from '../common/ConfirmSheet.tsx';
import { Column } from '../common/Layout.tsx';

interface Props {
  busy: boolean;
  failure: CallFailure | undefined;
  onConfirm(): void;
  onCancel(): void;
}

export function AccountDeletionSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      destructive
      title={t('preferences.deletion.title')}
      confirmLabel={t('preferences.deletion.confirm')}
      {...props}
    >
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
    </ConfirmSheet>
  );
}
