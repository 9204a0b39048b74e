import type { Trail } from '@evenway/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button.tsx';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet.tsx';
import { useDevice } from '../../../hooks/useDevice.ts';

export function ShareLinkButton({ trail }: { trail: Trail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useDevice();
  const [isDialogOpen, setDialogOpen] = useState(false);

  function shareLink(): void {
    if (trail.visibility === 'private') {
      setDialogOpen(true);
    } else {
      void system.shareLink({ title: trail.name, url: trail.shareUrl });
    }
  }

  return (
    <>
      <Button
        grow
        kind="outline"
        icon="link-variant"
        label={t('trail.shareLink')}
        onPress={shareLink}
      />
      {isDialogOpen && (
        <ConfirmSheet
          title={t('trail.privateLink.title')}
          message={t('trail.privateLink.message')}
          confirmLabel={t('feed.share.changeVisibility')}
          onConfirm={() => {
            setDialogOpen(false);
            navigation.navigate('EditTrail', { trailId: trail.id });
          }}
          onCancel={() => setDialogOpen(false)}
        />
      )}
    </>
  );
}
