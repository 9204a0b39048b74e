import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText.tsx';
import { Button } from '../common/Button.tsx';
import { DoubleTapGuard } from '../common/DoubleTapGuard.tsx';
import { Sheet } from '../common/Sheet.tsx';

interface Props {
  onKeepTag(): void;
  onRemoveTag(): void;
  onCancel(): void;
}

/** Asks before a trail with a step pin on it is saved as step-free. */
export function StepFreeSheet({
  onKeepTag,
  onRemoveTag,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('trailForm.stepPin.title')} onClose={onCancel}>
      <AppText>{t('trailForm.stepPin.warning')}</AppText>
      <DoubleTapGuard gap="m">
        <Button
          large
          label={t('trailForm.stepPin.removeTag')}
          onPress={onRemoveTag}
        />
        <Button
          large
          kind="outline"
          label={t('trailForm.stepPin.keepTag')}
          onPress={onKeepTag}
        />
        <Button
          large
          kind="outline"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}
