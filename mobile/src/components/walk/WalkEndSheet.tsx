import { MIN_TRAIL_LENGTH_M } from '@evenway/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../utils/surroundings.ts';
import { useFormat } from '../../utils/useFormat.ts';
import { AppText } from '../common/AppText.tsx';
import type { Action } from '../common/Banner.tsx';
import { Button } from '../common/Button.tsx';
import { DoubleTapGuard } from '../common/DoubleTapGuard.tsx';
import { Sheet } from '../common/Sheet.tsx';

interface Props {
  title: string;
  message: string;
  distanceM: number;
  /** Undefined when the walk is too short to save. */
  saveAction: Action | undefined;
  continueAction: Action;
  primaryAction: 'save' | 'continue';
  onDiscard(): void;
  onClose?(): void;
}

/**
 * Offers save, discard and continue. `continueAction` is the lowest button, so
 * a repeated accidental touch on the walk screen's controls changes nothing.
 */
export function WalkEndSheet({
  title,
  message,
  distanceM,
  saveAction,
  continueAction,
  primaryAction,
  onDiscard,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const discardTitle = t('walk.end.discardTitle');
  useAnnouncement(isConfirmingDiscard ? discardTitle : undefined);

  if (isConfirmingDiscard) {
    return (
      <Sheet title={discardTitle} onClose={() => setConfirmingDiscard(false)}>
        <AppText>
          {t('walk.end.discardMessage', {
            distance: format.distance(distanceM),
          })}
        </AppText>
        <DoubleTapGuard key="confirmation" gap="m">
          <Button
            large
            kind="danger"
            label={t('common.discard')}
            onPress={onDiscard}
          />
          <Button
            large
            kind="outline"
            label={t('common.cancel')}
            onPress={() => setConfirmingDiscard(false)}
          />
        </DoubleTapGuard>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <DoubleTapGuard key="choice" gap="m">
        <Button
          large
          kind="dangerOutline"
          label={t('common.discard')}
          onPress={
            distanceM < MIN_TRAIL_LENGTH_M
              ? onDiscard
              : () => setConfirmingDiscard(true)
          }
        />
        {saveAction && (
          <Button
            large
            kind={primaryAction === 'save' ? 'primary' : 'outline'}
            {...saveAction}
          />
        )}
        <Button
          large
          kind={primaryAction === 'continue' ? 'primary' : 'outline'}
          {...continueAction}
        />
      </DoubleTapGuard>
    </Sheet>
  );
}
